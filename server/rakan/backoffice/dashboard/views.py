from typing import Any

from django.db.models import Q
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from rakan.accounts.models import Employee
from rakan.backoffice.dashboard.attendance import load_attendance_overview
from rakan.backoffice.dashboard.setup import list_employee_gaps, list_holiday_gaps, list_setup_steps
from rakan.backoffice.waiting_requests import count_waiting_requests
from rakan.claims.selectors import compute_claim_total, list_approved_claims
from rakan.core.money import format_money


def build_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    """Extend the context of the admin site's index page."""
    steps = list_setup_steps()
    owed = compute_claim_total(list_approved_claims())
    return {
        **context,
        "title": "Dashboard",
        "steps": steps,
        "done_step_count": sum(step.is_done for step in steps),
        "has_staff": Employee.objects.count() > 1,
        "waiting": count_waiting_requests(Q()),
        "owed_amount": format_money(owed["amount_minor_units"]),
        "owed_claim_count": owed["claim_count"],
        "gaps": [*list_employee_gaps(), *list_holiday_gaps()],
    }


def show_attendance_panel(request: HttpRequest) -> HttpResponse:
    """The dashboard fetches this part separately, because it computes the days of everyone."""
    overview = load_attendance_overview(requires_full_chart=request.GET.get("chart") == "full")
    return render(request, "backoffice/dashboard/attendance.html", {"overview": overview})
