import pytest
from django.urls import reverse

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.admin import timesheet_pages
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import create_events, create_shift, parse_date, parse_instant
from rakan.leave.tests.factories import LeaveRequestFactory


@pytest.fixture(autouse=True)
def set_current_time(set_time):
    set_time("17 12:00")


def test_later_page_has_the_totals_of_its_own_employees(backoffice_client, monkeypatch):
    monkeypatch.setattr(timesheet_pages, "PAGE_SIZE", 1)
    create_events(EmployeeFactory(employee_number="001"), "15 09:00", "15 10:00")
    second_employee = EmployeeFactory(employee_number="002")
    create_events(second_employee, "15 09:00", "15 11:30")

    [(employee, cells)] = backoffice_client.get(reverse("timesheet"), {"page": 2}).context["rows"]

    assert (employee, cells[1]) == (second_employee, "2h 30m")


def test_open_items_beyond_the_limit_are_counted(backoffice_client, employee, monkeypatch):
    monkeypatch.setattr(timesheet_pages, "SHOWN_OPEN_ITEM_COUNT", 1)
    for day in (8, 9, 10):
        AttendanceCorrectionFactory(employee=employee, start_at=parse_instant(f"{day} 09:00"))

    page = backoffice_client.get(reverse("timesheet-open-items")).text

    assert page.count(">Decide</a>") == 1
    assert "2 more will be listed" in page


def test_timesheet_page_links_each_open_item(backoffice_client, employee):
    create_shift(employee, 15)
    create_events(employee, "15 09:00")
    AttendanceCorrectionFactory(employee=employee, start_at=parse_instant("10 09:00"))
    LeaveRequestFactory(employee=employee, start=parse_date(22), end=parse_date(22))

    page = backoffice_client.get(reverse("timesheet-open-items")).text

    assert "date=2027-03-15&amp;start_at=09%3A00&amp;end_at=18%3A00" in page
    assert page.count(">Decide</a>") == 2


def test_timesheet_download_is_named_for_its_month(backoffice_client):
    query = {"month": "2027-02", "layout": "days", "format": "csv"}

    response = backoffice_client.get(reverse("timesheet-download"), query)

    assert response.filename == "timesheet-2027-02-days.csv"
