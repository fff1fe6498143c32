"""Writes many rows at once with COPY, for the imports. The caller commits."""

from collections.abc import Iterable, Mapping, Sequence

import psycopg
from psycopg import sql
from sqlalchemy import column, select, table
from sqlalchemy.dialects.postgresql import insert

from gradlane.extensions import db
from gradlane.models import Base

STAGING_TABLE_NAME = "staged_rows"


def copy_rows(table_name: str, column_names: Sequence[str], rows: Iterable[Iterable[object]]) -> None:
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), _join_identifiers(column_names)
    )
    with _get_driver_connection().cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(tuple(row))


def upsert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert or update `rows`, which have the same keys in the same order. COPY itself cannot update."""
    if not rows:
        return
    target = Base.metadata.tables[model.__tablename__]
    column_names = list(rows[0])
    connection = _get_driver_connection()
    connection.execute(
        sql.SQL("CREATE TEMPORARY TABLE {} AS SELECT {} FROM {} WITH NO DATA").format(
            sql.Identifier(STAGING_TABLE_NAME), _join_identifiers(column_names), sql.Identifier(target.name)
        )
    )
    copy_rows(STAGING_TABLE_NAME, column_names, (row.values() for row in rows))
    staged_rows = select(table(STAGING_TABLE_NAME, *map(column, column_names)))
    statement = insert(target).from_select(column_names, staged_rows, include_defaults=False)
    new_values = {name: statement.excluded[name] for name in column_names if not target.c[name].primary_key}
    db.session.execute(statement.on_conflict_do_update(constraint=target.primary_key, set_=new_values))
    connection.execute(sql.SQL("DROP TABLE {}").format(sql.Identifier(STAGING_TABLE_NAME)))


def _get_driver_connection() -> psycopg.Connection:
    connection = db.session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    return connection


def _join_identifiers(names: Iterable[str]) -> sql.Composed:
    return sql.SQL(", ").join(map(sql.Identifier, names))
