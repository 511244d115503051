"""Back-office pages of reimbursement batches."""

from typing import Any

from django import forms
from django.contrib import messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404, redirect
from django.urls import reverse

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.claims import batches, exports
from rakan.claims.duplicates import build_duplicate_filter
from rakan.claims.models import MAX_REFERENCE_LENGTH, BatchStatus, Claim, ReimbursementBatch
from rakan.claims.selectors import compute_claim_total, list_claims_to_reimburse
from rakan.core.admin import confirm_action, render_record_page
from rakan.core.admin_forms import PageForm
from rakan.core.errors import ConflictError
from rakan.core.money import format_money

STATUS_TONES: dict[str, str] = {
    BatchStatus.OPEN: "warning",
    BatchStatus.PAID: "success",
    BatchStatus.CANCELLED: "neutral",
}


class PaymentForm(PageForm):
    reference = forms.CharField(
        label="Payment reference",
        max_length=MAX_REFERENCE_LENGTH,
        help_text="The bank's reference or the payroll month. Staff see it on their claims.",
    )


def get_batch_url(batch_id: int) -> str:
    return reverse("admin:claims_reimbursementbatch_change", args=[batch_id])


def list_total_facts(*, claim_count: int, amount_minor_units: int) -> list[tuple[str, object]]:
    return [("Claims", claim_count), ("Total", format_money(amount_minor_units))]


def list_batch_facts(batch: ReimbursementBatch) -> list[tuple[str, object]]:
    return list_total_facts(
        claim_count=batch.claim_count, amount_minor_units=batch.total_minor_units
    )


def describe_claims(claims: QuerySet[Claim]) -> dict[str, Any]:
    """Return the context of `claims/employee_totals.html`."""
    possible_duplicates = claims.filter(build_duplicate_filter()).select_related("employee")
    return {
        "employee_totals": exports.list_employee_totals(claims),
        "possible_duplicates": possible_duplicates.order_by("date"),
    }


def render_batch_page(request: HttpRequest, batch: ReimbursementBatch) -> HttpResponse:
    return render_record_page(
        request,
        "claims/batch.html",
        batch,
        batch=batch,
        tone=STATUS_TONES[batch.status],
        total=format_money(batch.total_minor_units),
        **describe_claims(batch.claims.all()),
    )


def confirm_batch_creation(request: HttpRequest, selection: QuerySet[Claim]) -> HttpResponseBase:
    claims = list_claims_to_reimburse().filter(id__in=selection.values("id"))
    total = compute_claim_total(claims)
    if not total["claim_count"]:
        raise batches.create_empty_batch_error()

    def create_batch(data: dict[str, Any]) -> HttpResponseBase:
        batch = batches.create_batch(actor=get_signed_in_admin(request), candidates=claims)
        messages.success(request, f"{batch} is open. Export it, pay it, then mark it paid.")
        return redirect(get_batch_url(batch.id))

    return confirm_action(
        request,
        title="New reimbursement batch",
        description="The batch takes only approved claims that are in no other batch. "
        "While it is open, they cannot be paid any other way.",
        facts=list_total_facts(**total),
        submit_label="Create batch",
        perform=create_batch,
        return_url=reverse("admin:claims_reimbursementbatch_changelist"),
        template_name="claims/batch_confirmation.html",
        **describe_claims(claims),
    )


def confirm_batch_of_all_claims(request: HttpRequest) -> HttpResponseBase:
    return confirm_batch_creation(request, Claim.objects.all())


def confirm_payment(request: HttpRequest, batch_id: int) -> HttpResponseBase:
    batch = get_object_or_404(ReimbursementBatch, id=batch_id)

    def pay_batch(data: dict[str, Any]) -> str:
        batches.pay_batch(actor=get_signed_in_admin(request), batch_id=batch_id, **data)
        return f"{batch} is paid, and its staff have been told."

    return confirm_action(
        request,
        title=f"Mark batch {batch_id} paid?",
        description="Do this once the money has been paid. It cannot be undone.",
        facts=list_batch_facts(batch),
        form_class=PaymentForm,
        submit_label="Mark paid",
        perform=pay_batch,
        return_url=get_batch_url(batch_id),
    )


def confirm_cancellation(request: HttpRequest, batch_id: int) -> HttpResponseBase:
    batch = get_object_or_404(ReimbursementBatch, id=batch_id)

    def cancel_batch(data: dict[str, Any]) -> str:
        batches.cancel_batch(actor=get_signed_in_admin(request), batch_id=batch_id)
        return f"{batch} is cancelled. Its claims can be reimbursed again."

    return confirm_action(
        request,
        title=f"Cancel batch {batch_id}?",
        description="Its claims go back to the list to reimburse. "
        "Do not cancel if its file has already gone to the bank or to payroll.",
        facts=list_batch_facts(batch),
        submit_label="Cancel batch",
        perform=cancel_batch,
        return_url=get_batch_url(batch_id),
        is_destructive=True,
    )


def export_batch(request: HttpRequest, batch_id: int) -> HttpResponseBase:
    """Export totals for each employee, or one row for each claim with `?content=claims`."""
    batch = get_object_or_404(ReimbursementBatch, id=batch_id)
    if batch.status == BatchStatus.CANCELLED:
        raise ConflictError("batch_closed", f"{batch} is cancelled and has no claims")
    content = "claims" if request.GET.get("content") == "claims" else "totals"
    export = exports.export_claims if content == "claims" else exports.export_employee_totals
    # The status in the file name keeps a paid batch's file from being sent to the bank again.
    return export(
        batch.claims.all(),
        file_stem=f"reimbursement-batch-{batch_id}-{batch.status}-{content}",
        file_format="csv" if request.GET.get("format") == "csv" else "xlsx",
    )
