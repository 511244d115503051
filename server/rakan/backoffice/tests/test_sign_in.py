import pytest

from rakan.accounts.sessions import create_device_session
from rakan.accounts.tests.factories import PASSWORD, AdminFactory, EmployeeFactory

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "another-horse-77"


def sign_in(client, employee, password=PASSWORD):
    return client.post("/admin/login/", {"username": employee.email, "password": password})


def change_password(client):
    data = {"old_password": PASSWORD, "new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}
    client.post("/admin/password_change/", data | {"_confirmed": "1"})


def test_admin_signs_in_to_the_dashboard(client, hr_admin):
    assert sign_in(client, hr_admin).url == "/admin/"


@pytest.mark.parametrize(
    "fields", [{"role": "employee"}, {"role": "manager"}, {"role": "admin", "is_active": False}]
)
def test_only_an_active_admin_can_sign_in(client, fields):
    assert "Invalid credentials" in sign_in(client, EmployeeFactory(**fields)).text


def test_five_wrong_passwords_lock_the_right_one_out(client, hr_admin):
    for _ in range(5):
        sign_in(client, hr_admin, "wrong")

    assert sign_in(client, hr_admin).status_code == 429


def test_one_time_password_leads_to_choosing_a_password(client):
    assert "/password/" in sign_in(client, AdminFactory(must_change_password=True)).url


def test_one_time_password_does_not_open_the_back_office(client):
    sign_in(client, AdminFactory(must_change_password=True))

    assert client.get("/admin/").status_code == 302


def test_demoted_admin_loses_the_open_session(backoffice_client, hr_admin):
    hr_admin.role = "manager"
    hr_admin.save()

    assert backoffice_client.get("/admin/audit-trail/").status_code == 302


def test_password_change_revokes_device_sessions(backoffice_client, hr_admin):
    create_device_session(employee=hr_admin)

    change_password(backoffice_client)

    assert not hr_admin.device_sessions.exists()


def test_password_change_keeps_the_browser_signed_in(backoffice_client):
    change_password(backoffice_client)

    assert backoffice_client.get("/admin/").status_code == 200


def test_forgotten_password_queues_a_reset_email(client, hr_admin):
    client.post("/admin/forgotten-password/", {"email": hr_admin.email})

    assert hr_admin.account_emails.get().kind == "password_reset"
