"""Possible duplicates. They warn the owner and the approver and never block a claim."""

from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.db.models.expressions import RawSQL

from rakan.accounts.models import Employee
from rakan.claims.models import Claim, ClaimReceipt, ClaimStatus
from rakan.claims.selectors import list_visible_claims
from rakan.core.compiled_queries import CompiledQuery

PAYABLE_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.APPROVED, ClaimStatus.REIMBURSED)
MAX_WARNING_COUNT = 5


class DuplicateReason(models.TextChoices):
    SAME_RECEIPT = "same_receipt", "Same receipt"
    SAME_DATE_AND_AMOUNT = "same_date_and_amount", "Same date and amount"


@dataclass(frozen=True, kw_only=True)
class DuplicateWarning:
    reason: DuplicateReason
    claim: Claim | None  # None when the reader cannot open the matching claim.


def list_other_payable_claims(claim_id: UUID | OuterRef) -> QuerySet[Claim]:
    return Claim.objects.filter(status__in=PAYABLE_STATUSES).exclude(id=claim_id)


def list_duplicate_warnings(*, claim: Claim, viewer: Employee) -> list[DuplicateWarning]:
    if claim.status == ClaimStatus.REJECTED:
        return []
    other_claims = list_other_payable_claims(claim.id)
    same_receipt_ids = set(
        other_claims.filter(
            receipts__file__sha256__in=claim.receipts.values("file__sha256")
        ).values_list("id", flat=True)
    )
    same_amount_ids = set(
        other_claims.filter(
            employee=claim.employee_id, date=claim.date, amount_minor_units=claim.amount_minor_units
        ).values_list("id", flat=True)
    )
    matches = list_visible_claims(viewer=viewer).filter(id__in=same_receipt_ids | same_amount_ids)
    visible_matches = list(matches.order_by("-submitted_at"))
    warnings = [
        DuplicateWarning(
            reason=DuplicateReason.SAME_RECEIPT
            if match.id in same_receipt_ids
            else DuplicateReason.SAME_DATE_AND_AMOUNT,
            claim=match,
        )
        for match in visible_matches[:MAX_WARNING_COUNT]
    ]
    if same_receipt_ids - {match.id for match in visible_matches}:
        warnings.append(DuplicateWarning(reason=DuplicateReason.SAME_RECEIPT, claim=None))
    return warnings


def build_duplicate_filter() -> Q:
    """Match the claims for which list_duplicate_warnings() finds something."""
    # Excluding by the outermost id keeps the subquery correlated. Otherwise PostgreSQL may hash it,
    # which reads every receipt ever filed.
    same_receipt = ClaimReceipt.objects.filter(
        Exists(
            list_other_payable_claims(OuterRef(OuterRef("id"))).filter(
                receipts__file__sha256=OuterRef("file__sha256")
            )
        ),
        claim=OuterRef("id"),
    )
    same_amount = list_other_payable_claims(OuterRef("id")).filter(
        employee=OuterRef("employee"),
        date=OuterRef("date"),
        amount_minor_units=OuterRef("amount_minor_units"),
    )
    return ~Q(status=ClaimStatus.REJECTED) & (Exists(same_receipt) | Exists(same_amount))


@CompiledQuery
def duplicate_id_query() -> QuerySet[Claim, tuple[UUID]]:
    return Claim.objects.filter(build_duplicate_filter()).values_list("id")


def build_duplicate_flag() -> RawSQL:
    """Return build_duplicate_filter() as an annotation, which a list need not compile again."""
    ids = duplicate_id_query.build_subquery()
    # With EXISTS or IN, PostgreSQL may compute the ids of every duplicate in the company.
    return RawSQL(
        f"SELECT COUNT(*) > 0 FROM ({ids.sql}) AS duplicate WHERE duplicate.id = claims_claim.id",
        ids.params,
    )
