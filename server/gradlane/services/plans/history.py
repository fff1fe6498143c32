"""The streak and the current week, from the number of tasks done on each local date."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import func, select

from gradlane.extensions import db
from gradlane.models import Plan, User

ONE_DAY = timedelta(days=1)
DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class WeekDay:
    date: date
    done_count: int


def load_done_counts(user: User) -> dict[date, int]:
    """Return the number of tasks done on each date that has any."""
    # Two arrays are read several times faster than a row for each of hundreds of days.
    dates, done_counts = db.session.execute(
        select(func.array_agg(Plan.date), func.array_agg(Plan.done_count)).where(
            Plan.user_id == user.id, Plan.done_count > 0
        )
    ).one()
    return dict(zip(dates or [], done_counts or [], strict=True))


def calculate_streak(active_dates: Collection[date], today: date) -> int:
    """Count consecutive active dates. An inactive `today` does not end the streak: it is still open."""
    # The latest date is after `today` when the user has moved to an earlier time zone.
    day = max(active_dates, default=date.min)
    if day < today - ONE_DAY:
        return 0
    streak = 0
    while day in active_dates:
        streak += 1
        day -= ONE_DAY
    return streak


def build_week(done_counts: Mapping[date, int], today: date) -> list[WeekDay]:
    monday = today - ONE_DAY * today.weekday()
    days = [monday + ONE_DAY * offset for offset in range(DAYS_PER_WEEK)]
    return [WeekDay(day, done_counts.get(day, 0)) for day in days]
