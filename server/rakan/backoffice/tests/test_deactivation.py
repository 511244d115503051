from datetime import date, datetime

import pytest

from rakan.accounts.selectors import list_active_admins
from rakan.accounts.tests.factories import AdminFactory
from rakan.attendance.tests.factories import ShiftFactory
from rakan.backoffice.employees.deactivation import deactivate_employee
from rakan.claims.tests.factories import ClaimFactory
from rakan.core.errors import ConflictError
from rakan.core.tests.concurrency import run_concurrently
from rakan.leave.tests.factories import LeaveRequestFactory
from rakan.payslips.tests.factories import DraftPayslipFactory


@pytest.fixture(autouse=True)
def move_to_march(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-03-16T12:00+08:00"))


def post_action(client, employee, action):
    url = f"/admin/accounts/employee/{employee.id}/{action}/"
    return client.post(url, {"_confirmed": "1"}, follow=True)


def test_preview_lists_what_is_affected(backoffice_client, manager, employee):
    LeaveRequestFactory(employee=employee)
    ClaimFactory(employee=employee, status="submitted")
    ClaimFactory(employee=manager, status="approved", amount_minor_units=7500)
    ShiftFactory(employee=manager, date=date(2027, 3, 17))
    DraftPayslipFactory(employee=manager)

    response = backoffice_client.get(f"/admin/accounts/employee/{manager.id}/deactivate/")

    assert dict(response.context["facts"]) == {
        "Direct reports": "1; give them a new manager",
        "Requests rerouted": "2, to the HR admins",
        "Own waiting requests": "None",
        "Future shifts removed": "1",
        "Unpaid claims": "1 (75.00 MYR), still payable",
        "Unpublished payslips": "1; publish first, because a deactivated person cannot open the app",
    }


def test_deactivated_employee_is_signed_out_on_the_next_call(
    backoffice_client, create_client, employee
):
    client = create_client(employee)

    post_action(backoffice_client, employee, "deactivate")

    assert client.get("/me").status_code == 401


def test_deactivation_removes_only_future_shifts(backoffice_client, employee):
    ShiftFactory(employee=employee, date=date(2027, 3, 15))
    ShiftFactory(employee=employee, date=date(2027, 3, 17))

    post_action(backoffice_client, employee, "deactivate")

    assert employee.shifts.get().date == date(2027, 3, 15)


def test_last_admin_cannot_be_deactivated(backoffice_client, hr_admin):
    response = post_action(backoffice_client, hr_admin, "deactivate")

    assert "This is the last HR admin." in response.text
    assert list_active_admins().count() == 1


def test_reactivation_makes_the_employee_active(backoffice_client, employee):
    post_action(backoffice_client, employee, "deactivate")

    post_action(backoffice_client, employee, "reactivate")

    employee.refresh_from_db()
    assert employee.is_active


def test_reactivation_does_not_revive_old_tokens(backoffice_client, create_client, employee):
    client = create_client(employee)
    post_action(backoffice_client, employee, "deactivate")

    post_action(backoffice_client, employee, "reactivate")

    assert client.get("/me").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_two_admins_deactivating_each_other_leave_one():
    first, second = AdminFactory.create_batch(2)

    def deactivate(employee, actor):
        try:
            deactivate_employee(employee_id=employee.id, actor=actor)
        except ConflictError:
            return "refused"
        return "deactivated"

    results = run_concurrently(lambda: deactivate(first, second), lambda: deactivate(second, first))

    assert sorted(results) == ["deactivated", "refused"]
