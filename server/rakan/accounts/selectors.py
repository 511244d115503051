from uuid import UUID

from django.db.models import Q, QuerySet

from rakan.accounts.models import Employee, Role


def lock_employee(employee_id: UUID) -> Employee:
    """Serialize one employee's writes until the transaction ends.

    FOR NO KEY UPDATE does not block other transactions that insert a row referring to the employee.
    """
    return Employee.objects.select_for_update(no_key=True).get(id=employee_id)


def list_active_employees() -> QuerySet[Employee]:
    return Employee.objects.filter(is_active=True)


def list_active_admins() -> QuerySet[Employee]:
    return list_active_employees().filter(role=Role.ADMIN)


def search_colleagues(*, viewer: Employee, search: str) -> QuerySet[Employee]:
    return (
        list_active_employees()
        .exclude(id=viewer.id)
        .filter(
            Q(name__icontains=search)
            | Q(preferred_name__icontains=search)
            | Q(dept__icontains=search)
        )
    )
