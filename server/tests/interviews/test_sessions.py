import pytest

from gradlane.models.usage import UsageCounter
from tests.factories import create_user, set_usage
from tests.interviews.support import (
    ANSWER,
    CUSTOM_QUESTIONS,
    FailingCoach,
    FollowUpCoach,
    answer_interview,
    complete_interview,
    get_interview,
    get_interview_usage,
    list_questions,
    post_answer,
    post_finish,
    post_interview,
    start_interview,
)
from tests.support import run_concurrently


def test_new_interview_has_one_open_question_and_no_usage(client):
    session = start_interview(client, questionCount=3)

    assert [turn["answer"] for turn in session["turns"]] == [None]
    assert (session["status"], session["questionCount"]) == ("active", 3)
    assert get_interview_usage(client) == 0


def test_interview_starts_before_onboarding(anonymous_client):
    client = anonymous_client.sign_in(create_user(onboarded=False))

    assert start_interview(client)["role"] == "Graduate"


@pytest.mark.parametrize(
    "fields",
    [
        {"questionCount": 2},
        {"questionCount": 9},
        {"customQuestions": []},
        {"customQuestions": ["  "]},
        {"customQuestions": ["Why?"] * 9},
        {"kind": "drill", "questionCount": 3},
        {"kind": "drill", "customQuestions": ["Why?"]},
    ],
)
def test_start_rejects_invalid_options(client, fields):
    assert post_interview(client, **fields).status_code == 422


def test_start_returns_402_when_limit_is_reached(client, user):
    set_usage(user, UsageCounter.INTERVIEWS, 1)

    assert post_interview(client).status_code == 402


def test_start_abandons_active_mock_interview(client):
    first_session = start_interview(client)

    start_interview(client)

    assert get_interview(client, first_session)["status"] == "abandoned"


def test_failed_start_keeps_active_mock_interview(client, override_dependencies):
    session = start_interview(client)
    override_dependencies(interview_coach=FailingCoach())

    response = post_interview(client)

    assert response.status_code == 503
    assert get_interview(client, session)["status"] == "active"


def test_concurrent_starts_leave_one_active_interview(client):
    status_codes = run_concurrently(lambda: post_interview(client).status_code, 4)

    assert status_codes == [201] * 4
    assert len(client.get("/interviews?status=active").json["items"]) == 1


def test_repeated_start_key_returns_same_interview(client):
    session_ids = {start_interview(client, headers={"Idempotency-Key": "a"})["id"] for _ in range(2)}

    assert len(session_ids) == 1


def test_follow_ups_count_towards_question_count(client, override_dependencies):
    override_dependencies(interview_coach=FollowUpCoach())

    session = answer_interview(client, questionCount=3)

    assert [turn["isFollowUp"] for turn in session["turns"]] == [False, True, False]


def test_same_follow_up_is_asked_once_in_an_interview(client, override_dependencies):
    override_dependencies(interview_coach=FollowUpCoach())

    session = answer_interview(client, questionCount=5)

    assert [turn["isFollowUp"] for turn in session["turns"]] == [False, True, False, False, False]


def test_custom_questions_are_asked_as_given_without_follow_ups(client, override_dependencies):
    override_dependencies(interview_coach=FollowUpCoach())

    session = answer_interview(client, customQuestions=CUSTOM_QUESTIONS, questionCount=2)

    assert list_questions(session) == CUSTOM_QUESTIONS


def test_later_interviews_do_not_repeat_questions(elite_client):
    sessions = [answer_interview(elite_client, questionCount=8) for _ in range(4)]

    questions = [turn["question"] for item in sessions for turn in item["turns"] if not turn["isFollowUp"]]
    assert len(set(questions)) == len(questions)


@pytest.mark.parametrize("fields", [{"turnIndex": 0}, {"headers": {"Idempotency-Key": "a"}}])
def test_retried_turn_is_stored_once(client, fields):
    session = start_interview(client)

    run_concurrently(lambda: post_answer(client, session, **fields), 3)

    assert [turn["answer"] for turn in get_interview(client, session)["turns"]] == [ANSWER, None]


def test_repeated_turn_index_replaces_answer(client):
    session = start_interview(client)
    post_answer(client, session, turnIndex=0)

    session = post_answer(client, session, turnIndex=0, answer="Edited").json

    assert [turn["answer"] for turn in session["turns"]] == ["Edited", None]


def test_turn_changes_mode(client):
    session = start_interview(client, mode="text")

    assert post_answer(client, session, mode="voice").json["mode"] == "voice"


@pytest.mark.parametrize(
    "fields", [{"answer": " "}, {"answer": None}, {"answer": "a" * 8001}, {"turnIndex": 1}]
)
def test_turn_rejects_invalid_fields(client, fields):
    assert post_answer(client, start_interview(client), **fields).status_code == 422


def test_turn_after_last_question_returns_409(client):
    assert post_answer(client, answer_interview(client, questionCount=3)).status_code == 409


def test_completed_answer_cannot_be_replaced(client):
    assert post_answer(client, complete_interview(client), turnIndex=0).status_code == 409


def test_abandoned_interview_gives_no_feedback(client):
    session = answer_interview(client, questionCount=3)
    client.post(f"/interviews/{session['id']}/abandon")

    response = post_finish(client, session)

    assert response.status_code == 409
    assert [turn["feedback"] for turn in get_interview(client, session)["turns"]] == [None] * 3
    assert get_interview_usage(client) == 0


def test_list_filters_by_status_newest_first(elite_client):
    older, newer = (complete_interview(elite_client, questionCount=3) for _ in range(2))
    start_interview(elite_client)

    items = elite_client.get("/interviews?status=completed").json["items"]

    assert [item["id"] for item in items] == [newer["id"], older["id"]]
