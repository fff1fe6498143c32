"""Imports a feed of roles. Each import is one transaction, so a failed feed changes nothing."""

from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select

from gradlane.analysis.adverts.posting import Posting, parse_posting
from gradlane.clients.download import is_http_url
from gradlane.clients.role_feeds.feed import Feed, FeedError, SkippedRecord
from gradlane.clients.role_feeds.reader import read_feed
from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import RoleListing
from gradlane.services.role_rows import build_role_rows, derive_role_id
from gradlane.services.role_storage import StoredChanges, prepare_role_indexes, store_roles
from gradlane.services.sponsor_register import lock_register

OLDEST_TIME = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True)
class ImportReport:
    open_count: int
    repost_count: int
    closed_count: int
    non_uk_count: int
    changes: StoredChanges
    skipped_records: list[SkippedRecord]
    is_complete: bool

    def format_summary(self) -> str:
        summary = (
            f"Open roles: {self.open_count} ({self.changes.added_count} added, "
            f"{self.changes.updated_count} updated). Withdrawn: {self.changes.withdrawn_count}. "
            f"Reposts merged: {self.repost_count}. Closed: {self.closed_count}. "
            f"Outside the UK: {self.non_uk_count}. Skipped: {len(self.skipped_records)}."
        )
        return summary if self.is_complete else f"{summary} A page failed, so no role was withdrawn."


def import_roles(source: str) -> ImportReport:
    """Import the file or URL `source`. Raise FeedError when it cannot be read."""
    return import_feed(normalize_source(source), read_feed(source))


def import_feed(source: str, feed: Feed) -> ImportReport:
    postings, skipped_records = parse_postings(feed)
    uk_postings = [posting for posting in postings if posting.is_in_uk]
    now = get_now()
    open_postings = [posting for posting in uk_postings if not posting.closes_at or posting.closes_at > now]
    feed_rows = [build_role_rows(*item) for item in merge_reposts(open_postings).items()]

    # The lock orders this write with other imports and with a swap of the register.
    lock_register()
    changes = store_roles(source, feed_rows, is_complete=feed.is_complete)
    if changes.added_count or changes.updated_count:
        prepare_role_indexes()
    db.session.commit()
    return ImportReport(
        open_count=len(feed_rows),
        repost_count=len(open_postings) - len(feed_rows),
        closed_count=len(uk_postings) - len(open_postings),
        non_uk_count=len(postings) - len(uk_postings),
        changes=changes,
        skipped_records=skipped_records,
        is_complete=feed.is_complete,
    )


def remove_feed(source: str) -> int:
    """Withdraw the roles that only `source` lists, and return their number."""
    return import_feed(normalize_source(source), Feed()).changes.withdrawn_count


def count_roles_by_source() -> dict[str, int]:
    statement = select(RoleListing.source, func.count()).group_by(RoleListing.source)
    return dict(db.session.execute(statement.order_by(RoleListing.source)).all())


def normalize_source(source: str) -> str:
    return source if is_http_url(source) else str(Path(source).resolve())


def parse_postings(feed: Feed) -> tuple[list[Posting], list[SkippedRecord]]:
    postings = []
    skipped_records = list(feed.skipped_records)
    for raw_posting in feed.postings:
        try:
            postings.append(parse_posting(raw_posting))
        except ValueError as error:
            skipped_records.append(SkippedRecord(raw_posting.position, str(error)))
    # A publisher's change of format looks like this, and must not withdraw all of its roles.
    if skipped_records and not postings:
        first = skipped_records[0]
        raise FeedError(f"no valid record among {len(skipped_records)}; {first.position}: {first.reason}")
    return postings, skipped_records


def merge_reposts(postings: list[Posting]) -> dict[UUID, Posting]:
    """Keep the newest posting of each role. The link breaks ties, so the feed's order does not matter."""
    oldest_first = sorted(postings, key=lambda posting: (posting.posted_at or OLDEST_TIME, posting.url))
    return {derive_role_id(posting): posting for posting in oldest_first}
