from django.db import models
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.core.models import Record
from rakan.media.models import MediaFile

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 10_000


class Announcement(Record):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body_md = models.TextField("message", max_length=MAX_BODY_LENGTH)
    # The start of the body as plain text, stored so that a list parses no Markdown.
    excerpt = models.TextField(editable=False)
    author = models.ForeignKey(Employee, models.PROTECT, related_name="announcements")
    published_at = models.DateTimeField("posted on", default=timezone.now, db_index=True)
    # True until the worker has written a notification for every employee.
    has_pending_notifications = models.BooleanField(db_default=False, editable=False)
    images = models.ManyToManyField(MediaFile, related_name="announcements", editable=False)

    def __str__(self) -> str:
        return self.title


class ReadReceipt(models.Model):
    announcement = models.ForeignKey(Announcement, models.CASCADE, related_name="read_receipts")
    employee = models.ForeignKey(
        Employee, models.CASCADE, related_name="read_receipts", db_index=False
    )
    read_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("employee", "announcement"), name="unique_announcement_reader"
            ),
        )

    def __str__(self) -> str:
        return f"{self.announcement_id} read by {self.employee_id}"
