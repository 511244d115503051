import pytest

from rakan.accounts.tests.factories import AdminFactory, EmployeeFactory
from rakan.approvals.routing import can_decide, list_approvers, require_rejection_note
from rakan.core.errors import InvalidFieldsError

pytestmark = pytest.mark.django_db


def test_a_request_goes_to_the_manager(employee, manager, hr_admin):
    assert list_approvers(owner=employee) == [manager]


def test_a_request_goes_to_the_admins_when_the_manager_is_deactivated(employee, manager, hr_admin):
    manager.is_active = False

    assert list_approvers(owner=employee) == [hr_admin]


def test_an_admins_request_goes_to_the_other_admins(hr_admin):
    other_admin = AdminFactory()

    assert list_approvers(owner=hr_admin) == [other_admin]


def test_the_only_admins_request_has_no_approver(hr_admin):
    assert list_approvers(owner=hr_admin) == []


def test_an_admin_cannot_decide_their_own_request(hr_admin):
    assert not can_decide(actor=hr_admin, owner=hr_admin)


def test_a_managers_manager_cannot_decide(employee, manager):
    assert not can_decide(actor=manager, owner=EmployeeFactory(manager=employee))


def test_a_rejection_note_of_ideographic_spaces_is_empty():
    with pytest.raises(InvalidFieldsError, match="note: required"):
        require_rejection_note(" \u3000\n")
