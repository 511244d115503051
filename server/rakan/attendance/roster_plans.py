"""Turns a weekly pattern or an existing week into new shifts and conflicts. Writes nothing."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from uuid import UUID

from rakan.accounts.models import Employee
from rakan.accounts.working_days import find_observed_holiday
from rakan.attendance.models import Shift
from rakan.attendance.roster import (
    ShiftConflict,
    find_shift_conflicts,
    get_editable_values,
    list_neighbouring_shifts,
)
from rakan.company.selectors import load_holiday_calendar
from rakan.core.errors import InvalidInputError
from rakan.leave.days import iterate_dates

MAX_PLANNED_SHIFT_COUNT = 50_000

# The (start, end) of each shift, by date.weekday().
WeeklyPattern = Mapping[int, Sequence[tuple[time, time]]]


@dataclass(frozen=True, kw_only=True)
class RosterPlan:
    new_shifts: list[Shift]
    conflicts: list[ShiftConflict]
    existing_count: int  # Identical to a stored shift.
    holiday_count: int
    extra_shift_count: int  # New shifts on a date on which the employee already has a shift.
    employees_without_site: Sequence[Employee]
    later_joiners: Sequence[Employee]  # Employees with a skipped shift before their join date.


def require_plan_size(shift_count: int) -> None:
    if shift_count > MAX_PLANNED_SHIFT_COUNT:
        raise InvalidInputError(
            "roster_too_large",
            f"This makes {shift_count:,} shifts and the limit is {MAX_PLANNED_SHIFT_COUNT:,}. "
            "Choose fewer people or a shorter period",
        )


def exclude_holidays(shifts: list[Shift]) -> list[Shift]:
    if not shifts:
        return []
    dates = [shift.date for shift in shifts]
    holidays = load_holiday_calendar(start=min(dates), end=max(dates))
    return [
        shift
        for shift in shifts
        if find_observed_holiday(shift.date, employee=shift.employee, holidays=holidays) is None
    ]


def is_before_joining(shift: Shift) -> bool:
    return shift.date < (shift.employee.join_date or date.min)


def list_shift_employees(shifts: Iterable[Shift]) -> list[Employee]:
    return list(dict.fromkeys(shift.employee for shift in shifts))


def create_plan(
    candidates: Sequence[Shift],
    *,
    skips_holidays: bool,
    employees_without_site: Sequence[Employee] = (),
) -> RosterPlan:
    employed = [shift for shift in candidates if not is_before_joining(shift)]
    due = exclude_holidays(employed) if skips_holidays else employed
    stored_shifts = list_neighbouring_shifts(due)
    stored = {(shift.employee_id, get_editable_values(shift)) for shift in stored_shifts}
    rostered_dates = {(shift.employee_id, shift.date) for shift in stored_shifts}
    missing = [
        shift for shift in due if (shift.employee_id, get_editable_values(shift)) not in stored
    ]
    conflicts = find_shift_conflicts(missing)
    conflict_indexes = {conflict.index for conflict in conflicts}
    new_shifts = [shift for index, shift in enumerate(missing) if index not in conflict_indexes]
    return RosterPlan(
        new_shifts=new_shifts,
        extra_shift_count=sum(
            (shift.employee_id, shift.date) in rostered_dates for shift in new_shifts
        ),
        conflicts=conflicts,
        existing_count=len(due) - len(missing),
        holiday_count=len(employed) - len(due),
        employees_without_site=employees_without_site,
        later_joiners=list_shift_employees(filter(is_before_joining, candidates)),
    )


def plan_pattern(
    *,
    employees: Sequence[Employee],
    pattern: WeeklyPattern,
    start: date,
    end: date,
    site_id: UUID | None = None,
    skips_holidays: bool = True,
) -> RosterPlan:
    """Plan `pattern` from `start` to `end`, at `site_id` or else each employee's home site."""
    slots = [
        (day, start_time, end_time)
        for day in iterate_dates(start, end)
        for start_time, end_time in pattern.get(day.weekday(), ())
    ]
    require_plan_size(len(slots) * len(employees))
    shifts = [
        Shift(
            employee=employee,
            date=day,
            start=start_time,
            end=end_time,
            site_id=site_id or employee.get_placement(day).site_id,
        )
        for employee in employees
        for day, start_time, end_time in slots
    ]
    return create_plan(
        [shift for shift in shifts if shift.site_id],
        skips_holidays=skips_holidays,
        employees_without_site=list_shift_employees(shift for shift in shifts if not shift.site_id),
    )


def copy_shift(shift: Shift, *, employee: Employee, day: date) -> Shift:
    """A shift at the home site is copied to the home site in force on `day`."""
    is_at_home_site = shift.site_id == employee.get_placement(shift.date).site_id
    home_site_id = employee.get_placement(day).site_id
    site_id = home_site_id if is_at_home_site and home_site_id else shift.site_id
    return Shift(employee=employee, date=day, start=shift.start, end=shift.end, site_id=site_id)


def plan_week_copy(
    *,
    employees: Sequence[Employee],
    source_start: date,
    target_start: date,
    week_count: int = 1,
    skips_holidays: bool = True,
) -> RosterPlan:
    """Plan the week of `source_start` again in `week_count` weeks from `target_start`."""
    employees_by_id = {employee.id: employee for employee in employees}
    source_shifts = Shift.objects.filter(
        employee_id__in=employees_by_id,
        date__range=(source_start, source_start + timedelta(days=6)),
    ).order_by("employee__name", "date", "start")
    require_plan_size(len(source_shifts) * week_count)
    return create_plan(
        [
            copy_shift(
                shift,
                employee=employees_by_id[shift.employee_id],
                day=shift.date + (target_start - source_start) + timedelta(weeks=week_index),
            )
            for shift in source_shifts
            for week_index in range(week_count)
        ],
        skips_holidays=skips_holidays,
    )
