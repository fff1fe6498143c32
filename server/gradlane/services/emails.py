"""A database outbox: an e-mail stays queued until the SMTP server accepts it."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

from flask import render_template
from flask_mail import Message
from sqlalchemy import delete, select

from gradlane.clock import get_now
from gradlane.content.loader import ContentModel, load_content
from gradlane.extensions import db, mail
from gradlane.models import PendingEmail, User
from gradlane.models.accounts import LinkPurpose
from gradlane.services.link_tokens import create_link_token
from gradlane.settings import get_settings

logger = logging.getLogger(__name__)

# The delay grows by one step with each attempt, so the attempts span about 30 hours.
RETRY_DELAY_STEP = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 60


class EmailContent(ContentModel):
    path: str
    subject: str
    introduction: str
    action: str
    footer: str


@cache
def load_email_contents() -> dict[LinkPurpose, EmailContent]:
    return load_content("emails.yaml", dict[LinkPurpose, EmailContent])


def queue_email(user: User, purpose: LinkPurpose) -> UUID:
    """Add an e-mail to the current transaction and return its id."""
    email = PendingEmail(id=uuid4(), user_id=user.id, purpose=purpose)
    db.session.add(email)
    return email.id


def list_due_email_ids() -> Sequence[UUID]:
    return db.session.scalars(select(PendingEmail.id).where(PendingEmail.next_attempt_at <= get_now())).all()


def deliver_email(email_id: UUID) -> None:
    email = db.session.scalar(
        select(PendingEmail)
        .where(PendingEmail.id == email_id, PendingEmail.next_attempt_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    if email is None:
        return
    if email.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Dropping email_id=%s after attempt_count=%d", email_id, email.attempt_count)
        delete_email(email_id)
        return

    # The next attempt is scheduled before this one starts, in case the worker is killed during it.
    email.attempt_count += 1
    email.next_attempt_at = get_now() + RETRY_DELAY_STEP * email.attempt_count
    message = build_message(db.session.get_one(User, email.user_id), email.purpose)
    db.session.commit()

    try:
        mail.send(message)
    except OSError as error:
        logger.warning("Sending email_id=%s failed with %s", email_id, type(error).__name__)
    else:
        delete_email(email_id)


def build_message(user: User, purpose: LinkPurpose) -> Message:
    content = load_email_contents()[purpose]
    link = f"{get_settings().web_origin}{content.path}?token={create_link_token(user, purpose)}"
    return Message(
        subject=content.subject,
        recipients=[user.email],
        body=render_template("email/link.txt", content=content, link=link),
        html=render_template("email/link.html", content=content, link=link),
    )


def delete_email(email_id: UUID) -> None:
    db.session.execute(delete(PendingEmail).where(PendingEmail.id == email_id))
    db.session.commit()
