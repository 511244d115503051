from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum

from rakan.accounts.models import Employee
from rakan.approvals.routing import (
    build_scope_filter,
    build_visible_filter,
)
from rakan.claims.models import Claim, ClaimKind, ClaimStatus
from rakan.core.errors import NotFoundError
from rakan.media.models import MediaFile

RECENT_TRIP_COUNT = 5
RECENT_TRIP_SCAN_COUNT = 50


class ClaimTotal(TypedDict):
    claim_count: int
    amount_minor_units: int


def list_visible_claims(*, viewer: Employee) -> QuerySet[Claim]:
    """A draft is visible to its owner only; any other claim also to those who may decide it."""
    return Claim.objects.filter(
        build_visible_filter(viewer=viewer), Q(employee=viewer) | ~Q(status=ClaimStatus.DRAFT)
    )


def get_visible_claim(*, viewer: Employee, claim_id: UUID, for_update: bool = False) -> Claim:
    claims = list_visible_claims(viewer=viewer).select_related("employee__manager")
    if for_update:
        claims = claims.select_for_update(of=("self",))
    try:
        return claims.get(id=claim_id)
    except Claim.DoesNotExist:
        raise NotFoundError from None


def can_read_receipt(employee: Employee, file: MediaFile) -> bool:
    return list_visible_claims(viewer=employee).filter(receipts__file=file).exists()


def list_own_claims(*, employee: Employee, status: str | None) -> QuerySet[Claim]:
    claims = Claim.objects.filter(employee=employee).select_related("category")
    return claims.filter(status=status) if status else claims


def list_waiting_claims() -> QuerySet[Claim]:
    return Claim.objects.filter(status=ClaimStatus.SUBMITTED)


def list_claims_for_approver(*, approver: Employee, state: str, scope: str) -> QuerySet[Claim]:
    claims = (
        list_waiting_claims()
        if state == "waiting"
        else Claim.objects.filter(decided_at__isnull=False)
    )
    return claims.filter(build_scope_filter(approver=approver, scope=scope))


def list_approved_claims() -> QuerySet[Claim]:
    """Every claim that the company owes, those in an open batch included."""
    return Claim.objects.filter(status=ClaimStatus.APPROVED)


def list_claims_to_reimburse() -> QuerySet[Claim]:
    """The approved claims that no open batch holds, those of deactivated staff included."""
    return list_approved_claims().filter(batch__isnull=True)


def list_unpaid_claims(*, employee: Employee) -> QuerySet[Claim]:
    return employee.claims.filter(status__in=(ClaimStatus.SUBMITTED, ClaimStatus.APPROVED))


def compute_claim_total(claims: QuerySet[Claim]) -> ClaimTotal:
    total = claims.aggregate(count=Count("id"), amount=Sum("amount_minor_units", default=0))
    return {"claim_count": total["count"], "amount_minor_units": total["amount"]}


def list_recent_trips(*, employee: Employee) -> list[Claim]:
    """Return the employee's latest submitted mileage claim for each of their recent routes."""
    mileage_claims = employee.claims.filter(
        kind=ClaimKind.MILEAGE, submitted_at__isnull=False
    ).order_by("-date", "-created_at")
    claims_by_route: dict[tuple[str, Decimal | None], Claim] = {}
    for claim in mileage_claims.exclude(status=ClaimStatus.REJECTED)[:RECENT_TRIP_SCAN_COUNT]:
        claims_by_route.setdefault((claim.title.casefold(), claim.distance_km), claim)
    return list(claims_by_route.values())[:RECENT_TRIP_COUNT]
