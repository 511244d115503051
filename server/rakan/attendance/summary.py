"""The `attendance` section of GET /home."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class AttendanceSummarySerializer(Serializer):
    pass


def get_attendance_summary(*, employee: Employee) -> dict[str, Any]:
    return {}
