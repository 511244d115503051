import pytest

from rakan.attendance.tests.support import parse_date
from rakan.backoffice.holidays.services import save_holiday
from rakan.backoffice.tests.placements.support import create_site_holidays
from rakan.company.models import PublicHoliday
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory


@pytest.fixture(autouse=True)
def create_past_and_upcoming_leave(employee):
    """Each request covers a Thursday and a Friday."""
    for day in (18, 25):
        ApprovedLeaveRequestFactory(
            employee=employee, start=parse_date(day), end=parse_date(day + 1)
        )


def list_request_days(employee):
    return list(employee.leave_requests.order_by("start").values_list("days", flat=True))


@pytest.mark.parametrize(
    ("changes", "expected_days"),
    [
        ({}, [2, 1]),
        ({"applies_from": "19/03/2027"}, [1, 1]),
        ({"applies_from": "27/03/2027"}, [2, 2]),
        ({"is_correction": "on"}, [1, 1]),
    ],
)
def test_new_weekend_days_recount_leave_from_their_date(
    employee, transfer_employee, changes, expected_days
):
    transfer_employee(**changes)

    assert list_request_days(employee) == expected_days


def test_new_home_site_brings_its_holidays_into_upcoming_leave(employee, kelantan, submit_form):
    create_site_holidays(kelantan, 18, 25)

    submit_form(site=kelantan.id)

    assert list_request_days(employee) == [2, 1]


def test_holiday_recounts_past_leave_under_the_placement_of_its_dates(
    employee, selangor, transfer_employee
):
    transfer_employee()

    save_holiday(holiday=PublicHoliday(date=parse_date(18), name_en="Nuzul"), sites=[selangor])

    assert list_request_days(employee) == [1, 1]
