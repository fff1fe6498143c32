from gradlane.analysis.adverts.posting import RawPosting
from gradlane.clients.csv_reader import CsvError, read_csv_records
from gradlane.clients.role_feeds.feed import Feed, FeedError, SkippedRecord
from gradlane.clients.role_feeds.limits import validate_record_count

REQUIRED_COLUMNS = ("title", "company", "url")
OPTIONAL_COLUMNS = ("location", "country", "salary", "description", "posted_at", "closes_at")


def parse_csv_feed(content: bytes) -> Feed:
    feed = Feed()
    try:
        for record in read_csv_records(content, REQUIRED_COLUMNS, OPTIONAL_COLUMNS):
            validate_record_count(feed.record_count + 1)
            position = f"line {record.line_number}"
            if record.error:
                feed.skipped_records.append(SkippedRecord(position, record.error))
            else:
                feed.postings.append(RawPosting(position, **record.values))
    except CsvError as error:
        raise FeedError(str(error)) from error
    return feed
