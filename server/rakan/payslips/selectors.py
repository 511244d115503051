from collections.abc import Collection
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, Sum
from django.db.models.functions import ExtractYear

from rakan.accounts.models import Employee
from rakan.media.models import MediaFile
from rakan.payslips.models import CONTENT_FIELDS, Payslip, PayslipStatus

PayslipKey = tuple[UUID, date, str]


def list_published_payslips(*, employee: Employee) -> QuerySet[Payslip]:
    return employee.payslips.filter(status=PayslipStatus.PUBLISHED)


def list_unpublished_payslips(*, employee: Employee) -> QuerySet[Payslip]:
    return employee.payslips.filter(status=PayslipStatus.DRAFT)


def list_year_totals(*, employee: Employee) -> QuerySet[Payslip, Any]:
    return (
        list_published_payslips(employee=employee)
        .values(year=ExtractYear("period"))
        .annotate(
            gross=Sum("gross_minor_units"),
            total_deductions=Sum("gross_minor_units") - Sum("net_minor_units"),
            net=Sum("net_minor_units"),
        )
        .order_by("-year")
    )


def can_read_payslip_pdf(employee: Employee, file: MediaFile) -> bool:
    return list_published_payslips(employee=employee).filter(pdf=file).exists()


def get_payslip_key(payslip: Payslip) -> PayslipKey:
    """Return what identifies a payslip among those of one status."""
    return payslip.employee_id, payslip.period, payslip.title.lower()


def index_counterparts(
    payslips: Collection[Payslip], *, status: PayslipStatus
) -> dict[PayslipKey, Payslip]:
    """Return the stored payslips of `status` that have the key of one of `payslips`."""
    keys = {get_payslip_key(payslip) for payslip in payslips}
    candidates = Payslip.objects.select_related("pdf").filter(
        status=status,
        employee_id__in={payslip.employee_id for payslip in payslips},
        period__in={payslip.period for payslip in payslips},
    )
    return {key: stored for stored in candidates if (key := get_payslip_key(stored)) in keys}


def has_same_content(payslip: Payslip, other: Payslip) -> bool:
    return all(getattr(payslip, name) == getattr(other, name) for name in CONTENT_FIELDS)
