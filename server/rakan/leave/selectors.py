from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from rakan.accounts.models import Employee
from rakan.approvals.routing import (
    build_decidable_filter,
    build_routed_filter,
    build_visible_filter,
)
from rakan.core.compiled_queries import CompiledQuery
from rakan.core.errors import InvalidFieldsError, NotFoundError
from rakan.core.localization import LocalizedText
from rakan.core.models import localize_name
from rakan.leave.days import LeavePeriod, Portion, iterate_dates
from rakan.leave.models import CHARGED_STATUSES, LeaveRequest, LeaveStatus, LeaveType
from rakan.media.models import MediaFile


def get_active_leave_type(leave_type_id: UUID) -> LeaveType:
    leave_type = LeaveType.objects.filter(id=leave_type_id, is_active=True).first()
    if leave_type is None:
        raise InvalidFieldsError(leave_type_id="does_not_exist")
    return leave_type


def get_visible_request(*, viewer: Employee, request_id: UUID) -> LeaveRequest:
    leave_request = (
        LeaveRequest.objects.filter(build_visible_filter(viewer=viewer), id=request_id)
        .select_related("employee", "leave_type")
        .first()
    )
    if leave_request is None:
        raise NotFoundError
    return leave_request


def can_read_attachment(employee: Employee, file: MediaFile) -> bool:
    return file.leave_requests.filter(build_visible_filter(viewer=employee)).exists()


def list_approval_requests(*, approver: Employee, state: str, scope: str) -> QuerySet[LeaveRequest]:
    """`state` and `scope` are the values of ApprovalQuerySerializer."""
    decidable = build_decidable_filter(actor=approver)
    routed = build_routed_filter(approver=approver)
    if state == "waiting":
        return LeaveRequest.objects.filter(
            decidable if scope == "all" else routed, status=LeaveStatus.PENDING
        )
    decided_requests = LeaveRequest.objects.filter(decidable, decided_at__isnull=False)
    if scope == "all":
        return decided_requests
    return decided_requests.filter(routed | Q(decided_by=approver))


def list_team_absences(leave_request: LeaveRequest) -> QuerySet[LeaveRequest]:
    """Return the overlapping requests of the owner's team.

    The team shares the owner's manager, or the department when there is none. Whoever can decide
    `leave_request` can therefore open every returned request.
    """
    owner = leave_request.employee
    team = (
        Q(employee__manager=owner.manager_id) if owner.manager_id else Q(employee__dept=owner.dept)
    )
    return (
        list_charged_requests(start=leave_request.start, end=leave_request.end)
        .filter(team, employee__is_active=True)
        .exclude(employee=owner)
        .select_related("employee")
        .order_by("start", "employee__name")
    )


def list_charged_requests(*, start: date, end: date) -> QuerySet[LeaveRequest]:
    """Return the pending and approved requests that include a date from `start` to `end`."""
    return LeaveRequest.objects.filter(status__in=CHARGED_STATUSES, start__lte=end, end__gte=start)


def list_approved_requests(*, start: date, end: date) -> QuerySet[LeaveRequest]:
    return LeaveRequest.objects.filter(status=LeaveStatus.APPROVED, start__lte=end, end__gte=start)


@dataclass(frozen=True, kw_only=True)
class ApprovedLeave:
    """One employee's approved leave on one date."""

    request_id: UUID
    type_names: LocalizedText
    last_date: date
    portion: Portion
    counts_calendar_days: bool


@dataclass(frozen=True)
class ApprovedLeaveCalendar:
    leave_by_employee_and_date: dict[UUID, dict[date, ApprovedLeave]]

    def get_leave_by_date(self, employee_id: UUID) -> dict[date, ApprovedLeave]:
        return self.leave_by_employee_and_date.get(employee_id, {})

    def find_leave(self, day: date, *, employee_id: UUID) -> ApprovedLeave | None:
        return self.get_leave_by_date(employee_id).get(day)


@CompiledQuery
def approved_leave_query(
    *, employee_ids: Collection[UUID], start: date, end: date
) -> QuerySet[LeaveRequest, Any]:
    return (
        list_approved_requests(start=start, end=end)
        .filter(employee_id__in=employee_ids)
        .values_list(
            *("id", "employee_id", "start", "end", "half_day", "leave_type__counts_calendar_days"),
            *("leave_type__name_en", "leave_type__name_ms", "leave_type__name_zh"),
        )
    )


def load_approved_leave(
    *, employee_ids: Collection[UUID], start: date, end: date
) -> ApprovedLeaveCalendar:
    """Load the approved leave of `employee_ids` from `start` to `end` inclusive, in one query.

    Every date of a request is covered, including the weekends and holidays inside it: the employee
    is away on those dates, although they are charged only when `counts_calendar_days` is true.
    """
    rows = approved_leave_query.fetch_rows(employee_ids=employee_ids, start=start, end=end)
    calendar = ApprovedLeaveCalendar({})
    for (
        request_id,
        employee_id,
        first_date,
        last_date,
        half_day,
        counts_calendar_days,
        *names,
    ) in rows:
        period = LeavePeriod(start=first_date, end=last_date, half_day=half_day)
        type_names = localize_name(*names)
        leave_by_date = calendar.leave_by_employee_and_date.setdefault(employee_id, {})
        for day in iterate_dates(max(period.start, start), min(period.end, end)):
            leave_by_date[day] = ApprovedLeave(
                request_id=request_id,
                type_names=type_names,
                last_date=period.end,
                portion=period.get_portion(day),
                counts_calendar_days=counts_calendar_days,
            )
    return calendar


def list_employee_ids_on_leave(day: date) -> set[UUID]:
    """Return the employees whose approved leave covers the whole of `day`."""
    return {
        leave_request.employee_id
        for leave_request in list_approved_requests(start=day, end=day)
        if LeavePeriod.from_request(leave_request).get_portion(day) == "full"
    }
