"""HR's changes to balances: setting figures and carrying days forward."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from simple_history.utils import bulk_create_with_history, bulk_update_with_history

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.leave.balances import Balance, load_balances
from rakan.leave.locks import acquire_exclusive_leave_lock
from rakan.leave.models import LeaveBalance, LeaveType
from rakan.leave.notifications import publish_balance_change

BATCH_SIZE = 500

# (employee id, leave type id, year)
BalanceKey = tuple[UUID, UUID, int]
Figures = dict[str, Decimal | None]


def write_figures(
    figures_by_key: dict[BalanceKey, Figures], *, actor: Employee | None, change_reason: str
) -> None:
    """Create or update LeaveBalance rows with their history. The caller holds the leave lock."""
    stored_rows = LeaveBalance.objects.filter(
        employee_id__in={employee_id for employee_id, _, _ in figures_by_key},
        year__in={year for _, _, year in figures_by_key},
    )
    stored_by_key = {(row.employee_id, row.leave_type_id, row.year): row for row in stored_rows}
    new_rows, changed_rows = [], []
    for key, figures in figures_by_key.items():
        row = stored_by_key.get(key)
        if row is None:
            employee_id, leave_type_id, year = key
            new_rows.append(
                LeaveBalance(
                    employee_id=employee_id, leave_type_id=leave_type_id, year=year, **figures
                )
            )
        elif any(getattr(row, name) != value for name, value in figures.items()):
            for name, value in figures.items():
                setattr(row, name, value)
            changed_rows.append(row)

    bulk_create_with_history(
        new_rows,
        LeaveBalance,
        batch_size=BATCH_SIZE,
        default_user=actor,
        default_change_reason=change_reason,
    )
    bulk_update_with_history(
        changed_rows,
        LeaveBalance,
        ["entitled", "opening_taken", "carried_in"],
        batch_size=BATCH_SIZE,
        default_user=actor,
        default_change_reason=change_reason,
    )
    publish_balance_change(employee_ids={row.employee_id for row in new_rows + changed_rows})


@dataclass(frozen=True, kw_only=True)
class BalanceEntry:
    employee_id: UUID
    leave_type_id: UUID
    year: int
    # None inherits the entitlement of an earlier year or of the type.
    entitled: Decimal | None
    # None keeps the stored figure.
    opening_taken: Decimal | None = None


@transaction.atomic
def set_leave_balances(
    *, entries: Iterable[BalanceEntry], actor: Employee | None, change_reason: str = ""
) -> None:
    """Store each entry's figures and leave carried days as they are."""
    acquire_exclusive_leave_lock()
    figures_by_key: dict[BalanceKey, Figures] = {}
    for entry in entries:
        figures: Figures = {"entitled": entry.entitled}
        if entry.opening_taken is not None:
            figures["opening_taken"] = entry.opening_taken
        figures_by_key[entry.employee_id, entry.leave_type_id, entry.year] = figures
    write_figures(figures_by_key, actor=actor, change_reason=change_reason)


@dataclass(frozen=True)
class CarryForward:
    """What carrying forward does to one `balance` of the old year."""

    balance: Balance

    @property
    def unused_days(self) -> Decimal:
        """Includes the days of an earlier run, which this run replaces."""
        return max(self.balance.remaining + self.balance.carried_out, Decimal(0))

    @property
    def carried_days(self) -> Decimal:
        return min(self.unused_days, self.balance.leave_type.carry_forward_cap)

    @property
    def forfeited_days(self) -> Decimal:
        return self.unused_days - self.carried_days


def list_employees_with_known_balance(*, year: int, leave_type: LeaveType) -> QuerySet[Employee]:
    """Leave out those entered after `year` without HR's figures: all their days would look unused."""
    stored_balances = LeaveBalance.objects.filter(year=year, leave_type=leave_type)
    return list_active_employees().filter(
        Q(join_date__isnull=True) | Q(join_date__lte=date(year, 12, 31)),
        Q(created_at__year__lte=year) | Q(id__in=stored_balances.values("employee_id")),
    )


def plan_carry_forward(*, year: int) -> list[CarryForward]:
    """List the balances of `year` from which days move, or moved in an earlier run."""
    carried_type_ids = LeaveBalance.objects.filter(year=year + 1, carried_in__gt=0).values(
        "leave_type_id"
    )
    leave_types = LeaveType.objects.filter(is_active=True).filter(
        Q(carry_forward_cap__gt=0) | Q(id__in=carried_type_ids)
    )
    plan = [
        CarryForward(balance)
        for leave_type in leave_types
        for balance in load_balances(
            employees=list_employees_with_known_balance(year=year, leave_type=leave_type),
            year=year,
            leave_type=leave_type,
        )
    ]
    return sorted(
        (item for item in plan if item.carried_days or item.balance.carried_out),
        key=lambda item: item.balance.employee.name,
    )


@transaction.atomic
def carry_forward_leave(*, year: int, actor: Employee | None) -> list[CarryForward]:
    """Move unused days from `year` to the next, replacing the result of an earlier run."""
    acquire_exclusive_leave_lock()
    plan = plan_carry_forward(year=year)
    write_figures(
        {
            (item.balance.employee.id, item.balance.leave_type.id, year + 1): {
                "carried_in": item.carried_days
            }
            for item in plan
        },
        actor=actor,
        change_reason=f"Carried forward from {year}",
    )
    return plan
