"""Reimbursement batches: open → paid or cancelled."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_admin
from rakan.claims.messages import notify_batch_owners, publish_claim_changes
from rakan.claims.models import (
    BatchStatus,
    Claim,
    ClaimStatus,
    ClaimStatusChange,
    ReimbursementBatch,
)
from rakan.claims.selectors import list_claims_to_reimburse
from rakan.core.errors import ConflictError, InvalidFieldsError


def create_empty_batch_error() -> ConflictError:
    return ConflictError("nothing_to_reimburse", "There are no approved claims to put in a batch")


def lock_claims(claims: QuerySet[Claim]) -> list[Claim]:
    """Lock in id order, so that two overlapping batches cannot deadlock."""
    return list(claims.select_related("employee").select_for_update(of=("self",)).order_by("id"))


@transaction.atomic
def create_batch(*, actor: Employee, candidates: QuerySet[Claim]) -> ReimbursementBatch:
    """Fix those of `candidates` that are still approved and in no other batch."""
    require_admin(actor)
    claims = lock_claims(list_claims_to_reimburse().filter(id__in=candidates.values("id")))
    if not claims:
        raise create_empty_batch_error()
    batch = ReimbursementBatch.objects.create(
        created_by=actor,
        claim_count=len(claims),
        total_minor_units=sum(claim.amount_minor_units for claim in claims),
    )
    batch.claims.add(*claims)
    publish_claim_changes(claims)
    return batch


def close_batch(
    *, actor: Employee, batch_id: int, status: BatchStatus, reference: str = ""
) -> ReimbursementBatch:
    require_admin(actor)
    batch = ReimbursementBatch.objects.select_for_update().get(id=batch_id)
    if batch.status != BatchStatus.OPEN:
        raise ConflictError("batch_closed", f"{batch} is already {batch.status}")
    batch.status = status
    batch.reference = reference
    batch.closed_at = timezone.now()
    batch.closed_by = actor
    batch.save()
    return batch


@transaction.atomic
def pay_batch(*, actor: Employee, batch_id: int, reference: str) -> None:
    if not reference.strip():
        raise InvalidFieldsError(reference="required")
    batch = close_batch(
        actor=actor, batch_id=batch_id, status=BatchStatus.PAID, reference=reference.strip()
    )
    batch.claims.update(status=ClaimStatus.REIMBURSED)
    claims = list(batch.claims.select_related("employee"))
    ClaimStatusChange.objects.bulk_create(
        ClaimStatusChange(
            claim=claim, status=ClaimStatus.REIMBURSED, by=actor, note=batch.reference
        )
        for claim in claims
    )
    notify_batch_owners(claims, actor=actor)
    publish_claim_changes(claims)


@transaction.atomic
def cancel_batch(*, actor: Employee, batch_id: int) -> None:
    """Release the batch's claims, which stay approved."""
    batch = close_batch(actor=actor, batch_id=batch_id, status=BatchStatus.CANCELLED)
    publish_claim_changes(lock_claims(batch.claims.all()))
    batch.claims.clear()
