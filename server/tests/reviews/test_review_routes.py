import pytest

from gradlane.models.usage import UsageCounter
from gradlane.schemas.reviews import MAX_ABOUT_LENGTH
from tests.factories import create_user, set_usage
from tests.support import run_concurrently

PROFILE = {
    "headline": "Economics graduate",
    "about": "I am a hard-working team player.",
    "experience": "Responsible for weekly sales reports",
}


def get_review_count(client):
    return client.get("/usage").json["reviews"]


def test_review_has_five_criteria_that_sum_to_total(client):
    review = client.post("/reviews", json=PROFILE).json

    assert [item["name"] for item in review["criteria"]] == [
        "headline",
        "about",
        "experience",
        "keywords",
        "clarity",
    ]
    assert review["total"] == sum(item["score"] for item in review["criteria"])


def test_review_has_three_fixes_with_rewrites(client):
    review = client.post("/reviews", json=PROFILE).json

    assert len(review["fixes"]) == 3
    assert all(
        detail["rewrite"] in fix for fix, detail in zip(review["fixes"], review["fixDetails"], strict=True)
    )


def test_review_accepts_single_section(client):
    response = client.post("/reviews", json={"headline": "Nurse", "about": "", "experience": ""})

    assert (response.status_code, response.json["inputText"]) == (201, "Nurse")


def test_review_counts_towards_usage(client):
    client.post("/reviews", json=PROFILE)

    assert get_review_count(client) == 1


@pytest.mark.parametrize(
    "body", [{}, {"headline": " \n"}, {"about": "..."}, {"about": "a" * (MAX_ABOUT_LENGTH + 1)}]
)
def test_invalid_profile_returns_422_without_usage(client, body):
    response = client.post("/reviews", json=body)

    assert (response.status_code, get_review_count(client)) == (422, 0)


def test_review_returns_402_when_limit_is_reached(client, user):
    set_usage(user, UsageCounter.REVIEWS, 1)

    response = client.post("/reviews", json=PROFILE)

    assert (response.status_code, response.json["code"]) == (402, "limit_reached")
    assert client.get("/reviews").json["items"] == []


def test_concurrent_reviews_do_not_exceed_limit(client):
    responses = run_concurrently(lambda: client.post("/reviews", json=PROFILE), 4)

    assert sorted(response.status_code for response in responses) == [201, 402, 402, 402]


def test_retry_with_same_idempotency_key_returns_same_review(client):
    headers = {"Idempotency-Key": "first-attempt"}
    first_review = client.post("/reviews", json=PROFILE, headers=headers).json

    retried_review = client.post("/reviews", json=PROFILE, headers=headers).json

    assert (retried_review["id"], get_review_count(client)) == (first_review["id"], 1)


def test_review_before_onboarding_uses_general_skills(client):
    review = client.sign_in(create_user(onboarded=False)).post("/reviews", json=PROFILE).json

    assert (review["targetRole"], review["isRoleKnown"]) == (None, False)


def test_reviews_are_listed_newest_first(elite_client):
    elite_client.post("/reviews", json={"headline": "First"})
    elite_client.post("/reviews", json={"headline": "Second"})

    items = elite_client.get("/reviews").json["items"]

    assert [item["headline"] for item in items] == ["Second", "First"]


def test_stored_review_keeps_its_fixes(client):
    review = client.post("/reviews", json=PROFILE).json

    assert client.get(f"/reviews/{review['id']}").json["fixDetails"] == review["fixDetails"]


def test_review_of_another_user_is_not_visible(client, elite_client):
    review = elite_client.post("/reviews", json=PROFILE).json

    assert client.get(f"/reviews/{review['id']}").status_code == 404
    assert client.get("/reviews").json["items"] == []
