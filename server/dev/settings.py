"""Development settings: local defaults, plain HTTP and e-mail on the console."""

import os
from pathlib import Path

import structlog

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / ".data"

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-that-is-never-deployed")
os.environ.setdefault("DATABASE_URL", "postgres:///rakan")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{os.environ.get('API_PORT', '8000')}")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("EMAIL_FROM", "Rakan <hr@serimaju.example>")
os.environ.setdefault("MEDIA_ROOT", str(DATA_DIRECTORY / "media"))

from config.settings import *

DEBUG = True
ALLOWED_HOSTS = ["*"]
SOCKET_ALLOWED_ORIGINS = "*"
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview runs on another port than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

# Readable logs with whole exception messages, and no line for a request that succeeds.
LOGGING["formatters"]["structured"]["processors"] = [
    structlog.stdlib.add_log_level,
    structlog.stdlib.ProcessorFormatter.remove_processors_meta,
    structlog.dev.ConsoleRenderer(colors=False, exception_formatter=structlog.dev.plain_traceback),
]
LOGGING["loggers"]["django_structlog"]["level"] = "WARNING"

STATIC_ROOT = ""
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

# Servers on different databases share one Redis without consuming each other's tasks.
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
