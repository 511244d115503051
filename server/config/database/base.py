"""Django's PostgreSQL backend, with prompt recovery from a restart and faster timestamp parsing."""

from typing import Any

import psycopg
from django.db.backends.postgresql import base
from psycopg.types.datetime import TimestamptzLoader
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    pool: ConnectionPool | None

    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Check the pooled connection, and replace all the broken ones when it fails.

        CONN_HEALTH_CHECKS discards them one at a time with a doubling delay, so after a restart
        a request reaches the pool's timeout before it reaches a working connection.
        """
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.check()
            return super().get_new_connection(conn_params)
        return connection

    def create_cursor(self, name: str | None = None) -> Any:
        """Parse `timestamptz` with psycopg's C loader.

        Django's subclass of it runs in Python, only to set the time zone that the session has.
        """
        cursor = super().create_cursor(name)
        cursor.adapters.register_loader("timestamptz", TimestamptzLoader)
        return cursor
