"""config.settings as an operator runs it: in a new process, with only these variables."""

import json
import re
import secrets
import subprocess
import sys

import pytest

from config.settings.environment import REQUIRED_VARIABLES, SERVER_DIRECTORY

ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": secrets.token_hex(32),
    "PUBLIC_URL": "https://rakan.example.com",
    "DATABASE_URL": "postgres:///rakan_never_connected",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "EMAIL_FROM": "hr@example.com",
    "MEDIA_ROOT": "/var/lib/rakan/media",
    "STATIC_ROOT": str(SERVER_DIRECTORY / "rakan" / "core" / "static"),
}

LOGGING_SCRIPT = """
import logging
import django
from django.test import Client

django.setup()
client = Client(headers={"Host": "rakan.example.com", "X-Request-Id": "id-from-nginx"})
client.get("/employees?search=secret-search", secure=True)
client.get("/password/MQ/secret-token/unknown", secure=True)
client.handler.enforce_csrf_checks = True
client.post("/password/MQ/secret-token", secure=True)
try:
    try:
        raise ValueError("Failing row contains secret-amount")
    except ValueError as cause:
        raise RuntimeError("secret-reason") from cause
except RuntimeError as error:
    logging.getLogger("library").exception("Callback failed (%s)", error)
logging.getLogger("httpx").info("POST /3/device/secret-device-token")
"""


def run_python(*arguments, environment=ENVIRONMENT):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def omit_variable(name):
    return {key: value for key, value in ENVIRONMENT.items() if key != name}


@pytest.fixture(scope="module")
def log_entries():
    result = run_python("-c", LOGGING_SCRIPT)
    assert result.returncode == 0, result.stderr
    return [json.loads(line) for line in result.stderr.splitlines()]


def find_entries(log_entries, logger_name):
    return [entry for entry in log_entries if entry["logger"].startswith(logger_name)]


def test_deployment_check_finds_no_issues():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize(
    "arguments",
    [("manage.py", "check", "--deploy"), ("-c", "import config.asgi")],
    ids=["manage", "asgi"],
)
def test_missing_secret_key_stops_startup(arguments):
    result = run_python(*arguments, environment=omit_variable("SECRET_KEY"))

    assert result.returncode == 1
    assert result.stderr.endswith(
        "Missing or empty environment variables: SECRET_KEY. See docs/deployment.md.\n"
    )


def test_every_empty_variable_is_named_at_once():
    environment = {**ENVIRONMENT, "SECRET_KEY": "", "EMAIL_URL": " "}

    result = run_python("-c", "import config.settings", environment=environment)

    assert "Missing or empty environment variables: SECRET_KEY, EMAIL_URL." in result.stderr


def test_secret_key_can_come_from_a_file(tmp_path):
    key_path = tmp_path / "secret_key"
    key_path.write_text("key-from-file")
    environment = {**omit_variable("SECRET_KEY"), "SECRET_KEY_FILE": str(key_path)}

    result = run_python(
        "-c", "from config.settings import SECRET_KEY; print(SECRET_KEY)", environment=environment
    )

    assert result.stdout == "key-from-file\n"


def test_every_variable_is_documented():
    paths = (SERVER_DIRECTORY / "config" / "settings").glob("*.py")
    names = re.findall(r'env\.\w+\("(\w+)"', "".join(path.read_text() for path in paths))
    documentation = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    assert [name for name in (*REQUIRED_VARIABLES, *names) if f"`{name}" not in documentation] == []


def test_request_is_logged_with_the_request_id_of_nginx(log_entries):
    entry = find_entries(log_entries, "django_structlog")[0]

    assert (entry["event"], entry["request_id"], entry["request"], entry["code"]) == (
        "request_finished",
        "id-from-nginx",
        "GET /employees",
        401,
    )


def test_other_loggers_carry_the_request_id(log_entries):
    [entry] = find_entries(log_entries, "django.security.csrf")

    assert entry["request_id"] == "id-from-nginx"


def test_exception_is_logged_with_its_type_frames_and_cause(log_entries):
    [entry] = find_entries(log_entries, "library")

    assert entry["event"] == "Callback failed ([redacted])"
    assert entry["exception"] == [
        {"type": "builtins.RuntimeError", "frames": ["<string>:16 <module>"]},
        {"type": "builtins.ValueError", "frames": ["<string>:14 <module>"]},
    ]


def test_logs_hold_no_token_query_string_or_exception_message(log_entries):
    assert re.findall(r"secret-[\w-]+", json.dumps(log_entries)) == []
