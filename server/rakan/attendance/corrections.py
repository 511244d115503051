"""Files, previews and decides attendance corrections."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from itertools import takewhile
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.selectors import lock_employee
from rakan.approvals.routing import (
    build_visible_filter,
    list_approvers,
    require_decision_permission,
    require_rejection_note,
)
from rakan.attendance import messages
from rakan.attendance.company_time import ONE_DAY, get_local_date
from rakan.attendance.days import AttendanceDay, compute_day
from rakan.attendance.models import MAX_CORRECTION_DURATION, AttendanceCorrection, CorrectionStatus
from rakan.attendance.records import load_employee_records, load_schedule
from rakan.attendance.selectors import list_observer_ids, list_pending_corrections
from rakan.attendance.work_sessions import WorkPeriod
from rakan.core.errors import ConflictError, ForbiddenError, InvalidFieldsError
from rakan.core.idempotency import find_replayed_record
from rakan.core.localization import LocalizedText, localize_date
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import mark_target_read, notify_employees
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType


@dataclass(frozen=True, kw_only=True)
class CorrectionEffect:
    before: AttendanceDay
    after: AttendanceDay


def compute_correction_effect(
    *, employee: Employee, start_at: datetime, end_at: datetime, correction_id: UUID | None = None
) -> CorrectionEffect:
    """Compute the day without and with the period; if it is approved, as of its approval."""
    now = timezone.now()
    period = WorkPeriod(correction_id or uuid4(), start_at, end_at, is_correction=True)
    start_date = get_local_date(start_at)
    records = load_employee_records(employee, start=start_date - ONE_DAY, end=start_date + ONE_DAY)
    day = records.schedule.get_business_date(start_at)
    earlier = list(takewhile(lambda correction: correction.id != period.id, records.corrections))
    return CorrectionEffect(
        before=compute_day(replace(records, corrections=earlier), day=day, now=now),
        after=compute_day(replace(records, corrections=[*earlier, period]), day=day, now=now),
    )


def load_business_date(employee: Employee, start_at: datetime) -> date:
    start_date = get_local_date(start_at)
    return load_schedule(employee.id, start=start_date, end=start_date).get_business_date(start_at)


def validate_correction_period(*, employee: Employee, start_at: datetime, end_at: datetime) -> None:
    if end_at <= start_at:
        raise InvalidFieldsError(end_at="end_before_start")
    if end_at - start_at > MAX_CORRECTION_DURATION:
        raise InvalidFieldsError(end_at="correction_too_long")
    if end_at > timezone.now():
        raise InvalidFieldsError(end_at="in_future")
    overlapping = list_pending_corrections().filter(
        employee=employee, start_at__lt=end_at, end_at__gt=start_at
    )
    if overlapping.exists():
        raise ConflictError("correction_overlaps", "The period overlaps a pending correction")
    # The correction would replace the work session, including the hours that are yet to be worked.
    day = compute_correction_effect(employee=employee, start_at=start_at, end_at=end_at).before
    if any(item.is_running and item.overlaps(start_at, end_at) for item in day.work_sessions):
        raise ConflictError(
            "work_session_running", "The employee is still clocked in and must clock out first"
        )


def list_visible_corrections(viewer: Employee) -> QuerySet[AttendanceCorrection]:
    return AttendanceCorrection.objects.filter(build_visible_filter(viewer=viewer))


def notify_of_correction(
    correction: AttendanceCorrection,
    *,
    recipients: list[Employee],
    title: LocalizedText,
    body: LocalizedText,
    actor: Employee,
) -> None:
    notify_employees(
        recipients=recipients,
        kind=NotificationKind.APPROVAL,
        title=title,
        body=body.format(name=actor.name, date=localize_date(correction.date)),
        target_type=TargetType.ATTENDANCE_CORRECTION,
        target_id=correction.id,
        has_email_fallback=correction.decided_by_id is not None,
    )


def publish_correction(correction: AttendanceCorrection) -> None:
    publish_record_change(
        target_type=TargetType.ATTENDANCE_CORRECTION,
        target_id=correction.id,
        employee_ids=list_observer_ids(correction.employee),
    )


@transaction.atomic
def file_correction(
    *,
    employee: Employee,
    start_at: datetime,
    end_at: datetime,
    reason: str,
    correction_id: UUID | None = None,
    filed_by: Employee | None = None,
) -> tuple[AttendanceCorrection, bool]:
    """Return the correction, and False when `correction_id` replays a stored one."""
    employee = lock_employee(employee.id)
    if replayed_correction := find_replayed_record(
        AttendanceCorrection.objects.all(), record_id=correction_id, owner_id=employee.id
    ):
        return replayed_correction, False
    validate_correction_period(employee=employee, start_at=start_at, end_at=end_at)
    correction = AttendanceCorrection.objects.create(
        id=correction_id or uuid4(),
        employee=employee,
        date=load_business_date(employee, start_at),
        start_at=start_at,
        end_at=end_at,
        reason=reason,
        filed_by=None if filed_by == employee else filed_by,
    )
    notify_of_correction(
        correction,
        recipients=list_approvers(owner=employee),
        title=messages.CORRECTION_REQUESTED_TITLE,
        body=messages.CORRECTION_REQUESTED_BODY,
        actor=employee,
    )
    if correction.filed_by is not None:
        notify_of_correction(
            correction,
            recipients=[employee],
            title=messages.CORRECTION_FILED_TITLE,
            body=messages.CORRECTION_FILED_BODY,
            actor=correction.filed_by,
        )
    publish_correction(correction)
    return correction, True


def lock_correction(*, actor: Employee, correction_id: UUID) -> AttendanceCorrection:
    corrections = list_visible_corrections(actor).select_for_update(of=("self",))
    return get_object_or_404(corrections, id=correction_id)


def close_correction(correction: AttendanceCorrection, status: CorrectionStatus) -> None:
    if correction.status != CorrectionStatus.PENDING:
        raise ConflictError("correction_not_pending", f"The correction is {correction.status}")
    correction.status, correction.decided_at = status, timezone.now()
    correction.save()
    publish_correction(correction)


@transaction.atomic
def decide_correction(
    *, actor: Employee, correction_id: UUID, is_approved: bool, note: str = ""
) -> AttendanceCorrection:
    correction = lock_correction(actor=actor, correction_id=correction_id)
    require_decision_permission(actor=actor, owner=correction.employee)
    correction.decided_by = actor
    if is_approved:
        correction.decision_note = note.strip()
        correction.date = load_business_date(correction.employee, correction.start_at)
        close_correction(correction, CorrectionStatus.APPROVED)
        title, body = messages.CORRECTION_APPROVED_TITLE, messages.CORRECTION_APPROVED_BODY
    else:
        correction.decision_note = require_rejection_note(note)
        close_correction(correction, CorrectionStatus.REJECTED)
        title, body = messages.CORRECTION_REJECTED_TITLE, messages.CORRECTION_REJECTED_BODY
    notify_of_correction(
        correction, recipients=[correction.employee], title=title, body=body, actor=actor
    )
    mark_target_read(
        employee=actor, target_type=TargetType.ATTENDANCE_CORRECTION, target_id=correction.id
    )
    return correction


@transaction.atomic
def cancel_correction(*, actor: Employee, correction_id: UUID) -> AttendanceCorrection:
    correction = lock_correction(actor=actor, correction_id=correction_id)
    if correction.employee_id != actor.id:
        raise ForbiddenError("forbidden", "Only the owner can cancel a correction")
    close_correction(correction, CorrectionStatus.CANCELLED)
    notify_of_correction(
        correction,
        recipients=list_approvers(owner=actor),
        title=messages.CORRECTION_CANCELLED_TITLE,
        body=messages.CORRECTION_CANCELLED_BODY,
        actor=actor,
    )
    return correction
