"""The `attendance` section of GET /home: all that clocking and two weeks of Schedule need offline."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import serializers

from rakan.accounts.models import Employee, Role
from rakan.approvals.routing import build_routed_filter
from rakan.attendance.company_time import ONE_DAY, get_local_date, get_week_start
from rakan.attendance.days import compute_day
from rakan.attendance.models import AttendanceCorrection, ClockEvent, ClockType, CorrectionStatus
from rakan.attendance.records import (
    assemble_records,
    load_corrections,
    load_shifts,
)
from rakan.attendance.schedule import Schedule
from rakan.attendance.selectors import (
    list_pending_corrections,
    list_unreviewed_events,
)
from rakan.attendance.serializers import DayLeaveSerializer, DayTotalsSerializer, ShiftSerializer
from rakan.attendance.work_sessions import ClockEventRow, WorkPeriod, WorkSession, pair_clock_events
from rakan.company.selectors import load_holiday_calendar
from rakan.core.compiled_queries import CompiledQuery
from rakan.core.serializers import LocalizedTextSerializer, Serializer
from rakan.leave.days import iterate_dates
from rakan.leave.selectors import load_approved_leave

# How long after its "out" Home asks about a stale work session.
MISSING_CLOCK_OUT_WINDOW = timedelta(days=7)
# Home reads this many of the latest events, however old, so an open work session is always found.
RECENT_EVENT_COUNT = 60


class LeaveDateSerializer(DayLeaveSerializer):
    date = serializers.DateField()


class HolidayDateSerializer(Serializer):
    date = serializers.DateField()
    names = LocalizedTextSerializer()


class MissingClockOutSerializer(Serializer):
    date = serializers.DateField()
    start_at = serializers.DateTimeField(source="period.start_at")
    end_at = serializers.DateTimeField(
        source="suggested_end_at", allow_null=True, help_text="A suggestion; null without a shift."
    )


class OpenWorkSessionSerializer(Serializer):
    date = serializers.DateField()
    shift_id = serializers.UUIDField(source="shift.id", allow_null=True)
    start_at = serializers.DateTimeField(source="period.start_at")
    stale_at = serializers.DateTimeField()
    late_minutes = serializers.IntegerField()
    site_name = serializers.CharField(source="shift.site.name", allow_null=True)


class AttendanceSummarySerializer(Serializer):
    schedule_start = serializers.DateField()
    schedule_end = serializers.DateField()
    shifts = ShiftSerializer(many=True)
    leave_dates = LeaveDateSerializer(many=True)
    holidays = HolidayDateSerializer(many=True)
    open_work_session = OpenWorkSessionSerializer(allow_null=True)
    current_day = DayTotalsSerializer()
    last_clock_event_id = serializers.UUIDField(allow_null=True)
    missing_clock_out = MissingClockOutSerializer(allow_null=True)
    pending_correction_count = serializers.IntegerField()
    unreviewed_event_count = serializers.IntegerField()


@CompiledQuery
def recent_event_query(*, employee_id: UUID) -> QuerySet[ClockEvent, Any]:
    events = ClockEvent.objects.filter(employee_id=employee_id).order_by("-sequence")
    return events.values_list(*ClockEventRow._fields)[:RECENT_EVENT_COUNT]


def load_recent_periods(employee: Employee) -> list[WorkPeriod]:
    rows = list(map(ClockEventRow._make, recent_event_query.fetch_rows(employee_id=employee.id)))
    is_oldest_pair_cut = bool(rows) and rows[-1].type == ClockType.OUT
    return pair_clock_events(rows[:-1] if is_oldest_pair_cut else rows)


def choose_current_date(
    *, schedule: Schedule, last_session: WorkSession | None, now: datetime
) -> date:
    """A night shift stays on Home after midnight, and for some hours after its "out"."""
    if last_session is not None and last_session.is_running:
        return last_session.date
    if shift := schedule.match_shift(now):
        return shift.date
    today = get_local_date(now)
    if (
        last_session is not None
        and now <= last_session.stale_at
        and get_local_date(last_session.open_until) == today
    ):
        return last_session.date
    return today


def has_correction(session: WorkSession, corrections: Sequence[AttendanceCorrection]) -> bool:
    """Return whether an approved correction replaces `session` or a pending one overlaps it."""
    return session.is_replaced or any(
        item.status == CorrectionStatus.PENDING and session.overlaps(item.start_at, item.end_at)
        for item in corrections
    )


def find_open_work_session(
    last_session: WorkSession | None, corrections: Sequence[AttendanceCorrection]
) -> WorkSession | None:
    """A stale work session with a correction needs no "out": the next "in" closes it."""
    if last_session is None or last_session.period.end_at is not None:
        return None
    is_corrected = last_session.is_stale and has_correction(last_session, corrections)
    return None if is_corrected else last_session


def find_missing_clock_out(
    sessions: Sequence[WorkSession], corrections: Sequence[AttendanceCorrection]
) -> WorkSession | None:
    for session in reversed(sessions):
        if (
            session.is_stale
            and session.period.end_at is not None
            and not has_correction(session, corrections)
        ):
            return session
    return None


def count_waiting_items(approver: Employee) -> dict[str, int]:
    if approver.role == Role.EMPLOYEE:
        return {"pending_correction_count": 0, "unreviewed_event_count": 0}
    corrections = list_pending_corrections().filter(build_routed_filter(approver=approver))
    return {
        "pending_correction_count": corrections.count(),
        "unreviewed_event_count": list_unreviewed_events(approver=approver, scope="routed").count(),
    }


def get_attendance_summary(*, employee: Employee) -> dict[str, Any]:
    now = timezone.now()
    today = get_local_date(now)
    start = min(today - ONE_DAY, get_week_start(today))
    end = get_week_start(today) + timedelta(days=13)

    since = now - MISSING_CLOCK_OUT_WINDOW
    all_periods = load_recent_periods(employee)
    periods = [period for period in all_periods if (period.end_at or now) >= since]
    first_date = min(start, get_local_date(periods[0].start_at)) if periods else start
    corrections = load_corrections([employee.id], start=first_date, end=today)
    records = assemble_records(
        employee=employee,
        shifts=load_shifts([employee.id], start=first_date, end=end)[employee.id],
        clocked_periods=periods,
        corrections=corrections,
        leave=load_approved_leave(employee_ids=[employee.id], start=first_date, end=end),
        leave_dates=iterate_dates(start, end),
        holidays=load_holiday_calendar(start=start, end=end),
    )

    sessions = [item for item in records.build_work_sessions(now) if not item.period.is_correction]
    last_session = sessions[-1] if sessions else None
    current_date = choose_current_date(
        schedule=records.schedule, last_session=last_session, now=now
    )
    return {
        "schedule_start": start,
        "schedule_end": end,
        "shifts": records.schedule.list_shifts(start=start, end=end),
        "leave_dates": [
            {**vars(leave), "date": day} for day, leave in records.leave_by_date.items()
        ],
        "holidays": [
            {"date": day, "names": names} for day, names in records.holiday_names_by_date.items()
        ],
        "open_work_session": find_open_work_session(last_session, corrections),
        "current_day": compute_day(records, day=current_date, now=now),
        "last_clock_event_id": (
            all_periods[-1].clock_out_id or all_periods[-1].id if all_periods else None
        ),
        "missing_clock_out": find_missing_clock_out(sessions, corrections),
        **count_waiting_items(employee),
    }
