"""Schemathesis sends generated valid and invalid requests to every operation of openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from rakan.accounts.sessions import create_device_session, issue_tokens

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# The record that replaces a generated path id, by the path's first segment, so that a view gets past its 404.
RECORDS_BY_SEGMENT = {
    "announcements": "announcement",
    "attendance-corrections": "correction",
    "channels": "channel",
    "claims": "claim",
    "clock-events": "clock_event",
    "comments": "comment",
    "documents": "document",
    "leave-requests": "leave",
    "notifications": "notification",
    "payslips": "payslip",
    "posts": "post",
}

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(settings.SERVER_DIRECTORY / "openapi.yaml", config=config)
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def keep_test_transaction():
    """Django would close the connection around each WSGI request, as its test client also prevents."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@schema.parametrize()
@hypothesis_settings(
    max_examples=12, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
def test_the_response_conforms_to_the_schema(case, company):
    record_name = RECORDS_BY_SEGMENT.get(case.path.split("/")[1])
    if record_name and case.path_parameters:
        case.path_parameters = dict.fromkeys(case.path_parameters, company.ids[record_name])

    for role in ("owner", "admin"):
        tokens = issue_tokens(create_device_session(employee=company.sessions[role].employee))
        case.call_and_validate(
            headers={"Authorization": f"Bearer {tokens.access_token}"}, checks=CHECKS
        )
