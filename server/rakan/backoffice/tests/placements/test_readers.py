"""The employee moved to Kelantan, with a Fri-Sat weekend, on Monday 15 March."""

from calendar import THURSDAY, TUESDAY, WEDNESDAY
from datetime import time

import pytest
from django.urls import reverse

from rakan.attendance.roster_plans import plan_pattern, plan_week_copy
from rakan.attendance.tests.support import create_events, create_shift, parse_date
from rakan.attendance.timesheet import iterate_month, sum_days
from rakan.backoffice.holidays.services import list_holiday_shifts
from rakan.backoffice.tests.placements.support import create_site_holidays
from rakan.calendar.selectors import load_calendar_month
from rakan.company.tests.factories import SiteFactory
from rakan.leave.days import LeavePeriod
from rakan.leave.preview import preview_leave
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory, LeaveTypeFactory


@pytest.fixture(autouse=True)
def holidays(transfer_employee, selangor, kelantan):
    """Of these, the employee observes those of 10 and 18 March."""
    transfer_employee(applies_from="15/03/2027")
    return [*create_site_holidays(selangor, 10, 17), *create_site_holidays(kelantan, 11, 18)]


def compute_minutes(employee):
    return sum_days(employee, dict(iterate_month(parse_date(1)))[employee]).minutes


def create_work_sessions(employee, hours_by_day):
    for day, hours in hours_by_day.items():
        create_events(employee, f"{day} 09:00", f"{day} {9 + hours}:00")


def list_dates_with_status(client, status):
    days = client.get("/attendance/days", {"start": parse_date(8), "end": parse_date(21)}).json()
    return [parse_date(day["date"]).day for day in days if day["status"] == status]


def test_rest_day_minutes_follow_the_weekend_of_each_date(employee):
    create_work_sessions(employee, {12: 1, 14: 2, 19: 4, 21: 8})

    assert compute_minutes(employee).rest_day == (2 + 4) * 60


def test_holiday_minutes_follow_the_home_site_of_each_date(employee):
    create_work_sessions(employee, {10: 1, 11: 2, 17: 4, 18: 8})

    assert compute_minutes(employee).holiday == (1 + 8) * 60


def test_holiday_status_follows_the_home_site_of_each_date(employee, create_client):
    assert list_dates_with_status(create_client(employee), "holiday") == [10, 18]


def test_days_off_inside_leave_follow_the_weekend_of_each_date(employee, create_client):
    ApprovedLeaveRequestFactory(employee=employee, start=parse_date(8), end=parse_date(21))

    assert list_dates_with_status(create_client(employee), "day_off") == [13, 14, 19, 20]


def test_leave_across_the_transfer_is_counted_date_by_date(employee):
    period = LeavePeriod(start=parse_date(10), end=parse_date(21))

    preview = preview_leave(employee=employee, leave_type=LeaveTypeFactory(), period=period)

    assert preview.days == len([11, 12, 15, 16, 17, 21])
    assert [holiday.date.day for holiday in preview.skipped_holidays] == [10, 18]


def test_calendar_shows_the_holidays_of_the_home_site_of_each_date(employee):
    month = load_calendar_month(viewer=employee, year=2027, month=3)

    assert [holiday.date.day for holiday in month.holidays] == [10, 18]


def test_holiday_shifts_are_those_of_the_home_site_of_each_date(employee, holidays):
    for holiday in holidays:
        create_shift(employee, holiday.date.day)

    assert {shift.date.day for shift in list_holiday_shifts(holidays)} == {10, 18}


def plan_weekdays(employee, *weekdays):
    pattern = {weekday: [(time(9), time(18))] for weekday in weekdays}
    return plan_pattern(
        employees=[employee], pattern=pattern, start=parse_date(8), end=parse_date(21)
    )


def test_pattern_uses_the_home_site_of_each_date(employee, selangor, kelantan):
    shifts = plan_weekdays(employee, TUESDAY).new_shifts

    assert [shift.site for shift in shifts] == [selangor, kelantan]


def test_pattern_skips_the_holidays_of_the_home_site_of_each_date(employee):
    shifts = plan_weekdays(employee, WEDNESDAY, THURSDAY).new_shifts

    assert [shift.date.day for shift in shifts] == [11, 17]


def test_copied_week_moves_only_shifts_at_the_home_site(employee, selangor, kelantan):
    other_site = SiteFactory()
    create_shift(employee, 8, site=selangor)
    create_shift(employee, 9, site=other_site)

    plan = plan_week_copy(
        employees=[employee], source_start=parse_date(8), target_start=parse_date(15)
    )

    assert [shift.site for shift in plan.new_shifts] == [kelantan, other_site]


@pytest.mark.parametrize(("week", "expected_count"), [("2027-03-08", 1), ("2027-03-15", 0)])
def test_roster_filter_uses_the_home_site_of_the_week(
    backoffice_client, selangor, week, expected_count
):
    response = backoffice_client.get(reverse("roster"), {"site": selangor.id, "week": week})

    assert len(response.context["rows"]) == expected_count


def test_roster_proposes_the_home_site_of_the_date(backoffice_client, selangor):
    response = backoffice_client.get(reverse("roster"), {"search": "00123", "week": "2027-03-08"})

    assert f"site={selangor.id}" in response.context["rows"][0].cells[0].add_url
