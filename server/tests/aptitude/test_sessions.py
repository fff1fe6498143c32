import pytest

from gradlane.analysis.aptitude.questions import AptitudeType
from tests.aptitude.support import build_correct_answers, finish_test, save_answers, start_test
from tests.support import run_concurrently


def get_used_count(client):
    return client.get("/usage").json["tests"]


@pytest.mark.parametrize("test_type", AptitudeType)
def test_running_test_has_no_field_that_hints_at_a_key(client, test_type):
    items = start_test(client, test_type, questionCount=20)["items"]

    assert [set(item) for item in items] == [
        {"id", "section", "instructions", "stimulus", "stem", "options"}
    ] * 20


def test_result_is_refused_before_the_end(client):
    response = client.get(f"/tests/{start_test(client)['id']}/result")

    assert (response.status_code, response.json["code"]) == (409, "test_not_finished")


def test_account_export_has_no_keys(client):
    start_test(client)

    [exported_test] = client.get("/me/export").json["records"]["aptitudeTests"]

    assert "questions" not in exported_test


@pytest.mark.parametrize(
    ("test_type", "has_extra_time", "expected_seconds"),
    [
        ("critical_thinking", False, 450),
        ("numerical", False, 750),
        ("verbal", False, 400),
        ("sjt", False, 900),
        ("verbal", True, 500),
    ],
)
def test_time_limit_follows_the_pace_of_the_type(client, clock, test_type, has_extra_time, expected_seconds):
    assert start_test(client, test_type, hasExtraTime=has_extra_time)["secondsLeft"] == expected_seconds


@pytest.mark.parametrize(
    "fields", [{"questionCount": 9}, {"questionCount": 21}, {"type": "spatial"}, {"topic": "teamwork"}]
)
def test_invalid_start_is_refused_and_not_counted(client, fields):
    response = client.post("/tests", json={"type": "numerical", **fields})

    assert (response.status_code, get_used_count(client)) == (422, 0)


def test_test_counts_once_when_it_starts(client):
    session = start_test(client)
    count_at_start = get_used_count(client)

    finish_test(client, session)

    assert (count_at_start, get_used_count(client)) == (1, 1)


def test_concurrent_starts_stop_at_the_free_limit(client):
    responses = run_concurrently(lambda: client.post("/tests", json={"type": "verbal"}), 6)

    assert sorted(response.status_code for response in responses) == [201] * 3 + [402] * 3


def test_concurrent_starts_share_no_written_question(elite_client):
    sessions = run_concurrently(lambda: start_test(elite_client, "sjt"), 6)

    assert len({item["stem"] for session in sessions for item in session["items"]}) == 60


def test_repeated_idempotency_key_returns_the_same_test(client):
    first, second = (
        client.post("/tests", json={"type": "sjt"}, headers={"Idempotency-Key": "key"}).json for _ in range(2)
    )

    assert (second["id"], second["items"], get_used_count(client)) == (first["id"], first["items"], 1)


def test_resumed_test_has_the_time_left_and_the_saved_answers(client, clock):
    session = start_test(client)
    answers = build_correct_answers(session)[:2]
    save_answers(client, session, answers[:1])
    save_answers(client, session, answers[1:])
    clock.advance(seconds=100)

    resumed = client.get(f"/tests/{session['id']}").json

    assert (resumed["secondsLeft"], resumed["answers"], resumed["items"]) == (650, answers, session["items"])


@pytest.mark.parametrize(
    ("test_type", "fields"),
    [
        ("verbal", {"itemId": "unknown"}),
        ("verbal", {"answerIndex": 3}),
        ("verbal", {"leastIndex": 0}),
        ("sjt", {"answerIndex": 1, "leastIndex": 1}),
    ],
)
def test_invalid_answer_leaves_the_test_open(client, test_type, fields):
    session = start_test(client, test_type)

    response = finish_test(client, session, [{"itemId": session["items"][0]["id"], **fields}])

    assert (response.status_code, client.get(f"/tests/{session['id']}").json["completedAt"]) == (422, None)
