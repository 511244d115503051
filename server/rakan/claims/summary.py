"""The `claims` section of GET /home."""

from typing import Any

from rakan.accounts.models import Employee
from rakan.core.serializers import Serializer


class ClaimSummarySerializer(Serializer):
    pass


def get_claim_summary(*, employee: Employee) -> dict[str, Any]:
    return {}
