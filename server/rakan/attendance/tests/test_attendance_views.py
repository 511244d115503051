import pytest

from rakan.attendance.tests.factories import (
    AttendanceCorrectionFactory,
)
from rakan.attendance.tests.support import (
    create_events,
    create_shift,
    parse_instant,
)


@pytest.mark.parametrize(
    "path", ["/attendance/days", "/attendance/daily-log", "/shifts", "/clock-events"]
)
@pytest.mark.parametrize(
    ("viewer", "expected"), [("manager", 200), ("hr_admin", 200), ("colleague", 404)]
)
def test_only_approvers_read_another_employees_attendance(
    request, employee, create_client, path, viewer, expected
):
    query = {"employeeId": employee.id, "start": "2027-03-01", "end": "2027-03-31"}

    assert create_client(request.getfixturevalue(viewer)).get(path, query).status_code == expected


@pytest.mark.parametrize(
    ("end", "code"),
    [
        ("2027-02-28", "end_before_start"),
        ("2127-03-01", "range_too_long"),
        ("9999-12-31", "out_of_range"),
    ],
)
def test_invalid_range_is_refused(employee, create_client, end, code):
    response = create_client(employee).get("/attendance/days", {"start": "2027-03-01", "end": end})

    assert (response.status_code, response.json()["fields"]) == (400, {"end": [code]})


def test_shifts_are_limited_to_the_range(employee, create_client):
    for day in (14, 15, 21, 22):
        create_shift(employee, day)

    shifts = (
        create_client(employee).get("/shifts", {"start": "2027-03-15", "end": "2027-03-21"}).json()
    )

    assert [shift["date"] for shift in shifts] == ["2027-03-15", "2027-03-21"]


def test_daily_log_contains_a_whole_night_shift(employee, create_client_at):
    create_shift(employee, 15, "22:00-06:00")
    create_events(employee, "15 22:00", "16 06:00", "16 22:00")
    AttendanceCorrectionFactory(employee=employee, start_at=parse_instant("15 22:00"))

    log = (
        create_client_at(employee, "17 00:00")
        .get("/attendance/daily-log", {"date": "2027-03-15"})
        .json()
    )

    assert [event["at"][8:16] for event in log["clockEvents"]] == ["15T22:00", "16T06:00"]
    assert [len(log[name]) for name in ("shifts", "workSessions", "corrections")] == [1, 1, 1]


def test_clock_event_is_published_to_those_who_can_see_it(
    employee,
    manager,
    hr_admin,
    colleague,
    create_client_at,
    send_event,
    emitted_events,
    django_capture_on_commit_callbacks,
):
    create_shift(employee, 15)
    for viewer in (manager, hr_admin, colleague):
        create_client_at(viewer, "15 08:00")

    with django_capture_on_commit_callbacks(execute=True):
        send_event("in", "15 09:00")

    [event] = emitted_events
    assert (event.name, event.payload["targetType"]) == ("record:changed", "clock_event")
    assert event.employee_ids == {employee.id, manager.id, hr_admin.id}
