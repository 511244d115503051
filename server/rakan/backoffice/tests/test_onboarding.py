from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from rakan.accounts.models import AccountEmail, Employee
from rakan.accounts.tests.factories import PASSWORD, EmployeeFactory
from rakan.backoffice.employees import access
from rakan.backoffice.employees.selectors import build_account_state

LIST_URL = "/admin/accounts/employee/"
CONFIRMED = {"_confirmed": "1"}


def create_joiner(**fields):
    joiner = EmployeeFactory(**fields)
    joiner.password = make_password(None)
    joiner.save()
    return joiner


def create_invitation(employee, **fields):
    fields = {"address": employee.email, "next_attempt_at": None, **fields}
    AccountEmail.objects.create(employee=employee, kind="invitation", **fields)


def get_account_state(employee):
    return Employee.objects.annotate(state=build_account_state()).get(id=employee.id).state


def post_bulk_action(client, action, employees):
    data = {"action": action, "_selected_action": [employee.id for employee in employees]}
    return client.post(LIST_URL, data | CONFIRMED, follow=True)


def issue_password(client, employee):
    response = client.post(f"{LIST_URL}{employee.id}/one-time-password/", CONFIRMED)
    [(_, password)] = response.context["passwords"]
    return password


def sign_in(client, employee, password):
    return client.post(
        "/auth/login", {"email": employee.email, "password": password}, format="json"
    )


@pytest.fixture
def joiner(db):
    return create_joiner(email="joiner@example.com")


def test_invitation_is_emailed_with_a_set_password_link(
    backoffice_client, joiner, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        backoffice_client.post(f"{LIST_URL}invite/", CONFIRMED)

    [message] = mailoutbox
    assert message.to == ["joiner@example.com"]
    assert "/password/" in message.body


def test_opening_the_invitation_page_sends_nothing(backoffice_client, joiner):
    backoffice_client.get(f"{LIST_URL}invite/")

    assert not AccountEmail.objects.exists()


def test_inviting_new_staff_skips_those_already_invited(backoffice_client, joiner):
    create_invitation(create_joiner(), sent_at=timezone.now())

    response = backoffice_client.post(f"{LIST_URL}invite/", CONFIRMED, follow=True)

    assert "Sending 1 invitation." in response.text


def test_invitation_can_be_sent_again(backoffice_client, joiner):
    create_invitation(joiner, sent_at=timezone.now())

    backoffice_client.post(f"{LIST_URL}{joiner.id}/invite/", CONFIRMED)

    assert joiner.account_emails.count() == 2


def test_bulk_invitation_skips_leavers_and_people_with_a_password(
    backoffice_client, joiner, employee
):
    selected = [joiner, employee, create_joiner(is_active=False)]

    post_bulk_action(backoffice_client, "invite_selected", selected)

    assert AccountEmail.objects.get().employee == joiner


def test_repeated_click_queues_one_invitation(backoffice_client, joiner):
    post_bulk_action(backoffice_client, "invite_selected", [joiner])
    post_bulk_action(backoffice_client, "invite_selected", [joiner])

    assert AccountEmail.objects.count() == 1


@pytest.mark.parametrize(
    ("sent_age", "is_queued", "attempt_count", "expected_state"),
    [
        (None, True, 0, "sending"),
        (None, True, 2, "retrying"),
        (None, False, 11, "failed"),
        (timedelta(days=2), False, 1, "invited"),
        (timedelta(days=4), False, 1, "expired"),
    ],
)
def test_state_follows_the_invitation(joiner, sent_age, is_queued, attempt_count, expected_state):
    create_invitation(
        joiner,
        sent_at=sent_age and timezone.now() - sent_age,
        next_attempt_at=timezone.now() if is_queued else None,
        attempt_count=attempt_count,
    )

    assert get_account_state(joiner) == expected_state


def test_invitation_to_a_former_address_does_not_count(joiner):
    create_invitation(joiner, address="typo@example.com", sent_at=timezone.now())

    assert get_account_state(joiner) == "not_invited"


def test_one_time_password_signs_in_and_must_be_changed(
    backoffice_client, anonymous_client, joiner
):
    password = issue_password(backoffice_client, joiner)

    assert sign_in(anonymous_client, joiner, password).status_code == 200
    assert get_account_state(joiner) == "one_time_password"


def test_one_time_password_replaces_the_old_one(backoffice_client, anonymous_client, employee):
    issue_password(backoffice_client, employee)

    assert sign_in(anonymous_client, employee, PASSWORD).status_code == 401


def test_one_time_password_signs_the_employee_out(backoffice_client, create_client, employee):
    client = create_client(employee)

    issue_password(backoffice_client, employee)

    assert client.get("/me").status_code == 401


def test_one_time_password_is_told_by_email_and_in_the_inbox(backoffice_client, employee):
    issue_password(backoffice_client, employee)

    assert employee.account_emails.get().kind == "access_changed"
    assert employee.notifications.get().title == "HR changed your sign-in"


def test_one_time_password_is_audited(backoffice_client, hr_admin, employee):
    issue_password(backoffice_client, employee)

    version = employee.history.latest()
    assert (version.history_user, version.history_change_reason) == (
        hr_admin,
        "One-time password issued",
    )


def test_admin_cannot_issue_their_own_one_time_password(backoffice_client, hr_admin):
    response = backoffice_client.post(f"{LIST_URL}{hr_admin.id}/one-time-password/", CONFIRMED)

    assert "Use “Change password” for your own account." in response.text


def test_bulk_passwords_skip_people_who_chose_their_own(backoffice_client, joiner, employee):
    response = post_bulk_action(backoffice_client, "issue_selected_passwords", [joiner, employee])

    assert [recipient for recipient, _ in response.context["passwords"]] == [joiner]


def test_bulk_passwords_past_the_limit_are_refused(backoffice_client, joiner, monkeypatch):
    monkeypatch.setattr(access, "MAX_PASSWORD_COUNT", 1)

    response = post_bulk_action(
        backoffice_client, "issue_selected_passwords", [joiner, create_joiner()]
    )

    assert "Select at most 1 people." in response.text
