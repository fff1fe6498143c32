from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from gradlane.authentication import get_current_user
from gradlane.errors import NotFoundError
from gradlane.routes.roles import build_role_response
from gradlane.schemas.sponsors import (
    SponsorCheckQuery,
    SponsorCheckResponse,
    SponsorDetailQuery,
    SponsorDetailResponse,
    SponsorPageResponse,
    SponsorRegisterResponse,
    SponsorResponse,
    SponsorResultResponse,
    SponsorSearchQuery,
)
from gradlane.services import sponsor_check, sponsor_register, sponsor_roles, sponsor_search

SNAPSHOT_CONTENT_TYPE = "text/plain; charset=utf-8"

blueprint = APIBlueprint("sponsors", __name__)


@blueprint.get("/sponsors")
@blueprint.input(SponsorSearchQuery, location="query", arg_name="query")
@blueprint.output(SponsorPageResponse)
def search_sponsors(query: SponsorSearchQuery) -> SponsorPageResponse:
    """Search the register by name or trading name."""
    page = sponsor_search.search_sponsors(query)
    register = sponsor_register.find_register()
    role_counts = sponsor_roles.count_open_roles(page.items)
    return SponsorPageResponse(
        items=[
            SponsorResultResponse.from_sponsor(sponsor, query.town, open_role_count=role_count)
            for sponsor, role_count in zip(page.items, role_counts, strict=True)
        ],
        next_cursor=page.next_cursor,
        register_date=register.published_on if register else None,
    )


@blueprint.get("/sponsors/detail")
@blueprint.input(SponsorDetailQuery, location="query", arg_name="query")
@blueprint.output(SponsorDetailResponse)
def get_sponsor(query: SponsorDetailQuery) -> SponsorDetailResponse:
    """Get an organisation by the name and town of a search result, with its company details and roles."""
    sponsor = sponsor_search.get_sponsor(query.name, query.town)
    details = sponsor_roles.get_company_details(get_current_user(), sponsor)
    return SponsorDetailResponse.from_sponsor(
        sponsor,
        query.town,
        open_role_count=details.open_role_count,
        website_url=details.website_url,
        hiring_locations=details.hiring_locations,
        roles=list(map(build_role_response, details.matches)),
    )


@blueprint.get("/sponsors/check")
@blueprint.input(SponsorCheckQuery, location="query", arg_name="query")
@blueprint.output(SponsorCheckResponse)
def check_sponsor(query: SponsorCheckQuery) -> SponsorCheckResponse:
    """Check whether an employer holds a Skilled Worker licence."""
    check = sponsor_check.check_company(query.company)
    return SponsorCheckResponse(
        sponsor_status=check.sponsor_status,
        is_b_rated=check.is_b_rated,
        matches=[SponsorResponse.from_sponsor(sponsor) for sponsor in check.matches],
        possible_matches=[SponsorResponse.from_sponsor(sponsor) for sponsor in check.possible_matches],
        register_date=check.register_date,
    )


@blueprint.get("/sponsors/register")
@blueprint.output(SponsorRegisterResponse)
def get_register() -> SponsorRegisterResponse:
    """Describe the loaded edition of the register; 404 before the first import."""
    register = sponsor_register.find_register()
    if register is None:
        raise NotFoundError
    return SponsorRegisterResponse.model_validate(register)


@blueprint.get("/sponsors/snapshot")
@blueprint.output(FileSchema(), content_type=SNAPSHOT_CONTENT_TYPE)
def get_snapshot() -> Response:
    """Download the whole register as gzipped JSON Lines. The ETag is the register's `version`."""
    register = sponsor_register.get_register_with_snapshot()
    response = Response(register.snapshot, content_type=SNAPSHOT_CONTENT_TYPE)
    response.content_encoding = "gzip"
    response.set_etag(register.version)
    response.make_conditional(request)
    return response
