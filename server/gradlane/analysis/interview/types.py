"""The interface between the interview service and the coach that writes questions and feedback."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class QuestionType(StrEnum):
    """Selects the rubric that an answer is scored against."""

    COMPETENCY = "competency"
    MOTIVATIONAL = "motivational"
    STRENGTHS = "strengths"
    SITUATIONAL = "situational"
    COMMERCIAL_AWARENESS = "commercial_awareness"
    TECHNICAL = "technical"


class RubricLevel(StrEnum):
    WEAK = "weak"
    FAIR = "fair"
    STRONG = "strong"


@dataclass(frozen=True)
class Question:
    id: str
    text: str
    type: QuestionType
    # Shown above the question, for example "Problem solving".
    label: str
    is_follow_up: bool = False


@dataclass(frozen=True)
class QuestionRequest:
    target_role: str
    question_count: int
    seed: int
    cv_experience_lines: Sequence[str] = ()
    cv_skills: Sequence[str] = ()
    advert_text: str = ""
    # Oldest first, so that an exhausted pool restarts with the least recently asked question.
    asked_question_ids: Sequence[str] = ()


@dataclass(frozen=True)
class Turn:
    question: Question
    answer: str


@dataclass(frozen=True)
class AnswerFeedback:
    rating: int
    strengths: list[str]
    improvements: list[str]
    # Text in square brackets marks a fact that the user has to supply.
    rewritten_example: str


@dataclass(frozen=True)
class RubricScore:
    name: str
    # From 0 to 100.
    score: int
    level: RubricLevel


@dataclass(frozen=True)
class InterviewFeedback:
    rating: int
    summary: str
    rubric: list[RubricScore]
    # Sentences that tell the user what the coach could not judge.
    limitations: list[str]
    # One item for each turn, in the same order.
    answers: list[AnswerFeedback]


class CoachUnavailableError(Exception):
    """The coach failed, timed out or produced an invalid reply."""


class InterviewCoach(Protocol):
    """Any method may raise `CoachUnavailableError`."""

    def select_questions(self, request: QuestionRequest) -> list[Question]:
        """Return exactly `request.question_count` distinct questions."""

    def create_follow_up(self, turn: Turn) -> Question | None:
        """Return a question about a gap in `turn.answer`, or None. A follow-up has no follow-up."""

    def create_feedback(self, target_role: str, turns: Sequence[Turn]) -> InterviewFeedback:
        """Rate one or more `turns`. A follow-up turn comes directly after the turn that it refers to."""
