from collections.abc import Collection
from uuid import UUID, uuid4

from django.db import transaction

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees, lock_employee
from rakan.chat.events import publish_unread_updates
from rakan.chat.message_services import append_message
from rakan.chat.models import MAX_GROUP_MEMBER_COUNT, Channel, Membership, MessageKind, get_pair_key
from rakan.chat.selectors import list_members, lock_channel
from rakan.core.errors import ConflictError, InvalidFieldsError
from rakan.core.idempotency import find_replayed_record
from rakan.notifications.services import mark_target_read
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType


def get_colleagues(*, employee: Employee, member_ids: Collection[UUID]) -> list[Employee]:
    """Return the active employees that `member_ids` names, without `employee`."""
    colleague_ids = set(member_ids) - {employee.id}
    if not colleague_ids:
        raise InvalidFieldsError(member_ids="empty")
    colleagues = list(list_active_employees().filter(id__in=colleague_ids).order_by("name"))
    if len(colleagues) != len(colleague_ids):
        raise InvalidFieldsError(member_ids="colleague_not_found")
    return colleagues


def insert_members(*, channel: Channel, employees: Collection[Employee]) -> None:
    """A new member can read earlier messages, which do not count as unread."""
    if list_members(channel=channel).count() + len(employees) > MAX_GROUP_MEMBER_COUNT:
        raise ConflictError("group_full", f"A group has at most {MAX_GROUP_MEMBER_COUNT} members")
    Membership.objects.bulk_create(
        Membership(channel=channel, employee=employee, last_read_sequence=channel.last_sequence)
        for employee in employees
    )


def open_direct_channel(*, creator: Employee, peer: Employee) -> tuple[Channel, bool]:
    # The unique constraint makes the second of two concurrent inserts wait and read the first.
    channel, is_created = Channel.objects.get_or_create(
        pair_key=get_pair_key(creator, peer), defaults={"creator": creator}
    )
    if is_created:
        channel.memberships.create(employee=creator, peer=peer)
        channel.memberships.create(employee=peer, peer=creator)
    return channel, is_created


@transaction.atomic
def create_channel(
    *,
    creator: Employee,
    member_ids: Collection[UUID],
    name: str = "",
    channel_id: UUID | None = None,
) -> tuple[Channel, bool]:
    """Return a group called `name`, or the pair's direct conversation, and whether it is new."""
    colleagues = get_colleagues(employee=creator, member_ids=member_ids)
    if not name:
        if len(colleagues) > 1:
            raise InvalidFieldsError(name="required")
        return open_direct_channel(creator=creator, peer=colleagues[0])

    lock_employee(creator.id)
    if replayed_channel := find_replayed_record(
        Channel.objects.all(), record_id=channel_id, owner_id=creator.id, owner_field="creator_id"
    ):
        return replayed_channel, False
    channel = Channel.objects.create(id=channel_id or uuid4(), creator=creator, name=name)
    insert_members(channel=channel, employees=[creator, *colleagues])
    append_message(channel=channel, sender=creator, kind=MessageKind.GROUP_CREATED, text=name)
    return channel, True


def lock_group(*, employee: Employee, channel_id: UUID) -> Channel:
    channel = lock_channel(employee=employee, channel_id=channel_id).channel
    if not channel.is_group:
        raise ConflictError("not_a_group", f"Channel {channel_id} is a direct conversation")
    return channel


@transaction.atomic
def rename_group(*, employee: Employee, channel_id: UUID, name: str) -> None:
    channel = lock_group(employee=employee, channel_id=channel_id)
    if name != channel.name:
        channel.name = name
        channel.save(update_fields=["name"])
        append_message(channel=channel, sender=employee, kind=MessageKind.GROUP_RENAMED, text=name)


@transaction.atomic
def add_group_members(
    *, employee: Employee, channel_id: UUID, member_ids: Collection[UUID]
) -> None:
    channel = lock_group(employee=employee, channel_id=channel_id)
    current_ids = set(channel.memberships.values_list("employee_id", flat=True))
    colleagues = get_colleagues(employee=employee, member_ids=member_ids)
    new_members = [colleague for colleague in colleagues if colleague.id not in current_ids]
    if new_members:
        insert_members(channel=channel, employees=new_members)
        names = ", ".join(member.name for member in new_members)
        append_message(channel=channel, sender=employee, kind=MessageKind.MEMBERS_ADDED, text=names)


@transaction.atomic
def leave_group(*, employee: Employee, channel_id: UUID) -> None:
    channel = lock_group(employee=employee, channel_id=channel_id)
    channel.memberships.filter(employee=employee).delete()
    append_message(channel=channel, sender=employee, kind=MessageKind.MEMBER_LEFT)
    mark_target_read(employee=employee, target_type=TargetType.CHANNEL, target_id=channel_id)
    publish_unread_updates(channel_id=channel_id, employees=[employee])
    publish_record_change(
        target_type=TargetType.CHANNEL, target_id=channel_id, employee_ids=[employee.id]
    )
