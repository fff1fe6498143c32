"""How the user's scores and applications have moved."""

from gradlane.models import User
from gradlane.schemas.progress import ProgressResponse


def get_progress(user: User) -> ProgressResponse:
    return ProgressResponse(cv_scores=[], tests=[], interview_ratings=[], applications=[])
