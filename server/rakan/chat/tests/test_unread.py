import pytest

from rakan.chat.channel_services import rename_group
from rakan.chat.tests.factories import create_direct_channel, create_group, send_text


def mark_read(client, channel, **body):
    return client.post(f"/channels/{channel.id}/read", body).json()


def get_badge_count(client):
    return client.get("/home").json()["chat"]["unreadCount"]


def list_notifications(employee):
    return list(employee.notifications.values_list("title", "body", "read"))


def test_the_badge_adds_up_all_conversations(colleague_client, group, employee, colleague):
    send_text(employee, group)
    send_text(employee, group)
    send_text(employee, create_direct_channel(employee, colleague))

    assert get_badge_count(colleague_client) == 3


def test_own_messages_and_group_changes_are_not_unread(employee_client, group, employee, colleague):
    send_text(employee, group)
    rename_group(employee=colleague, channel_id=group.id, name="Renamed")

    assert get_badge_count(employee_client) == 0


def test_sending_does_not_mark_earlier_messages_read(colleague_client, group, employee, colleague):
    send_text(employee, group)

    send_text(colleague, group)

    assert get_badge_count(colleague_client) == 1


def test_reading_leaves_later_messages_of_others_unread(
    colleague_client, group, employee, colleague
):
    for sender in (employee, colleague, employee):
        send_text(sender, group)

    assert mark_read(colleague_client, group, sequence=2)["unreadCount"] == 1


def test_the_read_position_never_moves_back(colleague_client, group, employee):
    send_text(employee, group)
    mark_read(colleague_client, group)

    update = mark_read(colleague_client, group, sequence=1)

    assert (update["lastReadSequence"], update["unreadCount"]) == (2, 0)


def test_the_read_position_stops_at_the_latest_message(colleague_client, group):
    assert mark_read(colleague_client, group, sequence=99)["lastReadSequence"] == 1


def test_reading_updates_the_readers_other_devices(
    colleague_client, group, employee, colleague, emitted_events, django_capture_on_commit_callbacks
):
    send_text(employee, group)
    send_text(employee, create_direct_channel(employee, colleague))

    with django_capture_on_commit_callbacks(execute=True):
        mark_read(colleague_client, group)

    [event] = [event for event in emitted_events if event.name == "unread:update"]
    assert event.employee_ids == {colleague.id}
    assert event.payload == {
        "channelId": str(group.id),
        "lastReadSequence": 2,
        "unreadCount": 0,
        "totalUnreadCount": 1,
    }


def test_notifies_every_other_member(employee, colleague, manager):
    send_text(employee, create_group(employee, colleague, manager), "Lunch at {12}?")

    expected = [("Sales team", "Nur Aisyah Rahman: Lunch at {12}?", False)]
    assert list_notifications(colleague) == list_notifications(manager) == expected
    assert list_notifications(employee) == []


def test_the_inbox_keeps_one_entry_for_a_conversation(employee, colleague):
    channel = create_direct_channel(employee, colleague)

    send_text(employee, channel, "First")
    send_text(employee, channel, "Second")

    assert list_notifications(colleague) == [("Nur Aisyah Rahman", "Second", False)]


@pytest.mark.parametrize("action", ["read", "leave"])
def test_reading_or_leaving_marks_the_inbox_entry_read(
    colleague_client, group, employee, colleague, action
):
    send_text(employee, group)

    colleague_client.post(f"/channels/{group.id}/{action}")

    assert colleague.notifications.get().read is True
