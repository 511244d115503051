import csv
import io
from datetime import datetime

import openpyxl
import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.tests.support import approve_leave, create_events, create_shift, parse_date
from rakan.attendance.timesheet import create_timesheet_response
from rakan.company.tests.factories import PublicHolidayFactory
from rakan.leave.tests.factories import (
    LeaveTypeFactory,
)

MARCH = parse_date(1)


@pytest.fixture
def employee(db, set_time):
    set_time("2027-04-05 12:00")
    return EmployeeFactory(employee_number="00123", name="黄欣怡")


def export_month(layout, file_format, month=MARCH):
    response = create_timesheet_response(month=month, layout=layout, file_format=file_format)
    return b"".join(response.streaming_content)


def read_rows(layout, month=MARCH):
    return list(csv.DictReader(io.StringIO(export_month(layout, "csv", month).decode("utf-8-sig"))))


def read_totals(*columns, month=MARCH):
    [row] = read_rows("employees", month)
    return [row[column] for column in columns]


def test_day_row_has_the_times_and_minutes(employee):
    create_shift(employee, 15)
    create_events(employee, "15 09:24", "15 12:35", "15 13:30", "15 17:40")

    assert read_rows("days") == [
        {
            "Employee number": "00123",
            "Name": "黄欣怡",
            "Department": "Sales",
            "Date": "2027-03-15",
            "Status": "Late",
            "First in": "09:24",
            "Last out": "17:40",
            "Scheduled minutes": "540",
            "Worked minutes": "441",
            "Late minutes": "24",
            "Left early minutes": "20",
            "Rest day minutes": "0",
            "Holiday minutes": "0",
            "Days absent": "0",
            "Leave type": "",
            "Leave days": "0",
        }
    ]


def test_shift_into_april_is_paid_in_march(employee):
    create_shift(employee, 31, "22:00-06:00")
    create_events(employee, "31 22:00", "2027-04-01 06:00")

    assert read_totals("Worked minutes") == ["480"]
    assert read_totals("Worked minutes", month=parse_date("2027-04-01")) == ["0"]


def test_rest_day_and_holiday_minutes_are_disjoint(employee):
    PublicHolidayFactory(date=parse_date(21))
    create_events(employee, "20 09:00", "20 11:00", "21 09:00", "21 12:00")

    assert read_totals("Worked minutes", "Rest day minutes", "Holiday minutes") == [
        "300",
        "120",
        "180",
    ]


def test_leave_is_counted_as_the_balance_is_charged(employee):
    PublicHolidayFactory(date=parse_date(18))
    create_shift(employee, 20)
    approve_leave(employee, 17, 22, half_day="am", leave_type=LeaveTypeFactory(name_en="Study"))

    assert read_totals("Study (days)", "Days absent") == ["2.5", "0"]


def test_absence_on_half_day_leave_is_half_a_day(employee):
    create_shift(employee, 15)
    create_shift(employee, 16)
    approve_leave(employee, 15, half_day="pm")

    assert read_totals("Days absent") == ["1.5"]


def test_leaving_for_afternoon_leave_is_not_early(employee):
    create_shift(employee, 15)
    approve_leave(employee, 15, half_day="pm")
    create_events(employee, "15 09:00", "15 13:30")

    assert read_totals("Scheduled minutes", "Left early minutes") == ["270", "0"]


def test_break_during_a_shift_in_progress_is_not_an_early_departure(employee, set_time):
    create_shift(employee, 15)
    create_events(employee, "15 09:00", "15 12:30")
    set_time("15 13:00")

    assert read_totals("Left early minutes") == ["0"]


def test_leaver_is_listed_only_for_months_they_worked(employee):
    create_events(EmployeeFactory(name="Leaver", is_active=False), "15 09:00", "15 18:00")
    EmployeeFactory(name="Earlier leaver", is_active=False)
    EmployeeFactory(name="Later joiner", join_date=parse_date("2027-04-01"))

    assert [row["Name"] for row in read_rows("employees")] == ["黄欣怡", "Leaver"]


def test_xlsx_keeps_text_as_text(employee):
    employee.name = "=1+1"
    employee.save()
    create_shift(employee, 15)

    sheet = openpyxl.load_workbook(io.BytesIO(export_month("days", "xlsx"))).active

    assert [(cell.value, cell.data_type) for cell in sheet[2][:2]] == [
        ("00123", "s"),
        ("=1+1", "s"),
    ]


def test_xlsx_stores_dates_as_dates(employee):
    create_shift(employee, 15)

    sheet = openpyxl.load_workbook(io.BytesIO(export_month("days", "xlsx"))).active

    assert sheet["D2"].value == datetime.fromisoformat("2027-03-15")
