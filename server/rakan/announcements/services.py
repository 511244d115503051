from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.text import Truncator

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_admin
from rakan.accounts.selectors import lock_employee
from rakan.announcements.models import Announcement, ReadReceipt
from rakan.announcements.tasks import create_announcement_notifications
from rakan.core.idempotency import find_replayed_record
from rakan.core.queue import enqueue_on_commit
from rakan.media.markdown import attach_markdown_images, convert_to_plain_text
from rakan.media.models import FilePurpose
from rakan.notifications.services import delete_target_notifications, mark_target_read
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

EXCERPT_LENGTH = 140


def lock_announcement(announcement_id: UUID) -> Announcement:
    return get_object_or_404(Announcement.objects.select_for_update(), id=announcement_id)


def publish_change(announcement_id: UUID, *, employee_ids: list[UUID] | None = None) -> None:
    publish_record_change(
        target_type=TargetType.ANNOUNCEMENT, target_id=announcement_id, employee_ids=employee_ids
    )


def save_content(announcement: Announcement, *, actor: Employee, title: str, body_md: str) -> None:
    announcement.title = title
    announcement.body_md = body_md
    announcement.excerpt = Truncator(convert_to_plain_text(body_md)).chars(EXCERPT_LENGTH)
    announcement.save()
    announcement.images.set(
        attach_markdown_images(
            author=actor,
            text=body_md,
            purpose=FilePurpose.ANNOUNCEMENT,
            current_images=announcement.images.all(),
        )
    )
    publish_change(announcement.id)


@transaction.atomic
def post_announcement(
    *, author: Employee, title: str, body_md: str, announcement_id: UUID | None = None
) -> tuple[Announcement, bool]:
    """Publish to everyone. Return the announcement, and False if `announcement_id` is a replay."""
    require_admin(lock_employee(author.id))
    if replayed_announcement := find_replayed_record(
        Announcement.objects.all(),
        record_id=announcement_id,
        owner_id=author.id,
        owner_field="author_id",
    ):
        return replayed_announcement, False

    announcement = Announcement(
        id=announcement_id or uuid4(), author=author, has_pending_notifications=True
    )
    save_content(announcement, actor=author, title=title, body_md=body_md)
    ReadReceipt.objects.create(announcement=announcement, employee=author)
    enqueue_on_commit(create_announcement_notifications)
    return announcement, True


@transaction.atomic
def update_announcement(
    *, actor: Employee, announcement_id: UUID, title: str, body_md: str
) -> Announcement:
    """Correct the text. Nobody is notified again, and those who read it stay recorded."""
    require_admin(actor)
    announcement = lock_announcement(announcement_id)
    save_content(announcement, actor=actor, title=title, body_md=body_md)
    return announcement


@transaction.atomic
def delete_announcement(*, actor: Employee, announcement_id: UUID) -> None:
    require_admin(actor)
    lock_announcement(announcement_id).delete()
    delete_target_notifications(target_type=TargetType.ANNOUNCEMENT, target_id=announcement_id)
    publish_change(announcement_id)


@transaction.atomic
def mark_announcement_read(*, employee: Employee, announcement_id: UUID) -> None:
    # The lock keeps a concurrent deletion from invalidating the receipt's foreign key.
    announcement = lock_announcement(announcement_id)
    _, is_created = ReadReceipt.objects.get_or_create(announcement=announcement, employee=employee)
    if is_created:
        mark_target_read(
            employee=employee, target_type=TargetType.ANNOUNCEMENT, target_id=announcement_id
        )
        publish_change(announcement_id, employee_ids=[employee.id])
