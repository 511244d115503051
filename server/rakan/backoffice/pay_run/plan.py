"""Works out what publishing a pay run would do. Writes nothing."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import PurePosixPath
from uuid import UUID

from django.core.exceptions import ValidationError

from rakan.backoffice.imports.importer import RowError
from rakan.backoffice.imports.lookups import EmployeeLookup
from rakan.backoffice.imports.parsing import parse_table
from rakan.backoffice.imports.tables import Table, TableRow
from rakan.backoffice.pay_run.importer import PayslipImporter
from rakan.backoffice.pay_run.mapping import LINE_ROLES, ColumnMapping
from rakan.payslips.models import ColumnRole, PayRun, PayRunPdf, Payslip, PayslipStatus
from rakan.payslips.selectors import get_payslip_key, has_same_content, index_counterparts

AMOUNT_ROLES = (*LINE_ROLES, ColumnRole.GROSS, ColumnRole.NET)
TOTAL_LABEL = re.compile(r"\b(sub)?totals?\b|\bjumlah\b|[合总小]计", re.IGNORECASE)


@dataclass
class PayRunPlan:
    errors: list[RowError]
    skipped_row_numbers: list[int]
    pdf_errors: list[str] = field(default_factory=list)
    pdfs_by_employee_id: dict[UUID, PayRunPdf] = field(default_factory=dict)
    payslips: list[Payslip] = field(default_factory=list)  # Unsaved; those to publish.
    replacement_count: int = 0
    already_published_count: int = 0


def load_table(pay_run: PayRun) -> Table:
    return Table(pay_run.header, [TableRow(*row) for row in pay_run.rows])


def is_payslip_row(row: TableRow, mappings: Sequence[ColumnMapping]) -> bool:
    """Tell an employee's row from a report's group headings, totals and footer."""
    cells = list(zip(mappings, row.cells, strict=False))
    if not any(cell for mapping, cell in cells if mapping.role in AMOUNT_ROLES):
        return False
    number = next(cell for mapping, cell in cells if mapping.role == ColumnRole.EMPLOYEE_NUMBER)
    return not TOTAL_LABEL.search(number or " ".join(row.cells))


def convert_to_import_table(
    pay_run: PayRun, rows: list[TableRow], mappings: Sequence[ColumnMapping]
) -> Table:
    header = [mapping.import_heading for mapping in mappings]
    constants = {"title": pay_run.title}
    if ColumnRole.PERIOD not in header:
        constants[ColumnRole.PERIOD.value] = f"{pay_run.period:%Y-%m}"
    return Table(
        [*constants, *header],
        [TableRow(row.number, [*constants.values(), *row.cells]) for row in rows],
    )


def match_pdfs(
    plan: PayRunPlan, pay_run: PayRun, payslips: list[Payslip], employees: EmployeeLookup
) -> None:
    """Match on the whole file name: a guess at part of it could show one's pay to another."""
    paid_employee_ids = {payslip.employee_id for payslip in payslips}
    for pdf in pay_run.pdfs.defer("content").order_by("name"):
        try:
            employee = employees.get_employee(PurePosixPath(pdf.name).stem.strip())
        except ValidationError as error:
            plan.pdf_errors.append(f"{pdf.name}: {error.messages[0]}")
            continue
        if employee.id not in paid_employee_ids:
            plan.pdf_errors.append(f"{pdf.name}: {employee.name} has no row in the export.")
        elif plan.pdfs_by_employee_id.setdefault(employee.id, pdf) is not pdf:
            plan.pdf_errors.append(f"{pdf.name}: the ZIP holds another PDF for {employee.name}.")


def select_changed_payslips(plan: PayRunPlan, payslips: list[Payslip]) -> None:
    published_payslips = index_counterparts(payslips, status=PayslipStatus.PUBLISHED)
    for payslip in payslips:
        published = published_payslips.get(get_payslip_key(payslip))
        pdf = plan.pdfs_by_employee_id.get(payslip.employee_id)
        if (
            published
            and has_same_content(payslip, published)
            and (pdf is None or (published.pdf and published.pdf.sha256 == pdf.sha256))
        ):
            plan.already_published_count += 1
        else:
            plan.payslips.append(payslip)
            plan.replacement_count += published is not None


def plan_pay_run(pay_run: PayRun, mappings: Sequence[ColumnMapping]) -> PayRunPlan:
    all_rows = load_table(pay_run).rows
    # A file with no payslip row at all gets each row's own error.
    rows = [row for row in all_rows if is_payslip_row(row, mappings)] or all_rows
    table = convert_to_import_table(pay_run, rows, mappings)
    importer = PayslipImporter()
    parsed_rows = parse_table(table, importer.get_columns(table.header), importer.report)
    payslips = importer.build_valid_payslips(parsed_rows)
    for row_number, payslip in payslips.items():
        if payslip.period != pay_run.period:
            message = f"The row is for {payslip.period:%B %Y}, not {pay_run.period:%B %Y}."
            importer.add_error(row_number, ColumnRole.PERIOD.value, message)

    headings = {
        mapping.import_heading: mapping.heading for mapping in mappings if mapping.import_heading
    }
    plan = PayRunPlan(
        errors=[
            error._replace(column=headings.get(error.column, error.column))
            for error in sorted(importer.report.errors)
        ],
        skipped_row_numbers=sorted({row.number for row in all_rows} - {row.number for row in rows}),
    )
    if not plan.errors:
        match_pdfs(plan, pay_run, list(payslips.values()), importer.employees)
        select_changed_payslips(plan, list(payslips.values()))
    return plan
