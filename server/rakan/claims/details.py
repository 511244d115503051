"""One claim as a given viewer sees it."""

from typing import Any
from uuid import UUID

from django.db import models

from rakan.accounts.models import Employee
from rakan.approvals.routing import can_decide, list_approvers
from rakan.claims.duplicates import list_duplicate_warnings
from rakan.claims.mileage import apply_current_mileage_rate
from rakan.claims.models import Claim, ClaimStatus
from rakan.claims.selectors import get_visible_claim


class ClaimAction(models.TextChoices):
    EDIT = "edit"
    DECIDE = "decide"
    REIMBURSE = "reimburse"
    COPY = "copy"


def find_available_action(*, claim: Claim, viewer: Employee) -> ClaimAction | None:
    is_owner = claim.employee_id == viewer.id
    match claim.status:
        case ClaimStatus.DRAFT if is_owner:
            return ClaimAction.EDIT
        case ClaimStatus.SUBMITTED if can_decide(actor=viewer, owner=claim.employee):
            return ClaimAction.DECIDE
        case ClaimStatus.APPROVED if viewer.is_admin and claim.batch_id is None:
            return ClaimAction.REIMBURSE
        case ClaimStatus.REJECTED if is_owner:
            return ClaimAction.COPY
    return None


def get_claim_detail(*, viewer: Employee, claim_id: UUID) -> dict[str, Any]:
    """Return the claim's own columns together with everything that the detail screen adds."""
    claim = get_visible_claim(viewer=viewer, claim_id=claim_id)
    apply_current_mileage_rate([claim])
    files = [receipt.file for receipt in claim.receipts.select_related("file")]
    return {
        **{field.attname: getattr(claim, field.attname) for field in Claim._meta.fields},
        "title": claim.title,
        "employee": claim.employee,
        "category": claim.category,
        "receipts": files,
        "receipt_urls": [file.url for file in files],
        "history": claim.history.select_related("by"),
        "approvers": [] if claim.decided_at else list_approvers(owner=claim.employee),
        "duplicate_warnings": list_duplicate_warnings(claim=claim, viewer=viewer),
        "available_action": find_available_action(claim=claim, viewer=viewer),
    }
