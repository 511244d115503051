from django.db.models import Q, QuerySet

from rakan.accounts.models import Employee
from rakan.handbook.models import Document
from rakan.handbook.search import extract_snippet, normalize_text, split_search_terms
from rakan.media.models import MediaFile


def list_documents(*, category: str = "") -> QuerySet[Document]:
    documents = Document.objects.defer("body_md", "plain_text")
    return documents.filter(category__iexact=category) if category else documents


def search_documents(*, search: str, category: str = "") -> list[tuple[Document, str]]:
    """Return the documents that contain every term, each with a snippet; title matches first."""
    terms = split_search_terms(search)
    documents = list_documents(category=category)
    if not terms:
        return [(document, "") for document in documents]
    for typed_term in search.split():
        # Only plain_text is stored normalized, so the other columns also match the typed form.
        term = normalize_text(typed_term)
        documents = documents.filter(
            Q(plain_text__icontains=term)
            | Q(title__icontains=term)
            | Q(title__icontains=typed_term)
            | Q(category__icontains=term)
            | Q(category__icontains=typed_term)
        )
    ranked_documents = sorted(
        documents.defer(None).defer("body_md"),
        key=lambda document: -sum(term in document.title.lower() for term in terms),
    )
    return [
        (document, extract_snippet(document.plain_text, terms)) for document in ranked_documents
    ]


def list_categories() -> list[str]:
    return list(Document.objects.order_by("category").values_list("category", flat=True).distinct())


def can_read_document_file(employee: Employee, file: MediaFile) -> bool:
    return file.pdf_documents.exists() or file.markdown_documents.exists()
