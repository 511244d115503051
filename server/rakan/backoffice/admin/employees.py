from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect
from django.template.loader import render_to_string
from django.utils.html import format_html
from unfold.decorators import display

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.backoffice.employees import access_pages, deactivation_pages
from rakan.backoffice.employees.filters import AccountStateFilter, SetupGapFilter
from rakan.backoffice.employees.forms import EmployeeForm
from rakan.backoffice.employees.placements import list_placement_rows
from rakan.backoffice.employees.selectors import (
    AccountState,
    build_account_state,
    filter_by_account_state,
    filter_invitable_employees,
)
from rakan.backoffice.employees.services import save_employees
from rakan.backoffice.imports.exports import EmployeeResource, export_records
from rakan.core.admin import ModelAdmin, action

STATE_TONES = {
    AccountState.SENDING: "rk-info",
    AccountState.RETRYING: "rk-warning",
    AccountState.FAILED: "rk-danger",
    AccountState.INVITED: "rk-info",
    AccountState.EXPIRED: "rk-warning",
    AccountState.ONE_TIME_PASSWORD: "rk-accent",
    AccountState.PASSWORD_SET: "rk-success",
    AccountState.SIGNED_IN: "rk-success",
    AccountState.DEACTIVATED: "rk-danger",
}


def build_fieldsets(*placement_field_names: str) -> Any:
    return (
        ("Person", {"fields": ("name", "preferred_name", "employee_number", "email", "locale")}),
        ("Job", {"fields": ("dept", "role", "manager", "join_date")}),
        ("Home site and weekend", {"fields": ("site", "weekend_days", *placement_field_names)}),
        (
            "Personal details",
            {"fields": ("birthday", "phone", "emergency_contact_name", "emergency_contact_phone")},
        ),
    )


@admin.register(Employee)
class EmployeeAdmin(ModelAdmin):
    form = EmployeeForm
    add_fieldsets = build_fieldsets()
    fieldsets = (
        (None, {"fields": ("show_account_state",)}),
        *build_fieldsets("applies_from", "is_correction", "show_placements"),
    )
    readonly_fields = ("show_account_state", "show_placements")
    autocomplete_fields = ("manager",)
    list_display = (
        "show_name",
        "show_number",
        "dept",
        "role",
        "manager",
        "site",
        "show_account_state",
    )
    list_filter = (AccountStateFilter, SetupGapFilter, "dept", "site", "role")
    list_select_related = ("manager", "site")
    search_fields = ("name", "preferred_name", "employee_number", "email")
    search_help_text = "Name, number or e-mail"
    ordering = ("-is_active", "name")
    actions = ("invite_selected", "issue_selected_passwords", "export_selected")
    actions_list = ("import_file", "invite_new_staff")
    actions_detail = (
        "send_invitation",
        "issue_password",
        "deactivate_account",
        "reactivate_account",
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Employee]:
        return Employee.objects.annotate(account_state=build_account_state()).order_by(
            *self.ordering
        )

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: Any) -> None:
        save_employees(employees=[obj], actor=get_signed_in_admin(request))

    @display(description="Name", ordering="name", header=True)
    def show_name(self, employee: Employee) -> list[str]:
        return [employee.name, employee.email]

    @display(description="Number", ordering="employee_number")
    def show_number(self, employee: Employee) -> str:
        return employee.employee_number

    @display(description="Account", ordering="account_state")
    def show_account_state(self, employee: Any) -> str:
        state = AccountState(employee.account_state)
        tone = STATE_TONES.get(state, "")
        return format_html('<span class="rk-chip {}">{}</span>', tone, state.label)

    @display(description="On record")
    def show_placements(self, employee: Employee) -> str:
        # After a refused save, `employee` holds the submitted values.
        history = Employee.objects.get(id=employee.id).get_placement_history()
        context = {"rows": list_placement_rows(history)}
        return render_to_string("backoffice/employees/placements.html", context)

    @action(description="Import", icon="upload_file", url_path="import")
    def import_file(self, request: HttpRequest) -> HttpResponseBase:
        return redirect("import", "employees")

    @action(description="Invite new staff", icon="forward_to_inbox", url_path="invite")
    def invite_new_staff(self, request: HttpRequest) -> HttpResponseBase:
        employees = filter_by_account_state(Employee.objects.all(), AccountState.NOT_INVITED)
        return access_pages.confirm_invitations(
            request, employees, return_url=self.get_changelist_url()
        )

    @admin.action(description="Send or resend invitations")
    def invite_selected(self, request: HttpRequest, queryset: QuerySet[Employee]) -> Any:
        return access_pages.confirm_invitations(
            request, queryset, return_url=request.get_full_path()
        )

    @admin.action(description="Issue one-time passwords")
    def issue_selected_passwords(self, request: HttpRequest, queryset: QuerySet[Employee]) -> Any:
        return access_pages.confirm_first_passwords(
            request, queryset, return_url=request.get_full_path()
        )

    @admin.action(description="Download for Excel")
    def export_selected(self, request: HttpRequest, queryset: QuerySet[Employee]) -> Any:
        return export_records(EmployeeResource(), queryset, file_stem="employees")

    def has_invite_permission(self, request: HttpRequest, object_id: str) -> bool:
        employee = self.get_object(request, object_id)
        invitees = filter_invitable_employees(Employee.objects.all())
        return employee is not None and invitees.filter(id=employee.pk).exists()

    def has_active_employee_permission(self, request: HttpRequest, object_id: str) -> bool:
        employee: Any = self.get_object(request, object_id)
        return employee is not None and employee.is_active

    def has_inactive_employee_permission(self, request: HttpRequest, object_id: str) -> bool:
        return not self.has_active_employee_permission(request, object_id)

    @action(
        description="Send invitation",
        icon="forward_to_inbox",
        url_path="invite",
        permissions=["invite"],
    )
    def send_invitation(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        employee = self.get_record_or_404(request, object_id)
        return access_pages.confirm_invitations(
            request,
            Employee.objects.filter(id=employee.id),
            return_url=self.get_change_url(employee),
        )

    @action(
        description="One-time password",
        icon="key",
        url_path="one-time-password",
        permissions=["active_employee"],
    )
    def issue_password(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        employee = self.get_record_or_404(request, object_id)
        return access_pages.confirm_one_time_password(
            request, employee, return_url=self.get_change_url(employee)
        )

    @action(
        description="Deactivate",
        icon="person_off",
        url_path="deactivate",
        permissions=["active_employee"],
    )
    def deactivate_account(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        employee = self.get_record_or_404(request, object_id)
        return deactivation_pages.confirm_deactivation(
            request, employee, return_url=self.get_change_url(employee)
        )

    @action(
        description="Reactivate",
        icon="person_check",
        url_path="reactivate",
        permissions=["inactive_employee"],
    )
    def reactivate_account(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        employee = self.get_record_or_404(request, object_id)
        return deactivation_pages.confirm_reactivation(
            request, employee, return_url=self.get_change_url(employee)
        )
