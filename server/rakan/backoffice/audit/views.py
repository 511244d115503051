from django import forms
from django.http import HttpRequest, HttpResponse

from rakan.backoffice.audit.selectors import (
    AUDITED_KINDS,
    AuditEntry,
    AuditFilter,
    list_audit_entries,
)
from rakan.core.admin import render_page
from rakan.core.admin_forms import PageForm

# Beyond this, the date filter reaches older entries without reading every newer one.
MAX_PAGE = 1000


class AuditFilterForm(PageForm):
    search = forms.CharField(label="Name, number or file", required=False)
    kind = forms.ChoiceField(
        label="Kind of record",
        required=False,
        choices=[("", "All"), *((name, kind.label) for name, kind in AUDITED_KINDS.items())],
    )
    until = forms.DateField(label="Up to", required=False)
    record = forms.CharField(required=False, widget=forms.HiddenInput)
    page = forms.IntegerField(
        required=False, min_value=1, max_value=MAX_PAGE, widget=forms.HiddenInput
    )


def show_audit_trail(request: HttpRequest) -> HttpResponse:
    form = AuditFilterForm(request.GET)
    entries: list[AuditEntry] = []
    page, has_next_page = 1, False
    if form.is_valid():
        page = form.cleaned_data.pop("page") or 1
        entries, has_next_page = list_audit_entries(AuditFilter(**form.cleaned_data), page=page)
    return render_page(
        request,
        "backoffice/audit_trail.html",
        title="Audit trail",
        form=form,
        entries=entries,
        previous_page=page - 1,
        next_page=page + 1 if has_next_page and page < MAX_PAGE else None,
    )
