from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect
from unfold.contrib.filters.admin import RangeDateFilter
from unfold.decorators import display

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.approvals.routing import can_decide, list_approvers
from rakan.attendance.admin.formatting import format_day_total, format_instant
from rakan.attendance.company_time import compute_shift_period, format_local_time
from rakan.attendance.corrections import (
    compute_correction_effect,
    decide_correction,
    file_correction,
)
from rakan.attendance.models import AttendanceCorrection, CorrectionStatus
from rakan.attendance.work_sessions import WorkSession
from rakan.core.admin import ReadOnlyModelAdmin, confirm_action, render_record_page
from rakan.core.admin_forms import PageForm, SupportedDateField, add_domain_error
from rakan.core.errors import DomainError

STATUS_TONES: dict[str, str] = {
    CorrectionStatus.PENDING: "warning",
    CorrectionStatus.APPROVED: "success",
    CorrectionStatus.REJECTED: "danger",
    CorrectionStatus.CANCELLED: "neutral",
}


class CorrectionForm(PageForm):
    employee = forms.ModelChoiceField(
        Employee.objects.all(),
        widget=AutocompleteSelect(AttendanceCorrection.employee.field, admin.site),
    )
    date = SupportedDateField(label="Date of the start")
    start_at = forms.TimeField(label="Start")
    end_at = forms.TimeField(
        label="End",
        help_text="An end before the start is on the next day.",
        error_messages={
            "end_before_start": "The start and end are the same time.",
            "in_future": "A correction must be in the past.",
        },
    )
    reason = forms.CharField(max_length=500)


class DecisionForm(PageForm):
    note = forms.CharField(
        required=False,
        max_length=500,
        # In a single-line input, Enter would submit the form with its first button, Approve.
        widget=forms.Textarea({"rows": 2}),
        help_text="The employee sees this. A rejection needs one.",
        error_messages={"required": "Say why the correction is rejected."},
    )


def parse_initial_values(request: HttpRequest) -> dict[str, Any]:
    """Return the valid CorrectionForm values of the query string, which the timesheet links with."""
    form = CorrectionForm(request.GET)
    form.full_clean()
    return form.cleaned_data


def describe_work_session(session: WorkSession) -> str:
    start = format_local_time(session.period.start_at)
    if session.counted_end_at is not None:
        return f"{start} to {format_local_time(session.counted_end_at)}"
    return f"{start}, {'no clock-out' if session.is_stale else 'still clocked in'}"


def list_correction_facts(correction: AttendanceCorrection) -> list[tuple[str, object]]:
    effect = compute_correction_effect(
        employee=correction.employee,
        start_at=correction.start_at,
        end_at=correction.end_at,
        correction_id=correction.id,
    )
    approver_names = ", ".join(map(str, list_approvers(owner=correction.employee)))
    is_pending = correction.status == CorrectionStatus.PENDING
    facts = {
        "Start": format_instant(correction.start_at),
        "End": format_instant(correction.end_at),
        "Reason": correction.reason,
        "Recorded": "; ".join(map(describe_work_session, effect.before.work_sessions)) or "Nothing",
        "Day without it": format_day_total(effect.before),
        "Day with it": format_day_total(effect.after),
        "Filed": f"{correction.filed_by or correction.employee}, {format_instant(correction.created_at)}",
        "Waiting for": is_pending and (approver_names or "No approver set"),
        "Decided by": correction.decided_by,
        "Note": correction.decision_note,
    }
    return [(label, value) for label, value in facts.items() if value]


class CorrectionAdmin(ReadOnlyModelAdmin):
    list_display = ("employee", "date", "get_times", "reason", "get_status", "decided_by")
    list_filter = ("status", ("date", RangeDateFilter), "employee__dept")
    list_filter_submit = True
    list_select_related = ("employee", "decided_by")
    search_fields = ("employee__name", "employee__employee_number")
    search_help_text = "Name or employee number"
    ordering = ("-created_at",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return True

    def add_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        def file_for_employee(data: dict[str, Any]) -> HttpResponseBase:
            start_at, end_at = compute_shift_period(data["date"], data["start_at"], data["end_at"])
            correction, _ = file_correction(
                employee=data["employee"],
                start_at=start_at,
                end_at=end_at,
                reason=data["reason"],
                filed_by=get_signed_in_admin(request),
            )
            self.message_user(request, "Correction filed. It counts once it is approved.")
            return redirect(self.get_change_url(correction))

        return confirm_action(
            request,
            title="File a correction",
            description="For an employee who cannot use the app. It is decided like any other.",
            form_class=CorrectionForm,
            initial=parse_initial_values(request),
            submit_label="File correction",
            perform=file_for_employee,
            return_url=self.get_changelist_url(),
        )

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        actor = get_signed_in_admin(request)
        correction = self.get_record_or_404(request, object_id)
        form = DecisionForm(request.POST or None)
        if form.is_valid():
            try:
                correction = decide_correction(
                    actor=actor,
                    correction_id=correction.id,
                    is_approved="approve" in request.POST,
                    note=form.cleaned_data["note"],
                )
            except DomainError as error:
                add_domain_error(form, error)
            else:
                self.message_user(request, f"Correction {correction.status}.")
                return redirect(request.path)
        is_pending = correction.status == CorrectionStatus.PENDING
        return render_record_page(
            request,
            "attendance/correction.html",
            correction,
            correction=correction,
            tone=STATUS_TONES[correction.status],
            facts=list_correction_facts(correction),
            form=form,
            can_decide=is_pending and can_decide(actor=actor, owner=correction.employee),
        )

    @display(description="Times")
    def get_times(self, correction: AttendanceCorrection) -> str:
        return f"{format_local_time(correction.start_at)} to {format_local_time(correction.end_at)}"

    @display(description="Status", ordering="status", label=STATUS_TONES)
    def get_status(self, correction: AttendanceCorrection) -> tuple[str, str]:
        return correction.status, correction.get_status_display()
