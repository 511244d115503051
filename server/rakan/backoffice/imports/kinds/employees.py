from collections.abc import Sequence
from uuid import UUID

from django.core.exceptions import ValidationError

from rakan.accounts.models import Employee, Role
from rakan.backoffice.audit.values import FieldChange
from rakan.backoffice.employees.departments import resolve_departments
from rakan.backoffice.employees.rules import find_violations, get_manager_ids, load_directory
from rakan.backoffice.employees.services import save_employees
from rakan.backoffice.imports.importer import Column, Importer, ParsedRow, assign_values
from rakan.backoffice.imports.kinds.employee_columns import create_employee_columns
from rakan.backoffice.imports.kinds.employee_placements import PlacementPlanner
from rakan.backoffice.imports.lookups import EmployeeLookup, SiteLookup


class EmployeeImporter(Importer):
    kind = "employees"
    title = "Employees"
    description = "Staff accounts and who reports to whom. Nobody is e-mailed an invitation yet."
    icon = "group"
    result_url_name = "admin:accounts_employee_changelist"

    def __init__(self) -> None:
        super().__init__()
        self.changed_employees: list[Employee] = []

    def get_columns(self, header: Sequence[str]) -> list[Column]:
        return create_employee_columns(SiteLookup())

    def plan_changes(self, rows: list[ParsedRow]) -> None:
        stored_employees = list(Employee.objects.select_related("manager", "site"))
        lookup = EmployeeLookup(stored_employees)
        matches = self.match_employees(rows, lookup)
        # A row that failed to parse may hold the manager, so an unknown number proves nothing.
        self.resolve_managers(matches, lookup, reports_unknown=not self.report.errors)
        directory = {employee.id: employee for employee in stored_employees}
        roles: dict[UUID, str | None] = {}
        fields: dict[UUID, list[FieldChange]] = {}
        placement_planner = PlacementPlanner()
        departments = resolve_departments(
            {employee: row.values["dept"] for row, employee in matches}
        )
        for row, employee in matches:
            row.values["dept"] = departments[employee]
            directory[employee.id] = employee
            roles[employee.id] = row.values.pop("role", None)
            placement_changes = placement_planner.consume_cells(employee, row.values)
            fields[employee.id] = assign_values(employee, row.values) + placement_changes
        self.report.warnings += placement_planner.list_warnings()
        manager_ids = get_manager_ids(directory.values())
        for row, employee in matches:
            role = roles[employee.id] or employee.role
            if role == Role.EMPLOYEE and employee.id in manager_ids:
                role = Role.MANAGER
            if self.add_change(
                row.number,
                label=f"{employee.employee_number} {employee.name}",
                is_new=employee._state.adding,
                fields=fields[employee.id] + assign_values(employee, {"role": role}),
            ):
                self.changed_employees.append(employee)
        self.check_rules({employee.id: row.number for row, employee in matches})

    def match_employees(
        self, rows: list[ParsedRow], lookup: EmployeeLookup
    ) -> list[tuple[ParsedRow, Employee]]:
        """Pair each row with its stored employee, or with a new one that joins `lookup`."""
        matches = []
        for row in rows:
            number = row.values.pop("employee_number")
            try:
                employee = lookup.find_employee(number)
            except ValidationError as error:
                self.add_error(row.number, "employee_number", error.messages[0])
                continue
            if employee is None:
                employee = Employee(employee_number=number, name=row.values["name"])
                lookup.add_employee(employee)
            if self.check_unique(row, "employee_number", employee.id, "employee number"):
                self.check_unique(row, "email", row.values["email"], "e-mail address")
                matches.append((row, employee))
        return matches

    def resolve_managers(
        self,
        matches: list[tuple[ParsedRow, Employee]],
        lookup: EmployeeLookup,
        *,
        reports_unknown: bool,
    ) -> None:
        for row, _ in matches:
            if "manager_number" not in row.values:
                continue
            try:
                row.values["manager"] = lookup.get_employee(row.values.pop("manager_number"))
            except ValidationError as error:
                if reports_unknown:
                    self.add_error(row.number, "manager_number", error.messages[0])

    def check_rules(self, row_numbers: dict[UUID, int]) -> None:
        for employee, field_name, message in find_violations(
            self.changed_employees, load_directory()
        ):
            column = "manager_number" if field_name == "manager" else field_name
            self.add_error(row_numbers[employee.id], column, message)

    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        save_employees(employees=self.changed_employees, actor=actor, change_reason=change_reason)
