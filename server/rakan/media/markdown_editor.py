"""The back office's Markdown widget, with a live preview and image upload."""

from collections.abc import Sequence
from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.http import require_POST
from markdown_it.renderer import RendererHTML
from markdown_it.token import Token
from unfold.widgets import UnfoldAdminTextareaWidget

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.core.errors import DomainError
from rakan.media.markdown import MEDIA_URL_PATTERN, create_parser
from rakan.media.models import FileKind
from rakan.media.services import store_file

NOT_AN_IMAGE_MESSAGE = "Choose a JPEG, PNG or GIF picture."
IMAGE_ERROR_MESSAGES = {
    "file_not_found": "A picture in the text no longer exists. Add it again with “Add picture”.",
    "file_type_not_allowed": "A picture in the text points to a file that is not a picture.",
}


class MarkdownWidget(UnfoldAdminTextareaWidget):
    template_name = "media/markdown_widget.html"

    class Media:
        css = {"all": ["rakan/markdown-editor.css"]}  # noqa: RUF012 - Django's Media API.
        js = ("rakan/markdown-editor.js",)


class MarkdownFormField(forms.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            widget=MarkdownWidget({"rows": 18}),
            error_messages=IMAGE_ERROR_MESSAGES,
            help_text="# Heading, **bold**, - list item, [link](https://…). "
            "Links open only https, mailto and tel addresses.",
            **kwargs,
        )

    def to_python(self, value: object) -> str:
        # Browsers submit CRLF, which would make an unchanged text look edited.
        return (super().to_python(value) or "").replace("\r\n", "\n")


def render_image(renderer: RendererHTML, tokens: Sequence[Token], index: int, *args: Any) -> str:
    source = str(tokens[index].attrs["src"])
    if MEDIA_URL_PATTERN.fullmatch(source):
        tokens[index].attrSet("src", f"/admin{source}")
    return renderer.image(tokens, index, *args)


@require_POST
def render_preview(request: HttpRequest) -> HttpResponse:
    parser = create_parser()
    parser.add_render_rule("image", render_image)
    return HttpResponse(parser.render(request.POST.get("text", "")))


@require_POST
def upload_image(request: HttpRequest) -> JsonResponse:
    if (upload := request.FILES.get("file")) is None:
        return JsonResponse({"error": NOT_AN_IMAGE_MESSAGE}, status=400)
    try:
        file = store_file(uploader=get_signed_in_admin(request), file=upload)
    except DomainError as error:
        return JsonResponse({"error": error.detail}, status=error.status)
    if file.kind not in (FileKind.PHOTO, FileKind.GIF):
        return JsonResponse({"error": NOT_AN_IMAGE_MESSAGE}, status=400)
    return JsonResponse({"url": file.url})
