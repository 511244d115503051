from datetime import date

from rakan.accounts.models import Employee
from rakan.company.selectors import HolidayCalendar


def is_working_day(day: date, *, employee: Employee, holidays: HolidayCalendar) -> bool:
    return (
        day.weekday() not in employee.weekend_days
        and holidays.find_holiday(day, site_id=employee.site_id) is None
    )
