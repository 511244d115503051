import json
import socket

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.utils import timezone

from rakan.notifications.push.sending import get_gateway
from rakan.notifications.tests.helpers import register_phone
from rakan.notifications.tests.mock_gateways import OAuthHandler, PushGatewayHandler, run_server


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@pytest.fixture(autouse=True)
def reset_gateways():
    yield
    get_gateway.cache_clear()


@pytest.fixture
def closed_port():
    """A loopback port that this test owns and on which nothing listens."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="session")
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def apns(settings, apns_key):
    with run_server(PushGatewayHandler) as server:
        settings.APNS_URL = server.url
        settings.APNS_KEY = encode_private_key(apns_key)
        settings.APNS_KEY_ID = "KEY1234567"
        settings.APNS_TEAM_ID = "TEAM123456"
        settings.APNS_BUNDLE_ID = "com.example.rakan"
        yield server


@pytest.fixture
def oauth_server():
    with run_server(OAuthHandler) as server:
        yield server


@pytest.fixture
def fcm(settings, oauth_server, service_account_key):
    with run_server(PushGatewayHandler) as server:
        settings.FCM_URL = server.url
        settings.FCM_SERVICE_ACCOUNT = json.dumps(
            {
                "project_id": "rakan-test",
                "client_email": "push@rakan-test.example",
                "private_key": encode_private_key(service_account_key),
                "token_uri": oauth_server.url,
            }
        )
        yield server


@pytest.fixture(params=["ios", "android"])
def platform(request):
    return request.param


@pytest.fixture
def gateway(request, platform, employee, time_machine):
    """The mock gateway of `platform`, on which `employee` has a phone. The clock is stopped."""
    time_machine.move_to(timezone.now(), tick=False)
    register_phone(employee, platform)
    return request.getfixturevalue("apns" if platform == "ios" else "fcm")
