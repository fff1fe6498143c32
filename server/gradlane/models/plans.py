import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gradlane.models.base import OwnedRecord


class TaskKind(StrEnum):
    """Kinds of plan task, highest priority first."""

    CV_FIX = auto()
    DRILL = auto()
    TEST = auto()
    APPLY = auto()
    PROFILE = auto()


class PlanTask(OwnedRecord):
    __tablename__ = "plan_tasks"

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"), index=True)
    index: Mapped[int]
    kind: Mapped[TaskKind]
    # A fix id, a test type or a role id, depending on `kind`.
    ref_id: Mapped[str | None]
    title: Mapped[str]
    detail: Mapped[str]
    minutes: Mapped[int]
    done: Mapped[bool]

    @property
    def is_cv_upload(self) -> bool:
        """A CV task that names no fix asks for an upload."""
        return self.kind is TaskKind.CV_FIX and self.ref_id is None


class Plan(OwnedRecord):
    __tablename__ = "plans"
    __table_args__ = (UniqueConstraint("user_id", "date"),)

    # The user's local date.
    date: Mapped[datetime.date]
    daily_minutes: Mapped[int]
    # Repeats what `tasks` holds, so that a streak of years is read from this table alone.
    done_count: Mapped[int]

    tasks: Mapped[list[PlanTask]] = relationship(
        order_by=PlanTask.index, lazy="joined", cascade="all, delete-orphan", passive_deletes=True
    )

    def update_done_count(self) -> None:
        self.done_count = sum(task.done for task in self.tasks)
