from collections.abc import Iterable
from typing import cast
from uuid import UUID

from django.core.files import File
from django.http import Http404, HttpRequest
from django.http.response import HttpResponseBase
from django.views.decorators.clickjacking import xframe_options_sameorigin
from django.views.decorators.http import require_safe
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.models import Employee
from rakan.core.errors import NotFoundError
from rakan.core.serializers import Serializer, parse_body
from rakan.media.downloads import create_download_response
from rakan.media.processing import BINARY_CONTENT_TYPE
from rakan.media.serializers import MediaFileSerializer
from rakan.media.services import MAX_FILE_BYTES, create_file_too_large_error, store_file

MULTIPART_OVERHEAD_BYTES = 64 * 1024
BINARY_RESPONSES = {(status.HTTP_200_OK, BINARY_CONTENT_TYPE): OpenApiTypes.BINARY}


class UploadSerializer(Serializer):
    file = serializers.FileField(allow_empty_file=True)
    # React Native percent-encodes the file name of a multipart part, so the app sends it here.
    name = serializers.CharField(required=False, max_length=255)


class UploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="upload_file", request=UploadSerializer, responses={201: MediaFileSerializer}
    )
    def post(self, request: Request) -> Response:
        # Django does not limit the size of files, so this precedes reading the body.
        if int(request.META.get("CONTENT_LENGTH") or 0) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise create_file_too_large_error()
        body = parse_body(UploadSerializer, request)
        upload = File(body["file"], name=body.get("name"))
        file = store_file(uploader=get_employee(request), file=upload)
        return Response(MediaFileSerializer(file).data, status=status.HTTP_201_CREATED)


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """Image loaders send `Accept: image/*`, which the JSON renderer would answer with 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


class FileView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(operation_id="download_file", responses=BINARY_RESPONSES)
    def get(self, request: Request, file_id: UUID) -> HttpResponseBase:
        return create_download_response(
            employee=get_employee(request), file_id=file_id, is_thumbnail=False
        )


class ThumbnailView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(operation_id="download_thumbnail", responses=BINARY_RESPONSES)
    def get(self, request: Request, file_id: UUID) -> HttpResponseBase:
        return create_download_response(
            employee=get_employee(request), file_id=file_id, is_thumbnail=True
        )


@require_safe
@xframe_options_sameorigin
def serve_backoffice_file(
    request: HttpRequest, file_id: UUID, is_thumbnail: bool = False
) -> HttpResponseBase:
    """Serve a file to a back-office session, under the same access rules as the API."""
    try:
        return create_download_response(
            employee=cast(Employee, request.user), file_id=file_id, is_thumbnail=is_thumbnail
        )
    except NotFoundError:
        raise Http404 from None
