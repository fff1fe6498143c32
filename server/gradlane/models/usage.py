from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gradlane.models.base import Base, CreatedAt


class UsageCounter(StrEnum):
    """The things that a tier limits. Each value is the counter's key in `GET /usage`."""

    CV_SCANS = "cvScans"
    INTERVIEWS = "interviews"
    TESTS = "tests"
    REVIEWS = "reviews"


class MonthlyUsage(Base):
    __tablename__ = "monthly_usage"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    month_start: Mapped[date] = mapped_column(primary_key=True)
    counter: Mapped[UsageCounter] = mapped_column(primary_key=True)
    used_count: Mapped[int]


class IdempotencyKey(Base):
    """The record that a request with this `Idempotency-Key` created."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID]
    created_at: Mapped[CreatedAt]
