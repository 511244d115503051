import pytest

from rakan.attendance.summary import get_attendance_summary
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import (
    approve_leave,
    create_events,
    create_shift,
    format_instant,
    parse_date,
)
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory


def test_shift_includes_the_times_that_offline_clocking_needs(employee, get_summary):
    site = SiteFactory(name="Shah Alam warehouse")
    shift = create_shift(employee, 18, "22:00-06:00", site=site)

    assert get_summary("16 10:00")["shifts"] == [
        {
            "id": str(shift.id),
            "date": "2027-03-18",
            "start": "22:00",
            "end": "06:00",
            "startAt": "2027-03-18T22:00:00+08:00",
            "endAt": "2027-03-19T06:00:00+08:00",
            "expectedStartAt": "2027-03-18T22:00:00+08:00",
            "matchFrom": "2027-03-18T18:00:00+08:00",
            "staleAt": "2027-03-19T12:00:00+08:00",
            "site": {"id": str(site.id), "name": "Shah Alam warehouse"},
        }
    ]


@pytest.mark.parametrize(
    ("now", "expected"), [("15 10:00", ["14", "15", "28"]), ("21 10:00", ["15", "28"])]
)
def test_shifts_run_from_monday_or_yesterday_to_the_end_of_next_week(
    employee, get_summary, now, expected
):
    for day in (13, 14, 15, 28, 29):
        create_shift(employee, day)

    assert [shift["date"][-2:] for shift in get_summary(now)["shifts"]] == expected


def test_leave_is_listed_without_its_weekend(employee, get_summary):
    approve_leave(employee, 19, 22, half_day="am")

    summary = get_summary("16 10:00")

    assert [(leave["date"], leave["portion"]) for leave in summary["leaveDates"]] == [
        ("2027-03-19", "full"),
        ("2027-03-22", "am"),
    ]


def test_holidays_are_listed(get_summary):
    PublicHolidayFactory(date=parse_date(24), name_en="Nuzul Al-Quran")

    summary = get_summary("16 10:00")

    assert [holiday["names"]["en"] for holiday in summary["holidays"]] == ["Nuzul Al-Quran"]


def test_open_night_shift_stays_current_after_midnight(employee, get_summary):
    create_shift(employee, 15, "22:00-06:00")
    create_events(employee, "15 22:20")

    assert get_summary("16 02:00")["currentDay"]["date"] == "2027-03-15"


def test_open_work_session_is_reported_with_its_clock_in(employee, get_summary):
    shift = create_shift(employee, 15, "22:00-06:00", site=SiteFactory(name="Warehouse"))
    [clock_in] = create_events(employee, "15 22:20")

    summary = get_summary("16 02:00")

    assert summary["lastClockEventId"] == str(clock_in.id)
    assert summary["openWorkSession"] == {
        "date": "2027-03-15",
        "shiftId": str(shift.id),
        "startAt": "2027-03-15T22:20:00+08:00",
        "staleAt": "2027-03-16T12:00:00+08:00",
        "lateMinutes": 20,
        "siteName": "Warehouse",
    }


@pytest.mark.parametrize(
    ("now", "expected"), [("16 06:10", "2027-03-15"), ("16 13:00", "2027-03-16")]
)
def test_finished_night_shift_stays_current_for_the_morning(employee, get_summary, now, expected):
    create_shift(employee, 15, "22:00-06:00")
    create_events(employee, "15 22:00", "16 06:05")

    assert get_summary(now)["currentDay"]["date"] == expected


def test_work_session_left_open_weeks_ago_is_still_reported(employee, get_summary):
    create_shift(employee, 1)
    create_events(employee, "1 09:00")

    assert get_summary("29 08:00")["openWorkSession"]["staleAt"] == format_instant("2 00:00")


def test_stale_work_session_does_not_keep_its_day_current(employee, get_summary):
    create_shift(employee, 1)
    create_events(employee, "1 09:00")

    assert get_summary("29 08:00")["currentDay"]["date"] == "2027-03-29"


def test_last_event_is_reported_regardless_of_age(employee, get_summary):
    _, clock_out = create_events(employee, "1 09:00", "1 18:00")

    assert get_summary("29 08:00")["lastClockEventId"] == str(clock_out.id)


def test_long_history_does_not_affect_the_open_work_session(employee, get_summary):
    for day in range(1, 17):
        create_events(employee, f"{day} 09:00", f"{day} 12:00", f"{day} 13:00", f"{day} 18:00")
    create_events(employee, "17 09:00")

    assert get_summary("17 10:00")["openWorkSession"]["startAt"] == format_instant("17 09:00")


def test_missing_clock_out_suggests_the_end_of_the_shift(employee, send_event, get_summary):
    create_shift(employee, 1)
    send_event("in", "1 09:00")
    send_event("in", "22 08:55")

    assert get_summary("22 09:00")["missingClockOut"] == {
        "date": "2027-03-01",
        "startAt": "2027-03-01T09:00:00+08:00",
        "endAt": "2027-03-01T18:00:00+08:00",
    }


@pytest.mark.parametrize(
    ("status", "is_prompted"),
    [("pending", False), ("approved", False), ("rejected", True), ("cancelled", True)],
)
def test_missing_clock_out_is_prompted_until_corrected(employee, get_summary, status, is_prompted):
    create_shift(employee, 15)
    clock_in, _ = create_events(employee, "15 09:00", "16 08:55")
    AttendanceCorrectionFactory(employee=employee, start_at=clock_in.at, status=status)

    assert (get_summary("16 09:00")["missingClockOut"] is not None) == is_prompted


@pytest.mark.parametrize(
    ("status", "is_open"), [("pending", False), ("approved", False), ("rejected", True)]
)
def test_stale_work_session_is_open_until_corrected(employee, get_summary, status, is_open):
    create_shift(employee, 15)
    [clock_in] = create_events(employee, "15 09:00")
    AttendanceCorrectionFactory(employee=employee, start_at=clock_in.at, status=status)

    assert (get_summary("16 08:00")["openWorkSession"] is not None) == is_open


def test_approver_gets_the_counts_routed_to_them(employee, manager, hr_admin, get_summary):
    AttendanceCorrectionFactory(employee=employee)
    create_events(employee, "15 09:00", "15 18:00", flags=["outside_geofence"])

    summaries = [get_summary("16 09:00", viewer) for viewer in (manager, hr_admin, employee)]

    assert [
        (summary["pendingCorrectionCount"], summary["unreviewedEventCount"])
        for summary in summaries
    ] == [(1, 2), (0, 0), (0, 0)]


def test_summary_takes_five_queries(employee, set_time, django_assert_num_queries):
    for day in range(10, 20):
        create_shift(employee, day)
        create_events(employee, f"{day} 09:00", f"{day} 18:00")
    set_time("20 09:00")

    with django_assert_num_queries(5):
        get_attendance_summary(employee=employee)
