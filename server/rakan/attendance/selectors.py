from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from rakan.accounts.models import Employee, Role
from rakan.approvals.routing import (
    build_scope_filter,
    can_decide,
)
from rakan.attendance.company_time import ONE_DAY, get_local_date
from rakan.attendance.days import AttendanceDay
from rakan.attendance.models import AttendanceCorrection, ClockEvent, ClockType, CorrectionStatus
from rakan.attendance.records import load_employee_records
from rakan.attendance.work_sessions import WorkSession
from rakan.core.errors import NotFoundError

# The columns of a ClockEvent, with the values that depend on the roster, leave and corrections.
DatedClockEvent = dict[str, Any]


def describe_clock_event(
    event: ClockEvent, *, session: WorkSession, site_name: str | None
) -> DatedClockEvent:
    return {
        **vars(event),
        "date": session.date,
        "site_name": site_name,
        "late_minutes": session.late_minutes if event.type == ClockType.IN else 0,
        "is_replaced": session.is_replaced,
    }


def get_site_name(event: ClockEvent) -> str | None:
    return event.site.name if event.site else None


def find_work_session(sessions: list[WorkSession], event: ClockEvent) -> WorkSession:
    return next(
        session
        for session in sessions
        if event.id in (session.period.id, session.period.clock_out_id)
    )


def load_dated_clock_event(event: ClockEvent) -> DatedClockEvent:
    start_date = get_local_date(event.work_session_start_at)
    records = load_employee_records(
        event.employee, start=start_date - ONE_DAY, end=start_date + ONE_DAY
    )
    session = find_work_session(records.build_work_sessions(timezone.now()), event)
    return describe_clock_event(event, session=session, site_name=get_site_name(event))


def list_clock_events_of_day(day: AttendanceDay) -> list[DatedClockEvent]:
    sessions_by_event_id = {
        event_id: session
        for session in day.all_work_sessions
        for event_id in (session.period.id, session.period.clock_out_id)
        if event_id is not None and not session.period.is_correction
    }
    events = ClockEvent.objects.filter(id__in=sessions_by_event_id).select_related("site")
    return [
        describe_clock_event(
            event, session=sessions_by_event_id[event.id], site_name=get_site_name(event)
        )
        for event in events.order_by("sequence")
    ]


def get_visible_employee(*, viewer: Employee, employee_id: UUID | None) -> Employee:
    """Return the viewer by default, otherwise an employee whose attendance the viewer may read."""
    if employee_id in (None, viewer.id):
        return viewer
    employee = get_object_or_404(Employee, id=employee_id)
    if not can_decide(actor=viewer, owner=employee):
        raise NotFoundError
    return employee


def list_unreviewed_events(*, approver: Employee, scope: str) -> QuerySet[ClockEvent]:
    return ClockEvent.objects.filter(
        build_scope_filter(approver=approver, scope=scope), needs_review=True
    )


def list_pending_corrections() -> QuerySet[AttendanceCorrection]:
    return AttendanceCorrection.objects.filter(status=CorrectionStatus.PENDING)


def list_observer_ids(employee: Employee) -> QuerySet[Employee, UUID]:
    """Return, as a subquery, everyone who can open the attendance of `employee`."""
    return Employee.objects.filter(
        Q(id__in=[employee.id, employee.manager_id]) | Q(role=Role.ADMIN)
    ).values_list("id", flat=True)
