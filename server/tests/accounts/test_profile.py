import pytest

from tests.factories import create_user

ANSWERS = {"targetRole": "Nurse", "visaRoute": "skilled_worker", "dailyMinutes": 20, "timeZone": "Asia/Tokyo"}


def test_onboarding_answers_appear_in_user(anonymous_client):
    user = create_user(onboarded=False)
    client = anonymous_client.sign_in(user)

    client.put("/profile", json=ANSWERS)

    assert client.get("/me").json["profile"] == ANSWERS | {"userId": str(user.id), "skills": []}


def test_omitted_skills_are_kept(client):
    client.put("/profile", json=ANSWERS | {"skills": ["SQL"]})

    assert client.put("/profile", json=ANSWERS).json["skills"] == ["SQL"]


def test_skills_are_trimmed_and_deduplicated(client):
    response = client.put("/profile", json=ANSWERS | {"skills": ["sql", "Excel", " SQL "]})

    assert response.json["skills"] == ["SQL", "Excel"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("targetRole", " a "),
        ("targetRole", "a" * 81),
        ("targetRole", "Nur\0se"),
        ("visaRoute", "student"),
        ("dailyMinutes", 15),
        ("timeZone", "../etc/passwd"),
        ("skills", ["S\0QL"]),
    ],
)
def test_invalid_answer_returns_422_that_names_the_field(client, field_name, value):
    response = client.put("/profile", json=ANSWERS | {field_name: value})

    assert response.status_code == 422
    assert response.json["message"].startswith(field_name)
