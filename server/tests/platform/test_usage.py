"""The usage service is generic over the record type; these tests use `AuthSession` as the record."""

from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from gradlane.errors import LimitReachedError
from gradlane.extensions import db
from gradlane.models import AuthSession, User
from gradlane.models.billing import Tier
from gradlane.models.usage import UsageCounter
from gradlane.services.usage import create_counted_record, get_used_counts
from gradlane.tasks.maintenance import delete_expired_records
from tests.factories import create_user, set_usage
from tests.support import run_concurrently

COUNTER = UsageCounter.CV_SCANS


def create_record(app, user_id, key=None):
    """Return the record's id, or None at the limit. Uses its own database session, as a request does."""
    with app.app_context():
        user = db.session.get_one(User, user_id)
        try:
            return create_counted_record(user, COUNTER, AuthSession, key, lambda: AuthSession(user=user)).id
        except LimitReachedError:
            return None


def count_records():
    return db.session.scalar(select(func.count()).select_from(AuthSession))


def test_tiers_list_their_monthly_limits(client):
    limits = {item["tier"]: item["limits"] for item in client.get("/tiers").json["items"]}

    assert limits == {
        "free": {"cvScans": 1, "interviews": 1, "tests": 3, "reviews": 1},
        "pro": {"cvScans": 5, "interviews": 10, "tests": None, "reviews": 3},
        "premium": {"cvScans": 20, "interviews": 30, "tests": None, "reviews": 10},
        "elite": {"cvScans": None, "interviews": None, "tests": None, "reviews": None},
    }


@pytest.mark.parametrize(("tier", "expected_count"), [(Tier.FREE, 1), (Tier.PRO, 5), (Tier.ELITE, 20)])
def test_twenty_concurrent_calls_stay_within_limit(app, tier, expected_count):
    user = create_user(tier=tier)

    run_concurrently(lambda: create_record(app, user.id), 20)

    assert count_records() == get_used_counts(user)[COUNTER] == expected_count


def test_concurrent_retries_with_one_key_return_one_record(app, user):
    record_ids = run_concurrently(lambda: create_record(app, user.id, "key"), 5)

    assert set(record_ids) == {db.session.scalar(select(AuthSession.id))}
    assert get_used_counts(user)[COUNTER] == 1


def test_key_is_scoped_to_its_user(app):
    record_ids = {create_record(app, create_user().id, "key") for _ in range(2)}

    assert len(record_ids) == 2


def test_failed_call_is_not_counted(user):
    with pytest.raises(TimeoutError):
        create_counted_record(user, COUNTER, AuthSession, "key", Mock(side_effect=TimeoutError))

    assert get_used_counts(user)[COUNTER] == 0


def test_no_work_starts_at_the_limit(user):
    set_usage(user, COUNTER, 1)
    build_record = Mock()

    with pytest.raises(LimitReachedError):
        create_counted_record(user, COUNTER, AuthSession, None, build_record)

    build_record.assert_not_called()


@pytest.mark.parametrize(
    ("time", "expected_usage"),
    [
        ("2027-06-30T23:59:59Z", (1, "2027-06", "2027-07-01T00:00:00Z")),
        ("2027-07-01T00:00:00Z", (0, "2027-07", "2027-08-01T00:00:00Z")),
    ],
)
def test_usage_resets_on_the_first_in_utc(client, user, clock, time, expected_usage):
    clock.set("2027-06-15T12:00:00Z")
    set_usage(user, COUNTER, 1)

    clock.set(time)
    usage = client.get("/usage").json

    assert (usage["cvScans"], usage["month"], usage["resetsAt"]) == expected_usage


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_maintenance_deletes_only_expired_sign_ins(app, user, clock, day_count, expected_count):
    create_record(app, user.id, "key")
    clock.advance(days=day_count)

    delete_expired_records()

    assert count_records() == expected_count
