"""Keeps the daily plan in step with work that the user does on other screens."""

from uuid import UUID

from gradlane.models import User
from gradlane.models.plans import TaskKind


def record_activity(user: User, kind: TaskKind, ref_id: UUID | str | None = None, done: bool = True) -> None:
    """Tick or untick today's task for this work, inside the caller's transaction."""
