"""What a range of dates costs. Nothing here reads the database."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import Literal

from rakan.accounts.models import Employee
from rakan.accounts.working_days import is_working_day
from rakan.company.selectors import HolidayCalendar
from rakan.leave.models import HALF_DAY, HalfDay, LeaveRequest, LeaveType

Portion = Literal["full", "am", "pm"]


def format_days(days: Decimal) -> str:
    """Format as `1 day` or `2.5 days`, for the back office."""
    return f"{float(days):g} {'day' if days == 1 else 'days'}"


def iterate_dates(start: date, end: date) -> Iterator[date]:
    return (start + timedelta(days=offset) for offset in range((end - start).days + 1))


@dataclass(frozen=True, kw_only=True)
class LeavePeriod:
    start: date
    end: date
    half_day: str = HalfDay.NONE

    @classmethod
    def from_request(cls, leave_request: LeaveRequest) -> "LeavePeriod":
        return cls(
            start=leave_request.start, end=leave_request.end, half_day=leave_request.half_day
        )

    @property
    def halved_date(self) -> date | None:
        if self.half_day == HalfDay.NONE:
            return None
        return self.start if self.half_day == HalfDay.PM else self.end

    def get_portion(self, day: date) -> Portion:
        if day != self.halved_date:
            return "full"
        return "pm" if self.half_day == HalfDay.PM else "am"


def is_charged_date(
    day: date, *, employee: Employee, leave_type: LeaveType, holidays: HolidayCalendar
) -> bool:
    return leave_type.counts_calendar_days or is_working_day(
        day, employee=employee, holidays=holidays
    )


def count_days_by_year(
    period: LeavePeriod, *, employee: Employee, leave_type: LeaveType, holidays: HolidayCalendar
) -> dict[int, Decimal]:
    """Return the days charged to each year that `period` touches, including years that get 0."""
    days_by_year = dict.fromkeys(range(period.start.year, period.end.year + 1), Decimal(0))
    for day in iterate_dates(period.start, period.end):
        if is_charged_date(day, employee=employee, leave_type=leave_type, holidays=holidays):
            days_by_year[day.year] += HALF_DAY if day == period.halved_date else 1
    return days_by_year


def set_request_days(leave_request: LeaveRequest, days_by_year: dict[int, Decimal]) -> None:
    leave_request.days = sum(days_by_year.values(), Decimal(0))
    leave_request.next_year_days = days_by_year.get(leave_request.start.year + 1, Decimal(0))


def get_request_days(leave_request: LeaveRequest) -> dict[int, Decimal]:
    """The inverse of set_request_days."""
    days_by_year = {leave_request.start.year: leave_request.days - leave_request.next_year_days}
    if leave_request.end.year != leave_request.start.year:
        days_by_year[leave_request.end.year] = leave_request.next_year_days
    return days_by_year
