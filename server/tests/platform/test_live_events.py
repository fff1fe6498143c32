from uuid import uuid4

import pytest

from gradlane.extensions import db
from gradlane.schemas.events import EventType
from gradlane.services.events import publish_event
from tests.factories import create_user
from tests.support import get_live_events

RECORD_ID = uuid4()


def publish_and_commit(user):
    publish_event(user.id, EventType.APPLICATION, RECORD_ID)
    db.session.commit()


@pytest.mark.parametrize("token", [None, "not a token", 7])
def test_connection_without_valid_token_is_refused(anonymous_client, token):
    assert not anonymous_client.with_token(token).connect_socket().is_connected()


def test_event_reaches_each_device_of_the_user(client, user):
    sockets = [client.connect_socket(), client.sign_in(user).connect_socket()]

    publish_and_commit(user)

    expected_events = [{"type": "application", "id": str(RECORD_ID)}]
    assert [get_live_events(socket) for socket in sockets] == [expected_events, expected_events]


def test_event_does_not_reach_another_user(client, user, elite_client):
    socket = elite_client.connect_socket()

    publish_and_commit(user)

    assert get_live_events(socket) == []


def test_event_of_user_with_no_sign_in_reaches_nobody(client):
    socket = client.connect_socket()

    publish_and_commit(create_user())

    assert get_live_events(socket) == []


def test_rolled_back_event_is_never_sent(client, user):
    socket = client.connect_socket()

    publish_event(user.id, EventType.APPLICATION, RECORD_ID)
    db.session.rollback()
    db.session.commit()

    assert get_live_events(socket) == []


def test_signed_out_device_receives_nothing(client, user):
    socket = client.connect_socket()
    client.post("/auth/logout")

    publish_and_commit(user)

    assert get_live_events(socket) == []
