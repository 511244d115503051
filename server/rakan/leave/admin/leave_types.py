from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from unfold.decorators import display

from rakan.core.admin import ModelAdmin
from rakan.leave.days import format_days
from rakan.leave.models import LeaveType
from rakan.leave.type_services import save_leave_type


@admin.register(LeaveType)
class LeaveTypeAdmin(ModelAdmin):
    list_display = ("name_en", "format_annual_days", "format_rules", "position", "is_active")
    fieldsets = (
        ("Name", {"fields": ("name_en", "name_ms", "name_zh")}),
        ("Entitlement", {"fields": ("annual_days", "is_prorated", "carry_forward_cap")}),
        ("Requests", {"fields": ("allow_half_day", "needs_attachment", "counts_calendar_days")}),
        ("In the app", {"fields": ("position", "is_active")}),
    )

    @display(description="Each year", ordering="annual_days")
    def format_annual_days(self, leave_type: LeaveType) -> str:
        return format_days(leave_type.annual_days)

    @display(description="Rules")
    def format_rules(self, leave_type: LeaveType) -> str | None:
        cap = leave_type.carry_forward_cap
        is_on_by_rule = {
            "Pro-rated": leave_type.is_prorated,
            "Half days": leave_type.allow_half_day,
            "Needs an attachment": leave_type.needs_attachment,
            "Counts calendar days": leave_type.counts_calendar_days,
            f"Carries up to {format_days(cap)}": cap > 0,
        }
        return " · ".join(rule for rule, is_on in is_on_by_rule.items() if is_on) or None

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, str | list[str]]:
        last_type = LeaveType.objects.last()
        return {"position": str(last_type.position + 1 if last_type else 1)}

    def save_model(self, request: HttpRequest, obj: Any, form: forms.Form, change: bool) -> None:
        save_leave_type(leave_type=obj)
