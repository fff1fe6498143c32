"""The test logins of dev/accounts.json, and accounts for tests and benchmarks."""

from datetime import timedelta
from functools import cache
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel, TypeAdapter
from werkzeug.security import generate_password_hash

from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import Profile, Purchase, User
from gradlane.models.accounts import VisaRoute
from gradlane.models.billing import Tier
from gradlane.services.accounts import find_user
from gradlane.services.profiles import DEFAULT_TIME_ZONE

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
SUBSCRIPTION_LENGTH = timedelta(days=3650)

hash_password = cache(generate_password_hash)


class DevAccount(BaseModel):
    email: str
    password: str
    tier: Tier


def load_dev_accounts() -> list[DevAccount]:
    return TypeAdapter(list[DevAccount]).validate_json(ACCOUNTS_PATH.read_bytes())


def seed_accounts() -> None:
    db.session.add_all(
        [build_user(account) for account in load_dev_accounts() if find_user(account.email) is None]
    )
    db.session.commit()


def build_user(account: DevAccount) -> User:
    """Build a verified, onboarded user."""
    return User(
        email=account.email,
        password_hash=hash_password(account.password),
        email_verified=True,
        profile=Profile(
            target_role="Data Analyst",
            visa_route=VisaRoute.GRADUATE,
            daily_minutes=30,
            time_zone=DEFAULT_TIME_ZONE,
        ),
        purchases=[] if account.tier is Tier.FREE else [build_purchase(account.tier)],
    )


def build_purchase(tier: Tier) -> Purchase:
    transaction_id = str(uuid4())
    return Purchase(
        transaction_id=transaction_id,
        original_transaction_id=transaction_id,
        tier=tier,
        expires_at=get_now() + SUBSCRIPTION_LENGTH,
        signed_at=get_now(),
    )
