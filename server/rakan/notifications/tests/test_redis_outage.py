import pytest
from kombu import Connection

from rakan.accounts.sessions import create_device_session
from rakan.claims.tests.factories import ClaimFactory
from rakan.notifications.tasks import deliver_pending_notifications
from rakan.realtime.publishing import get_publisher


@pytest.fixture
def approval_response(
    create_client, employee, manager, settings, closed_port, django_capture_on_commit_callbacks
):
    """Approve a claim while the broker and the socket publisher both find Redis stopped."""
    claim = ClaimFactory(employee=employee, status="submitted")
    create_device_session(employee=employee)
    running_url, stopped_url = settings.REDIS_URL, f"redis://127.0.0.1:{closed_port}"

    def connect_to_stopped_broker():
        Connection(stopped_url).ensure_connection(max_retries=0)

    settings.REDIS_URL = stopped_url
    get_publisher.cache_clear()
    with pytest.MonkeyPatch.context() as patch, django_capture_on_commit_callbacks(execute=True):
        patch.setattr(deliver_pending_notifications, "delay", connect_to_stopped_broker)
        response = create_client(manager).post(f"/claims/{claim.id}/approve", {})
    settings.REDIS_URL = running_url
    get_publisher.cache_clear()
    return response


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
