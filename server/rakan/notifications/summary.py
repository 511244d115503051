"""The `notifications` section of GET /home."""

from typing import Any

from rest_framework import serializers

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer
from rakan.realtime.targets import TargetType


class NotificationSummarySerializer(Serializer):
    unread_count = serializers.IntegerField()


def get_notification_summary(*, employee: Employee) -> dict[str, Any]:
    # The Chat tab has its own badge, so a message is not counted twice.
    unread = employee.notifications.filter(read=False).exclude(target_type=TargetType.CHANNEL)
    return {"unread_count": unread.count()}
