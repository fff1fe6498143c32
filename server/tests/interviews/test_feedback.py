import pytest

from gradlane.analysis.interview.delivery import Pace, assess_delivery
from gradlane.models.usage import UsageCounter
from tests.factories import set_usage
from tests.interviews.support import (
    ANSWER,
    CUSTOM_QUESTIONS,
    FailingCoach,
    FollowUpCoach,
    answer_interview,
    complete_interview,
    get_interview,
    get_interview_usage,
    post_answer,
    post_finish,
    start_interview,
)
from tests.support import run_concurrently


def post_retry(client, session, turn_index=0, headers=None):
    path = f"/interviews/{session['id']}/turns/{turn_index}/retries"
    return client.post(path, json={"answer": "Dunno."}, headers=headers)


def test_finish_rates_interview_and_every_answer(client):
    session = complete_interview(client, questionCount=3)

    assert session["rating"] in range(1, 6)
    assert [set(turn["feedback"]) for turn in session["turns"]] == [
        {"rating", "strengths", "improvements", "rewrittenExample"}
    ] * 3


def test_concurrent_finishes_return_same_feedback_and_count_once(client):
    session = answer_interview(client, questionCount=3)

    bodies = run_concurrently(lambda: post_finish(client, session).json, 4)

    assert bodies == [get_interview(client, session)] * 4
    assert get_interview_usage(client) == 1


def test_finish_returns_402_when_limit_was_reached_after_start(client, user):
    session = answer_interview(client, questionCount=3)
    set_usage(user, UsageCounter.INTERVIEWS, 1)

    response = post_finish(client, session)

    assert response.status_code == 402
    assert get_interview(client, session) == session


def test_failed_feedback_keeps_answers_and_counts_nothing(client, override_dependencies):
    session = answer_interview(client, questionCount=3)
    override_dependencies(interview_coach=FailingCoach())

    response = post_finish(client, session)

    assert (response.status_code, response.json["code"]) == (503, "feedback_unavailable")
    assert get_interview(client, session) == session
    assert get_interview_usage(client) == 0


def test_early_finish_drops_open_question_and_is_counted(client):
    session = post_answer(client, start_interview(client)).json

    post_finish(client, session)

    assert [turn["answer"] for turn in get_interview(client, session)["turns"]] == [ANSWER]
    assert get_interview_usage(client) == 1


def test_finish_without_answers_returns_422(client):
    assert post_finish(client, start_interview(client)).status_code == 422


def test_retry_is_rated_separately_and_free(client):
    session = complete_interview(client, customQuestions=CUSTOM_QUESTIONS)

    [turn, _] = post_retry(client, session).json["turns"]

    assert turn["feedback"] == session["turns"][0]["feedback"]
    assert [retry["feedback"]["rating"] for retry in turn["retries"]] == [1]
    assert get_interview_usage(client) == 1


def test_follow_up_can_be_retried(client, override_dependencies):
    override_dependencies(interview_coach=FollowUpCoach())
    session = complete_interview(client, questionCount=3)

    turns = post_retry(client, session, turn_index=1).json["turns"]

    assert [turn["retriesLeft"] for turn in turns] == [2, 1, 2]


def test_concurrent_retries_stop_at_two(client):
    session = complete_interview(client, questionCount=3)

    status_codes = run_concurrently(lambda: post_retry(client, session).status_code, 4)

    assert sorted(status_codes) == [201, 201, 409, 409]


def test_repeated_retry_key_uses_one_attempt(client):
    session = complete_interview(client, questionCount=3)
    post_retry(client, session, headers={"Idempotency-Key": "a"})

    response = post_retry(client, session, headers={"Idempotency-Key": "a"})

    assert response.json["turns"][0]["retriesLeft"] == 1


def test_retry_before_finish_gives_no_feedback(client):
    assert post_retry(client, answer_interview(client, questionCount=3)).status_code == 422


def test_only_spoken_answers_have_delivery(client):
    session = start_interview(client, customQuestions=CUSTOM_QUESTIONS)
    post_answer(client, session, answer="word " * 75, durationSeconds=30)
    post_answer(client, session)

    spoken_turn, typed_turn = post_finish(client, session).json["turns"]

    assert spoken_turn["delivery"].items() >= {"durationSeconds": 30, "wordsPerMinute": 150}.items()
    assert typed_turn["delivery"] is None


@pytest.mark.parametrize(
    ("word_count", "expected_pace"),
    [(109, Pace.SLOW), (110, Pace.STEADY), (180, Pace.STEADY), (181, Pace.FAST)],
)
def test_pace_follows_words_per_minute(word_count, expected_pace):
    assert assess_delivery("word " * word_count, 60).pace is expected_pace
