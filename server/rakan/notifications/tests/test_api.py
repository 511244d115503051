import pytest

from rakan.accounts.sessions import create_device_session
from rakan.core.tests.concurrency import run_concurrently
from rakan.notifications.models import DeviceToken, Notification
from rakan.notifications.services import register_device_token
from rakan.notifications.tests.factories import NotificationFactory


@pytest.fixture
def employee_client(create_client, employee):
    return create_client(employee)


def post_token(employee_client, token, platform="ios"):
    return employee_client.post("/device-tokens", {"platform": platform, "token": token})


def list_tokens():
    return list(DeviceToken.objects.values_list("device_session__employee__name", "token"))


def test_inbox_lists_own_notifications_newest_first(employee_client, employee, colleague):
    NotificationFactory(employee=employee, title="Older")
    NotificationFactory(employee=colleague, title="Another inbox")
    NotificationFactory(employee=employee, title="Newer")

    results = employee_client.get("/notifications").json()["results"]

    assert [result["title"] for result in results] == ["Newer", "Older"]


def test_inbox_page_takes_2_queries(employee_client, employee, django_assert_num_queries):
    NotificationFactory.create_batch(25, employee=employee)

    with django_assert_num_queries(2):
        first_page = employee_client.get("/notifications").json()

    second_page = employee_client.get("/notifications", {"cursor": first_page["nextCursor"]}).json()
    assert (len(first_page["results"]), len(second_page["results"])) == (20, 5)


def test_home_counts_own_unread_notifications(employee_client, employee, colleague):
    NotificationFactory(employee=employee)
    NotificationFactory(employee=employee, read=True)
    NotificationFactory(employee=colleague)

    assert employee_client.get("/home").json()["notifications"] == {"unreadCount": 1}


def test_home_leaves_chat_messages_to_the_chat_badge(employee_client, employee):
    NotificationFactory(employee=employee, kind="message", target_type="channel")

    assert employee_client.get("/home").json()["notifications"] == {"unreadCount": 0}


def test_marking_read_changes_one_notification(employee_client, employee):
    first, _ = NotificationFactory.create_batch(2, employee=employee)

    response = employee_client.post(f"/notifications/{first.id}/read")

    assert response.status_code == 204
    assert list(Notification.objects.filter(read=True)) == [first]


def test_colleague_notification_is_not_found(employee_client, colleague):
    notification = NotificationFactory(employee=colleague)

    assert employee_client.post(f"/notifications/{notification.id}/read").status_code == 404


def test_marking_all_read_leaves_other_inboxes(employee_client, employee, colleague):
    NotificationFactory.create_batch(2, employee=employee)
    colleague_notification = NotificationFactory(employee=colleague)

    employee_client.post("/notifications/read-all")

    assert list(Notification.objects.filter(read=False)) == [colleague_notification]


def test_new_token_replaces_the_session_token(employee_client):
    post_token(employee_client, "old")

    response = post_token(employee_client, "new")

    assert response.status_code == 204
    assert list_tokens() == [("Nur Aisyah Rahman", "new")]


def test_token_moves_to_the_employee_who_registered_it_last(
    employee_client, create_client, colleague
):
    post_token(employee_client, "shared-phone")

    post_token(create_client(colleague), "shared-phone")

    assert list_tokens() == [("Lim Wei Jie", "shared-phone")]


def test_sign_out_removes_the_token(employee_client):
    post_token(employee_client, "token")

    employee_client.post("/auth/logout")

    assert list_tokens() == []


@pytest.mark.parametrize(
    ("platform", "token"),
    [("web", "token"), ("ios", ""), ("ios", "../path"), ("ios", "a\0b"), ("ios", "a" * 1025)],
    ids=["platform", "empty", "path", "nul", "too_long"],
)
def test_invalid_token_is_refused(employee_client, platform, token):
    assert post_token(employee_client, token, platform).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_leave_one_token(employee):
    session = create_device_session(employee=employee)

    def create_registration(token):
        return lambda: register_device_token(device_session=session, platform="ios", token=token)

    run_concurrently(*[create_registration(f"token-{index}") for index in range(6)])

    assert DeviceToken.objects.count() == 1
