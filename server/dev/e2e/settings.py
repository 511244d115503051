"""Settings of the server that Playwright drives: its own database and the fixture endpoints."""

from dev.settings import *

DEBUG = False
ROOT_URLCONF = "dev.e2e.urls"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

DATABASES["default"]["NAME"] += "_e2e"
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
MEDIA_ROOT = str(DATA_DIRECTORY / "e2e-media")

EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = DATA_DIRECTORY / "e2e-mail"
