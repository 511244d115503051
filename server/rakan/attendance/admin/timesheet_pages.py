from datetime import date
from typing import Any

from django import forms
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import render
from django.urls import reverse
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.attendance.admin.formatting import format_duration
from rakan.attendance.company_time import (
    ONE_DAY,
    format_local_time,
    get_local_date,
    get_month_end,
)
from rakan.attendance.records import iterate_employee_days
from rakan.attendance.timesheet import (
    EmployeeTotals,
    create_timesheet_response,
    format_optional_time,
    list_timesheet_employees,
    sum_days,
)
from rakan.attendance.timesheet_open_items import load_open_items
from rakan.attendance.work_sessions import WorkSession
from rakan.core.admin import render_page
from rakan.core.admin_forms import SupportedDateField
from rakan.core.errors import InvalidInputError

PAGE_SIZE = 50
SHOWN_OPEN_ITEM_COUNT = 200  # Of each kind.


class TimesheetQueryForm(forms.Form):
    month = SupportedDateField(required=False, input_formats=["%Y-%m"])
    layout = forms.ChoiceField(
        required=False, choices=[("days", "Days"), ("employees", "Employees")]
    )
    format = forms.ChoiceField(required=False, choices=[("csv", "CSV"), ("xlsx", "Excel")])


def parse_timesheet_query(request: HttpRequest) -> dict[str, Any]:
    form = TimesheetQueryForm(request.GET)
    if not form.is_valid():
        raise InvalidInputError("invalid_filter", "This timesheet link is not valid")
    month: date = form.cleaned_data["month"] or timezone.localdate().replace(day=1)
    return {
        "month": month,
        "layout": form.cleaned_data["layout"] or "employees",
        "file_format": form.cleaned_data["format"] or "xlsx",
    }


def build_correction_url(employee: Employee, session: WorkSession) -> str:
    query = {
        "employee": employee.id,
        "date": get_local_date(session.period.start_at),
        "start_at": format_local_time(session.period.start_at),
        "end_at": format_optional_time(session.suggested_end_at) or "",
    }
    return reverse("admin:attendance_attendancecorrection_add", query=query)


def format_totals(totals: EmployeeTotals) -> list[str]:
    """Return the cells after the name. An empty cell stands for zero."""
    leave_days = sum(totals.leave_days_by_type.values())
    return [
        *(format_duration(minutes) if minutes else "" for minutes in totals.minutes),
        *(f"{float(days):g}" if days else "" for days in (totals.absent_days, leave_days)),
    ]


def show_timesheet(request: HttpRequest) -> HttpResponseBase:
    month = parse_timesheet_query(request)["month"]
    end = get_month_end(month)
    employees = list_timesheet_employees(start=month, end=end)
    page = Paginator(employees, PAGE_SIZE).get_page(request.GET.get("page"))
    return render_page(
        request,
        "attendance/timesheet.html",
        title="Timesheet",
        month=month,
        previous_month=f"{month - ONE_DAY:%Y-%m}",
        next_month=f"{end + ONE_DAY:%Y-%m}",
        employee_page=page,
        rows=[
            (employee, format_totals(sum_days(employee, days)))
            for employee, days in iterate_employee_days(list(page), start=month, end=end)
        ],
    )


def show_open_items(request: HttpRequest) -> HttpResponseBase:
    """The timesheet page fetches this part separately, because it reads everyone's month."""
    items = load_open_items(parse_timesheet_query(request)["month"])
    lists = (items.missing_clock_outs, items.pending_corrections, items.pending_leave_requests)
    context = {
        "items": items,
        "missing_clock_outs": [
            (employee, session, build_correction_url(employee, session))
            for employee, session in items.missing_clock_outs[:SHOWN_OPEN_ITEM_COUNT]
        ],
        "pending_corrections": items.pending_corrections[:SHOWN_OPEN_ITEM_COUNT],
        "pending_leave_requests": items.pending_leave_requests[:SHOWN_OPEN_ITEM_COUNT],
        "hidden_count": sum(len(rows[SHOWN_OPEN_ITEM_COUNT:]) for rows in lists),
    }
    return render(request, "attendance/timesheet_open_items.html", context)


def download_timesheet(request: HttpRequest) -> HttpResponseBase:
    return create_timesheet_response(**parse_timesheet_query(request))
