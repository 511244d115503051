from django.db import models

from rakan.accounts.models import Employee
from rakan.core.models import Record
from rakan.realtime.targets import TargetType


class NotificationKind(models.TextChoices):
    APPROVAL = "approval"
    ANNOUNCEMENT = "announcement"
    MESSAGE = "message"
    REMINDER = "reminder"


class Notification(Record):
    employee = models.ForeignKey(Employee, models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=12, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    target_type = models.CharField(max_length=30, choices=TargetType)
    target_id = models.UUIDField(null=True)
    read = models.BooleanField(default=False)
    unique_key = models.CharField(max_length=120, blank=True)
    has_email_fallback = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("employee", "unique_key"),
                condition=~models.Q(unique_key=""),
                name="unique_notification_key",
            ),
        )

    def __str__(self) -> str:
        return self.title
