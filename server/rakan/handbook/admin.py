from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from django.utils.html import format_html, format_html_join

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.core.admin import ModelAdmin
from rakan.core.admin_forms import style_widgets
from rakan.handbook.models import MAX_BODY_LENGTH, Document
from rakan.handbook.selectors import list_categories
from rakan.handbook.services import delete_document, save_document
from rakan.media.markdown_editor import MarkdownFormField
from rakan.media.services import MAX_FILE_MEGABYTES


class DocumentForm(forms.ModelForm[Document]):
    body_md = MarkdownFormField(label="Text", max_length=MAX_BODY_LENGTH, required=False)
    pdf = forms.FileField(
        label="Or a PDF",
        required=False,
        widget=forms.FileInput({"accept": ".pdf"}),
        help_text=f"Up to {MAX_FILE_MEGABYTES} MB. It replaces the current text or PDF.",
        error_messages={
            "text_and_pdf": "A document is a text or a PDF. Clear the text to use this PDF.",
            "file_type_not_allowed": "Choose a PDF file.",
        },
    )

    class Meta:
        model = Document
        fields = ("title", "category", "body_md")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        style_widgets(self)
        self.fields["body_md"].error_messages["required"] = "Write the text or choose a PDF."
        self.fields["category"].widget.attrs["list"] = "categories"
        self.fields["category"].help_text = format_html(
            'Pick one or type a new one.<datalist id="categories">{}</datalist>',
            format_html_join("", '<option value="{}"></option>', zip(list_categories())),
        )


@admin.register(Document)
class DocumentAdmin(ModelAdmin):
    form = DocumentForm
    list_display = ("title", "category", "get_format", "version", "updated_at")
    list_filter = ("category",)
    search_fields = ("title", "plain_text")
    search_help_text = "Title or text"
    readonly_fields = ("get_pdf_link", "version")

    def get_fields(self, request: HttpRequest, obj: Document | None = None) -> list[Any]:
        pdf_link = ["get_pdf_link"] if obj and obj.file_id else []
        return ["title", "category", *pdf_link, "body_md", "pdf", *(["version"] if obj else [])]

    @admin.display(description="Format")
    def get_format(self, document: Document) -> str:
        return "PDF" if document.file_id else "Text"

    @admin.display(description="Current PDF")
    def get_pdf_link(self, document: Document) -> str:
        file = document.file
        link = '<a class="rk-link" href="{}" target="_blank">{}</a>'
        return format_html(link, file.backoffice_url, file.name) if file else ""

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        document = save_document(
            actor=get_signed_in_admin(request),
            document_id=obj.id if change else None,
            title=obj.title,
            category=obj.category,
            body_md=obj.body_md,
            pdf_file=form.cleaned_data["pdf"],
        )
        # Django admin logs and redirects by the form's instance.
        obj.id = document.id

    def delete_model(self, request: HttpRequest, obj: Document) -> None:
        delete_document(actor=get_signed_in_admin(request), document_id=obj.id)
