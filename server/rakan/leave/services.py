"""Creates, decides, cancels and recounts leave requests."""

from collections.abc import Iterable, Mapping
from datetime import date
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_admin
from rakan.accounts.selectors import lock_employee
from rakan.approvals.routing import (
    list_approvers,
    require_decision_permission,
    require_rejection_note,
)
from rakan.company.selectors import load_holiday_calendar
from rakan.core.errors import ConflictError, ForbiddenError, InvalidFieldsError
from rakan.core.idempotency import find_replayed_record
from rakan.leave import notifications
from rakan.leave.days import LeavePeriod, count_days_by_year, get_request_days, set_request_days
from rakan.leave.locks import acquire_exclusive_leave_lock, acquire_shared_leave_lock
from rakan.leave.models import CHARGED_STATUSES, LeaveRequest, LeaveStatus, LeaveType
from rakan.leave.notifications import notify_about_request, publish_request_change
from rakan.leave.preview import preview_leave
from rakan.leave.selectors import get_active_leave_type, get_visible_request
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose, MediaFile
from rakan.notifications.services import mark_target_read
from rakan.realtime.targets import TargetType


def attach_leave_file(
    *, uploader: Employee, leave_type: LeaveType, attachment_id: UUID | None
) -> MediaFile | None:
    if attachment_id is None:
        if leave_type.needs_attachment:
            raise InvalidFieldsError(attachment_url="required")
        return None
    [attachment] = attach_files(
        uploader=uploader,
        file_ids=[attachment_id],
        purpose=FilePurpose.LEAVE_ATTACHMENT,
        field_name="attachment_url",
        allowed_kinds=(FileKind.PHOTO, FileKind.PDF),
    )
    return attachment


@transaction.atomic
def apply_for_leave(
    *,
    actor: Employee,
    employee_id: UUID,
    leave_type_id: UUID,
    period: LeavePeriod,
    reason: str = "",
    attachment_id: UUID | None = None,
    request_id: UUID | None = None,
) -> tuple[LeaveRequest, bool]:
    """Return the request and whether it is new. An `actor` other than the owner must be an admin."""
    filed_by = None if actor.id == employee_id else actor
    if filed_by is not None:
        require_admin(filed_by)
    acquire_shared_leave_lock()
    employee = lock_employee(employee_id)
    if replayed_request := find_replayed_record(
        LeaveRequest.objects.all(), record_id=request_id, owner_id=employee.id
    ):
        return replayed_request, False

    leave_type = get_active_leave_type(leave_type_id)
    preview = preview_leave(employee=employee, leave_type=leave_type, period=period)
    if preview.refusal is not None:
        raise preview.refusal
    leave_request = LeaveRequest(
        id=request_id or uuid4(),
        employee=employee,
        leave_type=leave_type,
        start=period.start,
        end=period.end,
        half_day=period.half_day,
        reason=reason,
        attachment=attach_leave_file(
            uploader=actor, leave_type=leave_type, attachment_id=attachment_id
        ),
        filed_by=filed_by,
    )
    set_request_days(
        leave_request, {charge.balance.year: charge.days for charge in preview.charges}
    )
    leave_request.save(force_insert=True)

    notify_about_request(
        leave_request, notifications.SUBMITTED, recipients=preview.approvers, actor=employee
    )
    if filed_by is not None:
        notify_about_request(
            leave_request, notifications.FILED, recipients=[employee], actor=filed_by
        )
    publish_request_change(leave_request)
    return leave_request, True


def lock_request(*, viewer: Employee, request_id: UUID) -> LeaveRequest:
    """Lock the request's owner, then read the request again."""
    lock_employee(get_visible_request(viewer=viewer, request_id=request_id).employee_id)
    return get_visible_request(viewer=viewer, request_id=request_id)


def change_status(
    leave_request: LeaveRequest, *, expected: LeaveStatus, status: LeaveStatus, **fields: object
) -> None:
    if leave_request.status != expected:
        raise ConflictError(
            "invalid_status", f"The request is {leave_request.status}, not {expected}"
        )
    leave_request.status = status
    for name, value in fields.items():
        setattr(leave_request, name, value)
    # A recount does not lock the owner, so `days` must not be written back.
    leave_request.save(update_fields=["status", *fields])
    publish_request_change(leave_request)


@transaction.atomic
def decide_leave(
    *, actor: Employee, request_id: UUID, is_approved: bool, note: str = ""
) -> LeaveRequest:
    leave_request = lock_request(viewer=actor, request_id=request_id)
    require_decision_permission(actor=actor, owner=leave_request.employee)
    change_status(
        leave_request,
        expected=LeaveStatus.PENDING,
        status=LeaveStatus.APPROVED if is_approved else LeaveStatus.REJECTED,
        decided_by=actor,
        decided_at=timezone.now(),
        decision_note=note.strip() if is_approved else require_rejection_note(note),
    )
    mark_target_read(employee=actor, target_type=TargetType.LEAVE_REQUEST, target_id=request_id)
    message = notifications.APPROVED if is_approved else notifications.REJECTED
    notify_about_request(leave_request, message, recipients=[leave_request.employee], actor=actor)
    return leave_request


@transaction.atomic
def cancel_pending_leave(*, actor: Employee, request_id: UUID, note: str = "") -> LeaveRequest:
    leave_request = lock_request(viewer=actor, request_id=request_id)
    if leave_request.employee_id != actor.id:
        raise ForbiddenError("forbidden", "Only the owner can cancel a pending request")
    change_status(
        leave_request,
        expected=LeaveStatus.PENDING,
        status=LeaveStatus.CANCELLED,
        cancelled_by=actor,
        cancelled_at=timezone.now(),
        cancellation_note=note.strip(),
    )
    notify_about_request(
        leave_request,
        notifications.WITHDRAWN,
        recipients=list_approvers(owner=leave_request.employee),
        actor=actor,
        replaces_previous=True,
    )
    return leave_request


@transaction.atomic
def cancel_approved_leave(*, actor: Employee, request_id: UUID, note: str) -> LeaveRequest:
    """Return the days to the balance. An admin cannot cancel their own leave."""
    require_admin(actor)
    leave_request = lock_request(viewer=actor, request_id=request_id)
    require_decision_permission(actor=actor, owner=leave_request.employee)
    change_status(
        leave_request,
        expected=LeaveStatus.APPROVED,
        status=LeaveStatus.CANCELLED,
        cancelled_by=actor,
        cancelled_at=timezone.now(),
        cancellation_note=require_rejection_note(note),
    )
    notify_about_request(
        leave_request,
        notifications.CANCELLED_BY_HR,
        recipients=[leave_request.employee],
        actor=actor,
    )
    return leave_request


def recount_requests(requests: QuerySet[LeaveRequest], *, message: notifications.Message) -> int:
    """Recount the pending and approved ones among `requests`, and return how many changed."""
    acquire_exclusive_leave_lock()
    leave_requests = list(
        requests.filter(status__in=CHARGED_STATUSES).select_related("employee", "leave_type")
    )
    if not leave_requests:
        return 0
    holidays = load_holiday_calendar(
        start=min(leave_request.start for leave_request in leave_requests),
        end=max(leave_request.end for leave_request in leave_requests),
    )
    changed_count = 0
    for leave_request in leave_requests:
        days_by_year = count_days_by_year(
            LeavePeriod.from_request(leave_request),
            employee=leave_request.employee,
            leave_type=leave_request.leave_type,
            holidays=holidays,
        )
        if days_by_year == get_request_days(leave_request):
            continue
        set_request_days(leave_request, days_by_year)
        leave_request.save(update_fields=["days", "next_year_days"])
        notify_about_request(leave_request, message, recipients=[leave_request.employee])
        publish_request_change(leave_request)
        changed_count += 1
    return changed_count


@transaction.atomic
def recount_leave(*, dates: Iterable[date]) -> int:
    """Recount the requests that include one of `dates`, and return how many changed.

    Call after the holidays of those dates were written, in the same transaction.
    """
    includes_date = Q(pk__in=[])
    for day in set(dates):
        includes_date |= Q(start__lte=day, end__gte=day)
    return recount_requests(
        LeaveRequest.objects.filter(includes_date), message=notifications.RECOUNTED_FOR_HOLIDAY
    )


@transaction.atomic
def recount_employee_leave(*, first_dates: Mapping[UUID, date]) -> None:
    """Recount each employee's requests that end on or after their date in `first_dates`.

    Call after their placements were written, in the same transaction. Take the exclusive leave
    lock before writing an employee.
    """
    for first_date in set(first_dates.values()):
        employee_ids = [key for key, value in first_dates.items() if value == first_date]
        recount_requests(
            LeaveRequest.objects.filter(employee_id__in=employee_ids, end__gte=first_date),
            message=notifications.RECOUNTED_FOR_SETTINGS,
        )


@transaction.atomic
def recount_upcoming_leave(*, leave_requests: QuerySet[LeaveRequest]) -> None:
    """Recount those of `leave_requests` that have not ended.

    Call after their type was written, in the same transaction.
    """
    recount_requests(
        leave_requests.filter(end__gte=timezone.localdate()),
        message=notifications.RECOUNTED_FOR_SETTINGS,
    )
