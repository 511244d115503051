"""One JSON object a line on standard error, with the id that nginx gave the request."""

import logging
from typing import Any

import structlog

from config.log_redaction import redact_exception, redact_urls
from config.settings.environment import env

LOG_LEVEL = env.str("LOG_LEVEL", default="INFO").upper()

DJANGO_STRUCTLOG_TRUST_UPSTREAM_REQUEST_ID = True
DJANGO_STRUCTLOG_CELERY_ENABLED = True
# nginx's line with the same request id has the address.
DJANGO_STRUCTLOG_IP_LOGGING_ENABLED = False
DJANGO_STRUCTLOG_REQUEST_STARTED_LOG_LEVEL = logging.DEBUG
DJANGO_STRUCTLOG_CELERY_TASK_START_LOG_LEVEL = logging.DEBUG
DJANGO_STRUCTLOG_STATUS_4XX_LOG_LEVEL = logging.INFO

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "structured": {
            "()": structlog.stdlib.ProcessorFormatter,
            "processors": [
                structlog.contextvars.merge_contextvars,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                redact_exception,
                redact_urls,
                structlog.processors.JSONRenderer(),
            ],
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "structured"}},
    # LOG_LEVEL does not apply to libraries: at INFO httpx logs URLs, which hold APNs device tokens.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "rakan": {"level": LOG_LEVEL},
        "django_structlog": {"level": LOG_LEVEL},
        # django-structlog already logs each failed request and task.
        "django.request": {"level": "CRITICAL"},
        "celery.app.trace": {"level": "CRITICAL"},
        # Naming these loggers replaces the plain-text handlers that their libraries would add.
        "django": {"level": "WARNING"},
        "uvicorn": {"level": "WARNING", "propagate": True},
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
    },
}

logging.captureWarnings(True)
structlog.configure(
    processors=[
        structlog.stdlib.filter_by_level,
        structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
    ],
    logger_factory=structlog.stdlib.LoggerFactory(),
    wrapper_class=structlog.stdlib.BoundLogger,
    cache_logger_on_first_use=True,
)
