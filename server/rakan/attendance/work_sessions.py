"""Derives work sessions from clock events, corrections and the schedule. No database access."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from rakan.attendance.company_time import ONE_MINUTE
from rakan.attendance.models import ClockEvent, ClockFlag, ClockType
from rakan.attendance.schedule import Schedule, ScheduledShift

LATENESS_GRACE = timedelta(minutes=10)


class ClockEventRow(NamedTuple):
    """The ClockEvent columns that the calculation reads, without the cost of a model instance."""

    id: UUID
    employee_id: UUID
    sequence: int
    type: str
    at: datetime
    flags: list[str]


class WorkPeriod(NamedTuple):
    """A clocked pair, whose `id` is that of its "in", or a correction."""

    id: UUID
    start_at: datetime
    end_at: datetime | None
    clock_out_id: UUID | None = None
    is_auto_closed: bool = False
    is_correction: bool = False


@dataclass(slots=True, eq=False, kw_only=True)
class WorkSession:
    period: WorkPeriod
    date: date
    shift: ScheduledShift | None
    covered_shifts: list[ScheduledShift]
    stale_at: datetime
    is_stale: bool
    # The "out", or the current time while open, and at most `stale_at` when stale.
    open_until: datetime
    is_replaced: bool = False
    late_minutes: int = 0

    @property
    def is_running(self) -> bool:
        return self.period.end_at is None and not self.is_stale

    @property
    def counted_end_at(self) -> datetime | None:
        """None while the work session is open, and when it is stale."""
        return None if self.is_stale else self.period.end_at

    @property
    def worked_duration(self) -> timedelta:
        end_at = self.counted_end_at
        return timedelta() if end_at is None else end_at - self.period.start_at

    @property
    def suggested_end_at(self) -> datetime | None:
        """The end that a correction of a stale work session starts from; None without a shift."""
        if not self.is_stale or not self.covered_shifts:
            return None
        expected_ends = filter(None, (shift.expected_end_at for shift in self.covered_shifts))
        later_ends = [end_at for end_at in expected_ends if end_at > self.period.start_at]
        return max(later_ends, default=self.covered_shifts[-1].end_at)

    def overlaps(self, start_at: datetime, end_at: datetime) -> bool:
        return self.period.start_at < end_at and start_at < self.open_until


def pair_clock_events(events: Iterable[ClockEvent | ClockEventRow]) -> list[WorkPeriod]:
    """Pair one employee's `events`, which must include the "in" of every "out"."""
    periods: list[WorkPeriod] = []
    for event in sorted(events, key=attrgetter("sequence")):
        if event.type == ClockType.IN:
            periods.append(WorkPeriod(event.id, event.at, None))
        else:
            clock_in = periods.pop()
            is_auto_closed = ClockFlag.AUTO_CLOSED in event.flags
            periods.append(
                WorkPeriod(clock_in.id, clock_in.start_at, event.at, event.id, is_auto_closed)
            )
    return periods


def create_work_session(period: WorkPeriod, *, schedule: Schedule, now: datetime) -> WorkSession:
    shift = schedule.match_shift(period.start_at)
    stale_at = shift.stale_at if shift else schedule.compute_stale_at(period.start_at)
    end_at = period.end_at or now
    is_stale = not period.is_correction and (period.is_auto_closed or end_at > stale_at)
    open_until = min(end_at, stale_at) if is_stale else end_at
    return WorkSession(
        period=period,
        date=shift.date if shift else schedule.get_business_date(period.start_at),
        shift=shift,
        covered_shifts=schedule.list_covered_shifts(shift, open_until=open_until) if shift else [],
        stale_at=stale_at,
        is_stale=is_stale,
        open_until=open_until,
    )


def compute_late_minutes(start_at: datetime, shift: ScheduledShift) -> int:
    if shift.expected_start_at is None:
        return 0
    delay = start_at - shift.expected_start_at
    return delay // ONE_MINUTE if delay > LATENESS_GRACE else 0


def assign_late_minutes(sessions: Sequence[WorkSession]) -> None:
    """Only the first of the chronological `sessions` to cover a shift can be late for it."""
    covered_shifts: set[ScheduledShift] = set()
    for session in sessions:
        if session.shift is not None and session.shift not in covered_shifts:
            session.late_minutes = compute_late_minutes(session.period.start_at, session.shift)
        covered_shifts.update(session.covered_shifts)


def build_work_sessions(
    *,
    schedule: Schedule,
    clocked_periods: Iterable[WorkPeriod],
    corrections: Iterable[WorkPeriod] = (),
    now: datetime,
) -> list[WorkSession]:
    """Return every work session, replaced ones included. `corrections` are in approval order."""
    sessions = [
        create_work_session(period, schedule=schedule, now=now) for period in clocked_periods
    ]
    for period in corrections:
        correction = create_work_session(period, schedule=schedule, now=now)
        for session in sessions:
            if session.date == correction.date and session.overlaps(
                period.start_at, correction.open_until
            ):
                session.is_replaced = True
        sessions.append(correction)
    sessions.sort(key=attrgetter("period.start_at"))
    assign_late_minutes([session for session in sessions if not session.is_replaced])
    return sessions
