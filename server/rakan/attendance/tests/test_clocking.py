from uuid import uuid4

import pytest
from django.db import IntegrityError, connection
from django.test.utils import CaptureQueriesContext

from rakan.attendance.models import ClockEvent
from rakan.attendance.tests.factories import ClockEventFactory
from rakan.attendance.tests.support import (
    DISTANT_POSITION,
    approve_leave,
    build_clock_body,
    create_events,
    create_shift,
    format_instant,
    get_refusal,
    summarize_day,
)
from rakan.core.tests.concurrency import run_concurrently
from rakan.notifications.tasks import deliver_pending_notifications

pytestmark = pytest.mark.usefixtures("day_shift")


def test_clock_in_is_stored_with_its_site(employee, day_shift, send_event):
    event_id = str(uuid4())

    response = send_event("in", "15 08:55", id=event_id)

    assert response.status_code == 201
    assert response.json() == {
        "id": event_id,
        "employeeId": str(employee.id),
        "type": "in",
        "at": "2027-03-15T08:55:00+08:00",
        "receivedAt": "2027-03-15T08:55:00+08:00",
        "date": "2027-03-15",
        "lat": 3.1106,
        "lng": 101.6654,
        "accuracyM": 10,
        "siteId": str(day_shift.site_id),
        "siteName": "Bangsar South HQ",
        "distanceM": 0,
        "withinGeofence": True,
        "source": "online",
        "flags": [],
        "lateMinutes": 0,
        "needsReview": False,
        "reviewedAt": None,
        "isReplaced": False,
    }


def test_second_clock_in_is_refused(send_event):
    send_event("in", "15 09:00")

    response = send_event("in", "15 09:01")

    assert response.status_code == 409
    assert response.json() == {"code": "already_clocked_in", "detail": "Already clocked in"}


def test_clock_out_without_a_clock_in_is_refused(send_event):
    assert get_refusal(send_event("out", "15 18:00")) == (409, "not_clocked_in")


def test_events_with_equal_times_keep_their_order(employee, send_event, create_client):
    for event_type in ("in", "out", "in", "out"):
        send_event(event_type, "15 09:00")

    events = create_client(employee).get("/clock-events").json()

    assert [event["type"] for event in events] == ["in", "out", "in", "out"]


def test_replay_returns_the_stored_event_even_weeks_later(send_event):
    event_id = str(uuid4())
    stored_event = send_event("in", "15 09:20", id=event_id).json()
    for event_type, at in [("out", "15 18:00"), ("in", "17 09:00"), ("out", "17 18:00")]:
        send_event(event_type, at)

    response = send_event("in", "15 09:20", arrival="30 09:00", id=event_id)

    assert (response.status_code, response.json()) == (200, stored_event)


def test_replay_is_not_stored_again_when_a_new_clock_in_would_be_valid(employee, send_event):
    event_id = str(uuid4())
    send_event("in", "15 09:00", id=event_id)
    send_event("out", "15 12:00")

    response = send_event("in", "15 13:00", id=event_id)

    assert (response.status_code, response.json()["at"]) == (200, format_instant("15 09:00"))
    assert employee.clock_events.count() == 2


def test_id_of_another_employee_is_refused(colleague, send_event):
    [event] = create_events(colleague, "15 08:00")

    assert get_refusal(send_event("in", "15 09:00", id=str(event.id))) == (409, "id_conflict")


@pytest.mark.parametrize("arrival", [None, "16 11:00"])
def test_clock_in_closes_a_stale_work_session(employee, send_event, arrival):
    create_shift(employee, 16)
    send_event("in", "15 09:00")

    response = send_event("in", "16 08:55", arrival=arrival)

    assert response.status_code == 201
    assert list(employee.clock_events.order_by("sequence").values_list("type", "flags")) == [
        ("in", []),
        ("out", ["auto_closed"]),
        ("in", []),
    ]


@pytest.mark.parametrize("arrival", [None, "16 11:00"])
def test_auto_closed_work_session_marks_only_its_own_day(employee, send_event, get_day, arrival):
    create_shift(employee, 16)
    send_event("in", "15 09:00")

    send_event("in", "16 08:55", arrival=arrival)

    assert summarize_day(get_day(15, now="16 12:00")) == ("missing_clock_out", 0, 0)
    assert summarize_day(get_day(16, now="16 12:00")) == ("present", 0, 0)


def test_stale_work_session_stays_open_unless_the_request_closes_it(send_event):
    send_event("in", "15 09:00")

    response = send_event("in", "16 08:55", closeStaleWorkSession=False)

    assert get_refusal(response) == (409, "already_clocked_in")


def test_staleness_is_evaluated_at_the_event_time(send_event):
    send_event("in", "15 09:00")

    response = send_event("in", "16 00:00:00", arrival="16 08:00")

    assert get_refusal(response) == (409, "already_clocked_in")


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("lat", 91, "max_value"),
        ("lat", "NaN", "invalid"),
        ("lng", -181, "min_value"),
        ("accuracyM", -1, "min_value"),
        ("accuracyM", 1e300, "max_value"),
        ("at", "2027-03-15T09:00:00", "offset_required"),
        ("at", "9999-12-31T23:59:59-12:00", "out_of_range"),
        ("type", "break", "invalid_choice"),
        ("source", None, "null"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(send_event, field, value, code):
    response = send_event("in", "15 09:00", **{field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: [code]})
    assert not ClockEvent.objects.exists()


def test_database_refuses_consecutive_clock_ins(employee):
    ClockEventFactory(employee=employee)

    with pytest.raises(IntegrityError, match="clock_events_alternate"):
        ClockEventFactory(employee=employee, type="in")


@pytest.mark.parametrize(
    ("at", "overrides", "expected"), [("15 09:00", {}, 6), ("15 09:30", DISTANT_POSITION, 8)]
)
@pytest.mark.django_db(transaction=True)
def test_clock_in_takes_at_most_eight_queries(
    employee, create_client_at, monkeypatch, at, overrides, expected
):
    # Delivery is the worker's job; the test settings would run it inside the request.
    monkeypatch.setattr(deliver_pending_notifications, "delay", lambda: None)
    create_events(employee, "12 09:00")
    approve_leave(employee, 15, half_day="pm")
    client = create_client_at(employee, at)

    with CaptureQueriesContext(connection) as queries:
        client.post("/clock-events", build_clock_body("in", at, id=str(uuid4()), **overrides))

    assert sum(query["sql"] not in ("BEGIN", "COMMIT") for query in queries) == expected


def post_concurrently(clients, body):
    requests = [lambda client=client: client.post("/clock-events", body) for client in clients]
    return sorted(response.status_code for response in run_concurrently(*requests))


@pytest.mark.django_db(transaction=True)
def test_one_of_twenty_concurrent_clock_ins_succeeds(employee, create_client_at):
    clients = [create_client_at(employee, "15 09:00") for _ in range(20)]

    statuses = post_concurrently(clients, build_clock_body("in", "15 09:00"))

    assert statuses == [201] + [409] * 19


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_replays_store_one_row(employee, create_client_at):
    clients = [create_client_at(employee, "15 09:00") for _ in range(20)]

    statuses = post_concurrently(clients, build_clock_body("in", "15 09:00", id=str(uuid4())))

    assert statuses == [200] * 19 + [201]
    assert ClockEvent.objects.count() == 1
