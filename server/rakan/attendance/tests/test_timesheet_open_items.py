import pytest

from rakan.attendance.tests.factories import AttendanceCorrectionFactory
from rakan.attendance.tests.support import create_events, create_shift, parse_date, parse_instant
from rakan.attendance.timesheet_open_items import load_open_items
from rakan.leave.tests.factories import LeaveRequestFactory

MARCH = parse_date(1)


@pytest.fixture(autouse=True)
def set_current_time(set_time):
    set_time("2027-04-05 12:00")


def test_open_items_of_the_month_are_listed(employee):
    create_events(employee, "15 09:00", "17 09:00")
    correction = AttendanceCorrectionFactory(employee=employee, start_at=parse_instant("10 09:00"))
    AttendanceCorrectionFactory(employee=employee, start_at=parse_instant("2027-04-02 09:00"))
    leave = LeaveRequestFactory(
        employee=employee, start=parse_date(31), end=parse_date("2027-04-01")
    )

    items = load_open_items(MARCH)

    assert [session.date.day for _, session in items.missing_clock_outs] == [15]
    assert (items.pending_corrections, items.pending_leave_requests) == (
        [correction],
        [leave],
    )


@pytest.mark.parametrize(
    ("times", "now", "is_final"),
    [
        ("09:00-18:00", "2027-04-01 23:59", False),
        ("09:00-18:00", "2027-04-02 00:00", True),
        ("22:00-06:00", "2027-04-02 05:00", False),
        ("22:00-06:00", "2027-04-02 07:00", True),
    ],
)
def test_month_is_open_while_a_queued_event_can_arrive(employee, set_time, times, now, is_final):
    create_shift(employee, 31, times)
    set_time(now)

    assert load_open_items(MARCH).is_final == is_final


@pytest.mark.parametrize("status", ["pending", "approved"])
def test_corrected_clock_out_is_not_listed_as_missing(employee, status):
    create_events(employee, "15 09:00")
    AttendanceCorrectionFactory(
        employee=employee, start_at=parse_instant("15 09:00"), status=status
    )

    assert load_open_items(MARCH).missing_clock_outs == []


def test_missing_clock_out_belongs_to_the_month_of_its_shift(employee):
    create_shift(employee, "2027-04-01", "00:00-08:00")
    create_events(employee, "31 23:50")

    assert load_open_items(MARCH).missing_clock_outs == []
    assert len(load_open_items(parse_date("2027-04-01")).missing_clock_outs) == 1
