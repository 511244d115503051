from calendar import isleap, monthrange
from dataclasses import dataclass
from datetime import date

from django.db.models import F, Q

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.calendar.models import CompanyEvent
from rakan.company.models import PublicHoliday
from rakan.company.selectors import HolidayCalendar, load_holiday_calendar
from rakan.leave.days import LeavePeriod, Portion, is_charged_date, iterate_dates
from rakan.leave.models import LeaveRequest
from rakan.leave.selectors import list_charged_requests


@dataclass(frozen=True, kw_only=True)
class Birthday:
    employee: Employee
    month: int
    day: int


@dataclass(frozen=True, kw_only=True)
class LeaveDate:
    date: date
    portion: Portion
    request: LeaveRequest


@dataclass(frozen=True, kw_only=True)
class CalendarMonth:
    events: list[CompanyEvent]
    holidays: list[PublicHoliday]
    birthdays: list[Birthday]
    leave: list[LeaveDate]


def get_celebration_day(birthday: date, *, year: int) -> int:
    is_leap_day = (birthday.month, birthday.day) == (2, 29)
    return 28 if is_leap_day and not isleap(year) else birthday.day


def list_team_birthdays(*, viewer: Employee, year: int, month: int) -> list[Birthday]:
    """The team is the viewer's department, manager and direct reports."""
    team = Q(dept=viewer.dept) | Q(id=viewer.manager_id) | Q(manager=viewer)
    employees = (
        list_active_employees()
        .filter(team, birthday__month=month)
        .only("name", "dept", "photo_id", "birthday")
        # Ordering by the whole birthday would reveal who is older.
        .order_by("birthday__day", "name")
    )
    return [
        Birthday(employee=employee, month=month, day=get_celebration_day(birthday, year=year))
        for employee in employees
        if (birthday := employee.birthday)
    ]


def list_leave_dates(
    *, employee: Employee, start: date, end: date, holidays: HolidayCalendar
) -> list[LeaveDate]:
    """Return the charged dates of the employee's pending and approved requests."""
    leave_requests = (
        list_charged_requests(start=start, end=end)
        .filter(employee=employee)
        .select_related("leave_type")
        .order_by("start")
    )
    return [
        LeaveDate(
            date=day, portion=LeavePeriod.from_request(request).get_portion(day), request=request
        )
        for request in leave_requests
        for day in iterate_dates(max(request.start, start), min(request.end, end))
        if is_charged_date(day, employee=employee, leave_type=request.leave_type, holidays=holidays)
    ]


def load_calendar_month(*, viewer: Employee, year: int, month: int) -> CalendarMonth:
    _, day_count = monthrange(year, month)
    start, end = date(year, month, 1), date(year, month, day_count)
    holidays = load_holiday_calendar(start=start, end=end)
    events = CompanyEvent.objects.filter(date__range=(start, end)).order_by(
        "date", F("start_time").asc(nulls_first=True), "title"
    )
    return CalendarMonth(
        events=list(events),
        holidays=[
            holiday
            for day, entries in sorted(holidays.holidays_by_date.items())
            for holiday, site_ids in entries
            if not site_ids or viewer.get_placement(day).site_id in site_ids
        ],
        birthdays=list_team_birthdays(viewer=viewer, year=year, month=month),
        leave=list_leave_dates(employee=viewer, start=start, end=end, holidays=holidays),
    )
