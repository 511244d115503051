"""The `chat` section of GET /home."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class ChatSummarySerializer(Serializer):
    pass


def get_chat_summary(*, employee: Employee) -> dict[str, Any]:
    return {}
