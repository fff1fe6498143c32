"""Lets a client repeat a request whose response was lost without creating a second record."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import IdempotencyKey, User
from gradlane.models.base import OwnedRecord
from gradlane.services.records import OwnedRecordT, acquire_transaction_lock, get_owned_record

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)


def create_once(
    user: User, model: type[OwnedRecordT], key: str | None, build_record: Callable[[], OwnedRecordT]
) -> OwnedRecordT:
    """Store and commit the result of `build_record`, or return the record that `key` already created."""
    if stored_record := find_created_record(user, model, key):
        return stored_record
    record = build_record()
    db.session.add(record)
    db.session.flush()
    store_idempotency_key(user, model, key, record.id)
    db.session.commit()
    return record


def find_created_record(user: User, model: type[OwnedRecordT], key: str | None) -> OwnedRecordT | None:
    """Return the record that `key` already created. It locks `key` until the transaction ends."""
    if key is None:
        return None
    # A retry that arrives while the first request is still running waits here for its result.
    acquire_transaction_lock(f"idempotency:{user.id}:{key}")
    stored_key = db.session.get(IdempotencyKey, (user.id, model.__tablename__, key))
    return get_owned_record(model, stored_key.record_id, user) if stored_key else None


def store_idempotency_key(user: User, model: type[OwnedRecord], key: str | None, record_id: UUID) -> None:
    if key is not None:
        db.session.add(
            IdempotencyKey(user_id=user.id, table_name=model.__tablename__, key=key, record_id=record_id)
        )


def delete_expired_idempotency_keys() -> None:
    cutoff = get_now() - IDEMPOTENCY_KEY_LIFETIME
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))
