import json
from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from rakan.accounts.models import DeviceSession
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.notifications.models import DeviceToken, Notification, NotificationKind, OutboxEntry
from rakan.notifications.push.gateway import post_json
from rakan.notifications.tasks import deliver_pending_notifications
from rakan.notifications.tests.helpers import (
    CLAIM_ID,
    create_text,
    notify_of_decision,
    register_phone,
)

pytestmark = pytest.mark.usefixtures("emitted_events")


def create_fcm_error(error_code):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return {"error": {"details": [detail]}}


UNREGISTERED_RESPONSES = {
    "ios": (410, {"reason": "Unregistered"}),
    "android": (404, create_fcm_error("UNREGISTERED")),
}
BAD_REQUEST_RESPONSES = {
    "ios": (400, {"reason": "BadDeviceToken"}),
    "android": (400, create_fcm_error("INVALID_ARGUMENT")),
}


@pytest.fixture(params=["ios", "android"])
def platform(request):
    return request.param


@pytest.fixture
def gateway(request, platform, employee, time_machine):
    """The mock gateway of `platform`, on which `employee` has a phone. The clock is stopped."""
    time_machine.move_to(timezone.now(), tick=False)
    register_phone(employee, platform)
    return request.getfixturevalue("apns" if platform == "ios" else "fcm")


def deliver_decision(*recipients, **overrides):
    notify_of_decision(*recipients, **overrides)
    deliver_pending_notifications()


def get_retry_delay():
    return OutboxEntry.objects.get().next_attempt_at - timezone.now()


def deliver_next_attempt(time_machine):
    time_machine.shift(get_retry_delay())
    deliver_pending_notifications()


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


def test_accepted_push_completes_delivery_without_email(gateway, employee, mailoutbox):
    deliver_decision(employee, has_email_fallback=True)

    assert len(gateway.requests) == 1
    assert mailoutbox == []
    assert not OutboxEntry.objects.exists()


def test_unregistered_token_is_deleted_and_the_email_sent(gateway, platform, employee, mailoutbox):
    gateway.queue_response(*UNREGISTERED_RESPONSES[platform])

    deliver_decision(employee, has_email_fallback=True)

    assert not DeviceToken.objects.exists()
    assert len(mailoutbox) == 1


def test_bad_request_keeps_the_token_and_is_not_retried(gateway, platform, employee):
    gateway.queue_response(*BAD_REQUEST_RESPONSES[platform])

    deliver_decision(employee)

    assert DeviceToken.objects.count() == 1
    assert not OutboxEntry.objects.exists()


@pytest.mark.parametrize("status", [429, 500, 503])
def test_temporary_failure_is_retried(gateway, employee, time_machine, status):
    gateway.queue_response(status)
    deliver_decision(employee)

    deliver_next_attempt(time_machine)

    assert len(gateway.requests) == 2
    assert not OutboxEntry.objects.exists()


@pytest.mark.parametrize(
    ("header", "expected_seconds"), [("600", 600), ("5", 60), ("9" * 400, 3600), ("soon", 60)]
)
def test_retry_after_header_extends_the_delay(gateway, employee, header, expected_seconds):
    gateway.queue_response(429, headers=[("retry-after", header)])

    deliver_decision(employee)

    assert get_retry_delay() == timedelta(seconds=expected_seconds)


def test_retries_back_off_and_end(gateway, employee, time_machine):
    for _ in range(20):
        gateway.queue_response(429)
    deliver_decision(employee)

    delay_minutes = []
    while OutboxEntry.objects.exists():
        delay_minutes.append(get_retry_delay() / timedelta(minutes=1))
        deliver_next_attempt(time_machine)

    assert delay_minutes == [1, 2, 4, 8, 16, 32, 64, 128, 256]


@pytest.mark.parametrize("status", [429, 503])
def test_email_replaces_a_push_that_fails_for_15_minutes(
    gateway, employee, time_machine, mailoutbox, status
):
    start = timezone.now()
    for _ in range(20):
        gateway.queue_response(status)
    deliver_decision(employee, has_email_fallback=True)

    while OutboxEntry.objects.exists():
        deliver_next_attempt(time_machine)

    assert (timezone.now() - start, len(mailoutbox)) == (timedelta(minutes=15), 1)


def test_retry_repeats_only_the_failed_push(apns, fcm, employee, time_machine, emitted_events):
    time_machine.move_to(timezone.now(), tick=False)
    register_phone(employee, "ios", "iphone")
    register_phone(employee, "android", "tablet")
    fcm.queue_response(503)
    deliver_decision(employee)

    deliver_next_attempt(time_machine)

    assert (len(apns.requests), len(fcm.requests), len(emitted_events)) == (1, 2, 1)


def test_connection_that_the_gateway_closed_while_idle_is_reopened(apns):
    post_json(apns.url, headers={}, payload={})
    apns.close_connections()

    assert post_json(apns.url, headers={}, payload={}).status_code == 200


def test_unreachable_gateway_is_retried_and_logs_no_token(
    apns, employee, settings, closed_port, caplog
):
    settings.APNS_URL = f"http://127.0.0.1:{closed_port}"
    register_phone(employee, "ios", "secret-token")

    deliver_decision(employee)

    assert OutboxEntry.objects.get().attempt_count == 1
    assert "unreachable" in caplog.text
    assert "secret-token" not in caplog.text


def test_malformed_key_falls_back_to_email(gateway, employee, settings, time_machine, mailoutbox):
    settings.APNS_KEY = settings.FCM_SERVICE_ACCOUNT = "not a key"
    deliver_decision(employee, has_email_fallback=True)

    while OutboxEntry.objects.exists():
        deliver_next_attempt(time_machine)

    assert [email.to for email in mailoutbox] == [[employee.email]]


@pytest.mark.parametrize("character", ["😀", "\x01"])
def test_payload_stays_within_4096_bytes(gateway, employee, character):
    text = create_text(character * 5000)

    deliver_decision(employee, title=text, body=text)

    assert len(gateway.requests[0].content) <= 4096


def test_messages_of_one_chat_replace_each_other(apns, employee):
    register_phone(employee, "ios")

    deliver_decision(employee, kind=NotificationKind.MESSAGE)

    assert apns.requests[0].headers["apns-collapse-id"] == str(CLAIM_ID)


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
