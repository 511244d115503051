import pytest

from rakan.accounts.models import Employee
from rakan.backoffice.tests.import_helpers import import_content
from rakan.backoffice.tests.placements.support import list_history

pytestmark = pytest.mark.usefixtures("employee", "kelantan")


def import_row(cells, identity="00123,Ali,ali@example.com"):
    """`cells` are those of site, weekend_days and applies_from."""
    header = "employee_number,name,email,dept,site,weekend_days,applies_from"
    return import_content("employees", f"{header}\n{identity},Sales,{cells}\n")


@pytest.mark.parametrize(
    ("applies_from", "expected_wording", "expected_period"),
    [
        ("", "from 22 Mar 2027", "From 22 Mar 2027"),
        ("15/03/2027", "from 15 Mar 2027", "From 15 Mar 2027"),
        ("Beginning", "for all dates", "All dates"),
    ],
)
def test_change_applies_as_the_preview_says(
    employee, applies_from, expected_wording, expected_period
):
    [change] = import_row(f"Kelantan,Fri-Sat,{applies_from}").changes

    assert change.fields == [
        ("Home site", "Selangor", f"Kelantan {expected_wording}"),
        ("Weekend days", "Sat, Sun", f"Fri, Sat {expected_wording}"),
    ]
    assert list_history(employee)[0] == (expected_period, "Kelantan", "Fri, Sat")


def test_undated_change_says_how_to_choose_a_date():
    [warning] = import_row("Kelantan,,").warnings

    assert "1 person change from today, and earlier dates stay as they are" in warning


@pytest.mark.parametrize("applies_from", ["", "15/03/2027", "15/04/2027", "beginning"])
def test_same_file_twice_changes_nothing(applies_from):
    import_row(f"Kelantan,none,{applies_from}")

    assert import_row(f"Kelantan,none,{applies_from}").unchanged_count == 1


def test_undated_latest_values_keep_a_future_transfer():
    import_row("Kelantan,Fri-Sat,15/04/2027")

    assert import_row("Kelantan,Fri-Sat,").unchanged_count == 1


def test_date_backdates_the_latest_values(employee):
    import_row("Kelantan,,")

    [change] = import_row("Kelantan,,15/03/2027").changes

    assert change.fields == [("Home site", "Selangor", "Kelantan from 15 Mar 2027")]
    assert list_history(employee)[0].period == "From 15 Mar 2027"


def test_new_employee_has_one_placement_for_all_dates():
    import_row("Kelantan,Fri-Sat,15/03/2027", identity="00456,Siti,siti@example.com")

    assert list_history(Employee.objects.get(name="Siti")) == [
        ("All dates", "Kelantan", "Fri, Sat")
    ]


def test_unreadable_date_is_refused():
    [error] = import_row("Kelantan,,soon").errors

    assert (error.row_number, error.column) == (2, "applies_from")
