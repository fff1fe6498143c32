"""Bounds on a feed's structure. Parsed, a file of tiny nodes takes over 30 times its size in memory."""

from collections.abc import Iterable

from gradlane.clients.role_feeds.feed import FeedError

# Five times the adverts that fit in MAX_FEED_SIZE_BYTES at their average length.
MAX_RECORD_COUNT = 500_000
# An advert has about 60 nodes, with the tags or commas in its text.
MAX_NODE_COUNT = 10_000_000


def validate_record_count(record_count: int) -> None:
    if record_count > MAX_RECORD_COUNT:
        raise FeedError(f"the feed exceeds MAX_RECORD_COUNT={MAX_RECORD_COUNT}")


def validate_node_count(content: bytes, node_markers: Iterable[bytes]) -> None:
    """Estimate the count before parsing, from the byte sequences of which each node has one."""
    if sum(map(content.count, node_markers)) > MAX_NODE_COUNT:
        raise FeedError(f"the feed exceeds MAX_NODE_COUNT={MAX_NODE_COUNT}")
