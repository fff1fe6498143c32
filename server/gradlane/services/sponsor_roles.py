"""What our roles say about a sponsor. The register itself has no company details."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select

from gradlane.extensions import db
from gradlane.models import Role, RoleAdvert, Sponsor, User
from gradlane.schemas.base import PageQuery
from gradlane.services.matches import Match, list_page

MAX_LISTED_ROLE_COUNT = 20
MAX_HIRING_LOCATION_COUNT = 5


@dataclass(frozen=True)
class CompanyDetails:
    website_url: str | None
    hiring_locations: Sequence[str]
    open_role_count: int
    matches: Sequence[Match]


def count_open_roles(sponsors: Sequence[Sponsor]) -> list[int]:
    """Return a count for each sponsor, in one query."""
    company_keys = [key for sponsor in sponsors for key in sponsor.company_keys]
    rows = db.session.execute(
        select(Role.company_key, func.count())
        .where(Role.company_key.in_(company_keys), Role.is_open())
        .group_by(Role.company_key)
    )
    counts = Counter(dict(rows.all()))
    return [sum(counts[key] for key in set(sponsor.company_keys)) for sponsor in sponsors]


def get_company_details(user: User, sponsor: Sponsor) -> CompanyDetails:
    is_own_role = Role.company_key.in_(sponsor.company_keys)
    website_url = db.session.scalar(
        select(RoleAdvert.company_url)
        .join(Role)
        .where(is_own_role, RoleAdvert.company_url.is_not(None))
        .order_by(Role.posted_at.desc())
        .limit(1)
    )
    [open_role_count] = count_open_roles([sponsor])
    # Most sponsors have no open role, and ranking none still takes a query for each batch.
    if open_role_count == 0:
        return CompanyDetails(website_url, hiring_locations=[], open_role_count=0, matches=[])
    locations = db.session.scalars(
        select(Role.location)
        .where(is_own_role, Role.is_open(), Role.location != "")
        .group_by(Role.location)
        .order_by(func.count().desc(), Role.location)
        .limit(MAX_HIRING_LOCATION_COUNT)
    ).all()
    matches = list_page(user, [is_own_role], PageQuery(limit=MAX_LISTED_ROLE_COUNT)).items
    return CompanyDetails(website_url, locations, open_role_count, matches)
