from urllib.parse import quote
from uuid import UUID

from django.conf import settings
from django.db.models.fields.files import FieldFile
from django.http import FileResponse, HttpResponse
from django.http.response import HttpResponseBase
from django.utils.http import content_disposition_header

from rakan.accounts.models import Employee
from rakan.core.errors import NotFoundError
from rakan.media.access import can_read_file
from rakan.media.models import FileKind, MediaFile
from rakan.media.processing import BINARY_CONTENT_TYPE

STREAM_BLOCK_BYTES = 64 * 1024


def create_content_response(content: FieldFile, *, content_type: str) -> HttpResponseBase:
    if prefix := settings.MEDIA_ACCEL_REDIRECT_PREFIX:
        location = f"{prefix.rstrip('/')}/{quote(str(content.name))}"
        return HttpResponse(content_type=content_type, headers={"X-Accel-Redirect": location})
    response = FileResponse(content.open("rb"), content_type=content_type)
    response.block_size = STREAM_BLOCK_BYTES
    return response


def create_download_response(
    *, employee: Employee, file_id: UUID, is_thumbnail: bool
) -> HttpResponseBase:
    """Serve the file, or raise NotFoundError when it is missing or hidden from `employee`."""
    file = MediaFile.objects.filter(id=file_id).first()
    if file is None or not can_read_file(employee=employee, file=file):
        raise NotFoundError
    # A browser must never render an unchecked type, such as HTML or SVG, on the server's origin.
    is_attachment = file.kind == FileKind.OTHER
    if not is_thumbnail:
        content_type = BINARY_CONTENT_TYPE if is_attachment else file.content_type
        response = create_content_response(file.content, content_type=content_type)
    elif file.thumbnail:
        response = create_content_response(file.thumbnail, content_type="image/jpeg")
    else:
        raise NotFoundError
    response["Content-Disposition"] = str(content_disposition_header(is_attachment, file.name))
    # The app keeps its own cache, which it clears at sign-out; an HTTP cache would outlive that.
    response["Cache-Control"] = "private, no-store"
    return response
