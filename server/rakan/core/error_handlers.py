"""Renders every failure as `{code, detail, fields?}`."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from rest_framework import exceptions, status
from rest_framework.response import Response

from rakan.core.errors import DomainError, InvalidInputError, NotFoundError, TooLargeError

ErrorBody = dict[str, Any]


def flatten_error_codes(codes: object) -> list[str]:
    if isinstance(codes, dict):
        codes = list(codes.values())
    if isinstance(codes, list):
        return [code for item in codes for code in flatten_error_codes(item)]
    return [str(codes)]


def convert_validation_error(error: exceptions.ValidationError) -> InvalidInputError:
    codes = error.get_codes()
    codes_by_field = codes if isinstance(codes, dict) else {"non_field_errors": codes}
    fields = {str(name): flatten_error_codes(value) for name, value in codes_by_field.items()}
    return InvalidInputError("invalid", f"Invalid fields: {', '.join(fields)}", fields=fields)


def describe_error(error: Exception) -> tuple[int, ErrorBody] | None:
    """Return the status and body of a client error, or None for an unexpected exception."""
    if isinstance(error, exceptions.ValidationError):
        error = convert_validation_error(error)
    elif isinstance(error, Http404):
        error = NotFoundError()
    elif isinstance(error, RecursionError):
        error = InvalidInputError("parse_error", "The JSON is nested too deeply")
    elif isinstance(error, RequestDataTooBig):
        error = TooLargeError("request_too_large", str(error))

    if isinstance(error, DomainError):
        fields = {"fields": error.fields} if error.fields else {}
        return error.status, {"code": error.code, "detail": error.detail, **fields}
    if isinstance(error, exceptions.APIException):
        return error.status_code, {"code": error.get_codes(), "detail": str(error.detail)}
    return None


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    description = describe_error(error)
    if description is None:
        return None
    status_code, body = description
    headers = {"WWW-Authenticate": "Bearer"} if status_code == status.HTTP_401_UNAUTHORIZED else {}
    return Response(body, status=status_code, headers=headers)


def is_page_request(request: HttpRequest) -> bool:
    return "text/html" in request.headers.get("Accept", "")


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_page_request(request):
        return defaults.page_not_found(request, exception)
    return JsonResponse({"code": "not_found", "detail": "Not found"}, status=404)


def render_server_error(request: HttpRequest) -> HttpResponse:
    if is_page_request(request):
        return defaults.server_error(request)
    return JsonResponse({"code": "server_error", "detail": "Server error"}, status=500)
