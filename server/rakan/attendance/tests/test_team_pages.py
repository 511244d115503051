"""Teams that one request does not cover."""

import pytest

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance import team_pages
from rakan.attendance.team_pages import MAX_SMALL_TEAM_SIZE
from rakan.attendance.tests.support import create_shift

SCAN_SIZE = 25


@pytest.fixture(autouse=True)
def reduce_scan_size(monkeypatch):
    monkeypatch.setattr(team_pages, "MAX_SCAN_SIZE", SCAN_SIZE)


@pytest.fixture
def create_reports(manager):
    def create_reports_in_name_order(report_count):
        return Employee.objects.bulk_create(
            EmployeeFactory.build(manager=manager, name=f"Member {index:02}")
            for index in range(report_count)
        )

    return create_reports_in_name_order


@pytest.fixture
def list_pages(manager, create_client_at):
    def fetch_all_pages(path="/attendance/team", **query):
        client = create_client_at(manager, "15 10:00")
        pages = [client.get(path, query).json()]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(client.get(path, {**query, "cursor": cursor}).json())
        return [page["results"] for page in pages]

    return fetch_all_pages


def list_member_ids(pages):
    return [member["id"] for page in pages for member in page]


def list_employee_ids(employees):
    return [str(employee.id) for employee in employees]


@pytest.mark.parametrize(
    ("report_count", "expected"),
    [(MAX_SMALL_TEAM_SIZE, [50]), (MAX_SMALL_TEAM_SIZE + 1, [20, 20, 11]), (60, [20, 20, 20])],
)
def test_team_is_paged_from_51_members(create_reports, list_pages, report_count, expected):
    create_reports(report_count)

    assert [len(page) for page in list_pages()] == expected


def test_large_team_is_ordered_by_name_whatever_the_state(create_reports, list_pages):
    reports = create_reports(55)
    for index in (10, 54):
        create_shift(reports[index], 15)

    assert list_member_ids(list_pages()) == list_employee_ids(reports)


def test_members_with_the_same_name_are_each_listed_once(create_reports, list_pages, manager):
    reports = create_reports(55)
    manager.direct_reports.update(name="Tan Wei Ming")

    assert list_member_ids(list_pages()) == sorted(list_employee_ids(reports))


def test_cursor_stays_valid_after_the_deactivation_of_its_member(
    create_reports, manager, create_client
):
    reports = create_reports(55)
    client = create_client(manager)
    cursor = client.get("/attendance/team").json()["nextCursor"]
    Employee.objects.filter(id=cursor).update(is_active=False)

    page = client.get("/attendance/team", {"cursor": cursor}).json()

    assert list_member_ids([page["results"]]) == list_employee_ids(reports[20:40])


def test_group_filter_continues_after_a_scan_without_a_match(create_reports, list_pages):
    reports = create_reports(55)
    create_shift(reports[54], 15)

    pages = list_pages(group="not_in")

    assert [list_member_ids([page]) for page in pages] == [[], [], [str(reports[54].id)]]


def test_group_filter_keeps_the_matches_that_exceed_a_page(create_reports, list_pages):
    reports = create_reports(55)

    assert list_member_ids(list_pages(group="off")) == list_employee_ids(reports)


def test_count_pages_cover_each_member_once(create_reports, list_pages):
    create_reports(2 * SCAN_SIZE + 5)

    pages = list_pages("/attendance/team/counts")

    assert [
        count["memberCount"] for page in pages for count in page if count["group"] == "off"
    ] == [SCAN_SIZE, SCAN_SIZE, 5]
