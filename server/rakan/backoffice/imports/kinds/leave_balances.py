from collections.abc import Sequence
from dataclasses import astuple
from decimal import Decimal
from functools import cache

from rakan.accounts.models import Employee
from rakan.backoffice.imports.cells import (
    create_cell_error,
    parse_decimal,
    parse_integer,
)
from rakan.backoffice.imports.dates import MAX_YEAR
from rakan.backoffice.imports.importer import Column, Importer, ParsedRow, assign_values
from rakan.backoffice.imports.kinds.employee_columns import create_owner_column
from rakan.backoffice.imports.tables import normalize_label
from rakan.leave.balance_services import BalanceEntry, set_leave_balances
from rakan.leave.models import LeaveBalance, LeaveType, validate_day_count

MIN_BALANCE_YEAR = 2000


def parse_year(text: str) -> int:
    year = parse_integer(text)
    if not MIN_BALANCE_YEAR <= year <= MAX_YEAR:
        raise create_cell_error(text, f"is not a year from {MIN_BALANCE_YEAR} to {MAX_YEAR}")
    return year


def parse_day_count(text: str) -> Decimal:
    day_count = parse_decimal(text)
    validate_day_count(day_count)
    return day_count


def shorten_type_name(name: str) -> str:
    return normalize_label(name).removeprefix("cuti").removesuffix("leave")


def match_leave_type(text: str, leave_types: Sequence[LeaveType]) -> LeaveType:
    """Match a name in any language, with or without the word `leave` or `cuti`."""
    matches = [item for item in leave_types if item.name_en.casefold() == text.casefold()] or [
        item
        for item in leave_types
        for name in {shorten_type_name(name) for name in astuple(item.names)}
        if name == shorten_type_name(text)
    ]
    if len(matches) != 1:
        names = ", ".join(item.name_en for item in leave_types)
        raise create_cell_error(text, f"is not one of: {names}")
    return matches[0]


class LeaveBalanceImporter(Importer):
    kind = "leave_balances"
    title = "Leave balances"
    description = "Each person's entitlement, and the days they took before Rakan."
    icon = "beach_access"
    result_url_name = "admin:leave_leavebalance_changelist"

    def __init__(self) -> None:
        super().__init__()
        self.entries: list[BalanceEntry] = []

    def get_columns(self, header: Sequence[str]) -> list[Column]:
        leave_types = list(LeaveType.objects.all())
        return [
            create_owner_column(),
            Column(
                "leave_type",
                cache(lambda text: match_leave_type(text, leave_types)),
                "Annual",
                "The name of a leave type, in any of its languages.",
                is_required=True,
                aliases=("type", "jenis cuti"),
            ),
            Column("year", parse_year, "2027", "The calendar year.", is_required=True),
            Column(
                "entitled",
                parse_day_count,
                "14",
                "Whole or half days for the year, without days carried forward in Rakan.",
                is_required=True,
                aliases=("entitlement", "days entitled"),
            ),
            Column(
                "taken",
                parse_day_count,
                "2.5",
                "Days taken outside Rakan. Requests in Rakan are added to them.",
                aliases=("days taken", "used"),
            ),
        ]

    def plan_changes(self, rows: list[ParsedRow]) -> None:
        stored_balances = {
            (balance.employee_id, balance.leave_type_id, balance.year): balance
            for balance in LeaveBalance.objects.filter(
                year__in={row.values["year"] for row in rows}
            )
        }
        for row in rows:
            employee, leave_type = row.values["employee_number"], row.values["leave_type"]
            year = row.values["year"]
            key = (employee.id, leave_type.id, year)
            if not self.check_unique(row, "leave_type", key, "employee, leave type and year"):
                continue
            figures = {"entitled": row.values["entitled"]}
            if "taken" in row.values:
                figures["opening_taken"] = row.values["taken"]
            if self.add_change(
                row.number,
                label=f"{employee}, {leave_type} {year}",
                is_new=key not in stored_balances,
                fields=assign_values(stored_balances.get(key) or LeaveBalance(), figures),
            ):
                self.entries.append(
                    BalanceEntry(
                        employee_id=employee.id, leave_type_id=leave_type.id, year=year, **figures
                    )
                )

    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        set_leave_balances(entries=self.entries, actor=actor, change_reason=change_reason)
