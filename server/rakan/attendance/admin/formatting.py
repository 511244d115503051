from datetime import datetime

from django.utils import dateformat

from rakan.attendance.company_time import convert_to_local
from rakan.attendance.days import AttendanceDay


def format_duration(minutes: int) -> str:
    return f"{minutes // 60}h {minutes % 60:02}m"


def format_instant(instant: datetime) -> str:
    return dateformat.format(convert_to_local(instant), "D j M Y, H:i")


def format_distance(distance_m: float) -> str:
    return f"{distance_m:.0f} m" if distance_m < 1000 else f"{distance_m / 1000:,.1f} km"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_day_total(day: AttendanceDay) -> str:
    return f"{format_duration(day.worked_minutes)} · {day.status.label}"
