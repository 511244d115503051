from functools import cache
from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from drf_spectacular.utils import inline_serializer
from rest_framework import exceptions, serializers
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from rakan.core.errors import InvalidFieldsError
from rakan.core.serializers import Serializer

PAGE_SIZE = 20


class PageQuerySerializer(Serializer):
    cursor = serializers.CharField(required=False)


@cache
def create_page_schema(item_serializer_class: type[Serializer]) -> serializers.Serializer[Any]:
    """Describe `{results, nextCursor}` for `extend_schema(responses=…)`."""
    return inline_serializer(
        item_serializer_class.__name__.removesuffix("Serializer") + "Page",
        {
            "results": item_serializer_class(many=True),
            "next_cursor": serializers.CharField(allow_null=True),
        },
    )


def fetch_page(
    request: Request, queryset: QuerySet[Any, Any], *, ordering: tuple[str, ...]
) -> tuple[list[Any], str | None]:
    """Return the rows at the request's `cursor`, and the cursor of the following page."""
    paginator = CursorPagination()
    paginator.page_size = PAGE_SIZE
    paginator.ordering = ordering
    try:
        rows = paginator.paginate_queryset(queryset, request) or []
    except (exceptions.NotFound, ValidationError, ValueError):
        raise InvalidFieldsError(cursor="invalid") from None
    next_link = paginator.get_next_link()
    return rows, parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None


def create_page_response(
    request: Request,
    queryset: QuerySet[Any, Any],
    serializer_class: type[Serializer],
    *,
    ordering: tuple[str, ...] = ("-created_at",),
) -> Response:
    rows, next_cursor = fetch_page(request, queryset, ordering=ordering)
    results = serializer_class(rows, many=True).data
    return Response({"results": results, "next_cursor": next_cursor})
