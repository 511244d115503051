"""The roster's week grid and its bulk actions."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect
from django.urls import reverse
from django.utils import timezone

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.attendance.admin.formatting import format_count
from rakan.attendance.admin.roster_forms import (
    PatternForm,
    PeriodForm,
    RosterFilterForm,
    WeekCopyForm,
)
from rakan.attendance.admin.roster_grid import load_roster_rows
from rakan.attendance.admin.shifts import describe_removal
from rakan.attendance.models import Shift
from rakan.attendance.roster import describe_times, remove_shifts, save_shifts
from rakan.attendance.roster_plans import RosterPlan
from rakan.core.admin import confirm_action, render_page
from rakan.core.admin_forms import add_domain_error
from rakan.core.errors import DomainError, InvalidInputError

PAGE_SIZE = 50
SHOWN_NAME_COUNT = 5
SHOWN_CONFLICT_COUNT = 200
ONE_WEEK = timedelta(weeks=1)


def parse_filters(request: HttpRequest) -> RosterFilterForm:
    filters = RosterFilterForm(request.GET)
    if not filters.is_valid():
        raise InvalidInputError("invalid_filter", "This roster link is no longer valid")
    return filters


def list_selected_employees(filters: RosterFilterForm) -> list[Employee]:
    employees = list(filters.list_employees())
    if not employees:
        raise InvalidInputError("no_employees", "Nobody matches the filters")
    return employees


def describe_employees(employees: Sequence[Employee]) -> str:
    names = ", ".join(employee.name for employee in employees[:SHOWN_NAME_COUNT])
    other_count = len(employees) - SHOWN_NAME_COUNT
    return f"{names} and {format_count(other_count, 'other')}" if other_count > 0 else names


def build_return_url(request: HttpRequest, week: date) -> str:
    query = request.GET.copy()
    query.pop("employee", None)
    query["week"] = week.isoformat()
    return f"{reverse('roster')}?{query.urlencode()}"


def show_roster(request: HttpRequest) -> HttpResponseBase:
    filters = parse_filters(request)
    dates = filters.list_week_dates()
    start, end = dates[0], dates[-1]
    page = Paginator(filters.list_employees(), PAGE_SIZE).get_page(request.GET.get("page"))
    rows = load_roster_rows(list(page), start=start, end=end, roster_query=request.GET.urlencode())
    return render_page(
        request,
        "attendance/roster.html",
        title="Roster",
        filters=filters,
        employee_page=page,
        rows=rows,
        dates=dates,
        today=timezone.localdate(),
        previous_week=(start - ONE_WEEK).isoformat(),
        next_week=(start + ONE_WEEK).isoformat(),
    )


def describe_plan(plan: RosterPlan) -> dict[str, Any]:
    time_counts = Counter(describe_times(shift) for shift in plan.new_shifts)
    today = timezone.localdate()
    return {
        "plan": plan,
        "past_shift_count": sum(shift.date < today for shift in plan.new_shifts),
        "time_counts": time_counts.most_common(),
        "shown_conflicts": plan.conflicts[:SHOWN_CONFLICT_COUNT],
        "names_without_site": describe_employees(plan.employees_without_site),
        "later_joiner_names": describe_employees(plan.later_joiners),
    }


def run_plan_steps(
    request: HttpRequest,
    *,
    filters: RosterFilterForm,
    form: PatternForm | WeekCopyForm,
    title: str,
    template_name: str,
    change_reason: str,
) -> HttpResponseBase:
    """Show `form`, then its plan with the conflicts, and save the plan once that is confirmed."""
    employees = list_selected_employees(filters)
    step = request.POST.get("step")
    plan_context = {}
    if step != "edit" and form.is_valid():
        try:
            plan = form.create_plan(employees)
            if step == "save":
                actor = get_signed_in_admin(request)
                save_shifts(shifts=plan.new_shifts, actor=actor, change_reason=change_reason)
                messages.success(request, f"{format_count(len(plan.new_shifts), 'shift')} added.")
                return redirect(build_return_url(request, form.cleaned_data["start"]))
            template_name, plan_context = "attendance/roster_preview.html", describe_plan(plan)
        except DomainError as error:
            add_domain_error(form, error)
    return render_page(
        request,
        template_name,
        title=title,
        form=form,
        employee_names=describe_employees(employees),
        return_url=build_return_url(request, filters.get_week_start()),
        **plan_context,
    )


def assign_pattern(request: HttpRequest) -> HttpResponseBase:
    filters = parse_filters(request)
    week_end = filters.list_week_dates()[-1]
    initial = {"start": filters.get_default_start(), "end": week_end + 4 * ONE_WEEK}
    return run_plan_steps(
        request,
        filters=filters,
        form=PatternForm(request.POST or None, initial=initial),
        title="Assign a weekly pattern",
        template_name="attendance/roster_pattern.html",
        change_reason="Weekly pattern",
    )


def copy_week(request: HttpRequest) -> HttpResponseBase:
    filters = parse_filters(request)
    week_start = filters.get_week_start()
    initial = {"source_start": week_start, "start": week_start + ONE_WEEK}
    return run_plan_steps(
        request,
        filters=filters,
        form=WeekCopyForm(request.POST or None, initial=initial),
        title="Copy a week",
        template_name="attendance/roster_form.html",
        change_reason="Copied from another week",
    )


def clear_period(request: HttpRequest) -> HttpResponseBase:
    filters = parse_filters(request)
    employees = list_selected_employees(filters)

    def remove_period_shifts(data: dict[str, Any]) -> str:
        shifts = Shift.objects.filter(
            employee__in=employees, date__range=(data["start"], data["end"])
        )
        actor = get_signed_in_admin(request)
        count = remove_shifts(shifts=shifts, actor=actor, change_reason="Removed from the roster")
        return describe_removal(count, shifts.count())

    return confirm_action(
        request,
        title="Remove shifts",
        description="A shift that somebody has clocked in for is kept.",
        facts=[("People", describe_employees(employees))],
        form_class=PeriodForm,
        initial={"start": filters.get_default_start(), "end": filters.list_week_dates()[-1]},
        submit_label="Remove shifts",
        perform=remove_period_shifts,
        return_url=build_return_url(request, filters.get_week_start()),
        is_destructive=True,
    )
