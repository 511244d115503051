"""Keeps applications apart from changes to the holidays and balances that they are checked against.

Both locks last until the transaction ends, and are taken before any employee's row lock.
"""

from django.db import connection

ADVISORY_LOCK_KEY = int.from_bytes(b"leave")


def acquire_shared_leave_lock() -> None:
    """For an application. Applications do not wait for each other."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock_shared(%s)", [ADVISORY_LOCK_KEY])


def acquire_exclusive_leave_lock() -> None:
    """For a change to holidays or balances, which must see every request."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [ADVISORY_LOCK_KEY])
