from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from gradlane.extensions import db, mail
from gradlane.models import LinkToken
from gradlane.services.emails import MAX_ATTEMPT_COUNT, deliver_email, list_due_email_ids
from gradlane.tasks.emails import dispatch_due_emails, send_email
from tests.accounts.support import get_link_token, sign_up
from tests.support import get_live_events


@pytest.fixture
def new_client(anonymous_client, inbox):
    return anonymous_client.with_token(sign_up(anonymous_client).json["token"])


def open_link(client, email):
    return client.post("/auth/verify", json={"token": get_link_token(email)})


@pytest.mark.usefixtures("new_client")
def test_email_has_the_same_https_link_in_text_and_html(inbox):
    (email,) = inbox

    assert email.link.startswith("https://gradlane.example/verify?token=")
    assert f'href="{email.link}"' in email.html


def test_link_confirms_address_and_notifies_devices(anonymous_client, new_client, inbox):
    socket = new_client.connect_socket()

    open_link(anonymous_client, inbox[0])

    assert new_client.get("/me").json["emailVerified"] is True
    assert [event["type"] for event in get_live_events(socket)] == ["user"]


def test_link_works_once(new_client, inbox):
    open_link(new_client, inbox[0])

    assert open_link(new_client, inbox[0]).json["code"] == "invalid_link"


def test_link_expires(new_client, inbox, clock):
    clock.advance(days=3, seconds=1)

    assert open_link(new_client, inbox[0]).json["code"] == "invalid_link"


@pytest.mark.usefixtures("new_client")
def test_link_token_is_not_stored(inbox):
    assert get_link_token(inbox[0]) not in db.session.scalar(select(LinkToken.token_hash))


def test_first_link_still_works_after_resend(new_client, inbox):
    new_client.post("/auth/resend-verification")

    _, first_email = inbox

    assert open_link(new_client, first_email).status_code == 204


def test_resend_sends_nothing_to_verified_user(client, inbox):
    client.post("/auth/resend-verification")

    assert not inbox


@pytest.mark.parametrize(
    "outage",
    [
        patch.object(mail, "send", side_effect=SMTPServerDisconnected),
        patch.object(send_email, "delay", side_effect=OperationalError),
    ],
    ids=["smtp", "broker"],
)
def test_email_arrives_once_after_outage(anonymous_client, inbox, clock, outage):
    with outage:
        response = sign_up(anonymous_client)

    for _ in range(2):
        clock.advance(minutes=5)
        dispatch_due_emails()

    assert response.status_code == 201
    assert [open_link(anonymous_client, email).status_code for email in inbox] == [204]


def test_email_arrives_after_worker_exits_while_sending(anonymous_client, inbox, clock):
    with patch.object(send_email, "delay"):
        sign_up(anonymous_client)
    with patch.object(mail, "send", side_effect=SystemExit), pytest.raises(SystemExit):
        deliver_email(list_due_email_ids()[0])

    clock.advance(minutes=1)
    dispatch_due_emails()

    assert len(inbox) == 1


def test_attempts_are_bounded(anonymous_client, clock):
    with patch.object(mail, "send", side_effect=ConnectionRefusedError) as send:
        sign_up(anonymous_client)
        for _ in range(MAX_ATTEMPT_COUNT + 1):
            clock.advance(days=1)
            dispatch_due_emails()

    assert send.call_count == MAX_ATTEMPT_COUNT
    assert list_due_email_ids() == []
