from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gradlane.clock import get_now
from gradlane.models.base import Base, CreatedAt, OwnedRecord, Record
from gradlane.models.billing import Purchase, Tier


class VisaRoute(StrEnum):
    NONE = auto()
    SKILLED_WORKER = auto()
    GRADUATE = auto()
    OTHER = auto()


class LinkPurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()


class Profile(Base):
    __tablename__ = "profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    target_role: Mapped[str]
    visa_route: Mapped[VisaRoute]
    daily_minutes: Mapped[int]
    time_zone: Mapped[str]
    skills: Mapped[list[str]] = mapped_column(default=list)


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    email_verified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    profile: Mapped[Profile | None] = relationship(lazy="joined", passive_deletes="all")
    purchases: Mapped[list[Purchase]] = relationship(passive_deletes="all")

    @property
    def tier(self) -> Tier:
        """The highest tier among unexpired, unrevoked purchases."""
        now = get_now()
        active_tiers = [purchase.tier for purchase in self.purchases if purchase.is_active_at(now)]
        return max(active_tiers, key=list(Tier).index, default=Tier.FREE)


class AuthSession(OwnedRecord):
    """One sign-in on one device. Deleting the row revokes every bearer token issued for it."""

    __tablename__ = "auth_sessions"

    renewed_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LinkToken(OwnedRecord):
    __tablename__ = "link_tokens"

    purpose: Mapped[LinkPurpose]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class PendingEmail(OwnedRecord):
    """An e-mail that the SMTP server has not yet accepted."""

    __tablename__ = "pending_emails"

    purpose: Mapped[LinkPurpose]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
