from datetime import timedelta

from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from simple_history.utils import bulk_update_with_history

from rakan.accounts.emails import queue_account_emails
from rakan.accounts.models import AccountEmailKind, DeviceSession, Employee
from rakan.accounts.selectors import list_active_employees, lock_employee
from rakan.accounts.sessions import revoke_device_sessions
from rakan.core.errors import InvalidFieldsError

MIN_RESET_INTERVAL = timedelta(minutes=2)


@transaction.atomic
def request_password_reset(*, email: str) -> None:
    """Queue a reset e-mail. An unknown `email` gets the same result as a known one."""
    employee = list_active_employees().filter(email=email.lower()).first()
    if employee is None:
        return
    lock_employee(employee.id)
    recent_emails = employee.account_emails.filter(
        kind=AccountEmailKind.PASSWORD_RESET, created_at__gt=timezone.now() - MIN_RESET_INTERVAL
    )
    if not recent_emails.exists():
        queue_account_emails(employees=[employee], kind=AccountEmailKind.PASSWORD_RESET)


def store_password(employee: Employee, password: str) -> None:
    employee.set_password(password)
    employee.must_change_password = False
    # The audit trail omits the password, so without a reason its entry would be empty.
    bulk_update_with_history(
        [employee],
        Employee,
        ["password", "must_change_password"],
        default_user=employee,
        default_change_reason="Chose a password",
    )


@transaction.atomic
def reset_password(*, employee: Employee, password: str) -> None:
    store_password(employee, password)
    revoke_device_sessions(employee=employee)


def change_password(
    request: HttpRequest, *, device_session: DeviceSession, current_password: str, new_password: str
) -> None:
    """Store `new_password` and revoke every session except `device_session`."""
    # django-axes counts a failure like a failed sign-in. A transaction would roll that count back.
    employee = authenticate(
        request, username=device_session.employee.email, password=current_password
    )
    if employee is None:
        raise InvalidFieldsError(current_password="incorrect_password")
    if new_password == current_password:
        raise InvalidFieldsError(new_password="password_unchanged")
    try:
        validate_password(new_password, employee)
    except ValidationError as error:
        raise InvalidFieldsError(new_password=str(error.error_list[0].code)) from None
    with transaction.atomic():
        # A concurrent reset or one-time password wins over the password that it replaced.
        if lock_employee(employee.id).password != employee.password:
            raise InvalidFieldsError(current_password="incorrect_password")
        store_password(employee, new_password)
        employee.device_sessions.exclude(id=device_session.id).delete()
