import re
from datetime import UTC, date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from gradlane.errors import ErrorCode
from gradlane.models.applications import ApplicationStatus, RoundOutcome
from gradlane.schemas.base import MAX_PAGE_SIZE, PageResponse, RequestSchema, ResponseSchema

MAX_BATCH_SIZE = 1000
MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 5000
MAX_URL_LENGTH = 2000
MAX_ROUND_COUNT = 30
MAX_ROUND_TYPE_LENGTH = 60
MAX_ID_LENGTH = 100
# The largest value of a PostgreSQL integer column.
MAX_REVISION = 2**31 - 1
# Wide enough for any wrong device clock, and clear of the years in which conversion to UTC overflows.
EARLIEST_TIME = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(9999, 1, 1, tzinfo=UTC)
WEB_URL_PATTERN = re.compile(r"https?://\S+", re.IGNORECASE)


def validate_time(value: datetime) -> datetime:
    if not EARLIEST_TIME <= value <= LATEST_TIME:
        raise ValueError(f"must be between the years {EARLIEST_TIME.year} and {LATEST_TIME.year}")
    return value.astimezone(UTC)


def validate_web_url(url: str | None) -> str | None:
    if url and not WEB_URL_PATTERN.fullmatch(url):
        raise ValueError("must be an http or https address")
    return url or None


Time = Annotated[AwareDatetime, AfterValidator(validate_time)]


class RoundRequest(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    date: Time
    type: str = Field(min_length=1, max_length=MAX_ROUND_TYPE_LENGTH)
    outcome: RoundOutcome = RoundOutcome.PENDING


class ApplicationRequest(RequestSchema):
    """A whole application as a device holds it after an edit."""

    id: UUID
    role_id: str | None = Field(default=None, max_length=MAX_ID_LENGTH)
    company: str = Field(default="", max_length=MAX_NAME_LENGTH, description="Required unless deleted.")
    title: str = Field(default="", max_length=MAX_NAME_LENGTH, description="Required unless deleted.")
    url: Annotated[str | None, Field(max_length=MAX_URL_LENGTH), AfterValidator(validate_web_url)] = None
    status: ApplicationStatus = ApplicationStatus.SAVED
    notes: str = Field(default="", max_length=MAX_NOTES_LENGTH)
    closing_date: date | None = None
    rounds: list[RoundRequest] = Field(default_factory=list, max_length=MAX_ROUND_COUNT)
    updated_at: Time = Field(description="When the edit was made. Over 5 minutes ahead is stored as now.")
    deleted_at: Time | None = None
    previous_status: ApplicationStatus | None = Field(
        default=None, description="The status that the device showed. Defaults to the stored one."
    )
    change_id: str | None = Field(
        default=None, max_length=MAX_ID_LENGTH, description="Unique to the edit, and kept on a retry."
    )

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.deleted_at is None and not (self.company and self.title):
            raise ValueError("company and title must not be blank")
        if len({interview_round.id for interview_round in self.rounds}) < len(self.rounds):
            raise ValueError("each round must have its own id")
        return self


class ApplicationBatchRequest(RequestSchema):
    items: list[ApplicationRequest] = Field(max_length=MAX_BATCH_SIZE)


class ApplicationChangesQuery(RequestSchema):
    after_revision: int = Field(default=0, ge=0, le=MAX_REVISION)
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RoundResponse(ResponseSchema):
    id: UUID
    application_id: UUID
    date: datetime
    type: str
    outcome: RoundOutcome


class ApplicationResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    role_id: str | None
    company: str
    title: str
    url: str | None
    status: ApplicationStatus
    notes: str
    closing_date: date | None
    rounds: list[RoundResponse]
    updated_at: datetime
    deleted_at: datetime | None
    revision: int


class ApplicationPageResponse(PageResponse[ApplicationResponse]): ...


class ApplicationChangesResponse(ResponseSchema):
    items: list[ApplicationResponse] = Field(description="In revision order, deletions included.")
    has_more: bool


class RejectedApplicationResponse(ResponseSchema):
    id: UUID
    code: ErrorCode
    message: str


class ApplicationBatchResponse(ResponseSchema):
    items: list[ApplicationResponse] = Field(description="The stored version of each application sent.")
    rejected: list[RejectedApplicationResponse]
