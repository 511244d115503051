"""The `leave` section of GET /home."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class LeaveSummarySerializer(Serializer):
    pass


def get_leave_summary(*, employee: Employee) -> dict[str, Any]:
    return {}
