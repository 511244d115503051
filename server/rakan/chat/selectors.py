from uuid import UUID

from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees, list_private_fields
from rakan.chat.models import Channel, Membership, Message
from rakan.core.compiled_queries import CompiledQuery
from rakan.core.errors import NotFoundError
from rakan.media.models import MediaFile

MESSAGE_PAGE_SIZE = 50


def get_membership(*, employee: Employee, channel_id: UUID) -> Membership:
    return get_object_or_404(
        employee.memberships.select_related("channel", "peer"), channel_id=channel_id
    )


@CompiledQuery
def member_channel_query(*, employee_id: UUID, channel_id: UUID) -> QuerySet[Channel]:
    return Channel.objects.filter(id=channel_id, memberships__employee_id=employee_id)


def get_member_channel(*, employee: Employee, channel_id: UUID) -> Channel:
    channels = member_channel_query.fetch_models(employee_id=employee.id, channel_id=channel_id)
    if not channels:
        raise NotFoundError
    return channels[0]


def lock_channel(*, employee: Employee, channel_id: UUID) -> Membership:
    """Lock the channel's row and return the membership of `employee`.

    The membership is read after the lock, so a concurrent departure is seen.
    """
    get_object_or_404(
        Channel.objects.select_for_update(of=("self",), no_key=True).only("id"),
        id=channel_id,
        memberships__employee=employee,
    )
    return get_membership(employee=employee, channel_id=channel_id)


def list_conversations(*, employee: Employee) -> QuerySet[Membership]:
    """Return the memberships of `employee` with everything that ChannelSerializer reads."""
    active_member_count = (
        Membership.objects.filter(channel=OuterRef("channel"), employee__is_active=True)
        .values("channel")
        .annotate(count=Count("*"))
        .values("count")
    )
    conversations: QuerySet[Membership] = employee.memberships.select_related(
        "peer", "channel__last_message__sender", "channel__last_message__attachment"
    ).annotate(
        member_count=Subquery(active_member_count), last_activity_at=F("channel__last_activity_at")
    )
    return conversations


def search_conversations(*, employee: Employee, search: str) -> QuerySet[Membership]:
    """A direct conversation is listed from its first message."""
    conversations = list_conversations(employee=employee).filter(channel__last_sequence__gt=0)
    if not search:
        return conversations
    return conversations.filter(
        Q(channel__name__icontains=search)
        | Q(peer__name__icontains=search)
        | Q(peer__preferred_name__icontains=search)
    )


def get_conversation(*, employee: Employee, channel_id: UUID) -> Membership:
    return get_object_or_404(list_conversations(employee=employee), channel_id=channel_id)


def list_members(*, channel: Channel) -> QuerySet[Employee]:
    return list_active_employees().filter(memberships__channel=channel)


def fetch_message_page(
    *, channel: Channel, after: int | None = None, before: int | None = None
) -> tuple[QuerySet[Message], int | None]:
    """Return a page of messages, and the `after` (if given) or `before` of the following page.

    Sequence numbers are consecutive, so a page is an index range of fixed size in any channel.
    """
    upper_bound = min(channel.last_sequence, before - 1) if before else channel.last_sequence
    if after is None:
        first, last = max(1, upper_bound - MESSAGE_PAGE_SIZE + 1), upper_bound
        next_sequence = first if first > 1 else None
    else:
        first, last = after + 1, min(upper_bound, after + MESSAGE_PAGE_SIZE)
        next_sequence = last if last < upper_bound else None
    messages = channel.messages.filter(sequence__gte=first, sequence__lte=last)
    messages = messages.select_related("sender", "attachment").defer(*list_private_fields("sender"))
    return messages.order_by("sequence"), next_sequence


@CompiledQuery
def unread_counts_query(*, employee_id: UUID) -> QuerySet[Membership, tuple[int]]:
    return Membership.objects.filter(employee_id=employee_id).values_list("unread_count")


def count_unread_messages(*, employee: Employee) -> int:
    return sum(count for (count,) in unread_counts_query.fetch_rows(employee_id=employee.id))


def can_read_chat_file(employee: Employee, file: MediaFile) -> bool:
    return file.messages.filter(channel__memberships__employee=employee).exists()
