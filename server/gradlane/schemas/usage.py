from datetime import datetime
from uuid import UUID

from pydantic import Field

from gradlane.models.billing import Tier
from gradlane.schemas.base import ResponseSchema


class LimitsResponse(ResponseSchema):
    """Monthly limits. Null means unlimited."""

    cv_scans: int | None
    interviews: int | None
    tests: int | None
    reviews: int | None


class UsageResponse(ResponseSchema):
    user_id: UUID
    tier: Tier
    month: str = Field(description="The current UTC month, as YYYY-MM.")
    resets_at: datetime
    cv_scans: int
    interviews: int
    tests: int
    reviews: int
    limits: LimitsResponse


class TierResponse(ResponseSchema):
    tier: Tier
    product_id: str | None = Field(description="The App Store product. Null for the free tier.")
    limits: LimitsResponse


class TierListResponse(ResponseSchema):
    items: list[TierResponse]
    next_cursor: None = None
