from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "EMAIL_FROM",
    "MEDIA_ROOT",
)

env = environ.FileAwareEnv()

# django-environ would name one missing variable at a time, and would accept an empty one.
if missing_names := [name for name in REQUIRED_VARIABLES if not env.str(name, default="").strip()]:
    raise ImproperlyConfigured(
        f"Missing or empty environment variables: {', '.join(missing_names)}."
        " See docs/deployment.md."
    )
