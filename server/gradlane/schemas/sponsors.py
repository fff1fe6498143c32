from datetime import date
from typing import Self

from pydantic import Field

from gradlane.analysis.matching.company_names import split_words
from gradlane.analysis.matching.sponsor_standing import SponsorStanding, SponsorStatus
from gradlane.analysis.sponsors.organisations import SponsorRating
from gradlane.models import Sponsor
from gradlane.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema
from gradlane.schemas.roles import RoleResponse

# The longest registered name has 140 characters.
MAX_NAME_LENGTH = 300
MAX_FILTER_LENGTH = 100


class SponsorSearchQuery(PageQuery):
    q: str = Field(default="", max_length=MAX_NAME_LENGTH)
    town: str = Field(default="", max_length=MAX_FILTER_LENGTH)
    route: str = Field(default="", max_length=MAX_FILTER_LENGTH)


class SponsorCheckQuery(RequestSchema):
    company: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)


class SponsorDetailQuery(RequestSchema):
    name: str
    town: str = ""


class SponsorResponse(ResponseSchema):
    name: str
    town: str
    county: str | None
    other_towns: list[str]
    routes: list[str]
    type_rating: SponsorRating
    standing: SponsorStanding

    @classmethod
    def from_sponsor(cls, sponsor: Sponsor, preferred_town: str = "", **fields: object) -> Self:
        """A company licensed in several towns is shown in the one that matches `preferred_town`."""
        town_words = set(split_words(preferred_town))
        (town, county), *other_locations = sorted(
            sponsor.locations, key=lambda location: not town_words.issubset(split_words(location[0]))
        )
        return cls(
            name=sponsor.name,
            town=town,
            county=county,
            other_towns=[other_town for other_town, _ in other_locations],
            routes=sponsor.routes,
            type_rating=sponsor.type_rating,
            standing=sponsor.standing,
            **fields,
        )


class SponsorResultResponse(SponsorResponse):
    open_role_count: int


class SponsorDetailResponse(SponsorResultResponse):
    website_url: str | None
    hiring_locations: list[str]
    roles: list[RoleResponse] = Field(description="The open roles that best match the user")


class SponsorPageResponse(PageResponse[SponsorResultResponse]):
    register_date: date | None


class SponsorCheckResponse(ResponseSchema):
    sponsor_status: SponsorStatus
    is_b_rated: bool
    matches: list[SponsorResponse]
    possible_matches: list[SponsorResponse]
    register_date: date | None


class SponsorRegisterResponse(ResponseSchema):
    published_on: date
    organisation_count: int
    routes: list[str]
    version: str
