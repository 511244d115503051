import json
from collections import namedtuple

import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from rakan.accounts.models import DeviceSession
from rakan.accounts.sessions import create_device_session, issue_tokens
from rakan.accounts.tests.factories import AdminFactory, EmployeeFactory, ManagerFactory
from rakan.realtime.emitting import get_publisher

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

EmittedEvent = namedtuple("EmittedEvent", ["name", "payload", "employee_ids"])


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def manager(db):
    return ManagerFactory(name="Daniel Tan")


@pytest.fixture
def employee(manager):
    return EmployeeFactory(name="Nur Aisyah Rahman", manager=manager)


@pytest.fixture
def colleague(manager):
    return EmployeeFactory(name="Lim Wei Jie", manager=manager)


@pytest.fixture
def hr_admin(db):
    return AdminFactory(name="Aina Yusof")


@pytest.fixture
def create_client(db):
    """Return a function that signs an employee in. Tokens last 1 hour: call it after time travel."""

    def create_signed_in_client(employee):
        tokens = issue_tokens(create_device_session(employee=employee))
        return APIClient(headers={"Authorization": f"Bearer {tokens.access_token}"})

    return create_signed_in_client


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def backoffice_client(client, hr_admin):
    client.force_login(hr_admin, backend="django.contrib.auth.backends.ModelBackend")
    return client


@pytest.fixture
def emitted_events(monkeypatch):
    """Record socket events. Only an employee who has a device session is addressed."""
    events = []

    def record_event(name, payload, room):
        sessions = DeviceSession.objects.filter(id__in=room)
        employee_ids = set(sessions.values_list("employee_id", flat=True))
        events.append(EmittedEvent(name, json.loads(json.dumps(payload)), employee_ids))

    monkeypatch.setattr(get_publisher(), "emit", record_event)
    return events
