from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.db import transaction
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.sessions import create_device_session
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.core.tests.concurrency import run_concurrently
from rakan.notifications import delivery
from rakan.notifications.models import Notification, OutboxEntry
from rakan.notifications.tasks import deliver_pending_notifications
from rakan.notifications.tests.helpers import create_text, notify_of_decision, register_phone

pytestmark = pytest.mark.usefixtures("emitted_events")


def create_employees(count):
    return Employee.objects.bulk_create(EmployeeFactory.build_batch(count, password=None))


def test_notification_is_written_in_the_recipient_language(db):
    recipients = [EmployeeFactory(locale=locale) for locale in ("en", "ms", "zh")]

    notify_of_decision(*recipients)

    titles = [recipient.notifications.get().title for recipient in recipients]
    assert titles == ["Claim approved", "Tuntutan diluluskan", "报销已批准"]


def test_each_recipient_can_have_their_own_target(employee, colleague):
    target_ids = {employee.id: uuid4(), colleague.id: uuid4()}

    notify_of_decision(employee, colleague, target_id=target_ids)

    assert dict(Notification.objects.values_list("employee_id", "target_id")) == target_ids


def test_deactivated_employee_is_not_notified(db):
    notify_of_decision(EmployeeFactory(is_active=False))

    assert not Notification.objects.exists()


def test_repeated_recipient_is_notified_once(employee):
    notify_of_decision(employee, employee)

    assert Notification.objects.count() == 1


def test_rollback_discards_the_notification(employee):
    with transaction.atomic():
        notify_of_decision(employee)
        transaction.set_rollback(True)

    assert (Notification.objects.count(), OutboxEntry.objects.count()) == (0, 0)


def test_repeated_unique_key_is_not_queued_again(employee):
    notify_of_decision(employee, unique_key="reminder:1")
    notify_of_decision(employee, unique_key="reminder:1")

    assert (Notification.objects.count(), OutboxEntry.objects.count()) == (1, 1)


def test_replaced_notification_is_not_delivered(employee, emitted_events):
    create_device_session(employee=employee)
    notify_of_decision(employee, body=create_text("First"), replaces_previous=True)
    notify_of_decision(employee, body=create_text("Second"), replaces_previous=True)

    deliver_pending_notifications()

    assert [event.payload["body"] for event in emitted_events] == ["Second"]


def test_commit_delivers_the_inbox_row_to_its_recipient_only(
    create_client, employee, colleague, emitted_events, django_capture_on_commit_callbacks
):
    employee_client = create_client(employee)
    create_device_session(employee=colleague)

    with django_capture_on_commit_callbacks(execute=True):
        notify_of_decision(employee)

    [inbox_row] = employee_client.get("/notifications").json()["results"]
    assert emitted_events == [("notification:new", inbox_row, {employee.id})]


def test_recipient_without_a_session_causes_no_broadcast(employee, emitted_events):
    notify_of_decision(employee)

    deliver_pending_notifications()

    assert emitted_events == []


def test_notification_read_before_delivery_is_not_sent(employee, mailoutbox):
    notify_of_decision(employee, has_email_fallback=True)
    Notification.objects.update(read=True)

    deliver_pending_notifications()

    assert mailoutbox == []


def test_employee_without_a_push_token_gets_an_email(db, mailoutbox):
    notify_of_decision(
        EmployeeFactory(email="siti@example.com", locale="ms"), has_email_fallback=True
    )

    deliver_pending_notifications()

    [email] = mailoutbox
    assert (email.to, email.subject) == (["siti@example.com"], "Tuntutan diluluskan")
    assert email.body.startswith("Daniel Tan approved your claim.\n\nBuka Rakan")


def test_token_without_a_configured_gateway_gets_the_email(employee, mailoutbox):
    register_phone(employee, "ios")
    notify_of_decision(employee, has_email_fallback=True)

    deliver_pending_notifications()

    assert len(mailoutbox) == 1


def test_email_is_sent_only_when_requested(employee, mailoutbox):
    notify_of_decision(employee)

    deliver_pending_notifications()

    assert mailoutbox == []


def test_line_break_in_a_title_stays_out_of_the_email_headers(employee, mailoutbox):
    notify_of_decision(employee, title=create_text("Paid\nBcc: x@y.z"), has_email_fallback=True)

    deliver_pending_notifications()

    assert mailoutbox[0].subject == "Paid Bcc: x@y.z"


def test_email_is_retried_after_an_smtp_outage(
    employee, settings, closed_port, mailoutbox, time_machine
):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", closed_port
    notify_of_decision(employee, has_email_fallback=True)
    deliver_pending_notifications()
    assert mailoutbox == []

    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
    time_machine.move_to(timezone.now() + timedelta(minutes=1))
    deliver_pending_notifications()

    assert len(mailoutbox) == 1


def test_single_notification_is_delivered_before_a_broadcast(employee, emitted_events):
    recipients = [employee, *create_employees(3)]
    for recipient in recipients:
        create_device_session(employee=recipient)
    notify_of_decision(*recipients, body=create_text("Broadcast"))
    notify_of_decision(employee, body=create_text("Decision"))

    deliver_pending_notifications()

    assert emitted_events[0].payload["body"] == "Decision"


def test_450_recipients_take_3_queries(db, django_assert_num_queries):
    recipients = create_employees(450)

    with django_assert_num_queries(3):
        notify_of_decision(*recipients, replaces_previous=True)

    assert sorted(len(entry.notification_ids) for entry in OutboxEntry.objects.all()) == [
        50,
        200,
        200,
    ]


def test_delivery_query_count_does_not_grow_with_recipients(db, django_assert_max_num_queries):
    notify_of_decision(*create_employees(200))

    with django_assert_max_num_queries(12):
        deliver_pending_notifications()


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_deliver_once(employee, mailoutbox, monkeypatch):
    monkeypatch.setattr(deliver_pending_notifications, "delay", lambda: None)
    notify_of_decision(employee, has_email_fallback=True)

    run_concurrently(*[deliver_pending_notifications.run] * 4)

    assert len(mailoutbox) == 1


def test_entry_that_raises_does_not_block_later_entries(
    employee, colleague, monkeypatch, emitted_events
):
    monkeypatch.setattr(delivery, "send_notification_email", Mock(side_effect=ValueError))
    create_device_session(employee=colleague)
    notify_of_decision(employee, has_email_fallback=True)
    notify_of_decision(colleague)

    deliver_pending_notifications()

    assert [event.employee_ids for event in emitted_events] == [{colleague.id}]
