from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseBase
from django.utils.text import Truncator
from unfold.contrib.filters.admin import RangeDateFilter
from unfold.decorators import display

from rakan.claims import batch_pages, claim_pages, exports
from rakan.claims.models import Claim, ClaimStatus, ReimbursementBatch
from rakan.company.models import ClaimCategory
from rakan.core.admin import ModelAdmin, ReadOnlyModelAdmin
from rakan.core.money import format_money

STAGE_FILTERS: dict[str, tuple[str, dict[str, object]]] = {
    "waiting": ("Waiting for approval", {"status": ClaimStatus.SUBMITTED}),
    "to_reimburse": ("To reimburse", {"status": ClaimStatus.APPROVED, "batch__isnull": True}),
    "in_batch": ("In an open batch", {"status": ClaimStatus.APPROVED, "batch__isnull": False}),
    "reimbursed": ("Reimbursed", {"status": ClaimStatus.REIMBURSED}),
    "rejected": ("Rejected", {"status": ClaimStatus.REJECTED}),
}


class StageFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "stage"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [(stage, label) for stage, (label, _) in STAGE_FILTERS.items()]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Claim]) -> QuerySet[Claim]:
        _, conditions = STAGE_FILTERS.get(self.value() or "", ("", {}))
        return queryset.filter(**conditions)


class ClaimRecordAdmin(ReadOnlyModelAdmin):
    """Claims and batches have no form: their pages offer the state machine's transitions only."""

    change_list_template = "claims/change_list.html"


@admin.register(Claim)
class ClaimAdmin(ClaimRecordAdmin):
    list_display = (
        "employee",
        "date",
        "get_title",
        "get_category",
        "get_amount",
        "get_status",
        "batch",
    )
    list_filter = (StageFilter, ("date", RangeDateFilter), "kind", "category", "employee__dept")
    list_filter_submit = True
    list_select_related = ("employee", "category", "batch")
    search_fields = ("employee__name", "employee__employee_number", "description", "to_place")
    search_help_text = "Name, employee number or description"
    ordering = ("-submitted_at",)
    actions = ("create_batch", "export_xlsx", "export_csv")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Claim]:
        return Claim.objects.exclude(status=ClaimStatus.DRAFT)

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        return claim_pages.render_claim_page(request, self.get_record_or_404(request, object_id))

    @display(description="Description")
    def get_title(self, claim: Claim) -> str:
        return Truncator(claim.title).chars(60)

    @display(description="Category")
    def get_category(self, claim: Claim) -> str:
        return exports.get_category_label(claim)

    @display(description="Amount", ordering="amount_minor_units")
    def get_amount(self, claim: Claim) -> str:
        return format_money(claim.amount_minor_units)

    @display(description="Status", ordering="status", label=claim_pages.STATUS_TONES)
    def get_status(self, claim: Claim) -> tuple[str, str]:
        return claim.status, claim.get_status_display()

    @admin.action(description="Put in a new batch")
    def create_batch(self, request: HttpRequest, claims: QuerySet[Claim]) -> HttpResponseBase:
        return batch_pages.confirm_batch_creation(request, claims)

    @admin.action(description="Export to Excel")
    def export_xlsx(self, request: HttpRequest, claims: QuerySet[Claim]) -> HttpResponseBase:
        return exports.export_claims(claims, file_stem="claims", file_format="xlsx")

    @admin.action(description="Export to CSV")
    def export_csv(self, request: HttpRequest, claims: QuerySet[Claim]) -> HttpResponseBase:
        return exports.export_claims(claims, file_stem="claims", file_format="csv")


@admin.register(ReimbursementBatch)
class ReimbursementBatchAdmin(ClaimRecordAdmin):
    list_display = (
        "get_name",
        "get_status",
        "claim_count",
        "get_total",
        "reference",
        "created_at",
        "created_by",
    )
    list_filter = ("status",)
    list_select_related = ("created_by",)
    search_fields = ("reference",)
    search_help_text = "Payment reference"
    ordering = ("-id",)

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        return batch_pages.render_batch_page(request, self.get_record_or_404(request, object_id))

    @display(description="Batch", ordering="id")
    def get_name(self, batch: ReimbursementBatch) -> str:
        return str(batch)

    @display(description="Status", ordering="status", label=batch_pages.STATUS_TONES)
    def get_status(self, batch: ReimbursementBatch) -> tuple[str, str]:
        return batch.status, batch.get_status_display()

    @display(description="Total", ordering="total_minor_units")
    def get_total(self, batch: ReimbursementBatch) -> str:
        return format_money(batch.total_minor_units)


@admin.register(ClaimCategory)
class ClaimCategoryAdmin(ModelAdmin):
    list_display = ("name_en", "name_ms", "name_zh", "position", "is_active")
    fields = ("name_en", "name_ms", "name_zh", "icon", "position", "is_active")

    def has_delete_permission(self, request: HttpRequest, obj: ClaimCategory | None = None) -> bool:
        # Django's refusal page would list the claims that use the category, private drafts included.
        return obj is not None and not obj.claims.exists()
