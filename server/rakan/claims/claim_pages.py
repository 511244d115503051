"""Back-office pages of one claim. Every write goes through the state machine in services.py."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django import forms
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.urls import reverse

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.claims import services
from rakan.claims.details import get_claim_detail
from rakan.claims.exports import get_category_label
from rakan.claims.models import MAX_NOTE_LENGTH, MAX_REFERENCE_LENGTH, Claim, ClaimStatus
from rakan.claims.selectors import get_visible_claim
from rakan.core.admin import confirm_action, render_record_page
from rakan.core.admin_forms import PageForm
from rakan.core.money import format_money

STATUS_TONES: dict[str, str] = {
    ClaimStatus.SUBMITTED: "warning",
    ClaimStatus.APPROVED: "info",
    ClaimStatus.REJECTED: "danger",
    ClaimStatus.REIMBURSED: "success",
}


class ApprovalForm(PageForm):
    note = forms.CharField(label="Comment (optional)", max_length=MAX_NOTE_LENGTH, required=False)


class RejectionForm(PageForm):
    note = forms.CharField(
        label="Reason", max_length=MAX_NOTE_LENGTH, help_text="The employee sees this."
    )


class ReimbursementForm(PageForm):
    note = forms.CharField(
        label="Payment reference (optional)", max_length=MAX_REFERENCE_LENGTH, required=False
    )


def list_claim_facts(claim: Claim) -> list[tuple[str, object]]:
    facts: list[tuple[str, object]] = [
        ("Employee", f"{claim.employee.name} ({claim.employee.employee_number})"),
        ("Amount", format_money(claim.amount_minor_units)),
        ("Date", claim.date),
        ("Category", get_category_label(claim)),
        ("Description", claim.description),
    ]
    if claim.rate_minor_units is not None:
        facts.append(("Route", claim.title))
        facts.append(
            ("Distance", f"{claim.distance_km} km at {format_money(claim.rate_minor_units)}")
        )
    return facts


def render_claim_page(request: HttpRequest, claim: Claim) -> HttpResponse:
    return render_record_page(
        request,
        "claims/claim.html",
        claim,
        claim=claim,
        tone=STATUS_TONES[claim.status],
        facts=list_claim_facts(claim),
        detail=get_claim_detail(viewer=get_signed_in_admin(request), claim_id=claim.id),
    )


def confirm_transition(
    request: HttpRequest,
    claim_id: UUID,
    *,
    transition: Callable[..., None],
    success_message: str,
    **page: Any,
) -> HttpResponseBase:
    actor = get_signed_in_admin(request)

    def apply_transition(data: dict[str, Any]) -> str:
        transition(actor=actor, claim_id=claim_id, note=data["note"])
        return success_message

    return confirm_action(
        request,
        facts=list_claim_facts(get_visible_claim(viewer=actor, claim_id=claim_id)),
        perform=apply_transition,
        return_url=reverse("admin:claims_claim_change", args=[claim_id]),
        **page,
    )


def confirm_approval(request: HttpRequest, claim_id: UUID) -> HttpResponseBase:
    return confirm_transition(
        request,
        claim_id,
        transition=services.approve_claim,
        success_message="The claim is approved.",
        title="Approve this claim?",
        submit_label="Approve",
        form_class=ApprovalForm,
    )


def confirm_rejection(request: HttpRequest, claim_id: UUID) -> HttpResponseBase:
    return confirm_transition(
        request,
        claim_id,
        transition=services.reject_claim,
        success_message="The claim is rejected.",
        title="Reject this claim?",
        submit_label="Reject",
        form_class=RejectionForm,
        is_destructive=True,
    )


def confirm_reimbursement(request: HttpRequest, claim_id: UUID) -> HttpResponseBase:
    return confirm_transition(
        request,
        claim_id,
        transition=services.reimburse_claim,
        success_message="The claim is marked reimbursed.",
        title="Mark this claim reimbursed?",
        description="Do this once the money has been paid. It cannot be undone.",
        submit_label="Mark reimbursed",
        form_class=ReimbursementForm,
    )
