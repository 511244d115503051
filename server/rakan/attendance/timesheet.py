"""A month's attendance for payroll, and what can still change it."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Literal, NamedTuple

from django.db.models import Q
from django.http import FileResponse
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.working_days import is_weekend_day
from rakan.attendance.clocking import MAX_QUEUED_AGE
from rakan.attendance.company_time import (
    ONE_DAY,
    convert_to_instant,
    format_local_time,
    get_local_date,
    get_month_end,
)
from rakan.attendance.days import AttendanceDay, DayStatus
from rakan.attendance.models import AttendanceCorrection, ClockEvent, CorrectionStatus, Shift
from rakan.attendance.records import iterate_employee_days
from rakan.attendance.selectors import list_pending_corrections
from rakan.attendance.work_sessions import WorkSession
from rakan.core.spreadsheets import Cell, SpreadsheetFormat, create_spreadsheet_response
from rakan.leave.models import HALF_DAY, LeaveRequest, LeaveStatus, LeaveType
from rakan.leave.selectors import list_charged_requests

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


def list_timesheet_employees(*, start: date, end: date) -> list[Employee]:
    """Return the staff of the period, including those who have left since they worked in it."""
    instants = (convert_to_instant(start), convert_to_instant(end + ONE_DAY))
    corrections = AttendanceCorrection.objects.filter(
        date__range=(start, end), status=CorrectionStatus.APPROVED
    )
    employees = Employee.objects.filter(
        Q(is_active=True) & ~Q(join_date__gt=end)
        | Q(id__in=Shift.objects.filter(date__range=(start, end)).values("employee_id"))
        | Q(id__in=ClockEvent.objects.filter(at__range=instants).values("employee_id"))
        | Q(id__in=corrections.values("employee_id"))
    )
    return list(employees.order_by("employee_number"))


def iterate_month(month: date) -> Iterator[tuple[Employee, list[AttendanceDay]]]:
    end = get_month_end(month)
    employees = list_timesheet_employees(start=month, end=end)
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


@dataclass(frozen=True, kw_only=True)
class TimesheetOverview:
    totals: list[EmployeeTotals]
    missing_clock_outs: list[tuple[Employee, WorkSession]]  # Those without a pending correction.
    pending_corrections: list[AttendanceCorrection]
    pending_leave_requests: list[LeaveRequest]
    # The first date of the month for which a queued clock event can still arrive.
    first_unsettled_date: date | None

    @property
    def is_final(self) -> bool:
        return not (
            self.missing_clock_outs
            or self.pending_corrections
            or self.pending_leave_requests
            or self.first_unsettled_date
        )


def load_timesheet_overview(month: date) -> TimesheetOverview:
    end = get_month_end(month)
    oldest_accepted_at = timezone.now() - MAX_QUEUED_AGE
    first_unsettled_date = max(month, get_local_date(oldest_accepted_at))
    corrections = list_pending_corrections().filter(date__range=(month, end))
    pending_corrections = list(corrections.select_related("employee").order_by("date"))
    corrected_dates = {(item.employee_id, item.date) for item in pending_corrections}
    totals, missing_clock_outs = [], []
    for employee, days in iterate_month(month):
        totals.append(sum_days(employee, days))
        for day in days:
            if (employee.id, day.date) not in corrected_dates:
                missing_clock_outs += [
                    (employee, item) for item in day.work_sessions if item.is_stale
                ]
            # The "out" of a night shift belongs to the previous date.
            if day.shifts and day.shifts[-1].end_at >= oldest_accepted_at:
                first_unsettled_date = min(first_unsettled_date, day.date)
    leave = list_charged_requests(start=month, end=end).filter(status=LeaveStatus.PENDING)
    return TimesheetOverview(
        totals=totals,
        missing_clock_outs=missing_clock_outs,
        pending_corrections=pending_corrections,
        pending_leave_requests=list(
            leave.select_related("employee", "leave_type").order_by("start")
        ),
        first_unsettled_date=first_unsettled_date if first_unsettled_date <= end else None,
    )
