"""A private PostgreSQL and Redis on free loopback ports, which a check is free to kill."""

import os
import pwd
import subprocess
from functools import cache
from pathlib import Path
from typing import Any

import psycopg

from dev.deployment.nginx import DEPLOY_DIRECTORY
from dev.deployment.processes import LOOPBACK_ADDRESS, Service, find_free_port, is_port_open


@cache
def get_postgres_program_directory() -> Path:
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class Postgres:
    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        self.url = f"postgres://rakan@{LOOPBACK_ADDRESS}:{port}/rakan"
        self.superuser_url = f"postgres://postgres@{LOOPBACK_ADDRESS}:{port}/postgres"
        data_directory = directory / "postgres"
        data_directory.mkdir()
        # PostgreSQL refuses to run as root.
        user = pwd.getpwnam("nobody") if os.geteuid() == 0 else None
        if user:
            os.chown(data_directory, user.pw_uid, user.pw_gid)
        programs = get_postgres_program_directory()
        subprocess.run(
            [programs / "initdb", "--username=postgres", "--auth=trust", "-E", "UTF8", "-N", "."],
            cwd=data_directory,
            user=user.pw_uid if user else None,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        with (data_directory / "postgresql.conf").open("a") as configuration:
            configuration.write((DEPLOY_DIRECTORY / "postgresql.conf").read_text())
        options = ["-D", ".", "-h", LOOPBACK_ADDRESS, "-p", str(port), "-k", ""]
        self.service = Service(
            [programs / "postgres", *options],
            log_path=directory / "postgres.log",
            working_directory=data_directory,
            user=user,
            is_ready=self.accepts_connections,
        )

    def accepts_connections(self) -> bool:
        try:
            psycopg.connect(self.superuser_url).close()
        except psycopg.OperationalError:
            return False
        return True

    def recreate_database(self) -> None:
        """As in production, the database's owner is not a superuser."""
        with psycopg.connect(self.superuser_url, autocommit=True) as connection:
            connection.execute("DROP DATABASE IF EXISTS rakan WITH (FORCE)")
            connection.execute("DROP ROLE IF EXISTS rakan")
            connection.execute("CREATE ROLE rakan LOGIN")
            connection.execute("CREATE DATABASE rakan OWNER rakan")

    def fetch_rows(self, query: str | psycopg.sql.Composed) -> list[tuple[Any, ...]]:
        with psycopg.connect(self.url) as connection:
            return connection.execute(query).fetchall()


class Redis:
    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        self.url = f"redis://{LOOPBACK_ADDRESS}:{port}/0"
        # Without persistence, a restart loses every queued task.
        self.service = Service(
            ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""],
            log_path=directory / "redis.log",
            working_directory=directory,
            is_ready=lambda: is_port_open(port),
        )
