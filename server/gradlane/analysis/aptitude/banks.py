"""Schemas and cached loaders for the written aptitude banks in `content/aptitude/`.

Stored tests refer to items by id, so an id is never renumbered or reused.
"""

from functools import cache
from itertools import chain
from typing import Self

from pydantic import Field, model_validator

from gradlane.content.loader import ContentModel, load_content, load_content_directory

# The order in which employers' tests present the subtests.
CRITICAL_THINKING_TOPICS = ("inference", "assumptions", "deduction", "interpretation", "arguments")
SCENARIO_ACTION_COUNT = 4


class AnswerOption(ContentModel):
    id: str
    label: str


class Topic(ContentModel):
    id: str
    label: str


class StatementItem(ContentModel):
    """A statement to judge against a passage. `answer` is the id of an `AnswerOption`."""

    id: str
    statement: str
    answer: str
    explanation: str


class CriticalThinkingPassage(ContentModel):
    id: str
    text: str
    items: tuple[StatementItem, ...]


class CriticalThinkingSubtest(ContentModel):
    topic: str
    label: str
    instructions: str
    options: tuple[AnswerOption, ...]
    passages: tuple[CriticalThinkingPassage, ...]

    @property
    def items(self) -> tuple[StatementItem, ...]:
        return tuple(item for passage in self.passages for item in passage.items)


class VerbalItem(StatementItem):
    topic: str


class VerbalPassage(ContentModel):
    id: str
    title: str
    text: str
    items: tuple[VerbalItem, ...]


class VerbalFormat(ContentModel):
    instructions: str
    options: tuple[AnswerOption, ...]
    topics: tuple[Topic, ...]


class VerbalBank(VerbalFormat):
    passages: tuple[VerbalPassage, ...]

    @property
    def items(self) -> tuple[VerbalItem, ...]:
        return tuple(item for passage in self.passages for item in passage.items)


class ScenarioAction(ContentModel):
    id: str
    text: str
    reason: str


class Scenario(ContentModel):
    """`most_effective` and `least_effective` are ids of `actions`."""

    id: str
    topic: str
    text: str
    actions: tuple[ScenarioAction, ...] = Field(
        min_length=SCENARIO_ACTION_COUNT, max_length=SCENARIO_ACTION_COUNT
    )
    most_effective: str
    least_effective: str
    explanation: str

    @model_validator(mode="after")
    def validate_keys(self) -> Self:
        keys = {self.most_effective, self.least_effective}
        if self.most_effective == self.least_effective or not keys <= {action.id for action in self.actions}:
            raise ValueError(
                f"{self.id}: most_effective={self.most_effective!r} and "
                f"least_effective={self.least_effective!r} must be two different action ids"
            )
        return self


class SituationalFormat(ContentModel):
    instructions: str
    topics: tuple[Topic, ...]


class SituationalBank(SituationalFormat):
    scenarios: tuple[Scenario, ...]


@cache
def load_critical_thinking_subtests() -> tuple[CriticalThinkingSubtest, ...]:
    return tuple(
        load_content(f"aptitude/critical_thinking/{topic}.yaml", CriticalThinkingSubtest)
        for topic in CRITICAL_THINKING_TOPICS
    )


@cache
def load_verbal_bank() -> VerbalBank:
    bank_format = load_content("aptitude/verbal/format.yaml", VerbalFormat)
    passages = chain(*load_content_directory("aptitude/verbal/passages", list[VerbalPassage]))
    return VerbalBank(**dict(bank_format), passages=tuple(passages))


@cache
def load_situational_bank() -> SituationalBank:
    bank_format = load_content("aptitude/situational/format.yaml", SituationalFormat)
    scenarios = chain(*load_content_directory("aptitude/situational/scenarios", list[Scenario]))
    return SituationalBank(**dict(bank_format), scenarios=tuple(scenarios))
