"""Loopback stand-ins for APNs, FCM and Google's OAuth endpoint."""

import json
import socket
import threading
from collections import deque, namedtuple
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

GatewayRequest = namedtuple("GatewayRequest", ["headers", "content"])


class LoopbackServer(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 32

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests = []
        self.responses = deque()
        self.connections = []

    def close_connections(self):
        for connection in self.connections:
            connection.shutdown(socket.SHUT_RDWR)

    def queue_response(self, status, body=None, headers=()):
        """Requests beyond the queued responses get 200."""
        self.responses.append((status, json.dumps(body).encode() if body else b"", list(headers)))


class PushGatewayHandler(BaseRequestHandler):
    """Speaks only HTTP/2, as APNs does."""

    def handle(self):
        self.server.connections.append(self.request)
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        with suppress(ConnectionError):
            while data := self.request.recv(65535):
                for event in connection.receive_data(data):
                    self.handle_event(connection, event)
                self.request.sendall(connection.data_to_send())

    def handle_event(self, connection, event):
        if isinstance(event, RequestReceived):
            self.headers, self.content = dict(event.headers), b""
        elif isinstance(event, DataReceived):
            self.content += event.data
            connection.acknowledge_received_data(event.flow_controlled_length, event.stream_id)
        elif isinstance(event, StreamEnded):
            self.server.requests.append(GatewayRequest(self.headers, self.content))
            responses = self.server.responses
            status, content, headers = responses.popleft() if responses else (200, b"", [])
            connection.send_headers(event.stream_id, [(":status", str(status)), *headers])
            connection.send_data(event.stream_id, content, end_stream=True)


class OAuthHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.requests.append(self.rfile.read(int(self.headers["Content-Length"])))
        token = {"access_token": f"access-{len(self.server.requests)}", "expires_in": 3600}
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps(token).encode())

    def log_message(self, *arguments):
        pass


@contextmanager
def run_server(handler_class):
    with LoopbackServer(handler_class) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()
