"""The `notifications` section of GET /home."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class NotificationSummarySerializer(Serializer):
    pass


def get_notification_summary(*, employee: Employee) -> dict[str, Any]:
    return {}
