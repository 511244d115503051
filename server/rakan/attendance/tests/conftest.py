import pytest

from rakan.attendance.tests.support import (
    build_clock_body,
    build_correction_body,
    create_shift,
    format_instant,
    parse_date,
    parse_instant,
)
from rakan.company.tests.factories import SiteFactory


@pytest.fixture
def set_time(time_machine):
    def move_to_time(text):
        time_machine.move_to(parse_instant(text).timestamp(), tick=False)

    return move_to_time


@pytest.fixture
def create_client_at(create_client, set_time):
    def create_client_at_time(employee, now):
        set_time(now)
        return create_client(employee)

    return create_client_at_time


@pytest.fixture
def day_shift(employee):
    return create_shift(employee, 15, site=SiteFactory(name="Bangsar South HQ"))


@pytest.fixture
def send_event(create_client_at, employee):
    """Send an online event, or a queued one when `arrival` is given."""

    def post_event(event_type, time, /, *, arrival=None, **overrides):
        queued = {"source": "queued", "sentAt": format_instant(arrival)} if arrival else {}
        body = {**build_clock_body(event_type, time), **queued, **overrides}
        return create_client_at(employee, arrival or time).post("/clock-events", body)

    return post_event


@pytest.fixture
def get_day(create_client_at, employee):
    def fetch_day(day, *, now="25 12:00"):
        query = {"start": parse_date(day), "end": parse_date(day)}
        [attendance_day] = create_client_at(employee, now).get("/attendance/days", query).json()
        return attendance_day

    return fetch_day


@pytest.fixture
def get_summary(create_client_at, employee):
    def fetch_summary(now, viewer=employee):
        return create_client_at(viewer, now).get("/home").json()["attendance"]

    return fetch_summary


@pytest.fixture
def send_correction(create_client_at, employee):
    def post_correction(start_at, end_at, *, now="20 12:00", **overrides):
        body = build_correction_body(start_at, end_at, **overrides)
        return create_client_at(employee, now).post("/attendance-corrections", body)

    return post_correction


@pytest.fixture
def apply_correction(create_client_at, send_correction, manager):
    """File a correction and have the manager approve it."""

    def approve_new_correction(start_at, end_at, *, now="20 12:00"):
        correction_id = send_correction(start_at, end_at, now=now).json()["id"]
        client = create_client_at(manager, now)
        return client.post(f"/attendance-corrections/{correction_id}/approve").json()

    return approve_new_correction
