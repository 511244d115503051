import uuid
from collections import Counter

import pytest

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import EmployeeFactory, ManagerFactory
from rakan.attendance.models import ClockEvent, Shift
from rakan.attendance.team import count_states_by_date
from rakan.attendance.tests.factories import (
    ClockEventFactory,
    ShiftFactory,
)
from rakan.attendance.tests.support import (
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
def get_counts(manager, create_client_at):
    def fetch_counts(now, **query):
        page = create_client_at(manager, now).get("/attendance/team/counts", query).json()
        return {count["group"]: count["memberCount"] for count in page["results"]}

    return fetch_counts


def list_names(page):
    return [member["employee"]["name"] for member in page["results"]]


def create_report(manager, name, times="09:00-18:00"):
    report = EmployeeFactory(manager=manager, name=name)
    create_shift(report, 15, times)
    return report


@pytest.fixture
def mixed_team(manager):
    create_events(create_report(manager, "Aisyah"), "15 08:52")
    create_events(create_report(manager, "Priya"), "15 09:18")
    create_report(manager, "Hafiz")
    create_report(manager, "Kumar", "22:00-06:00")
    ApprovedLeaveRequestFactory(
        employee=create_report(manager, "Wei Jie"), start=parse_date(15), end=parse_date(17)
    )


@pytest.mark.usefixtures("mixed_team")
def test_small_team_is_ordered_by_state(get_team):
    members = get_team("15 09:41")["results"]

    assert [(member["employee"]["name"], member["state"]) for member in members] == [
        ("Hafiz", "not_in"),
        ("Priya", "late"),
        ("Aisyah", "on_time"),
        ("Kumar", "upcoming"),
        ("Wei Jie", "on_leave"),
    ]


@pytest.mark.usefixtures("mixed_team")
def test_late_member_counts_as_both_in_and_late(get_counts):
    assert get_counts("15 09:41") == {
        "in": 2, "late": 1, "not_in": 1, "absent": 0, "upcoming": 1, "on_leave": 1, "off": 0,
    }  # fmt: skip


@pytest.mark.usefixtures("mixed_team")
@pytest.mark.parametrize(
    ("group", "expected"),
    [("in", ["Aisyah", "Priya"]), ("late", ["Priya"]), ("on_leave", ["Wei Jie"]), ("absent", [])],
)
def test_group_filter_lists_its_members(get_team, group, expected):
    assert list_names(get_team("15 09:41", group=group)) == expected


def test_past_day_shows_absence(manager, get_counts):
    create_report(manager, "Hafiz")

    assert get_counts("16 09:00", date="2027-03-15")["absent"] == 1


def test_night_worker_is_clocked_in_after_midnight(manager, get_team):
    create_events(create_report(manager, "Kumar", "22:00-06:00"), "15 22:00")

    [member] = get_team("16 02:00")["results"]

    assert (member["isClockedIn"], member["groups"]) == (True, ["in", "off"])


@pytest.mark.parametrize("query", [{"dept": "Warehouse"}, {"search": "kUMa"}, {"search": "ware"}])
def test_members_are_filtered_by_department_or_search(manager, get_team, query):
    EmployeeFactory(manager=manager, name="Kumar", dept="Warehouse")
    EmployeeFactory(manager=manager, name="Priya", dept="Sales")

    assert list_names(get_team("15 09:00", **query)) == ["Kumar"]


def test_counts_are_limited_to_the_department(manager, get_counts):
    EmployeeFactory(manager=manager, dept="Warehouse")
    EmployeeFactory(manager=manager, dept="Sales")

    assert get_counts("15 09:00", dept="Warehouse")["off"] == 1


@pytest.mark.parametrize("query", [{"dept": "Warehouse"}, {"search": "Kumar"}, {"group": "off"}])
def test_filter_returns_nobody_outside_the_team(get_team, query):
    EmployeeFactory(manager=ManagerFactory(), name="Kumar", dept="Warehouse")

    assert list_names(get_team("15 09:00", **query)) == []


def test_departments_are_those_of_the_team(manager, create_client):
    for dept in ("Warehouse", "e-Commerce", "Warehouse"):
        EmployeeFactory(manager=manager, dept=dept)
    EmployeeFactory(dept="Finance")

    response = create_client(manager).get("/attendance/team/departments")

    assert response.json() == ["e-Commerce", "Warehouse"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("cursor", "page-2"), ("cursor", uuid.UUID(int=1)), ("group", "on_time"), ("dept", "a\x00")],
)
def test_invalid_query_parameter_is_named(get_team, field, value):
    assert list(get_team("15 09:00", **{field: value})["fields"]) == [field]


def test_manager_sees_only_active_direct_reports(employee, manager, get_team):
    EmployeeFactory(manager=manager, is_active=False)
    EmployeeFactory(manager=ManagerFactory())

    assert [member["employee"]["id"] for member in get_team("15 09:00")["results"]] == [
        str(employee.id)
    ]


@pytest.mark.usefixtures("employee")
def test_admin_sees_everyone_else(hr_admin, get_team):
    assert len(get_team("15 09:00", hr_admin)["results"]) == 2


@pytest.mark.parametrize("suffix", ["", "/counts", "/departments"])
def test_employee_has_no_team(employee, create_client, suffix):
    assert create_client(employee).get(f"/attendance/team{suffix}").status_code == 403


def test_states_are_counted_for_each_date(manager, set_time):
    create_report(manager, "Hafiz")
    set_time("16 12:00")

    assert count_states_by_date(start=parse_date(15), end=parse_date(16)) == {
        parse_date(15): Counter(absent=1, off=1),
        parse_date(16): Counter(off=2),
    }


@pytest.mark.parametrize("report_count", [5, 500])
@pytest.mark.parametrize(
    ("path", "expected"),
    [("/attendance/team", 7), ("/attendance/team/counts", 7), ("/attendance/days", 7)],
)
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
