"""Lists open roles in the order that suits a user's CV, target role and visa route."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import product
from uuid import UUID

from sqlalchemy import Text, cast, false, literal, select, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from gradlane.analysis.matching.match_criteria import MatchCriteria, build_match_criteria
from gradlane.analysis.matching.search_terms import build_search_query
from gradlane.analysis.matching.sponsor_standing import SponsorStanding
from gradlane.analysis.matching.visa_rules import SalaryShortfall, find_salary_shortfall
from gradlane.extensions import db
from gradlane.models import Role, RoleAdvert, User
from gradlane.models.accounts import VisaRoute
from gradlane.models.roles import SponsorRank
from gradlane.schemas.base import PageQuery
from gradlane.schemas.roles import MatchQuery
from gradlane.services.match_ranking import Condition, SortKey, rank_leading_roles, rank_remaining_roles
from gradlane.services.pagination import Page, decode_cursor, encode_cursor

SPONSORED_VISA_ROUTES = (VisaRoute.SKILLED_WORKER, VisaRoute.GRADUATE)
STANDINGS_WITH_LICENCE = (SponsorStanding.LICENSED, SponsorStanding.B_RATED)


@dataclass(frozen=True)
class Match:
    role: Role
    match_pct: int
    salary_shortfall: SalaryShortfall | None


def list_matches(user: User, query: MatchQuery) -> Page[Match]:
    conditions = [
        build_search_condition(Role.keyword_vector, query.q),
        build_search_condition(Role.location_vector, query.location),
    ]
    if not query.sponsors_only:
        return list_page(user, conditions, query)
    conditions.append(Role.sponsor_standing.in_(STANDINGS_WITH_LICENCE))
    # No unconfirmed role has a licence, and PostgreSQL would read them all to find that out.
    return list_page(user, conditions, query, [SponsorRank.LICENSED, SponsorRank.CANNOT_SPONSOR])


def list_top_matches(user: User, limit: int, excluded_role_ids: Collection[UUID]) -> list[Match]:
    return list(list_page(user, [Role.id.not_in(excluded_role_ids)], PageQuery(limit=limit)).items)


def needs_sponsor(user: User) -> bool:
    return user.profile is not None and user.profile.visa_route in SPONSORED_VISA_ROUTES


def build_user_criteria(user: User) -> MatchCriteria:
    if user.profile is None:
        return build_match_criteria("", [])
    return build_match_criteria(user.profile.target_role, user.profile.skills)


def build_match(user: User, role: Role, match_pct: int) -> Match:
    return Match(role, match_pct, find_salary_shortfall(role.annual_salary) if needs_sponsor(user) else None)


def build_search_condition(vector: InstrumentedAttribute[str], text: str) -> Condition:
    if not text:
        return true()
    search_query = build_search_query(text)
    return vector.bool_op("@@")(cast(literal(search_query, Text), TSQUERY)) if search_query else false()


def list_page(
    user: User,
    conditions: Sequence[Condition],
    query: PageQuery,
    ranks: Sequence[SponsorRank] = tuple(SponsorRank),
) -> Page[Match]:
    """Read batches in turn until the page is full: each sponsor rank's leading roles, then its others."""
    criteria = build_user_criteria(user)
    groups = [Role.sponsor_rank == rank.value for rank in ranks] if needs_sponsor(user) else [true()]
    batches = product(groups, (rank_leading_roles, rank_remaining_roles))
    first_batch_index, after = parse_cursor(query.cursor) if query.cursor else (0, None)
    entries: list[tuple[int, SortKey]] = []
    for batch_index, (group, rank_roles) in enumerate(batches):
        # One role beyond the page tells whether another page follows.
        missing_count = query.limit + 1 - len(entries)
        if batch_index >= first_batch_index and missing_count:
            keys = rank_roles(criteria, [Role.is_open(), group, *conditions], after, missing_count)
            entries += [(batch_index, key) for key in keys]
            after = None
    matches = load_matches(user, [key for _, key in entries[: query.limit]])
    if len(entries) <= query.limit:
        return Page(matches, None)
    last_batch_index, last_key = entries[query.limit - 1]
    return Page(matches, encode_cursor([last_batch_index, *last_key]))


def parse_cursor(cursor: str) -> tuple[int, SortKey]:
    batch_index, score, posted_at, role_id = decode_cursor(cursor, [int, int, date, UUID])
    return batch_index, SortKey(score, posted_at, role_id)


def load_matches(user: User, keys: Sequence[SortKey]) -> list[Match]:
    statement = select(Role).where(Role.id.in_([key.role_id for key in keys]))
    statement = statement.options(joinedload(Role.advert).load_only(RoleAdvert.url))
    roles = {role.id: role for role in db.session.scalars(statement)}
    return [build_match(user, roles[key.role_id], key.score) for key in keys]
