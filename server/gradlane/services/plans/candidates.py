"""The real work that a user could do today, read from the other domains."""

from collections.abc import Sequence

from gradlane.models import PlanTask, User


def list_candidates(user: User) -> list[PlanTask]:
    return []


def find_unavailable_tasks(user: User, tasks: Sequence[PlanTask]) -> list[PlanTask]:
    return []
