import pytest

from rakan.attendance.tasks import send_correction_approval_reminders, send_shift_reminders
from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import (
    approve_leave,
    create_events,
    create_shift,
    parse_instant,
)

CLOCK_IN_BODY = "Your shift starts at 09:00."
CLOCK_OUT_BODY = "Your shift ended at 18:00. Remember to clock out."


@pytest.fixture
def run_reminders(employee, set_time):
    """Run the task at each of the times and return the employee's notification bodies."""

    def run_task(*times):
        for now in times:
            set_time(now)
            send_shift_reminders()
        return list(employee.notifications.order_by("created_at").values_list("body", flat=True))

    return run_task


@pytest.mark.parametrize(("now", "expected"), [("15 08:49:59", []), ("15 08:50", [CLOCK_IN_BODY])])
def test_clock_in_reminder_is_sent_ten_minutes_before_the_start(
    employee, run_reminders, now, expected
):
    create_shift(employee, 15)

    assert run_reminders(now) == expected


def test_each_reminder_is_sent_once(employee, run_reminders):
    create_shift(employee, 15)
    run_reminders("15 08:50", "15 08:51")
    create_events(employee, "15 09:00")

    assert run_reminders("15 18:15", "15 18:16") == [CLOCK_IN_BODY, CLOCK_OUT_BODY]


def test_clocked_in_employee_gets_no_clock_in_reminder(employee, run_reminders):
    create_shift(employee, 15)
    create_events(employee, "15 08:40")

    assert run_reminders("15 08:50") == []


def test_forgotten_clock_out_does_not_suppress_the_next_reminder(employee, run_reminders):
    create_shift(employee, 15)
    create_shift(employee, 16)
    create_events(employee, "15 09:00")

    assert run_reminders("16 08:50") == [CLOCK_IN_BODY]


def test_reminder_for_a_shift_just_after_midnight_is_sent_the_day_before(employee, run_reminders):
    create_shift(employee, 16, "00:05-08:00")

    assert run_reminders("15 23:55") == ["Your shift starts at 00:05."]


@pytest.mark.parametrize(("now", "expected"), [("15 18:14:59", []), ("15 18:15", [CLOCK_OUT_BODY])])
def test_clock_out_reminder_is_sent_fifteen_minutes_after_the_end(
    employee, run_reminders, now, expected
):
    create_shift(employee, 15)
    create_events(employee, "15 09:00")

    assert run_reminders(now) == expected


def test_night_shift_gets_its_clock_out_reminder_next_morning(employee, run_reminders):
    create_shift(employee, 15, "22:00-06:00")
    create_events(employee, "15 22:00")

    assert run_reminders("16 06:15") == ["Your shift ended at 06:00. Remember to clock out."]


def test_clocked_out_employee_gets_no_clock_out_reminder(employee, run_reminders):
    create_shift(employee, 15)
    create_events(employee, "15 09:00", "15 18:02")

    assert run_reminders("15 18:15") == []


def test_consecutive_shifts_have_no_reminder_between_them(employee, run_reminders):
    create_shift(employee, 15, "09:00-13:00")
    create_shift(employee, 15, "13:00-18:00")
    create_events(employee, "15 09:00")

    assert run_reminders("15 12:50", "15 13:15", "15 18:15") == [CLOCK_OUT_BODY]


def test_no_reminder_is_sent_on_leave(employee, run_reminders):
    create_shift(employee, 15)
    approve_leave(employee, 15)

    assert run_reminders("15 08:50") == []


def test_morning_leave_moves_the_reminder(employee, run_reminders):
    create_shift(employee, 15)
    approve_leave(employee, 15, half_day="am")

    assert run_reminders("15 08:50", "15 13:20") == ["Your shift starts at 13:30."]


def test_excused_shift_has_no_reminder(employee, run_reminders):
    create_shift(employee, 15, excuse_reason="Training")

    assert run_reminders("15 08:50") == []


@pytest.mark.parametrize(("now", "expected"), [("23 10:00", 0), ("24 10:00", 1)])
def test_approver_is_reminded_once_after_three_working_days(
    employee, manager, set_time, now, expected
):
    AttendanceCorrectionFactory(employee=employee, created_at=parse_instant("19 10:00"))
    set_time(now)

    send_correction_approval_reminders()
    send_correction_approval_reminders()

    assert manager.notifications.count() == expected


def test_approver_on_leave_is_not_reminded(employee, manager, set_time):
    AttendanceCorrectionFactory(employee=employee, created_at=parse_instant("19 10:00"))
    approve_leave(manager, 24)
    set_time("24 10:00")

    send_correction_approval_reminders()

    assert not manager.notifications.exists()
