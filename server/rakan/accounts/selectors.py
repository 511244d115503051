from collections.abc import Collection
from datetime import date
from uuid import UUID

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Upper

from rakan.accounts.models import Employee, Role

# The columns that ColleagueSerializer reads.
COLLEAGUE_FIELDS = ("id", "name", "dept", "photo")


def list_private_fields(relation: str) -> list[str]:
    """Return the `defer()` arguments that load only the COLLEAGUE_FIELDS of `relation`."""
    return [
        f"{relation}__{field.name}"
        for field in Employee._meta.fields
        if field.name not in COLLEAGUE_FIELDS
    ]


def lock_employee(employee_id: UUID) -> Employee:
    """Serialize one employee's writes until the transaction ends.

    FOR NO KEY UPDATE does not block other transactions that insert a row referring to the employee.
    """
    return Employee.objects.select_for_update(no_key=True).get(id=employee_id)


def list_active_employees() -> QuerySet[Employee]:
    return Employee.objects.filter(is_active=True)


def list_active_admins() -> QuerySet[Employee]:
    return list_active_employees().filter(role=Role.ADMIN)


def list_site_employees(
    *, site_ids: Collection[UUID], dates: Collection[date]
) -> QuerySet[Employee]:
    """Return the employees whose home site is one of `site_ids` on one of `dates`."""
    employees_with_history = Employee.objects.exclude(earlier_placements=[]).only(
        "site_id", "weekend_days", "earlier_placements"
    )
    matching_ids = [
        employee.id
        for employee in employees_with_history
        if any(employee.get_placement(day).site_id in site_ids for day in dates)
    ]
    return Employee.objects.filter(
        Q(earlier_placements=[], site__in=site_ids) | Q(id__in=matching_ids)
    )


def search_colleagues(*, viewer: Employee, search: str) -> QuerySet[Employee]:
    """Match `search` in the name, preferred name or department, in any case."""
    colleagues = list_active_employees().exclude(id=viewer.id).only(*COLLEAGUE_FIELDS)
    return colleagues.filter(search_text__contains=Upper(Value(search)))
