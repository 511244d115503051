from rakan.accounts.models import Employee


def resolve_departments(typed_names: dict[Employee, str]) -> dict[Employee, str]:
    """Give each changed name the spelling in use, so that "sales" does not split "Sales".

    The old spellings of the changed employees do not count, so a whole department can be respelled.
    """
    changed_names = {
        employee: name for employee, name in typed_names.items() if name != employee.dept
    }
    others = Employee.objects.exclude(id__in=[employee.id for employee in changed_names])
    stored_names = others.order_by("dept").values_list("dept", flat=True).distinct()
    spellings = {name.casefold(): name for name in stored_names}
    return typed_names | {
        employee: spellings.setdefault(name.casefold(), name)
        for employee, name in changed_names.items()
    }
