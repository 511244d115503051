"""The `chat` section of GET /home."""

from typing import Any

from rest_framework import serializers

from rakan.accounts.models import Employee
from rakan.chat.selectors import count_unread_messages
from rakan.core.serializers import Serializer


class ChatSummarySerializer(Serializer):
    unread_count = serializers.IntegerField()


def get_chat_summary(*, employee: Employee) -> dict[str, Any]:
    return {"unread_count": count_unread_messages(employee=employee)}
