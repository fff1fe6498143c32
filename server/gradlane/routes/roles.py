from uuid import UUID

from apiflask import APIBlueprint

from gradlane.analysis.adverts.seniority import Seniority
from gradlane.analysis.matching.sponsor_standing import SponsorStanding, get_sponsor_status
from gradlane.authentication import get_current_user
from gradlane.schemas.roles import (
    MatchQuery,
    RoleDetailResponse,
    RolePageResponse,
    RoleResponse,
    VisaRulesResponse,
)
from gradlane.services import matches, roles

blueprint = APIBlueprint("roles", __name__)


@blueprint.get("/matches")
@blueprint.input(MatchQuery, location="query", arg_name="query")
@blueprint.output(RolePageResponse)
def list_matches(query: MatchQuery) -> RolePageResponse:
    """List open roles, best match first. For a user who needs a sponsor, licensed sponsors lead."""
    page = matches.list_matches(get_current_user(), query)
    return RolePageResponse(items=list(map(build_role_response, page.items)), next_cursor=page.next_cursor)


@blueprint.get("/roles/<uuid:role_id>")
@blueprint.output(RoleDetailResponse)
def get_role(role_id: UUID) -> RoleDetailResponse:
    """Get a role, open or closed, with the reasons for its match."""
    detail = roles.get_role_detail(get_current_user(), role_id)
    role = detail.match.role
    return RoleDetailResponse(
        **dict(build_role_response(detail.match)),
        description=role.advert.description,
        sponsorship_quote=role.advert.sponsorship_quote,
        is_open=detail.is_open,
        is_for_experienced=role.seniority >= Seniority.EXPERIENCED,
        has_profile_skills=detail.has_profile_skills,
        matched_skills=detail.matched_skills,
        missing_skills=detail.missing_skills,
        visa_rules=VisaRulesResponse.model_validate(detail.visa_rules) if detail.visa_rules else None,
    )


def build_role_response(match: matches.Match) -> RoleResponse:
    role = match.role
    return RoleResponse(
        id=role.id,
        title=role.title,
        company=role.company,
        location=role.location,
        salary=role.salary,
        url=role.advert.url,
        posted_at=role.posted_at,
        closes_at=role.closes_at,
        match_pct=match.match_pct,
        sponsor_status=get_sponsor_status(role.sponsor_standing),
        is_b_rated=role.sponsor_standing is SponsorStanding.B_RATED,
        sponsorship_statement=role.sponsorship_statement,
        salary_shortfall=match.salary_shortfall,
    )
