"""What each column of the payroll package's export means. HR confirms it once."""

import re
from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from rakan.backoffice.imports.cells import CURRENCY_MARK, convert_to_decimal
from rakan.backoffice.imports.parsing import BLANK_PLACEHOLDERS
from rakan.backoffice.imports.tables import Table, normalize_label
from rakan.backoffice.pay_run.importer import HEADING_ALIASES, LINE_HEADING
from rakan.core.errors import InvalidInputError
from rakan.payslips.models import MAX_LABEL_LENGTH, ColumnRole, PayrollColumn

MAX_HEADING_LENGTH = 120
LINE_ROLES = (ColumnRole.EARNING, ColumnRole.DEDUCTION)
REQUIRED_ROLES = (ColumnRole.EMPLOYEE_NUMBER, ColumnRole.GROSS, ColumnRole.NET)
ROLES_BY_HEADING = {
    normalize_label(heading): role
    for role, aliases in HEADING_ALIASES.items()
    for heading in (role.value, *aliases)
}
NON_LINE_HEADING = re.compile(
    r"total|jumlah|employer|majikan|\b(er|no|bil|ic|nric|account|days|hours|rate)\b", re.IGNORECASE
)


class ColumnMapping(NamedTuple):
    heading: str
    role: ColumnRole
    label: str

    @property
    def import_heading(self) -> str:
        """The heading that the `payslips` import gives this column; blank if it is left out."""
        if self.role in LINE_ROLES:
            return f"{self.role.value}: {self.label}"
        return "" if self.role == ColumnRole.IGNORED else self.role.value


def create_unique_headings(header: Sequence[str]) -> list[str]:
    """Name blank headings, and number repeats such as the employee's and the employer's EPF."""
    headings: dict[str, str] = {}
    for column_number, text in enumerate(header, start=1):
        base_heading = text[:MAX_HEADING_LENGTH]
        if not normalize_label(base_heading):
            base_heading = f"Column {column_number}"
        heading, occurrence = base_heading, 1
        while normalize_label(heading) in headings:
            occurrence += 1
            heading = f"{base_heading} ({occurrence})"
        headings[normalize_label(heading)] = heading
    return list(headings.values())


def find_sample(table: Table, column_index: int) -> str:
    cells = (row.cells[column_index] for row in table.rows)
    return next((cell for cell in cells if cell and cell.lower() not in BLANK_PLACEHOLDERS), "")


def suggest_mappings(table: Table) -> list[ColumnMapping]:
    """Guess from the usual order of a payroll report: earnings, gross, deductions, net."""
    mappings = []
    line_role = ColumnRole.EARNING
    for index, heading in enumerate(table.header):
        role, label = ROLES_BY_HEADING.get(normalize_label(heading), ColumnRole.IGNORED), heading
        is_amount = convert_to_decimal(CURRENCY_MARK.sub("", find_sample(table, index))) is not None
        if match := LINE_HEADING.fullmatch(heading):
            role, label = ColumnRole(match[1].lower()), match[2]
        elif role == ColumnRole.GROSS:
            line_role = ColumnRole.DEDUCTION
        elif role == ColumnRole.NET:
            line_role = ColumnRole.IGNORED
        elif role == ColumnRole.IGNORED and is_amount and not NON_LINE_HEADING.search(heading):
            role = line_role
        mappings.append(ColumnMapping(heading, role, label[:MAX_LABEL_LENGTH]))
    return mappings


def load_saved_mappings(header: Sequence[str]) -> dict[str, ColumnMapping]:
    """Return the mappings that HR has confirmed, by heading."""
    saved_columns = PayrollColumn.objects.in_bulk(field_name="heading")
    return {
        heading: ColumnMapping(heading, ColumnRole(column.role), column.label)
        for heading in header
        if (column := saved_columns.get(normalize_label(heading)))
    }


def validate_mappings(mappings: Sequence[ColumnMapping]) -> None:
    for role in REQUIRED_ROLES:
        if all(mapping.role != role for mapping in mappings):
            raise InvalidInputError("missing_columns", f"Choose the column for “{role.label}”")
    counts = Counter(normalize_label(mapping.import_heading) for mapping in mappings)
    repeated_headings = [
        f"“{mapping.heading}”"
        for mapping in mappings
        if mapping.import_heading and counts[normalize_label(mapping.import_heading)] > 1
    ]
    if repeated_headings:
        raise InvalidInputError(
            "duplicate_column", f"The columns {' and '.join(repeated_headings)} mean the same thing"
        )


def find_complete_mappings(header: Sequence[str]) -> list[ColumnMapping] | None:
    """Return a mapping for each heading, or None when HR has to confirm the columns first."""
    mappings = list(load_saved_mappings(header).values())
    try:
        validate_mappings(mappings)
    except InvalidInputError:
        return None
    return mappings if len(mappings) == len(header) else None


def save_mappings(mappings: Sequence[ColumnMapping]) -> None:
    validate_mappings(mappings)
    PayrollColumn.objects.bulk_create(
        [
            PayrollColumn(heading=normalize_label(heading), role=role, label=label)
            for heading, role, label in mappings
        ],
        update_conflicts=True,
        unique_fields=["heading"],
        update_fields=["role", "label"],
    )
