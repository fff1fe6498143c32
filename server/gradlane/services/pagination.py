"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from gradlane.errors import InvalidRequestError
from gradlane.extensions import db
from gradlane.schemas.base import PageQuery

BIGINT_RANGE = range(-(2**63), 2**63)

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def fetch_page(
    statement: Select[ItemT],
    query: PageQuery,
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    *,
    descending: bool = True,
) -> Page[ItemT]:
    """Return one page of `statement`. `sort_columns` must be non-null and, together, unique."""
    if query.cursor:
        values = decode_cursor(query.cursor, [column.type.python_type for column in sort_columns])
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(*map(literal, values))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).unique().all()
    items = rows[: query.limit]
    if len(rows) <= query.limit:
        return Page(items, None)
    return Page(items, encode_cursor([getattr(items[-1], column.key) for column in sort_columns]))


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        raw_values = from_json(urlsafe_b64decode(cursor))
        values: list[Any] = [
            TypeAdapter(value_type).validate_python(raw_value)
            for value_type, raw_value in zip(value_types, raw_values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidRequestError("cursor: not a cursor that this list returned") from error
    if not all(map(is_storable, values)):
        raise InvalidRequestError("cursor: contains the NUL character or an integer beyond 64 bits")
    return values


def is_storable(value: object) -> bool:
    if isinstance(value, int):
        return value in BIGINT_RANGE
    return not isinstance(value, str) or "\0" not in value
