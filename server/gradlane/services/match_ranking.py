"""Scores and orders roles in PostgreSQL. The weights are in analysis/matching/match_criteria.py."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Integer, case, cast, false, func, literal, select, tuple_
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

Condition = ColumnElement[bool]


class SortKey(NamedTuple):
    """Roles are listed in descending order of this key."""

    score: int
    posted_at: date
    role_id: UUID


def build_title_conditions(criteria: MatchCriteria) -> tuple[Condition, Condition]:
    """Return the conditions for a role of the target's kind, and for that or a related kind."""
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


def rank_roles(
    criteria: MatchCriteria, conditions: Sequence[Condition], after: SortKey | None, limit: int
) -> list[SortKey]:
    """Return the best `limit` roles that meet `conditions` and follow `after`.

    A score depends on the user, so no index can hold the order. An index does find the roles related to the
    target, and when enough of those beat the best possible unrelated score, the rest need not be read.
    """
    score = build_score(criteria).label("score")
    statement = select(score, Role.posted_at, Role.id).where(*conditions)
    statement = statement.order_by(score.desc(), Role.posted_at.desc(), Role.id.desc()).limit(limit)
    if after:
        statement = statement.where(tuple_(score, Role.posted_at, Role.id) < tuple_(*map(literal, after)))

    if after is None or after.score > criteria.max_unrelated_score:
        _, is_related = build_title_conditions(criteria)
        related_keys = [SortKey(*row) for row in db.session.execute(statement.where(is_related))]
        if len(related_keys) == limit and related_keys[-1].score > criteria.max_unrelated_score:
            return related_keys
    return [SortKey(*row) for row in db.session.execute(statement)]
