from celery import shared_task
from django.db import transaction
from django.utils import timezone

from rakan.notifications.delivery import deliver_entry
from rakan.notifications.models import OutboxEntry


@shared_task
def deliver_pending_notifications() -> None:
    """Deliver the due outbox entries. Concurrent workers take different ones."""
    while True:
        with transaction.atomic():
            entry = (
                OutboxEntry.objects.filter(next_attempt_at__lte=timezone.now())
                .select_for_update(skip_locked=True)
                # Smallest first, so that a decision does not wait behind an announcement.
                .order_by("notification_ids__len", "id")
                .first()
            )
            if entry is None:
                return
            deliver_entry(entry)
