"""Users' text stays text in e-mails, queries and exports, and stays out of the logs."""

import logging
from unittest.mock import patch

from sqlalchemy import text

from gradlane.extensions import db
from tests.accounts.support import get_link_token, log_in, sign_up
from tests.api.support import create_application, create_review
from tests.cv.factories import CV_LINES, build_cv_pdf, upload_cv
from tests.factories import PASSWORD
from tests.interviews.support import FailingCoach, post_answer, post_finish, start_interview

MARKUP = "=1+1 <b>{{ 7 * 7 }}</b> %s ' \" \\ ; --"
PRIVATE_TEXT = "Quillfeather"


def test_export_returns_markup_unchanged_as_json(client):
    create_application(client, notes=MARKUP)

    response = client.get("/me/export")

    assert response.json["records"]["applications"][0]["notes"] == MARKUP
    assert (response.mimetype, response.headers["X-Content-Type-Options"]) == ("application/json", "nosniff")


def test_email_body_does_not_contain_the_address(anonymous_client, inbox):
    address = "{{7*7}}&o'neil@example.com"

    sign_up(anonymous_client, address)

    assert inbox[0].to == address
    assert "neil" not in inbox[0].subject + inbox[0].text + inbox[0].html


def test_address_with_a_header_line_is_refused(anonymous_client, inbox):
    response = sign_up(anonymous_client, "asha@example.com\r\nBcc: other@example.com")

    assert (response.status_code, len(inbox)) == (422, 0)


def test_logs_hold_no_password_or_token(anonymous_client, inbox, caplog):
    caplog.set_level(logging.INFO)
    token = sign_up(anonymous_client).json["token"]
    link_token = get_link_token(inbox[0])

    sign_up(anonymous_client)
    log_in(anonymous_client, password=f"{PASSWORD}!")
    anonymous_client.post("/auth/verify", json={"token": link_token})
    anonymous_client.with_token(f"{token}!").get("/me")
    anonymous_client.with_token(token).post("/billing/verify", json={"receipt": PRIVATE_TEXT})

    assert caplog.records
    assert [secret for secret in (PASSWORD, token, link_token, PRIVATE_TEXT) if secret in caplog.text] == []


def test_log_of_failed_feedback_holds_no_answer(client, override_dependencies, caplog):
    session = start_interview(client, customQuestions=["Why us?"])
    post_answer(client, session, answer=f"I worked at {PRIVATE_TEXT}.")
    override_dependencies(interview_coach=FailingCoach())

    post_finish(client, session)

    assert caplog.records
    assert PRIVATE_TEXT not in caplog.text


def test_log_of_database_error_holds_no_cv_text(client, caplog):
    db.session.execute(text("ALTER TABLE cv_documents ADD CONSTRAINT refuse_rows CHECK (false)"))
    db.session.commit()

    response = upload_cv(client, build_cv_pdf([PRIVATE_TEXT, *CV_LINES]))
    db.session.execute(text("ALTER TABLE cv_documents DROP CONSTRAINT refuse_rows"))
    db.session.commit()

    assert response.status_code == 500
    assert "CheckViolation" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


def test_log_of_invalid_response_holds_no_user_text(client, caplog):
    with patch("gradlane.services.reviews.create_review", return_value={"about": PRIVATE_TEXT}):
        create_review(client)

    assert "ValidationError" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
