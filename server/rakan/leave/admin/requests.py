from datetime import datetime
from typing import Any

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.timezone import localtime
from unfold.decorators import display
from unfold.enums import ActionVariant

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.approvals.routing import can_decide, list_approvers
from rakan.core.admin import ReadOnlyModelAdmin, action, confirm_action
from rakan.leave.admin.forms import FileLeaveForm, OptionalNoteForm, RequiredNoteForm
from rakan.leave.balances import load_charges
from rakan.leave.days import LeavePeriod, format_days, get_request_days
from rakan.leave.models import HalfDay, LeaveRequest, LeaveStatus
from rakan.leave.preview import preview_leave
from rakan.leave.services import apply_for_leave, cancel_approved_leave, decide_leave
from rakan.media.services import store_file

STATUS_LABELS: dict[str, str] = {
    LeaveStatus.PENDING: "warning",
    LeaveStatus.APPROVED: "success",
    LeaveStatus.REJECTED: "danger",
}


def describe_step(actor: Employee | None, at: datetime | None, note: str) -> str:
    description = f"{actor}, {date_format(localtime(at), 'DATETIME_FORMAT')}"
    return f"{description}: {note}" if note else description


@admin.register(LeaveRequest)
class LeaveRequestAdmin(ReadOnlyModelAdmin):
    list_display = ("employee", "leave_type", "format_dates", "format_day_count", "get_status")
    list_filter = ("status", "leave_type", "employee__dept")
    list_select_related = ("employee", "leave_type")
    search_fields = ("employee__name", "employee__employee_number")
    ordering = ("-end",)
    actions_list: Any = ("file_leave",)
    actions_detail: Any = ("approve_leave", "reject_leave", "cancel_leave")

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        is_shown_by_field = {
            "employee": True,
            "leave_type": True,
            "format_dates": True,
            "format_day_count": True,
            "format_balance": True,
            "status": True,
            "reason": obj.reason,
            "link_attachment": obj.attachment_id,
            "filed_by": obj.filed_by_id,
            "format_approvers": obj.status == LeaveStatus.PENDING,
            "format_decision": obj.decided_at,
            "format_cancellation": obj.cancelled_at,
        }
        return [name for name, is_shown in is_shown_by_field.items() if is_shown]

    @display(description="Dates", ordering="end")
    def format_dates(self, leave_request: LeaveRequest) -> str:
        dates = " to ".join(map(date_format, sorted({leave_request.start, leave_request.end})))
        if leave_request.half_day == HalfDay.NONE:
            return dates
        return f"{dates} (half day: {leave_request.get_half_day_display().lower()})"

    @display(description="Days", ordering="days")
    def format_day_count(self, leave_request: LeaveRequest) -> str:
        return format_days(leave_request.days)

    @display(description="Status", ordering="status", label=STATUS_LABELS)
    def get_status(self, leave_request: LeaveRequest) -> tuple[str, str]:
        return leave_request.status, leave_request.get_status_display()

    @display(description="Balance")
    def format_balance(self, leave_request: LeaveRequest) -> str:
        charges = load_charges(
            get_request_days(leave_request),
            employee=leave_request.employee,
            leave_type=leave_request.leave_type,
        )
        return ", ".join(
            f"{format_days(charge.balance.remaining)} left in {charge.balance.year}"
            for charge in charges
        )

    @display(description="Attachment")
    def link_attachment(self, leave_request: LeaveRequest) -> str | None:
        attachment = leave_request.attachment
        if attachment is None:
            return None
        return format_html(
            '<a class="rk-link" href="{}">{}</a>', attachment.backoffice_url, attachment.name
        )

    @display(description="Waiting for")
    def format_approvers(self, leave_request: LeaveRequest) -> str:
        approvers = list_approvers(owner=leave_request.employee)
        return ", ".join(approver.name for approver in approvers) or "No approver set"

    @display(description="Decided by")
    def format_decision(self, leave_request: LeaveRequest) -> str:
        return describe_step(
            leave_request.decided_by, leave_request.decided_at, leave_request.decision_note
        )

    @display(description="Cancelled by")
    def format_cancellation(self, leave_request: LeaveRequest) -> str:
        return describe_step(
            leave_request.cancelled_by, leave_request.cancelled_at, leave_request.cancellation_note
        )

    @action(description="File leave for an employee", url_path="file", icon="add")
    def file_leave(self, request: HttpRequest) -> HttpResponseBase:
        actor = get_signed_in_admin(request)

        def submit_request(values: dict[str, Any]) -> HttpResponseBase:
            employee, leave_type = values["employee"], values["leave_type"]
            period = LeavePeriod(
                start=values["start"], end=values["end"], half_day=values["half_day"]
            )
            # A rollback would not remove the stored file, so refuse before storing it.
            preview = preview_leave(employee=employee, leave_type=leave_type, period=period)
            if preview.refusal is not None:
                raise preview.refusal
            upload = values["attachment_url"]
            leave_request, _ = apply_for_leave(
                actor=actor,
                employee_id=employee.id,
                leave_type_id=leave_type.id,
                period=period,
                reason=values["reason"],
                attachment_id=store_file(uploader=actor, file=upload).id if upload else None,
            )
            messages.success(request, f"Filed {format_days(leave_request.days)} for {employee}.")
            return redirect(self.get_change_url(leave_request))

        return confirm_action(
            request,
            title="File leave for an employee",
            description="The request names you, and goes to the employee's approver as usual.",
            form_class=FileLeaveForm,
            submit_label="File leave",
            perform=submit_request,
            return_url=self.get_changelist_url(),
        )

    def is_action_offered(self, request: HttpRequest, object_id: str, status: LeaveStatus) -> bool:
        leave_request = self.get_object(request, object_id)
        return (
            leave_request is not None
            and leave_request.status == status
            and can_decide(actor=get_signed_in_admin(request), owner=leave_request.employee)
        )

    def get_actions_detail(self, request: HttpRequest, object_id: Any) -> list[Any]:
        # unfold's `permissions` would answer a stale page with 403 instead of the service's error.
        status_by_path = {
            "approve": LeaveStatus.PENDING,
            "reject": LeaveStatus.PENDING,
            "cancel": LeaveStatus.APPROVED,
        }
        return [
            detail_action
            for detail_action in super().get_actions_detail(request, object_id)
            if self.is_action_offered(request, object_id, status_by_path[detail_action.path])
        ]

    def confirm_change(
        self, request: HttpRequest, leave_request: LeaveRequest, *, title: str, **options: Any
    ) -> HttpResponseBase:
        return confirm_action(
            request,
            title=title,
            submit_label=title,
            facts=[
                ("Employee", leave_request.employee),
                ("Leave", f"{leave_request.leave_type}, {format_days(leave_request.days)}"),
                ("Dates", self.format_dates(leave_request)),
                ("Balance", self.format_balance(leave_request)),
            ],
            return_url=self.get_change_url(leave_request),
            **options,
        )

    def confirm_decision(
        self, request: HttpRequest, object_id: str, *, is_approved: bool
    ) -> HttpResponseBase:
        leave_request = self.get_record_or_404(request, object_id)

        def submit_decision(values: dict[str, Any]) -> str:
            decided_request = decide_leave(
                actor=get_signed_in_admin(request),
                request_id=leave_request.id,
                is_approved=is_approved,
                note=values["note"],
            )
            return f"The request was {decided_request.status}."

        return self.confirm_change(
            request,
            leave_request,
            title="Approve leave" if is_approved else "Reject leave",
            form_class=OptionalNoteForm if is_approved else RequiredNoteForm,
            perform=submit_decision,
            is_destructive=not is_approved,
        )

    @action(description="Approve", url_path="approve", variant=ActionVariant.PRIMARY)
    def approve_leave(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        return self.confirm_decision(request, object_id, is_approved=True)

    @action(description="Reject", url_path="reject")
    def reject_leave(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        return self.confirm_decision(request, object_id, is_approved=False)

    @action(description="Cancel this leave", url_path="cancel")
    def cancel_leave(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        leave_request = self.get_record_or_404(request, object_id)

        def submit_cancellation(values: dict[str, Any]) -> str:
            cancelled_request = cancel_approved_leave(
                actor=get_signed_in_admin(request), request_id=leave_request.id, note=values["note"]
            )
            return f"The leave was cancelled and {format_days(cancelled_request.days)} returned."

        return self.confirm_change(
            request,
            leave_request,
            title="Cancel approved leave",
            description="The days return to the balance, and the employee is told.",
            form_class=RequiredNoteForm,
            perform=submit_cancellation,
            is_destructive=True,
        )
