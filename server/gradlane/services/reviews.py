"""Creates and lists LinkedIn profile reviews."""

from dataclasses import asdict

from sqlalchemy import select

from gradlane.analysis.profile.scorer import score_profile
from gradlane.models import ProfileReview, User
from gradlane.models.plans import TaskKind
from gradlane.models.usage import UsageCounter
from gradlane.schemas.base import PageQuery
from gradlane.schemas.reviews import ProfileReviewRequest
from gradlane.services.activity import record_activity
from gradlane.services.pagination import Page, fetch_page
from gradlane.services.usage import create_counted_record


def create_review(user: User, request: ProfileReviewRequest, idempotency_key: str | None) -> ProfileReview:
    return create_counted_record(
        user, UsageCounter.REVIEWS, ProfileReview, idempotency_key, lambda: _build_review(user, request)
    )


def list_reviews(user: User, query: PageQuery) -> Page[ProfileReview]:
    statement = select(ProfileReview).where(ProfileReview.user_id == user.id)
    return fetch_page(statement, query, [ProfileReview.created_at, ProfileReview.id])


def _build_review(user: User, request: ProfileReviewRequest) -> ProfileReview:
    target_role = user.profile.target_role if user.profile else None
    result = score_profile(request.headline, request.about, request.experience, target_role or "")
    record_activity(user, TaskKind.PROFILE)
    return ProfileReview(
        user_id=user.id,
        headline=request.headline,
        about=request.about,
        experience=request.experience,
        target_role=target_role,
        is_role_known=result.is_role_known,
        total=result.total,
        criteria=[{"name": name, "score": score} for name, score in result.criterion_scores.items()],
        fix_details=[{"criterion": item.criterion, **asdict(item.fix)} for item in result.fixes],
    )
