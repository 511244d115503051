import json
from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from rakan.notifications.models import Notification, NotificationKind
from rakan.notifications.tests.helpers import (
    CLAIM_ID,
    deliver_decision,
    deliver_next_attempt,
    get_retry_delay,
    register_phone,
)

pytestmark = pytest.mark.usefixtures("emitted_events")


def test_apns_request_follows_the_provider_api(apns, employee):
    register_phone(employee, "ios", "a1b2c3")

    deliver_decision(employee)

    notification_id = str(Notification.objects.get().id)
    [(headers, content)] = apns.requests
    assert headers.items() >= {
        (":method", "POST"),
        (":path", "/3/device/a1b2c3"),
        ("apns-topic", "com.example.rakan"),
        ("apns-push-type", "alert"),
        ("apns-collapse-id", notification_id),
    }
    assert json.loads(content) == {
        "aps": {
            "alert": {"title": "Claim approved", "body": "Daniel Tan approved your claim."},
            "sound": "default",
        },
        "body": {"id": notification_id, "targetType": "claim", "targetId": str(CLAIM_ID)},
    }


def test_apns_provider_token_is_signed_with_the_team_key(apns, apns_key, employee):
    register_phone(employee, "ios")

    deliver_decision(employee)

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    public_key = jwt.Key.load(apns_key.public_key(), "ES256")
    assert jwt.decode(token, public_key, algorithms=["ES256"])["iss"] == "TEAM123456"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_apns_provider_token_is_reused_for_20_to_60_minutes(
    apns, employee, time_machine, minutes, expected_token_count
):
    time_machine.move_to(timezone.now())
    register_phone(employee, "ios")
    deliver_decision(employee)

    time_machine.shift(timedelta(minutes=minutes))
    deliver_decision(employee)

    tokens = {request.headers["authorization"] for request in apns.requests}
    assert len(tokens) == expected_token_count


def test_expired_apns_provider_token_is_replaced(apns, employee, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    register_phone(employee, "ios")
    apns.queue_response(403, {"reason": "ExpiredProviderToken"})
    deliver_decision(employee)

    deliver_next_attempt(time_machine)

    assert len({request.headers["authorization"] for request in apns.requests}) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected_minutes"), [(400, "IdleTimeout", 1), (503, "Shutdown", 15)]
)
def test_apns_retry_delay_depends_on_the_error(
    apns, employee, time_machine, status, reason, expected_minutes
):
    time_machine.move_to(timezone.now(), tick=False)
    register_phone(employee, "ios")
    apns.queue_response(status, {"reason": reason})

    deliver_decision(employee)

    assert get_retry_delay() == timedelta(minutes=expected_minutes)


def test_messages_of_one_chat_replace_each_other(apns, employee):
    register_phone(employee, "ios")

    deliver_decision(employee, kind=NotificationKind.MESSAGE)

    assert apns.requests[0].headers["apns-collapse-id"] == str(CLAIM_ID)
