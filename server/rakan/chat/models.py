from django.db import models
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.core.models import Record
from rakan.media.models import MediaFile

MAX_GROUP_NAME_LENGTH = 60
MAX_GROUP_MEMBER_COUNT = 500
MAX_MESSAGE_LENGTH = 4000


def get_pair_key(first: Employee, second: Employee) -> str:
    return ":".join(sorted([str(first.id), str(second.id)]))


class Channel(Record):
    """A named group, or the direct conversation of two employees.

    Every write to a channel locks its row, which makes its sequence numbers consecutive and
    commits them in order.
    """

    creator = models.ForeignKey(Employee, models.PROTECT, related_name="+")
    name = models.CharField(max_length=MAX_GROUP_NAME_LENGTH, blank=True)
    # get_pair_key() of a direct conversation's two employees; blank for a group.
    pair_key = models.CharField(max_length=73, blank=True)
    last_sequence = models.PositiveIntegerField(default=0)
    last_message = models.ForeignKey(
        "Message", models.PROTECT, null=True, related_name="+", db_index=False
    )
    last_activity_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("pair_key",), condition=~models.Q(pair_key=""), name="one_channel_per_pair"
            ),
            models.CheckConstraint(
                condition=models.Q(name="") ^ models.Q(pair_key=""), name="group_or_pair"
            ),
        )

    def __str__(self) -> str:
        return self.name or f"Direct conversation {self.id}"

    @property
    def is_group(self) -> bool:
        return not self.pair_key


class Membership(models.Model):
    """An employee's access to a channel and their read position, shared by all their devices."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="memberships", db_index=False)
    employee = models.ForeignKey(Employee, models.PROTECT, related_name="memberships")
    # The other employee of a direct conversation; null in a group.
    peer = models.ForeignKey(Employee, models.PROTECT, null=True, related_name="+")
    last_read_sequence = models.PositiveIntegerField(default=0)
    # Stored, so that the list and the tab badge never count messages.
    unread_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("channel", "employee"), name="unique_membership"),
        )

    def __str__(self) -> str:
        return f"Employee {self.employee_id} in channel {self.channel_id}"


class MessageKind(models.TextChoices):
    TEXT = "text"
    PHOTO = "photo"
    GIF = "gif"
    FILE = "file"
    # A group change is a message too. Its `text` is the group's name or the added members' names.
    GROUP_CREATED = "group_created"
    GROUP_RENAMED = "group_renamed"
    MEMBERS_ADDED = "members_added"
    MEMBER_LEFT = "member_left"


# The kinds that count as unread and notify.
CONTENT_KINDS = (MessageKind.TEXT, MessageKind.PHOTO, MessageKind.GIF, MessageKind.FILE)


class Message(Record):
    channel = models.ForeignKey(Channel, models.PROTECT, related_name="messages", db_index=False)
    sequence = models.PositiveIntegerField()
    sender = models.ForeignKey(Employee, models.PROTECT, related_name="+")
    kind = models.CharField(max_length=15, choices=MessageKind)
    text = models.TextField(blank=True)
    attachment = models.ForeignKey(MediaFile, models.PROTECT, null=True, related_name="messages")

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("channel", "sequence"), name="unique_message_sequence"),
        )

    def __str__(self) -> str:
        return f"Message {self.sequence} in channel {self.channel_id}"
