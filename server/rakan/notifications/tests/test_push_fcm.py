import json

import pytest
from django.utils import timezone

from rakan.notifications.models import Notification
from rakan.notifications.tests.helpers import (
    CLAIM_ID,
    deliver_decision,
    deliver_next_attempt,
    register_phone,
)

pytestmark = pytest.mark.usefixtures("emitted_events")


def test_fcm_request_follows_the_v1_api(fcm, employee):
    register_phone(employee, "android", "fcm:token")

    deliver_decision(employee)

    notification_id = str(Notification.objects.get().id)
    [(headers, content)] = fcm.requests
    assert headers[":path"] == "/v1/projects/rakan-test/messages:send"
    assert headers["authorization"] == "Bearer access-1"
    assert json.loads(content)["message"] == {
        "token": "fcm:token",
        "data": {"id": notification_id, "targetType": "claim", "targetId": str(CLAIM_ID)},
        "android": {
            "priority": "HIGH",
            "notification": {
                "title": "Claim approved",
                "body": "Daniel Tan approved your claim.",
                "channel_id": "default",
                "tag": notification_id,
                "default_sound": True,
            },
        },
    }


def test_fcm_access_token_is_reused(fcm, oauth_server, employee):
    register_phone(employee, "android")

    deliver_decision(employee)
    deliver_decision(employee)

    assert (len(fcm.requests), len(oauth_server.requests)) == (2, 1)


def test_refused_fcm_access_token_is_replaced(fcm, employee, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    register_phone(employee, "android")
    fcm.queue_response(401)
    deliver_decision(employee)

    deliver_next_attempt(time_machine)

    assert fcm.requests[1].headers["authorization"] == "Bearer access-2"
