"""Every write to shifts: validated as a batch, audited, and announced once to each employee."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from simple_history.utils import bulk_create_with_history, bulk_update_with_history

from rakan.accounts.models import Employee
from rakan.attendance import messages
from rakan.attendance.company_time import ONE_DAY, compute_shift_period
from rakan.attendance.models import Shift
from rakan.attendance.records import iterate_employee_days
from rakan.core.errors import ConflictError
from rakan.core.localization import localize_date
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

WRITE_BATCH_SIZE = 2000
EDITABLE_FIELDS = ["date", "start", "end", "site"]


@dataclass(frozen=True, kw_only=True)
class ShiftConflict:
    index: int  # Of `shift` in the checked sequence.
    shift: Shift
    code: str  # shift_times_equal, shift_overlaps or employee_inactive.
    message: str


def describe_times(shift: Shift) -> str:
    return f"{shift.start:%H:%M} to {shift.end:%H:%M}"


def check_overlap(shift: Shift, other_shift: Shift) -> bool:
    start_at, end_at = compute_shift_period(shift.date, shift.start, shift.end)
    other_start_at, other_end_at = compute_shift_period(
        other_shift.date, other_shift.start, other_shift.end
    )
    return start_at < other_end_at and other_start_at < end_at


def list_neighbouring_shifts(shifts: Sequence[Shift]) -> QuerySet[Shift]:
    """Return the stored shifts that can overlap one of `shifts`."""
    if not shifts:
        return Shift.objects.none()
    dates = [shift.date for shift in shifts]
    return Shift.objects.filter(
        employee_id__in={shift.employee_id for shift in shifts},
        date__range=(min(dates) - ONE_DAY, max(dates) + ONE_DAY),
    )


def find_shift_conflicts(shifts: Sequence[Shift]) -> list[ShiftConflict]:
    """Check new and edited `shifts` against the stored shifts and the earlier valid ones."""
    shift_ids = {shift.id for shift in shifts}
    accepted: defaultdict[tuple[UUID, date], list[Shift]] = defaultdict(list)
    for stored_shift in list_neighbouring_shifts(shifts):
        if stored_shift.id not in shift_ids:
            accepted[stored_shift.employee_id, stored_shift.date].append(stored_shift)
    employees = Employee.objects.filter(id__in={shift.employee_id for shift in shifts})
    inactive_ids = set(employees.filter(is_active=False).values_list("id", flat=True))
    today = timezone.localdate()

    def find_problem(shift: Shift) -> tuple[str, str] | None:
        if shift.start == shift.end:
            return "shift_times_equal", "The start and end are the same time"
        if shift.employee_id in inactive_ids and shift.date >= today:
            return "employee_inactive", "The employee is deactivated"
        for day in (shift.date, shift.date - ONE_DAY, shift.date + ONE_DAY):
            for other in accepted.get((shift.employee_id, day), ()):
                if check_overlap(shift, other):
                    message = f"Overlaps the shift of {day:%d/%m/%Y}, {describe_times(other)}"
                    return "shift_overlaps", message
        return None

    conflicts = []
    for index, shift in enumerate(shifts):
        if problem := find_problem(shift):
            code, message = problem
            conflicts.append(ShiftConflict(index=index, shift=shift, code=code, message=message))
        else:
            accepted[shift.employee_id, shift.date].append(shift)
    return conflicts


def lock_employees(employee_ids: Iterable[UUID]) -> dict[UUID, Employee]:
    """Take the lock of accounts.lock_employee on each row, in id order to prevent a deadlock."""
    employees = Employee.objects.select_for_update(no_key=True).filter(id__in=set(employee_ids))
    return {employee.id: employee for employee in employees.order_by("id")}


def publish_shift_change(employee_ids: Iterable[UUID]) -> None:
    publish_record_change(
        target_type=TargetType.SHIFT, target_id=None, employee_ids=set(employee_ids)
    )


def announce_roster_change(shifts: Iterable[Shift], employees: dict[UUID, Employee]) -> None:
    """Notify each employee once, of the changed dates from today on."""
    today = timezone.localdate()
    dates_by_employee = defaultdict(list)
    for shift in shifts:
        if shift.date >= today:
            dates_by_employee[shift.employee_id].append(shift.date)
    recipients_by_range = defaultdict(list)
    for employee_id, dates in dates_by_employee.items():
        recipients_by_range[min(dates), max(dates)].append(employees[employee_id])
    for (start, end), recipients in recipients_by_range.items():
        body = messages.ROSTER_DATE_BODY if start == end else messages.ROSTER_RANGE_BODY
        notify_employees(
            recipients=recipients,
            kind=NotificationKind.REMINDER,
            title=messages.ROSTER_CHANGED_TITLE,
            body=body.format(start=localize_date(start), end=localize_date(end)),
            target_type=TargetType.SHIFT,
            target_id=None,
        )
    publish_shift_change(employees)


def get_editable_values(shift: Shift) -> tuple[object, ...]:
    return shift.date, shift.start, shift.end, shift.site_id


@transaction.atomic
def save_shifts(*, shifts: Sequence[Shift], actor: Employee | None, change_reason: str) -> None:
    """Create or update all of `shifts`, or none. A stored shift keeps its employee."""
    employees = lock_employees(shift.employee_id for shift in shifts)
    if conflicts := find_shift_conflicts(shifts):
        conflict = conflicts[0]
        name = employees[conflict.shift.employee_id].name
        raise ConflictError(conflict.code, f"{name}: {conflict.message}")
    new_shifts = [shift for shift in shifts if shift._state.adding]
    stored = Shift.objects.in_bulk([shift.id for shift in shifts if not shift._state.adding])
    edited_shifts = [
        shift
        for shift in shifts
        if shift.id in stored
        and get_editable_values(shift) != get_editable_values(stored[shift.id])
    ]
    options = {
        "batch_size": WRITE_BATCH_SIZE,
        "default_user": actor,
        "default_change_reason": change_reason,
    }
    bulk_update_with_history(edited_shifts, Shift, EDITABLE_FIELDS, **options)
    bulk_create_with_history(new_shifts, Shift, **options)
    previous_versions = [stored[shift.id] for shift in edited_shifts]
    announce_roster_change([*new_shifts, *edited_shifts, *previous_versions], employees)


def list_unworked_shifts(shifts: QuerySet[Shift]) -> list[Shift]:
    """Return those of `shifts` that no work session covers."""
    latest_worked_date = timezone.localdate() + ONE_DAY
    started_shifts = [shift for shift in shifts if shift.date <= latest_worked_date]
    worked_ids: set[UUID] = set()
    if started_shifts:
        dates = [shift.date for shift in started_shifts]
        employees = Employee.objects.filter(id__in={shift.employee_id for shift in started_shifts})
        for _, days in iterate_employee_days(list(employees), start=min(dates), end=max(dates)):
            worked_ids.update(shift.id for day in days for shift in day.last_sessions_by_shift)
    return [shift for shift in shifts if shift.id not in worked_ids]


@transaction.atomic
def remove_shifts(*, shifts: QuerySet[Shift], actor: Employee | None, change_reason: str) -> int:
    """Delete those of `shifts` that nobody has clocked in for, and return their count."""
    employees = lock_employees(shifts.values_list("employee_id", flat=True))
    removed_shifts = list_unworked_shifts(shifts.filter(employee_id__in=employees))
    for shift in removed_shifts:
        # django-simple-history documents these attributes and has no bulk deletion.
        vars(shift).update(_history_user=actor, _change_reason=change_reason)
        shift.delete()
    announce_roster_change(removed_shifts, employees)
    return len(removed_shifts)


def list_future_shifts(employee: Employee) -> QuerySet[Shift]:
    now = timezone.localtime()
    return employee.shifts.filter(Q(date__gt=now.date()) | Q(date=now.date(), start__gt=now.time()))


@transaction.atomic
def set_excuse_reason(*, shifts: QuerySet[Shift], reason: str, actor: Employee) -> int:
    """Excuse `shifts`, or withdraw the excuse when `reason` is empty. Return the changed count."""
    changed_shifts = list(shifts.exclude(excuse_reason=reason).select_for_update(of=("self",)))
    for shift in changed_shifts:
        shift.excuse_reason = reason
    bulk_update_with_history(
        changed_shifts,
        Shift,
        ["excuse_reason"],
        batch_size=WRITE_BATCH_SIZE,
        default_user=actor,
        default_change_reason="Excused" if reason else "Excuse withdrawn",
    )
    publish_shift_change(shift.employee_id for shift in changed_shifts)
    return len(changed_shifts)
