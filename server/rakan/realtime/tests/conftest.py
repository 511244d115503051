import asyncio

import pytest

from rakan.accounts.sessions import create_device_session, issue_tokens
from rakan.realtime.tests.live_servers import start_servers
from rakan.realtime.tests.socket_client import SocketClient


@pytest.fixture(scope="session")
def server_urls(django_db_setup):
    with start_servers(2) as urls:
        yield urls


@pytest.fixture
def create_socket(transactional_db):
    """Return a function that creates an unconnected client for a device session."""
    sockets = []
    with asyncio.Runner() as runner:

        def create_tracked_socket(device_session):
            sockets.append(SocketClient(runner, device_session))
            return sockets[-1]

        yield create_tracked_socket
        for socket in sockets:
            socket.disconnect()


@pytest.fixture
def connect_socket(server_urls, create_socket):
    """Return a function that signs an employee in and connects to one of the two servers."""

    def connect_employee(employee, *, server_index=0, headers=None):
        device_session = create_device_session(employee=employee)
        socket = create_socket(device_session)
        auth = {"token": issue_tokens(device_session).access_token}
        socket.connect(server_urls[server_index], auth=auth, headers=headers)
        return socket

    return connect_employee
