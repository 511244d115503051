"""Fixture endpoints with which Playwright arranges and inspects data."""

import email
import email.policy
import json
from pathlib import Path

from django.apps import apps
from django.conf import settings
from django.core.management import call_command
from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from django.utils.module_loading import import_string
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

FLUSH_ATTEMPT_COUNT = 3


def list_email_paths() -> list[Path]:
    return sorted(Path(settings.EMAIL_FILE_PATH).glob("*.log"))


@csrf_exempt
@require_POST
def reset_database(request: HttpRequest) -> JsonResponse:
    for email_path in list_email_paths():
        email_path.unlink()
    for _ in range(FLUSH_ATTEMPT_COUNT):
        try:
            call_command("flush", interactive=False, verbosity=0)
        except OperationalError:
            # TRUNCATE can deadlock with a task that the previous test left running.
            continue
        return JsonResponse({})
    return JsonResponse({"detail": f"flush failed {FLUSH_ATTEMPT_COUNT} times"}, status=500)


@csrf_exempt
@require_POST
def seed_demo(request: HttpRequest) -> JsonResponse:
    call_command("seed_demo")
    return JsonResponse({})


@csrf_exempt
@require_POST
def create_record(request: HttpRequest, app_label: str, factory_name: str) -> JsonResponse:
    """Call the factory with the request body. `{"manager": {"id": …}}` names an existing row."""
    factory = import_string(f"rakan.{app_label}.tests.factories.{factory_name}")
    model = factory._meta.model
    fields = {field.name: field for field in model._meta.concrete_fields}
    attributes = json.loads(request.body)
    for name, value in attributes.items():
        if name in fields and value is not None:
            field = fields[name]
            attributes[name] = (
                field.related_model.objects.get(pk=value["id"])
                if field.is_relation
                else field.to_python(value)
            )
    record = factory(**attributes)
    row = model.objects.values().get(pk=record.pk)
    # A test passes the row to signIn(), which would type the hash as the password.
    row.pop("password", None)
    return JsonResponse(row)


def list_records(request: HttpRequest, app_label: str, model_name: str) -> JsonResponse:
    rows = apps.get_model(app_label, model_name).objects.filter(**request.GET.dict()).values()
    return JsonResponse(list(rows), safe=False)


def list_emails(request: HttpRequest) -> JsonResponse:
    messages = [
        email.message_from_bytes(email_path.read_bytes(), policy=email.policy.default)
        for email_path in list_email_paths()
    ]
    return JsonResponse(
        [
            {"to": message["To"], "subject": message["Subject"], "body": body.get_content()}
            for message in messages
            if message["To"] and (body := message.get_body(("plain",)))
        ],
        safe=False,
    )
