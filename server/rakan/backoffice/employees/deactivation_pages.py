from typing import Any

from django.http import HttpRequest, HttpResponseBase

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.backoffice.employees.deactivation import (
    DeactivationEffects,
    deactivate_employee,
    preview_deactivation,
    reactivate_employee,
)
from rakan.core.admin import confirm_action
from rakan.core.money import format_money


def describe_effects(effects: DeactivationEffects) -> list[tuple[str, str]]:
    claim_total = format_money(effects.unpaid_claims["amount_minor_units"])
    rows = [
        ("Direct reports", effects.direct_report_count, "; give them a new manager"),
        ("Requests rerouted", effects.rerouted_request_count, ", to the HR admins"),
        ("Own waiting requests", effects.own_request_count, ", still to be decided"),
        ("Future shifts removed", effects.removed_shift_count, ""),
        ("Unpaid claims", effects.unpaid_claims["claim_count"], f" ({claim_total}), still payable"),
        (
            "Unpublished payslips",
            effects.unpublished_payslip_count,
            "; publish first, because a deactivated person cannot open the app",
        ),
    ]
    return [(label, f"{count:,}{note}" if count else "None") for label, count, note in rows]


def confirm_deactivation(
    request: HttpRequest, employee: Employee, *, return_url: str
) -> HttpResponseBase:
    def deactivate(data: dict[str, Any]) -> str:
        deactivate_employee(employee_id=employee.id, actor=get_signed_in_admin(request))
        return f"{employee.name} was deactivated."

    return confirm_action(
        request,
        title=f"Deactivate {employee.name}",
        description="They are signed out at once and cannot sign in. Their records are kept, and "
        "you can reactivate them later.",
        facts=describe_effects(preview_deactivation(employee=employee)),
        submit_label="Deactivate",
        is_destructive=True,
        perform=deactivate,
        return_url=return_url,
    )


def confirm_reactivation(
    request: HttpRequest, employee: Employee, *, return_url: str
) -> HttpResponseBase:
    def reactivate(data: dict[str, Any]) -> str:
        reactivate_employee(employee_id=employee.id, actor=get_signed_in_admin(request))
        return f"{employee.name} was reactivated."

    return confirm_action(
        request,
        title=f"Reactivate {employee.name}",
        description="They can sign in again with their old password. Removed shifts do not return.",
        facts=[("Role", employee.get_role_display()), ("Sign-in name", employee.email)],
        submit_label="Reactivate",
        perform=reactivate,
        return_url=return_url,
    )
