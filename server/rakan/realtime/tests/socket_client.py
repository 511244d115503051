import asyncio
from functools import partial

import socketio

from rakan.realtime.emitting import get_publisher

TIMEOUT_SECONDS = 20
MARKER_EVENT = "test:marker"


class SocketClient:
    """A blocking Socket.IO client for one device session, which records events in arrival order.

    It wraps the asyncio client because the threaded one handles each event on its own thread.
    """

    def __init__(self, runner, device_session):
        self.runner = runner
        self.room = str(device_session.id)
        self.events = asyncio.Queue()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", self.record_event)
        for name in ("connect_error", "disconnect"):
            self.client.on(name, partial(self.record_event, name))

    def record_event(self, name, payload):
        self.events.put_nowait((name, payload))

    def connect(self, url, *, auth, headers=None):
        self.runner.run(
            self.client.connect(
                url,
                auth=auth,
                headers=headers or {},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
        )

    def disconnect(self):
        self.runner.run(self.client.disconnect())

    def call(self, event, payload):
        return self.runner.run(self.client.call(event, payload, timeout=TIMEOUT_SECONDS))

    def emit(self, event, payload, *, is_acknowledged=False):
        """Return once the packet is written. An acknowledgement is recorded as an event."""
        callback = partial(self.record_event, "acknowledgement") if is_acknowledged else None
        self.runner.run(self.client.emit(event, payload, callback=callback))
        self.runner.run(self.client.eio.queue.join())

    def receive_event(self):
        return self.runner.run(asyncio.wait_for(self.events.get(), TIMEOUT_SECONDS))

    def wait_for_event(self, expected_name):
        while True:
            name, payload = self.receive_event()
            if name == expected_name:
                return payload

    def drain_events(self):
        """Return every event published so far: Redis delivers a marker after all of them."""
        get_publisher().emit(MARKER_EVENT, {}, room=self.room)
        return list(iter(self.receive_event, (MARKER_EVENT, {})))

    def drain_message_texts(self):
        return [payload["text"] for name, payload in self.drain_events() if name == "message:new"]
