import pytest

from rakan.accounts.models import AccountEmail, Employee, Role
from rakan.accounts.sessions import create_device_session
from rakan.accounts.tests.factories import AdminFactory, EmployeeFactory
from rakan.backoffice.employees.services import save_employees
from rakan.core.errors import ConflictError
from rakan.core.tests.concurrency import run_concurrently

LIST_URL = "/admin/accounts/employee/"
NEW_EMPLOYEE = {
    "employee_number": "00200",
    "name": "Ali",
    "email": "Ali@Example.com",
    "dept": "Sales",
    "role": "employee",
    "locale": "en",
}


@pytest.fixture
def submit_changes(backoffice_client):
    def post_change_form(employee, **changes):
        data = {name: getattr(employee, name) for name in NEW_EMPLOYEE}
        data |= {"manager": employee.manager_id or "", **changes}
        return backoffice_client.post(f"{LIST_URL}{employee.id}/change/", data)

    return post_change_form


def get_errors(response):
    return response.context["adminform"].form.errors


def test_new_employee_is_stored_with_normalised_values(backoffice_client):
    data = NEW_EMPLOYEE | {"phone": "012-345 6789", "weekend_days": [4, 5]}

    backoffice_client.post(f"{LIST_URL}add/", data)

    stored = Employee.objects.values_list("email", "phone", "weekend_days").get(name="Ali")
    assert stored == ("ali@example.com", "+60123456789", [4, 5])


def test_number_that_differs_only_in_leading_zeros_is_refused(backoffice_client):
    EmployeeFactory(name="Siti", employee_number="200")

    response = backoffice_client.post(f"{LIST_URL}add/", NEW_EMPLOYEE)

    assert get_errors(response) == {"employee_number": ["Siti has the number 200."]}


def test_named_manager_gets_the_manager_role(submit_changes, employee, colleague):
    submit_changes(employee, manager=colleague.id)

    colleague.refresh_from_db()
    assert colleague.role == Role.MANAGER


def test_admin_named_as_a_manager_stays_an_admin(submit_changes, employee, hr_admin):
    submit_changes(employee, manager=hr_admin.id)

    hr_admin.refresh_from_db()
    assert hr_admin.role == Role.ADMIN


def test_manager_cycle_is_refused(submit_changes, manager, employee):
    assert get_errors(submit_changes(manager, manager=employee.id))["manager"] == [
        "The reporting line would go in a circle: Daniel Tan → Nur Aisyah Rahman → Daniel Tan."
    ]


def test_refused_form_keeps_what_was_typed(submit_changes, manager, employee):
    response = submit_changes(manager, manager=employee.id, dept="Key accounts")

    assert 'value="Key accounts"' in response.text


def test_deactivated_person_cannot_be_named_as_a_manager(submit_changes, employee):
    leaver = EmployeeFactory(name="Siti", is_active=False)

    assert get_errors(submit_changes(employee, manager=leaver.id)) == {
        "manager": ["Siti is deactivated and cannot be a manager."]
    }


def test_manager_with_direct_reports_cannot_be_demoted(submit_changes, manager, employee):
    assert get_errors(submit_changes(manager, role="employee")) == {
        "role": ["Staff report to this person. Give them another manager first."]
    }


def test_last_admin_cannot_be_demoted(submit_changes, hr_admin):
    assert get_errors(submit_changes(hr_admin, role="manager")) == {
        "role": ["This is the last HR admin. Make someone else an HR admin first."]
    }


def test_one_of_two_admins_can_be_demoted(submit_changes):
    other_admin = AdminFactory()

    submit_changes(other_admin, role="employee")

    other_admin.refresh_from_db()
    assert other_admin.role == Role.EMPLOYEE


def test_email_change_signs_the_employee_out(submit_changes, employee, create_client):
    client = create_client(employee)

    submit_changes(employee, email="new@example.com")

    assert client.get("/me").status_code == 401


def test_email_change_is_told_at_the_old_address(submit_changes):
    submit_changes(EmployeeFactory(email="old@example.com"), email="new@example.com")

    assert AccountEmail.objects.values_list("kind", "address").get() == (
        "access_changed",
        "old@example.com",
    )


def test_email_change_is_told_in_the_inbox(submit_changes, employee):
    submit_changes(employee, email="new@example.com")

    assert employee.notifications.get().title == "HR changed your sign-in"


def test_other_change_keeps_device_sessions(submit_changes, employee):
    create_device_session(employee=employee)

    submit_changes(employee, dept="Finance")

    assert employee.device_sessions.count() == 1


def test_employee_cannot_be_deleted(backoffice_client, employee):
    assert backoffice_client.post(f"{LIST_URL}{employee.id}/delete/").status_code == 403


def test_list_query_count_does_not_grow(backoffice_client, manager, django_assert_max_num_queries):
    EmployeeFactory.create_batch(30, manager=manager)

    with django_assert_max_num_queries(8):
        backoffice_client.get(LIST_URL)


@pytest.mark.django_db(transaction=True)
def test_concurrent_changes_cannot_form_a_manager_cycle():
    first, second = EmployeeFactory.create_batch(2)

    def assign_manager(employee, manager):
        employee.manager_id = manager.id
        try:
            save_employees(employees=[employee], actor=None)
        except ConflictError:
            return "refused"
        return "saved"

    results = run_concurrently(
        lambda: assign_manager(first, second), lambda: assign_manager(second, first)
    )

    assert sorted(results) == ["refused", "saved"]
