"""Loading and locking of records."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, text

from gradlane.errors import NotFoundError, UnauthorizedError
from gradlane.extensions import db
from gradlane.models import User
from gradlane.models.base import OwnedRecord

OwnedRecordT = TypeVar("OwnedRecordT", bound=OwnedRecord)

ACQUIRE_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))")
LOCK_USER = text("SELECT id FROM users WHERE id = :id FOR KEY SHARE")


def get_owned_record(
    model: type[OwnedRecordT], record_id: UUID, user: User, *, for_update: bool = False
) -> OwnedRecordT:
    """Return the user's record. A missing record and another user's both raise `NotFoundError`."""
    statement = select(model).where(model.id == record_id, model.user_id == user.id)
    if for_update:
        statement = statement.with_for_update(of=model).execution_options(populate_existing=True)
    record = db.session.scalars(statement).unique().one_or_none()
    if record is None:
        raise NotFoundError
    return record


def acquire_transaction_lock(name: str) -> None:
    """Block until no other transaction holds the lock `name`. Commit or rollback releases it."""
    db.session.execute(ACQUIRE_LOCK, {"name": name})


def prevent_account_deletion(user: User) -> None:
    """Make a deletion wait for this transaction. Its cascade could deadlock with rows locked meanwhile."""
    if db.session.connection().scalar(LOCK_USER, {"id": user.id}) is None:
        raise UnauthorizedError
