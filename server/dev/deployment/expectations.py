import json
from collections.abc import Iterable

from django.core.management import CommandError

from dev.deployment.installation import PASSWORD, Installation
from dev.deployment.phone import AMOUNT_MINOR_UNITS, LATITUDE, LONGITUDE, PRIVATE_TEXT

JSON_LOG_NAMES = ("nginx-access", "rakan-web", "rakan-worker", "rakan-scheduler")
# Celery's signal handler writes this without the logging module.
WORKER_SHUTDOWN_NOTICE = "\nworker: Warm shutdown (MainProcess)\n"
JWT_PREFIX = "eyJhbGci"


def expect_equal(description: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise CommandError(f"{description}: expected {expected!r}, got {actual!r}")


def verify_logs(installation: Installation, tokens: Iterable[str] = ()) -> None:
    """Rakan's and nginx's logs are JSON, and no log holds a value that the phones sent."""
    logs = installation.read_logs()
    for name in JSON_LOG_NAMES:
        for line in logs[name].replace(WORKER_SHUTDOWN_NOTICE, "").splitlines():
            expect_equal(f"First character of {line!r} in {name}", line[:1], "{")
            json.loads(line)
    private_values = [JWT_PREFIX, PASSWORD, PRIVATE_TEXT, str(LATITUDE), str(LONGITUDE), *tokens]
    # The leading space keeps a timestamp or an id with the same digits from matching.
    private_values += [f" {AMOUNT_MINOR_UNITS}", f"{AMOUNT_MINOR_UNITS / 100:,.2f}"]
    for name, text in logs.items():
        leaked_values = [value for value in private_values if value in text]
        expect_equal(f"Private values in {name}", leaked_values, [])
