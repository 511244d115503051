from collections.abc import Iterable, Mapping
from uuid import UUID

from django.db import transaction

from rakan.accounts.models import DeviceSession, Employee
from rakan.accounts.sessions import create_session_expired_error
from rakan.core.errors import NotFoundError
from rakan.core.localization import LocalizedText
from rakan.core.queue import enqueue_on_commit
from rakan.notifications.models import (
    DeviceToken,
    Notification,
    NotificationKind,
    OutboxEntry,
    Platform,
)
from rakan.notifications.tasks import deliver_pending_notifications
from rakan.realtime.targets import TargetType

OUTBOX_ENTRY_SIZE = 200


def queue_delivery(notifications: list[Notification]) -> None:
    ids = [notification.id for notification in notifications]
    OutboxEntry.objects.bulk_create(
        OutboxEntry(notification_ids=ids[start : start + OUTBOX_ENTRY_SIZE])
        for start in range(0, len(ids), OUTBOX_ENTRY_SIZE)
    )
    enqueue_on_commit(deliver_pending_notifications)


def notify_employees(
    *,
    recipients: Iterable[Employee],
    kind: NotificationKind,
    title: LocalizedText,
    body: LocalizedText,
    target_type: TargetType,
    target_id: UUID | Mapping[UUID, UUID] | None,
    unique_key: str = "",
    replaces_previous: bool = False,
    has_email_fallback: bool = False,
) -> None:
    """Write one notification for each active recipient, in the caller's transaction.

    `title` and `body` appear on lock screens, so they carry no amount, leave reason or location.
    `target_id` can map each recipient's id to their own record.
    `unique_key` makes a repeated call a no-op for a recipient who already has that key.
    `replaces_previous` keeps one inbox entry for each record.
    `has_email_fallback` also sends an e-mail to a recipient whom no push reaches.
    """
    locales = {recipient.id: recipient.locale for recipient in recipients if recipient.is_active}
    if unique_key:
        notified = Notification.objects.filter(employee_id__in=locales, unique_key=unique_key)
        for employee_id in notified.values_list("employee_id", flat=True):
            del locales[employee_id]
    if not locales:
        return
    target_ids: Mapping[UUID, UUID | None] = (
        target_id if isinstance(target_id, Mapping) else dict.fromkeys(locales, target_id)
    )
    if replaces_previous:
        Notification.objects.filter(
            employee_id__in=locales, target_type=target_type, target_id__in=set(target_ids.values())
        ).delete()
    notifications = [
        Notification(
            employee_id=employee_id,
            kind=kind,
            title=title.get_text(locale),
            body=body.get_text(locale),
            target_type=target_type,
            target_id=target_ids[employee_id],
            unique_key=unique_key,
            has_email_fallback=has_email_fallback,
        )
        for employee_id, locale in locales.items()
    ]
    # A concurrent call can still have inserted the same unique_key.
    Notification.objects.bulk_create(notifications, ignore_conflicts=True)
    queue_delivery(notifications)


def delete_target_notifications(*, target_type: TargetType, target_id: UUID) -> None:
    Notification.objects.filter(target_type=target_type, target_id=target_id).delete()


def mark_target_read(*, employee: Employee, target_type: TargetType, target_id: UUID) -> None:
    employee.notifications.filter(target_type=target_type, target_id=target_id, read=False).update(
        read=True
    )


def mark_notification_read(*, employee: Employee, notification_id: UUID) -> None:
    if not employee.notifications.filter(id=notification_id).update(read=True):
        raise NotFoundError


def mark_all_notifications_read(*, employee: Employee) -> None:
    employee.notifications.filter(read=False).update(read=True)


@transaction.atomic
def register_device_token(*, device_session: DeviceSession, platform: Platform, token: str) -> None:
    """Replace the session's token, and take `token` from whichever session had it."""
    if not DeviceSession.objects.select_for_update().filter(id=device_session.id).exists():
        raise create_session_expired_error()
    DeviceToken.objects.filter(device_session=device_session).exclude(token=token).delete()
    DeviceToken.objects.bulk_create(
        [DeviceToken(device_session=device_session, platform=platform, token=token)],
        update_conflicts=True,
        unique_fields=["token"],
        update_fields=["device_session", "platform", "updated_at"],
    )
