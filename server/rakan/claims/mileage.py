from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from rakan.claims.models import Claim, ClaimKind, ClaimStatus
from rakan.company.selectors import get_company_settings


def compute_mileage_amount(*, distance_km: Decimal, rate_minor_units: int) -> int:
    return int((distance_km * rate_minor_units).to_integral_value(ROUND_HALF_UP))


def apply_current_mileage_rate(claims: Iterable[Claim]) -> None:
    """Price the mileage drafts among `claims` in memory. A submitted claim keeps its rate."""
    drafts = [
        claim
        for claim in claims
        if claim.kind == ClaimKind.MILEAGE and claim.status == ClaimStatus.DRAFT
    ]
    if not drafts:
        return
    rate_minor_units = get_company_settings().mileage_rate_minor_units
    for draft in drafts:
        draft.rate_minor_units = rate_minor_units
        draft.amount_minor_units = compute_mileage_amount(
            distance_km=draft.distance_km or Decimal(0), rate_minor_units=rate_minor_units
        )
