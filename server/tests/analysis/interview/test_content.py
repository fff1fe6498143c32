import pytest

from gradlane.analysis.interview.classification import classify_question
from gradlane.analysis.interview.content import (
    DefectName,
    SubjectGroup,
    load_cues,
    load_defect_rules,
    load_rubrics,
    load_subject_group,
    load_subjects,
)
from gradlane.analysis.interview.fitted import load_relevance_regressions
from gradlane.analysis.interview.question_banks import load_general_questions, load_role_questions
from gradlane.analysis.interview.relevance_features import RelevanceFeatures
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.words import split_words
from gradlane.analysis.matching.role_profiles import Sector, load_role_profiles

ROLE_BANKS = {role_id: bank for sector in Sector for role_id, bank in load_role_questions(sector).items()}
ALL_QUESTIONS = [*load_general_questions(), *(question for bank in ROLE_BANKS.values() for question in bank)]


def test_general_bank_outlasts_180_drills():
    assert len(load_general_questions()) > 180


def test_every_role_profile_has_five_questions():
    assert {role_id: len(bank) for role_id, bank in ROLE_BANKS.items()} == dict.fromkeys(
        load_role_profiles(), 5
    )


def test_no_question_appears_twice():
    assert len({question.id for question in ALL_QUESTIONS}) == len(ALL_QUESTIONS)


def test_classifier_agrees_with_95_percent_of_the_banks():
    match_count = sum(classify_question(question.text) is question.type for question in ALL_QUESTIONS)

    assert match_count >= 0.95 * len(ALL_QUESTIONS)


@pytest.mark.parametrize("question_type", QuestionType)
def test_rubric_weights_add_up_to_1(question_type):
    assert sum(item.weight for item in load_rubrics()[question_type].criteria) == pytest.approx(1)


def test_subject_ids_are_unique_across_groups():
    assert len(load_subjects()) == sum(len(load_subject_group(group)) for group in SubjectGroup)


def test_referenced_subjects_exist():
    subjects = load_subjects().values()
    criteria = [criterion for rubric in load_rubrics().values() for criterion in rubric.criteria]
    referenced_ids = set().union(
        *(subject.related_ids for subject in subjects),
        (subject.opposite_id for subject in subjects if subject.opposite_id),
        *(criterion.excluded_subject_ids for criterion in criteria),
    )

    assert referenced_ids <= load_subjects().keys()


def test_relevance_regressions_are_fitted_to_the_current_features():
    names = {name for regression in load_relevance_regressions().values() for name in regression.weights}

    assert names == set(RelevanceFeatures._fields)


def test_every_defect_has_a_rule():
    assert set(load_defect_rules()) == set(DefectName)


def test_cues_are_written_as_the_tokeniser_reads_them():
    phrases = [phrase for phrases in load_cues().values() for phrase in phrases]

    assert [
        phrase for phrase in phrases if phrase.split() != [word.text for word in split_words(phrase)]
    ] == []
