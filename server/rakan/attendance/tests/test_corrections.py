from uuid import uuid4

import pytest

from rakan.accounts.tests.factories import ManagerFactory
from rakan.attendance.models import AttendanceCorrection
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import (
    build_correction_body,
    create_events,
    create_shift,
    format_instant,
    parse_instant,
    summarize_day,
)
from rakan.core.tests.concurrency import run_concurrently


@pytest.fixture
def correction_url(employee):
    correction = AttendanceCorrectionFactory(employee=employee, start_at=parse_instant("15 09:00"))
    return f"/attendance-corrections/{correction.id}"


def list_titles(employee):
    return list(employee.notifications.order_by("created_at").values_list("title", flat=True))


def test_approved_correction_restores_a_forgotten_clock_out(
    employee, send_event, apply_correction, get_day, create_client
):
    create_shift(employee, 15)
    send_event("in", "15 09:00")
    send_event("in", "16 08:55")

    apply_correction("15 09:00", "15 18:00")

    assert summarize_day(get_day(15)) == ("present", 540, 0)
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


def test_preview_shows_the_day_before_and_after(employee, create_client_at):
    create_shift(employee, 15)
    create_events(employee, "15 09:00")
    query = {"startAt": format_instant("15 09:00"), "endAt": format_instant("15 18:00")}

    preview = (
        create_client_at(employee, "16 09:00").get("/attendance-corrections/preview", query).json()
    )

    assert summarize_day(preview["before"]) == ("missing_clock_out", 0, 0)
    assert summarize_day(preview["after"]) == ("present", 540, 0)
    assert [approver["name"] for approver in preview["approvers"]] == ["Daniel Tan"]
    assert not AttendanceCorrection.objects.exists()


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


def test_replay_returns_the_stored_correction(manager, send_correction):
    correction_id = str(uuid4())
    send_correction("15 09:00", "15 18:00", id=correction_id)

    response = send_correction("15 09:00", "15 18:00", id=correction_id)

    assert (response.status_code, response.json()["id"]) == (200, correction_id)
    assert manager.notifications.count() == 1


def test_both_sides_are_notified(employee, manager, apply_correction):
    apply_correction("15 09:00", "15 18:00")

    assert list_titles(manager) == ["Attendance correction to decide"]
    assert employee.notifications.get().body == "Daniel Tan approved your correction for 15 Mar."


@pytest.mark.parametrize("note", ["", " \u3000"])
def test_rejection_needs_a_note(manager, create_client, correction_url, note):
    response = create_client(manager).post(f"{correction_url}/reject", {"note": note})

    assert (response.status_code, response.json()["fields"]) == (400, {"note": ["required"]})


def test_rejection_keeps_its_note(employee, manager, create_client, correction_url):
    create_client(manager).post(f"{correction_url}/reject", {"note": "You left at 15:00"})

    detail = create_client(employee).get(correction_url).json()

    assert (detail["status"], detail["decisionNote"]) == ("rejected", "You left at 15:00")
    assert list_titles(employee) == ["Correction rejected"]


def test_owner_cancels_a_pending_correction(employee, create_client, correction_url):
    assert create_client(employee).post(f"{correction_url}/cancel").json()["status"] == "cancelled"


def test_decided_correction_cannot_be_cancelled(employee, manager, create_client, correction_url):
    create_client(manager).post(f"{correction_url}/approve")

    response = create_client(employee).post(f"{correction_url}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "correction_not_pending")


@pytest.mark.parametrize(
    ("actor", "action", "expected"),
    [
        ("employee", "approve", 403),
        ("colleague", "approve", 404),
        ("colleague", "cancel", 404),
        ("manager", "cancel", 403),
        ("hr_admin", "approve", 200),
    ],
)
def test_actions_follow_the_routing(
    request, create_client, correction_url, actor, action, expected
):
    client = create_client(request.getfixturevalue(actor))

    assert client.post(f"{correction_url}/{action}").status_code == expected


def test_former_manager_loses_access(employee, manager, create_client, correction_url):
    employee.manager = ManagerFactory()
    employee.save()

    assert create_client(manager).get(correction_url).status_code == 404


@pytest.mark.parametrize(
    ("viewer", "query", "expected"),
    [
        ("manager", {}, ["pending"]),
        ("manager", {"state": "decided"}, ["approved"]),
        ("hr_admin", {}, []),
        ("hr_admin", {"scope": "all"}, ["pending"]),
        ("colleague", {"scope": "all"}, []),
    ],
)
def test_approvals_list_follows_the_routing(
    request, employee, create_client, viewer, query, expected
):
    for status in ("pending", "approved", "cancelled"):
        AttendanceCorrectionFactory(employee=employee, status=status)
    client = create_client(request.getfixturevalue(viewer))

    page = client.get("/approvals/attendance-corrections", query).json()

    assert [correction["status"] for correction in page["results"]] == expected


@pytest.mark.parametrize(
    ("viewer", "path"),
    [("employee", "/attendance-corrections"), ("manager", "/approvals/attendance-corrections")],
)
def test_list_takes_two_queries(
    request, employee, create_client, django_assert_num_queries, viewer, path
):
    for day in range(1, 6):
        AttendanceCorrectionFactory(employee=employee, start_at=parse_instant(f"{day} 09:00"))
    client = create_client(request.getfixturevalue(viewer))

    with django_assert_num_queries(2):
        assert len(client.get(path).json()["results"]) == 5


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_decisions_wins(manager, create_client, correction_url):
    def create_request(action):
        client = create_client(manager)
        return lambda: client.post(f"{correction_url}/{action}", {"note": "Checked"}).status_code

    statuses = run_concurrently(*map(create_request, ["approve", "reject"] * 4))

    assert sorted(statuses) == [200] + [409] * 7


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_overlapping_corrections_is_filed(employee, create_client_at):
    def create_request():
        client = create_client_at(employee, "20 12:00")
        body = build_correction_body("15 09:00", "15 18:00")
        return lambda: client.post("/attendance-corrections", body).status_code

    statuses = run_concurrently(*(create_request() for _ in range(8)))

    assert sorted(statuses) == [201] + [409] * 7
