"""Real Uvicorn processes on free loopback ports, attached to the caller's database."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from urllib.parse import urlsplit

import httpx
from django.db import connection

from config.settings.environment import SERVER_DIRECTORY

PUBLIC_URL = "https://rakan.example"
STARTUP_TIMEOUT_SECONDS = 120


def get_database_url() -> str:
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@contextmanager
def start_server() -> Iterator[str]:
    """Yield the server's URL. The port listens before Uvicorn starts, so early requests wait."""
    with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = ["--fd", str(listener.fileno()), "--log-level", "warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
            cwd=SERVER_DIRECTORY,
            pass_fds=[listener.fileno()],
            env={
                **os.environ,
                "DJANGO_SETTINGS_MODULE": "dev.live_server_settings",
                "DATABASE_URL": get_database_url(),
                "PUBLIC_URL": PUBLIC_URL,
            },
        )
    try:
        yield url
    finally:
        process.kill()
        process.wait()


@contextmanager
def start_servers(server_count: int) -> Iterator[list[str]]:
    with ExitStack() as stack:
        urls = [stack.enter_context(start_server()) for _ in range(server_count)]
        for url in urls:
            httpx.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield urls
