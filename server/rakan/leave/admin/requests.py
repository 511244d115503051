from typing import Any

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect
from unfold.decorators import display
from unfold.enums import ActionVariant

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.approvals.routing import can_decide
from rakan.core.admin import ReadOnlyModelAdmin, action, confirm_action, render_record_page
from rakan.leave.admin import request_facts
from rakan.leave.admin.forms import FileLeaveForm, OptionalNoteForm, RequiredNoteForm
from rakan.leave.days import LeavePeriod, format_days
from rakan.leave.models import LeaveRequest, LeaveStatus
from rakan.leave.preview import preview_leave
from rakan.leave.services import apply_for_leave, cancel_approved_leave, decide_leave
from rakan.media.services import store_file

STATUS_TONES: dict[str, str] = {
    LeaveStatus.PENDING: "warning",
    LeaveStatus.APPROVED: "success",
    LeaveStatus.REJECTED: "danger",
    LeaveStatus.CANCELLED: "neutral",
}


@admin.register(LeaveRequest)
class LeaveRequestAdmin(ReadOnlyModelAdmin):
    list_display = ("employee", "leave_type", "format_dates", "format_day_count", "get_status")
    list_filter = ("status", "leave_type", "employee__dept")
    list_select_related = ("employee", "leave_type")
    search_fields = ("employee__name", "employee__employee_number")
    search_help_text = "Name or employee number"
    ordering = ("-end",)
    actions_list: Any = ("file_leave",)
    # request.html links to these; unfold supplies their URLs.
    actions_detail: Any = ("approve_leave", "reject_leave", "cancel_leave")

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        leave_request = self.get_record_or_404(request, object_id)
        return render_record_page(
            request,
            "leave/request.html",
            leave_request,
            leave_request=leave_request,
            tone=STATUS_TONES[leave_request.status],
            facts=request_facts.list_all_facts(leave_request),
            can_decide=can_decide(actor=get_signed_in_admin(request), owner=leave_request.employee),
        )

    @display(description="Dates", ordering="end")
    def format_dates(self, leave_request: LeaveRequest) -> str:
        return request_facts.format_dates(leave_request)

    @display(description="Days", ordering="days")
    def format_day_count(self, leave_request: LeaveRequest) -> str:
        return format_days(leave_request.days)

    @display(description="Status", ordering="status", label=STATUS_TONES)
    def get_status(self, leave_request: LeaveRequest) -> tuple[str, str]:
        return leave_request.status, leave_request.get_status_display()

    @action(
        description="File leave for an employee",
        url_path="file",
        icon="add",
        variant=ActionVariant.PRIMARY,
    )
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

    def confirm_change(
        self, request: HttpRequest, leave_request: LeaveRequest, *, title: str, **options: Any
    ) -> HttpResponseBase:
        return confirm_action(
            request,
            title=title,
            submit_label=title,
            facts=request_facts.list_summary_facts(leave_request),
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

    @action(description="Approve", url_path="approve")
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
