"""`python -m dev.backdate EMAIL` spreads an account's records over past months, for screenshots."""

import sys
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from dev.app import create_app
from gradlane.extensions import db
from gradlane.models import AptitudeTest, CvScan, InterviewSession, Plan, ProfileReview, User
from gradlane.models.base import OwnedRecord
from gradlane.services.profiles import get_local_date

HISTORY_DAY_COUNT = 90
STREAK_DAY_COUNT = 11
TEST_SECONDS = 405

TimeColumns = Sequence[InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]]

# Records are ordered by the first column.
TIME_COLUMNS: dict[type[OwnedRecord], TimeColumns] = {
    CvScan: [CvScan.created_at],
    InterviewSession: [InterviewSession.created_at, InterviewSession.completed_at],
    AptitudeTest: [AptitudeTest.started_at, AptitudeTest.deadline_at, AptitudeTest.completed_at],
    ProfileReview: [ProfileReview.created_at],
}


def spread_records(user: User, model: type[OwnedRecord], columns: TimeColumns) -> None:
    records = db.session.scalars(select(model).filter_by(user_id=user.id).order_by(columns[0].desc())).all()
    for index, record in enumerate(records):
        offset = timedelta(days=index * HISTORY_DAY_COUNT // len(records))
        for column in columns:
            setattr(record, column.key, getattr(record, column.key) - offset)


def set_test_durations(user: User) -> None:
    """Tests that a script finished took no time."""
    db.session.execute(update(AptitudeTest).filter_by(user_id=user.id).values(seconds_used=TEST_SECONDS))


def add_past_plans(user: User) -> None:
    today = get_local_date(user)
    db.session.add_all(
        Plan(user_id=user.id, date=today - timedelta(days=age), daily_minutes=20, done_count=1 + age % 3)
        for age in range(1, STREAK_DAY_COUNT + 1)
    )


def backdate_account(email: str) -> None:
    user = db.session.scalars(select(User).filter_by(email=email)).unique().one()
    for model, columns in TIME_COLUMNS.items():
        spread_records(user, model, columns)
    set_test_durations(user)
    add_past_plans(user)
    db.session.commit()


if __name__ == "__main__":
    with create_app().app_context():
        backdate_account(sys.argv[1])
