"""The totals and names that HR checks before publishing a pay run."""

from collections import Counter
from collections.abc import Iterable
from typing import Any

from rakan.accounts.selectors import list_active_employees
from rakan.backoffice.pay_run.plan import PayRunPlan
from rakan.core.money import format_money
from rakan.payslips.models import PayLine, PayRun, Payslip, PayslipStatus


def sum_by_label(line_lists: Iterable[list[PayLine]]) -> list[tuple[str, str]]:
    totals: Counter[str] = Counter()
    for lines in line_lists:
        for line in lines:
            totals[line["label"]] += line["amount"]
    return [(label, format_money(total)) for label, total in totals.items()]


def list_unpaid_names(pay_run: PayRun, plan: PayRunPlan) -> list[str]:
    """Return the active employees with no payslip in `plan` and none published for `pay_run`."""
    published_payslips = Payslip.objects.filter(
        period=pay_run.period, title__iexact=pay_run.title, status=PayslipStatus.PUBLISHED
    )
    unpaid_employees = (
        list_active_employees()
        .exclude(id__in=[payslip.employee_id for payslip in plan.payslips])
        .exclude(id__in=published_payslips.values("employee_id"))
    )
    return sorted(unpaid_employees.values_list("name", flat=True))


def summarize_plan(pay_run: PayRun, plan: PayRunPlan) -> dict[str, Any]:
    """Return template variables of the review page."""
    gross = sum(payslip.gross_minor_units for payslip in plan.payslips)
    net = sum(payslip.net_minor_units for payslip in plan.payslips)
    earnings = sum_by_label(payslip.earnings for payslip in plan.payslips)
    deductions = sum_by_label(payslip.deductions for payslip in plan.payslips)
    employees = [payslip.employee for payslip in plan.payslips]
    return {
        "gross": format_money(gross),
        "net": format_money(net),
        "line_groups": [
            ("Earnings", earnings, format_money(gross)),
            ("Deductions", deductions, format_money(gross - net)),
        ],
        "unpaid_names": list_unpaid_names(pay_run, plan),
        "deactivated_names": [employee.name for employee in employees if not employee.is_active],
        "names_without_pdf": [
            employee.name for employee in employees if employee.id not in plan.pdfs_by_employee_id
        ],
    }
