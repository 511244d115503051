"""Most balances have no stored row, so these pages list derived balances instead of the model."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.core.paginator import Paginator
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path
from django.utils import timezone

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.core.admin import ReadOnlyModelAdmin, View, backoffice_view, confirm_action, render_page
from rakan.core.errors import InvalidFieldsError, NotFoundError
from rakan.core.serializers import SUPPORTED_YEARS
from rakan.core.spreadsheets import create_spreadsheet_response
from rakan.leave.admin.forms import (
    BalanceFilterForm,
    BalanceForm,
    CarryForwardYearForm,
    get_closing_year,
)
from rakan.leave.balance_services import (
    BalanceEntry,
    CarryForward,
    carry_forward_leave,
    plan_carry_forward,
    set_leave_balances,
)
from rakan.leave.balances import Balance, get_balance, load_balances
from rakan.leave.days import format_days
from rakan.leave.models import LeaveBalance, LeaveType

EMPLOYEES_PER_PAGE = 50
EXPORT_HEADER = (
    "Employee number",
    "Name",
    "Department",
    "Leave type",
    "Entitlement",
    "Carried in",
    "Carried out",
    "Taken",
    "Pending",
    "Left",
)


def search_employees(search: str) -> QuerySet[Employee]:
    matches = Q(name__icontains=search) | Q(employee_number=search) | Q(dept__iexact=search)
    return list_active_employees().filter(matches).order_by("name", "id")


def create_filter_form(request: HttpRequest) -> BalanceFilterForm:
    first_type = LeaveType.objects.filter(is_active=True).first()
    defaults = {"year": timezone.localdate().year, "leave_type": first_type and first_type.id}
    return BalanceFilterForm({**defaults, **request.GET.dict()})


def list_filtered_balances(employees: list[Employee], filters: dict[str, Any]) -> list[Balance]:
    balances = load_balances(
        employees=employees, year=filters["year"], leave_type=filters["leave_type"]
    )
    return sorted(balances, key=lambda item: (item.employee.name.casefold(), item.employee.id))


def sum_carried_days(plan: list[CarryForward]) -> Decimal:
    return sum((item.carried_days for item in plan), Decimal(0))


@admin.register(LeaveBalance)
class LeaveBalanceAdmin(ReadOnlyModelAdmin):
    def get_urls(self) -> list[URLPattern]:
        views_by_route: dict[str, tuple[View, str]] = {
            "export/": (self.export_balances, "export"),
            "carry-forward/": (self.carry_forward, "carry_forward"),
            "<uuid:employee_id>/<uuid:leave_type_id>/<int:year>/": (self.edit_balance, "edit"),
        }
        return [
            *(
                path(route, backoffice_view(view), name=f"leave_leavebalance_{name}")
                for route, (view, name) in views_by_route.items()
            ),
            *super().get_urls(),
        ]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        form = create_filter_form(request)
        page, balances = None, []
        if form.is_valid():
            employees = search_employees(form.cleaned_data["search"])
            page = Paginator(employees, EMPLOYEES_PER_PAGE).get_page(request.GET.get("page"))
            balances = list_filtered_balances(list(page), form.cleaned_data)
        return render_page(
            request,
            "leave/balances.html",
            title="Leave balances",
            form=form,
            page=page,
            balances=balances,
        )

    def export_balances(self, request: HttpRequest) -> HttpResponseBase:
        form = create_filter_form(request)
        if not form.is_valid():
            raise InvalidFieldsError(**dict.fromkeys(form.errors, "invalid"))
        employees = list(search_employees(form.cleaned_data["search"]))
        return create_spreadsheet_response(
            file_stem=f"leave-balances-{form.cleaned_data['year']}",
            file_format="xlsx",
            header=EXPORT_HEADER,
            rows=(
                (
                    balance.employee.employee_number,
                    balance.employee.name,
                    balance.employee.dept,
                    balance.leave_type.name_en,
                    balance.base_entitled,
                    balance.carried_in,
                    balance.carried_out,
                    balance.taken,
                    balance.pending,
                    balance.remaining,
                )
                for balance in list_filtered_balances(employees, form.cleaned_data)
            ),
        )

    def edit_balance(
        self, request: HttpRequest, employee_id: UUID, leave_type_id: UUID, year: int
    ) -> HttpResponseBase:
        if year not in SUPPORTED_YEARS:
            raise NotFoundError
        employee = get_object_or_404(Employee, id=employee_id)
        leave_type = get_object_or_404(LeaveType, id=leave_type_id)
        balance = get_balance(employee=employee, leave_type=leave_type, year=year)
        stored_rows = employee.leave_balances.filter(leave_type=leave_type, year=year)

        def save_balance(values: dict[str, Any]) -> str:
            entry = BalanceEntry(
                employee_id=employee_id,
                leave_type_id=leave_type_id,
                year=year,
                entitled=values["entitled"],
                opening_taken=values["opening_taken"],
            )
            set_leave_balances(
                entries=[entry],
                actor=get_signed_in_admin(request),
                change_reason=values["change_reason"],
            )
            remaining = get_balance(employee=employee, leave_type=leave_type, year=year).remaining
            return f"{employee} now has {format_days(remaining)} of {leave_type} left in {year}."

        return confirm_action(
            request,
            title="Change a leave balance",
            facts=[
                ("Employee", employee),
                ("Leave", f"{leave_type} {year}"),
                ("Entitlement now", format_days(balance.base_entitled)),
                ("Left now", format_days(balance.remaining)),
            ],
            form_class=BalanceForm,
            initial=stored_rows.values("entitled", "opening_taken").first() or {"opening_taken": 0},
            submit_label="Save",
            perform=save_balance,
            return_url=f"{self.get_changelist_url()}?year={year}&leave_type={leave_type_id}",
        )

    def carry_forward(self, request: HttpRequest) -> HttpResponseBase:
        year_form = CarryForwardYearForm({"year": request.GET.get("year", get_closing_year())})
        if not year_form.is_valid():
            raise InvalidFieldsError(year="invalid")
        year = year_form.cleaned_data["year"]

        def submit_carry_forward(values: dict[str, Any]) -> str:
            plan = carry_forward_leave(year=year, actor=get_signed_in_admin(request))
            return f"Carried {format_days(sum_carried_days(plan))} from {year} to {year + 1}."

        plan = plan_carry_forward(year=year)
        return confirm_action(
            request,
            title="Carry leave forward",
            description=f"Unused days move from {year} to {year + 1}, up to each type's limit, and "
            f"can then no longer be taken in {year}. Running this again replaces the earlier result. "
            f"Anyone entered in Rakan after {year} is left out until you enter their {year} balance.",
            facts=[("Balances", len(plan)), ("To carry", format_days(sum_carried_days(plan)))],
            submit_label=f"Carry forward to {year + 1}",
            perform=submit_carry_forward,
            return_url=f"{self.get_changelist_url()}?year={year + 1}",
            template_name="leave/carry_forward.html",
            year_form=year_form,
            plan=plan,
        )
