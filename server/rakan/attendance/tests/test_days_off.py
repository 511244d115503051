"""How leave, excuses and holidays change a day."""

import pytest

from rakan.attendance.tests.support import (
    approve_leave,
    create_events,
    create_shift,
    format_instant,
    parse_date,
    summarize_day,
)
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.tests.factories import (
    LeaveRequestFactory,
    LeaveTypeFactory,
)


def test_excused_shift_is_not_an_absence(employee, get_day):
    create_shift(employee, 15, excuse_reason="Flood")

    assert get_day(15)["status"] == "excused"


def test_leave_approved_afterwards_clears_an_absence(employee, get_day):
    create_shift(employee, 15)
    assert get_day(15)["status"] == "absent"

    approve_leave(employee, 15)

    assert get_day(15)["status"] == "leave"


def test_pending_leave_does_not_clear_an_absence(employee, get_day):
    create_shift(employee, 15)
    LeaveRequestFactory(employee=employee, start=parse_date(15), end=parse_date(15))

    assert get_day(15)["status"] == "absent"


@pytest.mark.parametrize(("clock_in", "expected"), [("15 13:30", 0), ("15 13:45", 15)])
def test_morning_leave_moves_the_expected_start(employee, send_event, get_day, clock_in, expected):
    create_shift(employee, 15)
    approve_leave(employee, 15, half_day="am")

    response = send_event("in", clock_in)

    assert response.json()["lateMinutes"] == expected
    assert get_day(15, now="15 14:00")["lateMinutes"] == expected


def test_morning_leave_excuses_the_first_split_shift(employee, get_day):
    create_shift(employee, 15, "08:00-12:00")
    create_shift(employee, 15, "17:00-21:00")
    approve_leave(employee, 15, half_day="am")

    day = get_day(15)

    assert (day["expectedStartAt"], day["scheduledMinutes"]) == (format_instant("15 17:00"), 240)


def test_half_day_leave_without_a_clock_in_is_an_absence(employee, get_day):
    create_shift(employee, 15)
    approve_leave(employee, 15, half_day="pm")

    assert get_day(15)["status"] == "absent"


def test_clock_in_during_full_day_leave_is_not_late(employee, get_day):
    create_shift(employee, 15)
    approve_leave(employee, 15)
    create_events(employee, "15 11:00", "15 12:00")

    assert summarize_day(get_day(15)) == ("present", 60, 0)


@pytest.mark.parametrize(
    ("counts_calendar_days", "expected"), [(False, "day_off"), (True, "leave")]
)
def test_weekend_inside_leave_follows_the_type(employee, get_day, counts_calendar_days, expected):
    leave_type = LeaveTypeFactory(counts_calendar_days=counts_calendar_days)
    approve_leave(employee, 19, 22, leave_type=leave_type)

    assert get_day(20)["status"] == expected


def test_holiday_is_named(employee, get_day):
    PublicHolidayFactory(date=parse_date(10), name_en="Hari Raya Aidilfitri", name_zh="开斋节")

    day = get_day(10)

    assert (day["status"], day["holidayNames"]["zh"]) == ("holiday", "开斋节")


def test_holiday_of_another_site_does_not_apply(employee, get_day):
    PublicHolidayFactory(date=parse_date(10)).sites.add(SiteFactory())

    assert get_day(10)["status"] == "day_off"


def test_shift_on_a_holiday_is_an_ordinary_shift(employee, get_day):
    PublicHolidayFactory(date=parse_date(10))
    create_shift(employee, 10)

    assert get_day(10)["status"] == "absent"
