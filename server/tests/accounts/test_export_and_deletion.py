"""These tests walk the metadata, so they cover each new table without being edited."""

from datetime import UTC, date, datetime
from uuid import UUID, uuid4

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, Enum, select

from gradlane.extensions import db
from gradlane.services.account_export import INTERNAL_TABLE_NAMES
from tests.accounts.support import log_in, sign_up
from tests.factories import create_user

# Tables that hold no user's data. Every other table needs a `user_id`.
SHARED_TABLE_NAMES = {
    "role_adverts",
    "role_listings",
    "roles",
    "sponsor_registers",
    "sponsor_words",
    "sponsors",
}
USER_TABLES = [
    table for table in db.metadata.sorted_tables if table.name not in {"users", *SHARED_TABLE_NAMES}
]

VALUE_FACTORIES = {
    UUID: uuid4,
    bool: bool,
    bytes: lambda: uuid4().bytes,
    date: lambda: date(2027, 1, 1),
    datetime: lambda: datetime.now(UTC),
    float: float,
    int: lambda: 1,
    list: list,
    str: lambda: uuid4().hex,
}


def build_value(column, parent_rows):
    for foreign_key in column.foreign_keys:
        return parent_rows[foreign_key.column.table.name][foreign_key.column.name]
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    return {} if isinstance(column.type, JSON) else VALUE_FACTORIES[column.type.python_type]()


def fill_every_table(user):
    rows = {"users": {"id": user.id}}
    for table in USER_TABLES:
        row = db.session.execute(select(table).where(table.c.user_id == user.id)).first()
        values = {column.name: build_value(column, rows) for column in table.columns if not column.nullable}
        rows[table.name] = (
            row or db.session.execute(table.insert().values(values).returning(table)).one()
        )._mapping
    db.session.commit()


def find_tables_that_mention(text):
    return {
        table.name
        for table in db.metadata.sorted_tables
        if text in str(db.session.execute(select(table)).all())
    }


@pytest.mark.parametrize("table", USER_TABLES, ids=str)
def test_user_table_cascades_from_users(table):
    (foreign_key,) = table.columns.user_id.foreign_keys

    assert (foreign_key.target_fullname, foreign_key.ondelete) == ("users.id", "CASCADE")


def test_deletion_leaves_nothing_of_the_user_in_any_table(client, user):
    user_id = str(user.id)
    fill_every_table(user)
    assert len(find_tables_that_mention(user_id)) == len(USER_TABLES) + 1

    client.delete("/me")

    assert find_tables_that_mention(user_id) == set()


def test_deletion_keeps_other_users_records(client):
    other_user = create_user()
    fill_every_table(other_user)

    client.delete("/me")

    assert len(find_tables_that_mention(str(other_user.id))) == len(USER_TABLES) + 1


def test_deletion_revokes_tokens_and_frees_the_address(anonymous_client, client, user):
    email = user.email

    client.delete("/me")

    assert client.get("/me").status_code == 401
    assert log_in(anonymous_client, email).status_code == 401
    assert sign_up(anonymous_client, email).status_code == 201


def test_export_has_only_own_rows_of_every_table(client, user):
    fill_every_table(user)
    fill_every_table(create_user())

    records = client.get("/me/export").json["records"]

    assert {name: [row["userId"] for row in rows] for name, rows in records.items()} == {
        to_camel(table.name): [str(user.id)]
        for table in USER_TABLES
        if table.name not in INTERNAL_TABLE_NAMES
    }


def test_export_has_no_password_hash(client, user):
    assert user.password_hash not in client.get("/me/export").text
