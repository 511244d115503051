import logging

from django.core.files import File
from pypdf import PdfReader

logger = logging.getLogger(__name__)

MAX_INDEXED_PAGE_COUNT = 200


def extract_pdf_text(file: "File[bytes]") -> str:
    """Return the text of the first pages, or "" for a scanned, encrypted or malformed PDF."""
    file.seek(0)
    try:
        pages = PdfReader(file).pages[:MAX_INDEXED_PAGE_COUNT]
        text = " ".join(page.extract_text() for page in pages)
    # pypdf raises built-in exceptions of many types for a malformed file, which a phone's reader
    # may still display.
    except Exception:
        logger.warning("No text could be extracted from PDF %s", file.name)
        return ""
    # A broken font map yields lone surrogates, which PostgreSQL cannot store.
    return text.encode(errors="ignore").decode()
