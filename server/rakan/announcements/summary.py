"""The `announcements` section of GET /home."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class AnnouncementSummarySerializer(Serializer):
    pass


def get_announcement_summary(*, employee: Employee) -> dict[str, Any]:
    return {}
