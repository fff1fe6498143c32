import pytest

from gradlane.analysis.aptitude.questions import AptitudeType
from tests.aptitude.support import build_correct_answers, complete_test, finish_test, save_answers, start_test


def get_summary(client, test_type):
    return next(
        summary for summary in client.get("/tests/summary").json["types"] if summary["type"] == test_type
    )


@pytest.mark.parametrize("test_type", AptitudeType)
def test_result_marks_and_explains_every_question(client, test_type):
    result = complete_test(client, test_type, correct_count=7)

    assert (result["correct"], result["questions"], result["percentage"]) == (7, 10, 70)
    assert [marked["isCorrect"] for marked in result["review"]] == [True] * 7 + [False] * 3
    assert all(marked["question"]["explanation"] for marked in result["review"])


def test_situational_question_needs_both_choices(client):
    session = start_test(client, "sjt")
    answers = [answer | {"leastIndex": None} for answer in build_correct_answers(session)]

    assert finish_test(client, session, answers).json["correct"] == 0


def test_saved_answers_count_when_the_finish_sends_none(client):
    session = start_test(client)
    save_answers(client, session, build_correct_answers(session)[:4])

    assert finish_test(client, session).json["correct"] == 4


def test_answers_cannot_change_after_the_end(client):
    session = start_test(client)
    first_result = finish_test(client, session).json

    save_answers(client, session, build_correct_answers(session))

    assert finish_test(client, session, build_correct_answers(session)).json == first_result


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_seconds_used", "expected_is_late"),
    [(300, 300, False), (755, 750, False), (900, 750, True)],
)
def test_answers_after_the_deadline_count_and_are_reported_late(
    client, clock, elapsed_seconds, expected_seconds_used, expected_is_late
):
    session = start_test(client)
    clock.advance(seconds=elapsed_seconds)

    result = finish_test(client, session, build_correct_answers(session)).json

    assert (result["correct"], result["secondsUsed"], result["isLate"]) == (
        10,
        expected_seconds_used,
        expected_is_late,
    )


def test_change_compares_with_the_previous_test_of_the_type(elite_client):
    scores = [("verbal", 8), ("numerical", 1), ("verbal", 5), ("verbal", 7), ("verbal", 9)]

    results = [complete_test(elite_client, *score) for score in scores]

    assert [result["percentageChange"] for result in results] == [None, None, -30, 20, 20]
    assert [result["isBest"] for result in results] == [False, False, False, False, True]


def test_weakest_topic_has_the_lowest_accuracy(client):
    result = complete_test(client, "critical_thinking", correct_count=7)

    assert [topic["correct"] for topic in result["topics"]] == [0, 1, 2, 2, 2]
    assert result["weakestTopic"]["id"] == "arguments"


def test_full_marks_have_no_weakest_topic(client):
    assert complete_test(client, correct_count=10)["weakestTopic"] is None


def test_topic_test_draws_on_that_topic(client):
    session = start_test(client, "verbal", topic="quantities")

    assert [topic["id"] for topic in finish_test(client, session).json["topics"]] == ["quantities"]


def test_history_lists_finished_tests_of_the_type_newest_first(elite_client):
    complete_test(elite_client, "verbal", 2)
    complete_test(elite_client, "sjt", 3)
    complete_test(elite_client, "verbal", 4)
    start_test(elite_client, "verbal")

    first_page = elite_client.get("/tests?type=verbal&limit=1").json
    second_page = elite_client.get(
        "/tests", query_string={"type": "verbal", "cursor": first_page["nextCursor"]}
    ).json

    assert [test["correct"] for test in first_page["items"] + second_page["items"]] == [4, 2]


def test_summary_has_the_best_score_the_accuracy_and_the_unfinished_test(client):
    complete_test(client, "verbal", 8)
    complete_test(client, "verbal", 5)
    session = start_test(client, "verbal")

    summary = get_summary(client, "verbal")

    assert (summary["completedCount"], summary["bestPercentage"], summary["accuracyPercentage"]) == (
        2,
        80,
        65,
    )
    assert summary["unfinishedTest"]["id"] == session["id"]


def test_summary_of_an_untried_type_has_no_score(client):
    assert get_summary(client, "sjt")["bestPercentage"] is None
