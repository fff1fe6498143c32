import logging

from celery import shared_task

from gradlane.clients.sponsor_register import RegisterError
from gradlane.services.sponsor_import import import_register

logger = logging.getLogger(__name__)

# Retries cover a short outage of GOV.UK. Celery logs the last failure with its cause.
MAX_RETRY_COUNT = 3
RETRY_DELAY_SECONDS = 30 * 60


@shared_task(
    autoretry_for=(RegisterError,), max_retries=MAX_RETRY_COUNT, default_retry_delay=RETRY_DELAY_SECONDS
)
def refresh_register() -> None:
    result = import_register()
    for row_error in result.row_errors:
        logger.warning("Skipped register %s", row_error)
    logger.info("Imported the register: row_count=%d", result.register.row_count)
