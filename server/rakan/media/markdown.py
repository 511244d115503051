"""Markdown that admins write: its images and its plain text."""

import re
from collections.abc import Collection, Iterator
from uuid import UUID

from markdown_it import MarkdownIt
from markdown_it.token import Token

from rakan.accounts.models import Employee
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose, MediaFile

MEDIA_URL_PATTERN = re.compile(r"/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")


def create_parser() -> MarkdownIt:
    """Use the dialect of the app's parser: tables and strikethrough, no raw HTML."""
    return MarkdownIt("js-default", {"breaks": True})


def iterate_inline_tokens(text: str) -> Iterator[list[Token]]:
    """Yield the inline tokens of each paragraph, heading, table cell and code block."""
    for token in create_parser().parse(text):
        if token.content:
            yield token.children or [token]


def list_image_ids(text: str) -> list[UUID]:
    return [
        UUID(match[1])
        for tokens in iterate_inline_tokens(text)
        for token in tokens
        if token.type == "image" and (match := MEDIA_URL_PATTERN.fullmatch(str(token.attrs["src"])))
    ]


def attach_markdown_images(
    *, author: Employee, text: str, purpose: FilePurpose, current_images: Collection[MediaFile]
) -> list[MediaFile]:
    """Return the uploaded images that `text` shows. Errors are reported on `body_md`.

    An image must be `author`'s upload or one of the record's `current_images`, which lets an admin
    edit a text that another admin wrote.
    """
    image_ids = set(list_image_ids(text))
    kept_images = [image for image in current_images if image.id in image_ids]
    return kept_images + attach_files(
        uploader=author,
        file_ids=sorted(image_ids - {image.id for image in kept_images}),
        purpose=purpose,
        field_name="body_md",
        allowed_kinds=[FileKind.PHOTO, FileKind.GIF],
    )


def convert_to_plain_text(text: str) -> str:
    """Return the words of `text` on one line, without markup, link targets or images."""
    blocks = (
        "".join(
            " " if token.type.endswith("break") else token.content
            for token in tokens
            if token.type != "image"
        )
        for tokens in iterate_inline_tokens(text)
    )
    return " ".join(" ".join(blocks).split())
