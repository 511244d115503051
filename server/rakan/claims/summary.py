"""The `claims` section of GET /home."""

from django.db.models import Count, Q
from rest_framework import serializers

from rakan.accounts.models import Employee, Role
from rakan.claims.models import ClaimStatus
from rakan.claims.selectors import list_claims_for_approver, list_claims_to_reimburse
from rakan.core.serializers import Serializer


class ClaimSummarySerializer(Serializer):
    waiting_count = serializers.IntegerField(help_text="Submitted claims routed to the caller.")
    to_reimburse_count = serializers.IntegerField(help_text="0 unless the caller is an admin.")


def get_claim_summary(*, employee: Employee) -> dict[str, int]:
    if employee.role == Role.EMPLOYEE:
        return {"waiting_count": 0, "to_reimburse_count": 0}
    claims = list_claims_for_approver(approver=employee, state="waiting", scope="routed")
    if employee.is_admin:
        claims |= list_claims_to_reimburse()
    return claims.aggregate(
        waiting_count=Count("id", filter=Q(status=ClaimStatus.SUBMITTED)),
        to_reimburse_count=Count("id", filter=Q(status=ClaimStatus.APPROVED)),
    )
