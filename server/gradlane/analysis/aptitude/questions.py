"""The form in which a test stores its questions, whichever source they came from."""

from enum import StrEnum, auto
from typing import Literal

from pydantic import BaseModel


class AptitudeType(StrEnum):
    CRITICAL_THINKING = auto()
    NUMERICAL = auto()
    VERBAL = auto()
    SJT = auto()


# The pace of employers' tests. Situational tests are rarely timed tightly.
SECONDS_PER_QUESTION = {
    AptitudeType.CRITICAL_THINKING: 45,
    AptitudeType.NUMERICAL: 75,
    AptitudeType.VERBAL: 40,
    AptitudeType.SJT: 90,
}

# The adjustment that employers most often grant.
EXTRA_TIME_PERCENT = 25

DataKind = Literal["table", "bar", "line", "pie"]


class PassageStimulus(BaseModel):
    kind: Literal["passage"] = "passage"
    title: str | None
    text: str


class DataSeries(BaseModel):
    name: str
    values: list[float]
    formatted_values: list[str]


class DataStimulus(BaseModel):
    """A table or chart. Each series has one value per label."""

    kind: DataKind
    title: str
    labels: list[str]
    series: list[DataSeries]


class Question(BaseModel):
    # Opaque, because the app receives it while the test is running.
    id: str
    # The critical thinking subtest, which unlike `topic` is no hint.
    section: str | None = None
    instructions: str
    stimulus: PassageStimulus | DataStimulus | None
    stem: str
    options: list[str]

    topic: str
    topic_label: str
    answer_index: int
    # Situational questions only. Their `answer_index` is the most effective action.
    least_index: int | None = None
    explanation: str
    # One per option: the mistake that leads to it, or the reason for a situational action.
    option_notes: list[str | None]


class Answer(BaseModel):
    item_id: str
    answer_index: int | None = None
    least_index: int | None = None
    seconds: float = 0
