from uuid import uuid4

import pytest

from rakan.attendance.models import AttendanceCorrection
from rakan.attendance.tests.support import (
    build_correction_body,
    create_events,
    create_shift,
    format_instant,
    summarize_day,
)
from rakan.core.tests.concurrency import run_concurrently


def test_approved_correction_restores_a_forgotten_clock_out(
    employee, send_event, apply_correction, get_day
):
    create_shift(employee, 15)
    send_event("in", "15 09:00")
    send_event("in", "16 08:55")

    apply_correction("15 09:00", "15 18:00")

    assert summarize_day(get_day(15)) == ("present", 540, 0)


def test_approved_correction_marks_its_events_as_replaced(
    employee, send_event, apply_correction, create_client
):
    create_shift(employee, 15)
    send_event("in", "15 09:00")
    send_event("in", "16 08:55")

    apply_correction("15 09:00", "15 18:00")

    events = create_client(employee).get("/clock-events", {"date": "2027-03-15"}).json()
    assert [(event["type"], event["isReplaced"]) for event in events] == [
        ("in", True),
        ("out", True),
    ]


def test_pending_correction_changes_nothing(employee, send_correction, get_day):
    create_shift(employee, 15)

    send_correction("15 09:00", "15 18:00")

    assert summarize_day(get_day(15)) == ("absent", 0, 0)


def test_correction_replaces_only_the_work_sessions_it_overlaps(
    employee, apply_correction, get_day
):
    create_shift(employee, 15)
    create_events(employee, "15 09:00", "15 12:00", "15 13:00", "15 15:00")

    apply_correction("15 13:00", "15 18:00")

    assert get_day(15)["workedMinutes"] == 480


def test_correction_leaves_the_work_sessions_of_another_date(employee, apply_correction, get_day):
    create_shift(employee, 15, "22:00-06:00")
    create_shift(employee, 16, "09:00-18:00")
    create_events(employee, "16 08:30", "16 18:00")

    apply_correction("15 22:00", "16 09:00")

    assert (get_day(15)["workedMinutes"], get_day(16)["workedMinutes"]) == (660, 570)


def test_later_correction_replaces_an_earlier_one(apply_correction, get_day):
    apply_correction("15 09:00", "15 18:00", now="20 12:00")

    apply_correction("15 09:00", "15 17:00", now="20 13:00")

    assert get_day(15)["workedMinutes"] == 480


def test_correction_clears_lateness(employee, apply_correction, get_day):
    create_shift(employee, 15)
    create_events(employee, "15 11:00", "15 18:00")

    apply_correction("15 09:00", "15 11:00")

    assert summarize_day(get_day(15)) == ("present", 540, 0)


def test_correction_is_never_stale(employee, apply_correction, get_day):
    create_shift(employee, 15)

    apply_correction("15 09:00", "16 02:00")

    assert summarize_day(get_day(15)) == ("present", 1020, 0)


def test_correction_is_dated_like_a_clock_in(employee, send_correction):
    create_shift(employee, 16, "00:30-08:30")

    assert send_correction("15 23:30", "16 08:30").json()["date"] == "2027-03-16"


@pytest.fixture
def preview(employee, create_client_at):
    create_shift(employee, 15)
    create_events(employee, "15 09:00")
    query = {"startAt": format_instant("15 09:00"), "endAt": format_instant("15 18:00")}
    client = create_client_at(employee, "16 09:00")
    return client.get("/attendance-corrections/preview", query).json()


def test_preview_shows_the_day_before_and_after(preview):
    assert summarize_day(preview["before"]) == ("missing_clock_out", 0, 0)
    assert summarize_day(preview["after"]) == ("present", 540, 0)


def test_preview_names_the_approvers(preview):
    assert [approver["name"] for approver in preview["approvers"]] == ["Daniel Tan"]


@pytest.mark.usefixtures("preview")
def test_preview_stores_nothing():
    assert not AttendanceCorrection.objects.exists()


def test_preview_lists_the_work_sessions_that_the_correction_keeps(employee, create_client_at):
    create_events(employee, "15 09:30", "15 12:00", "15 13:00", "15 18:00")
    query = {"startAt": format_instant("15 09:00"), "endAt": format_instant("15 12:00")}

    response = create_client_at(employee, "16 09:00").get("/attendance-corrections/preview", query)

    assert [session["startAt"] for session in response.json()["correctedWorkSessions"]] == [
        format_instant("15 09:00"),
        format_instant("15 13:00"),
    ]


def test_approved_correction_still_shows_the_day_before_it(employee, apply_correction):
    create_events(employee, "15 09:00", "15 12:00")

    detail = apply_correction("15 09:00", "15 18:00")

    assert (detail["before"]["workedMinutes"], detail["after"]["workedMinutes"]) == (180, 540)


@pytest.mark.parametrize(
    ("start_at", "end_at", "code"),
    [
        ("15 09:00", "15 09:00", "end_before_start"),
        ("15 09:00", "16 09:00:01", "correction_too_long"),
        ("20 09:00", "20 12:00:01", "in_future"),
    ],
)
def test_invalid_period_is_refused(send_correction, start_at, end_at, code):
    response = send_correction(start_at, end_at)

    assert (response.status_code, response.json()["fields"]) == (400, {"endAt": [code]})


def test_correction_of_exactly_24_hours_is_accepted(send_correction):
    assert send_correction("15 09:00", "16 09:00").status_code == 201


@pytest.mark.parametrize("reason", ["", "\u3000", "a\x00b", "a" * 501])
def test_invalid_reason_is_refused(send_correction, reason):
    response = send_correction("15 09:00", "15 18:00", reason=reason)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["reason"])


@pytest.mark.parametrize(("start_at", "expected"), [("15 17:59", 409), ("15 18:00", 201)])
def test_correction_cannot_overlap_a_pending_one(send_correction, start_at, expected):
    send_correction("15 09:00", "15 18:00")

    assert send_correction(start_at, "15 20:00").status_code == expected


def test_replay_returns_the_stored_correction(send_correction):
    correction_id = str(uuid4())
    send_correction("15 09:00", "15 18:00", id=correction_id)

    response = send_correction("15 09:00", "15 18:00", id=correction_id)

    assert (response.status_code, response.json()["id"]) == (200, correction_id)


def test_replay_does_not_notify_again(manager, send_correction):
    correction_id = str(uuid4())
    send_correction("15 09:00", "15 18:00", id=correction_id)

    send_correction("15 09:00", "15 18:00", id=correction_id)

    assert manager.notifications.count() == 1


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_overlapping_corrections_is_filed(employee, create_client_at):
    def create_request():
        client = create_client_at(employee, "20 12:00")
        body = build_correction_body("15 09:00", "15 18:00")
        return lambda: client.post("/attendance-corrections", body).status_code

    statuses = run_concurrently(*(create_request() for _ in range(8)))

    assert sorted(statuses) == [201] + [409] * 7
