"""Keeps the daily plan in step with work that the user does on other screens."""

from uuid import UUID

from gradlane.models import User
from gradlane.models.plans import TaskKind
from gradlane.services.plans.storage import lock_todays_plan, mark_task


def record_activity(user: User, kind: TaskKind, ref_id: UUID | str | None = None, done: bool = True) -> None:
    """Tick or untick today's task for this work, if there is one, inside the caller's transaction."""
    plan = lock_todays_plan(user)
    if plan is None:
        return
    tasks = [task for task in plan.tasks if task.kind is kind]
    exact_tasks = [task for task in tasks if task.ref_id == str(ref_id)]
    # A task with no `ref_id` is met by any work of its kind, except that a fix is not an upload.
    is_fix = kind is TaskKind.CV_FIX and ref_id is not None
    general_tasks = [task for task in tasks if task.ref_id is None and task.done != done and not is_fix]
    task = next(iter(exact_tasks + general_tasks), None)
    if task is not None:
        mark_task(plan, task, done)
