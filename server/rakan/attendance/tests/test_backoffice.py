import pytest
from django.urls import reverse

from rakan.attendance.models import AttendanceCorrection, ClockEvent
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import CONFIRMED, build_admin_url, create_events, parse_instant


@pytest.fixture(autouse=True)
def set_current_time(set_time):
    set_time("17 12:00")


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
def test_invalid_link_shows_an_error(backoffice_client, name, query):
    assert "valid." in backoffice_client.get(reverse(name), query, follow=True).text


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
        create_events(owner, "15 09:00", flags=["unscheduled"])[0] for owner in (employee, hr_admin)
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
    post_correction(backoffice_client, employee, "15/03/2027")

    correction = AttendanceCorrection.objects.get()
    assert (correction.filed_by, correction.status) == (hr_admin, "pending")


def test_correction_with_an_earlier_end_time_ends_the_next_day(backoffice_client, employee):
    post_correction(backoffice_client, employee, "15/03/2027")

    assert AttendanceCorrection.objects.get().end_at == parse_instant("16 06:00")


def test_filed_correction_names_its_approver(backoffice_client, employee):
    assert "Daniel Tan" in post_correction(backoffice_client, employee, "15/03/2027").text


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
