import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", *args: object) -> None:
    """Enqueue `task` after the commit. An unreachable broker does not fail the request.

    Work that must not be lost is also recorded in PostgreSQL, where a periodic task finds it.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.warning("Broker unreachable; task %s was not enqueued", task.name)

    transaction.on_commit(enqueue_task)
