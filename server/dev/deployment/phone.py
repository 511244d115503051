"""An API and socket client that sends what the app sends."""

import os
from typing import Any
from uuid import uuid4

import socketio
from django.utils import timezone

from dev.deployment.installation import PASSWORD, Installation
from dev.deployment.processes import LOOPBACK_ADDRESS

SOCKET_TIMEOUT_SECONDS = 5
LATITUDE, LONGITUDE = 3.1578123, 101.7119456
AMOUNT_MINOR_UNITS = 987_653
PRIVATE_TEXT = "private-text-of-an-employee"

Payload = dict[str, Any]


def create_pdf(size: int) -> bytes:
    header, trailer = b"%PDF-1.4\n", b"\n%%EOF\n"
    return header + os.urandom(size - len(header) - len(trailer)) + trailer


def build_clock_event(clock_type: str) -> Payload:
    return {
        "id": str(uuid4()),
        "type": clock_type,
        "at": timezone.now().isoformat(),
        "lat": LATITUDE,
        "lng": LONGITUDE,
        "accuracyM": 10,
        "source": "online",
    }


def build_message(channel_id: str) -> Payload:
    return {"id": str(uuid4()), "channelId": channel_id, "text": PRIVATE_TEXT}


class Phone:
    def __init__(self, installation: Installation, email: str) -> None:
        self.email = email
        self.url = installation.proxy.url
        self.certificate_path = installation.proxy.certificate_path
        self.http = installation.create_client()
        self.tokens = self.post("/auth/login", {"email": email, "password": PASSWORD})
        self.http.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"
        self.employee_id: str = self.get("/me")["id"]
        self.socket: socketio.Client | None = None
        self.messages: list[Payload] = []
        self.notifications: list[Payload] = []

    def get(self, path: str) -> Any:
        return self.http.get(path).raise_for_status().json()

    def post(self, path: str, body: Payload) -> Any:
        return self.http.post(path, json=body).raise_for_status().json()

    def upload_file(self, name: str, content: bytes) -> str:
        response = self.http.post("/media", files={"file": (name, content)})
        return str(response.raise_for_status().json()["url"])

    def create_channel(self, colleague: "Phone") -> str:
        return str(self.post("/channels", {"memberIds": [colleague.employee_id]})["id"])

    def connect_socket(self) -> socketio.Client:
        """Return the open socket, or a new one. Like React Native, the client sends `Origin`."""
        if self.socket is None or not self.socket.connected:
            self.socket = socketio.Client(
                reconnection=False,
                handle_sigint=False,
                websocket_extra_options={
                    "sslopt": {"ca_certs": str(self.certificate_path)},
                    "http_no_proxy": [LOOPBACK_ADDRESS],
                },
            )
            self.socket.on("message:new", self.messages.append)
            self.socket.on("notification:new", self.notifications.append)
            self.socket.connect(
                self.url,
                auth={"token": self.tokens["accessToken"]},
                transports=["websocket"],
                wait_timeout=SOCKET_TIMEOUT_SECONDS,
            )
        return self.socket

    def send_message(self, message: Payload) -> None:
        reply = self.connect_socket().call("message:send", message, timeout=SOCKET_TIMEOUT_SECONDS)
        if "error" in reply:
            raise socketio.exceptions.SocketIOError(reply["error"])

    def close(self) -> None:
        self.http.close()
        if self.socket:
            self.socket.disconnect()
