from uuid import UUID

from django.utils import timezone

from rakan.accounts.sessions import create_device_session
from rakan.core.localization import LocalizedText
from rakan.notifications.models import NotificationKind, OutboxEntry
from rakan.notifications.services import notify_employees, register_device_token
from rakan.notifications.tasks import deliver_pending_notifications
from rakan.realtime.targets import TargetType

CLAIM_ID = UUID("00000000-0000-4000-8000-000000000001")


def create_text(text):
    return LocalizedText(en=text, ms=text, zh=text)


def notify_of_decision(*recipients, **overrides):
    arguments = {
        "kind": NotificationKind.APPROVAL,
        "title": LocalizedText(en="Claim approved", ms="Tuntutan diluluskan", zh="报销已批准"),
        "body": create_text("Daniel Tan approved your claim."),
        "target_type": TargetType.CLAIM,
        "target_id": CLAIM_ID,
    }
    notify_employees(recipients=recipients, **(arguments | overrides))


def register_phone(employee, platform, token="token-1"):
    device_session = create_device_session(employee=employee)
    register_device_token(device_session=device_session, platform=platform, token=token)
    return device_session


def deliver_decision(*recipients, **overrides):
    notify_of_decision(*recipients, **overrides)
    deliver_pending_notifications()


def get_retry_delay():
    return OutboxEntry.objects.get().next_attempt_at - timezone.now()


def deliver_next_attempt(time_machine):
    time_machine.shift(get_retry_delay())
    deliver_pending_notifications()
