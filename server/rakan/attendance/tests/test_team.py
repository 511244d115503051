from collections import Counter

import pytest

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import EmployeeFactory, ManagerFactory
from rakan.attendance.models import ClockEvent, Shift
from rakan.attendance.team import count_states_by_date
from rakan.attendance.tests.factories import (
    AttendanceCorrectionFactory,
    ClockEventFactory,
    ShiftFactory,
)
from rakan.attendance.tests.support import (
    DISTANT_POSITION,
    create_events,
    create_shift,
    parse_date,
    parse_instant,
)
from rakan.company.tests.factories import SiteFactory
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory


@pytest.fixture
def get_team(manager, create_client_at):
    def fetch_team(now, viewer=manager, **query):
        return create_client_at(viewer, now).get("/attendance/team", query).json()

    return fetch_team


@pytest.fixture
def flagged_event_url(employee, send_event):
    create_shift(employee, 15)
    return f"/clock-events/{send_event('in', '15 09:00', **DISTANT_POSITION).json()['id']}"


def create_report(manager, name, times="09:00-18:00"):
    report = EmployeeFactory(manager=manager, name=name)
    create_shift(report, 15, times)
    return report


def test_team_lists_people_who_need_attention_first(manager, get_team):
    create_events(create_report(manager, "Aisyah"), "15 08:52")
    create_events(create_report(manager, "Priya"), "15 09:18")
    create_report(manager, "Hafiz")
    create_report(manager, "Kumar", "22:00-06:00")
    ApprovedLeaveRequestFactory(
        employee=create_report(manager, "Wei Jie"), start=parse_date(15), end=parse_date(17)
    )

    team = get_team("15 09:41")

    assert [(member["employee"]["name"], member["state"]) for member in team["members"]] == [
        ("Hafiz", "not_in"),
        ("Priya", "late"),
        ("Aisyah", "on_time"),
        ("Kumar", "upcoming"),
        ("Wei Jie", "on_leave"),
    ]
    assert team["counts"] == {
        "onTime": 1, "late": 1, "notIn": 1, "absent": 0, "upcoming": 1, "onLeave": 1, "off": 0,
    }  # fmt: skip


def test_past_day_shows_absence(manager, get_team):
    create_report(manager, "Hafiz")

    assert get_team("16 09:00", date="2027-03-15")["counts"]["absent"] == 1


def test_night_worker_is_clocked_in_after_midnight(manager, get_team):
    create_events(create_report(manager, "Kumar", "22:00-06:00"), "15 22:00")

    assert get_team("16 02:00")["members"][0]["isClockedIn"]


def test_manager_sees_only_active_direct_reports(employee, manager, get_team):
    EmployeeFactory(manager=manager, is_active=False)
    EmployeeFactory(manager=ManagerFactory())

    assert [member["employee"]["id"] for member in get_team("15 09:00")["members"]] == [
        str(employee.id)
    ]


@pytest.mark.usefixtures("employee")
def test_admin_sees_everyone_else(hr_admin, get_team):
    assert len(get_team("15 09:00", hr_admin)["members"]) == 2


def test_employee_has_no_team(employee, create_client):
    assert create_client(employee).get("/attendance/team").status_code == 403


@pytest.mark.parametrize(
    "path", ["/attendance/days", "/attendance/daily-log", "/shifts", "/clock-events"]
)
@pytest.mark.parametrize(
    ("viewer", "expected"), [("manager", 200), ("hr_admin", 200), ("colleague", 404)]
)
def test_only_approvers_read_anothers_attendance(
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


def test_daily_log_holds_a_whole_night_shift(employee, create_client_at):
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


@pytest.mark.parametrize("report_count", [5, 500])
@pytest.mark.parametrize(("path", "expected"), [("/attendance/team", 7), ("/attendance/days", 7)])
def test_query_count_does_not_depend_on_the_team_size(
    manager, create_client_at, django_assert_num_queries, report_count, path, expected
):
    site = SiteFactory()
    reports = Employee.objects.bulk_create(
        EmployeeFactory.build_batch(report_count, manager=manager)
    )
    Shift.objects.bulk_create(
        ShiftFactory.build(employee=report, site=site, date=parse_date(15)) for report in reports
    )
    ClockEvent.objects.bulk_create(
        ClockEventFactory.build(employee=report, sequence=1, at=parse_instant("15 09:00"))
        for report in reports
    )
    client = create_client_at(manager, "15 10:00")
    query = {"employeeId": reports[0].id, "start": "2027-03-01", "end": "2027-03-31"}

    with django_assert_num_queries(expected):
        assert client.get(path, query).status_code == 200


def test_states_are_counted_for_each_date(manager, set_time):
    create_report(manager, "Hafiz")
    set_time("16 12:00")

    assert count_states_by_date(start=parse_date(15), end=parse_date(16)) == {
        parse_date(15): Counter(absent=1, off=1),
        parse_date(16): Counter(off=2),
    }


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
    for person in (manager, hr_admin, colleague):
        create_client_at(person, "15 08:00")

    with django_capture_on_commit_callbacks(execute=True):
        send_event("in", "15 09:00")

    [event] = emitted_events
    assert (event.name, event.payload["targetType"]) == ("record:changed", "clock_event")
    assert event.employee_ids == {employee.id, manager.id, hr_admin.id}


def test_manager_gets_one_notification_for_several_flags(employee, manager, send_event):
    create_shift(employee, 15)
    overrides = {"id": "0b9d2f0e-5c0a-4c57-9d3e-0d6c1f1f7a11", "isMocked": True, **DISTANT_POSITION}

    send_event("in", "15 09:00", **overrides)
    send_event("in", "15 09:00", **overrides)

    assert (
        manager.notifications.get().body
        == "Nur Aisyah Rahman's clock-in at 09:00 on 15 Mar needs a look."
    )


def test_flagged_events_are_listed_in_two_queries(
    employee, colleague, manager, create_client, django_assert_num_queries
):
    create_events(employee, "15 09:00", flags=["mock_location"], site=SiteFactory(name="HQ"))
    create_events(colleague, "15 09:05", flags=["unscheduled"])
    create_events(colleague, "15 18:00")
    client = create_client(manager)

    with django_assert_num_queries(2):
        events = client.get("/attendance/flagged-events").json()["results"]

    assert [(event["employee"]["name"], event["siteName"]) for event in events] == [
        ("Lim Wei Jie", None),
        ("Nur Aisyah Rahman", "HQ"),
    ]


def test_reviewed_event_keeps_its_flags_and_leaves_the_list(
    manager, create_client, flagged_event_url
):
    client = create_client(manager)

    event = client.post(f"{flagged_event_url}/review").json()

    assert (event["flags"], event["reviewedBy"]["name"]) == (["outside_geofence"], "Daniel Tan")
    assert client.get("/attendance/flagged-events").json()["results"] == []


def test_second_review_keeps_the_first_reviewer(
    manager, hr_admin, create_client, flagged_event_url
):
    create_client(manager).post(f"{flagged_event_url}/review")

    event = create_client(hr_admin).post(f"{flagged_event_url}/review").json()

    assert event["reviewedBy"]["name"] == "Daniel Tan"


@pytest.mark.parametrize(("actor", "expected"), [("employee", 403), ("colleague", 404)])
def test_only_an_approver_reviews(request, create_client, flagged_event_url, actor, expected):
    client = create_client(request.getfixturevalue(actor))

    assert client.post(f"{flagged_event_url}/review").status_code == expected


@pytest.mark.parametrize(
    ("viewer", "expected"), [("employee", False), ("manager", True), ("colleague", None)]
)
def test_event_detail_tells_who_can_review(
    request, create_client, flagged_event_url, viewer, expected
):
    response = create_client(request.getfixturevalue(viewer)).get(flagged_event_url)

    assert response.json().get("canReview") is expected
