"""The Socket.IO server: authenticates connections and runs the features' event handlers."""

import asyncio
import logging
import time
from collections.abc import Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

import socketio
from django.conf import settings
from django.db import close_old_connections
from djangorestframework_camel_case.util import underscoreize
from rest_framework_simplejwt.tokens import AccessToken, Token

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_own_password
from rakan.accounts.sessions import (
    SESSION_CLAIM,
    create_session_expired_error,
    decode_token,
    get_live_session,
)
from rakan.core.error_handlers import describe_error
from rakan.core.errors import DomainError
from rakan.realtime.emitting import encode_payload

logger = logging.getLogger(__name__)

Result = TypeVar("Result")
EventHandler = Callable[[Employee, object], Mapping[str, Any]]

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=socketio.AsyncRedisManager(settings.REDIS_URL),
    cors_allowed_origins=settings.SOCKET_ALLOWED_ORIGINS,
    transports=["websocket"],
    # Handles one client's events in the order in which they were sent.
    async_handlers=False,
)
database_executor = ThreadPoolExecutor(settings.REQUEST_THREAD_COUNT, "socket")
event_handlers: dict[str, EventHandler] = {}
expiry_timers: dict[str, asyncio.TimerHandle] = {}


async def run_with_database(function: Callable[[], Result]) -> Result:
    def run_and_release_connection() -> Result:
        try:
            return function()
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(
        database_executor, run_and_release_connection
    )


def get_session_employee(session_id: str) -> Employee:
    employee = get_live_session(session_id).employee
    require_own_password(employee)
    return employee


def authenticate_handshake(auth: object) -> Token:
    encoded_token = auth.get("token") if isinstance(auth, dict) else None
    # PyJWT raises UnicodeEncodeError, not a token error, for a lone surrogate.
    if not isinstance(encoded_token, str) or not encoded_token.isascii():
        raise create_session_expired_error()
    token = decode_token(AccessToken, encoded_token)
    get_session_employee(token[SESSION_CLAIM])
    return token


async def handle_connect(sid: str, environ: object, auth: object = None) -> None:
    try:
        token = await run_with_database(lambda: authenticate_handshake(auth))
    except DomainError as error:
        raise socketio.exceptions.ConnectionRefusedError(error.code) from None
    except Exception:
        # python-socketio would leave the handshake unanswered, and the client would never retry.
        logger.exception("Socket authentication failed")
        raise socketio.exceptions.ConnectionRefusedError("server_error") from None
    session_id = token[SESSION_CLAIM]
    await socket_server.save_session(sid, {"session_id": session_id})
    await socket_server.enter_room(sid, session_id)
    expiry_timers[sid] = asyncio.get_running_loop().call_later(
        token["exp"] - time.time(),
        socket_server.start_background_task,
        socket_server.disconnect,
        sid,
    )


async def handle_disconnect(sid: str, reason: str) -> None:
    if expiry_timer := expiry_timers.pop(sid, None):
        expiry_timer.cancel()


def run_event_handler(event: str, *, session_id: str, payload: object) -> Mapping[str, Any]:
    """Return the acknowledgement of `event`. The session is checked again for each event."""
    try:
        return event_handlers[event](get_session_employee(session_id), underscoreize(payload))
    except Exception as error:
        if description := describe_error(error):
            return {"error": description[1]}
        logger.exception("Handler of socket event %s failed", event)
        return {"error": {"code": "server_error", "detail": "Server error"}}


def register_event_handler(event: str, handler: EventHandler) -> None:
    """Run `handler(employee, snake_case_payload)` for `event` and acknowledge with its result."""

    async def handle_event(sid: str, payload: object = None, *extra_arguments: object) -> Any:
        session_id = (await socket_server.get_session(sid))["session_id"]
        acknowledgement = await run_with_database(
            lambda: run_event_handler(event, session_id=session_id, payload=payload)
        )
        return encode_payload(acknowledgement)

    event_handlers[event] = handler
    socket_server.on(event, handle_event)


socket_server.on("connect", handle_connect)
socket_server.on("disconnect", handle_disconnect)
