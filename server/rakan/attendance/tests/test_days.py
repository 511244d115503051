import pytest

from rakan.attendance.tests.support import (
    create_events,
    create_shift,
    format_instant,
    parse_date,
    summarize_day,
)
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.tests.factories import (
    ApprovedLeaveRequestFactory,
    LeaveRequestFactory,
    LeaveTypeFactory,
)


def approve_leave(employee, start, end=None, **attributes):
    return ApprovedLeaveRequestFactory(
        employee=employee, start=parse_date(start), end=parse_date(end or start), **attributes
    )


def test_night_shift_counts_on_its_own_date(employee, send_event, get_day):
    create_shift(employee, 15, "18:00-07:00")
    create_shift(employee, 16, "14:00-20:00")

    send_event("in", "15 18:30")
    send_event("out", "16 07:10")

    assert summarize_day(get_day(15, now="16 08:00")) == ("late", 760, 30)
    assert summarize_day(get_day(16, now="16 08:00")) == ("scheduled", 0, 0)


def test_clock_in_before_midnight_counts_on_the_date_of_the_shift(employee, send_event, get_day):
    create_shift(employee, 16, "00:30-08:30")

    response = send_event("in", "15 23:30")
    send_event("out", "16 08:30")

    assert response.json()["date"] == "2027-03-16"
    assert summarize_day(get_day(15)) == ("day_off", 0, 0)
    assert summarize_day(get_day(16)) == ("present", 540, 0)


def test_shift_into_april_counts_in_march(employee, get_day):
    create_shift(employee, 31, "22:00-06:00")
    create_events(employee, "31 22:00", "2027-04-01 06:00")

    assert get_day(31, now="2027-04-02 12:00")["workedMinutes"] == 480
    assert get_day("2027-04-01", now="2027-04-02 12:00")["workedMinutes"] == 0


def test_split_shifts_make_one_day(employee, get_day):
    create_shift(employee, 15, "08:00-12:00")
    create_shift(employee, 15, "17:00-21:00")
    create_events(employee, "15 08:00", "15 12:00", "15 17:00", "15 21:00")

    assert summarize_day(get_day(15)) == ("present", 480, 0)


def test_each_split_shift_can_be_late(employee, get_day):
    create_shift(employee, 15, "08:00-12:00")
    create_shift(employee, 15, "17:00-21:00")
    create_events(employee, "15 08:15", "15 12:00", "15 17:20", "15 21:00")

    assert summarize_day(get_day(15)) == ("late", 445, 35)


def test_return_from_lunch_is_not_late(employee, send_event, get_day):
    create_shift(employee, 15)
    create_events(employee, "15 09:00", "15 12:30")

    response = send_event("in", "15 13:30")
    send_event("out", "15 18:00")

    assert response.json()["lateMinutes"] == 0
    assert summarize_day(get_day(15)) == ("present", 480, 0)


def test_close_shifts_can_be_worked_straight_through(employee, get_day):
    create_shift(employee, 15, "09:00-13:00")
    create_shift(employee, 15, "14:00-22:00")
    create_events(employee, "15 09:00", "15 22:00")

    assert summarize_day(get_day(15)) == ("present", 780, 0)


def test_break_in_a_covered_shift_is_not_late(employee, send_event, get_day):
    create_shift(employee, 15, "09:00-13:00")
    create_shift(employee, 15, "14:00-22:00")
    create_events(employee, "15 09:00", "15 17:00")

    response = send_event("in", "15 17:30")
    send_event("out", "15 22:00")

    assert response.json()["lateMinutes"] == 0
    assert summarize_day(get_day(15)) == ("present", 750, 0)


def test_shift_is_not_covered_by_a_work_session_that_closed_before_it(employee, get_day):
    create_shift(employee, 15, "09:00-13:00")
    create_shift(employee, 15, "14:00-22:00")
    create_events(employee, "15 09:00", "15 13:00", "15 14:30", "15 22:00")

    assert summarize_day(get_day(15)) == ("late", 690, 30)


def test_work_session_that_covers_the_next_date_prevents_its_absence(employee, get_day):
    create_shift(employee, 15, "22:00-06:00")
    create_shift(employee, 16, "07:00-11:00")
    create_events(employee, "15 22:00", "16 11:00")

    assert summarize_day(get_day(15)) == ("present", 780, 0)
    assert summarize_day(get_day(16)) == ("present", 0, 0)


@pytest.mark.parametrize(
    ("now", "expected"), [("15 23:59:59", "scheduled"), ("16 00:00", "absent")]
)
def test_absence_appears_at_midnight(employee, get_day, now, expected):
    create_shift(employee, 15)

    assert get_day(15, now=now)["status"] == expected


def test_absence_clears_when_the_queued_clock_in_arrives(employee, send_event, get_day):
    create_shift(employee, 15, "22:00-06:00")
    assert get_day(15, now="16 00:00")["status"] == "absent"

    send_event("in", "15 21:58", arrival="16 06:30")

    assert get_day(15, now="16 06:31")["status"] == "present"


def test_clock_out_that_arrives_next_morning_counts_in_full(employee, send_event, get_day):
    create_shift(employee, 15)
    send_event("in", "15 09:00")

    send_event("out", "15 18:00", arrival="16 07:00")

    assert summarize_day(get_day(15)) == ("present", 540, 0)


def test_expired_clock_out_does_not_cost_the_next_day(employee, send_event, get_day):
    create_shift(employee, 15)
    create_shift(employee, 16)
    send_event("in", "15 09:00")

    responses = [
        send_event("out", "15 18:00", arrival="16 19:00"),
        send_event("in", "16 09:00", arrival="16 19:00"),
        send_event("out", "16 18:00", arrival="16 19:00"),
    ]

    assert [response.status_code for response in responses] == [422, 201, 201]
    assert summarize_day(get_day(15)) == ("missing_clock_out", 0, 0)
    assert summarize_day(get_day(16)) == ("present", 540, 0)


@pytest.mark.parametrize(
    ("shifts", "clock_out", "expected"),
    [
        ([(15, "09:00-18:00")], "16 00:00:00", ("present", 900, 0)),
        ([(15, "09:00-18:00")], "16 00:00:01", ("missing_clock_out", 0, 0)),
        ([], "16 01:00:00", ("present", 960, 0)),
        ([], "16 01:00:01", ("missing_clock_out", 0, 0)),
        ([(15, "09:00-12:00"), (15, "17:00-21:00")], "15 16:00:00", ("present", 420, 0)),
        ([(15, "09:00-12:00"), (15, "17:00-21:00")], "15 16:00:01", ("missing_clock_out", 0, 0)),
        ([(15, "14:00-22:00")], "15 13:00:01", ("missing_clock_out", 0, 0)),
    ],
)
def test_work_session_is_stale_after_its_limit(employee, get_day, shifts, clock_out, expected):
    for day, times in shifts:
        create_shift(employee, day, times)
    create_events(employee, "15 09:00", clock_out)

    assert summarize_day(get_day(15)) == expected


def test_clock_out_weeks_later_leaves_the_first_day_missing(employee, get_day):
    create_shift(employee, 1)
    create_events(employee, "1 09:00", "22 08:55")

    assert summarize_day(get_day(1)) == ("missing_clock_out", 0, 0)
    assert summarize_day(get_day(22)) == ("day_off", 0, 0)


def test_shift_rostered_afterwards_applies_to_stored_events(employee, get_day):
    create_events(employee, "15 23:30", "16 08:30")

    create_shift(employee, 16, "00:30-08:30")

    assert summarize_day(get_day(16)) == ("present", 540, 0)


def test_day_reports_first_in_and_last_out(employee, get_day):
    create_shift(employee, 15)
    create_events(employee, "15 09:24", "15 12:35", "15 13:30", "15 18:06")

    assert get_day(15) == {
        "date": "2027-03-15",
        "status": "late",
        "workedMinutes": 467,
        "lateMinutes": 24,
        "firstInAt": "2027-03-15T09:24:00+08:00",
        "lastOutAt": "2027-03-15T18:06:00+08:00",
        "scheduledMinutes": 540,
        "expectedStartAt": "2027-03-15T09:00:00+08:00",
        "leave": None,
        "holidayNames": None,
    }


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
