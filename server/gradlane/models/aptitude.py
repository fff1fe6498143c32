from datetime import datetime

from pydantic import JsonValue
from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gradlane.analysis.aptitude.questions import AptitudeType
from gradlane.models.base import OwnedRecord


class AptitudeTest(OwnedRecord):
    __tablename__ = "aptitude_tests"
    __table_args__ = (Index(None, "user_id", "type", "started_at"),)

    type: Mapped[AptitudeType]
    question_count: Mapped[int]
    has_extra_time: Mapped[bool]
    # A copy of each `Question`, so that editing a bank changes no test. It holds the keys, so an
    # export during the test must not include it.
    questions: Mapped[list[JsonValue]] = mapped_column(JSONB, info={"is_exported": False})
    answers: Mapped[list[JsonValue]] = mapped_column(JSONB)
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime]

    completed_at: Mapped[datetime | None]
    correct_count: Mapped[int] = mapped_column(default=0)
    seconds_used: Mapped[int] = mapped_column(default=0)
    is_late: Mapped[bool] = mapped_column(default=False)
    # The user's results in this type when the test ended; null for the first test.
    previous_percentage: Mapped[int | None]
    previous_best_percentage: Mapped[int | None]
    percentage: Mapped[int | None]


class SeenQuestions(OwnedRecord):
    """The written questions that a user has been given since the type's bank was last used up."""

    __tablename__ = "seen_questions"
    __table_args__ = (UniqueConstraint("user_id", "type"),)

    type: Mapped[AptitudeType]
    question_ids: Mapped[list[str]]
