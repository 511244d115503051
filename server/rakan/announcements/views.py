from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.announcements.permissions import IsAdminOrReadOnly
from rakan.announcements.selectors import list_announcements
from rakan.announcements.serializers import (
    AnnouncementListItemSerializer,
    AnnouncementSerializer,
    NewAnnouncementSerializer,
)
from rakan.announcements.services import (
    delete_announcement,
    mark_announcement_read,
    post_announcement,
)
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_body


def create_announcement_response(
    request: Request, announcement_id: UUID, *, status_code: int = status.HTTP_200_OK
) -> Response:
    announcements = list_announcements(viewer=get_employee(request))
    announcement = get_object_or_404(announcements, id=announcement_id)
    return Response(AnnouncementSerializer(announcement).data, status=status_code)


class AnnouncementListView(APIView):
    permission_classes = (IsAdminOrReadOnly,)

    @extend_schema(
        operation_id="list_announcements",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(AnnouncementListItemSerializer),
    )
    def get(self, request: Request) -> Response:
        return create_page_response(
            request,
            list_announcements(viewer=get_employee(request)).defer("body_md"),
            AnnouncementListItemSerializer,
            ordering=("-published_at",),
        )

    @extend_schema(
        operation_id="post_announcement",
        request=NewAnnouncementSerializer,
        responses={200: AnnouncementSerializer, 201: AnnouncementSerializer},
    )
    def post(self, request: Request) -> Response:
        announcement, is_created = post_announcement(
            author=get_employee(request), **parse_body(NewAnnouncementSerializer, request)
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return create_announcement_response(request, announcement.id, status_code=status_code)


class AnnouncementView(APIView):
    permission_classes = (IsAdminOrReadOnly,)

    @extend_schema(operation_id="get_announcement", responses=AnnouncementSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return create_announcement_response(request, id)

    @extend_schema(operation_id="delete_announcement", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_announcement(actor=get_employee(request), announcement_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AnnouncementReadView(APIView):
    @extend_schema(operation_id="mark_announcement_read", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        mark_announcement_read(employee=get_employee(request), announcement_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
