from uuid import UUID

from django.db import models

from rakan.accounts.models import Employee
from rakan.core.models import Record
from rakan.media.models import MediaFile

MAX_POST_LENGTH = 2000
MAX_POST_PHOTO_COUNT = 9
MAX_COMMENT_LENGTH = 1000


class Post(Record):
    author = models.ForeignKey(Employee, models.PROTECT, related_name="posts")
    text = models.CharField(max_length=MAX_POST_LENGTH, blank=True)
    # Stored, so that the feed never counts rows. They change only under the post's row lock.
    like_count = models.PositiveIntegerField(default=0)
    comment_count = models.PositiveIntegerField(default=0)
    # Set by list_posts().
    prefetched_photos: list["PostPhoto"]

    class Meta:
        indexes = (models.Index(fields=("-created_at",), name="post_feed"),)

    def __str__(self) -> str:
        return f"Post {self.id}"

    @property
    def photo_files(self) -> list[MediaFile]:
        return [photo.file for photo in self.prefetched_photos]

    @property
    def photo_ids(self) -> list[UUID]:
        return [photo.file_id for photo in self.prefetched_photos]


class PostPhoto(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="photos", db_index=False)
    file = models.ForeignKey(MediaFile, models.PROTECT, related_name="post_photos")
    index = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("index",)
        constraints = (
            models.UniqueConstraint(fields=("post", "index"), name="unique_post_photo_index"),
            models.CheckConstraint(
                condition=models.Q(index__lt=MAX_POST_PHOTO_COUNT), name="post_photo_limit"
            ),
        )

    def __str__(self) -> str:
        return f"Photo {self.index} of post {self.post_id}"


class Like(Record):
    post = models.ForeignKey(Post, models.CASCADE, related_name="likes", db_index=False)
    employee = models.ForeignKey(Employee, models.PROTECT, related_name="likes")

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("post", "employee"), name="one_like_per_employee"),
        )

    def __str__(self) -> str:
        return f"Like of post {self.post_id} by employee {self.employee_id}"


class Comment(Record):
    post = models.ForeignKey(Post, models.CASCADE, related_name="comments", db_index=False)
    author = models.ForeignKey(Employee, models.PROTECT, related_name="comments")
    text = models.CharField(max_length=MAX_COMMENT_LENGTH)

    class Meta:
        indexes = (models.Index(fields=("post", "-created_at"), name="post_comments"),)

    def __str__(self) -> str:
        return f"Comment {self.id}"
