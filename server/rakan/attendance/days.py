"""The calculation of a day that Home, History, Team and the timesheet share. No database access."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from django.db import models

from rakan.attendance.company_time import ONE_MINUTE, get_local_date
from rakan.attendance.schedule import Schedule, ScheduledShift
from rakan.attendance.work_sessions import WorkPeriod, WorkSession, build_work_sessions
from rakan.core.localization import LocalizedText
from rakan.leave.days import iterate_dates
from rakan.leave.selectors import ApprovedLeave


class DayStatus(models.TextChoices):
    MISSING_CLOCK_OUT = "missing_clock_out", "Missing clock-out"
    LATE = "late"
    PRESENT = "present"
    LEAVE = "leave", "On leave"
    EXCUSED = "excused"
    ABSENT = "absent"
    SCHEDULED = "scheduled"
    HOLIDAY = "holiday", "Public holiday"
    DAY_OFF = "day_off", "Day off"


@dataclass(frozen=True, kw_only=True)
class AttendanceRecords:
    """Everything that one employee's attendance is computed from."""

    schedule: Schedule
    clocked_periods: Sequence[WorkPeriod]
    corrections: Sequence[WorkPeriod]  # Approved, in approval order.
    leave_by_date: Mapping[date, ApprovedLeave]
    holiday_names_by_date: Mapping[date, LocalizedText]

    def build_work_sessions(self, now: datetime) -> list[WorkSession]:
        return build_work_sessions(
            schedule=self.schedule,
            clocked_periods=self.clocked_periods,
            corrections=self.corrections,
            now=now,
        )


# Not frozen, because a frozen dataclass takes several times as long to construct.
@dataclass(slots=True, kw_only=True)
class AttendanceDay:
    date: date
    shifts: list[ScheduledShift]
    all_work_sessions: list[WorkSession]
    work_sessions: list[WorkSession]  # Without those that a correction replaced.
    # The last work session that covers each of `shifts`. It may belong to the previous date.
    last_sessions_by_shift: dict[ScheduledShift, WorkSession]
    leave: ApprovedLeave | None
    holiday_names: LocalizedText | None
    now: datetime

    @property
    def status(self) -> DayStatus:
        if any(session.is_stale for session in self.work_sessions):
            return DayStatus.MISSING_CLOCK_OUT
        if self.late_minutes:
            return DayStatus.LATE
        if self.work_sessions or self.last_sessions_by_shift:
            return DayStatus.PRESENT
        if self.leave is not None and self.leave.portion == "full":
            return DayStatus.LEAVE
        if not self.shifts:
            return DayStatus.HOLIDAY if self.holiday_names else DayStatus.DAY_OFF
        if self.expected_start_at is None:
            return DayStatus.EXCUSED
        return DayStatus.ABSENT if self.date < get_local_date(self.now) else DayStatus.SCHEDULED

    @property
    def worked_minutes(self) -> int:
        durations = (session.worked_duration for session in self.work_sessions)
        return sum(durations, timedelta()) // ONE_MINUTE

    @property
    def late_minutes(self) -> int:
        return sum(session.late_minutes for session in self.work_sessions)

    @property
    def scheduled_minutes(self) -> int:
        """Rostered minutes, less those that leave or HR excused."""
        return sum(shift.expected_minutes for shift in self.shifts)

    @property
    def left_early_minutes(self) -> int:
        """Counted once the expected end has passed, so that a break is not an early departure."""
        return sum(
            (shift.expected_end_at - session.counted_end_at) // ONE_MINUTE
            for shift, session in self.last_sessions_by_shift.items()
            if shift.expected_end_at is not None
            and session.counted_end_at is not None
            and session.counted_end_at < shift.expected_end_at <= self.now
        )

    @property
    def expected_start_at(self) -> datetime | None:
        return next(filter(None, (shift.expected_start_at for shift in self.shifts)), None)

    @property
    def first_in_at(self) -> datetime | None:
        return self.work_sessions[0].period.start_at if self.work_sessions else None

    @property
    def last_out_at(self) -> datetime | None:
        return self.work_sessions[-1].counted_end_at if self.work_sessions else None


def compute_days(
    records: AttendanceRecords, *, start: date, end: date, now: datetime
) -> list[AttendanceDay]:
    """Return one day for each date from `start` to `end` inclusive."""
    sessions_by_date = defaultdict(list)
    last_sessions_by_shift: dict[ScheduledShift, WorkSession] = {}
    for session in records.build_work_sessions(now):
        sessions_by_date[session.date].append(session)
        if not session.is_replaced:
            last_sessions_by_shift.update(dict.fromkeys(session.covered_shifts, session))

    def create_day(day: date) -> AttendanceDay:
        shifts = records.schedule.shifts_by_date.get(day, [])
        return AttendanceDay(
            date=day,
            shifts=shifts,
            all_work_sessions=sessions_by_date[day],
            work_sessions=[session for session in sessions_by_date[day] if not session.is_replaced],
            last_sessions_by_shift={
                shift: last_sessions_by_shift[shift]
                for shift in shifts
                if shift in last_sessions_by_shift
            },
            leave=records.leave_by_date.get(day),
            holiday_names=records.holiday_names_by_date.get(day),
            now=now,
        )

    return [create_day(day) for day in iterate_dates(start, end)]


def compute_day(records: AttendanceRecords, *, day: date, now: datetime) -> AttendanceDay:
    [attendance_day] = compute_days(records, start=day, end=day, now=now)
    return attendance_day
