from collections.abc import Iterable
from uuid import UUID

from rakan.accounts.models import Employee
from rakan.core.localization import LocalizedText
from rakan.notifications.models import Notification, NotificationKind
from rakan.realtime.targets import TargetType


def notify_employees(
    *,
    recipients: Iterable[Employee],
    kind: NotificationKind,
    title: LocalizedText,
    body: LocalizedText,
    target_type: TargetType,
    target_id: UUID | None,
    unique_key: str = "",
    replaces_previous: bool = False,
    has_email_fallback: bool = False,
) -> None:
    """Write one notification for each active recipient, in the caller's transaction.

    `title` and `body` appear on lock screens, so they carry no amount, leave reason or location.
    `unique_key` makes a repeated call a no-op for a recipient who already has that key.
    `replaces_previous` keeps one inbox entry for the target.
    `has_email_fallback` also sends an e-mail to a recipient who has no push token.
    """
    active_recipients = [recipient for recipient in recipients if recipient.is_active]
    if replaces_previous:
        Notification.objects.filter(
            employee__in=active_recipients, target_type=target_type, target_id=target_id
        ).delete()
    Notification.objects.bulk_create(
        [
            Notification(
                employee=recipient,
                kind=kind,
                title=title.get_text(recipient.locale),
                body=body.get_text(recipient.locale),
                target_type=target_type,
                target_id=target_id,
                unique_key=unique_key,
                has_email_fallback=has_email_fallback,
            )
            for recipient in active_recipients
        ],
        ignore_conflicts=True,
    )


def mark_target_read(*, employee: Employee, target_type: TargetType, target_id: UUID) -> None:
    employee.notifications.filter(target_type=target_type, target_id=target_id, read=False).update(
        read=True
    )
