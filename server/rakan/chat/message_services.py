from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import F
from django.shortcuts import get_object_or_404

from rakan.accounts.models import Employee
from rakan.accounts.selectors import lock_employee
from rakan.chat.events import notify_recipients, publish_message, publish_unread_updates
from rakan.chat.models import CONTENT_KINDS, Channel, Membership, Message, MessageKind
from rakan.chat.selectors import list_members, lock_channel
from rakan.core.errors import ConflictError, InvalidFieldsError
from rakan.core.idempotency import find_replayed_record
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose, MediaFile
from rakan.notifications.services import mark_target_read
from rakan.realtime.targets import TargetType

MESSAGE_KINDS_BY_FILE_KIND: dict[str, MessageKind] = {
    FileKind.PHOTO: MessageKind.PHOTO,
    FileKind.GIF: MessageKind.GIF,
    FileKind.PDF: MessageKind.FILE,
    FileKind.OTHER: MessageKind.FILE,
}


def append_message(
    *,
    channel: Channel,
    sender: Employee,
    kind: MessageKind,
    text: str = "",
    attachment: MediaFile | None = None,
    message_id: UUID | None = None,
) -> Message:
    """Store the channel's next message and deliver it. The caller holds the channel's lock."""
    message = channel.messages.create(
        id=message_id or uuid4(),
        sequence=channel.last_sequence + 1,
        sender=sender,
        kind=kind,
        text=text,
        attachment=attachment,
    )
    channel.last_sequence = message.sequence
    channel.last_message = message
    channel.last_activity_at = message.created_at
    channel.save(update_fields=["last_sequence", "last_message", "last_activity_at"])

    members = list(list_members(channel=channel))
    publish_message(message=message, members=members)
    if kind in CONTENT_KINDS:
        recipients = [member for member in members if member != sender]
        channel.memberships.exclude(employee=sender).update(unread_count=F("unread_count") + 1)
        publish_unread_updates(channel_id=channel.id, employees=recipients)
        notify_recipients(message=message, recipients=recipients)
    return message


def attach_chat_file(
    *, sender: Employee, file_id: UUID, field_name: str, allowed_kinds: Sequence[FileKind]
) -> MediaFile:
    [file] = attach_files(
        uploader=sender,
        file_ids=[file_id],
        purpose=FilePurpose.CHAT,
        field_name=field_name,
        allowed_kinds=allowed_kinds,
    )
    return file


@transaction.atomic
def send_message(
    *,
    sender: Employee,
    channel_id: UUID,
    message_id: UUID | None = None,
    text: str = "",
    attachment_id: UUID | None = None,
    gif_id: UUID | None = None,
) -> tuple[Message, bool]:
    """Return the message and whether it is new. A repeated `message_id` stores nothing."""
    content_count = sum(bool(content) for content in (text, attachment_id, gif_id))
    if content_count != 1:
        raise InvalidFieldsError(text="one_content_only" if content_count else "required")

    lock_employee(sender.id)
    membership = lock_channel(employee=sender, channel_id=channel_id)
    if replayed_message := find_replayed_record(
        Message.objects.all(), record_id=message_id, owner_id=sender.id, owner_field="sender_id"
    ):
        return replayed_message, False
    if membership.peer and not membership.peer.is_active:
        raise ConflictError("recipient_deactivated", f"Employee {membership.peer_id} is inactive")

    attachment = None
    if gif_id:
        attachment = attach_chat_file(
            sender=sender, file_id=gif_id, field_name="gif_url", allowed_kinds=[FileKind.GIF]
        )
    elif attachment_id:
        attachment = attach_chat_file(
            sender=sender,
            file_id=attachment_id,
            field_name="attachment_url",
            allowed_kinds=list(FileKind),
        )
    message = append_message(
        channel=membership.channel,
        sender=sender,
        kind=MESSAGE_KINDS_BY_FILE_KIND[attachment.kind] if attachment else MessageKind.TEXT,
        text=text,
        attachment=attachment,
        message_id=message_id,
    )
    return message, True


@transaction.atomic
def mark_channel_read(
    *, employee: Employee, channel_id: UUID, sequence: int | None = None
) -> Membership:
    """Move the read position forward to `sequence`, by default the latest message."""
    # send_message updates this row too, so its lock orders the count below with a concurrent send.
    membership = get_object_or_404(
        employee.memberships.select_for_update(no_key=True), channel_id=channel_id
    )
    channel = membership.channel
    if sequence is None or sequence > channel.last_sequence:
        sequence = channel.last_sequence
    if sequence <= membership.last_read_sequence:
        return membership

    membership.last_read_sequence = sequence
    membership.unread_count = (
        channel.messages.filter(sequence__gt=sequence, kind__in=CONTENT_KINDS)
        .exclude(sender=employee)
        .count()
    )
    membership.save(update_fields=["last_read_sequence", "unread_count"])
    if membership.unread_count == 0:
        mark_target_read(employee=employee, target_type=TargetType.CHANNEL, target_id=channel_id)
    publish_unread_updates(channel_id=channel_id, employees=[employee])
    return membership
