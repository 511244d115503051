import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from rakan.accounts.models import Employee
from rakan.attendance.tests.support import DISTANT_POSITION, build_clock_body, create_shift
from rakan.notifications.models import Notification
from rakan.notifications.tasks import deliver_pending_notifications

pytestmark = pytest.mark.usefixtures("hr_admin")


def list_notified_names():
    return list(Notification.objects.values_list("employee__name", flat=True))


def test_flagged_event_notifies_only_the_active_manager(send_event):
    send_event("in", "15 09:00")

    assert list_notified_names() == ["Daniel Tan"]


def test_flagged_event_notifies_the_admins_when_there_is_no_manager(send_event):
    Employee.objects.update(manager=None)

    send_event("in", "15 09:00")

    assert list_notified_names() == ["Aina Yusof"]


def test_flagged_event_notifies_the_admins_when_the_manager_is_deactivated(manager, send_event):
    Employee.objects.filter(id=manager.id).update(is_active=False)

    send_event("in", "15 09:00")

    assert list_notified_names() == ["Aina Yusof"]


def test_admin_is_not_notified_of_their_own_flagged_event(hr_admin, create_client_at):
    client = create_client_at(hr_admin, "15 09:00")

    response = client.post("/clock-events", build_clock_body("in", "15 09:00"))

    assert (response.json()["needsReview"], list_notified_names()) == (True, [])


@pytest.mark.django_db(transaction=True)
def test_clock_in_that_notifies_the_admins_takes_eight_queries(
    manager, create_client_at, monkeypatch
):
    monkeypatch.setattr(deliver_pending_notifications, "delay", lambda: None)
    client = create_client_at(manager, "15 09:00")

    with CaptureQueriesContext(connection) as queries:
        client.post("/clock-events", build_clock_body("in", "15 09:00"))

    assert sum(query["sql"] not in ("BEGIN", "COMMIT") for query in queries) == 8


def test_manager_gets_one_notification_for_several_flags(employee, manager, send_event):
    create_shift(employee, 15)
    overrides = {"id": "0b9d2f0e-5c0a-4c57-9d3e-0d6c1f1f7a11", "isMocked": True, **DISTANT_POSITION}

    send_event("in", "15 09:00", **overrides)
    send_event("in", "15 09:00", **overrides)

    assert (
        manager.notifications.get().body
        == "Nur Aisyah Rahman's clock-in at 09:00 on 15 Mar needs a look."
    )
