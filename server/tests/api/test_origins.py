import pytest

from tests.conftest import WEB_ORIGIN

OTHER_ORIGINS = [
    "https://other.example",
    f"{WEB_ORIGIN}.other.example",
    WEB_ORIGIN.replace("https", "http"),
    WEB_ORIGIN.replace(".", "-"),
    "null",
]


def get_preflight_origin(client, origin):
    response = client.options("/me", headers={"Origin": origin, "Access-Control-Request-Method": "GET"})
    return response.headers.get("Access-Control-Allow-Origin")


def open_socket_handshake(client, origin):
    return client.get(
        "/socket.io/?EIO=4&transport=polling", headers={"Origin": origin, "Host": "api.example"}
    )


def test_preflight_allows_configured_origin(anonymous_client):
    assert get_preflight_origin(anonymous_client, WEB_ORIGIN) == WEB_ORIGIN


@pytest.mark.parametrize("origin", OTHER_ORIGINS)
def test_preflight_refuses_other_origin(anonymous_client, origin):
    assert get_preflight_origin(anonymous_client, origin) is None


def test_error_response_is_readable_from_configured_origin(anonymous_client):
    response = anonymous_client.get("/me", headers={"Origin": WEB_ORIGIN})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (401, WEB_ORIGIN)


@pytest.mark.parametrize("origin", [WEB_ORIGIN, "https://api.example"], ids=["web", "phone"])
def test_socket_accepts_configured_origin_and_its_own(anonymous_client, origin):
    assert open_socket_handshake(anonymous_client, origin).status_code == 200


@pytest.mark.parametrize("origin", OTHER_ORIGINS)
def test_socket_refuses_other_origin(anonymous_client, origin):
    assert open_socket_handshake(anonymous_client, origin).status_code == 400
