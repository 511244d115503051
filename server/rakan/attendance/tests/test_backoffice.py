from datetime import time

import pytest
from django.urls import reverse

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.models import AttendanceCorrection, ClockEvent, Shift
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import create_events, create_shift, parse_date, parse_instant
from rakan.company.tests.factories import SiteFactory

CONFIRMED = {"_confirmed": "1"}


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


def build_admin_url(model, action, record=None):
    return reverse(
        f"admin:attendance_{model._meta.model_name}_{action}", args=[record.id] if record else []
    )


@pytest.mark.parametrize(
    "name",
    ["roster", "roster-pattern", "roster-copy", "roster-clear", "timesheet", "timesheet-download"],
)
def test_pages_are_for_admins_only(client, manager, name):
    client.force_login(manager, backend="django.contrib.auth.backends.ModelBackend")

    assert client.get(reverse(name)).url.startswith("/admin/login/")


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("roster", {"week": "9999-12-31"}),
        ("roster", {"search": "\x00"}),
        ("roster-clear", {"employee": "nobody"}),
        ("timesheet", {"month": "0001-01"}),
        ("timesheet-download", {"format": "pdf"}),
    ],
)
def test_invalid_link_gives_a_message(backoffice_client, name, query):
    assert "valid." in backoffice_client.get(reverse(name), query, follow=True).text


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


def test_pattern_preview_lists_conflicts_and_saves_nothing(backoffice_client, employee, pattern):
    create_shift(employee, 22, "14:00-22:00")

    response = backoffice_client.post(reverse("roster-pattern"), pattern)

    assert "Overlaps the shift of 22/03/2027, 14:00 to 22:00" in response.text
    assert Shift.objects.count() == 1


def test_pattern_preview_names_people_who_join_later(backoffice_client, pattern):
    EmployeeFactory(name="Kumar Raman", join_date=parse_date(29))

    response = backoffice_client.post(reverse("roster-pattern"), pattern)

    assert "before their join date are left out for: Kumar Raman." in response.text


@pytest.mark.usefixtures("colleague")
def test_pattern_is_saved_for_the_ticked_people(backoffice_client, employee, pattern):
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


def test_period_is_cleared_for_the_filtered_people(backoffice_client, employee, colleague):
    kept_shifts = {create_shift(employee, 24), create_shift(colleague, 22)}
    create_shift(employee, 22)
    url = reverse("roster-clear", query={"search": "aisyah"})

    backoffice_client.post(url, {"start": "22/03/2027", "end": "23/03/2027", **CONFIRMED})

    assert set(Shift.objects.all()) == kept_shifts


def test_shift_form_saves_through_the_roster_service(backoffice_client, employee, hr_admin):
    form = {
        "employee": employee.id,
        "date": "22/03/2027",
        "start": "22:00",
        "end": "06:00",
        "site": SiteFactory().id,
    }

    response = backoffice_client.post(build_admin_url(Shift, "add") + "?roster=dept%3DSales", form)

    assert response.url == "/admin/roster/?dept=Sales"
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
def test_new_shift_is_checked_against_its_neighbours(backoffice_client, employee, start, expected):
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


def test_excusing_clears_an_absence_and_is_audited(backoffice_client, employee, hr_admin, get_day):
    shift = create_shift(employee, 15)

    backoffice_client.post(
        build_admin_url(Shift, "excuse_shift", shift), {"reason": "Flood", **CONFIRMED}
    )

    assert get_day(15)["status"] == "excused"
    assert shift.history.get(history_type="~").history_user == hr_admin


def test_excuse_can_be_withdrawn(backoffice_client, employee, get_day):
    shift = create_shift(employee, 15, excuse_reason="Flood")

    backoffice_client.post(build_admin_url(Shift, "withdraw_excuse", shift), CONFIRMED)

    assert get_day(15)["status"] == "absent"


def test_clock_events_are_filtered_by_flag(backoffice_client, employee, colleague):
    create_events(employee, "15 09:00", flags=["mock_location"])
    create_events(colleague, "15 09:00", flags=["clock_skew"])

    page = backoffice_client.get(
        build_admin_url(ClockEvent, "changelist"), {"flag": "clock_skew"}
    ).text

    assert ("Lim Wei Jie" in page, "Nur Aisyah Rahman" in page) == (True, False)


def test_clock_event_page_reviews_and_edits_nothing_else(backoffice_client, employee, hr_admin):
    [event] = create_events(employee, "15 09:00", flags=["mock_location"])

    backoffice_client.post(build_admin_url(ClockEvent, "change", event), {"lat": "0"}, follow=True)

    event.refresh_from_db()
    assert (event.reviewed_by, event.lat) == (hr_admin, 3.1106)


def test_clock_event_cannot_be_deleted(backoffice_client, employee):
    [event] = create_events(employee, "15 09:00")

    response = backoffice_client.post(build_admin_url(ClockEvent, "delete", event), {"post": "yes"})

    assert response.status_code == 403


def test_bulk_review_skips_the_admins_own_events(backoffice_client, employee, hr_admin):
    events = [
        create_events(person, "15 09:00", flags=["unscheduled"])[0]
        for person in (employee, hr_admin)
    ]
    form = {"action": "mark_reviewed", "_selected_action": [event.id for event in events]}

    backoffice_client.post(build_admin_url(ClockEvent, "changelist"), form)

    assert ClockEvent.objects.get(needs_review=True).employee == hr_admin


def post_correction(client, employee, day):
    form = {
        "employee": employee.id,
        "date": day,
        "start_at": "22:00",
        "end_at": "06:00",
        "reason": "No phone",
    }
    return client.post(
        build_admin_url(AttendanceCorrection, "add"), {**form, **CONFIRMED}, follow=True
    )


def test_hr_files_a_correction_that_waits_for_the_approver(backoffice_client, employee, hr_admin):
    response = post_correction(backoffice_client, employee, "15/03/2027")

    correction = AttendanceCorrection.objects.get()
    assert (correction.filed_by, correction.status) == (hr_admin, "pending")
    assert correction.end_at == parse_instant("16 06:00")
    assert "Daniel Tan" in response.text


def test_future_correction_is_explained(backoffice_client, employee):
    assert "must be in the past" in post_correction(backoffice_client, employee, "17/03/2027").text


@pytest.mark.parametrize(
    ("form", "expected"),
    [
        ({"approve": ""}, "approved"),
        ({"reject": "", "note": "No"}, "rejected"),
        ({"reject": ""}, "pending"),
    ],
)
def test_hr_decides_a_correction(backoffice_client, employee, form, expected):
    correction = AttendanceCorrectionFactory(employee=employee)

    backoffice_client.post(build_admin_url(AttendanceCorrection, "change", correction), form)

    assert AttendanceCorrection.objects.get().status == expected
