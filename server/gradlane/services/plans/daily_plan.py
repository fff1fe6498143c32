"""Creates, resizes and ticks the plan of the user's current local day."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update

from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import Fix, Plan, PlanTask, Profile, User
from gradlane.models.plans import TaskKind
from gradlane.services.plans.availability import find_unavailable_tasks
from gradlane.services.plans.candidates import list_candidates
from gradlane.services.plans.sizing import get_task_key, select_tasks
from gradlane.services.plans.storage import find_todays_plan, lock_todays_plan, mark_task
from gradlane.services.profiles import get_local_date
from gradlane.services.records import get_owned_record


def get_todays_plan(user: User) -> Plan:
    """Return today's plan. It changes only with the daily minutes, or when a task can no longer be done."""
    profile = user.profile
    if profile is None:
        raise ApiError(409, ErrorCode.PROFILE_REQUIRED, "Answer the three questions to get your plan.")
    plan = find_todays_plan(user)
    if (
        plan is None
        or plan.daily_minutes != profile.daily_minutes
        or find_unavailable_tasks(user, plan.tasks)
    ):
        return rebuild_plan(user, profile)
    return plan


def rebuild_plan(user: User, profile: Profile) -> Plan:
    plan = lock_todays_plan(user) or Plan(user_id=user.id, date=get_local_date(user))
    available_tasks = filter_available_tasks(user, plan.tasks)
    is_resized = plan.daily_minutes != profile.daily_minutes
    kept_tasks = [task for task in available_tasks if task.done or not is_resized]
    candidates = reuse_tasks(filter_available_tasks(user, list_candidates(user)), available_tasks)

    tasks = select_tasks(kept_tasks, candidates, profile.daily_minutes, profile.target_role)
    for index, task in enumerate(tasks):
        task.user_id = user.id
        task.index = index
    plan.tasks = tasks
    plan.daily_minutes = profile.daily_minutes
    plan.update_done_count()
    db.session.add(plan)
    db.session.commit()
    return plan


def filter_available_tasks(user: User, tasks: Sequence[PlanTask]) -> list[PlanTask]:
    unavailable_tasks = find_unavailable_tasks(user, tasks)
    return [task for task in tasks if task not in unavailable_tasks]


def reuse_tasks(candidates: Sequence[PlanTask], stored_tasks: Sequence[PlanTask]) -> list[PlanTask]:
    """Replace each candidate that the plan already has with the stored task, which keeps its id."""
    stored_tasks_by_key = {get_task_key(task): task for task in stored_tasks}
    return [stored_tasks_by_key.get(get_task_key(candidate), candidate) for candidate in candidates]


def set_task_done(user: User, task_id: UUID, done: bool) -> Plan:
    task = get_owned_record(PlanTask, task_id, user)
    # The fix is locked before the plan, as in `update_fix`, so that the two cannot deadlock.
    if task.kind is TaskKind.CV_FIX and not task.is_cv_upload:
        db.session.execute(update(Fix).where(Fix.id == UUID(task.ref_id)).values(done=done))
    plan = lock_todays_plan(user)
    if plan is None or task not in plan.tasks:
        raise ApiError(409, ErrorCode.TASK_EXPIRED, "That task is no longer in today's plan.")
    mark_task(plan, task, done)
    db.session.commit()
    return plan
