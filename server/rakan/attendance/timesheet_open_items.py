"""What can still change a month's timesheet."""

from dataclasses import dataclass
from datetime import date, datetime

from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.attendance.clocking import MAX_QUEUED_AGE
from rakan.attendance.company_time import (
    ONE_DAY,
    compute_shift_period,
    get_local_date,
    get_month_end,
)
from rakan.attendance.models import AttendanceCorrection, Shift
from rakan.attendance.records import iterate_employee_records
from rakan.attendance.selectors import list_pending_corrections
from rakan.attendance.timesheet import list_timesheet_employees
from rakan.attendance.work_sessions import WorkSession
from rakan.leave.models import LeaveRequest, LeaveStatus
from rakan.leave.selectors import list_charged_requests


@dataclass(frozen=True, kw_only=True)
class OpenItems:
    missing_clock_outs: list[tuple[Employee, WorkSession]]  # Those without a pending correction.
    pending_corrections: list[AttendanceCorrection]
    pending_leave_requests: list[LeaveRequest]
    first_unsettled_date: date | None

    @property
    def is_final(self) -> bool:
        return not (
            self.missing_clock_outs
            or self.pending_corrections
            or self.pending_leave_requests
            or self.first_unsettled_date
        )


def find_first_unsettled_date(*, start: date, end: date, now: datetime) -> date | None:
    """Return the first date from `start` to `end` for which a queued event can still arrive."""
    oldest_accepted_at = now - MAX_QUEUED_AGE
    first_date = get_local_date(oldest_accepted_at)
    # The "out" of a night shift belongs to the previous date.
    previous_date = first_date - ONE_DAY
    shift_times = Shift.objects.filter(date=previous_date).values_list("start", "end").distinct()
    shift_periods = (compute_shift_period(previous_date, *times) for times in shift_times)
    if any(end_at >= oldest_accepted_at for _, end_at in shift_periods):
        first_date = previous_date
    return max(start, first_date) if first_date <= end else None


def list_stale_sessions(
    *, start: date, end: date, now: datetime
) -> list[tuple[Employee, WorkSession]]:
    employees = list(list_timesheet_employees(start=start, end=end))
    return [
        (employee, session)
        for employee, records in iterate_employee_records(employees, start=start, end=end)
        for session in records.build_work_sessions(now)
        if session.is_stale and not session.is_replaced and start <= session.date <= end
    ]


def load_open_items(month: date) -> OpenItems:
    """Check the month that starts on `month`. The cost grows with the company's work sessions."""
    now, end = timezone.now(), get_month_end(month)
    corrections = list_pending_corrections().filter(date__range=(month, end))
    pending_corrections = list(corrections.select_related("employee").order_by("date"))
    corrected_dates = {(item.employee_id, item.date) for item in pending_corrections}
    leave = list_charged_requests(start=month, end=end).filter(status=LeaveStatus.PENDING)
    return OpenItems(
        missing_clock_outs=[
            (employee, session)
            for employee, session in list_stale_sessions(start=month, end=end, now=now)
            if (employee.id, session.date) not in corrected_dates
        ],
        pending_corrections=pending_corrections,
        pending_leave_requests=list(
            leave.select_related("employee", "leave_type").order_by("start")
        ),
        first_unsettled_date=find_first_unsettled_date(start=month, end=end, now=now),
    )
