"""Collects everything that is stored about a user, from every table that has a `user_id`."""

from pydantic.alias_generators import to_camel
from sqlalchemy import Table, select

from gradlane.extensions import db
from gradlane.models import AuthSession, IdempotencyKey, LinkToken, PendingEmail, User

# These hold credentials and delivery state, not anything that the user made.
INTERNAL_TABLE_NAMES = frozenset(
    model.__tablename__ for model in (AuthSession, IdempotencyKey, LinkToken, PendingEmail)
)


def export_records(user: User) -> dict[str, list[dict[str, object]]]:
    return {
        to_camel(table.name): export_rows(table, user)
        for table in db.metadata.sorted_tables
        if "user_id" in table.columns and table.name not in INTERNAL_TABLE_NAMES
    }


def export_rows(table: Table, user: User) -> list[dict[str, object]]:
    columns = [column for column in table.columns if column.info.get("is_exported", True)]
    rows = db.session.execute(select(*columns).where(table.columns.user_id == user.id)).mappings()
    return [{to_camel(name): value for name, value in row.items()} for row in rows]
