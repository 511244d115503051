from contextlib import contextmanager

import pytest
from kombu import Connection

from rakan.accounts.sessions import create_device_session
from rakan.chat.tests.factories import create_direct_channel
from rakan.claims.tests.factories import ClaimFactory
from rakan.notifications.tasks import deliver_pending_notifications
from rakan.realtime.emitting import get_publisher


@pytest.fixture
def simulate_redis_outage(settings, closed_port, django_capture_on_commit_callbacks):
    """Return a context manager in which the broker and the socket publisher cannot connect."""
    running_url, stopped_url = settings.REDIS_URL, f"redis://127.0.0.1:{closed_port}"

    def connect_to_stopped_broker():
        Connection(stopped_url).ensure_connection(max_retries=0)

    def set_redis_url(url):
        settings.REDIS_URL = url
        get_publisher.cache_clear()

    @contextmanager
    def use_stopped_redis():
        set_redis_url(stopped_url)
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(deliver_pending_notifications, "delay", connect_to_stopped_broker)
            try:
                with django_capture_on_commit_callbacks(execute=True):
                    yield
            finally:
                set_redis_url(running_url)

    return use_stopped_redis


@pytest.fixture
def approval_response(simulate_redis_outage, create_client, employee, manager):
    claim = ClaimFactory(employee=employee, status="submitted")
    create_device_session(employee=employee)
    with simulate_redis_outage():
        return create_client(manager).post(f"/claims/{claim.id}/approve", {})


@pytest.fixture
def message_response(simulate_redis_outage, create_client, employee, colleague):
    channel = create_direct_channel(colleague, employee)
    create_device_session(employee=employee)
    with simulate_redis_outage():
        return create_client(colleague).post("/messages", {"channelId": channel.id, "text": "Hi"})


def test_approval_succeeds_with_redis_stopped(approval_response):
    assert approval_response.json()["status"] == "approved"


def test_periodic_task_delivers_the_notification_once_redis_is_back(
    employee, mailoutbox, approval_response, emitted_events
):
    assert mailoutbox == []

    deliver_pending_notifications()

    assert [(event.name, event.employee_ids) for event in emitted_events] == [
        ("notification:new", {employee.id})
    ]
    assert [email.subject for email in mailoutbox] == ["Claim approved"]


def test_message_sent_with_redis_stopped_can_be_fetched(create_client, employee, message_response):
    message = message_response.json()

    page = create_client(employee).get(f"/channels/{message['channelId']}/messages?after=0")

    assert page.json()["results"] == [message]


def test_message_notification_is_delivered_once_redis_is_back(message_response, emitted_events):
    deliver_pending_notifications()

    assert [(event.name, event.payload["body"]) for event in emitted_events] == [
        ("notification:new", "Hi")
    ]
