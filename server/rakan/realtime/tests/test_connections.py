from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken
from socketio.exceptions import ConnectionError as SocketConnectionError

from rakan.accounts.sessions import create_device_session, issue_tokens, revoke_device_sessions
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.realtime.emitting import emit_event
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType
from rakan.realtime.tests.live_servers import PUBLIC_URL

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def device_session(employee):
    return create_device_session(employee=employee)


@pytest.fixture
def get_refusal_code(server_urls, create_socket, device_session):
    def connect_and_get_code(auth):
        socket = create_socket(device_session)
        with pytest.raises(SocketConnectionError):
            socket.connect(server_urls[0], auth=auth)
        return socket.wait_for_event("connect_error")["message"]

    return connect_and_get_code


def create_access_token(device_session, *, lifetime_seconds):
    token = AccessToken(issue_tokens(device_session).access_token)
    token.set_exp(lifetime=timedelta(seconds=lifetime_seconds))
    return str(token)


@pytest.mark.parametrize(
    "auth",
    [None, "token", {}, {"token": None}, {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}],
)
def test_refuses_a_missing_or_malformed_token(get_refusal_code, auth):
    assert get_refusal_code(auth) == "session_expired"


def test_refuses_an_expired_token(get_refusal_code, device_session):
    token = create_access_token(device_session, lifetime_seconds=-1)

    assert get_refusal_code({"token": token}) == "session_expired"


def test_refuses_a_refresh_token(get_refusal_code, device_session):
    token = issue_tokens(device_session).refresh_token

    assert get_refusal_code({"token": token}) == "session_expired"


def test_refuses_the_token_of_a_revoked_session(get_refusal_code, device_session, employee):
    token = issue_tokens(device_session).access_token
    revoke_device_sessions(employee=employee)

    assert get_refusal_code({"token": token}) == "session_expired"


def test_refuses_an_employee_with_a_one_time_password(get_refusal_code):
    device_session = create_device_session(employee=EmployeeFactory(must_change_password=True))

    code = get_refusal_code({"token": issue_tokens(device_session).access_token})

    assert code == "password_change_required"


def test_answers_server_error_when_authentication_fails_unexpectedly(get_refusal_code):
    token_without_session_claim = str(AccessToken())

    assert get_refusal_code({"token": token_without_session_claim}) == "server_error"


def test_disconnects_when_the_token_expires(server_urls, create_socket, device_session):
    socket = create_socket(device_session)
    token = create_access_token(device_session, lifetime_seconds=3)

    socket.connect(server_urls[0], auth={"token": token})

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_accepts_the_public_origin_that_react_native_sends(connect_socket, employee):
    socket = connect_socket(employee, headers={"Origin": PUBLIC_URL})

    assert socket.client.connected


def test_refuses_a_foreign_origin(connect_socket, employee):
    with pytest.raises(SocketConnectionError):
        connect_socket(employee, headers={"Origin": "https://other.example"})


def test_delivers_an_event_to_every_device_on_both_servers(connect_socket, employee):
    sockets = [connect_socket(employee, server_index=index) for index in (0, 1)]

    publish_record_change(target_type=TargetType.SHIFT, target_id=None, employee_ids=[employee.id])

    expected_events = [("record:changed", {"targetType": "shift", "targetId": None})]
    assert [socket.drain_events() for socket in sockets] == [expected_events, expected_events]


def test_delivers_a_company_wide_event_to_every_employee(connect_socket, employee, colleague):
    sockets = [connect_socket(employee), connect_socket(colleague, server_index=1)]

    publish_record_change(target_type=TargetType.POST, target_id=None, employee_ids=None)

    expected_events = [("record:changed", {"targetType": "post", "targetId": None})]
    assert [socket.drain_events() for socket in sockets] == [expected_events, expected_events]


def test_delivers_nothing_when_no_recipient_has_a_session(connect_socket, employee, colleague):
    socket = connect_socket(employee)

    emit_event("record:changed", {}, employee_ids=[colleague.id])

    assert socket.drain_events() == []


def test_delivers_nothing_to_the_open_socket_of_a_revoked_session(connect_socket, employee):
    socket = connect_socket(employee)
    revoke_device_sessions(employee=employee)

    publish_record_change(target_type=TargetType.POST, target_id=None, employee_ids=None)

    assert socket.drain_events() == []


def test_refuses_an_event_from_a_revoked_session(connect_socket, employee, colleague):
    socket = connect_socket(employee)
    revoke_device_sessions(employee=employee)

    acknowledgement = socket.call("channel:create", {"memberIds": [str(colleague.id)]})

    assert acknowledgement["error"]["code"] == "session_expired"
