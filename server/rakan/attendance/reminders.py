"""Reminds employees to clock in and out. A repeated run sends nothing twice."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.attendance import messages
from rakan.attendance.company_time import (
    ONE_DAY,
    convert_to_local,
    format_local_time,
    get_local_date,
)
from rakan.attendance.days import AttendanceDay
from rakan.attendance.models import ClockType, Shift
from rakan.attendance.records import iterate_employee_days
from rakan.leave.models import HalfDay
from rakan.leave.selectors import list_approved_requests
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.targets import TargetType

CLOCK_IN_NOTICE = timedelta(minutes=10)
CLOCK_OUT_DELAY = timedelta(minutes=15)
# After a worker outage, a clock-out reminder is still sent until this long after the shift.
MAX_CLOCK_OUT_DELAY = timedelta(minutes=45)

REMINDER_TEXTS = {
    ClockType.IN: (messages.CLOCK_IN_REMINDER_TITLE, messages.CLOCK_IN_REMINDER_BODY),
    ClockType.OUT: (messages.CLOCK_OUT_REMINDER_TITLE, messages.CLOCK_OUT_REMINDER_BODY),
}


@dataclass(frozen=True)
class ClockReminder:
    type: ClockType
    expected_at: datetime


def build_time_filter(field_name: str, since: datetime, until: datetime) -> Q:
    """Match a time of day from `since` to `until`, which may be on either side of midnight."""
    since_time, until_time = convert_to_local(since).time(), convert_to_local(until).time()
    after, before = Q((f"{field_name}__gte", since_time)), Q((f"{field_name}__lte", until_time))
    return after & before if since_time <= until_time else after | before


def list_candidate_employees(now: datetime) -> list[Employee]:
    """Return a superset of the employees who are due a reminder, to keep each run short."""
    today = get_local_date(now)
    shifts = Shift.objects.filter(
        build_time_filter("start", now, now + CLOCK_IN_NOTICE)
        | build_time_filter("end", now - MAX_CLOCK_OUT_DELAY, now - CLOCK_OUT_DELAY),
        date__range=(today - 2 * ONE_DAY, today + ONE_DAY),
    )
    half_days = list_approved_requests(start=today - ONE_DAY, end=today).exclude(
        half_day=HalfDay.NONE
    )
    return list(
        list_active_employees().filter(
            Q(id__in=shifts.values("employee_id")) | Q(id__in=half_days.values("employee_id"))
        )
    )


def iterate_due_reminders(days: list[AttendanceDay], now: datetime) -> Iterator[ClockReminder]:
    running_sessions = [item for day in days for item in day.work_sessions if item.is_running]
    for session in running_sessions:
        end_at = session.covered_shifts[-1].expected_end_at if session.covered_shifts else None
        if end_at is not None and CLOCK_OUT_DELAY <= now - end_at <= MAX_CLOCK_OUT_DELAY:
            yield ClockReminder(ClockType.OUT, end_at)
    if not running_sessions:
        for start_at in (shift.expected_start_at for day in days for shift in day.shifts):
            if start_at is not None and now < start_at <= now + CLOCK_IN_NOTICE:
                yield ClockReminder(ClockType.IN, start_at)


@transaction.atomic
def send_clock_reminders() -> None:
    now = timezone.now()
    today = get_local_date(now)
    recipients_by_reminder = defaultdict(list)
    for employee, days in iterate_employee_days(
        list_candidate_employees(now), start=today - 2 * ONE_DAY, end=today + ONE_DAY
    ):
        for reminder in iterate_due_reminders(days, now):
            recipients_by_reminder[reminder].append(employee)
    for reminder, recipients in recipients_by_reminder.items():
        title, body = REMINDER_TEXTS[reminder.type]
        notify_employees(
            recipients=recipients,
            kind=NotificationKind.REMINDER,
            title=title,
            body=body.format(time=format_local_time(reminder.expected_at)),
            target_type=TargetType.CLOCK_REMINDER,
            target_id=None,
            unique_key=f"clock_{reminder.type}_reminder:{reminder.expected_at.isoformat()}",
        )
