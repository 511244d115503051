import json
import re
from contextlib import contextmanager

import pytest
from django.db import transaction
from drf_spectacular.generators import SchemaGenerator
from rest_framework.test import APIClient

from rakan.accounts.sessions import issue_tokens
from rakan.media.models import FilePurpose
from rakan.realtime.server import event_handlers, run_event_handler
from tests.access_table import (
    FILE_STATUSES,
    HIDDEN_RECORDS,
    HTTP_CASES,
    PUBLIC_OPERATIONS,
    ROLES,
    SOCKET_CASES,
    Case,
)

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
OWNER_PRIVATE_TEXTS = ("+60123456789", "1987-03-19")


def fill_ids(text, company):
    return PLACEHOLDER_PATTERN.sub(lambda match: company.ids[match[1]], text)


def normalize_operation(request):
    return PLACEHOLDER_PATTERN.sub("{id}", request.partition("?")[0])


@contextmanager
def discard_writes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def send_request(case, company, role):
    method, path = fill_ids(case.request, company).split()
    client = APIClient()
    if role != "anonymous":
        access_token = issue_tokens(company.sessions[role]).access_token
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    body = fill_ids(json.dumps(case.body or {}), company)
    with discard_writes():
        return client.generic(method, path, body, content_type="application/json")


def assert_statuses(case, company):
    expected = {
        "anonymous": 401,
        "deactivated": 401,
        **dict(zip(ROLES, case.statuses, strict=True)),
    }

    assert {role: send_request(case, company, role).status_code for role in expected} == expected


def test_the_table_has_every_endpoint():
    paths = SchemaGenerator().get_schema(public=True)["paths"]
    operations = {
        normalize_operation(f"{method.upper()} {path}") for path in paths for method in paths[path]
    }

    assert {
        normalize_operation(case.request) for case in HTTP_CASES
    } == operations - PUBLIC_OPERATIONS


def test_the_table_has_every_file_purpose():
    assert set(FILE_STATUSES) == set(FilePurpose)


def test_the_table_has_every_socket_event():
    assert set(SOCKET_CASES) == set(event_handlers)


@pytest.mark.parametrize("case", HTTP_CASES, ids=lambda case: case.request)
def test_endpoint_access(case, company):
    assert_statuses(case, company)


@pytest.mark.parametrize("purpose", FILE_STATUSES)
def test_file_access(purpose, company):
    assert_statuses(Case(f"GET {company.files[purpose].url}", FILE_STATUSES[purpose]), company)


@pytest.mark.parametrize("event", SOCKET_CASES)
def test_socket_event_access(event, company):
    payload_template, error_codes = SOCKET_CASES[event]
    payload = json.loads(fill_ids(json.dumps(payload_template), company))
    expected = {"deactivated": "session_expired", **dict(zip(ROLES, error_codes, strict=True))}

    def get_error_code(role):
        with discard_writes():
            session_id = str(company.sessions[role].id)
            return (
                run_event_handler(event, session_id=session_id, payload=payload)
                .get("error", {})
                .get("code")
            )

    assert {role: get_error_code(role) for role in expected} == expected


@pytest.mark.parametrize("role", ROLES)
def test_no_read_reveals_a_hidden_record(role, company):
    hidden_texts = [company.ids[name] for name in HIDDEN_RECORDS[role]]
    if role != "owner":
        hidden_texts.extend(OWNER_PRIVATE_TEXTS)
    responses = {
        case.request: send_request(case, company, role)
        for case in HTTP_CASES
        if case.request.startswith("GET")
    }

    leaks = [
        (request, text)
        for request, response in responses.items()
        for text in hidden_texts
        if not response.streaming and text in response.text
    ]

    assert leaks == []
