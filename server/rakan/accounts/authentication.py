from typing import cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from rakan.accounts.models import DeviceSession, Employee
from rakan.accounts.sessions import authenticate_access_token


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Employee, DeviceSession] | None:
        scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme != "Bearer":
            return None
        device_session = authenticate_access_token(token)
        return device_session.employee, device_session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceSessionScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceSessionAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_employee(request: Request) -> Employee:
    """Return the caller of a view that requires authentication."""
    return cast(Employee, request.user)


def get_device_session(request: Request) -> DeviceSession:
    return cast(DeviceSession, request.auth)
