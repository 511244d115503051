"""Device sessions and the tokens that name them."""

from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.contrib.auth import authenticate, user_logged_in
from django.http import HttpRequest
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from rakan.accounts.models import DeviceSession, Employee
from rakan.core.errors import UnauthorizedError

SESSION_CLAIM = "sid"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_session_expired_error() -> UnauthorizedError:
    return UnauthorizedError("session_expired", "The token is invalid or its session has ended")


def issue_tokens(device_session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[SESSION_CLAIM] = str(device_session.id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def compute_session_expiry() -> datetime:
    return timezone.now() + settings.SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"]


def create_device_session(*, employee: Employee) -> DeviceSession:
    return DeviceSession.objects.create(employee=employee, expires_at=compute_session_expiry())


def sign_in(request: HttpRequest, *, email: str, password: str) -> DeviceSession:
    employee = authenticate(request, username=email, password=password)
    if employee is None:
        raise UnauthorizedError("invalid_credentials", "Invalid credentials")
    # Resets the failure count of django-axes and sets last_login.
    user_logged_in.send(sender=Employee, request=request, user=employee)
    return create_device_session(employee=employee)


def decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]  # simplejwt annotates str as Token.
    except TokenError:
        raise create_session_expired_error() from None


def get_live_session(session_id: str) -> DeviceSession:
    try:
        return DeviceSession.objects.filter_live().select_related("employee").get(id=session_id)
    except DeviceSession.DoesNotExist:
        raise create_session_expired_error() from None


def authenticate_access_token(encoded_token: str) -> DeviceSession:
    return get_live_session(decode_token(AccessToken, encoded_token)[SESSION_CLAIM])


def refresh_tokens(*, refresh_token: str) -> TokenPair:
    """Extend the session. `refresh_token` stays valid, so a lost response signs nobody out."""
    device_session = get_live_session(decode_token(RefreshToken, refresh_token)[SESSION_CLAIM])
    DeviceSession.objects.filter(id=device_session.id).update(expires_at=compute_session_expiry())
    return issue_tokens(device_session)


def sign_out(*, device_session: DeviceSession) -> None:
    device_session.delete()


def revoke_device_sessions(*, employee: Employee) -> None:
    employee.device_sessions.all().delete()
