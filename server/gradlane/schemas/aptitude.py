from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from gradlane.analysis.aptitude.questions import AptitudeType, DataKind
from gradlane.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema

MIN_QUESTION_COUNT = 10
MAX_QUESTION_COUNT = 20
# Above the longest test, which has 20 questions of 90 s with extra time.
MAX_ANSWER_SECONDS = 3600


class StartTestRequest(RequestSchema):
    type: AptitudeType
    question_count: int = Field(default=MIN_QUESTION_COUNT, ge=MIN_QUESTION_COUNT, le=MAX_QUESTION_COUNT)
    has_extra_time: bool = False
    topic: str | None = Field(default=None, description="A topic id from a result of the same type")


class TestAnswerRequest(RequestSchema):
    item_id: str
    answer_index: int | None = Field(default=None, ge=0)
    least_index: int | None = Field(default=None, ge=0)
    seconds: float = Field(default=0, ge=0, le=MAX_ANSWER_SECONDS)


class TestAnswersRequest(RequestSchema):
    answers: list[TestAnswerRequest] = Field(default=[], max_length=MAX_QUESTION_COUNT)


class TestHistoryQuery(PageQuery):
    type: AptitudeType | None = None


class PassageResponse(ResponseSchema):
    kind: Literal["passage"]
    title: str | None
    text: str


class DataSeriesResponse(ResponseSchema):
    name: str
    values: list[float]
    formatted_values: list[str]


class DataStimulusResponse(ResponseSchema):
    kind: DataKind
    title: str
    labels: list[str]
    series: list[DataSeriesResponse]


class TestItemResponse(ResponseSchema):
    """All that the app learns of a question before the test ends."""

    id: str
    section: str | None
    instructions: str
    stimulus: PassageResponse | DataStimulusResponse | None
    stem: str
    options: list[str]


class TestAnswerResponse(ResponseSchema):
    item_id: str
    answer_index: int | None
    least_index: int | None
    seconds: float


class TestRecordResponse(ResponseSchema):
    id: UUID
    type: AptitudeType
    questions: int = Field(validation_alias="question_count")
    has_extra_time: bool
    started_at: datetime
    deadline_at: datetime
    completed_at: datetime | None


class TestScoreResponse(TestRecordResponse):
    correct: int = Field(validation_alias="correct_count")
    percentage: int
    seconds_used: int
    is_late: bool


class TestHistoryResponse(PageResponse[TestScoreResponse]): ...


class TestSessionResponse(TestRecordResponse):
    seconds_left: float = Field(description="By the server's clock, so that the device's does not matter")
    items: list[TestItemResponse]
    answers: list[TestAnswerResponse]


class TestSolutionResponse(TestItemResponse):
    topic_label: str
    answer_index: int
    least_index: int | None
    explanation: str
    option_notes: list[str | None]


class MarkedAnswerResponse(ResponseSchema):
    question: TestSolutionResponse
    answer: TestAnswerResponse
    is_correct: bool


class TopicAccuracyResponse(ResponseSchema):
    id: str
    label: str
    correct: int
    questions: int


class TestResultResponse(TestScoreResponse):
    percentage_change: int | None = Field(description="In points, from the previous test of this type")
    is_best: bool
    review: list[MarkedAnswerResponse]
    topics: list[TopicAccuracyResponse] = Field(description="Weakest first")
    weakest_topic: TopicAccuracyResponse | None


class TestTypeSummaryResponse(ResponseSchema):
    type: AptitudeType
    seconds_per_question: int
    extra_time_percent: int
    completed_count: int
    best_percentage: int | None
    accuracy_percentage: int | None
    unfinished_test: TestRecordResponse | None


class TestSummaryResponse(ResponseSchema):
    types: list[TestTypeSummaryResponse]
