"""Reads a ZIP of payslip PDFs in memory, one PDF at a time."""

import zipfile
import zlib
from collections.abc import Iterator
from pathlib import PurePosixPath

from django.core.files import File
from django.core.files.base import ContentFile

from rakan.backoffice.imports.tables import MEGABYTE
from rakan.core.errors import InvalidInputError, TooLargeError
from rakan.media.models import FileKind
from rakan.media.processing import process_file

MAX_ARCHIVE_SIZE = 100 * MEGABYTE
MAX_UNPACKED_SIZE = 300 * MEGABYTE
MAX_PDF_SIZE = 5 * MEGABYTE
MAX_PDF_COUNT = 10_000
# zipfile unpacks these two in bounded chunks. It would unpack a bzip2 or LZMA block whole.
SUPPORTED_COMPRESSIONS = (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED)
ENCRYPTED_FLAG = 0x1


def get_file_name(member: zipfile.ZipInfo) -> str:
    return PurePosixPath(member.filename.replace("\\", "/")).name


def list_pdf_members(archive: zipfile.ZipFile) -> list[zipfile.ZipInfo]:
    # macOS adds a hidden "._name.pdf" of metadata beside each file.
    return [
        member
        for member in archive.infolist()
        if member.filename.lower().endswith(".pdf") and not get_file_name(member).startswith(".")
    ]


def require_size_limit(subject: str, size: int, limit: int) -> None:
    if size > limit:
        raise TooLargeError("file_too_large", f"{subject} more than {limit // MEGABYTE} MB")


def validate_members(members: list[zipfile.ZipInfo]) -> None:
    if not members:
        raise InvalidInputError("no_pdfs", "The ZIP holds no PDF")
    if len(members) > MAX_PDF_COUNT:
        raise TooLargeError("too_many_files", f"The ZIP holds more than {MAX_PDF_COUNT:,} PDFs")
    unpacked_size = sum(member.file_size for member in members)
    require_size_limit("The ZIP unpacks to", unpacked_size, MAX_UNPACKED_SIZE)
    for member in members:
        require_size_limit(f"{get_file_name(member)} is", member.file_size, MAX_PDF_SIZE)
        if member.flag_bits & ENCRYPTED_FLAG or member.compress_type not in SUPPORTED_COMPRESSIONS:
            raise InvalidInputError(
                "unsupported_archive",
                "The ZIP has a password or an unusual compression. Make an ordinary ZIP of the PDFs",
            )


def read_pdf(archive: zipfile.ZipFile, member: zipfile.ZipInfo) -> tuple[str, bytes]:
    name = get_file_name(member)
    with archive.open(member) as member_file:
        # The explicit size bounds the decompression when the ZIP understates it.
        content = member_file.read(MAX_PDF_SIZE + 1)
    try:
        is_pdf = process_file(ContentFile(content, name=name)).kind == FileKind.PDF
    except InvalidInputError:
        is_pdf = False
    if not is_pdf:
        raise InvalidInputError("file_damaged", f"{name} is damaged or is not a PDF")
    return name, content


def iterate_pdfs(file: "File[bytes]") -> Iterator[tuple[str, bytes]]:
    """Yield each PDF's file name and content. Every limit is checked before any is unpacked."""
    require_size_limit("The ZIP is", file.size, MAX_ARCHIVE_SIZE)
    try:
        with zipfile.ZipFile(file) as archive:
            members = list_pdf_members(archive)
            validate_members(members)
            for member in members:
                yield read_pdf(archive, member)
    except (zipfile.BadZipFile, zlib.error, EOFError, NotImplementedError, OSError, ValueError):
        raise InvalidInputError("unreadable_file", "The file is damaged or is not a ZIP") from None
