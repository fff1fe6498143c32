"""Turns a posting into the column values of its role."""

import hashlib
from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid5

from gradlane.analysis.adverts.dates import UK_TIME_ZONE
from gradlane.analysis.adverts.posting import Posting
from gradlane.analysis.adverts.requirements import find_required_skills
from gradlane.analysis.adverts.seniority import estimate_seniority
from gradlane.analysis.adverts.sponsorship import find_sponsorship_statement
from gradlane.analysis.matching.company_names import normalize_company_name
from gradlane.analysis.matching.match_criteria import list_skill_ids
from gradlane.analysis.matching.role_resolver import resolve_role
from gradlane.analysis.matching.search_terms import build_search_vector, list_title_terms, split_search_words
from gradlane.analysis.matching.skills import add_implied_skills

ROLE_ID_NAMESPACE = UUID("6f1d3c0e-52b7-4a8e-9c41-7d2a90b5e318")


@dataclass(frozen=True, slots=True)
class RoleRows:
    role_id: UUID
    company_key: str
    # None when the feed gives no date.
    posted_at: date | None
    role_values: dict[str, object]
    advert_values: dict[str, object]
    content_hash: str


def derive_role_id(posting: Posting) -> UUID:
    """Reposts share an id: the same company, title and town, whatever the link, date or feed."""
    town = posting.location.partition(",")[0]
    parts = (" ".join(split_search_words(text)) or text for text in (posting.company, posting.title, town))
    return uuid5(ROLE_ID_NAMESPACE, "|".join(parts))


def build_role_rows(role_id: UUID, posting: Posting) -> RoleRows:
    role_profile = resolve_role(posting.title)
    company_key = normalize_company_name(posting.company)
    skills = find_required_skills(posting.title, posting.description)
    statement = find_sponsorship_statement(f"{posting.description}\n\n{posting.title}")
    posted_at = posting.posted_at.astimezone(UK_TIME_ZONE).date() if posting.posted_at else None
    role_values: dict[str, object] = {
        "id": role_id,
        "is_withdrawn": False,
        "title": posting.title,
        "company": posting.company,
        "company_key": company_key,
        "location": posting.location,
        "salary": posting.salary.text if posting.salary else None,
        "annual_salary": posting.salary.annual_maximum if posting.salary else None,
        "closes_at": posting.closes_at,
        "seniority": estimate_seniority(posting.title, posting.description).value,
        "role_profile_id": role_profile.id if role_profile else None,
        "sector": role_profile.sector.value if role_profile else None,
        "skill_ids": list_skill_ids(skills),
        "title_terms": list_title_terms(posting.title),
        "keyword_vector": build_search_vector(posting.title, posting.company, *add_implied_skills(skills)),
        "location_vector": build_search_vector(posting.location, posting.region),
        "sponsorship_statement": statement.stance.value if statement else None,
    }
    advert_values: dict[str, object] = {
        "role_id": role_id,
        "url": posting.url,
        "company_url": posting.company_url,
        "description": posting.description,
        "skills": skills,
        "sponsorship_quote": statement.quote if statement else None,
    }
    content_hash = hashlib.blake2b(repr((posted_at, role_values, advert_values)).encode(), digest_size=16)
    return RoleRows(role_id, company_key, posted_at, role_values, advert_values, content_hash.hexdigest())
