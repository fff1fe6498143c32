import logging
from unittest.mock import patch

import pytest
from pydantic import ValidationError
from sqlalchemy import event, text

from gradlane.extensions import db
from gradlane.settings import Settings


@pytest.mark.parametrize(
    "body",
    ["", "{", "[]", "[" * 100_000, '{"token": 1}', r'{"token": "\ud800"}', r'{"token": "\u0000"}', b"\xff"],
    ids=["empty", "truncated", "array", "deep", "wrong type", "lone surrogate", "NUL", "not UTF-8"],
)
def test_invalid_body_returns_422(anonymous_client, body):
    response = anonymous_client.post("/auth/verify", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


def test_whole_request_error_states_only_its_cause(client):
    response = client.post("/reviews", json={"headline": ""})

    assert response.json["message"] == "at least one of headline, about and experience must contain words"


def test_oversized_body_returns_413(anonymous_client):
    response = anonymous_client.post("/auth/verify", json={"token": "a" * 3_000_000})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_unknown_path_returns_404(anonymous_client):
    assert anonymous_client.get("/unknown").json["code"] == "not_found"


def test_unexpected_exception_is_logged_but_not_returned(client, caplog):
    with patch("gradlane.services.usage.get_used_counts", side_effect=RuntimeError("detail")):
        response = client.get("/usage")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "detail" not in response.text
    assert caplog.records[0].levelno == logging.ERROR


def test_database_outage_returns_503_and_recovers(anonymous_client):
    def use_missing_database(_dialect, _record, _arguments, parameters):
        parameters["dbname"] += "_missing"

    db.engine.dispose()
    event.listen(db.engine, "do_connect", use_missing_database)
    outage_response = anonymous_client.get("/health")
    event.remove(db.engine, "do_connect", use_missing_database)

    assert (outage_response.status_code, outage_response.json["code"]) == (503, "service_unavailable")
    assert anonymous_client.get("/health").status_code == 200


def test_dropped_database_connections_are_replaced(client):
    db.session.connection()
    client.get("/me")

    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    assert client.get("/me").status_code == 200


def test_production_settings_have_no_default_secret_or_address():
    with patch.dict("os.environ", clear=True), pytest.raises(ValidationError) as error_info:
        Settings()

    assert {error["loc"][0] for error in error_info.value.errors()} == {
        "database_url",
        "mail_sender",
        "redis_url",
        "secret_key",
        "smtp_host",
        "web_origin",
    }
