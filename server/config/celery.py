import os
from typing import Any

import structlog
from celery import Celery, Task
from celery.signals import setup_logging
from django.dispatch import receiver
from django_structlog.celery.signals import bind_extra_task_metadata
from django_structlog.celery.steps import DjangoStructLogInitStep

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("rakan")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.steps["worker"].add(DjangoStructLogInitStep)
app.autodiscover_tasks()


@setup_logging.connect
def keep_django_logging(**kwargs: object) -> None:
    """Celery replaces the handlers of settings.LOGGING unless this signal has a receiver."""


@receiver(bind_extra_task_metadata)
def bind_task_name(*, task: "Task[Any, Any]", **kwargs: object) -> None:
    structlog.contextvars.bind_contextvars(task=task.name)
