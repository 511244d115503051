from collections.abc import Iterable

from rakan.accounts.models import Employee


class DepartmentLookup:
    """Reuses a department's spelling, so that "sales" does not split "Sales".

    The stored spellings of `edited_employees` do not count, so a whole department can be renamed.
    """

    def __init__(self, edited_employees: Iterable[Employee]) -> None:
        others = Employee.objects.exclude(id__in=[employee.id for employee in edited_employees])
        names = others.order_by("dept").values_list("dept", flat=True).distinct()
        self.names_by_key = {name.casefold(): name for name in names}

    def resolve_name(self, name: str) -> str:
        return self.names_by_key.setdefault(name.casefold(), name)
