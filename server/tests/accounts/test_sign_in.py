from datetime import timedelta

import jwt
import pytest

from tests.accounts.support import EMAIL, log_in, sign_up
from tests.factories import PASSWORD, create_user
from tests.support import run_concurrently


def test_signup_returns_token_of_unverified_free_user(anonymous_client):
    token = sign_up(anonymous_client).json["token"]

    user = anonymous_client.with_token(token).get("/me").json

    assert (user["email"], user["emailVerified"], user["tier"], user["profile"]) == (
        EMAIL,
        False,
        "free",
        None,
    )


def test_email_ignores_case_and_surrounding_spaces(anonymous_client):
    sign_up(anonymous_client, " Asha@Example.com ")

    assert log_in(anonymous_client, "ASHA@example.COM ").status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_status"), [("josé@example.com", 422), ("jose@café.example.com", 201)]
)
def test_signup_accepts_only_addresses_that_mail_can_reach(anonymous_client, email, expected_status):
    assert sign_up(anonymous_client, email).status_code == expected_status


def test_password_keeps_surrounding_spaces(anonymous_client):
    sign_up(anonymous_client, password=f" {PASSWORD} ")

    assert log_in(anonymous_client, password=PASSWORD).status_code == 401


@pytest.mark.parametrize(("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)])
def test_password_length_limits(anonymous_client, length, expected_status):
    assert sign_up(anonymous_client, password="a" * length).status_code == expected_status


def test_concurrent_signups_create_one_account(anonymous_client):
    responses = run_concurrently(lambda: sign_up(anonymous_client), 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_login_answers_the_same_for_unknown_address_and_wrong_password(anonymous_client, user):
    unknown_address = log_in(anonymous_client, "nobody@example.com")
    wrong_password = log_in(anonymous_client, user.email, "wrong password")

    assert unknown_address.status_code == wrong_password.status_code == 401
    assert unknown_address.json == wrong_password.json


def test_repeated_failures_limit_only_that_account(anonymous_client, user):
    for _ in range(10):
        log_in(anonymous_client, user.email, "wrong password")

    assert log_in(anonymous_client, user.email.upper()).json["code"] == "rate_limited"
    assert log_in(anonymous_client, create_user().email).status_code == 200


def test_refreshed_token_is_accepted(client):
    token = client.post("/auth/refresh").json["token"]

    assert client.with_token(token).get("/me").status_code == 200


def test_logout_revokes_old_and_refreshed_tokens_of_this_device_only(client, user):
    other_device = client.sign_in(user)
    refreshed = client.with_token(client.post("/auth/refresh").json["token"])

    refreshed.post("/auth/logout")

    assert [device.get("/me").status_code for device in (client, refreshed, other_device)] == [401, 401, 200]


def test_expired_token_is_refused(anonymous_client, user, monkeypatch):
    monkeypatch.setattr("gradlane.services.auth_sessions.TOKEN_LIFETIME", timedelta(seconds=-1))

    assert anonymous_client.sign_in(user).get("/me").status_code == 401


def test_token_signed_with_another_key_is_refused(client):
    claims = jwt.decode(client.token, options={"verify_signature": False})

    assert client.with_token(jwt.encode(claims, jwt.Key.from_secret("k" * 32))).get("/me").status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(anonymous_client, header):
    assert anonymous_client.get("/me", headers={"Authorization": header}).json["code"] == "unauthorized"
