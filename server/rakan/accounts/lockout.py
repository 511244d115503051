"""django-axes callbacks, shared by the app's sign-in and the back office's."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render

from rakan.core.error_handlers import is_page_request


def get_attempted_email(request: HttpRequest, credentials: dict[str, str] | None) -> str:
    # A failed attempt passes `username`; a successful one passes the model's USERNAME_FIELD.
    values = credentials or request.POST.dict()
    return str(values.get("username") or values.get("email") or "").strip().lower()


def render_lockout(request: HttpRequest, *args: object) -> HttpResponse:
    if is_page_request(request):
        return render(request, "accounts/lockout.html", status=HTTPStatus.TOO_MANY_REQUESTS)
    return JsonResponse(
        {"code": "too_many_attempts", "detail": "Too many failed sign-in attempts"},
        status=HTTPStatus.TOO_MANY_REQUESTS,
    )
