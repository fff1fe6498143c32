import logging

from celery import shared_task

from gradlane.clients.role_feeds.feed import FeedError
from gradlane.services.role_import import import_roles
from gradlane.settings import get_settings

logger = logging.getLogger(__name__)


@shared_task
def refresh_role_feeds() -> None:
    """Queue one task per feed, so that a slow or broken feed delays no other."""
    for feed_index in range(len(get_settings().role_feeds)):
        refresh_role_feed.delay(feed_index)


@shared_task
def refresh_role_feed(feed_index: int) -> None:
    """Import one entry of ROLE_FEEDS. The next scheduled run is the retry."""
    try:
        report = import_roles(get_settings().role_feeds[feed_index])
    except FeedError as error:
        logger.error("ROLE_FEEDS[%d] failed and no role was changed: %s", feed_index, error)
        return
    for record in report.skipped_records:
        logger.warning("ROLE_FEEDS[%d] skipped %s: %s", feed_index, record.position, record.reason)
    logger.info("ROLE_FEEDS[%d]: %s", feed_index, report.format_summary())
