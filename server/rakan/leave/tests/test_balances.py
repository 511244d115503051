from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.leave.balance_services import (
    BalanceEntry,
    carry_forward_leave,
    plan_carry_forward,
    set_leave_balances,
)
from rakan.leave.balances import get_balance
from rakan.leave.defaults import create_default_leave_types
from rakan.leave.models import LeaveBalance, LeaveType
from rakan.leave.tests.api import get_refusal, post_application
from rakan.leave.tests.factories import (
    ApprovedLeaveRequestFactory,
    LeaveBalanceFactory,
    LeaveRequestFactory,
    LeaveTypeFactory,
)


@pytest.fixture
def carried_type(db):
    return LeaveTypeFactory(annual_days=6, carry_forward_cap=5)


def list_remaining(employee, leave_type, *years):
    return [
        get_balance(employee=employee, leave_type=leave_type, year=year).remaining for year in years
    ]


def set_balance(employee, leave_type, *, year=2027, actor=None, **figures):
    entry = BalanceEntry(employee_id=employee.id, leave_type_id=leave_type.id, year=year, **figures)
    set_leave_balances(entries=[entry], actor=actor)


def test_a_new_installation_offers_the_eight_usual_types(create_client, employee):
    leave_types = create_client(employee).get("/leave-types").json()

    options = ("allowHalfDay", "needsAttachment", "countsCalendarDays")
    assert [
        (item["name"], item["annualDays"], [option for option in options if item[option]])
        for item in leave_types
    ] == [
        ("Annual", 8, ["allowHalfDay"]),
        ("Medical", 14, ["needsAttachment"]),
        ("Emergency", 3, ["allowHalfDay"]),
        ("Compassionate", 3, []),
        ("Hospitalisation", 60, ["needsAttachment"]),
        ("Maternity", 98, ["countsCalendarDays"]),
        ("Paternity", 7, ["countsCalendarDays"]),
        ("Unpaid", 30, ["allowHalfDay"]),
    ]


def test_a_later_migration_keeps_edited_types(db):
    LeaveType.objects.filter(name_en="Annual").update(name_en="Vacation")

    create_default_leave_types()

    assert not LeaveType.objects.filter(name_en="Annual").exists()


def test_home_shows_the_first_two_offered_types(create_client, employee):
    LeaveType.objects.filter(name_en="Medical").update(is_active=False)

    balances = create_client(employee).get("/home").json()["leave"]["balances"]

    assert [balance["leaveType"]["name"] for balance in balances] == ["Annual", "Emergency"]


def test_an_imported_entitlement_of_18_is_still_18_in_later_years(employee, leave_type):
    set_balance(employee, leave_type, entitled=Decimal(18), opening_taken=Decimal(4))

    assert list_remaining(employee, leave_type, 2026, 2027, 2028, 2030) == [14, 14, 18, 18]


def test_the_opening_figure_adds_to_approved_requests(employee, leave_type):
    set_balance(employee, leave_type, entitled=Decimal(18), opening_taken=Decimal("2.5"))
    ApprovedLeaveRequestFactory(employee=employee, leave_type=leave_type)

    assert get_balance(employee=employee, leave_type=leave_type, year=2027).taken == Decimal("3.5")


def test_an_entry_without_an_opening_figure_keeps_the_stored_one(employee, leave_type):
    LeaveBalanceFactory(employee=employee, leave_type=leave_type, opening_taken=3)

    set_balance(employee, leave_type, entitled=Decimal(20))

    assert list_remaining(employee, leave_type, 2027) == [17]


def test_each_change_to_a_balance_is_recorded_with_its_author(employee, hr_admin, leave_type):
    for entitled in (16, 16, 18):
        set_balance(employee, leave_type, entitled=Decimal(entitled), actor=hr_admin)

    assert list(LeaveBalance.history.values_list("entitled", "history_user")) == [
        (18, hr_admin.id),
        (16, hr_admin.id),
    ]


@pytest.mark.parametrize(
    ("join_date", "expected_days"),
    [
        (date(2026, 12, 31), 14),
        (date(2027, 1, 1), 14),
        (date(2027, 1, 2), 13),
        (date(2027, 4, 1), 11),  # 10.5 rounds up.
        (date(2027, 7, 1), 7),
        (date(2027, 12, 2), 0),
        (date(2028, 1, 1), 0),
    ],
)
def test_a_joiner_gets_whole_months_of_a_prorated_type(db, join_date, expected_days):
    leave_type = LeaveTypeFactory(is_prorated=True)

    assert list_remaining(EmployeeFactory(join_date=join_date), leave_type, 2027) == [expected_days]


def test_a_joiner_gets_all_of_a_type_that_is_not_prorated(leave_type):
    assert list_remaining(EmployeeFactory(join_date=date(2027, 7, 1)), leave_type, 2027) == [14]


def test_a_joiners_part_year_figure_is_not_inherited(db):
    joiner = EmployeeFactory(join_date=date(2027, 7, 1))
    leave_type = LeaveTypeFactory(is_prorated=True)
    set_balance(joiner, leave_type, entitled=Decimal(7))

    assert list_remaining(joiner, leave_type, 2028) == [14]


def test_carried_days_move_up_to_the_cap_and_are_not_inherited(employee, carried_type):
    carry_forward_leave(year=2027, actor=None)

    assert list_remaining(employee, carried_type, 2027, 2028, 2029) == [1, 11, 6]


def test_carried_days_cannot_also_be_spent_in_the_old_year(create_client, employee, carried_type):
    carry_forward_leave(year=2027, actor=None)

    response = post_application(create_client(employee), carried_type, "2027-12-28", "2027-12-29")

    assert get_refusal(response) == (409, "exceeds_balance")


def test_pending_days_are_not_carried(employee, carried_type):
    LeaveRequestFactory(employee=employee, leave_type=carried_type, end=date(2027, 3, 25))

    carry_forward_leave(year=2027, actor=None)

    assert list_remaining(employee, carried_type, 2027, 2028) == [0, 8]


@pytest.mark.parametrize(("cap", "expected_remaining"), [(5, [1, 11]), (2, [4, 8]), (0, [6, 6])])
def test_a_second_run_replaces_the_first(employee, carried_type, cap, expected_remaining):
    carry_forward_leave(year=2027, actor=None)
    LeaveType.objects.filter(id=carried_type.id).update(carry_forward_cap=cap)

    carry_forward_leave(year=2027, actor=None)

    assert list_remaining(employee, carried_type, 2027, 2028) == expected_remaining


def test_nothing_is_carried_from_a_year_before_the_employee_was_entered(carried_type):
    EmployeeFactory(join_date=date(2020, 1, 1), created_at=datetime(2027, 1, 10, tzinfo=UTC))

    assert plan_carry_forward(year=2026) == []


def test_an_imported_balance_of_an_earlier_year_is_carried(carried_type):
    employee = EmployeeFactory(
        join_date=date(2020, 1, 1), created_at=datetime(2027, 1, 10, tzinfo=UTC)
    )
    set_balance(employee, carried_type, year=2026, entitled=Decimal(6), opening_taken=Decimal(4))

    assert [item.carried_days for item in plan_carry_forward(year=2026)] == [2]


def test_nothing_is_carried_for_leavers_or_later_joiners(carried_type):
    EmployeeFactory(is_active=False)
    EmployeeFactory(join_date=date(2028, 1, 3))

    assert plan_carry_forward(year=2027) == []
