"""The `leave` section of GET /home."""

from typing import Any

from django.utils import timezone
from rest_framework import serializers

from rakan.accounts.models import Employee, Role
from rakan.core.serializers import Serializer
from rakan.leave.balances import load_balances
from rakan.leave.selectors import list_approval_requests
from rakan.leave.serializers import LeaveBalanceSerializer

SUMMARY_TYPE_COUNT = 2


class LeaveSummarySerializer(Serializer):
    balances = LeaveBalanceSerializer(many=True)
    pending_approval_count = serializers.IntegerField()


def count_pending_approvals(*, approver: Employee) -> int:
    if approver.role == Role.EMPLOYEE:
        return 0
    return list_approval_requests(approver=approver, state="waiting", scope="routed").count()


def get_leave_summary(*, employee: Employee) -> dict[str, Any]:
    return {
        "balances": load_balances(
            employees=[employee], year=timezone.localdate().year, type_count=SUMMARY_TYPE_COUNT
        ),
        "pending_approval_count": count_pending_approvals(approver=employee),
    }
