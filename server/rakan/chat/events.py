"""Socket events and notifications of chat."""

import time
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import OuterRef, Subquery, Sum
from django.utils.text import Truncator

from rakan.accounts.models import DeviceSession, Employee
from rakan.chat.models import Membership, Message, MessageKind
from rakan.chat.serializers import MessageSerializer, UnreadUpdateSerializer
from rakan.core.localization import LocalizedText
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.emitting import encode_payload, get_publisher
from rakan.realtime.publishing import publish_event
from rakan.realtime.targets import TargetType

MAX_PREVIEW_LENGTH = 140
UNREAD_UPDATE_TIMEOUT_SECONDS = 1

PLAIN_TEXT = LocalizedText(en="{text}", ms="{text}", zh="{text}")
GROUP_PREVIEW = LocalizedText(en="{name}: {text}", ms="{name}: {text}", zh="{name}：{text}")
PREVIEWS: dict[str, LocalizedText] = {
    MessageKind.TEXT: PLAIN_TEXT,
    MessageKind.PHOTO: LocalizedText(en="Photo", ms="Foto", zh="照片"),
    MessageKind.GIF: LocalizedText(en="GIF", ms="GIF", zh="GIF"),
    MessageKind.FILE: LocalizedText(en="File", ms="Fail", zh="文件"),
}


def publish_message(*, message: Message, members: Sequence[Employee]) -> None:
    publish_event(
        "message:new",
        MessageSerializer(message).data,
        employee_ids=[member.id for member in members],
    )


def emit_unread_updates(*, channel_id: UUID, employee_ids: Sequence[UUID]) -> None:
    """Read every recipient's counts in one query, and emit once for each distinct payload."""
    memberships = Membership.objects.filter(employee=OuterRef("employee"))
    membership = memberships.filter(channel_id=channel_id)
    total = memberships.values("employee").annotate(total=Sum("unread_count")).values("total")
    rows = (
        DeviceSession.objects.filter_live()
        .filter(employee_id__in=employee_ids)
        .values_list(
            "id",
            Subquery(membership.values("last_read_sequence")),
            Subquery(membership.values("unread_count")),
            Subquery(total),
        )
    )
    rooms_by_counts: defaultdict[tuple[int, ...], list[str]] = defaultdict(list)
    for session_id, *counts in rows:
        # The counts of an employee who has just left the channel are null.
        rooms_by_counts[tuple(count or 0 for count in counts)].append(str(session_id))

    serializer = UnreadUpdateSerializer()
    deadline = time.monotonic() + UNREAD_UPDATE_TIMEOUT_SECONDS
    for (last_read_sequence, unread_count, total_unread_count), rooms in rooms_by_counts.items():
        payload = serializer.to_representation(
            {
                "channel_id": channel_id,
                "last_read_sequence": last_read_sequence,
                "unread_count": unread_count,
                "total_unread_count": total_unread_count,
            }
        )
        get_publisher().emit("unread:update", encode_payload(payload), room=rooms)
        # emit() only logs a Redis timeout, so without a deadline each payload would wait for one.
        if time.monotonic() > deadline:
            return


def publish_unread_updates(*, channel_id: UUID, employees: Sequence[Employee]) -> None:
    def emit_committed_counts() -> None:
        emit_unread_updates(
            channel_id=channel_id, employee_ids=[employee.id for employee in employees]
        )

    transaction.on_commit(emit_committed_counts, robust=True)


def notify_recipients(*, message: Message, recipients: Sequence[Employee]) -> None:
    channel = message.channel
    body = PREVIEWS[message.kind].format(text=Truncator(message.text).chars(MAX_PREVIEW_LENGTH))
    if channel.is_group:
        body = GROUP_PREVIEW.format(name=message.sender.name, text=body)
    notify_employees(
        recipients=recipients,
        kind=NotificationKind.MESSAGE,
        title=PLAIN_TEXT.format(text=channel.name or message.sender.name),
        body=body,
        target_type=TargetType.CHANNEL,
        target_id=channel.id,
        replaces_previous=True,
    )
