"""Who decides a claim, a leave request or a correction.

The approver is resolved on every read, so a former manager loses access at once. The filters apply
to any model whose owner is its `employee` field.
"""

from django.db.models import Q

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_admins
from rakan.core.errors import ForbiddenError, InvalidFieldsError


def list_approvers(*, owner: Employee) -> list[Employee]:
    """Return the owner's active manager, otherwise the other active admins. May be empty."""
    if owner.manager is not None and owner.manager.is_active:
        return [owner.manager]
    return list(list_active_admins().exclude(id=owner.id).order_by("name"))


def can_decide(*, actor: Employee, owner: Employee) -> bool:
    return actor.id != owner.id and (actor.is_admin or owner.manager_id == actor.id)


def require_decision_permission(*, actor: Employee, owner: Employee) -> None:
    if actor.id == owner.id:
        raise ForbiddenError("own_request", "Nobody can decide their own request")
    if not can_decide(actor=actor, owner=owner):
        raise ForbiddenError("forbidden", "Only the owner's manager or an admin can decide")


def require_rejection_note(note: str) -> str:
    """Return `note` without surrounding white space; str.strip() also removes U+3000."""
    if not note.strip():
        raise InvalidFieldsError(note="required")
    return note.strip()


def build_routed_filter(*, approver: Employee) -> Q:
    """Match the requests whose list_approvers() includes `approver`."""
    routed = Q(employee__manager=approver)
    if approver.is_admin:
        routed |= Q(employee__manager__isnull=True) | Q(employee__manager__is_active=False)
    return routed & ~Q(employee=approver)


def build_decidable_filter(*, actor: Employee) -> Q:
    """Match the requests for which can_decide() is true."""
    return ~Q(employee=actor) if actor.is_admin else Q(employee__manager=actor)


def build_visible_filter(*, viewer: Employee) -> Q:
    """Match the requests that `viewer` owns or can decide."""
    return Q() if viewer.is_admin else Q(employee=viewer) | Q(employee__manager=viewer)
