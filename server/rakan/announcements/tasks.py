from celery import shared_task
from django.db import transaction

from rakan.accounts.selectors import list_active_employees
from rakan.announcements.models import Announcement
from rakan.core.localization import LocalizedText
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.targets import TargetType

NOTIFICATION_TITLE = LocalizedText(en="New announcement", ms="Pengumuman baharu", zh="新公告")


@shared_task
@transaction.atomic
def create_announcement_notifications() -> None:
    """Notify those who have not read a new announcement yet.

    The row lock orders this after a concurrent reading, deletion or run of the same task.
    """
    announcements = Announcement.objects.filter(has_pending_notifications=True)
    for announcement in announcements.order_by("published_at").select_for_update():
        title = announcement.title
        notify_employees(
            recipients=list_active_employees().exclude(read_receipts__announcement=announcement),
            kind=NotificationKind.ANNOUNCEMENT,
            title=NOTIFICATION_TITLE,
            body=LocalizedText(en=title, ms=title, zh=title),
            target_type=TargetType.ANNOUNCEMENT,
            target_id=announcement.id,
        )
        announcement.has_pending_notifications = False
        announcement.save(update_fields=["has_pending_notifications"])
