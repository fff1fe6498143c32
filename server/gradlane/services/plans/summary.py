"""Combines a plan with the figures that the Today screen shows above it."""

from gradlane.extensions import db
from gradlane.models import CvScan, Plan, User
from gradlane.schemas.plans import PlanResponse, PlanTaskResponse, WeekDayResponse
from gradlane.services.cv_scans import select_latest_scan
from gradlane.services.plans.history import build_week, calculate_streak, load_done_counts


def summarize_plan(user: User, plan: Plan) -> PlanResponse:
    done_counts = load_done_counts(user)
    week = build_week(done_counts, plan.date)
    scan = db.session.execute(
        select_latest_scan(user).with_only_columns(CvScan.score, CvScan.score_change)
    ).first()
    return PlanResponse(
        id=plan.id,
        user_id=plan.user_id,
        date=plan.date,
        daily_minutes=plan.daily_minutes,
        tasks=[PlanTaskResponse.model_validate(task) for task in plan.tasks],
        streak=calculate_streak(done_counts, plan.date),
        tasks_done_this_week=sum(day.done_count for day in week),
        week=[WeekDayResponse.model_validate(day) for day in week],
        cv_score=scan.score if scan else None,
        cv_score_change=scan.score_change if scan else None,
    )
