from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from gradlane.models.base import OwnedRecord


class Tier(StrEnum):
    """Subscription tiers, lowest first."""

    FREE = auto()
    PRO = auto()
    PREMIUM = auto()
    ELITE = auto()


class Purchase(OwnedRecord):
    """One store transaction: a first purchase, a renewal or a change of tier."""

    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(unique=True)
    original_transaction_id: Mapped[str] = mapped_column(index=True)
    tier: Mapped[Tier]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    signed_at: Mapped[datetime]

    def is_active_at(self, moment: datetime) -> bool:
        return self.revoked_at is None and moment < self.expires_at
