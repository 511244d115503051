"""The `announcements` section of GET /home."""

from datetime import timedelta
from typing import Any

from django.db.models import F, Func, IntegerField, Subquery
from django.utils import timezone
from rest_framework import serializers

from rakan.accounts.models import Employee
from rakan.announcements.models import Announcement
from rakan.announcements.selectors import build_is_read_condition
from rakan.announcements.serializers import AnnouncementHeadlineSerializer
from rakan.core.serializers import Serializer

LATEST_COUNT = 3
# The badge ignores older announcements, so a new joiner does not start with years of them.
UNREAD_WINDOW = timedelta(days=90)


class AnnouncementSummarySerializer(Serializer):
    latest = AnnouncementHeadlineSerializer(many=True)
    unread_count = serializers.IntegerField()


def get_announcement_summary(*, employee: Employee) -> dict[str, Any]:
    is_read = build_is_read_condition(employee)
    unread_count = Announcement.objects.filter(
        ~is_read, published_at__gte=timezone.now() - UNREAD_WINDOW
    ).values(count=Func("id", function="COUNT", output_field=IntegerField()))
    latest = list(
        Announcement.objects.order_by("-published_at").values(
            "id",
            "title",
            "published_at",
            author_dept=F("author__dept"),
            is_read=is_read,
            unread_count=Subquery(unread_count),
        )[:LATEST_COUNT]
    )
    return {"latest": latest, "unread_count": latest[0]["unread_count"] if latest else 0}
