from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from gradlane.analysis.interview.delivery import Pace
from gradlane.analysis.interview.types import QuestionType, RubricLevel
from gradlane.models.interviews import InterviewKind, InterviewMode, InterviewStatus
from gradlane.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema

MIN_QUESTION_COUNT = 3
MAX_QUESTION_COUNT = 8
MAX_QUESTION_LENGTH = 500
# About twice the text of three minutes of fast speech.
MAX_ANSWER_LENGTH = 8000
# An answer can join several recordings.
MAX_SPOKEN_SECONDS = 3600

AnswerText = Annotated[str, Field(min_length=1, max_length=MAX_ANSWER_LENGTH)]
QuestionText = Annotated[str, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]
SpokenSeconds = Annotated[float, Field(ge=1, le=MAX_SPOKEN_SECONDS)]


class InterviewRequest(RequestSchema):
    kind: InterviewKind
    mode: InterviewMode
    question_count: int | None = Field(
        default=None,
        ge=1,
        le=MAX_QUESTION_COUNT,
        description=f"At least {MIN_QUESTION_COUNT}, unless `customQuestions` is given.",
    )
    role_id: UUID | None = None
    application_id: UUID | None = None
    custom_questions: list[QuestionText] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_QUESTION_COUNT,
        description="Asked as given, with no follow-ups. Their number overrides `questionCount`.",
    )

    @model_validator(mode="after")
    def reject_drill_options(self) -> Self:
        has_options = any([self.question_count, self.role_id, self.application_id, self.custom_questions])
        if self.kind is InterviewKind.DRILL and has_options:
            raise ValueError("kind=drill takes no questionCount, roleId, applicationId or customQuestions")
        return self

    @model_validator(mode="after")
    def require_min_question_count(self) -> Self:
        if self.question_count and self.question_count < MIN_QUESTION_COUNT and not self.custom_questions:
            raise ValueError(f"questionCount={self.question_count} is below {MIN_QUESTION_COUNT}")
        return self


class TurnRequest(RequestSchema):
    answer: AnswerText | None = Field(default=None, description="Required unless `audio` is uploaded.")
    turn_index: int | None = Field(
        default=None, ge=0, description="The question being answered. Repeating it replaces that answer."
    )
    mode: InterviewMode | None = None
    duration_seconds: SpokenSeconds | None = Field(
        default=None, description="Null for a typed answer. When omitted, that of the last uploaded `audio`."
    )


class AnswerRetryRequest(RequestSchema):
    answer: AnswerText
    duration_seconds: SpokenSeconds | None = None


class InterviewListQuery(PageQuery):
    kind: InterviewKind | None = None
    status: InterviewStatus | None = None


class AnswerFeedbackResponse(ResponseSchema):
    rating: int
    strengths: list[str]
    improvements: list[str]
    rewritten_example: str


class DeliveryResponse(ResponseSchema):
    duration_seconds: int
    words_per_minute: int
    pace: Pace
    advice: str


class AttemptResponse(ResponseSchema):
    answer: str | None
    feedback: AnswerFeedbackResponse | None
    delivery: DeliveryResponse | None


class TurnResponse(AttemptResponse):
    index: int
    question: str
    question_type: QuestionType
    label: str
    is_follow_up: bool
    retries: list[AttemptResponse]
    retries_left: int


class RubricScoreResponse(ResponseSchema):
    name: str
    score: int
    level: RubricLevel


class InterviewSummaryResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    kind: InterviewKind
    mode: InterviewMode
    status: InterviewStatus
    role: str
    question_count: int
    rating: int | None
    created_at: datetime
    completed_at: datetime | None


class InterviewResponse(InterviewSummaryResponse):
    turns: list[TurnResponse] = Field(description="The questions asked so far. Only the last can be open.")
    summary: str | None
    rubric: list[RubricScoreResponse]
    limitations: list[str]
    transcript: str | None = Field(default=None, description="Set in the reply to an `audio` upload.")


class InterviewListResponse(PageResponse[InterviewSummaryResponse]):
    pass


class DrillResponse(ResponseSchema):
    date: date
    question: str
    label: str
    session: InterviewSummaryResponse | None
