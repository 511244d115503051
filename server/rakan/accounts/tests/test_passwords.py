import re
from datetime import timedelta
from unittest import mock

import pytest
import time_machine
from django.core import mail
from django.utils import timezone

from rakan.accounts.email_messages import create_set_password_link
from rakan.accounts.passwords import request_password_reset
from rakan.accounts.tasks import send_pending_account_emails
from rakan.accounts.tests.factories import PASSWORD, EmployeeFactory

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "durian-season-7"


@pytest.fixture
def request_reset(anonymous_client, django_capture_on_commit_callbacks):
    def post_request(email):
        with django_capture_on_commit_callbacks(execute=True):
            return anonymous_client.post("/auth/forgot", {"email": email})

    return post_request


def submit_password_page(client, link, password=NEW_PASSWORD):
    form_url = client.get(link).url
    return client.post(form_url, {"new_password1": password, "new_password2": password})


def change_password(api_client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return api_client.post("/auth/change-password", body)


def test_the_emailed_link_sets_the_password(employee, request_reset, client):
    request_reset(employee.email)

    submit_password_page(client, re.search(r"http\S+", mail.outbox[0].body).group())

    employee.refresh_from_db()
    assert employee.check_password(NEW_PASSWORD)


def test_the_reset_email_is_in_the_employees_language(request_reset):
    request_reset(EmployeeFactory(locale="ms").email)

    assert mail.outbox[0].subject == "Set semula kata laluan Rakan anda"


def test_an_unknown_email_is_accepted_and_sends_nothing(request_reset):
    assert (request_reset("nobody@example.com").status_code, mail.outbox) == (204, [])


def test_repeated_requests_send_one_email(employee, request_reset):
    request_reset(employee.email)
    request_reset(employee.email)

    assert len(mail.outbox) == 1


def test_the_email_is_sent_once_smtp_is_back(employee, request_reset):
    with mock.patch.object(mail.EmailMessage, "send", side_effect=ConnectionRefusedError):
        request_reset(employee.email)

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        send_pending_account_emails()

    assert [message.to for message in mail.outbox] == [[employee.email]]


def test_no_link_goes_to_an_address_that_hr_has_replaced(employee):
    request_password_reset(email=employee.email)
    employee.email = "new@example.com"
    employee.save()

    send_pending_account_emails()

    assert mail.outbox == []


def test_a_link_works_once(employee, client):
    link = create_set_password_link(employee)
    submit_password_page(client, link)

    assert "This link has expired" in client.get(link, follow=True).text


def test_a_deactivated_employees_link_is_expired(client):
    link = create_set_password_link(EmployeeFactory(is_active=False))

    assert "This link has expired" in client.get(link, follow=True).text


@pytest.mark.parametrize(
    ("locale", "expected_message"),
    [
        ("en", "That password is too easy to guess."),
        ("ms", "Kata laluan itu terlalu mudah diteka."),
        ("zh", "此密码太容易被猜到。"),
    ],
)
def test_the_page_explains_a_weak_password_in_the_employees_language(
    client, locale, expected_message
):
    link = create_set_password_link(EmployeeFactory(locale=locale))

    assert expected_message in submit_password_page(client, link, "password123").text


def test_a_reset_revokes_every_session(employee, create_client, client):
    api_client = create_client(employee)

    submit_password_page(client, create_set_password_link(employee))

    assert api_client.get("/me").status_code == 401


def test_a_change_revokes_only_the_other_sessions(employee, create_client):
    this_phone, other_phone = create_client(employee), create_client(employee)

    change_password(this_phone)

    assert (this_phone.get("/me").status_code, other_phone.get("/me").status_code) == (200, 401)


@pytest.mark.parametrize(
    ("current_password", "new_password", "expected_fields"),
    [
        ("wrong", NEW_PASSWORD, {"currentPassword": ["incorrect_password"]}),
        (PASSWORD, PASSWORD, {"newPassword": ["password_unchanged"]}),
        (PASSWORD, "k9#x", {"newPassword": ["password_too_short"]}),
    ],
)
def test_a_refused_change_names_the_field(
    employee, create_client, current_password, new_password, expected_fields
):
    response = change_password(create_client(employee), current_password, new_password)

    assert response.json()["fields"] == expected_fields


def test_a_one_time_password_blocks_the_api(create_client):
    response = create_client(EmployeeFactory(must_change_password=True)).get("/home")

    assert (response.status_code, response.json()["code"]) == (403, "password_change_required")


def test_changing_a_one_time_password_opens_the_api(create_client):
    api_client = create_client(EmployeeFactory(must_change_password=True))

    change_password(api_client)

    assert api_client.get("/home").status_code == 200


def test_five_wrong_current_passwords_block_the_right_one(employee, create_client):
    api_client = create_client(employee)
    for _ in range(5):
        change_password(api_client, current_password="wrong")

    response = change_password(api_client)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")
    employee.refresh_from_db()
    assert employee.check_password(PASSWORD)
