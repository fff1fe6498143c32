"""Chooses the questions of a mock interview and of the daily drill."""

from collections.abc import Sequence
from datetime import date
from itertools import cycle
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
    questions_by_id = {question.id: question for pool in pools for question in pool}
    asked_indexes = {question_id: index for index, question_id in enumerate(request.asked_question_ids)}
    unasked_ids = questions_by_id.keys() - asked_indexes.keys()
    selected: list[Question] = []
    for pool in cycle(pools):
        if len(selected) == request.question_count or not unasked_ids:
            break
        if candidates := [question for question in pool if question.id in unasked_ids]:
            # A label that the interview does not have yet adds variety.
            labels = {question.label for question in selected}
            selected.append(min(candidates, key=lambda question: (question.label in labels, random.random())))
            unasked_ids.remove(selected[-1].id)
    # Once the pools are used up, the least recently asked questions come round again.
    asked_ids = sorted(questions_by_id.keys() & asked_indexes.keys(), key=asked_indexes.__getitem__)
    repeats = [questions_by_id[question_id] for question_id in asked_ids]
    return (selected + repeats)[: request.question_count]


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
        role_questions,
        general[QuestionType.COMPETENCY],
        [*general[QuestionType.MOTIVATIONAL], *create_role_questions(request.target_role)],
        advert_questions,
        general[QuestionType.SITUATIONAL],
        general[QuestionType.STRENGTHS],
        general[QuestionType.COMMERCIAL_AWARENESS],
        skill_questions,
        role_questions,
    ]
