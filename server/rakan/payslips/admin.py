from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.template.defaultfilters import pluralize
from unfold.decorators import display

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.core.admin import ReadOnlyModelAdmin, action, confirm_action
from rakan.core.errors import ConflictError
from rakan.core.money import format_money
from rakan.media.downloads import create_content_response
from rakan.payslips.admin_pages import STATUS_TONES, render_entry_page, render_payslip_page
from rakan.payslips.forms import create_period_choice
from rakan.payslips.models import Payslip, PayslipStatus
from rakan.payslips.services import delete_drafts, publish_payslips, withdraw_payslips

PUBLICATION_NOTICE = (
    "Staff are notified at once. After that only they can read the amounts and PDFs: you can "
    "withdraw or replace a payslip, but not open it."
)


class PeriodFilter(admin.SimpleListFilter):
    title = "month"
    parameter_name = "month"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        periods = Payslip.objects.dates("period", "month", order="DESC")
        return [create_period_choice(period) for period in periods]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Payslip]) -> QuerySet[Payslip]:
        period = self.value() or ""
        return queryset.filter(period=period) if period in dict(self.lookup_choices) else queryset


@admin.register(Payslip)
class PayslipAdmin(ReadOnlyModelAdmin):
    list_display = ("employee", "get_month", "title", "get_status", "get_net_pay", "published_at")
    list_filter = ("status", PeriodFilter)
    list_select_related = ("employee",)
    ordering = ("-period", "employee__name", "-created_at")
    search_fields = ("employee__name", "employee__employee_number", "title")
    search_help_text = "Name, employee number or title"
    actions = ("publish_selected", "withdraw_selected", "delete_selected_drafts")
    # payslip.html links to these; unfold supplies their URLs.
    actions_detail: Any = ("edit_payslip", "show_pdf")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return True

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        # Django allows a filter on any column, and `?net_minor_units__gt=…` would reveal amounts.
        return lookup in ("status__exact", "employee__id__exact", PeriodFilter.parameter_name)

    @display(description="Month", ordering="period")
    def get_month(self, payslip: Payslip) -> str:
        return f"{payslip.period:%b %Y}"

    @display(description="Status", label=STATUS_TONES)
    def get_status(self, payslip: Payslip) -> tuple[str, str]:
        return payslip.status, payslip.get_status_display()

    @display(description="Net pay")
    def get_net_pay(self, payslip: Payslip) -> str:
        return format_money(payslip.net_minor_units) if payslip.is_draft else "Private"

    def add_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return render_entry_page(request, source=None)

    def change_view(
        self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any
    ) -> HttpResponse:
        return render_payslip_page(request, self.get_record_or_404(request, object_id))

    @action(description="Edit", url_path="edit")
    def edit_payslip(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return render_entry_page(request, source=self.get_record_or_404(request, object_id))

    @action(description="Open PDF", url_path="pdf")
    def show_pdf(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        payslip = self.get_record_or_404(request, object_id)
        if not payslip.is_draft or payslip.pdf is None:
            raise Http404
        return create_content_response(payslip.pdf.content, content_type="application/pdf")

    def confirm_change(
        self,
        request: HttpRequest,
        payslips: QuerySet[Payslip],
        *,
        service: Callable[..., None],
        verb: str,
        result: str,
        **options: Any,
    ) -> HttpResponseBase:
        payslip_ids = list(payslips.values_list("id", flat=True))
        if not payslip_ids:
            raise ConflictError("payslip_changed", f"None of these payslips can be {result}")
        subject = f"{len(payslip_ids)} payslip{pluralize(len(payslip_ids))}"

        def perform_change(data: object) -> str:
            service(actor=get_signed_in_admin(request), payslip_ids=payslip_ids)
            return f"{subject} {result}."

        return confirm_action(
            request,
            title=f"{verb} {subject}?",
            submit_label=f"{verb} {subject}",
            perform=perform_change,
            return_url=self.get_changelist_url(),
            **options,
        )

    @action(description="Publish")
    def publish_selected(self, request: HttpRequest, queryset: QuerySet[Payslip]) -> Any:
        drafts = queryset.filter(status=PayslipStatus.DRAFT)
        net_total = sum(drafts.values_list("net_minor_units", flat=True))
        return self.confirm_change(
            request,
            drafts,
            service=publish_payslips,
            verb="Publish",
            result="published",
            description=PUBLICATION_NOTICE,
            facts=[("Total net pay", format_money(net_total))],
        )

    @action(description="Withdraw")
    def withdraw_selected(self, request: HttpRequest, queryset: QuerySet[Payslip]) -> Any:
        return self.confirm_change(
            request,
            queryset.filter(status=PayslipStatus.PUBLISHED),
            service=withdraw_payslips,
            verb="Withdraw",
            result="withdrawn",
            description="A withdrawn payslip disappears from the app, and its amounts and PDF are "
            "erased. To bring it back you publish it again from the payroll package.",
            is_destructive=True,
        )

    @action(description="Delete unpublished")
    def delete_selected_drafts(self, request: HttpRequest, queryset: QuerySet[Payslip]) -> Any:
        return self.confirm_change(
            request,
            queryset.filter(status=PayslipStatus.DRAFT),
            service=delete_drafts,
            verb="Delete",
            result="deleted",
            description="Only unpublished payslips are deleted. Staff have not seen them.",
            is_destructive=True,
        )
