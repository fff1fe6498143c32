from datetime import date, datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from gradlane.analysis.adverts.sponsorship import SponsorshipStance
from gradlane.analysis.matching.sponsor_standing import SponsorStatus
from gradlane.analysis.matching.visa_rules import SalaryShortfall, VisaRules
from gradlane.schemas.base import PageQuery, PageResponse, ResponseSchema

MAX_FILTER_LENGTH = 200


class MatchQuery(PageQuery):
    q: str = Field(default="", max_length=MAX_FILTER_LENGTH, description="Words of a title, skill or company")
    location: str = Field(default="", max_length=MAX_FILTER_LENGTH)
    sponsors_only: bool = False


class RoleResponse(ResponseSchema):
    id: UUID
    title: str
    company: str
    location: str
    salary: str | None
    url: str
    posted_at: date
    closes_at: datetime | None
    match_pct: int
    sponsor_status: SponsorStatus
    is_b_rated: bool
    sponsorship_statement: SponsorshipStance | None
    salary_shortfall: SalaryShortfall | None = Field(description="Null unless the user needs a sponsor")


class RolePageResponse(PageResponse[RoleResponse]):
    pass


class VisaRulesResponse(ResponseSchema, VisaRules):
    model_config = ConfigDict(extra="ignore")


class RoleDetailResponse(RoleResponse):
    description: str
    sponsorship_quote: str | None
    is_open: bool
    is_for_experienced: bool
    has_profile_skills: bool = Field(description="False before a CV; every skill is then in missingSkills")
    matched_skills: list[str]
    missing_skills: list[str]
    visa_rules: VisaRulesResponse | None = Field(description="Null unless the user needs a sponsor")
