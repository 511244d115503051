"""The state machine: draft → submitted → approved or rejected, and approved → reimbursed.

Each transition locks the claim, so of two concurrent requests the second sees the new status.
"""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_admin
from rakan.approvals.routing import require_decision_permission, require_rejection_note
from rakan.claims.messages import notify_approvers, notify_owner, publish_claim_changes
from rakan.claims.mileage import apply_current_mileage_rate
from rakan.claims.models import Claim, ClaimStatus
from rakan.claims.selectors import get_visible_claim
from rakan.claims.validation import validate_submission
from rakan.core.errors import ConflictError, ForbiddenError
from rakan.notifications.services import mark_target_read
from rakan.realtime.targets import TargetType


def require_status(claim: Claim, status: ClaimStatus) -> None:
    if claim.status != status:
        raise ConflictError("claim_status_changed", f"The claim is {claim.status}, not {status}")


def lock_own_claim(*, owner: Employee, claim_id: UUID, status: ClaimStatus) -> Claim:
    claim = get_visible_claim(viewer=owner, claim_id=claim_id, for_update=True)
    if claim.employee_id != owner.id:
        raise ForbiddenError("forbidden", "Only the claim's owner can do this")
    require_status(claim, status)
    return claim


def lock_claim_for_decision(*, actor: Employee, claim_id: UUID) -> Claim:
    claim = get_visible_claim(viewer=actor, claim_id=claim_id, for_update=True)
    require_decision_permission(actor=actor, owner=claim.employee)
    require_status(claim, ClaimStatus.SUBMITTED)
    return claim


def change_status(claim: Claim, status: ClaimStatus, *, actor: Employee, note: str) -> None:
    claim.status = status
    claim.save()
    claim.history.create(status=status, by=actor, note=note)
    publish_claim_changes([claim])


def record_decision(claim: Claim, status: ClaimStatus, *, actor: Employee, note: str) -> None:
    claim.decided_at = timezone.now()
    change_status(claim, status, actor=actor, note=note)
    notify_owner(claim, actor=actor)
    mark_target_read(employee=actor, target_type=TargetType.CLAIM, target_id=claim.id)


@transaction.atomic
def submit_claim(*, actor: Employee, claim_id: UUID, note: str = "") -> None:
    claim = lock_own_claim(owner=actor, claim_id=claim_id, status=ClaimStatus.DRAFT)
    validate_submission(claim)
    apply_current_mileage_rate([claim])
    claim.submitted_at = timezone.now()
    change_status(claim, ClaimStatus.SUBMITTED, actor=actor, note=note)
    notify_approvers(claim)


@transaction.atomic
def approve_claim(*, actor: Employee, claim_id: UUID, note: str = "") -> None:
    claim = lock_claim_for_decision(actor=actor, claim_id=claim_id)
    record_decision(claim, ClaimStatus.APPROVED, actor=actor, note=note)


@transaction.atomic
def reject_claim(*, actor: Employee, claim_id: UUID, note: str) -> None:
    claim = lock_claim_for_decision(actor=actor, claim_id=claim_id)
    record_decision(claim, ClaimStatus.REJECTED, actor=actor, note=require_rejection_note(note))


@transaction.atomic
def reimburse_claim(*, actor: Employee, claim_id: UUID, note: str = "") -> None:
    """`note` is the payment reference."""
    claim = get_visible_claim(viewer=actor, claim_id=claim_id, for_update=True)
    require_admin(actor)
    require_status(claim, ClaimStatus.APPROVED)
    if claim.batch_id is not None:
        raise ConflictError("claim_in_batch", f"The claim is in open batch {claim.batch_id}")
    change_status(claim, ClaimStatus.REIMBURSED, actor=actor, note=note)
    notify_owner(claim, actor=actor)
