"""Creates and drops databases on the PostgreSQL server that a URL names."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 3


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connect to the maintenance database, or exit with one line that says what to set."""
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot reach PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/gradlane"
        )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


@contextmanager
def create_scratch_database(database_url: str, label: str) -> Iterator[str]:
    """Yield the URL of an empty database beside that of `database_url`, and drop it afterwards."""
    name = f"{make_url(database_url).database}_{label}_{os.getpid()}"
    scratch_url = replace_database_name(database_url, name)
    create_database_if_missing(scratch_url)
    try:
        yield scratch_url
    finally:
        drop_database(scratch_url)
