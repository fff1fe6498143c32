import json
from pathlib import Path

import pytest

from gradlane.models.applications import ApplicationStatus
from gradlane.schemas.applications import MAX_NOTES_LENGTH
from gradlane.services.application_sync import is_transition_allowed
from tests.applications.factories import (
    build_application,
    build_round,
    edit_application,
    list_applications,
    put_applications,
)

# The app's tests read the same file.
TRANSITIONS = json.loads(Path(__file__).with_name("transitions.json").read_text())


@pytest.mark.parametrize(("previous_status", "expected_statuses"), TRANSITIONS.items())
def test_transitions_match_the_shared_vectors(previous_status, expected_statuses):
    statuses = [status for status in ApplicationStatus if is_transition_allowed(previous_status, status)]

    assert statuses == expected_statuses


def test_application_is_listed_with_its_rounds_in_date_order(client):
    rounds = [
        build_round(date="2027-04-02T10:00:00+01:00", type="Final"),
        build_round(date="2027-03-01T09:00:00Z", type="Phone"),
    ]

    put_applications(client, build_application(rounds=rounds))

    [application] = list_applications(client)
    assert [(item["type"], item["date"]) for item in application["rounds"]] == [
        ("Phone", "2027-03-01T09:00:00Z"),
        ("Final", "2027-04-02T09:00:00Z"),
    ]


def test_edit_updates_adds_and_removes_rounds(client):
    kept_round, removed_round = build_round(type="Phone"), build_round(type="Online test")
    application = build_application(rounds=[kept_round, removed_round])
    put_applications(client, application)

    rounds = [kept_round | {"outcome": "passed"}, build_round(type="Final")]
    put_applications(client, edit_application(application, rounds=rounds))

    [stored] = list_applications(client)
    assert {item["type"]: item["outcome"] for item in stored["rounds"]} == {
        "Phone": "passed",
        "Final": "pending",
    }


def test_offer_from_saved_is_rejected_with_the_stored_version(client):
    application = build_application()
    put_applications(client, application)

    reply = put_applications(client, edit_application(application, status="offer")).json

    assert [rejection["code"] for rejection in reply["rejected"]] == ["invalid_transition"]
    assert [item["status"] for item in reply["items"]] == ["saved"]


def test_two_users_can_use_the_same_round_id(client, elite_client):
    interview_round = build_round()
    put_applications(client, build_application(rounds=[interview_round]))

    put_applications(elite_client, build_application(rounds=[interview_round]))

    assert [len(list_applications(owner)[0]["rounds"]) for owner in (client, elite_client)] == [1, 1]


@pytest.mark.parametrize(
    "fields",
    [
        {"company": " "},
        {"notes": "x" * (MAX_NOTES_LENGTH + 1)},
        {"url": "javascript:alert(1)"},
        {"updatedAt": "2027-01-10T09:00:00"},
        {"updatedAt": "0001-01-01T00:00:00+10:00"},
    ],
)
def test_invalid_field_returns_422(client, fields):
    assert put_applications(client, build_application(**fields)).status_code == 422
