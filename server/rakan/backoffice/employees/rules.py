"""The rules on roles and reporting lines, checked for one edited employee or a whole import."""

from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from rakan.accounts.models import Employee, Role

Directory = Mapping[UUID, Employee]

LAST_ADMIN_MESSAGE = "This is the last HR admin. Make someone else an HR admin first."


class Violation(NamedTuple):
    employee: Employee
    field_name: str
    message: str


def load_directory() -> dict[UUID, Employee]:
    """Load every employee with the fields that the rules and save_employees read."""
    employees = Employee.objects.only(
        *("name", "email", "role", "manager_id", "is_active"),
        *("site_id", "weekend_days", "earlier_placements"),
    )
    return {employee.id: employee for employee in employees}


def find_manager_cycle(employee: Employee, directory: Directory) -> list[Employee]:
    """Return the reporting line that leads from `employee` back to them, or an empty list."""
    line = {employee.id: employee}
    manager_id = employee.manager_id
    while manager_id is not None and manager_id not in line:
        line[manager_id] = directory[manager_id]
        manager_id = directory[manager_id].manager_id
    return [*line.values(), employee] if manager_id == employee.id else []


def get_manager_ids(employees: Iterable[Employee]) -> set[UUID]:
    return {item.manager_id for item in employees if item.is_active and item.manager_id}


def find_violations(employees: Sequence[Employee], stored: Directory) -> list[Violation]:
    """Check the directory that results from saving `employees` over the `stored` one."""
    directory = {**stored, **{employee.id: employee for employee in employees}}
    manager_ids = get_manager_ids(directory.values())
    has_admin = any(employee.is_staff for employee in directory.values())
    email_owners = {employee.email: employee for employee in stored.values()}
    violations = []
    for employee in employees:
        previous = stored.get(employee.id)
        messages = {}
        email_owner = email_owners.get(employee.email, employee)
        if email_owner.id != employee.id:
            messages["email"] = f"{email_owner.name} already has this e-mail address."
        if employee.manager_id and (not previous or previous.manager_id != employee.manager_id):
            manager = directory[employee.manager_id]
            if cycle := find_manager_cycle(employee, directory):
                names = " → ".join(item.name for item in cycle[:10])
                messages["manager"] = f"The reporting line would go in a circle: {names}."
            elif not manager.is_active:
                messages["manager"] = f"{manager.name} is deactivated and cannot be a manager."
        if previous and previous.role != employee.role:
            if previous.is_staff and not has_admin:
                messages["role"] = LAST_ADMIN_MESSAGE
            elif employee.role == Role.EMPLOYEE and employee.id in manager_ids:
                messages["role"] = "Staff report to this person. Give them another manager first."
        violations += [Violation(employee, name, message) for name, message in messages.items()]
    return violations
