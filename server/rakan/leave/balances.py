"""Derives balances from HR's figures and the requests. `taken` and `pending` are never stored."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

from rakan.accounts.models import Employee
from rakan.leave.models import LeaveType

MONTHS_PER_YEAR = 12

# One row for each employee and type. GET /home runs this on every call, and compiling the
# equivalent ORM subqueries costs several times more than executing them.
BALANCE_QUERY = """
    SELECT leave_type.*,
           owner.id AS employee_id,
           COALESCE(past.annual_days, leave_type.annual_days) AS year_annual_days,
           COALESCE(past.is_prorated, leave_type.is_prorated) AS is_year_prorated,
           this_year.entitled AS stored_entitled,
           COALESCE(this_year.opening_taken, 0) AS opening_taken,
           COALESCE(this_year.carried_in, 0) AS carried_in,
           COALESCE(next_year.carried_in, 0) AS carried_out,
           earlier.year AS earlier_year,
           earlier.entitled AS earlier_entitled,
           COALESCE(charged.approved, 0) AS approved_days,
           COALESCE(charged.pending, 0) AS pending_days
    FROM UNNEST(%(employee_ids)s::uuid[]) AS owner (id)
    CROSS JOIN (
        SELECT * FROM leave_leavetype
        WHERE COALESCE(id = %(leave_type_id)s::uuid, is_active)
        ORDER BY position, name_en
        LIMIT %(type_count)s
    ) AS leave_type
    LEFT JOIN LATERAL (
        SELECT annual_days, is_prorated FROM leave_pastentitlement
        WHERE leave_type_id = leave_type.id AND last_year >= %(year)s
        ORDER BY last_year
        LIMIT 1
    ) AS past ON TRUE
    LEFT JOIN leave_leavebalance AS this_year
        ON (this_year.employee_id, this_year.leave_type_id, this_year.year)
            = (owner.id, leave_type.id, %(year)s)
    LEFT JOIN leave_leavebalance AS next_year
        ON (next_year.employee_id, next_year.leave_type_id, next_year.year)
            = (owner.id, leave_type.id, %(year)s + 1)
    LEFT JOIN LATERAL (
        SELECT year, entitled FROM leave_leavebalance
        WHERE employee_id = owner.id AND leave_type_id = leave_type.id
            AND year < %(year)s AND entitled IS NOT NULL
        ORDER BY year DESC
        LIMIT 1
    ) AS earlier ON TRUE
    CROSS JOIN LATERAL (
        SELECT SUM(days) FILTER (WHERE status = 'approved') AS approved,
               SUM(days) FILTER (WHERE status = 'pending') AS pending
        FROM (
            SELECT status,
                   CASE WHEN start < %(first_date)s THEN next_year_days
                        ELSE days - next_year_days END AS days
            FROM leave_leaverequest
            WHERE employee_id = owner.id AND leave_type_id = leave_type.id
                AND "end" >= %(first_date)s AND start <= %(last_date)s
        ) AS request
    ) AS charged
    ORDER BY leave_type.position, leave_type.name_en
"""


@dataclass(frozen=True, kw_only=True)
class Balance:
    employee: Employee
    leave_type: LeaveType
    year: int
    # The entitlement of the year itself, without carried days.
    base_entitled: Decimal
    carried_in: Decimal
    carried_out: Decimal
    taken: Decimal
    pending: Decimal

    @property
    def entitled(self) -> Decimal:
        return self.base_entitled + self.carried_in - self.carried_out

    @property
    def remaining(self) -> Decimal:
        return self.entitled - self.taken - self.pending


def count_service_months(*, join_date: date | None, year: int) -> int:
    """Return the whole months of `year` from `join_date` to 31 December."""
    if join_date is None or join_date.year < year:
        return MONTHS_PER_YEAR
    if join_date.year > year:
        return 0
    return MONTHS_PER_YEAR - join_date.month + (1 if join_date.day == 1 else 0)


def derive_entitlement(
    *,
    annual_days: Decimal,
    join_date: date | None,
    year: int,
    earlier_year: int | None,
    earlier_entitled: Decimal | None,
) -> Decimal:
    """Return the entitlement of a `year` for which HR has set none.

    `join_date` is None for a type that is not pro-rated.
    """

    def count_months(entitlement_year: int) -> int:
        return count_service_months(join_date=join_date, year=entitlement_year)

    if earlier_year is None or earlier_entitled is None:
        full_year_days = annual_days
    elif count_months(earlier_year) < MONTHS_PER_YEAR:
        # A joiner's first figure covers part of a year, so it is only a lower bound.
        full_year_days = max(earlier_entitled, annual_days)
    else:
        full_year_days = earlier_entitled

    if count_months(year) == MONTHS_PER_YEAR:
        return full_year_days
    return (full_year_days * count_months(year) / MONTHS_PER_YEAR).quantize(1, ROUND_HALF_UP)


def create_balance(row: Any, *, employee: Employee, year: int) -> Balance:
    """`row` is a LeaveType with the additional columns of BALANCE_QUERY."""
    base_entitled = row.stored_entitled
    if base_entitled is None:
        base_entitled = derive_entitlement(
            annual_days=row.year_annual_days,
            join_date=employee.join_date if row.is_year_prorated else None,
            year=year,
            earlier_year=row.earlier_year,
            earlier_entitled=row.earlier_entitled,
        )
    return Balance(
        employee=employee,
        leave_type=row,
        year=year,
        base_entitled=base_entitled,
        carried_in=row.carried_in,
        carried_out=row.carried_out,
        taken=row.opening_taken + row.approved_days,
        pending=row.pending_days,
    )


def load_balances(
    *,
    employees: Iterable[Employee],
    year: int,
    leave_type: LeaveType | None = None,
    type_count: int | None = None,
) -> list[Balance]:
    """Load balances in one query, in HR's order of types.

    Returns those of `leave_type`, otherwise of the first `type_count` (by default all) active types.
    """
    employees_by_id: dict[UUID, Employee] = {employee.id: employee for employee in employees}
    rows: Iterable[Any] = LeaveType.objects.raw(
        BALANCE_QUERY,
        {
            "employee_ids": list(employees_by_id),
            "leave_type_id": leave_type and leave_type.id,
            "type_count": type_count,
            "year": year,
            "first_date": date(year, 1, 1),
            "last_date": date(year, 12, 31),
        },
    )
    return [
        create_balance(row, employee=employees_by_id[row.employee_id], year=year) for row in rows
    ]


def get_balance(*, employee: Employee, leave_type: LeaveType, year: int) -> Balance:
    [balance] = load_balances(employees=[employee], year=year, leave_type=leave_type)
    return balance


@dataclass(frozen=True, kw_only=True)
class Charge:
    """The days of a request that fall in one year, and that year's current balance."""

    days: Decimal
    balance: Balance


def load_charges(
    days_by_year: dict[int, Decimal], *, employee: Employee, leave_type: LeaveType
) -> list[Charge]:
    return [
        Charge(days=days, balance=get_balance(employee=employee, leave_type=leave_type, year=year))
        for year, days in days_by_year.items()
    ]
