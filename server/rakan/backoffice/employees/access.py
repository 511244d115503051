"""How an employee gets, and loses, a way to sign in."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils.crypto import get_random_string

from rakan.accounts.emails import queue_account_emails
from rakan.accounts.models import AccountEmailKind, Employee
from rakan.accounts.selectors import lock_employee
from rakan.accounts.sessions import revoke_device_sessions
from rakan.backoffice.audit.writes import save_with_history
from rakan.backoffice.employees.selectors import (
    filter_invitable_employees,
    filter_without_own_password,
)
from rakan.company.selectors import lock_company
from rakan.core.errors import ConflictError, TooLargeError
from rakan.core.localization import LocalizedText
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.targets import TargetType

# Without the characters that are easily confused on paper: 0, 1, i, l and o.
PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
# Hashing is slow by design, and the request has to finish before the proxy's timeout.
MAX_PASSWORD_COUNT = 200

ACCESS_CHANGED_TITLE = LocalizedText(
    en="HR changed your sign-in",
    ms="HR telah menukar butiran log masuk anda",
    zh="人事部已更改您的登录资料",
)
ACCESS_CHANGED_BODY = LocalizedText(
    en="Your e-mail address or password was changed. If you did not expect this, contact HR.",
    ms="Alamat e-mel atau kata laluan anda telah ditukar. Jika ini di luar jangkaan, hubungi HR.",
    zh="您的电邮地址或密码已更改。如有疑问，请联络人事部。",
)


def revoke_changed_access(*, employees: Sequence[Employee]) -> None:
    """Sign `employees` out, and tell them in the inbox and at the address that they carry."""
    if not employees:
        return
    for employee in employees:
        revoke_device_sessions(employee=employee)
    queue_account_emails(
        employees=[employee for employee in employees if employee.is_active],
        kind=AccountEmailKind.ACCESS_CHANGED,
    )
    notify_employees(
        recipients=employees,
        kind=NotificationKind.REMINDER,
        title=ACCESS_CHANGED_TITLE,
        body=ACCESS_CHANGED_BODY,
        target_type=TargetType.EMPLOYEE,
        target_id=None,
    )


@transaction.atomic
def invite_employees(*, employees: QuerySet[Employee]) -> int:
    """Queue an invitation for those of `employees` who can use one, and return their count."""
    lock_company()
    invitees = list(filter_invitable_employees(employees))
    queue_account_emails(employees=invitees, kind=AccountEmailKind.INVITATION)
    return len(invitees)


@transaction.atomic
def issue_one_time_password(*, employee_id: UUID, actor: Employee) -> str:
    """Replace the employee's password with one that must be changed at sign-in, and return it."""
    employee = lock_employee(employee_id)
    if not employee.is_active:
        raise ConflictError("employee_inactive", f"{employee.name} is deactivated")
    if employee.id == actor.id:
        raise ConflictError("own_account", "Use “Change password” for your own account")
    password = "-".join(get_random_string(4, PASSWORD_ALPHABET) for _ in range(3))
    employee.set_password(password)
    employee.must_change_password = True
    save_with_history(
        [employee],
        field_names=["password", "must_change_password"],
        actor=actor,
        change_reason="One-time password issued",
    )
    revoke_changed_access(employees=[employee])
    return password


@transaction.atomic
def issue_first_passwords(
    *, employees: QuerySet[Employee], actor: Employee
) -> list[tuple[Employee, str]]:
    """Issue a one-time password to those of `employees` who have never chosen their own."""
    recipients = list(filter_without_own_password(employees).order_by("name"))
    if len(recipients) > MAX_PASSWORD_COUNT:
        raise TooLargeError("too_many_employees", f"Select at most {MAX_PASSWORD_COUNT} people")
    return [
        (employee, issue_one_time_password(employee_id=employee.id, actor=actor))
        for employee in recipients
    ]
