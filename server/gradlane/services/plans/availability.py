"""Finds open tasks that can no longer be done: they would meet the paywall, or their subject has gone."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from gradlane.extensions import db
from gradlane.models import AptitudeTest, CvScan, Fix, PlanTask, Role, User
from gradlane.models.plans import TaskKind
from gradlane.models.usage import UsageCounter
from gradlane.services.cv_scans import select_latest_scan
from gradlane.services.usage import find_exhausted_counters

COUNTERS_BY_KIND = {TaskKind.TEST: UsageCounter.TESTS, TaskKind.PROFILE: UsageCounter.REVIEWS}


def find_usage_counter(task: PlanTask) -> UsageCounter | None:
    return UsageCounter.CV_SCANS if task.is_cv_upload else COUNTERS_BY_KIND.get(task.kind)


def find_unavailable_tasks(user: User, tasks: Sequence[PlanTask]) -> list[PlanTask]:
    open_tasks = [task for task in tasks if not task.done]
    return [
        *find_tasks_over_limit(user, [task for task in open_tasks if find_usage_counter(task)]),
        *find_superseded_fix_tasks(user, index_by_record_id(open_tasks, TaskKind.CV_FIX)),
        *find_closed_role_tasks(index_by_record_id(open_tasks, TaskKind.APPLY)),
    ]


def index_by_record_id(tasks: Sequence[PlanTask], kind: TaskKind) -> dict[UUID, PlanTask]:
    return {UUID(task.ref_id): task for task in tasks if task.kind is kind and task.ref_id}


def find_tasks_over_limit(user: User, tasks: Sequence[PlanTask]) -> list[PlanTask]:
    if not tasks:
        return []
    exhausted_counters = find_exhausted_counters(user)
    return [
        task
        for task in tasks
        if find_usage_counter(task) in exhausted_counters and not has_unfinished_test(user, task)
    ]


def has_unfinished_test(user: User, task: PlanTask) -> bool:
    """A test is counted when it starts, so the month's last one can still be finished."""
    if task.kind is not TaskKind.TEST:
        return False
    unfinished_tests = select(AptitudeTest.id).filter_by(user_id=user.id, type=task.ref_id, completed_at=None)
    return db.session.scalar(unfinished_tests.limit(1)) is not None


def find_superseded_fix_tasks(user: User, tasks_by_fix_id: dict[UUID, PlanTask]) -> list[PlanTask]:
    if not tasks_by_fix_id:
        return []
    latest_scan_id = select_latest_scan(user).with_only_columns(CvScan.id).scalar_subquery()
    return exclude_ids(
        tasks_by_fix_id, db.session.scalars(select(Fix.id).where(Fix.scan_id == latest_scan_id)).all()
    )


def find_closed_role_tasks(tasks_by_role_id: dict[UUID, PlanTask]) -> list[PlanTask]:
    if not tasks_by_role_id:
        return []
    open_role_ids = db.session.scalars(
        select(Role.id).where(Role.id.in_(tasks_by_role_id), Role.is_open())
    ).all()
    return exclude_ids(tasks_by_role_id, open_role_ids)


def exclude_ids(tasks_by_id: dict[UUID, PlanTask], record_ids: Collection[UUID]) -> list[PlanTask]:
    return [task for record_id, task in tasks_by_id.items() if record_id not in record_ids]
