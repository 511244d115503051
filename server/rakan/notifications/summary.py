"""The `notifications` section of GET /home."""

from typing import Any

from rest_framework import serializers

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class NotificationSummarySerializer(Serializer):
    unread_count = serializers.IntegerField()


def get_notification_summary(*, employee: Employee) -> dict[str, Any]:
    return {"unread_count": employee.notifications.filter(read=False).count()}
