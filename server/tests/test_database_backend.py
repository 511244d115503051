from datetime import UTC, datetime

import pytest
from django.db import connection


@pytest.mark.django_db(transaction=True)
def test_first_query_succeeds_after_every_pooled_connection_was_terminated():
    connection.close()
    pool = connection.pool
    control_connection, *idle_connections = [pool.getconn() for _ in range(9)]
    process_ids = [idle_connection.info.backend_pid for idle_connection in idle_connections]
    for idle_connection in idle_connections:
        pool.putconn(idle_connection)
    control_connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM unnest(%s::int[]) pid", [process_ids]
    )
    control_connection.close()
    pool.putconn(control_connection)

    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
        assert cursor.fetchone() == (1,)


@pytest.mark.django_db
def test_timestamp_is_loaded_in_utc():
    with connection.cursor() as cursor:
        cursor.execute("SELECT '2027-03-15 09:00:00.000123+08'::timestamptz")
        [instant] = cursor.fetchone()

    assert (instant, instant.tzinfo) == (datetime(2027, 3, 15, 1, 0, 0, 123, UTC), UTC)
