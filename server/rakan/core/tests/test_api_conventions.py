import pytest
from django.conf import settings
from django.utils.module_loading import import_string

pytestmark = pytest.mark.django_db


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_an_unknown_path_gets_a_json_error(anonymous_client):
    assert anonymous_client.get("/unknown").json() == {"code": "not_found", "detail": "Not found"}


def test_a_field_error_names_the_field_in_camel_case(anonymous_client):
    assert anonymous_client.post("/auth/refresh", {}).json()["fields"] == {
        "refreshToken": ["required"]
    }


@pytest.mark.parametrize("body", [b"{", b"[]", b"null", b"\xff", b"[" * 100_000])
def test_a_body_that_is_not_a_json_object_gets_400(anonymous_client, body):
    response = anonymous_client.post("/auth/login", body, content_type="application/json")

    assert response.status_code == 400


def test_an_oversized_json_body_gets_413(anonymous_client):
    response = anonymous_client.post("/auth/login", {"email": "a" * 3_000_000, "password": "b"})

    assert response.status_code == 413


@pytest.mark.parametrize("task_name", settings.CELERY_BEAT_SCHEDULE)
def test_each_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name
