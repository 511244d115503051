"""Applies the `site`, `weekend_days` and `applies_from` cells of an employee import."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.accounts.placements import BEGINNING
from rakan.backoffice.audit.values import FieldChange, format_weekend, load_site_names
from rakan.backoffice.employees.placements import (
    describe_effective_date,
    get_default_effective_date,
)

FIELD_LABELS = {"site_id": "Home site", "weekend_days": "Weekend days"}


class PlacementPlanner:
    def __init__(self) -> None:
        self.site_names = load_site_names()
        self.undated_change_count = 0

    def consume_cells(self, employee: Employee, cells: dict[str, Any]) -> list[FieldChange]:
        """Move the placement's `cells` into the history of `employee`, and describe what differs.

        With `applies_from`, a value that equals the latest one applies too, which backdates it. A
        new employee has no history, so their `site` and `weekend_days` stay in `cells`.
        """
        applies_from = cells.pop("applies_from", None)
        if employee._state.adding:
            return []
        site = cells.pop("site", None)
        values = {"site_id": site and site.id, "weekend_days": cells.pop("weekend_days", None)}
        effective_date = applies_from or get_default_effective_date(employee)
        changes = []
        for name, value in values.items():
            if value is None or (not applies_from and value == getattr(employee, name)):
                continue
            old_history = employee.get_placement_history()
            history = old_history.apply_values({name: value}, effective_date=effective_date)
            if first_date := history.find_first_difference(old_history):
                employee.set_placement_history(history)
                old_value = getattr(old_history.get_placement(first_date), name)
                changes.append(
                    FieldChange(
                        FIELD_LABELS[name],
                        self.format_value(name, old_value),
                        f"{self.format_value(name, value)} {describe_effective_date(effective_date)}",
                    )
                )
        if changes and not applies_from and effective_date != BEGINNING:
            self.undated_change_count += 1
        return changes

    def format_value(self, field_name: str, value: Any) -> str:
        return self.site_names[value] if field_name == "site_id" else format_weekend(value)

    def list_warnings(self) -> list[str]:
        count = self.undated_change_count
        if not count:
            return []
        return [
            f"The home site or weekend days of {count:,} {'person' if count == 1 else 'people'} "
            "change from today, and earlier dates stay as they are. For another date, add the column "
            "applies_from. Write “beginning” in it to correct a mistake for all dates."
        ]
