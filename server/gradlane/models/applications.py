from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gradlane.models.base import OwnedRecord


class ApplicationStatus(StrEnum):
    SAVED = auto()
    APPLIED = auto()
    INTERVIEWING = auto()
    OFFER = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class RoundOutcome(StrEnum):
    PENDING = auto()
    PASSED = auto()
    FAILED = auto()


class InterviewRound(OwnedRecord):
    __tablename__ = "interview_rounds"

    # Devices choose round ids, so an id is unique only within its application.
    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    date: Mapped[datetime]
    type: Mapped[str]
    outcome: Mapped[RoundOutcome]


class Application(OwnedRecord):
    """A deleted application keeps its row, with no content, so that an older edit cannot revive it."""

    __tablename__ = "applications"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    # Not a foreign key, because an application outlives its role.
    role_id: Mapped[str | None]
    company: Mapped[str]
    title: Mapped[str]
    url: Mapped[str | None]
    status: Mapped[ApplicationStatus]
    notes: Mapped[str]
    closing_date: Mapped[date | None]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # Increases with each of the user's stored changes, in commit order. Devices fetch the higher ones.
    revision: Mapped[int]

    rounds: Mapped[list[InterviewRound]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
        order_by=(InterviewRound.date, InterviewRound.id),
    )


class ApplicationChange(OwnedRecord):
    """A change that was stored. Its replay is ignored, whatever timestamp it claims."""

    __tablename__ = "application_changes"
    __table_args__ = (UniqueConstraint("application_id", "change_id"),)

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    change_id: Mapped[str]

    application: Mapped[Application] = relationship()
