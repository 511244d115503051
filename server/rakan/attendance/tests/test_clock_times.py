import pytest

from rakan.attendance.tests.support import (
    format_instant,
    get_refusal,
)

pytestmark = pytest.mark.usefixtures("day_shift")


@pytest.mark.parametrize(("at", "expected"), [("15 09:10:00", 0), ("15 09:10:01", 10)])
def test_lateness_starts_after_ten_minutes(send_event, at, expected):
    assert send_event("in", at).json()["lateMinutes"] == expected


@pytest.mark.parametrize(
    ("at", "expected"),
    [("15 04:59:59", ["unscheduled"]), ("15 05:00", []), ("15 18:00", ["unscheduled"])],
)
def test_shift_matches_from_four_hours_before_until_its_end(send_event, at, expected):
    assert send_event("in", at).json()["flags"] == expected


def test_phone_in_another_time_zone_is_stored_in_company_time(send_event):
    event = send_event("in", "15 09:05", at="2027-03-14T21:05:00-04:00").json()

    assert (event["at"], event["date"]) == ("2027-03-15T09:05:00+08:00", "2027-03-15")
    assert event["flags"] == []


@pytest.mark.parametrize(
    ("phone_time", "stored_time", "flags"),
    [
        ("15 09:29:00", "15 09:29:00", []),
        ("15 09:28:59", "15 09:30:00", ["clock_skew"]),
        ("15 09:31:01", "15 09:30:00", ["clock_skew"]),
    ],
)
def test_online_event_with_clock_skew_gets_server_time(send_event, phone_time, stored_time, flags):
    event = send_event("in", "15 09:30", at=format_instant(phone_time)).json()

    assert (event["at"], event["flags"]) == (format_instant(stored_time), flags)


def test_online_event_is_never_earlier_than_the_previous_event(send_event):
    send_event("in", "15 09:00:00")

    event = send_event("out", "15 09:00:10", at=format_instant("15 08:59:30")).json()

    assert event["at"] == format_instant("15 09:00:00")


def test_queued_event_keeps_its_time_and_shows_its_arrival(send_event):
    event = send_event("in", "15 09:00", arrival="15 12:00").json()

    assert (event["at"], event["receivedAt"], event["source"], event["flags"]) == (
        "2027-03-15T09:00:00+08:00",
        "2027-03-15T12:00:00+08:00",
        "queued",
        [],
    )


@pytest.mark.parametrize(
    ("sent_at", "flags"), [("15 11:58:00", []), ("15 11:57:59", ["clock_skew"])]
)
def test_queued_event_is_flagged_when_sent_at_is_skewed(send_event, sent_at, flags):
    response = send_event("in", "15 09:00", arrival="15 12:00", sentAt=format_instant(sent_at))

    assert response.json()["flags"] == flags


def test_queued_event_from_the_future_gets_server_time(send_event):
    event = send_event("in", "15 10:00", arrival="15 09:00").json()

    assert (event["at"], event["flags"]) == (format_instant("15 09:00"), ["clock_skew"])


def test_queued_event_of_exactly_24_hours_is_accepted(send_event):
    assert send_event("in", "15 09:00", arrival="16 09:00:00").status_code == 201


def test_queued_event_older_than_24_hours_is_refused(send_event):
    response = send_event("in", "15 09:00", arrival="16 09:00:01")

    assert get_refusal(response) == (422, "clock_event_too_old")


def test_queued_event_before_the_last_event_is_refused(send_event):
    send_event("in", "15 09:00")

    response = send_event("out", "15 08:59", arrival="15 10:00")

    assert get_refusal(response) == (409, "clock_event_out_of_order")
