"""Who is in on a date, for managers and admins."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from django.db import models
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.attendance.company_time import ONE_DAY
from rakan.attendance.days import AttendanceDay, DayStatus, compute_days
from rakan.attendance.records import EMPLOYEE_FIELDS, iterate_employee_days, load_records
from rakan.leave.days import iterate_dates


class TeamState(models.TextChoices):
    """In the order in which a small team is listed."""

    ABSENT = "absent"
    NOT_IN = "not_in"
    LATE = "late"
    ON_TIME = "on_time"
    UPCOMING = "upcoming"
    ON_LEAVE = "on_leave"
    OFF = "off"


class TeamGroup(models.TextChoices):
    """What Team counts and filters by. A member can be in several groups."""

    IN = "in"
    LATE = "late"
    NOT_IN = "not_in"
    ABSENT = "absent"
    ON_LEAVE = "on_leave"
    UPCOMING = "upcoming"
    OFF = "off"


@dataclass(frozen=True, kw_only=True)
class TeamMember:
    employee: Employee
    state: TeamState
    day: AttendanceDay
    # Also true after midnight for a night shift of the previous date.
    is_clocked_in: bool

    @property
    def groups(self) -> list[TeamGroup]:
        if self.state == TeamState.ON_TIME:
            return [TeamGroup.IN]
        if self.state == TeamState.LATE or self.is_clocked_in:
            return [TeamGroup.IN, TeamGroup(self.state)]
        return [TeamGroup(self.state)]


def classify_day(day: AttendanceDay) -> TeamState:
    match day.status:
        case DayStatus.MISSING_CLOCK_OUT | DayStatus.LATE | DayStatus.PRESENT:
            return TeamState.LATE if day.late_minutes else TeamState.ON_TIME
        case DayStatus.SCHEDULED:
            is_due = day.expected_start_at is not None and day.expected_start_at <= day.now
            return TeamState.NOT_IN if is_due else TeamState.UPCOMING
        case DayStatus.ABSENT:
            return TeamState.ABSENT
        case DayStatus.LEAVE:
            return TeamState.ON_LEAVE
        case _:
            return TeamState.OFF


def list_team_members(employees: Sequence[Employee], *, day: date) -> list[TeamMember]:
    now = timezone.now()
    records = load_records(employees, start=day, end=day)

    def create_member(employee: Employee) -> TeamMember:
        previous_day, attendance_day = compute_days(
            records[employee.id], start=day - ONE_DAY, end=day, now=now
        )
        sessions = [*previous_day.work_sessions, *attendance_day.work_sessions]
        return TeamMember(
            employee=employee,
            state=classify_day(attendance_day),
            day=attendance_day,
            is_clocked_in=any(session.is_running for session in sessions),
        )

    return [create_member(employee) for employee in employees]


def count_states_by_date(*, start: date, end: date) -> dict[date, Counter[TeamState]]:
    """Count the active employees of the whole company in each state on each date."""
    counts = {day: Counter[TeamState]() for day in iterate_dates(start, end)}
    employees = list(list_active_employees().only(*EMPLOYEE_FIELDS))
    for _, days in iterate_employee_days(employees, start=start, end=end):
        for day in days:
            counts[day.date][classify_day(day)] += 1
    return counts
