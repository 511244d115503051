"""Employees are deactivated, never deleted."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_admins, lock_employee
from rakan.accounts.sessions import revoke_device_sessions
from rakan.attendance.roster import list_future_shifts, list_unworked_shifts, remove_shifts
from rakan.backoffice.audit.writes import save_with_history
from rakan.backoffice.employees.rules import LAST_ADMIN_MESSAGE
from rakan.backoffice.employees.services import promote_managers
from rakan.backoffice.waiting_requests import count_waiting_requests
from rakan.claims.selectors import ClaimTotal, compute_claim_total, list_unpaid_claims
from rakan.company.selectors import lock_company
from rakan.core.errors import ConflictError
from rakan.payslips.selectors import list_unpublished_payslips


@dataclass(frozen=True, kw_only=True)
class DeactivationEffects:
    direct_report_count: int
    rerouted_request_count: int
    own_request_count: int
    removed_shift_count: int
    unpaid_claims: ClaimTotal
    unpublished_payslip_count: int


def require_other_admin(employee: Employee) -> None:
    if employee.is_staff and not list_active_admins().exclude(id=employee.id).exists():
        raise ConflictError("last_admin", LAST_ADMIN_MESSAGE)


def preview_deactivation(*, employee: Employee) -> DeactivationEffects:
    require_other_admin(employee)
    return DeactivationEffects(
        direct_report_count=employee.direct_reports.filter(is_active=True).count(),
        rerouted_request_count=sum(count_waiting_requests(Q(employee__manager=employee))),
        own_request_count=sum(count_waiting_requests(Q(employee=employee))),
        removed_shift_count=len(list_unworked_shifts(list_future_shifts(employee))),
        unpaid_claims=compute_claim_total(list_unpaid_claims(employee=employee)),
        unpublished_payslip_count=list_unpublished_payslips(employee=employee).count(),
    )


def store_active_flag(employee: Employee, *, is_active: bool, actor: Employee) -> None:
    if employee.is_active == is_active:
        state = "active" if is_active else "deactivated"
        raise ConflictError("state_unchanged", f"{employee.name} is already {state}")
    employee.is_active = is_active
    change_reason = "Reactivated" if is_active else "Deactivated"
    save_with_history(
        [employee], field_names=["is_active"], actor=actor, change_reason=change_reason
    )


@transaction.atomic
def deactivate_employee(*, employee_id: UUID, actor: Employee) -> None:
    lock_company()
    employee = lock_employee(employee_id)
    require_other_admin(employee)
    store_active_flag(employee, is_active=False, actor=actor)
    revoke_device_sessions(employee=employee)
    employee.account_emails.update(next_attempt_at=None)
    remove_shifts(
        shifts=list_future_shifts(employee), actor=actor, change_reason="Employee deactivated"
    )


@transaction.atomic
def reactivate_employee(*, employee_id: UUID, actor: Employee) -> None:
    lock_company()
    employee = lock_employee(employee_id)
    store_active_flag(employee, is_active=True, actor=actor)
    promote_managers(employees=[employee], actor=actor)
