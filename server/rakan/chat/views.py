from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.selectors import search_colleagues
from rakan.accounts.serializers import ColleagueQuerySerializer, ColleagueSerializer
from rakan.chat import channel_services, message_services, selectors, serializers
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_body, parse_query


def create_channel_response(
    request: Request, channel_id: UUID, *, is_created: bool = False
) -> Response:
    conversation = selectors.get_conversation(employee=get_employee(request), channel_id=channel_id)
    return Response(
        serializers.ChannelSerializer(conversation).data,
        status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
    )


class ChannelListView(APIView):
    @extend_schema(
        operation_id="list_channels",
        parameters=[serializers.ChannelQuerySerializer],
        responses=create_page_schema(serializers.ChannelSerializer),
    )
    def get(self, request: Request) -> Response:
        search = parse_query(serializers.ChannelQuerySerializer, request)["search"]
        conversations = selectors.search_conversations(
            employee=get_employee(request), search=search
        )
        return create_page_response(
            request, conversations, serializers.ChannelSerializer, ordering=("-last_activity_at",)
        )

    @extend_schema(
        operation_id="create_channel",
        request=serializers.NewChannelSerializer,
        responses={200: serializers.ChannelSerializer, 201: serializers.ChannelSerializer},
    )
    def post(self, request: Request) -> Response:
        """The HTTP form of the socket event `channel:create`."""
        channel, is_created = channel_services.create_channel(
            creator=get_employee(request), **parse_body(serializers.NewChannelSerializer, request)
        )
        return create_channel_response(request, channel.id, is_created=is_created)


class ChannelDetailView(APIView):
    @extend_schema(operation_id="get_channel", responses=serializers.ChannelSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return create_channel_response(request, id)


class GroupRenameView(APIView):
    @extend_schema(
        operation_id="rename_group",
        request=serializers.GroupNameSerializer,
        responses=serializers.ChannelSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        fields = parse_body(serializers.GroupNameSerializer, request)
        channel_services.rename_group(employee=get_employee(request), channel_id=id, **fields)
        return create_channel_response(request, id)


class GroupLeaveView(APIView):
    @extend_schema(operation_id="leave_group", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        channel_services.leave_group(employee=get_employee(request), channel_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MemberListView(APIView):
    @extend_schema(
        operation_id="list_channel_members",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(ColleagueSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        channel = selectors.get_member_channel(employee=get_employee(request), channel_id=id)
        members = selectors.list_members(channel=channel)
        return create_page_response(request, members, ColleagueSerializer, ordering=("name", "id"))

    @extend_schema(
        operation_id="add_group_members",
        request=serializers.NewMembersSerializer,
        responses=serializers.ChannelSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        fields = parse_body(serializers.NewMembersSerializer, request)
        channel_services.add_group_members(employee=get_employee(request), channel_id=id, **fields)
        return create_channel_response(request, id)


class NonMemberListView(APIView):
    @extend_schema(
        operation_id="list_non_members",
        parameters=[ColleagueQuerySerializer],
        responses=create_page_schema(ColleagueSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        """The colleagues who can be added to the group."""
        employee = get_employee(request)
        search = parse_query(ColleagueQuerySerializer, request)["search"]
        channel = selectors.get_member_channel(employee=employee, channel_id=id)
        colleagues = search_colleagues(viewer=employee, search=search).exclude(
            memberships__channel=channel
        )
        return create_page_response(
            request, colleagues, ColleagueSerializer, ordering=("name", "id")
        )


class MessageListView(APIView):
    @extend_schema(
        operation_id="list_messages",
        parameters=[serializers.MessageQuerySerializer],
        responses=create_page_schema(serializers.MessageSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Up to 50 messages in ascending order: those after `after`, else the latest before `before`.

        `nextCursor` is the next value of `after` if that was given, and otherwise of `before`.
        """
        query = parse_query(serializers.MessageQuerySerializer, request)
        channel = selectors.get_member_channel(employee=get_employee(request), channel_id=id)
        messages, next_sequence = selectors.fetch_message_page(channel=channel, **query)
        results = serializers.MessageSerializer(messages, many=True).data
        next_cursor = None if next_sequence is None else str(next_sequence)
        return Response({"results": results, "next_cursor": next_cursor})


class MessageSendView(APIView):
    @extend_schema(
        operation_id="send_message",
        request=serializers.NewMessageSerializer,
        responses={200: serializers.MessageSerializer, 201: serializers.MessageSerializer},
    )
    def post(self, request: Request) -> Response:
        """The HTTP form of the socket event `message:send`."""
        message, is_created = message_services.send_message(
            sender=get_employee(request), **parse_body(serializers.NewMessageSerializer, request)
        )
        return Response(
            serializers.MessageSerializer(message).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class ChannelReadView(APIView):
    @extend_schema(
        operation_id="mark_channel_read",
        request=serializers.ReadPositionSerializer,
        responses=serializers.UnreadUpdateSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        employee = get_employee(request)
        fields = parse_body(serializers.ReadPositionSerializer, request)
        membership = message_services.mark_channel_read(employee=employee, channel_id=id, **fields)
        update = {
            "channel_id": id,
            "last_read_sequence": membership.last_read_sequence,
            "unread_count": membership.unread_count,
            "total_unread_count": selectors.count_unread_messages(employee=employee),
        }
        return Response(serializers.UnreadUpdateSerializer(update).data)
