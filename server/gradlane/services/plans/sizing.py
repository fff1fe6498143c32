"""Chooses the tasks that fit a day's minutes. Reads nothing from the database."""

from collections.abc import Sequence

from gradlane.models.plans import PlanTask, TaskKind

# A search can take as long as the user has, but a shorter one would not end in an application.
MIN_SEARCH_MINUTES = 10
REPEATABLE_KINDS = frozenset({TaskKind.CV_FIX, TaskKind.APPLY})


def select_tasks(
    kept_tasks: Sequence[PlanTask], candidates: Sequence[PlanTask], daily_minutes: int, target_role: str
) -> list[PlanTask]:
    """Add candidates to `kept_tasks` greedily, within `daily_minutes` and to at least half of it."""
    tasks = list(kept_tasks)
    for candidate in order_candidates(kept_tasks, candidates):
        if sum_minutes(tasks) + candidate.minutes <= daily_minutes:
            tasks.append(candidate)

    missing_minutes = daily_minutes // 2 - sum_minutes(tasks)
    if missing_minutes > 0:
        minutes = min(max(missing_minutes, MIN_SEARCH_MINUTES), daily_minutes - sum_minutes(tasks))
        tasks.append(build_search_task(target_role, minutes))
    return sorted(tasks, key=get_priority)


def order_candidates(kept_tasks: Sequence[PlanTask], candidates: Sequence[PlanTask]) -> list[PlanTask]:
    """Order the best candidate of each kind by priority, followed by further fixes and roles."""
    kept_keys = {get_task_key(task) for task in kept_tasks}
    new_candidates = [task for task in candidates if get_task_key(task) not in kept_keys]
    # An upload does not replace the top fix that it produced.
    covered_kinds = {task.kind for task in kept_tasks if not task.is_cv_upload}
    first_choices, further_choices = [], []
    for candidate in sorted(new_candidates, key=get_priority):
        if candidate.kind not in covered_kinds:
            covered_kinds.add(candidate.kind)
            first_choices.append(candidate)
        elif candidate.kind in REPEATABLE_KINDS:
            further_choices.append(candidate)
    return first_choices + further_choices


def build_search_task(target_role: str, minutes: int) -> PlanTask:
    return PlanTask(
        kind=TaskKind.APPLY, title="Find a role to apply for", detail=target_role, minutes=minutes, done=False
    )


def get_task_key(task: PlanTask) -> tuple[TaskKind, str | None]:
    return task.kind, task.ref_id


def get_priority(task: PlanTask) -> int:
    return list(TaskKind).index(task.kind)


def sum_minutes(tasks: Sequence[PlanTask]) -> int:
    return sum(task.minutes for task in tasks)
