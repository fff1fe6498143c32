"""The interview coach that has a self-hosted language model write the questions and the feedback."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from gradlane.analysis.interview.assessment import assess_turn
from gradlane.analysis.interview.built_in_coach import BuiltInCoach
from gradlane.analysis.interview.classification import create_question
from gradlane.analysis.interview.content import DefectName, Dimension
from gradlane.analysis.interview.follow_ups import create_follow_up
from gradlane.analysis.interview.points import MAX_POINT_COUNT
from gradlane.analysis.interview.selection import select_questions
from gradlane.analysis.interview.summary import (
    GENERAL_LIMITATION,
    calculate_overall_rating,
    create_rubric_scores,
)
from gradlane.analysis.interview.types import (
    AnswerFeedback,
    CoachUnavailableError,
    InterviewFeedback,
    Question,
    QuestionRequest,
    QuestionType,
    Turn,
)
from gradlane.clients.language_model import LanguageModelClient
from gradlane.content.loader import ContentModel, load_content

# These keep a prompt within the context window of a small model.
MAX_ADVERT_LENGTH = 4000
MAX_CV_ITEM_COUNT = 30
# Models tend to praise these non-answers, and the rules detect them reliably.
NON_ANSWER_DEFECTS = frozenset(
    {DefectName.EMPTY, DefectName.TOO_SHORT, DefectName.GIBBERISH, DefectName.REPETITION}
)


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text contains NUL, which PostgreSQL cannot store")
    return text


Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1), AfterValidator(_reject_nul)]
Score = Annotated[int, Field(ge=0, le=100)]


class Prompts(ContentModel):
    questions: str
    feedback: str


class QuestionReply(BaseModel):
    text: Text
    type: QuestionType


class QuestionsReply(BaseModel):
    questions: list[QuestionReply]


class AnswerReply(BaseModel):
    strengths: list[Text] = Field(max_length=MAX_POINT_COUNT)
    improvements: list[Text] = Field(min_length=1, max_length=MAX_POINT_COUNT)
    rating: int = Field(ge=1, le=5)
    rewritten_example: Text


class RubricReply(BaseModel):
    relevance: Score
    specifics: Score
    own_actions: Score
    reasoning: Score
    outcome: Score
    reflection: Score


class FeedbackReply(BaseModel):
    answers: list[AnswerReply]
    rubric: RubricReply
    summary: Text


@cache
def load_prompts() -> Prompts:
    return load_content("interview/prompts.yaml", Prompts)


@dataclass(frozen=True)
class LanguageModelCoach:
    client: LanguageModelClient

    def select_questions(self, request: QuestionRequest) -> list[Question]:
        """The model starts from unasked bank questions, which varies it from one interview to the next."""
        suggestions = select_questions(request)
        data = {
            "target_role": request.target_role,
            "cv_experience": list(request.cv_experience_lines[:MAX_CV_ITEM_COUNT]),
            "cv_skills": list(request.cv_skills[:MAX_CV_ITEM_COUNT]),
            "advert": request.advert_text[:MAX_ADVERT_LENGTH],
            "suggested_questions": [{"text": item.text, "type": item.type} for item in suggestions],
        }
        reply = self.client.generate_reply(load_prompts().questions, data, QuestionsReply)
        _validate_count("questions", len(reply.questions), request.question_count)
        _validate_count(
            "distinct questions", len({item.text for item in reply.questions}), request.question_count
        )
        # Each keeps its suggestion's id, so that the suggestion counts as asked.
        return [
            replace(create_question(item.text, item.type), id=suggestion.id)
            for item, suggestion in zip(reply.questions, suggestions, strict=True)
        ]

    def create_follow_up(self, turn: Turn) -> Question | None:
        """Use the rules, so that saving an answer never waits for the model."""
        return create_follow_up(turn)

    def create_feedback(self, target_role: str, turns: Sequence[Turn]) -> InterviewFeedback:
        data = {
            "target_role": target_role,
            "turns": [
                {
                    "question": turn.question.text,
                    "question_type": turn.question.type,
                    "is_follow_up": turn.question.is_follow_up,
                    "answer": turn.answer,
                }
                for turn in turns
            ],
        }
        reply = self.client.generate_reply(load_prompts().feedback, data, FeedbackReply)
        _validate_count("answers", len(reply.answers), len(turns))
        non_answers = [_is_non_answer(turn) for turn in turns]
        built_in_feedback = BuiltInCoach().create_feedback(target_role, turns)
        if all(non_answers):
            return built_in_feedback
        answers = [
            built_in_answer if is_non_answer else AnswerFeedback(**item.model_dump())
            for item, built_in_answer, is_non_answer in zip(
                reply.answers, built_in_feedback.answers, non_answers, strict=True
            )
        ]
        return InterviewFeedback(
            rating=calculate_overall_rating(answer.rating for answer in answers),
            summary=reply.summary,
            rubric=create_rubric_scores({Dimension(name): score for name, score in reply.rubric}),
            limitations=[GENERAL_LIMITATION],
            answers=answers,
        )


def _is_non_answer(turn: Turn) -> bool:
    """A few words can be a full reply to a follow-up, so the model judges those."""
    return not turn.question.is_follow_up and not NON_ANSWER_DEFECTS.isdisjoint(assess_turn(turn).defects)


def _validate_count(name: str, count: int, expected_count: int) -> None:
    if count != expected_count:
        raise CoachUnavailableError(f"LLM_BASE_URL returned {count} {name}, expected_count={expected_count}")
