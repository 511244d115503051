from datetime import timedelta

import pytest
from django.utils import timezone

from rakan.notifications.models import DeviceToken, OutboxEntry
from rakan.notifications.push.gateway import post_json
from rakan.notifications.tests.helpers import (
    deliver_decision,
    deliver_next_attempt,
    get_retry_delay,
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
