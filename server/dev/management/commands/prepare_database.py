from argparse import ArgumentParser
from typing import Any
from urllib.parse import urlsplit

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2).ping()
    except redis.RedisError:
        address = urlsplit(settings.REDIS_URL).netloc.rpartition("@")[2]
        raise CommandError(
            f"Redis is unreachable at {address}. Start it or set REDIS_URL."
        ) from None


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host', 'the local socket')}:{parameters.get('port', 5432)}"
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise CommandError(
            f"PostgreSQL is unreachable at {address} ({cause}). Start it or set DATABASE_URL."
        ) from None


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        check_redis()
        name = connection.settings_dict["NAME"]
        with connect_to_maintenance_database() as maintenance:
            if recreate:
                maintenance.execute(
                    sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
                )
            if not maintenance.execute(
                "SELECT FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        call_command("migrate", verbosity=0)
