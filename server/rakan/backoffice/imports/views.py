"""Upload, preview, confirm. The preview page carries the table, so no upload is ever stored."""

from typing import Any

from django import forms
from django.conf import settings
from django.contrib import messages
from django.core import signing
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.backoffice.imports.importer import Importer, ImportReport
from rakan.backoffice.imports.registry import IMPORTER_CLASSES, IMPORTER_CLASSES_BY_KIND
from rakan.backoffice.imports.services import apply_import, preview_import, read_import_file
from rakan.backoffice.imports.tables import MAX_FILE_SIZE, MAX_ROW_COUNT, MEGABYTE, Table, TableRow
from rakan.backoffice.models import ImportRun
from rakan.core.admin import render_page
from rakan.core.admin_forms import PageForm, describe_domain_error
from rakan.core.errors import DomainError, InvalidInputError, TooLargeError
from rakan.core.spreadsheets import SpreadsheetFormat, create_spreadsheet_response

PREVIEW_ROW_COUNT = 200
RECENT_IMPORT_COUNT = 10
SIGNING_SALT = "rakan.imports"
# Leaves room for the form's other fields.
MAX_ENCODED_TABLE_SIZE = int(settings.DATA_UPLOAD_MAX_MEMORY_SIZE * 0.95)


class UploadForm(PageForm):
    file = forms.FileField(
        label="CSV or Excel file",
        help_text=f"Up to {MAX_FILE_SIZE // MEGABYTE} MB and {MAX_ROW_COUNT:,} rows. "
        "Nothing is saved until you confirm the preview.",
        max_length=255,
        widget=forms.FileInput({"accept": ".csv,.tsv,.txt,.xlsx", "data-max-size": MAX_FILE_SIZE}),
    )


def get_importer_class(kind: str) -> type[Importer]:
    if kind not in IMPORTER_CLASSES_BY_KIND:
        raise Http404
    return IMPORTER_CLASSES_BY_KIND[kind]


def encode_table(table: Table, file_name: str) -> str:
    encoded = signing.dumps([file_name, table.header, table.rows], salt=SIGNING_SALT, compress=True)
    if len(encoded) > MAX_ENCODED_TABLE_SIZE:
        raise TooLargeError("table_too_large", "The file holds too much text. Split it into parts")
    return encoded


def decode_table(encoded: str) -> tuple[Table, str]:
    try:
        file_name, header, rows = signing.loads(encoded, salt=SIGNING_SALT)
    except signing.BadSignature:
        raise InvalidInputError("invalid_preview", "Upload the file again") from None
    return Table(header, [TableRow(*row) for row in rows]), file_name


def build_preview_context(report: ImportReport, table: Table, file_name: str) -> dict[str, Any]:
    # Changes come first: they overwrite something, and new rows do not.
    changes = sorted(report.changes, key=lambda change: change.is_new)
    return {
        "report": report,
        "file_name": file_name,
        "shown_errors": report.errors[:PREVIEW_ROW_COUNT],
        "shown_changes": changes[:PREVIEW_ROW_COUNT],
        "encoded_table": "" if report.errors else encode_table(table, file_name),
    }


def render_import_page(
    request: HttpRequest, importer: Importer, form: UploadForm, **context: Any
) -> HttpResponse:
    has_preview = "report" in context and not context["report"].errors
    return render_page(
        request,
        "backoffice/imports/preview.html" if has_preview else "backoffice/imports/upload.html",
        title=f"Import {importer.title.lower()}",
        importer=importer,
        columns=importer.get_columns([]),
        form=form,
        **context,
    )


def confirm_import(request: HttpRequest, importer: Importer) -> HttpResponse:
    table, file_name = decode_table(request.POST["table"])
    report = apply_import(
        importer_class=type(importer),
        table=table,
        file_name=file_name,
        actor=get_signed_in_admin(request),
    )
    if report.errors:
        context = build_preview_context(report, table, file_name)
        return render_import_page(request, importer, UploadForm(), **context)
    messages.success(
        request,
        f"Imported {file_name}: {report.created_count:,} created, {report.changed_count:,} changed.",
    )
    return redirect(importer.result_url_name)


def show_import(request: HttpRequest, kind: str) -> HttpResponse:
    importer = get_importer_class(kind)()
    if "table" in request.POST:
        return confirm_import(request, importer)
    form = UploadForm(request.POST, request.FILES) if request.method == "POST" else UploadForm()
    context = {}
    if form.is_valid():
        file = form.cleaned_data["file"]
        try:
            table = read_import_file(importer=importer, file=file)
            report = preview_import(importer=importer, table=table)
            context = build_preview_context(report, table, file.name)
        except DomainError as error:
            form.add_error("file", describe_domain_error(error))
    return render_import_page(request, importer, form, **context)


def download_template(
    request: HttpRequest, kind: str, file_format: SpreadsheetFormat
) -> HttpResponseBase:
    columns = get_importer_class(kind)().get_columns([])
    return create_spreadsheet_response(
        file_stem=f"{kind}-template",
        file_format=file_format,
        header=[column.name for column in columns],
        rows=[[column.example for column in columns]],
    )


def list_imports(request: HttpRequest) -> HttpResponse:
    runs = ImportRun.objects.select_related("actor").order_by("-created_at")[:RECENT_IMPORT_COUNT]
    return render_page(
        request,
        "backoffice/imports/index.html",
        title="Import spreadsheets",
        # A template would instantiate a class that it is given.
        importers=[importer_class() for importer_class in IMPORTER_CLASSES],
        runs=[(run, IMPORTER_CLASSES_BY_KIND[run.kind].title) for run in runs],
    )
