"""Substring search, which needs no word boundaries (Chinese) and no stemming (Malay affixes)."""

import unicodedata

SNIPPET_LENGTH = 140
SNIPPET_LEADING_LENGTH = 30


def normalize_text(text: str) -> str:
    """Unify full-width and compatibility characters, and collapse white space."""
    return " ".join(unicodedata.normalize("NFKC", text).replace("\0", "").split())


def split_search_terms(search: str) -> list[str]:
    return normalize_text(search).lower().split()


def extract_snippet(text: str, terms: list[str]) -> str:
    """Return the part of `text` around the first of `terms` that occurs, or "" if none does."""
    lower_text = text.lower()
    match_indexes = [index for term in terms if (index := lower_text.find(term)) >= 0]
    if not match_indexes:
        return ""
    match_index = min(match_indexes)
    start_index = max(0, match_index - SNIPPET_LEADING_LENGTH)
    if start_index > 0 and (space_index := text.find(" ", start_index, match_index)) >= 0:
        start_index = space_index + 1
    end_index = start_index + SNIPPET_LENGTH
    prefix = "…" if start_index > 0 else ""
    suffix = "…" if end_index < len(text) else ""
    return prefix + text[start_index:end_index] + suffix
