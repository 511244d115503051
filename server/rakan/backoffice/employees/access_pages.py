"""Confirmation pages for invitations and one-time passwords."""

from typing import Any

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.template.defaultfilters import pluralize

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.backoffice.employees.access import (
    invite_employees,
    issue_first_passwords,
    issue_one_time_password,
)
from rakan.backoffice.employees.selectors import (
    filter_invitable_employees,
    filter_without_own_password,
)
from rakan.core.admin import confirm_action, render_page
from rakan.core.errors import ConflictError

LISTED_NAME_COUNT = 10


def summarize_names(employees: QuerySet[Employee]) -> str:
    names = list(employees.order_by("name").values_list("name", flat=True))
    remaining_count = len(names) - LISTED_NAME_COUNT
    suffix = f" and {remaining_count:,} more" if remaining_count > 0 else ""
    return ", ".join(names[:LISTED_NAME_COUNT]) + suffix


def confirm_invitations(
    request: HttpRequest, employees: QuerySet[Employee], *, return_url: str
) -> HttpResponseBase:
    invitees = filter_invitable_employees(employees)
    invitee_count = invitees.count()
    if not invitee_count:
        raise ConflictError(
            "nobody_to_invite",
            "Nobody is waiting for an invitation. To send one again, select the person in the list",
        )

    def send_invitations(data: dict[str, Any]) -> str:
        count = invite_employees(employees=employees)
        return f"Sending {count:,} invitation{pluralize(count)}. The Account column shows progress."

    return confirm_action(
        request,
        title="Send invitations",
        description="Each person gets an e-mail with a link to choose a password. The link works "
        "for 3 days. People who already have a password are left out.",
        facts=[("To", summarize_names(invitees))],
        submit_label=f"Send {invitee_count:,} invitation{pluralize(invitee_count)}",
        perform=send_invitations,
        return_url=return_url,
    )


def render_passwords(
    request: HttpRequest, passwords: list[tuple[Employee, str]], *, return_url: str
) -> HttpResponse:
    # Rendered as the POST's response, because a message would put the password in a cookie.
    return render_page(
        request,
        "backoffice/employees/passwords.html",
        title=f"One-time password{pluralize(passwords)}",
        passwords=passwords,
        return_url=return_url,
    )


def confirm_one_time_password(
    request: HttpRequest, employee: Employee, *, return_url: str
) -> HttpResponseBase:
    def issue_password(data: dict[str, Any]) -> HttpResponse:
        actor = get_signed_in_admin(request)
        password = issue_one_time_password(employee_id=employee.id, actor=actor)
        return render_passwords(request, [(employee, password)], return_url=return_url)

    return confirm_action(
        request,
        title=f"One-time password for {employee.name}",
        description="For someone who cannot receive e-mail at their sign-in address. It replaces "
        "their password and signs them out everywhere, and they are told. They must choose a new "
        "password when they sign in.",
        facts=[("Sign-in name", employee.email)],
        submit_label="Issue password",
        perform=issue_password,
        return_url=return_url,
    )


def confirm_first_passwords(
    request: HttpRequest, employees: QuerySet[Employee], *, return_url: str
) -> HttpResponseBase:
    recipients = filter_without_own_password(employees)
    if not recipients.exists():
        raise ConflictError(
            "passwords_already_set",
            "Everyone selected has their own password. To replace one, open the person's page",
        )

    def issue_passwords(data: dict[str, Any]) -> HttpResponse:
        passwords = issue_first_passwords(employees=employees, actor=get_signed_in_admin(request))
        return render_passwords(request, passwords, return_url=return_url)

    return confirm_action(
        request,
        title="Issue one-time passwords",
        description="For staff who cannot receive e-mail at their sign-in address. You get a list "
        "to print and hand out. People who already chose a password are left out.",
        facts=[("For", summarize_names(recipients))],
        submit_label="Issue passwords",
        perform=issue_passwords,
        return_url=return_url,
    )
