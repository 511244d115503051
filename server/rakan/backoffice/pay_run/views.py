"""Upload, map the columns, check the totals and publish."""

from uuid import UUID

from django.contrib import messages
from django.http import HttpRequest, HttpResponse, QueryDict
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.views.decorators.http import require_POST

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.backoffice.pay_run import mapping, services
from rakan.backoffice.pay_run.forms import ArchiveForm, ColumnForm, ExportForm
from rakan.backoffice.pay_run.plan import load_table, plan_pay_run
from rakan.backoffice.pay_run.summary import summarize_plan
from rakan.core.admin import render_page
from rakan.core.admin_forms import describe_domain_error
from rakan.core.errors import DomainError
from rakan.payslips.admin import PUBLICATION_NOTICE
from rakan.payslips.models import PayRun, Payslip

SHOWN_ERROR_COUNT = 200
SHOWN_PDF_ERROR_COUNT = 20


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


def create_column_forms(pay_run: PayRun, data: QueryDict | None) -> list[ColumnForm]:
    table = load_table(pay_run)
    saved_mappings = mapping.load_saved_mappings(table.header)
    # A sample from a month that is already published could be a published amount.
    has_samples = not Payslip.objects.filter(
        period=pay_run.period, published_at__isnull=False
    ).exists()
    return [
        ColumnForm(
            data,
            prefix=str(index),
            mapping=saved_mappings.get(suggestion.heading, suggestion),
            sample=mapping.find_sample(table, index) if has_samples else "",
            is_new=bool(saved_mappings) and suggestion.heading not in saved_mappings,
        )
        for index, suggestion in enumerate(mapping.suggest_mappings(table))
    ]


def map_columns(request: HttpRequest, pay_run_id: UUID) -> HttpResponse:
    pay_run = services.get_pay_run(pay_run_id)
    column_forms = create_column_forms(pay_run, request.POST or None)
    if all(form.is_valid() for form in column_forms):
        try:
            mapping.save_mappings([form.get_mapping() for form in column_forms])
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
        shown_errors=plan.errors[:SHOWN_ERROR_COUNT],
        shown_pdf_errors=plan.pdf_errors[:SHOWN_PDF_ERROR_COUNT],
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
