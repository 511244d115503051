from typing import Any

from celery import shared_task

from rakan.realtime.emitting import emit_event

# After a worker outage, a backlog of old events would make every phone refetch once for each.
BROADCAST_EXPIRY_SECONDS = 60


@shared_task(expires=BROADCAST_EXPIRY_SECONDS)
def broadcast_event(event: str, payload: dict[str, Any]) -> None:
    emit_event(event, payload, employee_ids=None)
