"""Spreadsheets for payroll and accounts."""

from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, QuerySet, Sum
from django.http import FileResponse

from rakan.claims.models import Claim
from rakan.core.money import CURRENCY, convert_to_major_units
from rakan.core.spreadsheets import Cell, SpreadsheetFormat, create_spreadsheet_response

EMPLOYEE_HEADER = ("Employee number", "Name", "Department")
TOTALS_HEADER = (*EMPLOYEE_HEADER, "Claims", f"Total ({CURRENCY})")
CLAIMS_HEADER = (
    *EMPLOYEE_HEADER,
    *("Date", "Category", "Description", "From", "To", "Distance (km)"),
    *(f"Amount ({CURRENCY})", "Status", "Batch"),
)


@dataclass(frozen=True)
class EmployeeTotal:
    employee_number: str
    name: str
    dept: str
    is_active: bool
    claim_count: int
    amount_minor_units: int

    @property
    def amount(self) -> Decimal:
        return convert_to_major_units(self.amount_minor_units)


def list_employee_totals(claims: QuerySet[Claim]) -> list[EmployeeTotal]:
    rows = (
        claims.values_list(
            "employee__employee_number", "employee__name", "employee__dept", "employee__is_active"
        )
        .annotate(claim_count=Count("id"), total=Sum("amount_minor_units"))
        .order_by("employee__employee_number")
    )
    return [EmployeeTotal(*row) for row in rows]


def get_category_label(claim: Claim) -> str:
    return claim.category.name_en if claim.category else claim.get_kind_display()


def build_claim_row(claim: Claim) -> list[Cell]:
    return [
        claim.employee.employee_number,
        claim.employee.name,
        claim.employee.dept,
        claim.date,
        get_category_label(claim),
        claim.description,
        claim.from_place,
        claim.to_place,
        claim.distance_km,
        convert_to_major_units(claim.amount_minor_units),
        claim.get_status_display(),
        claim.batch_id,
    ]


def export_employee_totals(
    claims: QuerySet[Claim], *, file_stem: str, file_format: SpreadsheetFormat
) -> FileResponse:
    return create_spreadsheet_response(
        file_stem=file_stem,
        file_format=file_format,
        header=TOTALS_HEADER,
        rows=(
            (total.employee_number, total.name, total.dept, total.claim_count, total.amount)
            for total in list_employee_totals(claims)
        ),
    )


def export_claims(
    claims: QuerySet[Claim], *, file_stem: str, file_format: SpreadsheetFormat
) -> FileResponse:
    ordered_claims = claims.select_related("employee", "category").order_by(
        "employee__employee_number", "date", "created_at"
    )
    return create_spreadsheet_response(
        file_stem=file_stem,
        file_format=file_format,
        header=CLAIMS_HEADER,
        rows=map(build_claim_row, ordered_claims.iterator()),
    )
