"""Chat over real sockets, with the sender and the recipient on different server processes."""

from uuid import uuid4

import pytest

from rakan.chat.channel_services import leave_group
from rakan.chat.models import Channel, Message
from rakan.chat.tests.factories import create_group

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def group(employee, colleague):
    return create_group(employee, colleague)


def create_payload(channel, text):
    return {"id": str(uuid4()), "channelId": str(channel.id), "text": text}


def test_delivers_a_message_and_its_unread_count_across_processes(
    connect_socket, group, employee, colleague
):
    recipient = connect_socket(colleague, server_index=1)

    acknowledgement = connect_socket(employee).call("message:send", create_payload(group, "Hi"))

    unread_update = {
        "channelId": str(group.id),
        "lastReadSequence": 0,
        "unreadCount": 1,
        "totalUnreadCount": 1,
    }
    assert recipient.drain_events() == [
        ("message:new", acknowledgement),
        ("unread:update", unread_update),
    ]


def test_keeps_the_order_of_messages_sent_without_waiting(
    connect_socket, group, employee, colleague
):
    sender, recipient = connect_socket(employee), connect_socket(colleague, server_index=1)

    for text in "abcd":
        sender.emit("message:send", create_payload(group, text))
    sender.call("message:send", create_payload(group, "e"))

    assert recipient.drain_message_texts() == ["a", "b", "c", "d", "e"]


def test_three_messages_sent_during_a_disconnection_arrive_once_and_in_order(
    connect_socket, create_client, group, employee, colleague
):
    sender, recipient = connect_socket(employee), connect_socket(colleague, server_index=1)
    sender.call("message:send", create_payload(group, "Before"))
    last_sequence = recipient.wait_for_event("message:new")["sequence"]
    recipient.disconnect()
    for text in ("One", "Two", "Three"):
        sender.call("message:send", create_payload(group, text))

    recipient = connect_socket(colleague, server_index=1)
    page = create_client(colleague).get(f"/channels/{group.id}/messages?after={last_sequence}")
    sender.call("message:send", create_payload(group, "After"))

    fetched_texts = [message["text"] for message in page.json()["results"]]
    assert fetched_texts + recipient.drain_message_texts() == ["One", "Two", "Three", "After"]


def test_a_retry_after_a_lost_acknowledgement_makes_no_duplicate(
    connect_socket, group, employee, colleague
):
    sender, recipient = connect_socket(employee), connect_socket(colleague, server_index=1)
    payload = create_payload(group, "Once")
    sender.emit("message:send", payload)
    delivered_message = recipient.wait_for_event("message:new")
    sender.disconnect()

    acknowledgement = connect_socket(employee, server_index=1).call("message:send", payload)

    assert acknowledgement == delivered_message
    assert recipient.drain_message_texts() == []
    assert Message.objects.filter(text="Once").count() == 1


def test_two_people_starting_the_same_conversation_at_once_get_one(
    connect_socket, employee, colleague
):
    first, second = connect_socket(employee), connect_socket(colleague, server_index=1)

    first.emit("channel:create", {"memberIds": [str(colleague.id)]}, is_acknowledged=True)
    second.emit("channel:create", {"memberIds": [str(employee.id)]}, is_acknowledged=True)

    channel_ids = [socket.wait_for_event("acknowledgement")["id"] for socket in (first, second)]
    assert channel_ids == [str(Channel.objects.get().id)] * 2


def test_a_non_member_receives_nothing(connect_socket, group, employee, manager):
    outsider = connect_socket(manager, server_index=1)

    connect_socket(employee).call("message:send", create_payload(group, "Private"))

    assert outsider.drain_events() == []


def test_a_member_who_left_receives_nothing(connect_socket, group, employee, colleague):
    former_member = connect_socket(colleague, server_index=1)
    leave_group(employee=colleague, channel_id=group.id)
    former_member.drain_events()

    connect_socket(employee).call("message:send", create_payload(group, "Private"))

    assert former_member.drain_events() == []


def test_a_deactivated_account_with_an_open_socket_receives_nothing(
    connect_socket, group, employee, colleague
):
    deactivated_member = connect_socket(colleague, server_index=1)
    colleague.is_active = False
    colleague.save()

    connect_socket(employee).call("message:send", create_payload(group, "Private"))

    assert deactivated_member.drain_events() == []


@pytest.mark.parametrize("event", ["message:send", "channel:create"])
def test_an_empty_or_malformed_event_is_acknowledged_with_an_error(connect_socket, employee, event):
    socket = connect_socket(employee)
    payloads = [None, {}, "", "text", 7, [], b"\x00", {"channelId": [], "memberIds": {"a": 1}}]

    codes = {socket.call(event, payload)["error"]["code"] for payload in payloads}

    assert codes == {"invalid"}


def test_a_message_over_4000_characters_is_acknowledged_with_its_field_error(
    connect_socket, group, employee
):
    socket = connect_socket(employee)

    acknowledgement = socket.call("message:send", create_payload(group, "🎉" * 4001))

    assert acknowledgement["error"]["fields"] == {"text": ["max_length"]}
