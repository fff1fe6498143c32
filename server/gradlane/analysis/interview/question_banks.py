"""The fixed questions: general ones for any role, and five for each role profile."""

from collections.abc import Mapping
from functools import cache

from gradlane.analysis.interview.classification import create_question
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.matching.role_profiles import Sector
from gradlane.content.loader import load_content

TextsByType = dict[QuestionType, list[str]]


@cache
def load_general_questions() -> tuple[Question, ...]:
    return _create_questions(load_content("interview/general_questions.yaml", TextsByType))


@cache
def load_role_questions(sector: Sector) -> Mapping[str, tuple[Question, ...]]:
    """Return the questions of each role profile in `sector`, by profile id."""
    banks = load_content(f"interview/role_questions/{sector}.yaml", dict[str, TextsByType])
    return {role_id: _create_questions(bank) for role_id, bank in banks.items()}


def _create_questions(bank: TextsByType) -> tuple[Question, ...]:
    return tuple(
        create_question(text, question_type) for question_type, texts in bank.items() for text in texts
    )
