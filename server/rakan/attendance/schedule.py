"""One employee's shifts and the times derived from them. No database access."""

from bisect import bisect_right
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from rakan.attendance.company_time import ONE_MINUTE, compute_shift_period, get_local_date
from rakan.leave.days import Portion

MATCH_WINDOW = timedelta(hours=4)
MAX_COVERED_GAP = timedelta(hours=2)
STALE_DELAY_AFTER_SHIFT = timedelta(hours=6)
STALE_DELAY_WITHOUT_SHIFT = timedelta(hours=16)
STALE_MARGIN_BEFORE_SHIFT = timedelta(hours=1)


class ShiftSite(NamedTuple):
    id: UUID
    name: str
    lat: float
    lng: float
    radius_m: int


@dataclass(slots=True, eq=False, kw_only=True)
class ScheduledShift:
    """A Shift row. The Schedule that receives it sets the expected times and `stale_at`."""

    id: UUID
    employee_id: UUID
    date: date
    start: time
    end: time
    site: ShiftSite
    excuse_reason: str = ""
    start_at: datetime = field(init=False)
    end_at: datetime = field(init=False)
    # Both are None when leave or HR excuses the whole shift.
    expected_start_at: datetime | None = field(init=False)
    expected_end_at: datetime | None = field(init=False)
    stale_at: datetime = field(init=False)

    def __post_init__(self) -> None:
        self.start_at, self.end_at = compute_shift_period(self.date, self.start, self.end)

    @property
    def match_from(self) -> datetime:
        return self.start_at - MATCH_WINDOW

    @property
    def is_excused(self) -> bool:
        return bool(self.excuse_reason)

    @property
    def expected_minutes(self) -> int:
        if self.expected_start_at is None or self.expected_end_at is None:
            return 0
        return (self.expected_end_at - self.expected_start_at) // ONE_MINUTE


def find_midpoint(shifts: Sequence[ScheduledShift]) -> datetime:
    """Return the instant at which half of the rostered time of `shifts` has passed."""
    remaining = sum((shift.end_at - shift.start_at for shift in shifts), timedelta()) / 2
    for shift in shifts[:-1]:
        if remaining <= shift.end_at - shift.start_at:
            return shift.start_at + remaining
        remaining -= shift.end_at - shift.start_at
    return shifts[-1].start_at + remaining


def assign_expected_times(shifts: Sequence[ScheduledShift], leave_portion: Portion | None) -> None:
    """Set the part of one date's `shifts` that the employee is expected to work."""
    due_from = find_midpoint(shifts) if leave_portion == "am" else shifts[0].start_at
    due_until = find_midpoint(shifts) if leave_portion == "pm" else shifts[-1].end_at
    for shift in shifts:
        start_at, end_at = max(shift.start_at, due_from), min(shift.end_at, due_until)
        is_due = start_at < end_at and leave_portion != "full" and not shift.is_excused
        shift.expected_start_at = start_at if is_due else None
        shift.expected_end_at = end_at if is_due else None


def can_cover(shift: ScheduledShift, next_shift: ScheduledShift) -> bool:
    return next_shift.start_at - shift.end_at <= MAX_COVERED_GAP


def limit_stale_at(stale_at: datetime, next_shift: ScheduledShift | None) -> datetime:
    if next_shift is None:
        return stale_at
    return min(stale_at, next_shift.start_at - STALE_MARGIN_BEFORE_SHIFT)


def assign_stale_times(shifts: Sequence[ScheduledShift]) -> None:
    next_shift = None
    for shift in reversed(shifts):
        if next_shift is not None and can_cover(shift, next_shift):
            shift.stale_at = next_shift.stale_at
        else:
            shift.stale_at = limit_stale_at(shift.end_at + STALE_DELAY_AFTER_SHIFT, next_shift)
        next_shift = shift


class Schedule:
    def __init__(
        self, shifts: Iterable[ScheduledShift], leave_portions: Mapping[date, Portion]
    ) -> None:
        self.shifts = sorted(shifts, key=attrgetter("start_at"))
        self.shifts_by_date = {
            day: list(day_shifts) for day, day_shifts in groupby(self.shifts, attrgetter("date"))
        }
        for day, day_shifts in self.shifts_by_date.items():
            assign_expected_times(day_shifts, leave_portions.get(day))
        assign_stale_times(self.shifts)

    def list_shifts(self, *, start: date, end: date) -> list[ScheduledShift]:
        return [shift for shift in self.shifts if start <= shift.date <= end]

    def find_unfinished_shift(self, instant: datetime) -> ScheduledShift | None:
        """Return the shift in progress at `instant`, otherwise the next one."""
        index = bisect_right(self.shifts, instant, key=attrgetter("end_at"))
        return self.shifts[index] if index < len(self.shifts) else None

    def match_shift(self, start_at: datetime) -> ScheduledShift | None:
        """Return the shift to which a work session that starts at `start_at` belongs."""
        shift = self.find_unfinished_shift(start_at)
        return shift if shift is not None and shift.match_from <= start_at else None

    def get_business_date(self, start_at: datetime) -> date:
        shift = self.match_shift(start_at)
        return shift.date if shift else get_local_date(start_at)

    def compute_stale_at(self, start_at: datetime) -> datetime:
        if shift := self.match_shift(start_at):
            return shift.stale_at
        return limit_stale_at(
            start_at + STALE_DELAY_WITHOUT_SHIFT, self.find_unfinished_shift(start_at)
        )

    def list_covered_shifts(
        self, shift: ScheduledShift, *, open_until: datetime
    ) -> list[ScheduledShift]:
        """Return `shift` and the closely following shifts that start before `open_until`."""
        covered_shifts = [shift]
        while (
            (next_shift := self.find_unfinished_shift(covered_shifts[-1].end_at))
            and can_cover(covered_shifts[-1], next_shift)
            and next_shift.start_at < open_until
        ):
            covered_shifts.append(next_shift)
        return covered_shifts
