"""Sends socket events from any process. A socket is in the room of its device session."""

import json
from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db.models import TextField
from django.db.models.functions import Cast

from rakan.accounts.models import DeviceSession
from rakan.core.renderers import CamelCaseJSONRenderer


@cache
def get_publisher() -> socketio.RedisManager:
    timeouts = {
        "socket_connect_timeout": settings.REDIS_TIMEOUT_SECONDS,
        "socket_timeout": settings.REDIS_TIMEOUT_SECONDS,
    }
    return socketio.RedisManager(settings.REDIS_URL, write_only=True, redis_options=timeouts)


def encode_payload(payload: Mapping[str, Any]) -> Any:
    """Convert `payload` to the JSON values that an HTTP response would carry."""
    return json.loads(CamelCaseJSONRenderer().render(payload))


def emit_event(
    event: str, payload: Mapping[str, Any], *, employee_ids: Iterable[UUID] | None
) -> None:
    """Emit now to the live sessions of `employee_ids`, or of every employee when it is None."""
    sessions = DeviceSession.objects.filter_live()
    if employee_ids is not None:
        sessions = sessions.filter(employee_id__in=employee_ids)
    # PostgreSQL formats the ids, because a company-wide event has one for every phone.
    rooms = list(sessions.values_list(Cast("id", TextField()), flat=True))
    # python-socketio broadcasts to every client when the room list is empty.
    if rooms:
        get_publisher().emit(event, encode_payload(payload), room=rooms)
