"""Who decides a claim, a leave request or a correction.

The approver is resolved on every read, so a former manager loses access at once. The filters apply
to any model whose owner is its `employee` field.
"""

from uuid import UUID

from django.db.models import Q, QuerySet

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_admins
from rakan.core.compiled_queries import CompiledQuery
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


@CompiledQuery
def admin_routed_owner_query(*, admin_id: UUID) -> QuerySet[Employee, tuple[UUID]]:
    """A union reads three index ranges. One OR across the join would scan every employee twice."""
    employee_ids = Employee.objects.values_list("id")
    return employee_ids.filter(Q(manager_id=admin_id) | Q(manager=None)).union(
        employee_ids.filter(manager__is_active=False), all=True
    )


def build_routed_filter(*, approver: Employee) -> Q:
    """Match the requests whose list_approvers() includes `approver`."""
    if not approver.is_admin:
        return Q(employee__manager=approver)
    owner_ids = admin_routed_owner_query.build_subquery(admin_id=approver.id)
    return Q(employee__in=owner_ids) & ~Q(employee=approver)


def build_decidable_filter(*, actor: Employee) -> Q:
    """Match the requests for which can_decide() is true."""
    return ~Q(employee=actor) if actor.is_admin else Q(employee__manager=actor)


def build_scope_filter(*, approver: Employee, scope: str) -> Q:
    """`scope` is that of ApprovalQuerySerializer."""
    if scope == "all":
        return build_decidable_filter(actor=approver)
    return build_routed_filter(approver=approver)


def build_visible_filter(*, viewer: Employee) -> Q:
    """Match the requests that `viewer` owns or can decide."""
    return Q() if viewer.is_admin else Q(employee=viewer) | Q(employee__manager=viewer)
