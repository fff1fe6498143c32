"""Importing this package registers every table on `Base.metadata`."""

from gradlane.models.accounts import AuthSession, LinkToken, PendingEmail, Profile, User
from gradlane.models.base import Base
from gradlane.models.billing import Purchase
from gradlane.models.plans import Plan, PlanTask
from gradlane.models.usage import IdempotencyKey, MonthlyUsage

__all__ = [
    "AuthSession",
    "Base",
    "IdempotencyKey",
    "LinkToken",
    "MonthlyUsage",
    "PendingEmail",
    "Plan",
    "PlanTask",
    "Profile",
    "Purchase",
    "User",
]
