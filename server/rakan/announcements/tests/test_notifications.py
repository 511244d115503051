import pytest

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.announcements.tasks import create_announcement_notifications
from rakan.notifications.models import Notification

NEW_ANNOUNCEMENT = {"title": "Raya open house", "bodyMd": "Join us on **Friday**."}


@pytest.fixture
def announcement_url(create_client, hr_admin, employee):
    """An announcement whose task was never enqueued, as when Redis is down."""
    response = create_client(hr_admin).post("/announcements", NEW_ANNOUNCEMENT)
    return f"/announcements/{response.json()['id']}"


def test_post_notifies_every_other_active_employee(
    create_client, hr_admin, employee, manager, django_capture_on_commit_callbacks
):
    EmployeeFactory(is_active=False)

    with django_capture_on_commit_callbacks(execute=True):
        response = create_client(hr_admin).post("/announcements", NEW_ANNOUNCEMENT)

    assert response.status_code == 201
    assert set(Notification.objects.values_list("employee", "body")) == {
        (employee.id, "Raya open house"),
        (manager.id, "Raya open house"),
    }


@pytest.mark.usefixtures("announcement_url")
def test_repeated_periodic_task_notifies_once(employee):
    create_announcement_notifications()
    create_announcement_notifications()

    assert employee.notifications.count() == 1


def test_employee_who_read_it_first_is_not_notified(create_client, employee, announcement_url):
    create_client(employee).post(f"{announcement_url}/read")

    create_announcement_notifications()

    assert not employee.notifications.exists()


def test_reading_marks_its_notification_read(create_client, employee, announcement_url):
    create_announcement_notifications()

    create_client(employee).post(f"{announcement_url}/read")

    assert employee.notifications.get().read is True


def test_deletion_removes_the_notifications(create_client, hr_admin, announcement_url):
    create_announcement_notifications()

    create_client(hr_admin).delete(announcement_url)

    assert not Notification.objects.exists()
