"""Three months of shifts and clock events, and the next three weeks of the roster."""

import random
from calendar import FRIDAY, MONDAY, SATURDAY, SUNDAY
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from dev.demo.people import DemoCompany
from rakan.accounts.models import Employee
from rakan.attendance.clocking import ClockRequest, create_auto_closed_event, create_clock_event
from rakan.attendance.company_time import ONE_DAY, get_week_start
from rakan.attendance.models import (
    AttendanceCorrection,
    ClockEvent,
    ClockSource,
    ClockType,
    CorrectionStatus,
    Shift,
)
from rakan.attendance.records import load_records
from rakan.attendance.schedule import ScheduledShift
from rakan.company.selectors import load_holiday_calendar
from rakan.leave.days import iterate_dates
from rakan.leave.models import LeaveStatus

HISTORY_DURATION = timedelta(days=91)
DEGREES_PER_METRE = 1 / 111_195

OFFICE_SHIFTS = [(time(9), time(18))]
WAREHOUSE_SHIFTS = [(time(7), time(15, 30))]
NIGHT_SHIFTS = [(time(22), time(6))]
RETAIL_SHIFTS = [(time(10), time(19))]
SPLIT_SHIFTS = [(time(9), time(13)), (time(17), time(21))]

NIGHT_LOGINS = {"kumar", "ravi", "jimmy", "harjit"}
SPLIT_LOGINS = {"deepa", "irfan"}
# These work today whatever the weekday, so that Home and Team always have something to show.
TODAY_LOGINS = {"aisyah", "daniel", "kumar", "meiling", "priya", "hafiz", "marcus"}
NOT_IN_TODAY_LOGINS = {"aisyah", "hafiz"}

# Scripted incidents, by login and the index of the shift among the login's finished shifts.
FORGOTTEN_CLOCK_OUTS = {("aisyah", -9), ("hafiz", -3), ("kumar", -2), ("marcus", -2), ("siti", -6)}
DISTANT_CLOCK_INS = {("meiling", -1), ("aisyah", -4), ("azlan", -2), ("marcus", -15)}
LATE_CLOCK_INS = {("aisyah", -1), ("aisyah", -6), ("priya", -2)}
ABSENCES = {("aisyah", -12), ("junhao", -4), ("izzat", -7), ("nabila", -20), ("rosli", -33)}
CORRECTIONS = {
    "aisyah": (CorrectionStatus.APPROVED, "Went straight home after a client visit in Cyberjaya."),
    "kumar": (CorrectionStatus.PENDING, "Phone battery died before the end of the shift."),
    "marcus": (CorrectionStatus.PENDING, "Forgot to clock out after the sales meeting."),
    "siti": (CorrectionStatus.APPROVED, "Terlupa daftar keluar selepas tutup kedai."),
}


@dataclass(frozen=True)
class Tap:
    type: ClockType
    at: datetime
    shift: ScheduledShift
    distance_m: int


def choose_shift_times(login: str, employee: Employee) -> list[tuple[time, time]]:
    if employee.dept == "Warehouse":
        return NIGHT_SHIFTS if login in NIGHT_LOGINS else WAREHOUSE_SHIFTS
    if employee.dept == "Retail":
        return SPLIT_SHIFTS if login in SPLIT_LOGINS else RETAIL_SHIFTS
    return OFFICE_SHIFTS


def choose_days_off(login: str, employee: Employee) -> set[int]:
    if employee.dept != "Retail":
        return {SATURDAY, SUNDAY}
    return {SUNDAY, MONDAY} if len(login) % 2 else {FRIDAY, SATURDAY}


def create_shifts(company: DemoCompany, *, start: date, end: date) -> None:
    holidays = load_holiday_calendar(start=start, end=end)

    def is_rostered(login: str, employee: Employee, day: date) -> bool:
        return (day == company.today and login in TODAY_LOGINS) or (
            day.weekday() not in choose_days_off(login, employee)
            and holidays.find_holiday(day, site_id=employee.site_id) is None
        )

    Shift.objects.bulk_create(
        Shift(employee=employee, date=day, start=start_time, end=end_time, site=employee.site)
        for login, employee in company.employees.items()
        for day in iterate_dates(start, end)
        if employee.site is not None and is_rostered(login, employee, day)
        for start_time, end_time in choose_shift_times(login, employee)
    )


def index_shifts(shifts: list[ScheduledShift], now: datetime) -> dict[int, ScheduledShift]:
    """Number the due shifts so that -1 is the last that can no longer be clocked out of."""
    due_shifts = [shift for shift in shifts if shift.expected_start_at is not None]
    finished_count = sum(shift.stale_at < now for shift in due_shifts)
    return dict(enumerate(due_shifts, start=-finished_count))


def iterate_taps(
    login: str, shifts: dict[int, ScheduledShift], generator: random.Random
) -> Iterator[Tap]:
    def choose_offset(earliest_minute: int, latest_minute: int) -> timedelta:
        return timedelta(seconds=generator.randint(earliest_minute * 60, latest_minute * 60))

    for index, shift in shifts.items():
        if (login, index) in ABSENCES or not (shift.expected_start_at and shift.expected_end_at):
            continue
        is_late = (login, index) in LATE_CLOCK_INS or generator.random() < 0.05
        start_at = shift.expected_start_at + (
            choose_offset(12, 35) if is_late else choose_offset(-18, 4)
        )
        distance_m = 2400 if (login, index) in DISTANT_CLOCK_INS else generator.randint(5, 90)
        yield Tap(ClockType.IN, start_at, shift, distance_m)
        if (login, index) not in FORGOTTEN_CLOCK_OUTS:
            end_at = shift.expected_end_at + choose_offset(0, 25)
            yield Tap(ClockType.OUT, end_at, shift, generator.randint(5, 90))


def build_events(employee: Employee, taps: list[Tap], generator: random.Random) -> list[ClockEvent]:
    events: list[ClockEvent] = []
    for tap in taps:
        if tap.type == ClockType.IN and events and events[-1].type == ClockType.IN:
            events.append(
                create_auto_closed_event(events[-1], at=tap.at, source=ClockSource.ONLINE)
            )
            events[-1].created_at = tap.at
        is_queued = generator.random() < 0.02
        request = ClockRequest(
            type=tap.type,
            at=tap.at,
            lat=tap.shift.site.lat + tap.distance_m * DEGREES_PER_METRE,
            lng=tap.shift.site.lng,
            accuracy_m=generator.randint(6, 30),
            source=ClockSource.QUEUED if is_queued else ClockSource.ONLINE,
        )
        event = create_clock_event(
            request,
            employee=employee,
            previous_event=events[-1] if events else None,
            at=tap.at,
            site=tap.shift.site,
            now=min(tap.at + timedelta(minutes=42 if is_queued else 0), timezone.now()),
        )
        if event.needs_review and timezone.now() - tap.at > timedelta(days=5):
            event.needs_review, event.reviewed_by = False, employee.manager
            event.reviewed_at = tap.at + timedelta(hours=3)
        events.append(event)
    return events


def build_correction(login: str, employee: Employee, clock_in: Tap) -> AttendanceCorrection:
    status, reason = CORRECTIONS[login]
    is_decided = status != CorrectionStatus.PENDING
    return AttendanceCorrection(
        employee=employee,
        date=clock_in.shift.date,
        start_at=clock_in.at.replace(second=0),
        end_at=clock_in.shift.end_at + timedelta(minutes=5),
        reason=reason,
        status=status,
        created_at=clock_in.shift.end_at + timedelta(hours=15),
        decided_by=employee.manager if is_decided else None,
        decided_at=clock_in.shift.end_at + timedelta(hours=17) if is_decided else None,
    )


def list_away_dates(login: str, company: DemoCompany) -> set[date]:
    """Return the dates without clock events, which include those of leave that is still pending."""
    requests = company.employees[login].leave_requests.filter(status=LeaveStatus.PENDING)
    dates = {day for request in requests for day in iterate_dates(request.start, request.end)}
    return dates | {company.today} if login in NOT_IN_TODAY_LOGINS else dates


def seed_attendance(company: DemoCompany) -> None:
    generator = random.Random(5)
    now = timezone.now()
    start = company.today - HISTORY_DURATION
    create_shifts(
        company, start=start, end=get_week_start(company.today) + timedelta(weeks=4) - ONE_DAY
    )
    records = load_records(list(company.employees.values()), start=start, end=company.today)
    events, corrections = [], []
    for login, employee in company.employees.items():
        shifts = index_shifts(records[employee.id].schedule.shifts, now)
        away_dates = list_away_dates(login, company)
        taps = [
            tap
            for tap in iterate_taps(login, shifts, generator)
            if tap.at < now and tap.shift.date not in away_dates
        ]
        events += build_events(employee, taps, generator)
        forgotten_shifts = [shifts[index] for name, index in FORGOTTEN_CLOCK_OUTS if name == login]
        corrections += [
            build_correction(login, employee, tap)
            for tap in taps
            if tap.shift in forgotten_shifts and login in CORRECTIONS
        ]
    ClockEvent.objects.bulk_create(events, batch_size=2000)
    AttendanceCorrection.objects.bulk_create(corrections)
