from datetime import date

import pytest

from rakan.accounts.passwords import reset_password
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.models import Shift
from rakan.attendance.roster import remove_shifts
from rakan.attendance.tests.factories import ShiftFactory
from rakan.backoffice.tests.import_helpers import import_content, import_samples, read_sample
from rakan.company.tests.factories import SiteFactory


@pytest.fixture
def list_entries(backoffice_client):
    return lambda **query: backoffice_client.get("/admin/audit-trail/", query).context["entries"]


def test_settings_change_shows_who_changed_what(backoffice_client, hr_admin, list_entries):
    data = {"name": "", "mileage_rate_minor_units": "0.55"}
    backoffice_client.post("/admin/company/companysettings/1/change/", data)

    entry = list_entries()[0]

    assert (entry.actor, entry.fields) == (hr_admin, [("Mileage rate", "0.60 MYR", "0.55 MYR")])


@pytest.mark.parametrize(
    ("kind", "model_name"),
    [
        ("sites", "site"),
        ("employees", "employee"),
        ("shifts", "shift"),
        ("leave_balances", "leavebalance"),
    ],
)
def test_import_names_the_admin_and_the_file(hr_admin, list_entries, kind, model_name):
    import_samples(*[name for name in ("sites", "employees") if kind not in ("sites", name)])
    import_content(kind, read_sample(kind), actor=hr_admin)

    entry = list_entries(kind=model_name)[0]

    assert (entry.actor, entry.reason) == (hr_admin, "Imported from staff.csv")


def test_chosen_password_is_named_with_its_owner(employee, list_entries):
    reset_password(employee=employee, password="teh-tarik-kurang")

    entry = list_entries(kind="employee", record=employee.id)[0]

    assert (entry.actor, entry.reason) == (employee, "Chose a password")


def test_changed_relation_is_shown_by_name(employee, colleague, list_entries):
    employee.manager = colleague
    employee.save()

    assert list_entries()[0].fields == [("Manager", "Daniel Tan", "Lim Wei Jie")]


def test_removed_shift_stays_in_the_trail(hr_admin, employee, list_entries):
    ShiftFactory(employee=employee, date=date(2099, 4, 3))
    remove_shifts(shifts=Shift.objects.all(), actor=hr_admin, change_reason="")

    entry = list_entries()[0]

    assert (entry.action, entry.record_label) == ("Removed", "Nur Aisyah Rahman, 03/04/2099")


def test_history_link_shows_only_that_record(backoffice_client, employee):
    url = f"/admin/accounts/employee/{employee.id}/history/"

    entries = backoffice_client.get(url, follow=True).context["entries"]

    assert [entry.record_label for entry in entries] == ["Nur Aisyah Rahman"]


def test_search_finds_a_record_by_name(list_entries):
    SiteFactory(name="Ipoh depot")

    assert [entry.record_label for entry in list_entries(search="ipoh")] == ["Ipoh depot"]


def test_second_page_continues_the_first(list_entries):
    for index in range(51):
        SiteFactory(name=f"Depot {index}")

    assert list_entries(page=2)[0].record_label == "Depot 0"


@pytest.mark.parametrize("query", [{"record": "x"}, {"search": "\x00"}, {"page": "-1"}])
def test_malformed_filter_finds_nothing(list_entries, query):
    assert list_entries(**query) == []


def test_query_count_does_not_grow(list_entries, manager, django_assert_max_num_queries):
    for employee in EmployeeFactory.create_batch(10, manager=manager):
        ShiftFactory(employee=employee)

    with django_assert_max_num_queries(14):
        list_entries()
