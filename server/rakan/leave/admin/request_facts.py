"""Words a leave request for its page, its list row and its confirmations."""

from datetime import datetime

from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.timezone import localtime

from rakan.accounts.models import Employee
from rakan.approvals.routing import list_approvers
from rakan.leave.balances import load_charges
from rakan.leave.days import format_days, get_request_days
from rakan.leave.models import HalfDay, LeaveRequest, LeaveStatus

Facts = list[tuple[str, object]]


def format_dates(leave_request: LeaveRequest) -> str:
    dates = " to ".join(map(date_format, sorted({leave_request.start, leave_request.end})))
    if leave_request.half_day == HalfDay.NONE:
        return dates
    if leave_request.start == leave_request.end:
        return f"{dates}, {'morning' if leave_request.half_day == HalfDay.AM else 'afternoon'}"
    return f"{dates} (half day: {leave_request.get_half_day_display().lower()})"


def format_balance(leave_request: LeaveRequest) -> str:
    charges = load_charges(
        get_request_days(leave_request),
        employee=leave_request.employee,
        leave_type=leave_request.leave_type,
    )
    return ", ".join(
        f"{format_days(charge.balance.remaining)} left in {charge.balance.year}"
        for charge in charges
    )


def format_approvers(leave_request: LeaveRequest) -> str | None:
    if leave_request.status != LeaveStatus.PENDING:
        return None
    approvers = list_approvers(owner=leave_request.employee)
    return ", ".join(approver.name for approver in approvers) or "No approver set"


def describe_step(actor: Employee | None, at: datetime | None, note: str) -> str | None:
    if at is None:
        return None
    description = f"{actor}, {date_format(localtime(at), 'DATETIME_FORMAT')}"
    return f"{description}: {note}" if note else description


def list_summary_facts(leave_request: LeaveRequest) -> Facts:
    employee = leave_request.employee
    return [
        ("Employee", f"{employee.name} ({employee.employee_number})"),
        ("Leave", f"{leave_request.leave_type}, {format_days(leave_request.days)}"),
        ("Dates", format_dates(leave_request)),
        ("Balance", format_balance(leave_request)),
    ]


def list_all_facts(leave_request: LeaveRequest) -> Facts:
    attachment = leave_request.attachment
    link = '<a class="rk-link" href="{}" target="_blank">{}</a>'
    details = {
        "Reason": leave_request.reason,
        "Attachment": attachment and format_html(link, attachment.backoffice_url, attachment.name),
        "Filed by": leave_request.filed_by,
        "Waiting for": format_approvers(leave_request),
        "Decided by": describe_step(
            leave_request.decided_by, leave_request.decided_at, leave_request.decision_note
        ),
        "Cancelled by": describe_step(
            leave_request.cancelled_by, leave_request.cancelled_at, leave_request.cancellation_note
        ),
    }
    return [
        *list_summary_facts(leave_request),
        *((label, value) for label, value in details.items() if value),
    ]
