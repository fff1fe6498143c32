"""The onboarding answers, and the user's local date."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert

from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import Profile, User
from gradlane.schemas.accounts import ProfileRequest
from gradlane.schemas.events import EventType
from gradlane.services.events import publish_event

DEFAULT_TIME_ZONE = "Europe/London"


def save_profile(user: User, answers: ProfileRequest) -> Profile:
    values = answers.model_dump(exclude_none=True)
    if answers.skills is not None:
        values["skills"] = remove_duplicate_skills(answers.skills)
    profile = db.session.scalars(
        insert(Profile)
        .values({"user_id": user.id, "time_zone": DEFAULT_TIME_ZONE} | values)
        .on_conflict_do_update(index_elements=[Profile.user_id], set_=values)
        .returning(Profile)
        .execution_options(populate_existing=True)
    ).one()
    publish_event(user.id, EventType.USER, user.id)
    db.session.commit()
    return profile


def remove_duplicate_skills(skills: list[str]) -> list[str]:
    return list({skill.casefold(): skill for skill in skills}.values())


def get_time_zone(user: User) -> ZoneInfo:
    return ZoneInfo(user.profile.time_zone if user.profile else DEFAULT_TIME_ZONE)


def get_local_date(user: User) -> date:
    return get_now().astimezone(get_time_zone(user)).date()
