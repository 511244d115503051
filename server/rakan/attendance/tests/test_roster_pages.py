from datetime import time

import pytest
from django.urls import reverse

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.models import Shift
from rakan.attendance.tests.support import (
    CONFIRMED,
    build_admin_url,
    create_shift,
    parse_date,
)
from rakan.company.tests.factories import SiteFactory


@pytest.fixture(autouse=True)
def set_current_time(set_time):
    set_time("17 12:00")


@pytest.fixture
def pattern(db):
    return {
        "start": "22/03/2027",
        "end": "28/03/2027",
        "monday": "09:00-18:00",
        "site": SiteFactory().id,
    }


def test_roster_shows_the_week_of_one_department(backoffice_client, employee):
    create_shift(employee, 16, "10:00-19:00")
    create_shift(EmployeeFactory(name="Kumar Raman", dept="Warehouse"), 18, "22:00-06:00")

    page = backoffice_client.get(reverse("roster"), {"dept": "Warehouse"}).text

    assert "22:00\N{EN DASH}06:00" in page
    assert "Nur Aisyah Rahman" not in page


def test_excused_shift_is_not_marked_absent_with_the_other_shift(backoffice_client, employee):
    create_shift(employee, 15, "08:00-12:00", excuse_reason="Flood")
    create_shift(employee, 15, "17:00-21:00")

    [row] = backoffice_client.get(reverse("roster"), {"search": "aisyah"}).context["rows"]

    assert [(link.css_class, link.notes[-1]) for link in row.cells[0].shift_links] == [
        ("roster-not-due", "Excused"),
        ("rk-danger", "Absent"),
    ]


def test_pattern_preview_lists_conflicts(backoffice_client, employee, pattern):
    create_shift(employee, 22, "14:00-22:00")

    response = backoffice_client.post(reverse("roster-pattern"), pattern)

    assert "Overlaps the shift of 22/03/2027, 14:00 to 22:00" in response.text


def test_pattern_preview_saves_nothing(backoffice_client, employee, pattern):
    EmployeeFactory()
    create_shift(employee, 22, "14:00-22:00")

    backoffice_client.post(reverse("roster-pattern"), pattern)

    assert Shift.objects.count() == 1


def test_pattern_preview_names_employees_who_join_later(backoffice_client, pattern):
    EmployeeFactory(name="Kumar Raman", join_date=parse_date(29))

    response = backoffice_client.post(reverse("roster-pattern"), pattern)

    assert "before their join date are left out for: Kumar Raman." in response.text


@pytest.mark.usefixtures("colleague")
def test_pattern_is_saved_for_the_selected_employees(backoffice_client, employee, pattern):
    url = reverse("roster-pattern", query={"employee": employee.id})

    backoffice_client.post(
        url, {**pattern, "monday": "8:00 AM to 12:00 PM, 17.00-21.00", "step": "save"}
    )

    assert list(Shift.objects.order_by("start").values_list("employee", "start", "end")) == [
        (employee.id, time(8), time(12)),
        (employee.id, time(17), time(21)),
    ]


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"monday": "9-6"}, "Write a start and an end"),
        ({"monday": "09:00"}, "Write a start and an end"),
        ({"monday": "09:00-09:00"}, "The start and end are the same time"),
        ({"monday": ""}, "Enter the times of at least one day"),
        ({"end": "21/03/2027"}, "The last date is before the first"),
        ({"end": "22/03/2127"}, "at most one year"),
    ],
)
def test_invalid_pattern_is_explained(backoffice_client, pattern, overrides, message):
    response = backoffice_client.post(
        reverse("roster-pattern"), {**pattern, **overrides, "step": "save"}
    )

    assert message in response.text
    assert not Shift.objects.exists()


def test_week_is_copied_by_any_of_its_dates(backoffice_client, employee):
    create_shift(employee, 15)
    form = {"source_start": "17/03/2027", "start": "26/03/2027", "week_count": 1, "step": "save"}

    backoffice_client.post(reverse("roster-copy"), form)

    assert employee.shifts.latest("date").date == parse_date(22)


def test_removal_proposes_no_past_date_of_the_current_week(backoffice_client):
    form = backoffice_client.get(reverse("roster-clear")).context["form"]

    assert form.initial == {"start": parse_date(17), "end": parse_date(21)}


def test_period_is_cleared_for_the_filtered_employees(backoffice_client, employee, colleague):
    kept_shifts = {create_shift(employee, 24), create_shift(colleague, 22)}
    create_shift(employee, 22)
    url = reverse("roster-clear", query={"search": "aisyah"})

    backoffice_client.post(url, {"start": "22/03/2027", "end": "23/03/2027", **CONFIRMED})

    assert set(Shift.objects.all()) == kept_shifts


@pytest.fixture
def add_shift_response(backoffice_client, employee):
    form = {
        "employee": employee.id,
        "date": "22/03/2027",
        "start": "22:00",
        "end": "06:00",
        "site": SiteFactory().id,
    }
    return backoffice_client.post(build_admin_url(Shift, "add") + "?roster=dept%3DSales", form)


def test_shift_form_returns_to_the_filtered_roster(add_shift_response):
    assert add_shift_response.url == "/admin/roster/?dept=Sales"


@pytest.mark.usefixtures("add_shift_response")
def test_shift_form_saves_through_the_roster_service(employee, hr_admin):
    assert (Shift.history.get().history_user, employee.notifications.count()) == (hr_admin, 1)


@pytest.mark.parametrize(
    ("start", "message"),
    [("05:00", "Overlaps the shift of 22/03/2027"), ("18:00", "are the same time")],
)
def test_shift_form_explains_a_conflict(backoffice_client, employee, start, message):
    create_shift(employee, 22, "22:00-06:00")
    shift = create_shift(employee, 23)
    form = {"date": "23/03/2027", "start": start, "end": "18:00", "site": shift.site_id}

    assert message in backoffice_client.post(build_admin_url(Shift, "change", shift), form).text


@pytest.mark.parametrize(("start", "expected"), [("05:59", 1), ("06:00", 2)])
def test_new_shift_is_checked_against_adjacent_shifts(backoffice_client, employee, start, expected):
    site = create_shift(employee, 22, "22:00-06:00").site
    form = {
        "employee": employee.id,
        "date": "23/03/2027",
        "start": start,
        "end": "14:00",
        "site": site.id,
    }

    backoffice_client.post(build_admin_url(Shift, "add"), form)

    assert Shift.objects.count() == expected


def test_excuse_clears_an_absence(backoffice_client, employee, get_day):
    shift = create_shift(employee, 15)

    backoffice_client.post(
        build_admin_url(Shift, "excuse_shift", shift), {"reason": "Flood", **CONFIRMED}
    )

    assert get_day(15)["status"] == "excused"


def test_excuse_is_audited(backoffice_client, employee, hr_admin):
    shift = create_shift(employee, 15)

    backoffice_client.post(
        build_admin_url(Shift, "excuse_shift", shift), {"reason": "Flood", **CONFIRMED}
    )

    assert shift.history.get(history_type="~").history_user == hr_admin


def test_excuse_can_be_withdrawn(backoffice_client, employee, get_day):
    shift = create_shift(employee, 15, excuse_reason="Flood")

    backoffice_client.post(build_admin_url(Shift, "withdraw_excuse", shift), CONFIRMED)

    assert get_day(15)["status"] == "absent"
