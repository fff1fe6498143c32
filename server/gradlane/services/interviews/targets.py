"""The role that an interview practises for."""

from dataclasses import dataclass
from uuid import UUID

from gradlane.errors import NotFoundError
from gradlane.models import Application, User
from gradlane.schemas.interviews import InterviewRequest
from gradlane.services.records import get_owned_record
from gradlane.services.roles import get_role

# Used before onboarding, when the user has no target role.
DEFAULT_TARGET_ROLE = "Graduate"


@dataclass(frozen=True)
class InterviewTarget:
    title: str
    advert_text: str = ""


def get_target_role(user: User) -> str:
    return user.profile.target_role if user.profile else DEFAULT_TARGET_ROLE


def get_interview_target(user: User, options: InterviewRequest) -> InterviewTarget:
    if options.role_id is not None:
        role = get_role(options.role_id)
        return InterviewTarget(role.title, role.advert.description)
    if options.application_id is not None:
        application = get_owned_record(Application, options.application_id, user)
        if application.deleted_at is not None:
            raise NotFoundError
        return InterviewTarget(application.title, find_advert_text(application))
    return InterviewTarget(get_target_role(user))


def find_advert_text(application: Application) -> str:
    """Return an empty string when the application's `role_id`, which a device supplies, names no role."""
    try:
        return get_role(UUID(application.role_id or "")).advert.description
    except (ValueError, NotFoundError):
        return ""
