from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest, HttpResponseBase, HttpResponseRedirect
from django.shortcuts import redirect
from django.urls import reverse
from unfold.decorators import display

from rakan.backoffice.imports.exports import SiteResource, export_records
from rakan.company.models import CompanySettings, Site
from rakan.company.selectors import get_company_settings
from rakan.company.services import delete_site
from rakan.core.admin import ModelAdmin, action
from rakan.core.admin_forms import MoneyFormField

SITE_HELP_TEXTS = {
    "lat": "Paste a position from a map, such as 3.1106, 101.6654, to fill in both numbers.",
    "lng": "Moving a site does not change past clock events.",
    "radius_m": "Clocking further away is still recorded, and flagged for the manager.",
    "state": "Decides which state holidays are offered.",
}


class SiteForm(forms.ModelForm[Site]):
    class Meta:
        model = Site
        fields = ("name", "lat", "lng", "radius_m", "state")
        help_texts = SITE_HELP_TEXTS


@admin.register(Site)
class SiteAdmin(ModelAdmin):
    form = SiteForm
    list_display = ("name", "state", "lat", "lng", "radius_m", "show_employee_count")
    search_fields = ("name",)
    search_help_text = "Name"
    ordering = ("name",)
    actions = ("export_selected",)
    actions_list = ("import_file",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Site]:
        employee_count = Count("employees", filter=Q(employees__is_active=True))
        return Site.objects.annotate(employee_count=employee_count)

    def delete_model(self, request: HttpRequest, obj: Any) -> None:
        delete_site(site=obj)

    @display(description="Staff based here", ordering="employee_count")
    def show_employee_count(self, site: Any) -> int:
        return int(site.employee_count)

    @action(description="Import", icon="upload_file", url_path="import")
    def import_file(self, request: HttpRequest) -> HttpResponseBase:
        return redirect("import", "sites")

    @admin.action(description="Download for Excel")
    def export_selected(self, request: HttpRequest, queryset: QuerySet[Site]) -> Any:
        return export_records(SiteResource(), queryset, file_stem="sites")


class CompanySettingsForm(forms.ModelForm[CompanySettings]):
    mileage_rate_minor_units = MoneyFormField(
        label="Mileage rate per km",
        min_value=Decimal("0.01"),
        max_value=Decimal(100),
        help_text="Applies to claims submitted from now on.",
    )

    class Meta:
        model = CompanySettings
        fields = ("name", "mileage_rate_minor_units")


@admin.register(CompanySettings)
class CompanySettingsAdmin(ModelAdmin):
    form = CompanySettingsForm

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return redirect(self.get_change_url(get_company_settings()))

    def response_post_save_change(self, request: HttpRequest, obj: Any) -> HttpResponseRedirect:
        return HttpResponseRedirect(reverse("admin:index"))
