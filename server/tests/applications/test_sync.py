import pytest
from sqlalchemy import func, select

from gradlane.extensions import db
from gradlane.models import InterviewRound
from tests.applications.factories import (
    build_application,
    build_round,
    edit_application,
    format_time,
    list_applications,
    put_applications,
)
from tests.support import get_live_events, run_concurrently


def list_changes(client, after_revision=0):
    return client.get("/applications/changes", query_string={"afterRevision": after_revision}).json["items"]


def test_replayed_batch_changes_nothing(client):
    batch = [build_application(rounds=[build_round()]), build_application()]
    first_reply = put_applications(client, *batch).json

    second_reply = put_applications(client, *batch).json

    assert second_reply == first_reply


def test_half_acknowledged_batch_stores_only_the_new_items(client):
    stored, unsent = build_application(), build_application()
    put_applications(client, stored)

    reply = put_applications(client, stored, unsent).json

    assert [item["revision"] for item in reply["items"]] == [1, 2]


def test_simultaneous_replays_store_one_change(client):
    application = build_application()

    run_concurrently(lambda: put_applications(client, application), 8)

    assert [item["revision"] for item in list_applications(client)] == [1]


def test_edits_of_one_application_in_a_batch_apply_in_order(client):
    interview_round = build_round()
    saved = build_application(rounds=[interview_round])
    put_applications(client, saved)
    applied = edit_application(saved, status="applied", rounds=[])

    put_applications(client, applied, edit_application(applied, status="offer", rounds=[interview_round]))

    assert [(item["status"], len(item["rounds"])) for item in list_applications(client)] == [("offer", 1)]


def test_older_edit_does_not_overwrite_a_newer_one(client):
    application = build_application(notes="newer")
    put_applications(client, application)

    put_applications(client, edit_application(application, notes="older", updatedAt=format_time(hours=-2)))

    assert list_applications(client)[0]["notes"] == "newer"


def test_older_edit_does_not_revive_a_deleted_application(client):
    application = build_application()
    put_applications(client, edit_application(application, deletedAt=format_time()))

    put_applications(client, application)

    assert list_applications(client) == []


def test_deletion_keeps_no_content(client):
    application = build_application(notes="secret", url="https://example.com/job", rounds=[build_round()])
    put_applications(client, application)

    put_applications(client, edit_application(application, deletedAt=format_time()))

    [deleted] = list_changes(client)
    assert [deleted[name] for name in ("company", "title", "notes", "url")] == ["", "", "", None]
    assert db.session.scalar(select(func.count()).select_from(InterviewRound)) == 0


def test_offer_made_offline_is_checked_against_the_previous_status(client):
    application = build_application(status="saved")
    put_applications(client, application)

    put_applications(client, edit_application(application, status="offer", previousStatus="applied"))

    assert list_applications(client)[0]["status"] == "offer"


def test_older_edit_from_a_clock_slightly_ahead_does_not_overwrite_a_newer_one(client):
    application = build_application(notes="newer", updatedAt=format_time(minutes=2))
    put_applications(client, application)

    put_applications(client, edit_application(application, notes="older", updatedAt=format_time(minutes=1)))

    assert list_applications(client)[0]["notes"] == "newer"


def test_clock_far_ahead_does_not_block_later_edits(client):
    application = build_application(notes="from the future", updatedAt=format_time(days=3650))
    put_applications(client, application)

    put_applications(client, edit_application(application, notes="later"))

    assert list_applications(client)[0]["notes"] == "later"


@pytest.mark.parametrize("change_id", ["change-1", None])
def test_replay_from_a_clock_far_ahead_does_not_overwrite_later_edits(client, change_id):
    application = build_application(updatedAt=format_time(days=3650), changeId=change_id)
    put_applications(client, application)
    put_applications(client, edit_application(application, notes="later"))

    put_applications(client, application)

    assert list_applications(client)[0]["notes"] == "later"


def test_rejected_item_does_not_block_the_others(client):
    rejected, accepted = build_application(status="offer"), build_application()

    put_applications(client, rejected, accepted)

    assert [item["id"] for item in list_applications(client)] == [accepted["id"]]


def test_changes_lists_only_later_revisions(client):
    first, second = build_application(), build_application()
    put_applications(client, first, second)

    assert [item["id"] for item in list_changes(client, after_revision=1)] == [second["id"]]


def test_change_is_announced_only_to_its_owner(client, elite_client):
    own_socket, other_socket = client.connect_socket(), elite_client.connect_socket()
    application = build_application()

    put_applications(client, application)

    assert get_live_events(own_socket) == [{"type": "application", "id": application["id"]}]
    assert get_live_events(other_socket) == []
