"""Decides whether an employer can sponsor a graduate hire, by exact comparison of company keys."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date

from rapidfuzz.distance import OSA
from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, case, exists, func, literal, select

from gradlane.analysis.matching.company_names import normalize_company_name
from gradlane.analysis.matching.sponsor_standing import SponsorStanding, SponsorStatus, get_sponsor_status
from gradlane.analysis.sponsors.search_terms import build_search_key
from gradlane.content.sponsor_words import load_sponsor_words
from gradlane.extensions import db
from gradlane.models import Sponsor, SponsorRegister
from gradlane.services.sponsor_register import find_register
from gradlane.services.sponsor_search import find_sponsors

MAX_POSSIBLE_MATCH_COUNT = 5

# When several organisations share a name, the one that can sponsor sets the badge.
_STANDING_ORDER = case(
    (Sponsor.standing == SponsorStanding.LICENSED, 0),
    (Sponsor.standing == SponsorStanding.B_RATED, 1),
    else_=2,
)


@dataclass(frozen=True)
class SponsorCheck:
    standing: SponsorStanding
    matches: Sequence[Sponsor] = ()
    possible_matches: Sequence[Sponsor] = ()
    register_date: date | None = None

    @property
    def sponsor_status(self) -> SponsorStatus:
        return get_sponsor_status(self.standing)

    @property
    def is_b_rated(self) -> bool:
        return self.standing is SponsorStanding.B_RATED


def check_company(company: str) -> SponsorCheck:
    register = find_register()
    if register is None:
        return SponsorCheck(SponsorStanding.UNKNOWN)
    company_key = normalize_company_name(company)
    matches = db.session.scalars(
        select(Sponsor).where(_match_company_key(literal(company_key))).order_by(_STANDING_ORDER, Sponsor.id)
    ).all()
    standing = matches[0].standing if matches else SponsorStanding.NOT_FOUND
    is_found = standing is not SponsorStanding.NOT_FOUND
    possible_matches = [] if is_found else _find_possible_matches(company_key, matches)
    return SponsorCheck(standing, matches, possible_matches, register.published_on)


def select_sponsor_standing(company_key: SQLColumnExpression[str]) -> ColumnElement[SponsorStanding]:
    """Return a scalar SQL expression for the standing of `company_key`, at one index probe per row."""
    best_standing = (
        select(Sponsor.standing)
        .where(_match_company_key(company_key))
        .order_by(_STANDING_ORDER)
        .limit(1)
        .correlate_except(Sponsor)
        .scalar_subquery()
    )
    default_standing = case(
        (exists(select(SponsorRegister.id)), SponsorStanding.NOT_FOUND.value),
        else_=SponsorStanding.UNKNOWN.value,
    )
    return func.coalesce(best_standing, default_standing)


def get_sponsor_standings(company_keys: Collection[str]) -> dict[str, SponsorStanding]:
    company_key = func.unnest(literal(list(company_keys), ARRAY(Text))).column_valued("company_key")
    rows = db.session.execute(select(company_key, select_sponsor_standing(company_key)))
    return dict(rows.all())


def _match_company_key(company_key: SQLColumnExpression[str]) -> ColumnElement[bool]:
    has_search_key = Sponsor.search_key == func.replace(company_key, " ", "")
    return has_search_key & Sponsor.company_keys.bool_op("?")(company_key)


def _find_possible_matches(company_key: str, matches: Sequence[Sponsor]) -> list[Sponsor]:
    generic_words = load_sponsor_words().generic_name_words
    words = [word for word in company_key.split() if word not in generic_words]
    search_key = build_search_key(words)
    similar_sponsors = [
        sponsor
        for sponsor in find_sponsors(words, MAX_POSSIBLE_MATCH_COUNT + len(matches), select(Sponsor))
        # A search also finds long names that merely contain a similar word.
        if all(word in sponsor.search_key for word in words)
        or OSA.distance(search_key, sponsor.search_key) <= 1
    ]
    candidates = [*similar_sponsors, *_find_parent_sponsors(words)]
    others = {sponsor.organisation_key: sponsor for sponsor in candidates}
    for sponsor in matches:
        others.pop(sponsor.organisation_key, None)
    return list(others.values())[:MAX_POSSIBLE_MATCH_COUNT]


def _find_parent_sponsors(words: Sequence[str]) -> Sequence[Sponsor]:
    """Find sponsors named by the leading words, such as Barclays for "Barclays Wealth Management"."""
    keys = [build_search_key(words[:word_count]) for word_count in range(1, len(words))]
    # A single shared word is weak evidence unless it is a large employer's brand.
    is_parent = Sponsor.search_key.in_(keys[1:]) | (Sponsor.search_key.in_(keys) & Sponsor.is_large_employer)
    statement = select(Sponsor).where(is_parent).order_by(Sponsor.search_key.desc(), Sponsor.id)
    return db.session.scalars(statement.limit(MAX_POSSIBLE_MATCH_COUNT)).all()
