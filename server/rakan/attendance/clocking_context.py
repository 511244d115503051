"""Locks an employee and reads what a new clock event depends on, in one query.

Separate queries would take a flagged clock-in over its budget of 8.
"""

import json
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet
from django.db.models.functions import JSONObject

from rakan.accounts.models import Employee, Role
from rakan.accounts.selectors import list_active_employees
from rakan.attendance.models import AttendanceCorrection, CorrectionStatus
from rakan.attendance.records import compute_session_range
from rakan.attendance.work_sessions import WorkPeriod
from rakan.core.compiled_queries import CompiledQuery
from rakan.leave.days import LeavePeriod, Portion, iterate_dates
from rakan.leave.selectors import list_approved_requests

Row = dict[str, str]


@dataclass(frozen=True, kw_only=True)
class ClockingContext:
    employee: Employee  # Has `name` and `manager_id` only.
    leave_portions: dict[date, Portion]
    corrections: list[WorkPeriod]  # Approved, in approval order.
    approvers: list[Employee]  # Those of routing.list_approvers, with `id` and `locale` only.


def build_row_array(queryset: QuerySet[Any], *field_names: str) -> ArraySubquery:
    return ArraySubquery(queryset.values(row=JSONObject(**{name: name for name in field_names})))


@CompiledQuery
def clocking_context_query(
    *, employee_id: UUID, start: date, end: date, since: datetime, until: datetime
) -> QuerySet[Any]:
    leave = list_approved_requests(start=start, end=end).filter(employee_id=employee_id)
    corrections = AttendanceCorrection.objects.filter(
        employee_id=employee_id, status=CorrectionStatus.APPROVED, start_at__range=(since, until)
    ).order_by("decided_at", "created_at")
    deciders = (
        list_active_employees()
        .filter(Q(id=OuterRef("manager_id")) | Q(role=Role.ADMIN))
        .exclude(id=employee_id)
    )
    employees: QuerySet[Any] = (
        Employee.objects.select_for_update(no_key=True, of=("self",))
        .filter(id=employee_id)
        .only("name", "manager_id")
        .annotate(
            leave_rows=build_row_array(leave, "start", "end", "half_day"),
            correction_rows=build_row_array(corrections, "id", "start_at", "end_at"),
            decider_rows=build_row_array(deciders, "id", "locale"),
        )
    )
    return employees


def parse_leave_portions(row: Row) -> dict[date, Portion]:
    start, end = date.fromisoformat(row["start"]), date.fromisoformat(row["end"])
    period = LeavePeriod(start=start, end=end, half_day=row["half_day"])
    return {day: period.get_portion(day) for day in iterate_dates(start, end)}


def parse_correction(row: Row) -> WorkPeriod:
    start_at, end_at = map(datetime.fromisoformat, (row["start_at"], row["end_at"]))
    return WorkPeriod(UUID(row["id"]), start_at, end_at, is_correction=True)


def lock_clocking_context(employee_id: UUID, *, start: date, end: date) -> ClockingContext:
    """Take the lock of accounts.lock_employee, for an event dated from `start` to `end`."""
    since, until = compute_session_range(start, end)
    [employee] = clocking_context_query.fetch_models(
        employee_id=employee_id, start=start, end=end, since=since, until=until
    )
    deciders = [
        Employee(id=UUID(row["id"]), locale=row["locale"])
        for row in map(json.loads, employee.decider_rows)
    ]
    return ClockingContext(
        employee=employee,
        leave_portions={
            day: portion
            for row in map(json.loads, employee.leave_rows)
            for day, portion in parse_leave_portions(row).items()
        },
        corrections=[parse_correction(row) for row in map(json.loads, employee.correction_rows)],
        approvers=[item for item in deciders if item.id == employee.manager_id] or deciders,
    )
