"""Compares what the server acknowledged with what it stored, delivered and restored."""

import hashlib
import shutil
from collections import Counter
from collections.abc import Sequence
from typing import Any

from psycopg import sql

from dev.deployment.expectations import expect_equal
from dev.deployment.installation import Installation
from dev.deployment.processes import wait_until
from dev.deployment.workload import Workload

CLAIM_STATUSES = ("submitted", "approved", "reimbursed")
# Longer than the first two retry delays of an outbox entry.
OUTBOX_TIMEOUT_SECONDS = 240

Row = tuple[Any, ...]


def expect_rows(installation: Installation, query: str, expected_rows: list[Row]) -> None:
    stored, expected = Counter(installation.postgres.fetch_rows(query)), Counter(expected_rows)
    expect_equal(f"Rows missing from {query}", list(expected - stored), [])
    expect_equal(f"Extra rows in {query}", list(stored - expected), [])


def verify_writes(installation: Installation, workloads: Sequence[Workload]) -> None:
    claim_ids = [claim_id for workload in workloads for claim_id in workload.claim_ids]
    expected_rows_by_query: dict[str, list[Row]] = {
        "SELECT id::text FROM attendance_clockevent": [
            (event_id,) for workload in workloads for event_id in workload.clock_event_ids
        ],
        "SELECT id::text FROM chat_message": [
            (message_id,) for workload in workloads for message_id in workload.message_ids
        ],
        "SELECT id::text, status FROM claims_claim": [
            (claim_id, "reimbursed") for claim_id in claim_ids
        ],
        "SELECT claim_id::text, status FROM claims_claimstatuschange WHERE status <> 'draft'": [
            (claim_id, status) for claim_id in claim_ids for status in CLAIM_STATUSES
        ],
    }
    for query, expected_rows in expected_rows_by_query.items():
        expect_rows(installation, query, expected_rows)
    for workload in workloads:
        for url, content in workload.receipts_by_url.items():
            is_intact = workload.phone.http.get(url).content == content
            expect_equal(f"The download of {url} equals the upload", is_intact, True)


def verify_notifications(
    installation: Installation, workloads: Sequence[Workload]
) -> tuple[int, int]:
    """Return the counts of the expected e-mails and of their repeats: delivery is at least once."""
    wait_until(
        lambda: not installation.postgres.fetch_rows("SELECT FROM notifications_outboxentry"),
        "the outbox is empty",
        OUTBOX_TIMEOUT_SECONDS,
    )
    expected_rows: list[Row] = []
    for workload in workloads:
        owner_id, manager_id = workload.phone.employee_id, workload.manager.employee_id
        # An event without a shift is flagged to the manager.
        expected_rows += [(event_id, manager_id) for event_id in workload.clock_event_ids]
        for claim_id in workload.claim_ids:
            expected_rows += [(claim_id, manager_id), (claim_id, owner_id), (claim_id, owner_id)]
    expect_rows(
        installation,
        "SELECT target_id::text, employee_id::text FROM notifications_notification"
        " WHERE target_type IN ('claim', 'clock_event')",
        expected_rows,
    )

    expected_emails = installation.postgres.fetch_rows(
        "SELECT email, body FROM notifications_notification"
        " JOIN accounts_employee employee ON employee.id = employee_id WHERE has_email_fallback"
    )
    sent_emails = Counter(
        (workload.phone.email, text.splitlines()[0])
        for workload in workloads
        for text in installation.list_emails(workload.phone.email)
    )
    expect_equal("Missing e-mails", list(Counter(expected_emails) - sent_emails), [])
    return len(expected_emails), sent_emails.total() - len(expected_emails)


def read_tables(installation: Installation) -> dict[str, list[Row]]:
    fetch_rows = installation.postgres.fetch_rows
    table_names = fetch_rows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    query = sql.SQL("SELECT stored_row::text FROM {} stored_row ORDER BY 1")
    return {name: fetch_rows(query.format(sql.Identifier(name))) for (name,) in table_names}


def read_sequences(installation: Installation) -> list[Row]:
    return installation.postgres.fetch_rows(
        "SELECT sequencename, last_value FROM pg_sequences ORDER BY 1"
    )


def hash_media_files(installation: Installation) -> dict[str, tuple[str, int]]:
    return {
        str(path): (hashlib.sha256(path.read_bytes()).hexdigest(), path.stat().st_mode)
        for path in installation.media_directory.rglob("*")
        if path.is_file()
    }


def verify_backup(installation: Installation) -> tuple[int, int]:
    """Back up, destroy the data and restore. Return the counts of the rows and the files."""
    tables, sequences = read_tables(installation), read_sequences(installation)
    files = hash_media_files(installation)
    installation.run_script("backup.sh", "backup")

    installation.web.stop()
    installation.worker.stop()
    installation.postgres.recreate_database()
    shutil.rmtree(installation.media_directory)
    installation.media_directory.mkdir()
    installation.run_script("restore.sh", "backup")

    restored_tables = read_tables(installation)
    changed_names = [name for name, rows in tables.items() if restored_tables.get(name) != rows]
    expect_equal("Tables that differ after the restore", changed_names, [])
    expect_equal("Sequences after the restore", read_sequences(installation), sequences)
    expect_equal("Files after the restore", hash_media_files(installation), files)
    installation.worker.start()
    installation.web.start()
    return sum(map(len, tables.values())), len(files)
