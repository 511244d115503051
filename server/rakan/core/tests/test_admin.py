from datetime import time

import pytest
from django import forms
from django.template.defaultfilters import time as format_time

from rakan.core.admin import confirm_action, get_return_url
from rakan.core.admin_forms import MoneyFormField, PageForm, add_domain_error
from rakan.core.errors import ConflictError, InvalidFieldsError


class NoteForm(PageForm):
    note = forms.CharField(required=False, error_messages={"too_short": "Say more."})


def get_form_errors(error):
    form = NoteForm({})
    add_domain_error(form, error)
    return form.errors


@pytest.mark.parametrize(
    ("error", "expected_errors"),
    [
        (InvalidFieldsError(note="too_short"), {"note": ["Say more."]}),
        (InvalidFieldsError(note="too_long"), {"note": ["Too long."]}),
        (InvalidFieldsError(end_date="in_past"), {"__all__": ["End date: in past."]}),
        (ConflictError("decided", "Already decided"), {"__all__": ["Already decided."]}),
    ],
)
def test_domain_error_is_worded_on_the_form(error, expected_errors):
    assert get_form_errors(error) == expected_errors


def test_money_field_cleans_ringgit_to_minor_units():
    assert MoneyFormField().clean("19.99") == 1999


def test_money_field_compares_ringgit_with_initial_minor_units():
    assert not MoneyFormField().has_changed(60, "0.60")


def test_dates_are_typed_day_first():
    assert forms.DateField().clean("03/04/2027").isoformat() == "2027-04-03"


def test_month_first_date_is_refused_with_the_accepted_form(backoffice_client):
    response = backoffice_client.post("/admin/calendar/companyevent/add/", {"date": "12/25/2027"})

    assert "Write the date with the day first, as 31/08/2027." in response.text


@pytest.mark.parametrize("text", ["15:00", "15.00", "3pm", "3 PM", "3:00pm", "3.00 pm"])
def test_times_are_typed_in_12_or_24_hour_form(text):
    assert forms.TimeField().clean(text) == time(15)


def test_times_are_shown_in_24_hour_form():
    assert format_time(time(18, 30)) == "18:30"


def test_return_url_ignores_another_host(rf):
    request = rf.post("/admin/action/", headers={"Referer": "https://other.example/"})

    assert get_return_url(request) == "/admin/"


def test_refused_action_is_rolled_back(rf, hr_admin):
    request = rf.post("/admin/action/", {"_confirmed": "1"})
    request.user = hr_admin

    def rename_and_refuse(data):
        hr_admin.name = "Renamed"
        hr_admin.save()
        raise ConflictError("refused", "Refused")

    confirm_action(request, title="", submit_label="", perform=rename_and_refuse, return_url="/")

    hr_admin.refresh_from_db()
    assert hr_admin.name == "Aina Yusof"


def test_list_filter_with_a_nul_character_is_a_bad_request(backoffice_client):
    assert backoffice_client.get("/admin/accounts/employee/?dept=%00").status_code == 400


def test_autocomplete_ignores_a_nul_character(backoffice_client):
    query = {"app_label": "accounts", "model_name": "employee", "field_name": "manager"}

    response = backoffice_client.get("/admin/autocomplete/", query | {"term": "Ai\0na"})

    assert [result["text"] for result in response.json()["results"]] == ["Aina Yusof"]


@pytest.mark.parametrize(("query", "is_offered"), [({}, False), ({"q": "Ali"}, True)])
def test_show_all_is_offered_only_on_a_filtered_list(backoffice_client, query, is_offered):
    page = backoffice_client.get("/admin/attendance/shift/", query)

    assert ("Show all</a>)" in page.text) == is_offered
