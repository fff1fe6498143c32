import pytest

from gradlane.analysis.interview.classification import classify_question, create_custom_question
from gradlane.analysis.interview.types import QuestionType


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("Have you ever missed a deadline?", QuestionType.COMPETENCY),
        ("Walk us through a project you led.", QuestionType.COMPETENCY),
        ("tell me about a time u failed", QuestionType.COMPETENCY),
        ("Why law?", QuestionType.MOTIVATIONAL),
        ("What attracts you to the insurance industry?", QuestionType.MOTIVATIONAL),
        ("What would your tutor say you need to work on?", QuestionType.STRENGTHS),
        ("Are you a morning person?", QuestionType.STRENGTHS),
        ("The till is short at closing. What's your plan?", QuestionType.SITUATIONAL),
        ("What if your manager is wrong?", QuestionType.SITUATIONAL),
        ("How will tariffs affect our clients?", QuestionType.COMMERCIAL_AWARENESS),
        ("Tell me about a news story you have followed.", QuestionType.COMMERCIAL_AWARENESS),
        ("Why do aircraft wings have flaps?", QuestionType.TECHNICAL),
        ("How would you normalise a database?", QuestionType.TECHNICAL),
        ("Where would you hope to be a decade from today?", QuestionType.MOTIVATIONAL),
        ("When has a chart changed your plans?", QuestionType.COMPETENCY),
        ("Tell us about somebody you helped to get better at swimming.", QuestionType.COMPETENCY),
    ],
)
def test_type_is_inferred_from_the_wording(text, expected_type):
    assert classify_question(text) is expected_type


def test_question_with_no_words_has_a_type():
    assert classify_question("???") in QuestionType


def test_competency_question_is_labelled_with_its_main_topic():
    assert create_custom_question("Tell me about a time your team disagreed.").label == "Handling conflict"
