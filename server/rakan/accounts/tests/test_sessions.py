from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from rakan.accounts.models import DeviceSession
from rakan.accounts.tasks import delete_expired_device_sessions
from rakan.accounts.tests.factories import PASSWORD, EmployeeFactory

pytestmark = pytest.mark.django_db

INVALID_CREDENTIALS = {"code": "invalid_credentials", "detail": "Invalid credentials"}


def sign_in(email, password=PASSWORD, address="127.0.0.1"):
    body = {"email": email, "password": password}
    return APIClient().post("/auth/login", body, REMOTE_ADDR=address)


def refresh_tokens(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def get_profile(access_token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {access_token}"})


def fail_sign_ins(email, attempt_count):
    for _ in range(attempt_count):
        sign_in(email, "wrong")


def travel_forward(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


@pytest.fixture
def tokens(employee):
    return sign_in(employee.email).json()


def test_the_access_token_identifies_the_employee(tokens):
    assert get_profile(tokens["accessToken"]).json()["name"] == "Nur Aisyah Rahman"


def test_the_email_is_matched_in_any_case(employee):
    assert sign_in(f" {employee.email.upper()} ").status_code == 200


def test_an_unknown_email_gets_invalid_credentials():
    response = sign_in("nobody@example.com")

    assert (response.status_code, response.json()) == (401, INVALID_CREDENTIALS)


def test_a_wrong_password_gets_invalid_credentials(employee):
    response = sign_in(employee.email, "wrong")

    assert (response.status_code, response.json()) == (401, INVALID_CREDENTIALS)


def test_a_deactivated_account_gets_invalid_credentials():
    response = sign_in(EmployeeFactory(is_active=False).email)

    assert (response.status_code, response.json()) == (401, INVALID_CREDENTIALS)


def test_five_failures_lock_the_account_at_that_address(employee):
    fail_sign_ins(employee.email.upper(), 5)

    response = sign_in(employee.email)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


def test_a_lockout_spares_colleagues_at_the_same_address(employee, colleague):
    fail_sign_ins(employee.email, 5)

    assert sign_in(colleague.email).status_code == 200


def test_a_lockout_spares_the_account_at_another_address(employee):
    fail_sign_ins(employee.email, 5)

    assert sign_in(employee.email, address="127.0.0.2").status_code == 200


def test_a_lockout_expires_after_15_minutes(employee):
    fail_sign_ins(employee.email, 5)

    with travel_forward(minutes=16):
        assert sign_in(employee.email).status_code == 200


def test_a_sign_in_resets_the_failure_count(employee):
    fail_sign_ins(employee.email, 4)
    sign_in(employee.email)
    fail_sign_ins(employee.email, 4)

    assert sign_in(employee.email).status_code == 200


def test_a_sign_in_adds_nothing_to_the_audit_trail(employee):
    sign_in(employee.email)

    assert employee.history.count() == 1


def test_the_access_token_expires_after_an_hour(tokens):
    with travel_forward(minutes=61):
        assert get_profile(tokens["accessToken"]).status_code == 401


def test_a_refresh_token_is_not_an_access_token(tokens):
    assert get_profile(tokens["refreshToken"]).status_code == 401


def test_a_refresh_can_be_repeated_after_a_lost_response(tokens):
    refresh_tokens(tokens["refreshToken"])

    assert (
        get_profile(refresh_tokens(tokens["refreshToken"]).json()["accessToken"]).status_code == 200
    )


def test_a_refresh_extends_the_session(tokens):
    with travel_forward(days=50):
        refresh_token = refresh_tokens(tokens["refreshToken"]).json()["refreshToken"]

    with travel_forward(days=100):
        assert refresh_tokens(refresh_token).status_code == 200


def test_signing_out_revokes_both_tokens(tokens):
    APIClient().post("/auth/logout", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    assert get_profile(tokens["accessToken"]).status_code == 401
    assert refresh_tokens(tokens["refreshToken"]).status_code == 401


def test_signing_out_keeps_the_other_devices(employee, tokens, create_client):
    create_client(employee).post("/auth/logout")

    assert get_profile(tokens["accessToken"]).status_code == 200


def test_a_deactivated_account_gets_401_on_its_next_call(employee, tokens):
    employee.is_active = False
    employee.save()

    assert get_profile(tokens["accessToken"]).status_code == 401


def test_only_expired_sessions_are_deleted(tokens, colleague):
    with travel_forward(days=61):
        sign_in(colleague.email)
        delete_expired_device_sessions()

    assert [session.employee for session in DeviceSession.objects.all()] == [colleague]
