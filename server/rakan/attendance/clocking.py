"""Records clock events and their review."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.approvals.routing import build_visible_filter, require_decision_permission
from rakan.attendance import messages
from rakan.attendance.clocking_context import lock_clocking_context
from rakan.attendance.company_time import ONE_DAY, format_local_time, get_local_date
from rakan.attendance.geofence import compute_distance_m
from rakan.attendance.models import ClockEvent, ClockFlag, ClockSource, ClockType
from rakan.attendance.records import load_shifts
from rakan.attendance.schedule import Schedule, ShiftSite
from rakan.attendance.selectors import (
    DatedClockEvent,
    describe_clock_event,
    find_work_session,
    list_observer_ids,
    load_dated_clock_event,
)
from rakan.attendance.work_sessions import build_work_sessions, pair_clock_events
from rakan.company.models import Site
from rakan.core.compiled_queries import CompiledQuery
from rakan.core.errors import ConflictError, DomainError, UnprocessableError
from rakan.core.idempotency import find_replayed_record
from rakan.core.localization import localize_date
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import mark_target_read, notify_employees
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

MAX_QUEUED_AGE = timedelta(hours=24)
MAX_ONLINE_SKEW = timedelta(seconds=60)
MAX_QUEUED_SKEW = timedelta(minutes=2)
MAX_PRECISE_ACCURACY_M = 150


@dataclass(frozen=True, kw_only=True)
class ClockRequest:
    id: UUID = field(default_factory=uuid4)
    type: str
    at: datetime
    lat: float
    lng: float
    accuracy_m: float
    source: str
    sent_at: datetime | None = None
    is_mocked: bool = False
    close_stale_work_session: bool = False


def has_clock_skew(request: ClockRequest, now: datetime) -> bool:
    if request.source == ClockSource.ONLINE:
        return abs(request.at - now) > MAX_ONLINE_SKEW
    return (
        abs((request.sent_at or now) - now) > MAX_QUEUED_SKEW or request.at - now > MAX_QUEUED_SKEW
    )


def resolve_event_time(
    request: ClockRequest, *, previous_event: ClockEvent | None, now: datetime
) -> datetime:
    if request.source == ClockSource.ONLINE:
        at = now if has_clock_skew(request, now) else request.at
    elif now - request.at > MAX_QUEUED_AGE:
        raise UnprocessableError("clock_event_too_old", "The queued event is older than 24 h")
    elif previous_event is not None and request.at < previous_event.at:
        raise ConflictError(
            "clock_event_out_of_order", "The queued event is earlier than the last accepted event"
        )
    else:
        at = min(request.at, now)
    return at if previous_event is None else max(at, previous_event.at)


def create_auto_closed_event(clock_in: ClockEvent, *, at: datetime, source: str) -> ClockEvent:
    return ClockEvent(
        employee_id=clock_in.employee_id,
        sequence=clock_in.sequence + 1,
        type=ClockType.OUT,
        at=at,
        work_session_start_at=clock_in.at,
        site_id=clock_in.site_id,
        within_geofence=False,
        source=source,
        flags=[ClockFlag.AUTO_CLOSED],
    )


def create_clock_event(
    request: ClockRequest,
    *,
    employee: Employee,
    previous_event: ClockEvent | None,
    at: datetime,
    site: Site | ShiftSite | None,
    now: datetime,
) -> ClockEvent:
    distance_m, within_geofence = None, False
    if site is not None:
        distance_m = compute_distance_m((request.lat, request.lng), (site.lat, site.lng))
        within_geofence = distance_m <= site.radius_m + request.accuracy_m
    flag_conditions = {
        ClockFlag.OUTSIDE_GEOFENCE: site is not None and not within_geofence,
        ClockFlag.LOW_ACCURACY: request.accuracy_m > MAX_PRECISE_ACCURACY_M,
        ClockFlag.MOCK_LOCATION: request.is_mocked,
        ClockFlag.CLOCK_SKEW: has_clock_skew(request, now),
        ClockFlag.UNSCHEDULED: site is None,
    }
    flags = [flag.value for flag, applies in flag_conditions.items() if applies]
    is_clock_out = request.type == ClockType.OUT
    return ClockEvent(
        id=request.id,
        created_at=now,
        employee=employee,
        sequence=previous_event.sequence + 1 if previous_event else 1,
        type=request.type,
        at=at,
        work_session_start_at=previous_event.at if previous_event and is_clock_out else at,
        lat=request.lat,
        lng=request.lng,
        accuracy_m=request.accuracy_m,
        site_id=site.id if site else None,
        distance_m=None if distance_m is None else round(distance_m),
        within_geofence=within_geofence,
        source=request.source,
        flags=flags,
        needs_review=bool(flags),
    )


def notify_of_flags(event: ClockEvent, *, approvers: list[Employee]) -> None:
    is_clock_in = event.type == ClockType.IN
    body = messages.FLAGGED_CLOCK_IN_BODY if is_clock_in else messages.FLAGGED_CLOCK_OUT_BODY
    notify_employees(
        recipients=approvers,
        kind=NotificationKind.APPROVAL,
        title=messages.FLAGGED_EVENT_TITLE,
        body=body.format(
            name=event.employee.name,
            time=format_local_time(event.at),
            date=localize_date(get_local_date(event.at)),
        ),
        target_type=TargetType.CLOCK_EVENT,
        target_id=event.id,
    )


def publish_clock_event(event: ClockEvent) -> None:
    publish_record_change(
        target_type=TargetType.CLOCK_EVENT,
        target_id=event.id,
        employee_ids=list_observer_ids(event.employee),
    )


@CompiledQuery
def last_events_query(*, employee_id: UUID) -> QuerySet[ClockEvent]:
    return ClockEvent.objects.filter(employee_id=employee_id).order_by("-sequence")[:2]


def load_last_work_session_events(employee_id: UUID) -> list[ClockEvent]:
    """If an earlier work session covers the shift of a new event, the last one does too."""
    events = last_events_query.fetch_models(employee_id=employee_id)
    return events[:1] if events and events[0].type == ClockType.IN else events[::-1]


@transaction.atomic
def store_clock_event(*, employee_id: UUID, request: ClockRequest) -> DatedClockEvent:
    today = timezone.localdate()
    context = lock_clocking_context(
        employee_id, start=today - MAX_QUEUED_AGE - ONE_DAY, end=today + ONE_DAY
    )
    now = timezone.now()
    events = load_last_work_session_events(employee_id)
    previous_event = events[-1] if events else None
    at = resolve_event_time(request, previous_event=previous_event, now=now)
    clock_in = previous_event if previous_event and previous_event.type == ClockType.IN else None
    first_date = get_local_date(clock_in.at if clock_in else at)
    shifts = load_shifts([employee_id], start=first_date, end=get_local_date(at))
    schedule = Schedule(shifts[employee_id], context.leave_portions)
    new_events = []
    site: Site | ShiftSite | None
    if request.type == ClockType.OUT:
        if clock_in is None:
            raise ConflictError("not_clocked_in", "Not clocked in")
        site = clock_in.site
    else:
        if clock_in is not None:
            if not request.close_stale_work_session or at <= schedule.compute_stale_at(clock_in.at):
                raise ConflictError("already_clocked_in", "Already clocked in")
            previous_event = create_auto_closed_event(clock_in, at=at, source=request.source)
            new_events.append(previous_event)
        shift = schedule.match_shift(at)
        site = shift.site if shift else None

    event = create_clock_event(
        request, employee=context.employee, previous_event=previous_event, at=at, site=site, now=now
    )
    events = [*events, *ClockEvent.objects.bulk_create([*new_events, event])]
    if event.needs_review:
        notify_of_flags(event, approvers=context.approvers)
    publish_clock_event(event)

    sessions = build_work_sessions(
        schedule=schedule,
        clocked_periods=pair_clock_events(events),
        corrections=context.corrections,
        now=now,
    )
    session = find_work_session(sessions, event)
    return describe_clock_event(event, session=session, site_name=site.name if site else None)


def record_clock_event(
    *, employee: Employee, request: ClockRequest
) -> tuple[DatedClockEvent, bool]:
    """Return the stored event, and False when `request` replays one that was already stored."""
    try:
        return store_clock_event(employee_id=employee.id, request=request), True
    except (DomainError, IntegrityError):
        # A replay breaks either a clocking rule or the primary key, so only a failed request
        # pays for this lookup.
        replayed_event = find_replayed_record(
            ClockEvent.objects.all(), record_id=request.id, owner_id=employee.id
        )
        if replayed_event is None:
            raise
        return load_dated_clock_event(replayed_event), False


@transaction.atomic
def review_clock_event(*, actor: Employee, event_id: UUID) -> ClockEvent:
    """Mark a flagged event as reviewed. A repeated review keeps the first reviewer."""
    events = ClockEvent.objects.filter(build_visible_filter(viewer=actor))
    event = get_object_or_404(events.select_for_update(of=("self",)), id=event_id)
    require_decision_permission(actor=actor, owner=event.employee)
    if event.reviewed_at is not None:
        return event
    if not event.needs_review:
        raise ConflictError("clock_event_not_flagged", "The event has no flag to review")
    event.needs_review, event.reviewed_by, event.reviewed_at = False, actor, timezone.now()
    event.save(update_fields=("needs_review", "reviewed_by", "reviewed_at"))
    mark_target_read(employee=actor, target_type=TargetType.CLOCK_EVENT, target_id=event.id)
    publish_clock_event(event)
    return event
