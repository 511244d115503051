"""A month's attendance for payroll."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Literal, NamedTuple

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.http import FileResponse

from rakan.accounts.models import Employee
from rakan.accounts.working_days import is_weekend_day
from rakan.attendance.company_time import (
    ONE_DAY,
    convert_to_instant,
    format_local_time,
    get_month_end,
)
from rakan.attendance.days import AttendanceDay, DayStatus
from rakan.attendance.models import AttendanceCorrection, ClockEvent, CorrectionStatus, Shift
from rakan.attendance.records import iterate_employee_days
from rakan.core.spreadsheets import Cell, SpreadsheetFormat, create_spreadsheet_response
from rakan.leave.models import HALF_DAY, LeaveType

TimesheetLayout = Literal["days", "employees"]

EMPLOYEE_COLUMNS = ("Employee number", "Name", "Department")
MINUTE_COLUMNS = (
    "Scheduled minutes",
    "Worked minutes",
    "Late minutes",
    "Left early minutes",
    "Rest day minutes",
    "Holiday minutes",
)
STATUS_LABELS = {status: status.label for status in DayStatus}


class MinuteTotals(NamedTuple):
    """In the order of MINUTE_COLUMNS. `rest_day` and `holiday` are disjoint parts of `worked`."""

    scheduled: int
    worked: int
    late: int
    left_early: int
    rest_day: int
    holiday: int


def is_rest_day(day: AttendanceDay, employee: Employee) -> bool:
    return day.holiday_names is None and is_weekend_day(day.date, employee=employee)


def compute_minutes(day: AttendanceDay, employee: Employee) -> MinuteTotals:
    worked_minutes = day.worked_minutes
    return MinuteTotals(
        scheduled=day.scheduled_minutes,
        worked=worked_minutes,
        late=day.late_minutes,
        left_early=day.left_early_minutes,
        rest_day=worked_minutes if is_rest_day(day, employee) else 0,
        holiday=worked_minutes if day.holiday_names else 0,
    )


def count_absent_days(day: AttendanceDay, status: DayStatus) -> Decimal | int:
    if status != DayStatus.ABSENT:
        return 0
    return HALF_DAY if day.leave else 1


def count_leave_days(day: AttendanceDay, employee: Employee) -> Decimal | int:
    """Return what the date costs the employee's leave balance."""
    if day.leave is None:
        return 0
    if (day.holiday_names or is_rest_day(day, employee)) and not day.leave.counts_calendar_days:
        return 0
    return 1 if day.leave.portion == "full" else HALF_DAY


def list_timesheet_employees(*, start: date, end: date) -> QuerySet[Employee]:
    """Return the staff of the period, including those who have left since they worked in it."""
    instants = (convert_to_instant(start), convert_to_instant(end + ONE_DAY))
    own_rows = Q(employee=OuterRef("id"))
    corrections = AttendanceCorrection.objects.filter(
        own_rows, date__range=(start, end), status=CorrectionStatus.APPROVED
    )
    employees = Employee.objects.filter(
        Q(is_active=True) & ~Q(join_date__gt=end)
        | Exists(Shift.objects.filter(own_rows, date__range=(start, end)))
        | Exists(ClockEvent.objects.filter(own_rows, work_session_start_at__range=instants))
        | Exists(corrections)
    )
    return employees.order_by("employee_number")


def iterate_month(month: date) -> Iterator[tuple[Employee, list[AttendanceDay]]]:
    end = get_month_end(month)
    employees = list(list_timesheet_employees(start=month, end=end))
    return iterate_employee_days(employees, start=month, end=end)


def format_optional_time(instant: datetime | None) -> str | None:
    return None if instant is None else format_local_time(instant)


def iterate_day_rows(month: date) -> Iterator[list[Cell]]:
    for employee, days in iterate_month(month):
        for day in days:
            status = day.status
            if status == DayStatus.DAY_OFF and day.leave is None:
                continue
            yield [
                *(employee.employee_number, employee.name, employee.dept),
                day.date,
                STATUS_LABELS[status],
                format_optional_time(day.first_in_at),
                format_optional_time(day.last_out_at),
                *compute_minutes(day, employee),
                count_absent_days(day, status),
                day.leave.type_names.en if day.leave else None,
                count_leave_days(day, employee),
            ]


@dataclass(kw_only=True)
class EmployeeTotals:
    employee: Employee
    minutes: MinuteTotals
    status_counts: Counter[DayStatus] = field(default_factory=Counter)
    absent_days: Decimal = Decimal(0)
    leave_days_by_type: dict[str, Decimal] = field(default_factory=dict)

    @property
    def worked_day_count(self) -> int:
        return self.status_counts[DayStatus.PRESENT] + self.status_counts[DayStatus.LATE]


def sum_days(employee: Employee, days: list[AttendanceDay]) -> EmployeeTotals:
    minutes = [compute_minutes(day, employee) for day in days]
    totals = EmployeeTotals(
        employee=employee, minutes=MinuteTotals._make(map(sum, zip(*minutes, strict=True)))
    )
    for day in days:
        status = day.status
        totals.status_counts[status] += 1
        totals.absent_days += count_absent_days(day, status)
        if day.leave is not None:
            type_name = day.leave.type_names.en
            previous_days = totals.leave_days_by_type.get(type_name, Decimal(0))
            totals.leave_days_by_type[type_name] = previous_days + count_leave_days(day, employee)
    return totals


def iterate_employee_rows(month: date, leave_type_names: list[str]) -> Iterator[list[Cell]]:
    for employee, days in iterate_month(month):
        totals = sum_days(employee, days)
        yield [
            *(employee.employee_number, employee.name, employee.dept),
            totals.worked_day_count,
            *totals.minutes,
            totals.absent_days,
            totals.status_counts[DayStatus.MISSING_CLOCK_OUT],
            *(totals.leave_days_by_type.get(name, 0) for name in leave_type_names),
        ]


def create_timesheet_response(
    *, month: date, layout: TimesheetLayout, file_format: SpreadsheetFormat
) -> FileResponse:
    """Export the month that starts on `month`, with a row for each day or each employee."""
    if layout == "days":
        columns = ["Date", "Status", "First in", "Last out", *MINUTE_COLUMNS, "Days absent"]
        columns += ["Leave type", "Leave days"]
        rows = iterate_day_rows(month)
    else:
        leave_type_names = list(LeaveType.objects.values_list("name_en", flat=True))
        columns = ["Days worked", *MINUTE_COLUMNS, "Days absent", "Missing clock-outs"]
        columns += [f"{name} (days)" for name in leave_type_names]
        rows = iterate_employee_rows(month, leave_type_names)
    return create_spreadsheet_response(
        file_stem=f"timesheet-{month:%Y-%m}-{layout}",
        file_format=file_format,
        header=[*EMPLOYEE_COLUMNS, *columns],
        rows=rows,
    )
