"""The `announcements` section of GET /home."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet, Subquery
from django.utils import timezone
from rest_framework import serializers

from rakan.accounts.models import Employee
from rakan.announcements.models import Announcement
from rakan.announcements.selectors import build_is_read_condition
from rakan.announcements.serializers import AnnouncementHeadlineSerializer
from rakan.core.compiled_queries import CompiledQuery, RowCount
from rakan.core.serializers import Serializer

LATEST_COUNT = 3
HEADLINE_COLUMNS = ("id", "title", "published_at", "author_dept", "is_read", "unread_count")
# The badge ignores older announcements, so a new joiner does not start with years of them.
UNREAD_WINDOW = timedelta(days=90)


class AnnouncementSummarySerializer(Serializer):
    latest = AnnouncementHeadlineSerializer(many=True)
    unread_count = serializers.IntegerField()


@CompiledQuery
def headline_query(*, employee_id: UUID, unread_since: datetime) -> QuerySet[Announcement, Any]:
    is_read = build_is_read_condition(employee_id)
    unread = Announcement.objects.filter(~is_read, published_at__gte=unread_since)
    headlines = Announcement.objects.order_by("-published_at").annotate(
        author_dept=F("author__dept"),
        is_read=is_read,
        unread_count=Subquery(unread.values(count=RowCount())),
    )
    return headlines.values_list(*HEADLINE_COLUMNS)[:LATEST_COUNT]


def get_announcement_summary(*, employee: Employee) -> dict[str, Any]:
    rows = headline_query.fetch_rows(
        employee_id=employee.id, unread_since=timezone.now() - UNREAD_WINDOW
    )
    latest = [dict(zip(HEADLINE_COLUMNS, row, strict=True)) for row in rows]
    return {"latest": latest, "unread_count": latest[0]["unread_count"] if latest else 0}
