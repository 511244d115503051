import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from rakan.accounts.email_messages import create_email_message
from rakan.accounts.models import AccountEmail, AccountEmailKind, DeviceSession

logger = logging.getLogger(__name__)

# With the delay doubling from 1 minute, the last attempt is about 17 hours after the first.
MAX_ATTEMPT_COUNT = 11


def is_link_misaddressed(account_email: AccountEmail) -> bool:
    """A set-password link must not reach an address that HR has since replaced."""
    return (
        account_email.kind != AccountEmailKind.ACCESS_CHANGED
        and account_email.address != account_email.employee.email
    )


def attempt_delivery(account_email: AccountEmail) -> None:
    account_email.next_attempt_at = None
    if is_link_misaddressed(account_email):
        return
    account_email.attempt_count += 1
    try:
        create_email_message(account_email).send()
    except OSError as error:
        logger.warning("Account e-mail %s failed with %s", account_email.id, type(error).__name__)
        if account_email.attempt_count < MAX_ATTEMPT_COUNT:
            delay = timedelta(minutes=2 ** (account_email.attempt_count - 1))
            account_email.next_attempt_at = timezone.now() + delay
    else:
        account_email.sent_at = timezone.now()


@shared_task
def send_pending_account_emails() -> None:
    due_emails = (
        AccountEmail.objects.filter(next_attempt_at__lte=timezone.now())
        .select_related("employee")
        .select_for_update(skip_locked=True, of=["self"])
        .order_by("next_attempt_at")
    )
    while True:
        with transaction.atomic():
            account_email = due_emails.first()
            if account_email is None:
                return
            attempt_delivery(account_email)
            account_email.save()


@shared_task
def delete_expired_device_sessions() -> None:
    DeviceSession.objects.filter(expires_at__lte=timezone.now()).delete()
