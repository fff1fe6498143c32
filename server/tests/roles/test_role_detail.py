from datetime import timedelta
from uuid import uuid4

from tests.factories import create_user
from tests.roles.factories import create_role, list_matches


def test_detail_separates_matched_and_missing_skills(anonymous_client):
    role = create_role(description="You know SQL and Tableau.")
    client = anonymous_client.sign_in(create_user(skills=["PostgreSQL"]))

    detail = client.get(f"/roles/{role.id}").json

    assert (detail["matchedSkills"], detail["missingSkills"]) == (["SQL"], ["Tableau"])


def test_no_skill_is_claimed_before_a_cv(client):
    role = create_role(description="You know SQL.")

    detail = client.get(f"/roles/{role.id}").json

    assert (detail["hasProfileSkills"], detail["matchedSkills"]) == (False, [])


def test_detail_agrees_with_the_card(client):
    role = create_role(description="You know SQL.", salary="30000")

    assert list_matches(client)[0].items() <= client.get(f"/roles/{role.id}").json.items()


def test_detail_quotes_the_sponsorship_statement(client):
    role = create_role(description="<p>Join us.</p><p>We can sponsor visas.</p>")

    detail = client.get(f"/roles/{role.id}").json

    assert (detail["sponsorshipStatement"], detail["sponsorshipQuote"]) == (
        "offered",
        "We can sponsor visas.",
    )


def test_closed_role_is_still_readable(client, clock):
    role = create_role(closes_at=str(clock.current_time.date() + timedelta(days=1)))
    clock.advance(days=3)

    assert client.get(f"/roles/{role.id}").json["isOpen"] is False


def test_unknown_role_returns_404(client):
    assert client.get(f"/roles/{uuid4()}").status_code == 404
