from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404

from rakan.accounts.models import Employee
from rakan.accounts.selectors import lock_employee
from rakan.core.errors import ForbiddenError, InvalidFieldsError
from rakan.core.idempotency import find_replayed_record
from rakan.core.localization import LocalizedText
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose
from rakan.moments.models import Comment, Post, PostPhoto
from rakan.moments.selectors import lock_post
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import delete_target_notifications, notify_employees
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

COMMENT_TITLE = LocalizedText(en="New comment", ms="Komen baharu", zh="新评论")
COMMENT_BODY = LocalizedText(
    en="{name} commented on your post.",
    ms="{name} memberi komen pada kiriman anda.",
    zh="{name} 评论了您的动态。",
)


def publish_post_change(post_id: UUID) -> None:
    publish_record_change(target_type=TargetType.POST, target_id=post_id, employee_ids=None)


def require_author_or_admin(*, employee: Employee, author_id: UUID) -> None:
    if employee.id != author_id and not employee.is_admin:
        raise ForbiddenError("forbidden", "Only the author or an admin can delete this record")


def save_counts(post: Post) -> None:
    """Recount the likes and comments of `post`, whose row the caller has locked."""
    post.like_count = post.likes.count()
    post.comment_count = post.comments.count()
    post.save(update_fields=["like_count", "comment_count"])
    publish_post_change(post.id)


@transaction.atomic
def create_post(
    *,
    author: Employee,
    post_id: UUID | None = None,
    text: str = "",
    photo_ids: Sequence[UUID] = (),
) -> tuple[Post, bool]:
    """Return the post and whether it is new. A repeated `post_id` stores nothing."""
    lock_employee(author.id)
    if replayed_post := find_replayed_record(
        Post.objects.all(), record_id=post_id, owner_id=author.id, owner_field="author_id"
    ):
        return replayed_post, False
    if not text and not photo_ids:
        raise InvalidFieldsError(text="required")

    files = attach_files(
        uploader=author,
        file_ids=photo_ids,
        purpose=FilePurpose.MOMENT,
        field_name="photo_urls",
        allowed_kinds=[FileKind.PHOTO, FileKind.GIF],
    )
    post = author.posts.create(id=post_id or uuid4(), text=text)
    PostPhoto.objects.bulk_create(
        PostPhoto(post=post, file=file, index=index) for index, file in enumerate(files)
    )
    publish_post_change(post.id)
    return post, True


@transaction.atomic
def delete_post(*, employee: Employee, post_id: UUID) -> None:
    post = lock_post(post_id)
    require_author_or_admin(employee=employee, author_id=post.author_id)
    post.delete()
    delete_target_notifications(target_type=TargetType.POST, target_id=post_id)
    publish_post_change(post_id)


@transaction.atomic
def like_post(*, employee: Employee, post_id: UUID) -> None:
    post = lock_post(post_id)
    _, is_created = post.likes.get_or_create(employee=employee)
    if is_created:
        save_counts(post)


@transaction.atomic
def unlike_post(*, employee: Employee, post_id: UUID) -> None:
    post = lock_post(post_id)
    deleted_count, _ = post.likes.filter(employee=employee).delete()
    if deleted_count:
        save_counts(post)


@transaction.atomic
def create_comment(
    *, author: Employee, post_id: UUID, text: str, comment_id: UUID | None = None
) -> tuple[Comment, bool]:
    """Return the comment and whether it is new. A repeated `comment_id` stores nothing."""
    lock_employee(author.id)
    post = lock_post(post_id)
    if replayed_comment := find_replayed_record(
        Comment.objects.all(), record_id=comment_id, owner_id=author.id, owner_field="author_id"
    ):
        return replayed_comment, False

    comment = post.comments.create(id=comment_id or uuid4(), author=author, text=text)
    save_counts(post)
    if post.author_id != author.id:
        notify_employees(
            recipients=[post.author],
            kind=NotificationKind.MESSAGE,
            title=COMMENT_TITLE,
            body=COMMENT_BODY.format(name=author.name),
            target_type=TargetType.POST,
            target_id=post.id,
            replaces_previous=True,
        )
    return comment, True


@transaction.atomic
def delete_comment(*, employee: Employee, comment_id: UUID) -> None:
    comment = get_object_or_404(Comment, id=comment_id)
    require_author_or_admin(employee=employee, author_id=comment.author_id)
    post = lock_post(comment.post_id)
    comment.delete()
    save_counts(post)
