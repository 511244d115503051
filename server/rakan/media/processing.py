"""Detects an upload's type from its content and produces the file to store.

An upload can be 25 MB, so nothing here reads all of it into memory.
"""

import mimetypes
from dataclasses import dataclass
from pathlib import PurePosixPath

from django.core.files import File
from django.core.files.base import ContentFile

from rakan.core.errors import InvalidInputError
from rakan.media.images import (
    DecodedImage,
    create_damaged_file_error,
    decode_image,
    encode_jpeg,
    encode_thumbnail,
)
from rakan.media.models import FileKind

BINARY_CONTENT_TYPE = "application/octet-stream"
MAX_STEM_LENGTH = 120
MAX_EXTENSION_LENGTH = 16

# A file with one of these extensions must decode as an image or be a PDF. HEIC is listed because
# it cannot be decoded here, and storing it as a download would keep its GPS data.
VIEWABLE_EXTENSIONS = {".jpg", ".jpeg", ".png", ".gif", ".webp", ".avif", ".heic", ".heif", ".pdf"}

PDF_SIGNATURE = b"%PDF-"
PDF_TRAILER = b"%%EOF"
# PDF readers look for the signature and the trailer within this many bytes of each end.
PDF_MARKER_RANGE_BYTES = 1024
GIF_TRAILER = b";"
PADDING_BYTES = b"\0 \r\n"
MAX_PADDING_BYTES = 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class ProcessedFile:
    kind: FileKind
    name: str
    content_type: str
    content: "File[bytes]"
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None


def split_file_name(name: str) -> tuple[str, str]:
    """Return the stem and lower-case extension, without directories or control characters."""
    path = PurePosixPath("".join(filter(str.isprintable, name)).replace("\\", "/"))
    return path.stem.strip()[:MAX_STEM_LENGTH] or "file", path.suffix.lower()[:MAX_EXTENSION_LENGTH]


def read_unpadded_end(file: "File[bytes]") -> bytes:
    file.seek(max(0, file.size - MAX_PADDING_BYTES))
    return bytes(file.read()).rstrip(PADDING_BYTES)


def process_image(image: DecodedImage, *, content: "File[bytes]", stem: str) -> ProcessedFile:
    if image.is_gif and not read_unpadded_end(content).endswith(GIF_TRAILER):
        raise create_damaged_file_error()
    return ProcessedFile(
        kind=FileKind.GIF if image.is_gif else FileKind.PHOTO,
        name=f"{stem}.gif" if image.is_gif else f"{stem}.jpg",
        content_type="image/gif" if image.is_gif else "image/jpeg",
        content=content if image.is_gif else ContentFile(encode_jpeg(image.bitmap)),
        thumbnail=encode_thumbnail(image.bitmap),
        width=image.bitmap.width,
        height=image.bitmap.height,
    )


def is_pdf(content: "File[bytes]", *, extension: str) -> bool:
    content.seek(0)
    start: bytes = content.read(PDF_MARKER_RANGE_BYTES)
    # An archive that holds a PDF can also have the signature near its start.
    return start.startswith(PDF_SIGNATURE) or (extension == ".pdf" and PDF_SIGNATURE in start)


def process_pdf(content: "File[bytes]", *, stem: str) -> ProcessedFile:
    if PDF_TRAILER not in read_unpadded_end(content)[-PDF_MARKER_RANGE_BYTES:]:
        raise create_damaged_file_error()
    return ProcessedFile(
        kind=FileKind.PDF, name=f"{stem}.pdf", content_type="application/pdf", content=content
    )


def process_file(content: "File[bytes]") -> ProcessedFile:
    if not content.size:
        raise InvalidInputError("file_empty", "The file is empty")
    stem, extension = split_file_name(content.name or "")
    if image := decode_image(content):
        return process_image(image, content=content, stem=stem)
    if is_pdf(content, extension=extension):
        return process_pdf(content, stem=stem)
    if extension in VIEWABLE_EXTENSIONS:
        raise InvalidInputError(
            "file_type_mismatch",
            f"The file is named {extension} but is not a readable image or PDF",
        )
    return ProcessedFile(
        kind=FileKind.OTHER,
        name=stem + extension,
        content_type=mimetypes.types_map.get(extension, BINARY_CONTENT_TYPE),
        content=content,
    )
