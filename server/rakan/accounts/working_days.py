"""Which dates an employee works, under the home site and weekend days in force on each."""

from datetime import date

from rakan.accounts.models import Employee
from rakan.company.models import PublicHoliday
from rakan.company.selectors import HolidayCalendar


def is_weekend_day(day: date, *, employee: Employee) -> bool:
    return day.weekday() in employee.get_placement(day).weekend_days


def find_observed_holiday(
    day: date, *, employee: Employee, holidays: HolidayCalendar
) -> PublicHoliday | None:
    return holidays.find_holiday(day, site_id=employee.get_placement(day).site_id)


def is_working_day(day: date, *, employee: Employee, holidays: HolidayCalendar) -> bool:
    return (
        not is_weekend_day(day, employee=employee)
        and find_observed_holiday(day, employee=employee, holidays=holidays) is None
    )
