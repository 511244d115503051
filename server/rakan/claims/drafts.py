"""Creating, editing and deleting drafts. A draft may be incomplete."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from django.db import transaction

from rakan.accounts.models import Employee
from rakan.accounts.selectors import lock_employee
from rakan.claims.messages import publish_claim_changes
from rakan.claims.mileage import apply_current_mileage_rate
from rakan.claims.models import MAX_RECEIPT_COUNT, Claim, ClaimKind, ClaimReceipt, ClaimStatus
from rakan.claims.services import lock_own_claim
from rakan.company.models import ClaimCategory
from rakan.core.errors import InvalidFieldsError
from rakan.core.idempotency import find_replayed_record
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose


class DraftFields(TypedDict, total=False):
    kind: str
    category_id: UUID | None
    date: date
    amount_minor_units: int
    description: str
    from_place: str
    to_place: str
    distance_km: Decimal | None


def save_draft(claim: Claim, fields: DraftFields) -> None:
    """Apply `fields`, then clear those that belong to the other kind of claim."""
    previous_kind = claim.kind
    if previous_kind != fields.get("kind", previous_kind):
        claim.amount_minor_units = 0
    for name, value in fields.items():
        setattr(claim, name, value)
    if claim.kind == ClaimKind.MILEAGE:
        claim.category = None
        apply_current_mileage_rate([claim])
    else:
        claim.from_place = claim.to_place = ""
        claim.distance_km = claim.rate_minor_units = None
    if claim.amount_minor_units < 0:
        raise InvalidFieldsError(amount="not_positive")
    if claim.category_id and not ClaimCategory.objects.filter(id=claim.category_id).exists():
        raise InvalidFieldsError(category="category_unavailable")
    claim.save()
    publish_claim_changes([claim])


def replace_receipts(claim: Claim, file_ids: Sequence[UUID]) -> None:
    if len(set(file_ids)) > MAX_RECEIPT_COUNT:
        raise InvalidFieldsError(receipt_urls="too_many_receipts")
    files = attach_files(
        uploader=claim.employee,
        file_ids=file_ids,
        purpose=FilePurpose.RECEIPT,
        field_name="receipt_urls",
        allowed_kinds=(FileKind.PHOTO, FileKind.PDF),
    )
    claim.receipts.all().delete()
    ClaimReceipt.objects.bulk_create(ClaimReceipt(claim=claim, file=file) for file in files)


@transaction.atomic
def create_draft(
    *,
    employee: Employee,
    claim_id: UUID | None = None,
    receipt_ids: Sequence[UUID] = (),
    **fields: Unpack[DraftFields],
) -> tuple[Claim, bool]:
    """Return the draft and whether it was created; a replayed `claim_id` changes nothing."""
    lock_employee(employee.id)
    stored_claim = find_replayed_record(
        Claim.objects.all(), record_id=claim_id, owner_id=employee.id
    )
    if stored_claim:
        return stored_claim, False
    claim = Claim(id=claim_id or uuid4(), employee=employee)
    save_draft(claim, fields)
    replace_receipts(claim, receipt_ids)
    claim.history.create(status=ClaimStatus.DRAFT, by=employee, at=claim.created_at)
    return claim, True


@transaction.atomic
def update_draft(
    *,
    actor: Employee,
    claim_id: UUID,
    receipt_ids: Sequence[UUID] | None = None,
    **fields: Unpack[DraftFields],
) -> None:
    claim = lock_own_claim(owner=actor, claim_id=claim_id, status=ClaimStatus.DRAFT)
    save_draft(claim, fields)
    if receipt_ids is not None:
        replace_receipts(claim, receipt_ids)


@transaction.atomic
def delete_draft(*, actor: Employee, claim_id: UUID) -> None:
    claim = lock_own_claim(owner=actor, claim_id=claim_id, status=ClaimStatus.DRAFT)
    publish_claim_changes([claim])
    claim.delete()


@transaction.atomic
def copy_rejected_claim(
    *, actor: Employee, source_id: UUID, claim_id: UUID | None = None
) -> tuple[Claim, bool]:
    source = lock_own_claim(owner=actor, claim_id=source_id, status=ClaimStatus.REJECTED)
    return create_draft(
        employee=actor,
        claim_id=claim_id,
        receipt_ids=list(source.receipts.values_list("file_id", flat=True)),
        kind=source.kind,
        category_id=source.category_id,
        date=source.date,
        amount_minor_units=source.amount_minor_units,
        description=source.description,
        from_place=source.from_place,
        to_place=source.to_place,
        distance_km=source.distance_km,
    )
