"""Converts between instants and the dates and times of the company time zone."""

from calendar import monthrange
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache

from django.utils import timezone

ONE_MINUTE = timedelta(minutes=1)
ONE_DAY = timedelta(days=1)


def convert_to_instant(day: date, local_time: time = time.min) -> datetime:
    """Return UTC, so that a difference of two results is elapsed time in every time zone."""
    return datetime.combine(day, local_time, timezone.get_default_timezone()).astimezone(UTC)


def convert_to_local(instant: datetime) -> datetime:
    return instant.astimezone(timezone.get_default_timezone())


def get_local_date(instant: datetime) -> date:
    return convert_to_local(instant).date()


def format_local_time(instant: datetime) -> str:
    return f"{convert_to_local(instant):%H:%M}"


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


# A roster repeats a few periods for thousands of employees.
@lru_cache(maxsize=4096)
def compute_shift_period(day: date, start: time, end: time) -> tuple[datetime, datetime]:
    end_date = day + ONE_DAY if end < start else day
    return convert_to_instant(day, start), convert_to_instant(end_date, end)


def get_month_end(day: date) -> date:
    return day.replace(day=monthrange(day.year, day.month)[1])
