"""How the user's scores and applications have moved."""

from collections import Counter
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from gradlane.analysis.aptitude.questions import AptitudeType
from gradlane.extensions import db
from gradlane.models import Application, AptitudeTest, CvScan, InterviewSession, User
from gradlane.models.applications import ApplicationStatus
from gradlane.schemas.progress import (
    ProgressPointResponse,
    ProgressResponse,
    StageCountResponse,
    TestProgressResponse,
)

# More points than this cannot be told apart in a chart on a phone.
MAX_POINT_COUNT = 30


def get_progress(user: User) -> ProgressResponse:
    return ProgressResponse(
        cv_scores=list_points(CvScan.created_at, CvScan.score, CvScan.user_id == user.id),
        tests=[get_test_progress(user, test_type) for test_type in AptitudeType],
        interview_ratings=list_points(
            InterviewSession.completed_at, InterviewSession.rating, InterviewSession.user_id == user.id
        ),
        applications=count_applications(user),
    )


def get_test_progress(user: User, test_type: AptitudeType) -> TestProgressResponse:
    condition = (AptitudeTest.user_id == user.id) & (AptitudeTest.type == test_type)
    accuracies = list_points(AptitudeTest.completed_at, AptitudeTest.percentage, condition)
    return TestProgressResponse(type=test_type, accuracies=accuracies)


def count_applications(user: User) -> list[StageCountResponse]:
    statuses = db.session.scalars(select(Application.status).filter_by(user_id=user.id, deleted_at=None))
    counts = Counter(statuses)
    return [StageCountResponse(status=status, count=counts[status]) for status in ApplicationStatus]


def list_points(
    time_column: InstrumentedAttribute[datetime | None],
    value_column: InstrumentedAttribute[int | None],
    condition: ColumnElement[bool],
) -> list[ProgressPointResponse]:
    """Return the most recent rows that have a value, oldest first."""
    rows = db.session.execute(
        select(time_column.label("at"), value_column.label("value"))
        .where(condition, value_column.is_not(None))
        .order_by(time_column.desc())
        .limit(MAX_POINT_COUNT)
    ).all()
    return [ProgressPointResponse.model_validate(row) for row in reversed(rows)]
