from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_device_session, get_employee
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_body
from rakan.notifications.serializers import DeviceTokenSerializer, NotificationSerializer
from rakan.notifications.services import (
    mark_all_notifications_read,
    mark_notification_read,
    register_device_token,
)


class NotificationListView(APIView):
    @extend_schema(
        operation_id="list_notifications",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(NotificationSerializer),
    )
    def get(self, request: Request) -> Response:
        notifications = get_employee(request).notifications.all()
        return create_page_response(request, notifications, NotificationSerializer)


class NotificationReadView(APIView):
    @extend_schema(operation_id="mark_notification_read", request=None, responses={204: None})
    def post(self, request: Request, notification_id: UUID) -> Response:
        mark_notification_read(employee=get_employee(request), notification_id=notification_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationReadAllView(APIView):
    @extend_schema(operation_id="mark_all_notifications_read", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        mark_all_notifications_read(employee=get_employee(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceTokenView(APIView):
    @extend_schema(
        operation_id="register_device_token", request=DeviceTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        register_device_token(
            device_session=get_device_session(request), **parse_body(DeviceTokenSerializer, request)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
