"""The LinkedIn profile optimiser."""

from uuid import UUID

from apiflask import APIBlueprint

from gradlane.authentication import get_current_user
from gradlane.models import ProfileReview
from gradlane.schemas.base import IdempotencyHeaders, PageQuery
from gradlane.schemas.reviews import ProfileReviewPageResponse, ProfileReviewRequest, ProfileReviewResponse
from gradlane.services import reviews
from gradlane.services.records import get_owned_record

blueprint = APIBlueprint("reviews", __name__)


@blueprint.post("/reviews")
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(ProfileReviewRequest, arg_name="body")
@blueprint.output(ProfileReviewResponse, status_code=201)
def create_review(body: ProfileReviewRequest, headers: IdempotencyHeaders) -> ProfileReviewResponse:
    """Score a LinkedIn profile. Counts towards the monthly review limit."""
    review = reviews.create_review(get_current_user(), body, headers.idempotency_key)
    return ProfileReviewResponse.model_validate(review)


@blueprint.get("/reviews")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ProfileReviewPageResponse)
def list_reviews(query: PageQuery) -> ProfileReviewPageResponse:
    """List the user's reviews, newest first."""
    return ProfileReviewPageResponse.model_validate(reviews.list_reviews(get_current_user(), query))


@blueprint.get("/reviews/<uuid:review_id>")
@blueprint.output(ProfileReviewResponse)
def get_review(review_id: UUID) -> ProfileReviewResponse:
    """Get one review."""
    return ProfileReviewResponse.model_validate(
        get_owned_record(ProfileReview, review_id, get_current_user())
    )
