"""HR changes a leave type after it has been used. In March 2027 the 22nd is a Monday."""

from datetime import UTC, date, datetime

import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.leave.balances import get_balance
from rakan.leave.models import LeaveRequest
from rakan.leave.tests.factories import ApprovedLeaveRequestFactory, LeaveTypeFactory


@pytest.fixture
def leave_type(db):
    return LeaveTypeFactory(annual_days=12, created_at=datetime(2025, 6, 1, tzinfo=UTC))


@pytest.fixture
def edit_type(client, hr_admin, leave_type, time_machine):
    def submit_form(*, year=2027, **changes):
        time_machine.move_to(datetime(year, 3, 22, tzinfo=UTC))
        client.force_login(hr_admin, backend="django.contrib.auth.backends.ModelBackend")
        names = ("name_en", "annual_days", "carry_forward_cap", "position", "is_active")
        fields = {name: getattr(leave_type, name) for name in names}
        client.post(f"/admin/leave/leavetype/{leave_type.id}/change/", fields | changes)

    return submit_form


def list_entitlements(employee, leave_type, *years):
    return [
        get_balance(employee=employee, leave_type=leave_type, year=year).entitled for year in years
    ]


def test_new_annual_days_apply_from_the_current_year(employee, leave_type, edit_type):
    edit_type(annual_days=16)

    assert list_entitlements(employee, leave_type, 2025, 2026, 2027, 2028) == [12, 12, 16, 16]


def test_a_second_edit_in_one_year_keeps_the_past_years(employee, leave_type, edit_type):
    edit_type(annual_days=61)
    edit_type(annual_days=16)

    assert list_entitlements(employee, leave_type, 2026, 2027) == [12, 16]


def test_each_past_year_keeps_the_annual_days_that_it_ended_with(employee, leave_type, edit_type):
    edit_type(year=2026, annual_days=14)
    edit_type(year=2028, annual_days=16)

    assert list_entitlements(employee, leave_type, 2025, 2026, 2027, 2028) == [12, 14, 14, 16]


def test_an_edit_in_the_types_first_year_applies_to_every_year(employee, leave_type, edit_type):
    edit_type(year=2025, annual_days=16)

    assert list_entitlements(employee, leave_type, 2024, 2025) == [16, 16]


def test_prorating_does_not_lower_a_past_joiners_entitlement(leave_type, edit_type):
    joiner = EmployeeFactory(join_date=date(2026, 7, 1))

    edit_type(is_prorated=True)

    assert list_entitlements(joiner, leave_type, 2026) == [12]


def create_past_and_upcoming_leave(employee, leave_type):
    """Friday to Monday, once before 22 March and once after it."""
    for start, end in [(12, 15), (26, 29)]:
        ApprovedLeaveRequestFactory(
            employee=employee,
            leave_type=leave_type,
            start=date(2027, 3, start),
            end=date(2027, 3, end),
        )


def list_request_days():
    return list(LeaveRequest.objects.order_by("start").values_list("days", flat=True))


def test_counting_calendar_days_recounts_only_upcoming_leave(employee, leave_type, edit_type):
    create_past_and_upcoming_leave(employee, leave_type)

    edit_type(counts_calendar_days=True)

    assert list_request_days() == [2, 4]


def test_a_recount_notifies_the_owner(employee, leave_type, edit_type):
    create_past_and_upcoming_leave(employee, leave_type)

    edit_type(counts_calendar_days=True)

    assert employee.notifications.get().body == (
        "HR changed which days count in your leave: 26 Mar – 29 Mar."
    )
