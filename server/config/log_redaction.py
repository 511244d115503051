"""structlog processors that keep tokens and employees' data out of the logs."""

import re
import sys
import traceback

from structlog.typing import EventDict, WrappedLogger

REDACTED = "[redacted]"
SET_PASSWORD_TOKEN_PATTERN = re.compile(r"(?<=/password/)\S+")


def redact_urls(logger: WrappedLogger, method_name: str, event_dict: EventDict) -> EventDict:
    """Remove the token of a set-password link, and the query string, which holds typed text."""
    if "request" in event_dict:
        event_dict["request"] = event_dict["request"].partition("?")[0]
    for key in event_dict.keys() & {"event", "request"}:
        event_dict[key] = SET_PASSWORD_TOKEN_PATTERN.sub(REDACTED, str(event_dict[key]))
    return event_dict


def list_causes(error: BaseException | None) -> list[BaseException]:
    """Return `error` and the exceptions that led to it, outermost first."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return errors


def describe_exception(error: BaseException) -> dict[str, object]:
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def redact_exception(logger: WrappedLogger, method_name: str, event_dict: EventDict) -> EventDict:
    """Log an exception's type and frames without its message, which can quote a whole row."""
    exc_info = event_dict.pop("exc_info", None)
    if not exc_info:
        return event_dict
    errors = list_causes(exc_info[1] if isinstance(exc_info, tuple) else sys.exception())
    # django-structlog copies a failed task's message to `error`; other libraries copy it to `event`.
    event_dict.pop("error", None)
    for error in filter(str, errors):
        event = str(event_dict["event"])
        event_dict["event"] = event.replace(repr(error), REDACTED).replace(str(error), REDACTED)
    event_dict["exception"] = [describe_exception(error) for error in errors]
    return event_dict
