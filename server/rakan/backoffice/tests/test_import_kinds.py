from datetime import date, time
from decimal import Decimal

import pytest

from rakan.accounts.models import Employee
from rakan.attendance.models import Shift
from rakan.backoffice.models import ImportRun
from rakan.backoffice.tests.import_helpers import (
    create_workbook,
    import_content,
    import_samples,
    read_sample,
    save_workbook,
)
from rakan.company.models import PublicHoliday, Site
from rakan.leave.models import LeaveBalance
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory

SHIFT_HEADER = "employee_number,date,start,end,site\n"
BALANCE_HEADER = "employee_number,leave_type,year,entitled,taken\n"


@pytest.fixture(autouse=True)
def import_company(db):
    import_samples("sites", "employees")


@pytest.mark.parametrize("kind", ["sites", "employees", "shifts", "holidays", "leave_balances"])
def test_same_file_twice_changes_nothing(kind):
    import_samples(kind)
    run_count = ImportRun.objects.count()

    report = import_content(kind, read_sample(kind))

    assert (report.errors, report.changes, ImportRun.objects.count()) == ([], [], run_count)


def test_site_with_the_same_name_in_another_case_is_updated():
    import_content("sites", "name;lat;lng\nSHAH ALAM WAREHOUSE;3,05;101,55")

    site = Site.objects.get(name="Shah Alam warehouse")
    assert (site.lat, site.lng, site.radius_m) == (3.05, 101.55, 1200)


def test_swapped_coordinates_are_refused():
    [error] = import_content("sites", "name,lat,lng\nPenang,100.3,5.4").errors

    assert error == (2, "lat", "Ensure this value is less than or equal to 90.")


def test_shift_with_excel_dates_and_times_is_stored():
    workbook = create_workbook(
        ["Employee Number", "Date", "Start", "End", "Site"],
        [123, date(2027, 4, 3), time(22), time(6), "Bangsar South HQ"],
    )

    import_content("shifts", save_workbook(workbook))

    stored = Shift.objects.values_list("employee__employee_number", "date", "start", "end").get()
    assert stored == ("00123", date(2027, 4, 3), time(22), time(6))


def test_shift_with_the_same_start_gets_the_new_end():
    import_content("shifts", SHIFT_HEADER + "00123,03/04/2027,9:00 AM,6:00 PM,Bangsar South HQ")

    import_content("shifts", SHIFT_HEADER + "00123,2027-04-03,09:00,13:00,Bangsar South HQ")

    assert Shift.objects.get().end == time(13)


def test_overlapping_shift_is_reported_on_its_own_row():
    rows = (
        "00123,03/04/2027,22:00,06:00,Bangsar South HQ\n"
        "00124,03/04/2027,09:00,18:00,Bangsar South HQ\n"
        "00123,04/04/2027,05:00,13:00,Bangsar South HQ"
    )

    assert import_content("shifts", SHIFT_HEADER + rows).errors == [
        (4, "start", "Overlaps the shift of 03/04/2027, 22:00 to 06:00.")
    ]


def test_shift_at_an_unknown_site_is_refused():
    assert import_content("shifts", SHIFT_HEADER + "00123,03/04/2027,09:00,18:00,Ipoh").errors == [
        (2, "site", "No site is named “Ipoh”. Add or import the site first.")
    ]


def test_local_holiday_name_is_stored_in_its_own_language():
    import_samples("holidays")

    assert list(PublicHoliday.objects.values_list("name_ms", "name_zh")) == [
        ("Hari Wilayah Persekutuan", ""),
        ("", "农历新年"),
        ("Hari Kebangsaan", ""),
    ]


def test_holiday_without_a_sites_column_keeps_its_sites():
    import_samples("holidays")

    import_content("holidays", "date,name,local_name\n31/08/2027,National Day,Hari Merdeka")

    assert PublicHoliday.objects.get(name_ms="Hari Merdeka").sites.count() == 2


def test_imported_holiday_recounts_leave():
    employee = Employee.objects.get(employee_number="00123")
    request = ApprovedLeaveRequestFactory(
        employee=employee, start=date(2027, 8, 30), end=date(2027, 8, 31)
    )

    import_samples("holidays")

    request.refresh_from_db()
    assert request.days == 1


def test_leave_balance_stores_the_entitlement_and_the_opening_figure():
    import_content("leave_balances", BALANCE_HEADER + "00123,Cuti tahunan,2027,14,2.5")

    stored = LeaveBalance.objects.values_list("leave_type__name_en", "entitled", "opening_taken")
    assert stored.get() == ("Annual", 14, Decimal("2.5"))


def test_leave_balance_with_an_empty_taken_cell_keeps_the_figure():
    import_content("leave_balances", BALANCE_HEADER + "00123,Annual,2027,14,2.5")

    import_content("leave_balances", BALANCE_HEADER + "00123,Annual leave,2027,16,")

    stored = LeaveBalance.objects.values_list("entitled", "opening_taken")
    assert stored.get() == (16, Decimal("2.5"))


def test_quarter_day_entitlement_is_refused():
    assert import_content("leave_balances", BALANCE_HEADER + "00123,Annual,2027,14.25,").errors == [
        (2, "entitled", "Enter whole or half days from 0 to 366.")
    ]
