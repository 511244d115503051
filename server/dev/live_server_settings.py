"""Settings of the Uvicorn processes that the socket tests and the chat benchmark start."""

from dev.settings import *

DEBUG = False
SOCKET_ALLOWED_ORIGINS = [PUBLIC_URL]

# No worker serves these processes, so their tasks must not collect in Redis.
CELERY_BROKER_URL = "memory://localhost/"
