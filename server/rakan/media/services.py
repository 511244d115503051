import hashlib
from collections.abc import Iterable
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction

from rakan.accounts.models import Employee
from rakan.core.errors import InvalidFieldsError, TooLargeError
from rakan.media.models import FileKind, FilePurpose, MediaFile
from rakan.media.processing import process_file

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024


def create_file_too_large_error() -> TooLargeError:
    return TooLargeError("file_too_large", f"The file exceeds {MAX_FILE_MEGABYTES} MB")


def compute_sha256(file: "File[bytes]") -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    return digest.hexdigest()


def build_media_file(*, uploader: Employee, file: "File[bytes]") -> MediaFile:
    """Check and process `file`. Nothing is written until the result is saved."""
    if file.size > MAX_FILE_BYTES:
        raise create_file_too_large_error()
    processed_file = process_file(file)
    media_file = MediaFile(
        uploader=uploader,
        kind=processed_file.kind,
        name=processed_file.name,
        content_type=processed_file.content_type,
        size_bytes=processed_file.content.size,
        sha256=compute_sha256(file),
        width=processed_file.width,
        height=processed_file.height,
    )
    # The storage path holds no user input.
    media_file.content = File(processed_file.content, name=media_file.id.hex)
    if processed_file.thumbnail:
        media_file.thumbnail = ContentFile(processed_file.thumbnail, name=media_file.id.hex)
    return media_file


def store_file(*, uploader: Employee, file: "File[bytes]") -> MediaFile:
    """Only `uploader` can read the file until `attach_files` gives it a purpose."""
    media_file = build_media_file(uploader=uploader, file=file)
    media_file.save()
    return media_file


def store_pdf(*, uploader: Employee, file: "File[bytes]", purpose: FilePurpose) -> MediaFile:
    """Store the `pdf` field of a back-office form.

    Another type is refused before it is written, because a rollback would leave it in storage.
    """
    media_file = build_media_file(uploader=uploader, file=file)
    if media_file.kind != FileKind.PDF:
        raise InvalidFieldsError(pdf="file_type_not_allowed")
    media_file.purpose = purpose
    media_file.save()
    return media_file


def delete_files(*, file_ids: Iterable[UUID]) -> None:
    """Delete the rows now and their content after the commit. No record may still refer to them."""
    rows = MediaFile.objects.filter(id__in=file_ids)
    files = list(rows)
    rows.delete()

    def delete_contents() -> None:
        for file in files:
            file.content.delete(save=False)
            file.thumbnail.delete(save=False)

    transaction.on_commit(delete_contents, robust=True)
