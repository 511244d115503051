"""The back-office pages that enter and preview one payslip."""

from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.core.admin import render_page, render_record_page
from rakan.core.admin_forms import add_domain_error
from rakan.core.errors import DomainError
from rakan.core.money import format_money
from rakan.payslips.forms import PayLineFormSet, PayslipForm, read_lines
from rakan.payslips.models import PayLine, Payslip, PayslipStatus
from rakan.payslips.selectors import index_counterparts
from rakan.payslips.services import enter_draft

STATUS_TONES: dict[str, str] = {
    PayslipStatus.DRAFT: "warning",
    PayslipStatus.PUBLISHED: "success",
    PayslipStatus.WITHDRAWN: "neutral",
}
IDENTITY_FIELDS = ("employee", "period", "title")
FORM_FIELDS = (*IDENTITY_FIELDS, "gross_minor_units", "net_minor_units")
SUGGESTED_EARNINGS = [{"label": "Basic salary"}]
SUGGESTED_DEDUCTIONS = [{"label": label} for label in ("EPF", "SOCSO", "EIS", "PCB")]


def render_entry_page(request: HttpRequest, *, source: Payslip | None) -> HttpResponse:
    """Enter a new payslip, edit the draft `source`, or replace the published `source`."""
    is_edit = source is not None and source.is_draft
    draft = source if source and is_edit else Payslip()
    initial_fields = FORM_FIELDS if is_edit else IDENTITY_FIELDS
    initial = {name: getattr(source, name) for name in initial_fields} if source else {}
    data = request.POST or None
    form = PayslipForm(data, request.FILES or None, initial=initial)
    if not draft.pdf_id:
        del form.fields["is_pdf_removed"]
    # A bound formset gets no initial data, because it omits the rows that equal theirs.
    earnings = PayLineFormSet(
        data, prefix="earnings", initial=None if data else draft.earnings or SUGGESTED_EARNINGS
    )
    deductions = PayLineFormSet(
        data,
        prefix="deductions",
        initial=None if data else draft.deductions or SUGGESTED_DEDUCTIONS,
    )

    if form.is_valid() and earnings.is_valid() and deductions.is_valid():
        for name in FORM_FIELDS:
            setattr(draft, name, form.cleaned_data[name])
        draft.earnings, draft.deductions = read_lines(earnings), read_lines(deductions)
        try:
            enter_draft(
                actor=get_signed_in_admin(request),
                draft=draft,
                pdf_file=form.cleaned_data["pdf"],
                is_pdf_removed=form.cleaned_data.get("is_pdf_removed", False),
            )
        except DomainError as error:
            add_domain_error(form, error)
        else:
            messages.success(request, "Saved. Check the payslip, then publish it.")
            return redirect("admin:payslips_payslip_change", draft.id)

    return render_page(
        request,
        "payslips/entry.html",
        title="Edit payslip" if is_edit else "Enter a payslip",
        form=form,
        line_groups=[("Earnings", earnings), ("Deductions", deductions)],
        is_pdf_dropped="pdf" in request.FILES,
    )


def format_lines(lines: list[PayLine]) -> list[tuple[str, str]]:
    return [(line["label"], format_money(line["amount"])) for line in lines]


def build_preview(draft: Payslip) -> dict[str, Any]:
    return {
        "line_groups": [
            ("Earnings", format_lines(draft.earnings), format_money(draft.gross_minor_units)),
            (
                "Deductions",
                format_lines(draft.deductions),
                format_money(draft.deductions_minor_units),
            ),
        ],
        "net": format_money(draft.net_minor_units),
        "is_replacement": bool(index_counterparts([draft], status=PayslipStatus.PUBLISHED)),
    }


def render_payslip_page(request: HttpRequest, payslip: Payslip) -> HttpResponse:
    return render_record_page(
        request,
        "payslips/payslip.html",
        payslip,
        payslip=payslip,
        tone=STATUS_TONES[payslip.status],
        preview=build_preview(payslip) if payslip.is_draft else None,
    )
