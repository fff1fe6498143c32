from collections import Counter
from itertools import groupby
from random import Random

import pytest

from gradlane.analysis.aptitude.questions import AptitudeType
from gradlane.analysis.aptitude.written import load_written_questions, select_questions

BANKS = load_written_questions()


def select_from(test_type, count, seen_ids=frozenset(), topic=None):
    return select_questions(BANKS[test_type], count, seen_ids, topic, Random(1))


def list_ids(questions):
    return [question.id for question in questions]


@pytest.mark.parametrize("test_type", BANKS)
@pytest.mark.parametrize("topic", [None, "inference", "teamwork"])
def test_whole_bank_is_used_before_any_question_repeats(test_type, topic):
    served_ids, seen_ids = [], set()

    for _ in range(len(BANKS[test_type]) // 15):
        selection = select_from(test_type, 15, seen_ids, topic)
        served_ids += list_ids(selection.questions)
        seen_ids = selection.seen_ids

    assert sorted(served_ids) == sorted(list_ids(BANKS[test_type]))


def test_last_unseen_questions_are_topped_up_and_a_new_cycle_starts():
    ids = list_ids(BANKS[AptitudeType.VERBAL])

    selection = select_from(AptitudeType.VERBAL, 10, set(ids[3:]))

    assert set(ids[:3]) < selection.seen_ids == set(list_ids(selection.questions))
    assert len(selection.seen_ids) == 10


def test_critical_thinking_has_the_five_subtests_in_order():
    questions = select_from(AptitudeType.CRITICAL_THINKING, 15).questions

    runs = [(topic, len(list(run))) for topic, run in groupby(question.topic for question in questions)]

    assert runs == [
        ("inference", 3),
        ("assumptions", 3),
        ("deduction", 3),
        ("interpretation", 3),
        ("arguments", 3),
    ]


def test_verbal_statements_of_a_passage_are_adjacent():
    questions = select_from(AptitudeType.VERBAL, 20).questions

    assert [len(list(run)) for _, run in groupby(question.stimulus.text for question in questions)] == [4] * 5


def test_situational_test_covers_every_topic():
    questions = select_from(AptitudeType.SJT, 10).questions

    assert len({question.topic for question in questions}) == 6


def test_small_topic_is_topped_up_from_the_others():
    questions = select_from(AptitudeType.SJT, 15, topic="integrity").questions

    topic_counts = Counter(question.topic for question in questions)

    assert (topic_counts["integrity"], topic_counts.total()) == (10, 15)
