from rest_framework import serializers

from rakan.accounts.serializers import ColleagueSerializer
from rakan.chat.models import (
    MAX_GROUP_MEMBER_COUNT,
    MAX_GROUP_NAME_LENGTH,
    MAX_MESSAGE_LENGTH,
    MessageKind,
)
from rakan.core.pagination import PageQuerySerializer
from rakan.core.serializers import Serializer
from rakan.media.serializers import MediaFileSerializer, MediaUrlField

MAX_SEQUENCE = 2**31 - 1


class MessageSerializer(Serializer):
    """Also the payload of the socket event `message:new`."""

    id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    sender = ColleagueSerializer()
    kind = serializers.ChoiceField(MessageKind.choices)
    text = serializers.CharField()
    attachment = MediaFileSerializer(allow_null=True)
    created_at = serializers.DateTimeField()


class PeerSerializer(ColleagueSerializer):
    is_active = serializers.BooleanField()


class ChannelSerializer(Serializer):
    """A channel as one member sees it. A group has a `name`; a direct conversation has a `peer`."""

    id = serializers.UUIDField(source="channel_id")
    name = serializers.CharField(source="channel.name")
    peer = PeerSerializer(allow_null=True)
    member_count = serializers.IntegerField()
    last_message = MessageSerializer(source="channel.last_message", allow_null=True)
    last_read_sequence = serializers.IntegerField()
    unread_count = serializers.IntegerField()


class UnreadUpdateSerializer(Serializer):
    """Also the payload of the socket event `unread:update`."""

    channel_id = serializers.UUIDField()
    last_read_sequence = serializers.IntegerField()
    unread_count = serializers.IntegerField()
    total_unread_count = serializers.IntegerField()


class NewMessageSerializer(Serializer):
    """Also the payload of the socket event `message:send`. Takes exactly one kind of content."""

    id = serializers.UUIDField(source="message_id", required=False)
    channel_id = serializers.UUIDField()
    text = serializers.CharField(required=False, max_length=MAX_MESSAGE_LENGTH)
    attachment_url = MediaUrlField(source="attachment_id", required=False)
    gif_url = MediaUrlField(source="gif_id", required=False)


class NewMembersSerializer(Serializer):
    member_ids = serializers.ListField(
        child=serializers.UUIDField(), allow_empty=False, max_length=MAX_GROUP_MEMBER_COUNT
    )


class NewChannelSerializer(NewMembersSerializer):
    """Also the payload of the socket event `channel:create`. A `name` makes it a group."""

    id = serializers.UUIDField(source="channel_id", required=False)
    name = serializers.CharField(required=False, allow_blank=True, max_length=MAX_GROUP_NAME_LENGTH)


class GroupNameSerializer(Serializer):
    name = serializers.CharField(max_length=MAX_GROUP_NAME_LENGTH)


class ReadPositionSerializer(Serializer):
    sequence = serializers.IntegerField(required=False, min_value=0, max_value=MAX_SEQUENCE)


class ChannelQuerySerializer(PageQuerySerializer):
    search = serializers.CharField(default="", allow_blank=True, max_length=100)


class MessageQuerySerializer(Serializer):
    after = serializers.IntegerField(required=False, min_value=0, max_value=MAX_SEQUENCE)
    before = serializers.IntegerField(required=False, min_value=1, max_value=MAX_SEQUENCE)
