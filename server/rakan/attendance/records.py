"""Loads the input of days.py, in a number of queries that does not depend on the row count."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.working_days import find_observed_holiday, is_weekend_day
from rakan.attendance.company_time import ONE_DAY, convert_to_instant
from rakan.attendance.days import AttendanceDay, AttendanceRecords, compute_days
from rakan.attendance.models import AttendanceCorrection, ClockEvent, CorrectionStatus, Shift
from rakan.attendance.schedule import Schedule, ScheduledShift, ShiftSite
from rakan.attendance.work_sessions import ClockEventRow, WorkPeriod, pair_clock_events
from rakan.company.selectors import HolidayCalendar, load_holiday_calendar
from rakan.core.compiled_queries import CompiledQuery
from rakan.leave.days import iterate_dates
from rakan.leave.selectors import ApprovedLeave, ApprovedLeaveCalendar, load_approved_leave

# A work session can start on the day before or after its business date. The schedule reaches one
# day further, because such a work session is matched against its own neighbouring shifts.
SESSION_MARGIN = ONE_DAY
SCHEDULE_MARGIN = timedelta(days=2)
EMPLOYEE_BATCH_SIZE = 500
# The Employee fields that load_records reads, for `QuerySet.only()`.
EMPLOYEE_FIELDS = ("site_id", "weekend_days", "earlier_placements")


@CompiledQuery
def shift_query(*, employee_ids: Collection[UUID], start: date, end: date) -> QuerySet[Shift, Any]:
    return Shift.objects.filter(employee_id__in=employee_ids, date__range=(start, end)).values_list(
        *("id", "employee_id", "date", "start", "end", "excuse_reason"),
        *("site_id", "site__name", "site__lat", "site__lng", "site__radius_m"),
    )


def load_shifts(
    employee_ids: Collection[UUID], *, start: date, end: date
) -> defaultdict[UUID, list[ScheduledShift]]:
    """Load the shifts from `start` to `end` and those within SCHEDULE_MARGIN, by employee id."""
    rows = shift_query.fetch_rows(
        employee_ids=employee_ids, start=start - SCHEDULE_MARGIN, end=end + SCHEDULE_MARGIN
    )
    shifts = defaultdict(list)
    for shift_id, employee_id, day, start_time, end_time, excuse_reason, *site_columns in rows:
        shifts[employee_id].append(
            ScheduledShift(
                id=shift_id,
                employee_id=employee_id,
                date=day,
                start=start_time,
                end=end_time,
                site=ShiftSite._make(site_columns),
                excuse_reason=excuse_reason,
            )
        )
    return shifts


def create_schedule(
    shifts: Sequence[ScheduledShift], leave_by_date: Mapping[date, ApprovedLeave]
) -> Schedule:
    return Schedule(shifts, {day: leave.portion for day, leave in leave_by_date.items()})


def load_schedule(employee_id: UUID, *, start: date, end: date) -> Schedule:
    leave = load_approved_leave(employee_ids=[employee_id], start=start, end=end)
    return create_schedule(
        load_shifts([employee_id], start=start, end=end)[employee_id],
        leave.get_leave_by_date(employee_id),
    )


def compute_session_range(start: date, end: date) -> tuple[datetime, datetime]:
    """Return the instants between which a work session dated `start` to `end` can start."""
    return (
        convert_to_instant(start - SESSION_MARGIN),
        convert_to_instant(end + ONE_DAY + SESSION_MARGIN),
    )


@CompiledQuery
def clock_event_query(
    *, employee_ids: Collection[UUID], since: datetime, until: datetime
) -> QuerySet[ClockEvent, Any]:
    return ClockEvent.objects.filter(
        employee_id__in=employee_ids, work_session_start_at__range=(since, until)
    ).values_list(*ClockEventRow._fields)


def load_clocked_periods(
    employee_ids: Collection[UUID], *, start: date, end: date
) -> dict[UUID, list[WorkPeriod]]:
    since, until = compute_session_range(start, end)
    event_rows = clock_event_query.fetch_rows(employee_ids=employee_ids, since=since, until=until)
    rows = defaultdict(list)
    for row in map(ClockEventRow._make, event_rows):
        rows[row.employee_id].append(row)
    return {employee_id: pair_clock_events(rows[employee_id]) for employee_id in employee_ids}


def convert_correction(correction: AttendanceCorrection) -> WorkPeriod:
    return WorkPeriod(correction.id, correction.start_at, correction.end_at, is_correction=True)


@CompiledQuery
def correction_query(
    *, employee_ids: Collection[UUID], since: datetime, until: datetime
) -> QuerySet[AttendanceCorrection]:
    return AttendanceCorrection.objects.filter(
        employee_id__in=employee_ids, start_at__range=(since, until)
    ).order_by("decided_at", "created_at")


def load_corrections(
    employee_ids: Collection[UUID], *, start: date, end: date
) -> list[AttendanceCorrection]:
    since, until = compute_session_range(start, end)
    return correction_query.fetch_models(employee_ids=employee_ids, since=since, until=until)


def is_leave_shown(
    leave: ApprovedLeave, *, has_shift: bool, is_weekend: bool, is_holiday: bool
) -> bool:
    """An unrostered weekend or holiday inside a leave request stays a day off or a holiday."""
    return has_shift or leave.counts_calendar_days or not (is_weekend or is_holiday)


def assemble_records(
    *,
    employee: Employee,
    shifts: Sequence[ScheduledShift],
    clocked_periods: Sequence[WorkPeriod],
    corrections: Iterable[AttendanceCorrection],
    leave: ApprovedLeaveCalendar,
    leave_dates: Iterable[date],
    holidays: HolidayCalendar,
) -> AttendanceRecords:
    approved_leave = leave.get_leave_by_date(employee.id)
    schedule = create_schedule(shifts, approved_leave)
    holiday_names_by_date = {
        day: holiday.names
        for day in holidays.holidays_by_date
        if (holiday := find_observed_holiday(day, employee=employee, holidays=holidays))
    }
    leave_by_date = {
        day: day_leave
        for day in leave_dates
        if (day_leave := approved_leave.get(day))
        and is_leave_shown(
            day_leave,
            has_shift=day in schedule.shifts_by_date,
            is_weekend=is_weekend_day(day, employee=employee),
            is_holiday=day in holiday_names_by_date,
        )
    }
    return AttendanceRecords(
        schedule=schedule,
        clocked_periods=clocked_periods,
        corrections=[
            convert_correction(correction)
            for correction in corrections
            if correction.status == CorrectionStatus.APPROVED
        ],
        leave_by_date=leave_by_date,
        holiday_names_by_date=holiday_names_by_date,
    )


def load_records(
    employees: Sequence[Employee], *, start: date, end: date
) -> dict[UUID, AttendanceRecords]:
    """Load what the dates from `start` to `end` are computed from, by employee id."""
    employee_ids = [employee.id for employee in employees]
    shifts = load_shifts(employee_ids, start=start, end=end)
    clocked_periods = load_clocked_periods(employee_ids, start=start, end=end)
    corrections = defaultdict(list)
    for correction in load_corrections(employee_ids, start=start, end=end):
        corrections[correction.employee_id].append(correction)
    leave = load_approved_leave(employee_ids=employee_ids, start=start, end=end)
    holidays = load_holiday_calendar(start=start, end=end)
    dates = list(iterate_dates(start, end))
    return {
        employee.id: assemble_records(
            employee=employee,
            shifts=shifts[employee.id],
            clocked_periods=clocked_periods[employee.id],
            corrections=corrections[employee.id],
            leave=leave,
            leave_dates=dates,
            holidays=holidays,
        )
        for employee in employees
    }


def load_employee_records(employee: Employee, *, start: date, end: date) -> AttendanceRecords:
    return load_records([employee], start=start, end=end)[employee.id]


def iterate_employee_records(
    employees: Sequence[Employee], *, start: date, end: date
) -> Iterator[tuple[Employee, AttendanceRecords]]:
    """Yield each employee's records, holding those of one batch in memory at a time."""
    for batch_start in range(0, len(employees), EMPLOYEE_BATCH_SIZE):
        batch = employees[batch_start : batch_start + EMPLOYEE_BATCH_SIZE]
        records = load_records(batch, start=start, end=end)
        for employee in batch:
            yield employee, records.pop(employee.id)


def iterate_employee_days(
    employees: Sequence[Employee], *, start: date, end: date
) -> Iterator[tuple[Employee, list[AttendanceDay]]]:
    now = timezone.now()
    for employee, records in iterate_employee_records(employees, start=start, end=end):
        yield employee, compute_days(records, start=start, end=end, now=now)
