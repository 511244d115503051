from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_admin
from rakan.core.errors import InvalidFieldsError
from rakan.handbook.models import Document
from rakan.handbook.pdf_text import extract_pdf_text
from rakan.handbook.search import normalize_text
from rakan.handbook.selectors import list_documents
from rakan.media.markdown import attach_markdown_images, convert_to_plain_text
from rakan.media.models import FilePurpose
from rakan.media.services import store_pdf
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType


def lock_document(document_id: UUID) -> Document:
    return get_object_or_404(Document.objects.select_for_update(), id=document_id)


def publish_change(document_id: UUID) -> None:
    publish_record_change(target_type=TargetType.DOCUMENT, target_id=document_id, employee_ids=None)


def resolve_category(category: str, *, document: Document) -> str:
    """Reuse another document's spelling of `category`, so that "leave" does not split "Leave"."""
    other_document = list_documents(category=category).exclude(id=document.id).first()
    return other_document.category if other_document else category


def get_versioned_values(document: Document) -> tuple[object, ...]:
    return document.title, document.category, document.body_md, document.file_id


def set_content(
    document: Document, *, actor: Employee, body_md: str, pdf_file: "File[bytes] | None"
) -> None:
    """A text replaces the document's PDF and a PDF its text. With neither, its PDF stays."""
    if body_md and pdf_file:
        raise InvalidFieldsError(pdf="text_and_pdf")
    if pdf_file:
        document.file = store_pdf(uploader=actor, file=pdf_file, purpose=FilePurpose.HANDBOOK)
        document.plain_text = normalize_text(extract_pdf_text(pdf_file))
    elif body_md:
        document.file = None
        document.plain_text = normalize_text(convert_to_plain_text(body_md))
    elif document.file_id is None:
        raise InvalidFieldsError(body_md="required")
    document.body_md = body_md


@transaction.atomic
def save_document(
    *,
    actor: Employee,
    title: str,
    category: str,
    body_md: str = "",
    pdf_file: "File[bytes] | None" = None,
    document_id: UUID | None = None,
) -> Document:
    """Create a document, or edit `document_id`. An edit that changes anything raises the version."""
    require_admin(actor)
    document = lock_document(document_id) if document_id else Document(version=0)
    previous_values = get_versioned_values(document)
    document.title = title
    document.category = resolve_category(category, document=document)
    set_content(document, actor=actor, body_md=body_md, pdf_file=pdf_file)
    if get_versioned_values(document) == previous_values:
        return document

    document.version += 1
    document.updated_at = timezone.now()
    document.save()
    document.images.set(
        attach_markdown_images(
            author=actor,
            text=body_md,
            purpose=FilePurpose.HANDBOOK,
            current_images=document.images.all(),
        )
    )
    publish_change(document.id)
    return document


@transaction.atomic
def delete_document(*, actor: Employee, document_id: UUID) -> None:
    require_admin(actor)
    lock_document(document_id).delete()
    publish_change(document_id)
