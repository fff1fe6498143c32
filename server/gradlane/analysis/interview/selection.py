"""Chooses the questions of a mock interview and of the daily drill."""

from collections.abc import Sequence
from datetime import date
from itertools import cycle, islice
from random import Random

from gradlane.analysis.interview.question_banks import load_general_questions, load_role_questions
from gradlane.analysis.interview.tailoring import (
    create_advert_questions,
    create_cv_experience_questions,
    create_cv_skill_questions,
    create_role_questions,
)
from gradlane.analysis.interview.types import Question, QuestionRequest, QuestionType
from gradlane.analysis.matching.role_resolver import resolve_role_or_general


def select_drill_question(user_id: str, local_date: date) -> Question:
    """Step through the general bank in an order fixed for `user_id`, one question a day."""
    questions = list(load_general_questions())
    Random(user_id).shuffle(questions)
    return questions[local_date.toordinal() % len(questions)]


def select_questions(request: QuestionRequest) -> list[Question]:
    random = Random(request.seed)
    pools = _build_pools(request)
    all_questions = [question for pool in pools for question in pool]
    asked_indexes = {question_id: index for index, question_id in enumerate(request.asked_question_ids)}
    fresh_pools = [
        fresh_pool
        for pool in pools
        if (fresh_pool := [item for item in pool if item.id not in asked_indexes])
    ]
    selected: list[Question] = []
    for pool in islice(cycle(fresh_pools or [all_questions]), request.question_count):
        candidates = [item for item in pool if item not in selected] or [
            item for item in all_questions if item not in selected
        ]
        labels = {question.label for question in selected}
        # Unasked questions come first, then the least recently asked. A new label adds variety.
        selected.append(
            min(
                candidates,
                key=lambda item: (asked_indexes.get(item.id, -1), item.label in labels, random.random()),
            )
        )
    return selected


def _build_pools(request: QuestionRequest) -> list[Sequence[Question]]:
    """Return a pool for each position. Tailored ones come early, since follow-ups displace the last."""
    profile = resolve_role_or_general(request.target_role)
    role_questions = load_role_questions(profile.sector)[profile.id]
    advert_questions = create_advert_questions(request.advert_text)
    skill_questions = create_cv_skill_questions(request.cv_skills)
    general = {
        question_type: [question for question in load_general_questions() if question.type is question_type]
        for question_type in QuestionType
    }
    return [
        advert_questions,
        create_cv_experience_questions(request.cv_experience_lines) or skill_questions,
        [*role_questions, *create_role_questions(request.target_role)],
        general[QuestionType.COMPETENCY],
        general[QuestionType.MOTIVATIONAL],
        advert_questions,
        general[QuestionType.SITUATIONAL],
        general[QuestionType.STRENGTHS],
        general[QuestionType.COMMERCIAL_AWARENESS],
        skill_questions,
        role_questions,
    ]
