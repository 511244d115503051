from calendar import SATURDAY, SUNDAY

import pytest
from django.urls import reverse
from django.utils import timezone

from rakan.backoffice.tests.placements.support import list_history


@pytest.mark.parametrize(
    ("applies_from", "expected_periods"),
    [
        ("", ("From 22 Mar 2027", "Until 21 Mar 2027")),
        ("01/03/2027", ("From 1 Mar 2027", "Until 28 Feb 2027")),
        ("01/04/2027", ("From 1 Apr 2027", "Until 31 Mar 2027")),
    ],
)
def test_change_applies_from_its_date_or_from_today(
    employee, transfer_employee, applies_from, expected_periods
):
    transfer_employee(applies_from=applies_from)

    assert list_history(employee) == [
        (expected_periods[0], "Kelantan", "Fri, Sat"),
        (expected_periods[1], "Selangor", "Sat, Sun"),
    ]


def test_correction_applies_to_all_dates(employee, transfer_employee):
    transfer_employee(is_correction="on")

    assert list_history(employee) == [("All dates", "Kelantan", "Fri, Sat")]


def test_change_on_the_day_of_entry_is_a_correction(employee, transfer_employee):
    employee.created_at = timezone.now()
    employee.save()

    transfer_employee()

    assert list_history(employee) == [("All dates", "Kelantan", "Fri, Sat")]


def test_corrected_weekend_keeps_an_earlier_transfer(employee, transfer_employee, submit_form):
    transfer_employee()

    submit_form(weekend_days=[SUNDAY], is_correction="on")

    assert list_history(employee) == [
        ("From 22 Mar 2027", "Kelantan", "Sun"),
        ("Until 21 Mar 2027", "Selangor", "Sun"),
    ]


def test_other_edit_keeps_a_future_transfer(employee, transfer_employee, submit_form):
    transfer_employee(applies_from="01/04/2027")

    submit_form(dept="Retail")

    assert employee.dept == "Retail"
    assert list_history(employee)[0].period == "From 1 Apr 2027"


def test_date_alone_backdates_only_the_last_change(employee, kelantan, submit_form):
    submit_form(site=kelantan.id, applies_from="10/03/2027")
    submit_form(weekend_days=[SUNDAY])

    submit_form(applies_from="01/03/2027")

    assert list_history(employee) == [
        ("From 10 Mar 2027", "Kelantan", "Sun"),
        ("1 Mar 2027 to 9 Mar 2027", "Selangor", "Sun"),
        ("Until 28 Feb 2027", "Selangor", "Sat, Sun"),
    ]


def test_earlier_values_cancel_a_future_transfer(
    employee, selangor, transfer_employee, submit_form
):
    transfer_employee(applies_from="01/04/2027")

    submit_form(site=selangor.id, weekend_days=[SATURDAY, SUNDAY])

    assert list_history(employee) == [("All dates", "Selangor", "Sat, Sun")]


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"applies_from": "01/04/2027"}, "already apply then"),
        ({"applies_from": "01/03/2027", "is_correction": "on"}, "not both"),
        ({"applies_from": "01/03/0027"}, "Check the year"),
    ],
)
def test_unusable_date_is_refused(
    employee, transfer_employee, submit_form, changes, expected_message
):
    transfer_employee()

    response = submit_form(**changes)

    [message] = response.context["adminform"].form.errors["applies_from"]
    assert expected_message in message
    assert list_history(employee)[0].period == "From 22 Mar 2027"


def test_refused_form_shows_the_stored_history(transfer_employee):
    response = transfer_employee(name="")

    assert "All dates</th><td>Selangor</td><td>Sat, Sun</td>" in response.text


def test_history_outlives_a_deleted_site(employee, selangor, transfer_employee):
    transfer_employee()

    selangor.delete()

    assert list_history(employee)[1] == ("Until 21 Mar 2027", "Deleted site", "Sat, Sun")


def test_audit_trail_shows_when_the_earlier_values_end(
    backoffice_client, employee, transfer_employee
):
    transfer_employee(applies_from="01/03/2027")

    query = {"kind": "employee", "record": employee.id}
    entry = backoffice_client.get(reverse("audit-trail"), query).context["entries"][0]

    assert set(entry.fields) == {
        ("Home site", "Selangor", "Kelantan"),
        ("Weekend days", "Sat, Sun", "Fri, Sat"),
        ("Earlier home site and weekend", "", "Selangor (Sat, Sun) until 28 Feb 2027"),
    }
