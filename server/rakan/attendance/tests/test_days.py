import pytest

from rakan.attendance.tests.support import (
    create_events,
    create_shift,
    summarize_day,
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


def test_one_work_session_covers_adjacent_shifts(employee, get_day):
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


def test_expired_clock_out_does_not_affect_the_next_day(employee, send_event, get_day):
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
