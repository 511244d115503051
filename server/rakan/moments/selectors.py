from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_private_fields
from rakan.media.models import MediaFile
from rakan.moments.models import Comment, Post, PostPhoto


def list_posts(*, viewer: Employee) -> QuerySet[Post]:
    """Return posts with everything that PostSerializer reads."""
    # Without `to_attr`, Django builds a queryset for each post.
    photos = Prefetch(
        "photos", PostPhoto.objects.select_related("file"), to_attr="prefetched_photos"
    )
    posts: QuerySet[Post] = (
        Post.objects.select_related("author")  # type: ignore[no-redef]
        .defer(*list_private_fields("author"))
        .prefetch_related(photos)
        .annotate(is_liked=Exists(viewer.likes.filter(post=OuterRef("id"))))
    )
    return posts


def get_post(*, viewer: Employee, post_id: UUID) -> Post:
    return get_object_or_404(list_posts(viewer=viewer), id=post_id)


def lock_post(post_id: UUID) -> Post:
    return get_object_or_404(Post.objects.select_for_update(no_key=True), id=post_id)


def list_likers(*, post_id: UUID) -> QuerySet[Employee]:
    post = get_object_or_404(Post, id=post_id)
    likers: QuerySet[Employee] = Employee.objects.filter(likes__post=post).annotate(
        liked_at=F("likes__created_at")
    )
    return likers


def list_comments(*, post_id: UUID) -> QuerySet[Comment]:
    return get_object_or_404(Post, id=post_id).comments.select_related("author")


def can_read_post_photo(employee: Employee, file: MediaFile) -> bool:
    return file.post_photos.exists()
