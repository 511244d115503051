"""Upload, map the columns, check the totals and publish."""

from collections import Counter
from typing import Any
from uuid import UUID

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.views.decorators.http import require_POST

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.selectors import list_active_employees
from rakan.backoffice.pay_run import mapping, services
from rakan.backoffice.pay_run.forms import ArchiveForm, ColumnForm, ExportForm
from rakan.backoffice.pay_run.plan import PayRunPlan, load_table, plan_pay_run
from rakan.core.admin import render_page
from rakan.core.admin_forms import describe_domain_error
from rakan.core.errors import DomainError
from rakan.core.money import format_money
from rakan.payslips.admin import PUBLICATION_NOTICE
from rakan.payslips.models import PayLine, PayRun, Payslip, PayslipStatus


def upload_export(request: HttpRequest) -> HttpResponse:
    form = ExportForm(request.POST or None, request.FILES or None)
    if form.is_valid():
        try:
            pay_run = services.start_pay_run(**form.cleaned_data)
        except DomainError as error:
            form.add_error("file", describe_domain_error(error))
        else:
            return redirect("pay-run-review", pay_run.id)
    return render_page(
        request,
        "payslips/pay_run/upload.html",
        title="Pay run",
        form=form,
        open_pay_runs=PayRun.objects.defer("rows").order_by("-created_at"),
    )


def map_columns(request: HttpRequest, pay_run_id: UUID) -> HttpResponse:
    pay_run = services.get_pay_run(pay_run_id)
    table = load_table(pay_run)
    saved_mappings = mapping.load_saved_mappings(table.header)
    # A sample from a month that is already published could be a published amount.
    has_samples = not Payslip.objects.filter(
        period=pay_run.period, published_at__isnull=False
    ).exists()
    column_forms = [
        ColumnForm(
            request.POST or None,
            prefix=str(index),
            initial={
                **saved_mappings.get(suggestion.heading, suggestion)._asdict(),
                "sample": mapping.find_sample(table, index) if has_samples else "",
                "is_new": bool(saved_mappings) and suggestion.heading not in saved_mappings,
            },
        )
        for index, suggestion in enumerate(mapping.suggest_mappings(table))
    ]
    if all(form.is_valid() for form in column_forms):
        mappings = [
            mapping.ColumnMapping(form.initial["heading"], **form.cleaned_data)
            for form in column_forms
        ]
        try:
            mapping.save_mappings(mappings)
        except DomainError as error:
            messages.error(request, describe_domain_error(error))
        else:
            return redirect("pay-run-review", pay_run.id)
    return render_page(
        request,
        "payslips/pay_run/columns.html",
        title=f"Pay run: {pay_run}",
        pay_run=pay_run,
        column_forms=column_forms,
    )


def sum_by_label(line_lists: list[list[PayLine]]) -> list[tuple[str, str]]:
    totals: Counter[str] = Counter()
    for lines in line_lists:
        for line in lines:
            totals[line["label"]] += line["amount"]
    return [(label, format_money(total)) for label, total in totals.items()]


def summarize_plan(pay_run: PayRun, plan: PayRunPlan) -> dict[str, Any]:
    payslips = plan.payslips
    gross = sum(payslip.gross_minor_units for payslip in payslips)
    net = sum(payslip.net_minor_units for payslip in payslips)
    already_paid_ids = Payslip.objects.filter(
        period=pay_run.period, title__iexact=pay_run.title, status=PayslipStatus.PUBLISHED
    ).values("employee_id")
    unpaid_employees = (
        list_active_employees()
        .exclude(id__in=[payslip.employee_id for payslip in payslips])
        .exclude(id__in=already_paid_ids)
    )
    return {
        "gross": format_money(gross),
        "net": format_money(net),
        "line_groups": [
            ("Earnings", sum_by_label([item.earnings for item in payslips]), format_money(gross)),
            (
                "Deductions",
                sum_by_label([item.deductions for item in payslips]),
                format_money(gross - net),
            ),
        ],
        "unpaid_names": sorted(unpaid_employees.values_list("name", flat=True)),
        "deactivated_names": [
            payslip.employee.name for payslip in payslips if not payslip.employee.is_active
        ],
        "names_without_pdf": [
            payslip.employee.name
            for payslip in payslips
            if payslip.employee_id not in plan.pdfs_by_employee_id
        ],
    }


def review_pay_run(request: HttpRequest, pay_run_id: UUID) -> HttpResponse:
    pay_run = services.get_pay_run(pay_run_id)
    mappings = mapping.find_complete_mappings(pay_run.header)
    if mappings is None:
        return redirect("pay-run-columns", pay_run.id)
    form = ArchiveForm(request.POST or None, request.FILES or None)
    if form.is_valid():
        try:
            services.replace_pdfs(pay_run_id=pay_run.id, **form.cleaned_data)
        except DomainError as error:
            form.add_error("archive_file", describe_domain_error(error))
        else:
            return redirect("pay-run-review", pay_run.id)
    plan = plan_pay_run(pay_run, mappings)
    return render_page(
        request,
        "payslips/pay_run/review.html",
        title=f"Pay run: {pay_run}",
        pay_run=pay_run,
        plan=plan,
        form=form,
        pdf_count=pay_run.pdfs.count(),
        publication_notice=PUBLICATION_NOTICE,
        **summarize_plan(pay_run, plan),
    )


@require_POST
def remove_pdfs(request: HttpRequest, pay_run_id: UUID) -> HttpResponse:
    services.replace_pdfs(pay_run_id=pay_run_id, archive_file=None)
    return redirect("pay-run-review", pay_run_id)


@require_POST
def publish_pay_run(request: HttpRequest, pay_run_id: UUID) -> HttpResponse:
    count = services.publish_pay_run(actor=get_signed_in_admin(request), pay_run_id=pay_run_id)
    messages.success(request, f"{count:,} payslip{pluralize(count)} published.")
    return redirect("admin:payslips_payslip_changelist")


@require_POST
def discard_pay_run(request: HttpRequest, pay_run_id: UUID) -> HttpResponse:
    services.discard_pay_run(pay_run_id=pay_run_id)
    messages.success(request, "The pay run and its files were discarded.")
    return redirect("pay-run")
