from datetime import date

from rakan.leave.selectors import list_employee_ids_on_leave, load_approved_leave
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory, LeaveRequestFactory


def list_portions(employee, *days_of_march):
    calendar = load_approved_leave(
        employee_ids=[employee.id], start=date(2027, 3, 1), end=date(2027, 3, 31)
    )
    entries = [
        calendar.find_leave(date(2027, 3, day), employee_id=employee.id) for day in days_of_march
    ]
    return [entry and entry.portion for entry in entries]


def test_approved_leave_covers_the_weekend_inside_it(employee):
    ApprovedLeaveRequestFactory(employee=employee, start=date(2027, 3, 19), end=date(2027, 3, 22))

    assert list_portions(employee, 18, 19, 20, 22, 23) == [None, "full", "full", "full", None]


def test_afternoon_leave_halves_the_first_date(employee):
    ApprovedLeaveRequestFactory(employee=employee, end=date(2027, 3, 23), half_day="pm")

    assert list_portions(employee, 22, 23) == ["pm", "full"]


def test_morning_leave_halves_the_last_date(employee):
    ApprovedLeaveRequestFactory(employee=employee, end=date(2027, 3, 23), half_day="am")

    assert list_portions(employee, 22, 23) == ["full", "am"]


def test_pending_leave_is_not_loaded(employee):
    LeaveRequestFactory(employee=employee)

    assert list_portions(employee, 22) == [None]


def test_only_a_whole_day_counts_as_being_on_leave(employee, colleague):
    ApprovedLeaveRequestFactory(employee=employee)
    ApprovedLeaveRequestFactory(employee=colleague, half_day="am")

    assert list_employee_ids_on_leave(date(2027, 3, 22)) == {employee.id}
