"""Builders of committed account records. Each domain keeps its own builders beside its tests."""

from uuid import uuid4

from dev.seeds.accounts import DevAccount, build_user
from gradlane.extensions import db
from gradlane.models import MonthlyUsage
from gradlane.models.billing import Tier
from gradlane.services.usage import get_month_start

PASSWORD = "correct horse battery"


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def create_user(*, tier=Tier.FREE, email=None, email_verified=True, onboarded=True, **profile_fields):
    """Create a user. `profile_fields` replace the default answers, as in `daily_minutes=10`."""
    user = build_user(DevAccount(email=email or f"{uuid4().hex}@example.com", password=PASSWORD, tier=tier))
    user.email_verified = email_verified
    for name, value in profile_fields.items():
        setattr(user.profile, name, value)
    if not onboarded:
        user.profile = None
    return save_record(user)


def set_usage(user, counter, used_count):
    db.session.merge(
        MonthlyUsage(user_id=user.id, month_start=get_month_start(), counter=counter, used_count=used_count)
    )
    db.session.commit()
