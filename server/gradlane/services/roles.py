"""Reads one role, and how it suits a user."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from gradlane.analysis.matching.visa_rules import VisaRules, load_visa_rules
from gradlane.errors import NotFoundError
from gradlane.extensions import db
from gradlane.models import Role, User
from gradlane.services.match_ranking import build_score
from gradlane.services.matches import Match, build_match, build_user_criteria, needs_sponsor


@dataclass(frozen=True)
class RoleDetail:
    match: Match
    is_open: bool
    has_profile_skills: bool
    matched_skills: list[str]
    missing_skills: list[str]
    visa_rules: VisaRules | None


def get_role(role_id: UUID) -> Role:
    """Return the role, even if it has closed."""
    role = db.session.get(Role, role_id)
    if role is None:
        raise NotFoundError
    return role


def get_role_detail(user: User, role_id: UUID) -> RoleDetail:
    role = get_role(role_id)
    criteria = build_user_criteria(user)
    score, is_open = db.session.execute(
        select(build_score(criteria), Role.is_open()).where(Role.id == role_id)
    ).one()
    has_profile_skills = bool(user.profile and user.profile.skills)
    held_skills = criteria.skills if has_profile_skills else set()
    return RoleDetail(
        match=build_match(user, role, score),
        is_open=is_open,
        has_profile_skills=has_profile_skills,
        matched_skills=[skill for skill in role.advert.skills if skill in held_skills],
        missing_skills=[skill for skill in role.advert.skills if skill not in held_skills],
        visa_rules=load_visa_rules() if needs_sponsor(user) else None,
    )
