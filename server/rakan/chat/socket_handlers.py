from collections.abc import Mapping
from typing import Any

from rakan.accounts.models import Employee
from rakan.chat import serializers
from rakan.chat.channel_services import create_channel
from rakan.chat.message_services import send_message
from rakan.chat.selectors import get_conversation
from rakan.core.serializers import parse_data


def handle_message_send(employee: Employee, payload: object) -> Mapping[str, Any]:
    fields = parse_data(serializers.NewMessageSerializer, payload)
    message, _ = send_message(sender=employee, **fields)
    return serializers.MessageSerializer(message).data


def handle_channel_create(employee: Employee, payload: object) -> Mapping[str, Any]:
    fields = parse_data(serializers.NewChannelSerializer, payload)
    channel, _ = create_channel(creator=employee, **fields)
    conversation = get_conversation(employee=employee, channel_id=channel.id)
    return serializers.ChannelSerializer(conversation).data
