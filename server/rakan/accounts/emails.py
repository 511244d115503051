from collections.abc import Iterable

from rakan.accounts.models import AccountEmail, AccountEmailKind, Employee
from rakan.accounts.tasks import send_pending_account_emails
from rakan.core.queue import enqueue_on_commit


def queue_account_emails(*, employees: Iterable[Employee], kind: AccountEmailKind) -> None:
    """Queue one e-mail to the address that each of `employees` has now."""
    AccountEmail.objects.bulk_create(
        AccountEmail(employee=employee, kind=kind, address=employee.email) for employee in employees
    )
    enqueue_on_commit(send_pending_account_emails)
