"""Requests and responses of the profile optimiser."""

from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from gradlane.analysis.profile.scorer import CriterionName
from gradlane.schemas.base import PageResponse, RequestSchema, ResponseSchema

# Above LinkedIn's own limits, so that an overlong draft gets advice rather than an error.
MAX_HEADLINE_LENGTH = 500
MAX_ABOUT_LENGTH = 10_000
MAX_EXPERIENCE_LENGTH = 20_000


class ProfileReviewRequest(RequestSchema):
    headline: str = Field(default="", max_length=MAX_HEADLINE_LENGTH)
    about: str = Field(default="", max_length=MAX_ABOUT_LENGTH)
    experience: str = Field(default="", max_length=MAX_EXPERIENCE_LENGTH)

    @model_validator(mode="after")
    def require_text(self) -> Self:
        if not any(character.isalpha() for character in self.headline + self.about + self.experience):
            raise ValueError("at least one of headline, about and experience must contain words")
        return self


class ProfileCriterionResponse(ResponseSchema):
    name: CriterionName
    score: int


class ProfileFixResponse(ResponseSchema):
    criterion: CriterionName
    text: str
    quote: str | None
    highlight: str | None = Field(description="A substring of `quote`.")
    reason: str
    rewrite: str = Field(description="Square brackets mark facts that only the user knows.")
    skills: list[str]


class ProfileReviewResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    headline: str
    about: str
    experience: str
    target_role: str | None
    is_role_known: bool = Field(description="False when keywords were scored on general graduate skills.")
    criteria: list[ProfileCriterionResponse]
    total: int
    fix_details: list[ProfileFixResponse]
    created_at: datetime

    @computed_field
    def input_text(self) -> str:
        return "\n\n".join(text for text in (self.headline, self.about, self.experience) if text)

    @computed_field
    def fixes(self) -> list[str]:
        """The three `fixDetails` as plain text."""
        return [f"{fix.text}. Try: {fix.rewrite}" for fix in self.fix_details]


class ProfileReviewPageResponse(PageResponse[ProfileReviewResponse]):
    pass
