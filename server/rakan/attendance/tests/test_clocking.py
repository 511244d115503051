from uuid import uuid4

import pytest
from django.db import IntegrityError, connection
from django.test.utils import CaptureQueriesContext

from rakan.attendance.geofence import compute_distance_m
from rakan.attendance.models import ClockEvent
from rakan.attendance.tests.factories import ClockEventFactory
from rakan.attendance.tests.support import (
    DISTANT_POSITION,
    build_clock_body,
    create_events,
    create_shift,
    format_instant,
    parse_date,
    summarize_day,
)
from rakan.company.tests.factories import SiteFactory
from rakan.core.tests.concurrency import run_concurrently
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory
from rakan.notifications.tasks import deliver_pending_notifications

METRES_PER_DEGREE = 111_194.9266


@pytest.fixture(autouse=True)
def shift(employee):
    return create_shift(employee, 15, site=SiteFactory(name="Bangsar South HQ"))


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_clock_in_is_stored_with_its_site(employee, shift, send_event):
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
        "siteId": str(shift.site_id),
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


@pytest.mark.parametrize(("at", "expected"), [("15 09:10:00", 0), ("15 09:10:01", 10)])
def test_lateness_starts_after_ten_minutes(send_event, at, expected):
    assert send_event("in", at).json()["lateMinutes"] == expected


@pytest.mark.parametrize(("distance_m", "expected"), [(209.99, []), (210.01, ["outside_geofence"])])
def test_fence_edge_is_the_radius_plus_the_accuracy(send_event, distance_m, expected):
    response = send_event("in", "15 09:00", lat=3.1106 + distance_m / METRES_PER_DEGREE)

    assert response.json()["flags"] == expected
    assert response.json()["withinGeofence"] == (not expected)


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [((0, 179.5), (0, -179.5), 111_195), ((3.1106, 101.6654), (-3.1106, -78.3346), 20_015_087)],
)
def test_distance_is_right_across_the_globe(origin, destination, expected):
    assert round(compute_distance_m(origin, destination)) == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"accuracyM": 150}, []),
        ({"accuracyM": 3000, **DISTANT_POSITION}, ["low_accuracy"]),
        ({"isMocked": True}, ["mock_location"]),
    ],
)
def test_doubtful_location_is_stored_and_flagged(send_event, overrides, expected):
    response = send_event("in", "15 09:00", **overrides)

    assert (response.status_code, response.json()["flags"]) == (201, expected)


@pytest.mark.parametrize(
    ("at", "expected"),
    [("15 04:59:59", ["unscheduled"]), ("15 05:00", []), ("15 18:00", ["unscheduled"])],
)
def test_shift_matches_from_four_hours_before_until_its_end(send_event, at, expected):
    assert send_event("in", at).json()["flags"] == expected


def test_unscheduled_event_has_no_site(send_event):
    event = send_event("in", "20 09:00").json()

    assert (event["siteId"], event["distanceM"], event["withinGeofence"]) == (None, None, False)


def test_clock_out_uses_the_site_of_its_clock_in(employee, send_event):
    create_shift(employee, 15, "19:00-22:00", site=SiteFactory(lat=2.7259))
    send_event("in", "15 09:00")

    event = send_event("out", "15 19:30").json()

    assert (event["siteName"], event["withinGeofence"]) == ("Bangsar South HQ", True)


def test_moving_a_site_does_not_change_history(employee, shift, send_event, create_client):
    send_event("in", "15 09:00")
    shift.site.lat = 5
    shift.site.save()

    [event] = create_client(employee).get("/clock-events", {"date": "2027-03-15"}).json()

    assert (event["distanceM"], event["withinGeofence"]) == (0, True)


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
def test_online_event_with_a_wrong_clock_gets_server_time(
    send_event, phone_time, stored_time, flags
):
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
def test_queued_event_is_flagged_when_the_sending_clock_is_wrong(send_event, sent_at, flags):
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


def test_second_clock_in_is_refused(send_event):
    send_event("in", "15 09:00")

    response = send_event("in", "15 09:01")

    assert response.status_code == 409
    assert response.json() == {"code": "already_clocked_in", "detail": "Already clocked in"}


def test_clock_out_without_a_clock_in_is_refused(send_event):
    assert get_refusal(send_event("out", "15 18:00")) == (409, "not_clocked_in")


def test_events_with_one_time_keep_their_order(employee, send_event, create_client):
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
def test_clock_in_closes_a_forgotten_work_session(employee, send_event, get_day, arrival):
    create_shift(employee, 16)
    send_event("in", "15 09:00")

    response = send_event("in", "16 08:55", arrival=arrival)

    assert response.status_code == 201
    assert list(employee.clock_events.order_by("sequence").values_list("type", "flags")) == [
        ("in", []),
        ("out", ["auto_closed"]),
        ("in", []),
    ]
    assert summarize_day(get_day(15, now="16 12:00")) == ("missing_clock_out", 0, 0)
    assert summarize_day(get_day(16, now="16 12:00")) == ("present", 0, 0)


def test_stale_work_session_stays_open_unless_the_request_closes_it(send_event):
    send_event("in", "15 09:00")

    response = send_event("in", "16 08:55", closeStaleWorkSession=False)

    assert get_refusal(response) == (409, "already_clocked_in")


def test_staleness_is_judged_at_the_time_of_the_tap(send_event):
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


def test_database_refuses_two_clock_ins_in_a_row(employee):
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
    ApprovedLeaveRequestFactory(
        employee=employee, start=parse_date(15), end=parse_date(15), half_day="pm"
    )
    client = create_client_at(employee, at)

    with CaptureQueriesContext(connection) as queries:
        client.post("/clock-events", build_clock_body("in", at, id=str(uuid4()), **overrides))

    assert sum(query["sql"] not in ("BEGIN", "COMMIT") for query in queries) == expected


def post_concurrently(clients, body):
    requests = [lambda client=client: client.post("/clock-events", body) for client in clients]
    return sorted(response.status_code for response in run_concurrently(*requests))


@pytest.mark.django_db(transaction=True)
def test_one_of_twenty_concurrent_clock_ins_wins(employee, create_client_at):
    clients = [create_client_at(employee, "15 09:00") for _ in range(20)]

    statuses = post_concurrently(clients, build_clock_body("in", "15 09:00"))

    assert statuses == [201] + [409] * 19


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_replays_store_one_row(employee, create_client_at):
    clients = [create_client_at(employee, "15 09:00") for _ in range(20)]

    statuses = post_concurrently(clients, build_clock_body("in", "15 09:00", id=str(uuid4())))

    assert statuses == [200] * 19 + [201]
    assert ClockEvent.objects.count() == 1
