"""Writes the roles of one feed. The caller commits."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    any_,
    cast,
    delete,
    exists,
    func,
    literal,
    select,
    text,
    update,
)
from sqlalchemy.dialects.postgresql import REGCLASS

from gradlane.analysis.adverts.dates import UK_TIME_ZONE
from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import Base, Role, RoleAdvert, RoleListing
from gradlane.services.bulk_writes import upsert_rows
from gradlane.services.role_rows import RoleRows
from gradlane.services.sponsor_check import get_sponsor_standings


@dataclass(frozen=True)
class StoredChanges:
    added_count: int
    updated_count: int
    withdrawn_count: int


def store_roles(source: str, feed_rows: Sequence[RoleRows], *, is_complete: bool) -> StoredChanges:
    """Add and update `feed_rows`. If `is_complete`, the other roles of `source` leave it."""
    listings = select(RoleListing.role_id, RoleListing.content_hash).where(RoleListing.source == source)
    hashes = dict(db.session.execute(listings).all())
    changed_rows = [rows for rows in feed_rows if hashes.get(rows.role_id) != rows.content_hash]
    added_count, updated_count = write_roles(changed_rows, listed_ids=hashes)
    upsert_rows(
        RoleListing,
        [
            {"source": source, "role_id": rows.role_id, "content_hash": rows.content_hash}
            for rows in changed_rows
        ],
    )
    absent_ids = hashes.keys() - {rows.role_id for rows in feed_rows}
    return StoredChanges(
        added_count, updated_count, remove_listings(source, absent_ids) if is_complete else 0
    )


def write_roles(changed_rows: Sequence[RoleRows], listed_ids: Collection[UUID]) -> tuple[int, int]:
    """Return the numbers of roles added and updated."""
    stored_roles = select(Role.id, Role.posted_at).where(
        Role.id == match_any_id([rows.role_id for rows in changed_rows]), Role.is_open()
    )
    stored_dates = dict(db.session.execute(stored_roles).all())
    # Another feed's older copy of an open role must not replace it.
    written_rows = [
        rows
        for rows in changed_rows
        if rows.role_id in listed_ids
        or (rows.posted_at or date.max) >= stored_dates.get(rows.role_id, date.min)
    ]
    today = get_now().astimezone(UK_TIME_ZONE).date()
    standings = get_sponsor_standings({rows.company_key for rows in written_rows})
    upsert_rows(
        Role,
        [
            rows.role_values
            | {
                "posted_at": rows.posted_at or stored_dates.get(rows.role_id, today),
                "sponsor_standing": standings[rows.company_key].value,
            }
            for rows in written_rows
        ],
    )
    upsert_rows(RoleAdvert, [rows.advert_values for rows in written_rows])
    updated_count = sum(rows.role_id in stored_dates for rows in written_rows)
    return len(written_rows) - updated_count, updated_count


def remove_listings(source: str, role_ids: Collection[UUID]) -> int:
    """Return the number of roles withdrawn, which are those that no other feed lists."""
    db.session.execute(
        delete(RoleListing).where(RoleListing.source == source, RoleListing.role_id == match_any_id(role_ids))
    )
    # The stored advert may be this feed's, so the feeds that remain write theirs at their next import.
    db.session.execute(
        update(RoleListing).where(RoleListing.role_id == match_any_id(role_ids)).values(content_hash="")
    )
    withdrawal = (
        update(Role)
        .where(Role.id == match_any_id(role_ids), ~exists().where(RoleListing.role_id == Role.id))
        .values(is_withdrawn=True)
    )
    return len(db.session.scalars(withdrawal.returning(Role.id)).all())


def prepare_role_indexes() -> None:
    """Do now what autovacuum does minutes after a bulk write, so that matches are fast from the commit on."""
    for index in Base.metadata.tables[Role.__tablename__].indexes:
        if index.dialect_options["postgresql"]["using"] == "gin":
            db.session.execute(select(func.gin_clean_pending_list(cast(str(index.name), REGCLASS))))
    db.session.execute(text("ANALYZE roles"))


def match_any_id(ids: Collection[UUID]) -> ColumnElement[bool]:
    """One array parameter: IN takes a parameter per id, and a statement holds at most 65,535."""
    return any_(literal(list(ids), ARRAY(Uuid)))
