"""What the employee form and the import share when a home site or weekend days change."""

from datetime import date, timedelta
from typing import NamedTuple

from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.placements import BEGINNING, PlacementHistory
from rakan.backoffice.audit.values import format_date, format_weekend, load_site_names


class PlacementRow(NamedTuple):
    period: str
    site_name: str
    weekend: str


def get_default_effective_date(employee: Employee) -> date:
    """Return today, or BEGINNING on the day that `employee` was entered: that change is a correction."""
    today = timezone.localdate()
    is_new = timezone.localdate(employee.created_at) == today and not employee.earlier_placements
    return BEGINNING if is_new else today


def describe_effective_date(effective_date: date) -> str:
    return "for all dates" if effective_date == BEGINNING else f"from {format_date(effective_date)}"


def describe_period(start: date, next_start: date | None) -> str:
    if next_start is None:
        return "All dates" if start == BEGINNING else f"From {format_date(start)}"
    end = format_date(next_start - timedelta(days=1))
    return f"Until {end}" if start == BEGINNING else f"{format_date(start)} to {end}"


def list_placement_rows(history: PlacementHistory) -> list[PlacementRow]:
    """Return a row for each period, the latest first."""
    site_names = load_site_names()
    starts, placements = zip(*history.placements_by_start.items(), strict=True)
    rows = [
        PlacementRow(
            describe_period(start, next_start),
            site_names[placement.site_id],
            format_weekend(placement.weekend_days),
        )
        for start, next_start, placement in zip(
            starts, [*starts[1:], None], placements, strict=True
        )
    ]
    return rows[::-1]
