from datetime import date, datetime, time

import pytest
from django.contrib import admin
from django.urls import reverse
from django.utils import timezone

from rakan.attendance.tests.factories import ClockEventFactory, ShiftFactory
from rakan.backoffice.dashboard.attendance import load_attendance_overview
from rakan.backoffice.navigation import SECTIONS
from rakan.claims.tests.factories import ClaimFactory
from rakan.company.tests.factories import PublicHolidayFactory, SiteFactory
from rakan.leave.tests.factories import LeaveRequestFactory

TODAY = date(2027, 3, 16)
PAGE_URL_NAMES = [url_name for pages in SECTIONS.values() for _, _, url_name in pages]


@pytest.fixture(autouse=True)
def move_to_tuesday_noon(time_machine):
    time_machine.move_to(timezone.make_aware(datetime.combine(TODAY, time(12))))


def get_gap_titles(client):
    return [gap.title for gap in client.get("/admin/").context["gaps"]]


def get_counts_by_label(counts):
    return {series.label: employee_count for series, employee_count in counts if employee_count}


def test_empty_installation_shows_only_the_checklist(backoffice_client):
    page = backoffice_client.get("/admin/").text

    assert "0 of 6 done" in page
    assert "Set-up gaps" not in page


def test_checklist_ticks_a_finished_step(backoffice_client):
    SiteFactory()

    steps = backoffice_client.get("/admin/").context["steps"]

    assert [step.title for step in steps if step.is_done] == ["Add your sites"]


def test_gaps_count_missing_managers_shifts_and_holidays(backoffice_client, employee):
    ShiftFactory(employee=employee, date=date(2027, 3, 22))

    assert get_gap_titles(backoffice_client) == [
        "1 person without a manager",
        "2 people without shifts next week",
        "No public holidays loaded for 2027",
    ]


def test_gap_links_to_the_people_that_it_counts(backoffice_client, manager, employee):
    gap = backoffice_client.get("/admin/").context["gaps"][0]

    assert list(backoffice_client.get(gap.url).context["cl"].result_list) == [manager]


def test_loaded_holidays_are_not_a_gap(backoffice_client):
    PublicHolidayFactory(date=date(2027, 8, 31))

    assert "No public holidays loaded for 2027" not in get_gap_titles(backoffice_client)


def test_waiting_requests_are_counted_by_kind(backoffice_client, employee):
    LeaveRequestFactory(employee=employee)
    ClaimFactory.create_batch(2, employee=employee, status="submitted")

    assert backoffice_client.get("/admin/").context["waiting"] == (1, 2, 0)


def test_money_to_reimburse_sums_approved_claims(backoffice_client, employee):
    ClaimFactory.create_batch(2, employee=employee, status="approved", amount_minor_units=7500)
    ClaimFactory(employee=employee, status="submitted")

    assert "150.00 MYR" in backoffice_client.get("/admin/").text


def test_today_counts_late_and_missing_staff(employee, colleague):
    shift = ShiftFactory(employee=employee, date=TODAY, start=time(9))
    ShiftFactory(employee=colleague, date=TODAY, start=time(9))
    clock_in_at = timezone.make_aware(datetime.combine(TODAY, time(9, 30)))
    ClockEventFactory(employee=employee, at=clock_in_at, site=shift.site)

    assert get_counts_by_label(load_attendance_overview().today) == {"Late": 1, "Not in yet": 1}


def test_chart_starts_29_days_before_today(employee):
    ShiftFactory(employee=employee, date=date(2027, 2, 15))

    first_day = load_attendance_overview().chart_days[0]

    assert get_counts_by_label(first_day.counts) == {"Absent or not in": 1}


@pytest.mark.parametrize(
    ("max_employee_count", "query", "expected"),
    [(1, {}, "Last 30 days"), (0, {}, "Last 7 days"), (0, {"chart": "full"}, "Last 30 days")],
)
def test_chart_of_a_large_company_has_30_days_only_on_request(
    backoffice_client, monkeypatch, max_employee_count, query, expected
):
    monkeypatch.setattr(
        "rakan.backoffice.dashboard.attendance.MAX_FULL_CHART_EMPLOYEE_COUNT", max_employee_count
    )

    assert expected in backoffice_client.get(reverse("dashboard-attendance"), query).text


def test_dashboard_passes_the_chart_choice_to_its_panel(backoffice_client, employee):
    page = backoffice_client.get("/admin/", {"chart": "full"}).text

    assert f'hx-get="{reverse("dashboard-attendance")}?chart=full"' in page


@pytest.mark.parametrize("url_name", [*PAGE_URL_NAMES, "dashboard-attendance"])
def test_page_opens_for_an_admin(backoffice_client, url_name):
    assert backoffice_client.get(reverse(url_name), follow=True).status_code == 200


def test_navigation_covers_every_registered_model():
    changelist_names = {
        f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist"
        for model in admin.site._registry
    }

    assert changelist_names - set(PAGE_URL_NAMES) == set()
