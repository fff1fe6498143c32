"""Combines a plan with the figures that the Today screen shows above it."""

from gradlane.models import Plan, User
from gradlane.schemas.plans import PlanResponse, PlanTaskResponse, WeekDayResponse
from gradlane.services.plans.history import build_week, calculate_streak, load_done_counts


def summarize_plan(user: User, plan: Plan) -> PlanResponse:
    done_counts = load_done_counts(user)
    week = build_week(done_counts, plan.date)
    scores: list[int] = []
    return PlanResponse(
        id=plan.id,
        user_id=plan.user_id,
        date=plan.date,
        daily_minutes=plan.daily_minutes,
        tasks=[PlanTaskResponse.model_validate(task) for task in plan.tasks],
        streak=calculate_streak(done_counts, plan.date),
        tasks_done_this_week=sum(day.done_count for day in week),
        week=[WeekDayResponse.model_validate(day) for day in week],
        cv_score=scores[-1] if scores else None,
        cv_score_change=scores[-1] - scores[-2] if len(scores) > 1 else None,
    )
