"""Sends socket events after the commit. Delivery is best effort: the app refetches on reconnect."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from rakan.core.queue import enqueue_on_commit
from rakan.realtime.emitting import emit_event, encode_payload
from rakan.realtime.targets import TargetType
from rakan.realtime.tasks import broadcast_event


def publish_event(
    event: str, payload: Mapping[str, Any], *, employee_ids: Iterable[UUID] | None
) -> None:
    """`employee_ids=None` addresses everyone, through the worker: that cost grows with the company."""

    def emit_committed_event() -> None:
        emit_event(event, payload, employee_ids=employee_ids)

    if employee_ids is None:
        enqueue_on_commit(broadcast_event, event, encode_payload(payload))
    else:
        transaction.on_commit(emit_committed_event, robust=True)


def publish_record_change(
    *, target_type: TargetType, target_id: UUID | None, employee_ids: Iterable[UUID] | None
) -> None:
    payload = {"target_type": target_type, "target_id": target_id}
    publish_event("record:changed", payload, employee_ids=employee_ids)
