from gradlane.models.usage import UsageCounter
from tests.factories import create_user, set_usage
from tests.interviews.support import (
    complete_interview,
    get_interview,
    get_interview_usage,
    list_questions,
    post_answer,
    start_interview,
)
from tests.support import run_concurrently


def get_drill(client):
    return client.get("/interviews/drill").json


def test_drill_asks_only_todays_question(client):
    question = get_drill(client)["question"]

    assert list_questions(complete_interview(client, kind="drill")) == [question]


def test_drill_is_same_on_every_device(client, anonymous_client, user):
    assert get_drill(anonymous_client.sign_in(user)) == get_drill(client)


def test_drill_is_free_when_limit_is_reached(client, user):
    set_usage(user, UsageCounter.INTERVIEWS, 1)

    session = complete_interview(client, kind="drill")

    assert session["status"] == "completed"
    assert get_interview_usage(client) == 1


def test_completed_drill_cannot_be_taken_again_that_day(client):
    completed_session = complete_interview(client, kind="drill")

    session = start_interview(client, kind="drill")

    assert session == completed_session
    assert post_answer(client, session).status_code == 409


def test_concurrent_starts_share_one_drill(client):
    session_ids = run_concurrently(lambda: start_interview(client, kind="drill")["id"], 4)

    assert len(set(session_ids)) == 1


def test_drill_changes_at_local_midnight(anonymous_client, clock):
    clock.set("2027-01-04T14:59:00+00:00")
    client = anonymous_client.sign_in(create_user(time_zone="Asia/Tokyo"))
    session = complete_interview(client, kind="drill")

    clock.advance(minutes=1)

    drill = get_drill(client)
    assert (drill["date"], drill["session"]) == ("2027-01-05", None)
    assert drill["question"] not in list_questions(session)


def test_drill_leaves_mock_interview_active(client):
    session = start_interview(client)

    start_interview(client, kind="drill")

    assert get_interview(client, session)["status"] == "active"
