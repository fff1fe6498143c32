"""Enforces the monthly limits. Months are UTC."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gradlane.clock import get_now
from gradlane.errors import LimitReachedError
from gradlane.extensions import db
from gradlane.models import MonthlyUsage, User
from gradlane.models.usage import UsageCounter
from gradlane.services.idempotency import create_once
from gradlane.services.records import OwnedRecordT
from gradlane.services.tiers import get_limits

INCREMENT_USAGE = (
    insert(MonthlyUsage)
    .values(used_count=1)
    .on_conflict_do_update(
        index_elements=[MonthlyUsage.user_id, MonthlyUsage.month_start, MonthlyUsage.counter],
        set_={"used_count": MonthlyUsage.used_count + 1},
    )
    .returning(MonthlyUsage.used_count)
)


def create_counted_record(
    user: User,
    counter: UsageCounter,
    model: type[OwnedRecordT],
    idempotency_key: str | None,
    build_record: Callable[[], OwnedRecordT],
) -> OwnedRecordT:
    """Store the result of `build_record` and count it, in one transaction.

    Nothing is stored or counted when `build_record` raises or the limit is reached. A repeated
    `idempotency_key` returns the first record at no cost. `build_record` must not commit.
    """

    def build_and_count_record() -> OwnedRecordT:
        ensure_within_limit(user, counter)
        record = build_record()
        increment_usage(user, counter)
        return record

    return create_once(user, model, idempotency_key, build_and_count_record)


def ensure_within_limit(user: User, counter: UsageCounter) -> None:
    """Refuse before slow work starts. Only `increment_usage` is safe against concurrent requests."""
    is_limited = get_limits(user.tier)[counter] is not None
    if is_limited and counter in find_exhausted_counters(user):
        raise LimitReachedError(counter)


def increment_usage(user: User, counter: UsageCounter) -> None:
    """Count one use in the caller's transaction, or raise `LimitReachedError`."""
    limit = get_limits(user.tier)[counter]
    row_key = {"user_id": user.id, "month_start": get_month_start(), "counter": counter}
    used_count = db.session.connection().execute(INCREMENT_USAGE, row_key).scalar_one()
    if limit is not None and used_count > limit:
        db.session.rollback()
        raise LimitReachedError(counter)


def get_used_counts(user: User) -> dict[UsageCounter, int]:
    rows = db.session.execute(
        select(MonthlyUsage.counter, MonthlyUsage.used_count).where(
            MonthlyUsage.user_id == user.id, MonthlyUsage.month_start == get_month_start()
        )
    )
    return dict.fromkeys(UsageCounter, 0) | {row.counter: row.used_count for row in rows}


def find_exhausted_counters(user: User) -> set[UsageCounter]:
    used_counts = get_used_counts(user)
    return {
        counter
        for counter, limit in get_limits(user.tier).items()
        if limit is not None and used_counts[counter] >= limit
    }


def get_month_start() -> date:
    return get_now().date().replace(day=1)


def get_reset_time() -> datetime:
    return datetime.combine(get_month_start() + relativedelta(months=1), time.min, UTC)
