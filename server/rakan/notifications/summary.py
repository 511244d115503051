"""The `notifications` section of GET /home."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework import serializers

from rakan.accounts.models import Employee
from rakan.core.compiled_queries import CompiledQuery, RowCount
from rakan.core.serializers import Serializer
from rakan.notifications.models import Notification
from rakan.realtime.targets import TargetType


class NotificationSummarySerializer(Serializer):
    unread_count = serializers.IntegerField()


@CompiledQuery
def unread_count_query(*, employee_id: UUID) -> QuerySet[Notification, tuple[int]]:
    unread = Notification.objects.filter(employee_id=employee_id, read=False)
    # The Chat tab has its own badge, so a message is not counted twice.
    return unread.exclude(target_type=TargetType.CHANNEL).values_list(RowCount())


def get_notification_summary(*, employee: Employee) -> dict[str, Any]:
    [(unread_count,)] = unread_count_query.fetch_rows(employee_id=employee.id)
    return {"unread_count": unread_count}
