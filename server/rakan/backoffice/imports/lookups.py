"""Finds the stored record that a cell names. Each lookup loads its table once."""

from collections import defaultdict
from collections.abc import Iterable

from django.core.exceptions import ValidationError

from rakan.accounts.models import Employee
from rakan.company.models import Site


def normalize_employee_number(number: str) -> str:
    return number.casefold().lstrip("0")


class EmployeeLookup:
    """Matches an employee number exactly, otherwise ignoring case and leading zeros.

    Excel drops the zeros of 00123 whenever it opens and saves a CSV.
    """

    def __init__(self, employees: Iterable[Employee]) -> None:
        self.employees_by_number: dict[str, list[Employee]] = defaultdict(list)
        for employee in employees:
            self.add_employee(employee)

    def add_employee(self, employee: Employee) -> None:
        number = normalize_employee_number(employee.employee_number)
        self.employees_by_number[number].append(employee)

    def find_employee(self, number: str) -> Employee | None:
        candidates = self.employees_by_number.get(normalize_employee_number(number), [])
        matches = [item for item in candidates if item.employee_number == number] or candidates
        if len(matches) > 1:
            numbers = " or ".join(sorted(item.employee_number for item in matches))
            raise ValidationError(f"“{number}” could be employee {numbers}.")
        return matches[0] if matches else None

    def get_employee(self, number: str) -> Employee:
        employee = self.find_employee(number)
        if employee is None:
            raise ValidationError(f"No employee has the number “{number}”.")
        return employee


class SiteLookup:
    def __init__(self) -> None:
        self.sites_by_name = {site.name.lower(): site for site in Site.objects.all()}

    def find_site(self, name: str) -> Site | None:
        return self.sites_by_name.get(name.lower())

    def get_site(self, name: str) -> Site:
        site = self.find_site(name)
        if site is None:
            raise ValidationError(f"No site is named “{name}”. Add or import the site first.")
        return site
