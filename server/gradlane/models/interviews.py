from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gradlane.analysis.interview.delivery import Delivery, assess_delivery
from gradlane.analysis.interview.types import QuestionType
from gradlane.models.base import CreatedAt, JsonObject, OwnedRecord

MAX_RETRY_COUNT = 2


class InterviewKind(StrEnum):
    MOCK = auto()
    DRILL = auto()


class InterviewMode(StrEnum):
    VOICE = auto()
    TEXT = auto()


class InterviewStatus(StrEnum):
    ACTIVE = auto()
    COMPLETED = auto()
    ABANDONED = auto()


class Attempt(OwnedRecord):
    """One answer to a question, and its feedback."""

    __abstract__ = True

    answer: Mapped[str | None]
    # Null for a typed answer.
    duration_seconds: Mapped[float | None]
    feedback: Mapped[JsonObject | None] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]

    @property
    def delivery(self) -> Delivery | None:
        if self.answer is None or self.duration_seconds is None:
            return None
        return assess_delivery(self.answer, self.duration_seconds)


class AnswerRetry(Attempt):
    """A further attempt at a question of a completed interview. It does not change the interview's rating."""

    __tablename__ = "answer_retries"

    turn_id: Mapped[UUID] = mapped_column(ForeignKey("interview_turns.id", ondelete="CASCADE"), index=True)


class InterviewTurn(Attempt):
    """A question that has been put to the user, with the answer once it is given."""

    __tablename__ = "interview_turns"
    __table_args__ = (UniqueConstraint("session_id", "index"),)

    session_id: Mapped[UUID] = mapped_column(ForeignKey("interview_sessions.id", ondelete="CASCADE"))
    index: Mapped[int]
    question_id: Mapped[str]
    question: Mapped[str]
    question_type: Mapped[QuestionType]
    label: Mapped[str]
    is_follow_up: Mapped[bool]

    retries: Mapped[list[AnswerRetry]] = relationship(
        order_by=AnswerRetry.created_at, lazy="selectin", passive_deletes="all"
    )

    @property
    def retries_left(self) -> int:
        return MAX_RETRY_COUNT - len(self.retries)


class InterviewSession(OwnedRecord):
    __tablename__ = "interview_sessions"
    __table_args__ = (
        UniqueConstraint("user_id", "drill_date"),
        Index(
            "uq_interview_sessions_active_mock",
            "user_id",
            unique=True,
            postgresql_where=text("kind = 'mock' AND status = 'active'"),
        ),
    )

    kind: Mapped[InterviewKind]
    mode: Mapped[InterviewMode]
    status: Mapped[InterviewStatus] = mapped_column(default=InterviewStatus.ACTIVE)
    role: Mapped[str]
    # The user's local date for a drill, and null for a mock interview.
    drill_date: Mapped[date | None]
    question_count: Mapped[int]
    # Each follow-up displaces the last of these that has not been asked.
    planned_questions: Mapped[list[JsonObject]] = mapped_column(JSONB)
    allows_follow_ups: Mapped[bool]
    rating: Mapped[int | None]
    summary: Mapped[str | None]
    rubric: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
    limitations: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]
    completed_at: Mapped[datetime | None]

    turns: Mapped[list[InterviewTurn]] = relationship(
        order_by=InterviewTurn.index, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def pending_turn(self) -> InterviewTurn | None:
        return next((turn for turn in self.turns if turn.answer is None), None)
