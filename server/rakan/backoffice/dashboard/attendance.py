"""Today's attendance and the chart of recent days."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

from django.utils import timezone

from rakan.accounts.selectors import list_active_employees
from rakan.attendance.team import TeamState, count_states_by_date

FULL_CHART_DAY_COUNT = 30
# Each bar computes a day of every employee, so a large company's chart opens on fewer bars.
SHORT_CHART_DAY_COUNT = 7
MAX_FULL_CHART_EMPLOYEE_COUNT = 1000


class Series(NamedTuple):
    label: str
    tone: str
    states: tuple[TeamState, ...]


# From the bottom of a bar to its top.
CHART_SERIES = (
    Series("On time", "success", (TeamState.ON_TIME,)),
    Series("Late", "warning", (TeamState.LATE,)),
    Series("Absent or not in", "danger", (TeamState.ABSENT, TeamState.NOT_IN)),
    Series("On leave", "info", (TeamState.ON_LEAVE,)),
)
TODAY_SERIES = (
    Series("On time", "success", (TeamState.ON_TIME,)),
    Series("Late", "warning", (TeamState.LATE,)),
    Series("Not in yet", "danger", (TeamState.NOT_IN,)),
    Series("On leave", "info", (TeamState.ON_LEAVE,)),
    Series("Starting later", "neutral", (TeamState.UPCOMING,)),
)


class SeriesCount(NamedTuple):
    series: Series
    employee_count: int


class ChartDay(NamedTuple):
    date: date
    counts: list[SeriesCount]


@dataclass(frozen=True, kw_only=True)
class AttendanceOverview:
    today: list[SeriesCount]
    chart_days: list[ChartDay]

    @property
    def is_full_chart(self) -> bool:
        return len(self.chart_days) == FULL_CHART_DAY_COUNT

    @property
    def max_day_total(self) -> int:
        return max(sum(item.employee_count for item in day.counts) for day in self.chart_days)


def count_series(counts: Counter[TeamState], series: tuple[Series, ...]) -> list[SeriesCount]:
    return [SeriesCount(item, sum(counts[state] for state in item.states)) for item in series]


def load_attendance_overview(*, requires_full_chart: bool = False) -> AttendanceOverview:
    is_full_chart = (
        requires_full_chart or list_active_employees().count() <= MAX_FULL_CHART_EMPLOYEE_COUNT
    )
    day_count = FULL_CHART_DAY_COUNT if is_full_chart else SHORT_CHART_DAY_COUNT
    today = timezone.localdate()
    dates = [today - timedelta(days=age) for age in reversed(range(day_count))]
    counts = count_states_by_date(start=dates[0], end=today)
    return AttendanceOverview(
        today=count_series(counts[today], TODAY_SERIES),
        chart_days=[ChartDay(day, count_series(counts[day], CHART_SERIES)) for day in dates],
    )
