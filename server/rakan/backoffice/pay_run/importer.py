"""The `payslips` import kind. A pay run converts its export to the same columns."""

import re
from collections.abc import Callable, Sequence

from rakan.accounts.models import Employee
from rakan.backoffice.audit.values import FieldChange
from rakan.backoffice.imports.cells import create_field_parser, parse_money
from rakan.backoffice.imports.dates import parse_month
from rakan.backoffice.imports.importer import Column, Importer, ParsedRow
from rakan.backoffice.imports.kinds.employee_columns import EMPLOYEE_NUMBER_HEADINGS
from rakan.backoffice.imports.lookups import EmployeeLookup
from rakan.core.errors import InvalidInputError
from rakan.core.money import format_money
from rakan.payslips.models import MAX_LABEL_LENGTH, ColumnRole, PayLine, Payslip, PayslipStatus
from rakan.payslips.selectors import get_payslip_key, has_same_content, index_counterparts
from rakan.payslips.services import save_drafts
from rakan.payslips.validation import sum_lines, validate_payslip

LINE_HEADING = re.compile(r"(earning|deduction)s? ?[:：] ?(\S.*)", re.IGNORECASE)
TEMPLATE_LINES = {
    "earning: Basic salary": "5,200.00",
    "earning: Travel allowance": "350.00",
    "deduction: EPF": "612.00",
    "deduction: SOCSO": "27.75",
    "deduction: EIS": "11.10",
    "deduction: PCB": "217.80",
}
HEADING_ALIASES = {
    ColumnRole.EMPLOYEE_NUMBER: EMPLOYEE_NUMBER_HEADINGS,
    ColumnRole.PERIOD: ("month", "pay period", "bulan"),
    ColumnRole.GROSS: ("gross pay", "gross salary", "total earnings", "gaji kasar"),
    ColumnRole.NET: ("net pay", "nett pay", "nett", "net salary", "gaji bersih"),
}


def create_line_columns(header: Sequence[str]) -> list[Column]:
    headings = [heading for heading in header if LINE_HEADING.fullmatch(heading)]
    description = "One column for each line. The text after the colon is shown to the employee."
    return [
        Column(heading, parse_money, TEMPLATE_LINES.get(heading, ""), description)
        for heading in (headings if header else TEMPLATE_LINES)
    ]


def read_lines(row: ParsedRow, role: ColumnRole) -> list[PayLine]:
    return [
        PayLine(label=match[2][:MAX_LABEL_LENGTH], amount=amount)
        for heading, amount in row.values.items()
        if amount and (match := LINE_HEADING.fullmatch(heading)) and match[1].lower() == role
    ]


def build_payslip(row: ParsedRow) -> Payslip:
    gross, net = row.values["gross"], row.values["net"]
    deductions = read_lines(row, ColumnRole.DEDUCTION)
    # Some packages write every deduction as a negative amount. The row's own totals prove it.
    if sum_lines(deductions) == net - gross < 0:
        deductions = [PayLine(label=line["label"], amount=-line["amount"]) for line in deductions]
    return Payslip(
        employee=row.values["employee_number"],
        period=row.values["period"],
        title=row.values.get("title", ""),
        gross_minor_units=gross,
        net_minor_units=net,
        earnings=read_lines(row, ColumnRole.EARNING),
        deductions=deductions,
    )


def describe_row(payslip: Payslip, *, stored: Payslip | None) -> list[FieldChange]:
    def describe_stored_amount(field_name: str) -> str:
        if stored is None:
            return ""
        return format_money(getattr(stored, field_name)) if stored.is_draft else "(published)"

    return [
        FieldChange(label, describe_stored_amount(name), format_money(getattr(payslip, name)))
        for label, name in [("Gross pay", "gross_minor_units"), ("Net pay", "net_minor_units")]
    ]


class PayslipImporter(Importer):
    kind = "payslips"
    title = "Payslips"
    description = (
        "Past or single payslips, which stay unpublished until you publish them. "
        "For a month's payroll export, use Pay run."
    )
    icon = "payments"
    result_url_name = "admin:payslips_payslip_changelist"

    def __init__(self) -> None:
        super().__init__()
        self.employees = EmployeeLookup(Employee.objects.all())
        self.drafts: list[Payslip] = []

    def get_columns(self, header: Sequence[str]) -> list[Column]:
        required_columns: list[tuple[ColumnRole, Callable[[str], object], str, str]] = [
            (
                ColumnRole.EMPLOYEE_NUMBER,
                self.employees.get_employee,
                "00123",
                "Rows match on this only.",
            ),
            (ColumnRole.PERIOD, parse_month, "2027-02", "The month that is paid."),
            (ColumnRole.GROSS, parse_money, "5,550.00", "The earnings must add up to it."),
            (ColumnRole.NET, parse_money, "4,681.35", "Gross pay less the deductions."),
        ]
        return [
            *(
                Column(
                    role.value,
                    parse,
                    example,
                    description,
                    is_required=True,
                    aliases=HEADING_ALIASES[role],
                )
                for role, parse, example, description in required_columns
            ),
            Column(
                "title",
                create_field_parser(Payslip, "title"),
                "",
                "Names a second payslip of the month, such as Bonus.",
            ),
            *create_line_columns(header),
        ]

    def build_valid_payslips(self, rows: list[ParsedRow]) -> dict[int, Payslip]:
        """Return unsaved payslips by row number, and report the rows that cannot be one."""
        payslips = {}
        for row in rows:
            payslip = build_payslip(row)
            key = get_payslip_key(payslip)
            if not self.check_unique(row, "employee_number", key, "employee, month and title"):
                continue
            try:
                validate_payslip(payslip)
            except InvalidInputError as error:
                is_gross_wrong = sum_lines(payslip.earnings) != payslip.gross_minor_units
                self.add_error(row.number, "gross" if is_gross_wrong else "net", f"{error.detail}.")
            else:
                payslips[row.number] = payslip
        return payslips

    def plan_changes(self, rows: list[ParsedRow]) -> None:
        payslips = self.build_valid_payslips(rows)
        stored_payslips = index_counterparts(payslips.values(), status=PayslipStatus.PUBLISHED)
        stored_payslips |= index_counterparts(payslips.values(), status=PayslipStatus.DRAFT)
        for row_number, payslip in payslips.items():
            stored = stored_payslips.get(get_payslip_key(payslip))
            is_unchanged = stored is not None and has_same_content(payslip, stored)
            fields = [] if is_unchanged else describe_row(payslip, stored=stored)
            if self.add_change(row_number, label=str(payslip), is_new=not stored, fields=fields):
                self.drafts.append(payslip)

    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        save_drafts(drafts=self.drafts)
