from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db import transaction

from rakan.accounts.models import Employee, Role
from rakan.backoffice.audit.writes import save_with_history
from rakan.backoffice.employees.access import revoke_changed_access
from rakan.backoffice.employees.rules import (
    Directory,
    find_violations,
    get_manager_ids,
    load_directory,
)
from rakan.company.selectors import lock_company
from rakan.core.errors import ConflictError
from rakan.leave.locks import acquire_exclusive_leave_lock
from rakan.leave.services import recount_employee_leave
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

# The password, the active flag and what only the employee edits are never written here.
HR_FIELD_NAMES = [
    "employee_number", "name", "preferred_name", "email", "dept", "role", "manager", "site",
    "weekend_days", "join_date", "birthday", "phone", "locale", "emergency_contact_name",
    "emergency_contact_phone",
]  # fmt: skip


def promote_managers(*, employees: Sequence[Employee], actor: Employee | None) -> list[Employee]:
    """Give the manager role to the plain employees whom `employees` report to."""
    manager_ids = get_manager_ids(employees)
    managers = list(Employee.objects.filter(id__in=manager_ids, role=Role.EMPLOYEE))
    for manager in managers:
        manager.role = Role.MANAGER
    save_with_history(
        managers, field_names=["role"], actor=actor, change_reason="Named as a manager"
    )
    return managers


def find_placement_changes(employees: Sequence[Employee], stored: Directory) -> dict[UUID, date]:
    """Return the first date whose placement differs from the `stored` one, by employee id."""
    first_dates = {}
    for employee in employees:
        stored_history = stored[employee.id].get_placement_history()
        if first_date := employee.get_placement_history().find_first_difference(stored_history):
            first_dates[employee.id] = first_date
    return first_dates


@transaction.atomic
def save_employees(
    *, employees: Sequence[Employee], actor: Employee | None, change_reason: str = ""
) -> None:
    """Create or update `employees`. A new employee has no password until HR invites them.

    Change a stored employee's site and weekend days with set_placement_history().
    """
    lock_company()
    acquire_exclusive_leave_lock()
    stored = load_directory()
    for employee in employees:
        employee.email = employee.email.lower()
        if employee.id in stored:
            employee.is_active = stored[employee.id].is_active
        else:
            employee.set_unusable_password()
    for violation in find_violations(employees, stored):
        raise ConflictError(
            "rule_violation", violation.message, fields={violation.field_name: ["rule_violation"]}
        )
    updated_employees = [employee for employee in employees if employee.id in stored]
    readdressed_ids = [item.id for item in updated_employees if item.email != stored[item.id].email]
    # Read before the write, so that the notice goes to the old address.
    readdressed_employees = list(Employee.objects.filter(id__in=readdressed_ids))
    save_with_history(
        employees,
        field_names=[*HR_FIELD_NAMES, "earlier_placements"],
        actor=actor,
        change_reason=change_reason,
    )
    revoke_changed_access(employees=readdressed_employees)
    recount_employee_leave(first_dates=find_placement_changes(updated_employees, stored))
    managers = promote_managers(employees=employees, actor=actor)
    publish_record_change(
        target_type=TargetType.EMPLOYEE,
        target_id=None,
        employee_ids=[employee.id for employee in (*updated_employees, *managers)],
    )
