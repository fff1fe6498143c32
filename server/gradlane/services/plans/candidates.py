"""The work that a user could do today, read from the other domains. Each kind lists its best first."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from gradlane.analysis.aptitude.questions import AptitudeType
from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import Application, PlanTask, ProfileReview, User
from gradlane.models.applications import ApplicationStatus
from gradlane.models.interviews import InterviewStatus
from gradlane.models.plans import TaskKind
from gradlane.schemas.aptitude import MIN_QUESTION_COUNT
from gradlane.services.aptitude.reports import summarize_types
from gradlane.services.cv_scans import find_latest_scan
from gradlane.services.interviews.drills import get_drill
from gradlane.services.matches import list_top_matches

# Typical durations. The time limit of the shortest test is between 7 and 15 minutes, depending on its type.
TASK_MINUTES = {
    TaskKind.CV_FIX: 5,
    TaskKind.DRILL: 5,
    TaskKind.TEST: 10,
    TaskKind.APPLY: 10,
    TaskKind.PROFILE: 10,
}
# Enough to fill the largest budget while keeping the day varied.
MAX_FIX_COUNT = 3
MAX_ROLE_COUNT = 3
# A profile changes slowly, and the free tier allows one review a month.
PROFILE_REVIEW_INTERVAL = timedelta(days=30)

TEST_TITLES = {
    AptitudeType.CRITICAL_THINKING: "Critical thinking practice",
    AptitudeType.NUMERICAL: "Numerical practice",
    AptitudeType.VERBAL: "Verbal practice",
    AptitudeType.SJT: "Situational judgement practice",
}


def list_candidates(user: User) -> list[PlanTask]:
    return [
        *build_cv_tasks(user),
        build_drill_task(user),
        build_test_task(user),
        *build_apply_tasks(user),
        *build_profile_tasks(user),
    ]


def build_task(
    kind: TaskKind, title: str, detail: str, ref_id: str | None = None, *, done: bool = False
) -> PlanTask:
    return PlanTask(
        kind=kind, title=title, detail=detail, ref_id=ref_id, minutes=TASK_MINUTES[kind], done=done
    )


def build_cv_tasks(user: User) -> list[PlanTask]:
    scan = find_latest_scan(user)
    if scan is None:
        return [build_task(TaskKind.CV_FIX, "Upload your CV", "Get your score")]
    open_fixes = [fix for fix in scan.fixes if not fix.done]
    if scan.fixes and not open_fixes:
        return [build_task(TaskKind.CV_FIX, "Rescan your CV", "See your new score")]
    return [
        build_task(TaskKind.CV_FIX, fix.text, "CV fix", str(fix.id)) for fix in open_fixes[:MAX_FIX_COUNT]
    ]


def build_drill_task(user: User) -> PlanTask:
    drill = get_drill(user)
    is_completed = drill.session is not None and drill.session.status is InterviewStatus.COMPLETED
    return build_task(TaskKind.DRILL, "Today's interview drill", drill.label, done=is_completed)


def build_test_task(user: User) -> PlanTask:
    """Choose an untried type, or else the one with the lowest accuracy."""
    weakest = min(
        summarize_types(user),
        key=lambda summary: (summary.completed_count > 0, summary.accuracy_percentage or 0),
    )
    return build_task(
        TaskKind.TEST, TEST_TITLES[weakest.type], f"{MIN_QUESTION_COUNT} questions", weakest.type
    )


def build_apply_tasks(user: User) -> list[PlanTask]:
    roles = [match.role for match in list_top_matches(user, MAX_ROLE_COUNT, list_applied_role_ids(user))]
    return [build_task(TaskKind.APPLY, f"Apply: {role.title}", role.company, str(role.id)) for role in roles]


def list_applied_role_ids(user: User) -> list[UUID]:
    stored_ids = db.session.scalars(
        select(Application.role_id).where(
            Application.user_id == user.id,
            Application.role_id.is_not(None),
            Application.deleted_at.is_(None),
            Application.status != ApplicationStatus.SAVED,
        )
    )
    role_ids = []
    for stored_id in stored_ids:
        # An application's `role_id` is whatever text the device sent.
        with suppress(ValueError):
            role_ids.append(UUID(stored_id))
    return role_ids


def build_profile_tasks(user: User) -> list[PlanTask]:
    reviewed_at = db.session.scalar(
        select(func.max(ProfileReview.created_at)).where(ProfileReview.user_id == user.id)
    )
    if reviewed_at is not None and get_now() - reviewed_at < PROFILE_REVIEW_INTERVAL:
        return []
    return [build_task(TaskKind.PROFILE, "Review your LinkedIn profile", "Get your top 3 fixes")]
