"""Inserts rows into several tables with one statement, where the ORM's flush would be too slow."""

from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, text

from gradlane.extensions import db
from gradlane.models.base import Base, JsonObject


def insert_rows(rows_by_model: Mapping[type[Base], Sequence[JsonObject]]) -> None:
    """A row needs a value for every column: the models' defaults do not apply."""
    parameters = {model.__tablename__: to_json(rows).decode() for model, rows in rows_by_model.items()}
    db.session.execute(build_insert_statement(tuple(parameters)), parameters)


@cache
def build_insert_statement(table_names: tuple[str, ...]) -> TextClause:
    """The SQL does not depend on the row count, so PostgreSQL prepares it once."""
    inserts = (
        f"new_{name} AS (INSERT INTO {name} SELECT * FROM json_populate_recordset(NULL::{name}, :{name}))"
        for name in table_names
    )
    return text(f"WITH {', '.join(inserts)} SELECT")
