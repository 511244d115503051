from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from rakan.accounts.models import DeviceSession, Employee
from rakan.core.models import Record
from rakan.realtime.targets import TargetType


class NotificationKind(models.TextChoices):
    APPROVAL = "approval"
    ANNOUNCEMENT = "announcement"
    MESSAGE = "message"
    REMINDER = "reminder"


class Notification(Record):
    employee = models.ForeignKey(
        Employee, models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=12, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    target_type = models.CharField(max_length=30, choices=TargetType)
    target_id = models.UUIDField(null=True)
    read = models.BooleanField(default=False)
    unique_key = models.CharField(max_length=120, blank=True)
    has_email_fallback = models.BooleanField(default=False)

    class Meta:
        indexes = (
            models.Index(fields=("employee", "-created_at"), name="notification_inbox"),
            models.Index(
                fields=("employee",), condition=models.Q(read=False), name="notification_unread"
            ),
            models.Index(fields=("target_id", "employee"), name="notification_target"),
        )
        constraints = (
            models.UniqueConstraint(
                fields=("employee", "unique_key"),
                condition=~models.Q(unique_key=""),
                name="unique_notification_key",
            ),
        )

    def __str__(self) -> str:
        return self.title


class OutboxEntry(models.Model):
    """Notifications that await delivery. The row is deleted when nothing is left to retry.

    It holds ids instead of foreign keys, so that a worker which waits for a gateway locks no row
    that a request writes.
    """

    notification_ids = ArrayField(models.UUIDField())
    # "<notification id>:<device token id>" of each push that a gateway has accepted.
    accepted_pushes = ArrayField(models.TextField(), default=list)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Outbox entry {self.pk}"


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(models.Model):
    """A phone's push address. It belongs to one sign-in and ends with it."""

    device_session = models.OneToOneField(
        DeviceSession, models.CASCADE, related_name="device_token"
    )
    platform = models.CharField(max_length=7, choices=Platform)
    token = models.CharField(max_length=1024, unique=True)
    updated_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Device token {self.pk}"
