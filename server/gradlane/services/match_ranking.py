"""Scores and orders roles in PostgreSQL. The weights are in analysis/matching/match_criteria.py."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Select,
    Subquery,
    case,
    cast,
    desc,
    false,
    func,
    literal,
    select,
    tuple_,
    union,
)
from sqlalchemy.dialects.postgresql import ARRAY

from gradlane.analysis.matching.match_criteria import (
    BASE_POINTS,
    RELATED_TITLE_FIT,
    SENIORITY_FACTORS,
    SKILL_PRIOR,
    TITLE_POINTS,
    MatchCriteria,
    list_skill_ids,
)
from gradlane.extensions import db
from gradlane.models import Role

# Over thirty pages of cards, and few enough to find and score in about 10 ms under any filter.
RECENT_ROLE_COUNT = 1000
NEWEST_FIRST = (Role.posted_at.desc(), Role.id.desc())

Condition = ColumnElement[bool]


class SortKey(NamedTuple):
    """Roles are listed in descending order of this key."""

    score: int
    posted_at: date
    role_id: UUID


def build_title_conditions(criteria: MatchCriteria) -> tuple[Condition, Condition]:
    """Return the conditions for a role of the target's kind, and for one of a related kind."""
    if criteria.role_profile:
        return (
            Role.role_profile_id == criteria.role_profile.id,
            Role.sector == criteria.role_profile.sector.value,
        )
    if criteria.title_terms:
        # The last word of a title names the occupation: a marine biologist is a biologist.
        return Role.title_terms.contains(criteria.title_terms), Role.title_terms.contains(
            criteria.title_terms[-1:]
        )
    return false(), false()


def build_score(criteria: MatchCriteria) -> ColumnElement[int]:
    is_target, is_related = build_title_conditions(criteria)
    title_fit = case((is_target, 1.0), (is_related, RELATED_TITLE_FIT), else_=0.0)
    user_skill_ids = literal(list_skill_ids(criteria.skills), ARRAY(Integer))
    # intarray's & is set intersection.
    matched_count = func.cardinality(Role.skill_ids.op("&")(user_skill_ids), type_=Double)
    coverage = (matched_count + SKILL_PRIOR * title_fit) / (
        func.cardinality(Role.skill_ids, type_=Double) + 1.0
    )
    factor = case({level.value: factor for level, factor in SENIORITY_FACTORS.items()}, value=Role.seniority)
    return cast((BASE_POINTS + TITLE_POINTS * title_fit + criteria.skill_points * coverage) * factor, Integer)


def rank_leading_roles(
    criteria: MatchCriteria, conditions: Sequence[Condition], after: SortKey | None, limit: int
) -> list[SortKey]:
    """Rank every role of the target's kind, and the newest RECENT_ROLE_COUNT of any kind.

    A score depends on the user, so no index can hold the order, and scoring a large catalogue is too slow.
    These two sets hold the likely best matches, and indexes find both.
    """
    is_target, _ = build_title_conditions(criteria)
    roles = select_sort_keys(criteria).where(*conditions)
    candidates = union(roles.where(is_target), roles.order_by(*NEWEST_FIRST).limit(RECENT_ROLE_COUNT))
    return fetch_best_keys(candidates.subquery(), after, limit)


def rank_remaining_roles(
    criteria: MatchCriteria, conditions: Sequence[Condition], after: SortKey | None, limit: int
) -> list[SortKey]:
    """Rank the roles that `rank_leading_roles` leaves out."""
    older_roles = (
        select(Role.posted_at, Role.id).where(*conditions).order_by(*NEWEST_FIRST).offset(RECENT_ROLE_COUNT)
    )
    cutoff = db.session.execute(older_roles.limit(1)).first()
    if cutoff is None:
        return []
    is_target, _ = build_title_conditions(criteria)
    is_older = tuple_(Role.posted_at, Role.id) <= tuple_(*map(literal, cutoff))
    # `is_target` is NULL, not false, for a role with no profile.
    candidates = select_sort_keys(criteria).where(*conditions, is_older, is_target.is_not(True))
    return fetch_best_keys(candidates.subquery(), after, limit)


def select_sort_keys(criteria: MatchCriteria) -> Select[int, date, UUID]:
    return select(build_score(criteria).label("score"), Role.posted_at, Role.id)


def fetch_best_keys(candidates: Subquery, after: SortKey | None, limit: int) -> list[SortKey]:
    statement = select(candidates).order_by(*map(desc, candidates.c)).limit(limit)
    if after:
        statement = statement.where(tuple_(*candidates.c) < tuple_(*map(literal, after)))
    return [SortKey(*row) for row in db.session.execute(statement)]
