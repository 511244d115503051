"""What the APNs and FCM senders have in common."""

import threading
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from http import HTTPStatus
from typing import Any, Protocol

import httpx

from rakan.notifications.models import Notification, NotificationKind

REQUEST_TIMEOUT_SECONDS = 5
# APNs treats frequent reconnection as an attack.
KEEPALIVE_SECONDS = 10 * 60
MAX_RETRY_AFTER = timedelta(hours=1)

# These lengths keep a payload within the 4,096 bytes that both gateways accept.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 400

thread_state = threading.local()


class PushOutcome(Enum):
    ACCEPTED = auto()
    UNREGISTERED = auto()
    # Not retried. The cause can be the server's configuration, so the token is kept.
    REJECTED = auto()
    RETRY = auto()


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    retry_after: timedelta = timedelta(0)


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    title: str
    body: str
    # A later push with the same key replaces this one on the phone.
    collapse_key: str
    data: dict[str, str]


class GatewayUnreachableError(Exception):
    pass


class PushGateway(Protocol):
    def send_message(self, message: PushMessage, *, token: str) -> PushResult: ...


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def create_push_message(notification: Notification) -> PushMessage:
    is_chat_message = notification.kind == NotificationKind.MESSAGE
    return PushMessage(
        title=truncate_text(notification.title, MAX_TITLE_LENGTH),
        body=truncate_text(notification.body, MAX_BODY_LENGTH),
        collapse_key=str((is_chat_message and notification.target_id) or notification.id),
        data={
            "id": str(notification.id),
            "targetType": notification.target_type,
            "targetId": str(notification.target_id or ""),
        },
    )


def get_http_client() -> httpx.Client:
    """Return this thread's client: concurrent requests must not share an HTTP/2 connection's state."""
    if not hasattr(thread_state, "client"):
        thread_state.client = httpx.Client(
            http1=False,
            http2=True,
            timeout=REQUEST_TIMEOUT_SECONDS,
            limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
        )
    client: httpx.Client = thread_state.client
    return client


def post_json(url: str, *, headers: dict[str, str], payload: dict[str, Any]) -> httpx.Response:
    client = get_http_client()
    try:
        # httpx finds that a gateway has closed an idle HTTP/2 connection only by using it. The
        # second request opens a new one, and the collapse key hides a duplicate.
        with suppress(httpx.ReadError, httpx.WriteError, httpx.ProtocolError):
            return client.post(url, headers=headers, json=payload)
        return client.post(url, headers=headers, json=payload)
    except httpx.RequestError as error:
        # The original message can contain the URL, and with it a device token.
        raise GatewayUnreachableError(type(error).__name__) from None


def parse_error_body(response: httpx.Response) -> dict[str, Any]:
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}


def classify_error_response(response: httpx.Response) -> PushResult:
    """Classify by the statuses that mean the same at both gateways."""
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        header = response.headers.get("Retry-After", "")
        seconds = min(float(header), MAX_RETRY_AFTER.total_seconds()) if header.isdecimal() else 0
        return PushResult(PushOutcome.RETRY, timedelta(seconds=seconds))
    return PushResult(PushOutcome.REJECTED)
