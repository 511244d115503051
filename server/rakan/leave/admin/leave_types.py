from django import forms
from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

from rakan.core.admin import ModelAdmin
from rakan.leave.models import LeaveType
from rakan.leave.notifications import publish_balance_change


@admin.register(LeaveType)
class LeaveTypeAdmin(ModelAdmin):
    list_display = (
        "name_en",
        "annual_days",
        "is_prorated",
        "allow_half_day",
        "needs_attachment",
        "carry_forward_cap",
        "is_active",
    )
    fieldsets = (
        ("Name", {"fields": ("name_en", "name_ms", "name_zh")}),
        ("Entitlement", {"fields": ("annual_days", "is_prorated", "carry_forward_cap")}),
        ("Requests", {"fields": ("allow_half_day", "needs_attachment", "counts_calendar_days")}),
        ("In the app", {"fields": ("position", "is_active")}),
    )

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, str | list[str]]:
        last_type = LeaveType.objects.last()
        return {"position": str(last_type.position + 1 if last_type else 1)}

    def save_model(self, request: HttpRequest, obj: Model, form: forms.Form, change: bool) -> None:
        obj.save()
        publish_balance_change(employee_ids=None)
