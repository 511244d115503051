"""Fourteen months of payslips. The statutory deductions are plausible, not the official tables."""

import random
from datetime import date, datetime, time, timedelta

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.demo.people import DemoCompany
from rakan.accounts.models import Employee, Role
from rakan.core.money import format_money
from rakan.handbook.tests.samples import create_text_pdf
from rakan.payslips.models import PayLine, Payslip, PayslipStatus
from rakan.payslips.services import store_payslip_pdf

MONTH_COUNT = 14
ISSUE_DAY = 24
CONTRIBUTION_CEILING = 600_000


def list_paid_periods(today: date) -> list[date]:
    periods = [today.replace(day=1)]
    while len(periods) <= MONTH_COUNT:
        periods.append((periods[-1] - timedelta(days=1)).replace(day=1))
    return [period for period in periods if period.replace(day=ISSUE_DAY) < today][:MONTH_COUNT]


def create_lines(amounts: dict[str, int]) -> list[PayLine]:
    return [PayLine(label=label, amount=amount) for label, amount in amounts.items() if amount]


def build_payslip(
    employee: Employee, period: date, earnings: dict[str, int], *, title: str = ""
) -> Payslip:
    gross = sum(earnings.values())
    insured_wage = 0 if title else min(gross, CONTRIBUTION_CEILING)
    deductions = {
        "EPF": round(gross * 0.11, -2),
        "SOCSO": insured_wage * 0.005,
        "EIS": insured_wage * 0.002,
        "PCB": max(0, gross - 357_000) * 0.11,
    }
    rounded_deductions = {label: round(amount / 5) * 5 for label, amount in deductions.items()}
    return Payslip(
        employee=employee,
        period=period,
        title=title,
        status=PayslipStatus.PUBLISHED,
        published_at=timezone.make_aware(datetime.combine(period.replace(day=ISSUE_DAY), time(9))),
        gross_minor_units=gross,
        net_minor_units=gross - sum(rounded_deductions.values()),
        earnings=create_lines(earnings),
        deductions=create_lines(rounded_deductions),
    )


def attach_payroll_pdf(payslip: Payslip, *, uploader: Employee) -> None:
    lines = payslip.earnings + payslip.deductions
    content = create_text_pdf(
        [
            "# Seri Maju Trading Sdn Bhd",
            f"Payslip of {payslip}",
            *(f"{line['label']}: {format_money(line['amount'])}" for line in lines),
            f"# Net pay: {format_money(payslip.net_minor_units)}",
        ]
    )
    payslip.pdf = store_payslip_pdf(actor=uploader, file=ContentFile(content, name="payslip.pdf"))


def seed_payslips(company: DemoCompany) -> None:
    generator = random.Random(8)
    payslips = []
    for login, employee in company.employees.items():
        is_sales = employee.dept == "Sales"
        is_warehouse = employee.dept == "Warehouse"
        salary = generator.randrange(24, 34) if is_warehouse else generator.randrange(38, 58)
        salary = (salary if employee.role == Role.EMPLOYEE else salary + 35) * 10_000
        for period in list_paid_periods(company.today):
            earnings = {
                "Basic salary": salary,
                "Travel allowance": 35_000 if is_sales else 0,
                "Commission": generator.randrange(15_000, 95_000, 50) if is_sales else 0,
                "Overtime": generator.randrange(14) * 2_165 if is_warehouse else 0,
            }
            payslips.append(build_payslip(employee, period, earnings))
            if period.month == 12:
                bonus = build_payslip(employee, period, {"Bonus": salary}, title="Year-end bonus")
                if login in ("aisyah", "daniel"):
                    attach_payroll_pdf(bonus, uploader=company.employees["aina"])
                payslips.append(bonus)
    Payslip.objects.bulk_create(payslips)
