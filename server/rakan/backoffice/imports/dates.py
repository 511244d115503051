"""Parsers for dates, months and times. Numeric dates are ISO or day first, never month first."""

import re
import unicodedata
from datetime import date, time, timedelta

from django.core.exceptions import ValidationError
from django.utils import timezone

from rakan.backoffice.imports.cells import create_cell_error

MIN_YEAR = 1900
MAX_YEAR = 2100
# A two-digit year is the latest such year up to this many years from now.
TWO_DIGIT_YEAR_HORIZON = 10
EXCEL_EPOCH = date(1899, 12, 30)

MONTH_NAMES = [
    "january januari", "february februari", "march mac", "april", "may mei", "june", "july julai",
    "august ogos", "september", "october oktober", "november", "december disember",
]  # fmt: skip

YEAR = r"(?P<year>\d{4}|\d{2})"
FULL_YEAR = r"(?P<year>\d{4})"
MONTH = r"(?P<month>\d{1,2}|[a-z]{3,9})"
MONTH_NUMBER = r"(?P<month>\d{1,2})"
MONTH_NAME = r"(?P<month>[a-z]{3,9})"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th|hb)?"
SEPARATOR = r"[-/., ]+"

DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        FULL_YEAR + SEPARATOR + MONTH + SEPARATOR + DAY,
        DAY + SEPARATOR + MONTH + SEPARATOR + YEAR,
        MONTH_NAME + SEPARATOR + DAY + SEPARATOR + FULL_YEAR,
        FULL_YEAR + r"年(?P<month>\d{1,2})月(?P<day>\d{1,2})日",
        FULL_YEAR + r"(?P<month>\d{2})(?P<day>\d{2})",
    )
]
MONTH_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        FULL_YEAR + SEPARATOR + MONTH,
        MONTH + SEPARATOR + FULL_YEAR,
        MONTH_NAME + SEPARATOR + YEAR,
        FULL_YEAR + r"(?P<month>\d{2})",
    )
]
DAY_FIRST_PATTERN = re.compile(DAY + SEPARATOR + MONTH_NUMBER + SEPARATOR + YEAR)
MONTH_FIRST_PATTERN = re.compile(MONTH_NUMBER + SEPARATOR + DAY + SEPARATOR + YEAR)
WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ")
MIDNIGHT_SUFFIX = re.compile(r"[ t](0?0:00(:00(\.0+)?)?|12:00(:00)? ?am)$")
TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.h]?(?P<minute>\d{2})(?::00)?)? ?(?:(?P<meridiem>[ap])\.?m\.?)?"
)


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()


def get_month_number(text: str) -> int:
    """Return 0, which no date accepts, when `text` names no month."""
    if text.isdecimal():
        return int(text)
    for month_number, names in enumerate(MONTH_NAMES, start=1):
        if any(name.startswith(text) for name in names.split()):
            return month_number
    return 0


def get_full_year(text: str) -> int:
    if len(text) == 4:
        return int(text)
    last_year = timezone.localdate().year + TWO_DIGIT_YEAR_HORIZON
    return last_year - (last_year - int(text)) % 100


def match_date(text: str, patterns: list[re.Pattern[str]]) -> date | None:
    for pattern in patterns:
        if match := pattern.fullmatch(text):
            year, month = get_full_year(match["year"]), get_month_number(match["month"])
            try:
                value = date(year, month, int(match.groupdict().get("day", 1)))
            except ValueError:
                return None
            return value if MIN_YEAR <= year <= MAX_YEAR else None
    return None


def strip_weekday_and_time(text: str) -> str:
    return MIDNIGHT_SUFFIX.sub("", WEEKDAY_PREFIX.sub("", normalize_text(text)))


def find_date(text: str) -> date | None:
    text = strip_weekday_and_time(text)
    # Excel shows a date as a count of days when its cell has lost the date format.
    if re.fullmatch(r"[1-6]\d{4}", text):
        return EXCEL_EPOCH + timedelta(days=int(text))
    return match_date(text, DATE_PATTERNS)


def find_day_first_date(text: str) -> date | None:
    """Return the date that a numeric `text` such as `25/12/2027` means with the day first."""
    return match_date(strip_weekday_and_time(text), [DAY_FIRST_PATTERN])


def find_month_first_date(text: str) -> date | None:
    """Return the date that a numeric `text` such as `12/25/2027` means with the month first."""
    return match_date(strip_weekday_and_time(text), [MONTH_FIRST_PATTERN])


def create_date_error(text: str, problem: str) -> ValidationError:
    if value := find_month_first_date(text):
        problem = (
            "has the month first, so the file's other dates could be misread. "
            f"Write every date in the form {value}, or with the day first"
        )
    return create_cell_error(text, problem)


def parse_date(text: str) -> date:
    value = find_date(text)
    if value is None:
        raise create_date_error(
            text, "is not a date. Put the day first (31/08/2027), or write 2027-08-31"
        )
    return value


def parse_month(text: str) -> date:
    """Return the first day of the month in `2027-03`, `03/2027`, `Mar-27` or a full date."""
    value = match_date(normalize_text(text), MONTH_PATTERNS) or find_date(text)
    if value is None:
        raise create_date_error(text, "is not a month. Write it as 2027-08")
    return value.replace(day=1)


def parse_time(text: str) -> time:
    """Parse `09:00`, `9.00`, `0900`, `9:00 AM` and `9pm`. `24:00` is midnight."""
    match = TIME_PATTERN.fullmatch(normalize_text(text))
    # A bare `6` could be morning or evening.
    if match and (match["minute"] or match["meridiem"]):
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        if match["meridiem"] and 1 <= hour <= 12 and minute < 60:
            return time(hour % 12 + (12 if match["meridiem"] == "p" else 0), minute)
        if not match["meridiem"] and minute < 60 and (hour, minute) <= (24, 0):
            return time(hour % 24, minute)
    raise create_cell_error(text, "is not a time. Write it as 18:00 or 6:00 PM")
