from django.db import connection

from rakan.chat.channel_services import create_channel
from rakan.chat.message_services import send_message
from rakan.chat.models import Channel


def create_group(creator, *members, name="Sales team"):
    """The group starts with one message, `group_created`, at sequence 1."""
    channel, _ = create_channel(
        creator=creator, member_ids=[member.id for member in members], name=name
    )
    return channel


def create_direct_channel(creator, peer):
    return create_group(creator, peer, name="")


def send_text(sender, channel, text="Hello"):
    message, _ = send_message(sender=sender, channel_id=channel.id, text=text)
    return message


def fill_channel(channel: Channel, *, last_sequence: int) -> None:
    """Insert text messages from the channel's creator up to `last_sequence`, in one statement."""
    with connection.cursor() as cursor:
        cursor.execute(
            """
            INSERT INTO chat_message (id, created_at, channel_id, sequence, sender_id, kind, text)
            SELECT gen_random_uuid(), now(), %s, sequence, %s, 'text', 'Message ' || sequence
            FROM generate_series(%s::integer, %s::integer) AS sequence
            """,
            [channel.id, channel.creator_id, channel.last_sequence + 1, last_sequence],
        )
    channel.last_sequence = last_sequence
    channel.last_message = channel.messages.get(sequence=last_sequence)
    channel.save()
