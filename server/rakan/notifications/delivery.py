"""Delivers one outbox entry: over the socket, then by push, then by e-mail where no push arrived."""

import logging
from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from rakan.accounts.models import DeviceSession
from rakan.notifications.emails import send_notification_email
from rakan.notifications.models import DeviceToken, Notification, OutboxEntry
from rakan.notifications.push.gateway import PushOutcome
from rakan.notifications.push.sending import Push, list_configured_platforms, send_pushes
from rakan.notifications.serializers import NotificationSerializer
from rakan.realtime.emitting import encode_payload, get_publisher

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
# With the delay doubling, the last attempt is about 8.5 hours after the first.
MAX_ATTEMPT_COUNT = 10
# A notification of this age whose push still fails is e-mailed instead.
EMAIL_FALLBACK_AGE = timedelta(minutes=15)

# The ids of the notifications to retry, each with the least delay that its gateway asked for.
RetryDelays = dict[UUID, timedelta]


def emit_notifications(notifications: list[Notification]) -> None:
    sessions = DeviceSession.objects.filter_live().filter(
        employee_id__in=[notification.employee_id for notification in notifications]
    )
    rooms_by_employee = defaultdict(list)
    for session_id, employee_id in sessions.values_list("id", "employee_id"):
        rooms_by_employee[employee_id].append(str(session_id))
    reachable = [item for item in notifications if item.employee_id in rooms_by_employee]
    payloads = NotificationSerializer(reachable, many=True).data
    for notification, payload in zip(reachable, payloads, strict=True):
        rooms = rooms_by_employee[notification.employee_id]
        get_publisher().emit("notification:new", encode_payload(payload), room=rooms)


def list_pushes(notifications: list[Notification]) -> list[Push]:
    """An outbox entry has at most one notification for each employee."""
    notifications_by_employee = {item.employee_id: item for item in notifications}
    device_tokens = DeviceToken.objects.filter(
        platform__in=list_configured_platforms(),
        device_session__in=DeviceSession.objects.filter_live().filter(
            employee_id__in=notifications_by_employee
        ),
    ).annotate(employee_id=F("device_session__employee_id"))
    return [Push(notifications_by_employee[token.employee_id], token) for token in device_tokens]


def attempt_pushes(entry: OutboxEntry, pushes: list[Push]) -> RetryDelays:
    """Send the `pushes` that no gateway has accepted yet."""
    unsent_pushes = [push for push in pushes if push.key not in entry.accepted_pushes]
    retry_delays = {}
    unregistered_ids = []
    for push, result in zip(unsent_pushes, send_pushes(unsent_pushes), strict=True):
        if result.outcome == PushOutcome.ACCEPTED:
            entry.accepted_pushes.append(push.key)
        elif result.outcome == PushOutcome.UNREGISTERED:
            unregistered_ids.append(push.device_token.pk)
        elif result.outcome == PushOutcome.RETRY:
            retry_delays[push.notification.id] = result.retry_after
    DeviceToken.objects.filter(pk__in=unregistered_ids).delete()
    return retry_delays


def attempt_delivery(entry: OutboxEntry) -> RetryDelays:
    # A notification that was read or replaced since it was queued is skipped.
    notifications = list(
        Notification.objects.filter(
            id__in=entry.notification_ids, read=False, employee__is_active=True
        )
    )
    if entry.attempt_count == 1:
        emit_notifications(notifications)

    pushes = list_pushes(notifications)
    retry_delays = attempt_pushes(entry, pushes)
    pushed_ids = {push.notification.id for push in pushes if push.key in entry.accepted_pushes}

    for notification in notifications:
        age = timezone.now() - notification.created_at
        awaits_push = notification.id in retry_delays and age < EMAIL_FALLBACK_AGE
        if not notification.has_email_fallback or notification.id in pushed_ids or awaits_push:
            continue
        if send_notification_email(notification):
            retry_delays.pop(notification.id, None)
        else:
            retry_delays.setdefault(notification.id, timedelta(0))
    return retry_delays


def schedule_retry(entry: OutboxEntry, retry_delays: RetryDelays) -> None:
    if not retry_delays or entry.attempt_count >= MAX_ATTEMPT_COUNT:
        entry.delete()
        return
    backoff_delay = FIRST_RETRY_DELAY * 2 ** (entry.attempt_count - 1)
    entry.notification_ids = list(retry_delays)
    entry.next_attempt_at = timezone.now() + max(backoff_delay, *retry_delays.values())
    entry.save()


def deliver_entry(entry: OutboxEntry) -> None:
    """The caller holds the row lock of `entry`."""
    entry.attempt_count += 1
    try:
        with transaction.atomic():
            retry_delays = attempt_delivery(entry)
    except Exception:
        # An entry that always raises must not block the later entries.
        logger.exception("Delivery of outbox entry %s failed", entry.pk)
        retry_delays = dict.fromkeys(entry.notification_ids, timedelta(0))
    schedule_retry(entry, retry_delays)
