"""What a user's roles are scored against, and the weights of the match percentage.

    match % = (BASE_POINTS + TITLE_POINTS × title fit + skill points × skill coverage) × seniority factor

services/match_ranking.py evaluates this in PostgreSQL.
"""

import zlib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from gradlane.analysis.adverts.seniority import Seniority
from gradlane.analysis.matching.role_profiles import GENERAL_ROLE_ID, RoleProfile, load_role_profiles
from gradlane.analysis.matching.role_resolver import resolve_role
from gradlane.analysis.matching.search_terms import list_title_terms
from gradlane.analysis.matching.skills import add_implied_skills

# Lets seniority order the roles that match in no other way.
BASE_POINTS = 10
# The target role outweighs skills: a role of another kind stays under 50% whatever skills it shares.
TITLE_POINTS = 50
SKILL_POINTS = 40
# Before a CV, the target role's usual skills stand in. They count for less because they are unproven.
ASSUMED_SKILL_POINTS = 25
# A role in the target's sector, such as data engineer for a data analyst.
RELATED_TITLE_FIT = 0.5
# Coverage counts one extra skill held to this degree (times title fit), so 1 of 1 scores below 6 of 6.
SKILL_PRIOR = 0.5

SENIORITY_FACTORS = {
    Seniority.ENTRY: 1.0,
    Seniority.UNSTATED: 0.9,
    Seniority.EXPERIENCED: 0.6,
    Seniority.SENIOR: 0.35,
}


@dataclass(frozen=True)
class MatchCriteria:
    # None when the target role has no profile; roles are then compared by `title_terms` alone.
    role_profile: RoleProfile | None
    title_terms: list[str]
    skills: set[str]
    skill_points: int


def build_match_criteria(target_role: str, cv_skills: Sequence[str]) -> MatchCriteria:
    role_profile = resolve_role(target_role)
    assumed_profile = role_profile or load_role_profiles()[GENERAL_ROLE_ID]
    skills = cv_skills or (*assumed_profile.core_skills, *assumed_profile.supporting_skills)
    return MatchCriteria(
        role_profile=role_profile,
        title_terms=list_title_terms(target_role),
        skills=add_implied_skills(skills),
        skill_points=SKILL_POINTS if cv_skills else ASSUMED_SKILL_POINTS,
    )


def list_skill_ids(skill_names: Iterable[str]) -> list[int]:
    """Return sorted 31-bit hashes, which stay valid when the vocabulary gains or loses a skill."""
    return sorted({zlib.crc32(name.encode()) >> 1 for name in skill_names})
