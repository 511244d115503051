"""Employees who keep clocking, claiming and chatting, and repeat each write until it is answered."""

import threading
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from uuid import uuid4

import httpx
import socketio
from django.utils import timezone

from dev.deployment.phone import (
    AMOUNT_MINOR_UNITS,
    PRIVATE_TEXT,
    Payload,
    Phone,
    build_clock_event,
    build_message,
    create_pdf,
)
from dev.deployment.processes import wait_until

RECEIPT_BYTES = 20_000
ROUND_INTERVAL_SECONDS = 0.5


@dataclass
class Workload:
    """One employee's traffic, and the record of the writes that the server acknowledged."""

    phone: Phone
    manager: Phone
    admin: Phone
    channel_id: str
    category: str
    stop_event: threading.Event
    clock_event_ids: list[str] = field(default_factory=list)
    message_ids: list[str] = field(default_factory=list)
    claim_ids: list[str] = field(default_factory=list)
    receipts_by_url: dict[str, bytes] = field(default_factory=dict)
    failed_attempt_count: int = 0

    def retry_write(self, write: Callable[[], object]) -> None:
        """Repeat `write` after a network or server error. A refusal is raised."""

        def attempt_write() -> bool:
            try:
                write()
            except httpx.HTTPStatusError as error:
                if error.response.is_client_error:
                    raise
            except (httpx.TransportError, socketio.exceptions.SocketIOError):
                pass
            else:
                return True
            self.failed_attempt_count += 1
            return False

        wait_until(attempt_write, f"a write of {self.phone.email} is acknowledged")

    def post(self, phone: Phone, path: str, body: Payload) -> None:
        self.retry_write(lambda: phone.post(path, body))

    def change_claim_status(self, phone: Phone, path: str) -> None:
        failed_attempt_count = self.failed_attempt_count
        try:
            self.post(phone, path, {})
        except httpx.HTTPStatusError as error:
            # An attempt whose response was lost has already made the change.
            is_retry = self.failed_attempt_count > failed_attempt_count
            if not is_retry or error.response.status_code != HTTPStatus.CONFLICT:
                raise

    def record_clock_event(self) -> None:
        event = build_clock_event("out" if len(self.clock_event_ids) % 2 else "in")
        self.post(self.phone, "/clock-events", event)
        self.clock_event_ids.append(event["id"])

    def send_message(self) -> None:
        message = build_message(self.channel_id)
        self.retry_write(lambda: self.phone.send_message(message))
        self.message_ids.append(message["id"])

    def upload_receipt(self) -> None:
        content = create_pdf(RECEIPT_BYTES)
        self.receipts_by_url[self.phone.upload_file("receipt.pdf", content)] = content

    def complete_claim(self) -> None:
        self.retry_write(self.upload_receipt)
        claim_id = str(uuid4())
        claim = {
            "id": claim_id,
            "kind": "expense",
            "category": self.category,
            # An e-mail names its claim by the date, so each claim has its own.
            "date": (timezone.localdate() - timedelta(days=len(self.claim_ids) + 1)).isoformat(),
            "amount": {"minorUnits": AMOUNT_MINOR_UNITS, "currency": "MYR"},
            "description": PRIVATE_TEXT,
            "receiptUrls": [next(reversed(self.receipts_by_url))],
        }
        self.post(self.phone, "/claims", claim)
        self.change_claim_status(self.phone, f"/claims/{claim_id}/submit")
        self.change_claim_status(self.manager, f"/claims/{claim_id}/approve")
        self.change_claim_status(self.admin, f"/claims/{claim_id}/reimburse")
        self.claim_ids.append(claim_id)

    def run_rounds(self) -> None:
        while not self.stop_event.wait(ROUND_INTERVAL_SECONDS):
            self.record_clock_event()
            self.send_message()
            self.complete_claim()
