"""Today is Monday 22 March 2027."""

from calendar import FRIDAY, SATURDAY
from datetime import date

import pytest

from rakan.backoffice.employees.services import save_employees
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory


@pytest.fixture(autouse=True)
def create_past_and_upcoming_leave(employee, time_machine):
    """Each request covers a Thursday and a Friday."""
    time_machine.move_to("2027-03-22T04:00:00Z")
    for day in (18, 25):
        ApprovedLeaveRequestFactory(
            employee=employee, start=date(2027, 3, day), end=date(2027, 3, day + 1)
        )


def list_request_days(employee):
    return list(employee.leave_requests.order_by("start").values_list("days", flat=True))


def test_new_weekend_days_recount_only_upcoming_leave(employee):
    employee.weekend_days = [FRIDAY, SATURDAY]

    save_employees(employees=[employee], actor=None)

    assert list_request_days(employee) == [2, 1]


def test_new_home_site_brings_its_holidays_into_upcoming_leave(employee):
    employee.site = SiteFactory()
    PublicHolidayFactory(date=date(2027, 3, 25)).sites.add(employee.site)

    save_employees(employees=[employee], actor=None)

    assert list_request_days(employee) == [2, 1]
