import pytest

from tests.accounts.support import get_link_token, log_in, sign_up
from tests.factories import PASSWORD

NEW_PASSWORD = "a different password"


@pytest.fixture
def reset_token(anonymous_client, user, inbox):
    request_reset(anonymous_client, user.email)
    return get_link_token(inbox[0])


def request_reset(client, email):
    return client.post("/auth/forgot-password", json={"email": email})


def reset_password(client, token):
    return client.post("/auth/reset-password", json={"token": token, "password": NEW_PASSWORD})


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=body)


def test_reset_request_does_not_reveal_registration(anonymous_client, user, inbox):
    responses = [request_reset(anonymous_client, email) for email in (user.email, "nobody@example.com")]

    assert [response.status_code for response in responses] == [204, 204]
    assert [email.to for email in inbox] == [user.email]


def test_reset_requests_are_limited_per_address(anonymous_client):
    status_codes = [request_reset(anonymous_client, "nobody@example.com").status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_reset_replaces_password(anonymous_client, user, reset_token):
    reset_password(anonymous_client, reset_token)

    assert log_in(anonymous_client, user.email, PASSWORD).status_code == 401
    assert log_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_earlier_tokens_and_signs_in(anonymous_client, client, reset_token):
    token = reset_password(anonymous_client, reset_token).json["token"]

    assert client.get("/me").status_code == 401
    assert client.with_token(token).get("/me").status_code == 200


def test_reset_link_expires_after_one_hour(anonymous_client, reset_token, clock):
    clock.advance(hours=1, seconds=1)

    assert reset_password(anonymous_client, reset_token).json["code"] == "invalid_link"


def test_confirmation_link_cannot_reset_password(anonymous_client, inbox):
    sign_up(anonymous_client)

    assert reset_password(anonymous_client, get_link_token(inbox[0])).json["code"] == "invalid_link"


def test_change_needs_current_password(client):
    assert change_password(client, "wrong password").json["code"] == "wrong_password"


def test_change_signs_out_other_devices_only(client, user):
    other_device = client.sign_in(user)

    change_password(client)

    assert [device.get("/me").status_code for device in (client, other_device)] == [200, 401]


def test_change_invalidates_reset_links(client, reset_token):
    change_password(client)

    assert reset_password(client, reset_token).json["code"] == "invalid_link"
