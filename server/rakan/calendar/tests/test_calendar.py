import re
from datetime import date, time

import pytest

from rakan.accounts.tests.factories import EmployeeFactory, ManagerFactory
from rakan.calendar.tests.factories import CompanyEventFactory
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory, LeaveRequestFactory


def fetch_month(client, month="2027-03"):
    return client.get("/calendar", {"month": month}).json()


def test_all_day_events_come_before_timed_ones(create_client, employee):
    CompanyEventFactory(title="Town hall", start_time=time(15), end_time=time(16, 30))
    CompanyEventFactory(title="Open house")
    CompanyEventFactory(title="Next month", date=date(2027, 4, 1))

    events = fetch_month(create_client(employee))["events"]

    assert [(item["title"], item["allDay"], item["endTime"]) for item in events] == [
        ("Open house", True, None),
        ("Town hall", False, "16:30"),
    ]


def test_holidays_are_those_of_the_home_site(create_client, db):
    home_site = SiteFactory()
    PublicHolidayFactory(date=date(2027, 3, 1), name_en="National")
    PublicHolidayFactory(date=date(2027, 3, 2), name_en="Home state").sites.add(home_site)
    PublicHolidayFactory(date=date(2027, 3, 3), name_en="Other state").sites.add(SiteFactory())

    holidays = fetch_month(create_client(EmployeeFactory(site=home_site)))["holidays"]

    assert [holiday["name"] for holiday in holidays] == ["National", "Home state"]


def test_birthdays_are_those_of_the_department_manager_and_direct_reports(create_client, db):
    birthday = date(1990, 3, 5)
    director = ManagerFactory(name="Director", dept="Board", birthday=birthday)
    viewer = ManagerFactory(dept="Sales", manager=director)
    EmployeeFactory(name="Peer", dept="Sales", birthday=birthday)
    EmployeeFactory(name="Report", dept="Retail", manager=viewer, birthday=birthday)
    EmployeeFactory(name="Stranger", dept="Retail", birthday=birthday)
    EmployeeFactory(name="Leaver", dept="Sales", birthday=birthday, is_active=False)

    birthdays = fetch_month(create_client(viewer))["birthdays"]

    assert [item["employee"]["name"] for item in birthdays] == ["Director", "Peer", "Report"]


@pytest.mark.parametrize(("month", "expected_day"), [("2027-02", 28), ("2028-02", 29)])
def test_a_leap_day_birthday_shows_every_year(create_client, employee, month, expected_day):
    EmployeeFactory(birthday=date(1992, 2, 29))

    [birthday] = fetch_month(create_client(employee), month)["birthdays"]

    assert (birthday["month"], birthday["day"]) == (2, expected_day)


@pytest.mark.parametrize(
    "path",
    ["/calendar?month=2027-03", "/employees", "/approvals/leave-requests", "/leave-requests/{id}"],
)
def test_no_response_to_a_colleague_contains_a_birth_year(create_client, manager, path):
    report = EmployeeFactory(name="Priya Nair", manager=manager, birthday=date(1987, 3, 19))
    leave_request = LeaveRequestFactory(employee=report)

    body = create_client(manager).get(path.format(id=leave_request.id)).text

    assert "Priya Nair" in body
    # Random UUIDs can contain any four digits.
    assert "1987" not in re.sub(r"[0-9a-f-]{36}|\.\d{6}", "", body)


def test_own_leave_shows_on_its_charged_dates_of_the_month(create_client, employee, colleague):
    ApprovedLeaveRequestFactory(employee=employee, start=date(2027, 2, 26), end=date(2027, 3, 1))
    LeaveRequestFactory(
        employee=employee, start=date(2027, 3, 19), end=date(2027, 3, 22), half_day="am"
    )
    LeaveRequestFactory(employee=employee, start=date(2027, 3, 25), status="rejected")
    ApprovedLeaveRequestFactory(employee=colleague, start=date(2027, 3, 26))

    leave = fetch_month(create_client(employee))["leave"]

    assert [(item["date"], item["portion"], item["status"]) for item in leave] == [
        ("2027-03-01", "full", "approved"),
        ("2027-03-19", "full", "pending"),
        ("2027-03-22", "am", "pending"),
    ]


@pytest.mark.parametrize("month", ["", "2027-13", "2027-03-01", "9999-12", "March"])
def test_an_invalid_month_is_refused(create_client, employee, month):
    assert create_client(employee).get("/calendar", {"month": month}).status_code == 400


def test_a_month_has_a_fixed_query_count(create_client, employee, django_assert_num_queries):
    for day in range(1, 4):
        CompanyEventFactory(date=date(2027, 3, day))
        PublicHolidayFactory(date=date(2027, 3, day + 10))
        EmployeeFactory(birthday=date(1990, 3, day))
        LeaveRequestFactory(employee=employee, start=date(2027, 3, day))
    client = create_client(employee)

    with django_assert_num_queries(5):
        fetch_month(client)
