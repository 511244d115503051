"""An employee's home site and weekend days over time. No database access."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from typing import Any, NamedTuple, TypedDict
from uuid import UUID

# The effective date of a correction, which applies to every date.
BEGINNING = date.min


class Placement(NamedTuple):
    site_id: UUID | None
    weekend_days: list[int]

    def get_changed_values(self, previous: "Placement") -> dict[str, Any]:
        """Return the values that differ from those of `previous`, by field name."""
        return {
            name: value
            for name, value in self._asdict().items()
            if value != getattr(previous, name)
        }


class EarlierPlacement(TypedDict):
    """An element of `Employee.earlier_placements`."""

    end: str  # The last date, in ISO format.
    site_id: str | None
    weekend_days: list[int]


def parse_placement(stored: EarlierPlacement) -> Placement:
    site_id = stored["site_id"]
    return Placement(UUID(site_id) if site_id else None, stored["weekend_days"])


@dataclass(frozen=True)
class PlacementHistory:
    # In date order, starting at BEGINNING. Consecutive placements differ.
    placements_by_start: dict[date, Placement]

    @classmethod
    def from_stored(cls, earlier: list[EarlierPlacement], latest: Placement) -> "PlacementHistory":
        later_starts = [date.fromisoformat(item["end"]) + timedelta(days=1) for item in earlier]
        placements = [*map(parse_placement, earlier), latest]
        return cls(dict(zip([BEGINNING, *later_starts], placements, strict=True)))

    def serialize_earlier_placements(self) -> list[EarlierPlacement]:
        return [
            EarlierPlacement(
                end=(next_start - timedelta(days=1)).isoformat(),
                site_id=str(placement.site_id) if placement.site_id else None,
                weekend_days=placement.weekend_days,
            )
            for (_, placement), (next_start, _) in pairwise(self.placements_by_start.items())
        ]

    def get_placement(self, day: date) -> Placement:
        latest_start = max(start for start in self.placements_by_start if start <= day)
        return self.placements_by_start[latest_start]

    def apply_values(self, values: dict[str, Any], *, effective_date: date) -> "PlacementHistory":
        """Set `values`, by Placement field name, from `effective_date` on.

        A field that is not in `values` keeps its history.
        """
        placements_by_start: dict[date, Placement] = {}
        previous = None
        for start in sorted({*self.placements_by_start, effective_date}):
            placement = self.get_placement(start)
            if start >= effective_date:
                placement = placement._replace(**values)
            if placement != previous:
                placements_by_start[start] = previous = placement
        return PlacementHistory(placements_by_start)

    def find_first_difference(self, other: "PlacementHistory") -> date | None:
        starts = sorted({*self.placements_by_start, *other.placements_by_start})
        return next(
            (start for start in starts if self.get_placement(start) != other.get_placement(start)),
            None,
        )
