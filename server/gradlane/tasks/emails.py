import logging
from uuid import UUID

from celery import shared_task
from kombu.exceptions import OperationalError

from gradlane.services import emails

logger = logging.getLogger(__name__)

# Flask-Mail sets no socket timeout, so this ends an attempt on a server that never answers.
SEND_TIME_LIMIT_SECONDS = 45


@shared_task(soft_time_limit=SEND_TIME_LIMIT_SECONDS)
def send_email(email_id: str) -> None:
    emails.deliver_email(UUID(email_id))


@shared_task
def dispatch_due_emails() -> None:
    for email_id in emails.list_due_email_ids():
        dispatch_email(email_id)


def dispatch_email(email_id: UUID) -> None:
    """Ask a worker to send a committed `PendingEmail`. After a failure, `dispatch_due_emails` asks again."""
    try:
        send_email.delay(str(email_id))
    except OperationalError:
        logger.warning("The broker is unavailable; email_id=%s stays queued", email_id)
