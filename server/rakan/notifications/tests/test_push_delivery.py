import json

import pytest
from django.utils import timezone

from rakan.accounts.models import DeviceSession
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.notifications.models import Notification, OutboxEntry
from rakan.notifications.tests.helpers import (
    create_text,
    deliver_decision,
    register_phone,
)

pytestmark = pytest.mark.usefixtures("emitted_events")


def test_accepted_push_completes_delivery_without_email(gateway, employee, mailoutbox):
    deliver_decision(employee, has_email_fallback=True)

    assert len(gateway.requests) == 1
    assert mailoutbox == []
    assert not OutboxEntry.objects.exists()


@pytest.mark.parametrize("character", ["😀", "\x01"])
def test_payload_stays_within_4096_bytes(gateway, employee, character):
    text = create_text(character * 5000)

    deliver_decision(employee, title=text, body=text)

    assert len(gateway.requests[0].content) <= 4096


def test_expired_session_gets_no_push(gateway, employee):
    DeviceSession.objects.update(expires_at=timezone.now())

    deliver_decision(employee)

    assert gateway.requests == []


def test_each_recipient_gets_their_own_push(apns, db):
    recipients = EmployeeFactory.create_batch(30)
    for recipient in recipients:
        register_phone(recipient, "ios", recipient.id.hex)

    deliver_decision(*recipients)

    pushes = {
        (headers[":path"], json.loads(content)["body"]["id"]) for headers, content in apns.requests
    }
    assert pushes == {
        (f"/3/device/{notification.employee_id.hex}", str(notification.id))
        for notification in Notification.objects.all()
    }
