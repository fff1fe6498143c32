"""Fetches a feed, recognises its format from its content, and follows its pages."""

import codecs
import re
import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from lxml import etree

from gradlane.clients.download import (
    DocumentGoneError,
    Download,
    DownloadError,
    download_document,
    download_url,
)
from gradlane.clients.role_feeds.csv_feed import parse_csv_feed
from gradlane.clients.role_feeds.feed import Feed, FeedError, SkippedRecord
from gradlane.clients.role_feeds.html_page import parse_html_page
from gradlane.clients.role_feeds.json_list import parse_json_page
from gradlane.clients.role_feeds.limits import validate_record_count
from gradlane.clients.role_feeds.xml_feed import get_tag_name, list_sitemap_urls, parse_job_feed, parse_xml

# About 100,000 adverts of average length.
MAX_FEED_SIZE_BYTES = 300 * 1024 * 1024
FEED_TIMEOUT_SECONDS = 120
MAX_PAGE_SIZE_BYTES = 10 * 1024 * 1024
PAGE_TIMEOUT_SECONDS = 20
MAX_PAGE_COUNT = 10_000
# Bounds a feed whose every page is slow, so that the feeds after it still refresh.
MAX_CRAWL_SECONDS = 30 * 60
# All the pages of a sitemap are usually on one host, which should not be flooded.
CONCURRENT_REQUEST_COUNT = 4

FORMAT_PREFIX_LENGTH = 2048
FIRST_TAG = re.compile(rb"<(?:\w+:)?(?P<name>\w+)")
XML_ROOT_NAMES = (b"source", b"jobs", b"urlset", b"sitemapindex")


def read_feed(source: str) -> Feed:
    """Read the file or URL `source`. Raise FeedError when it cannot be read as a whole."""
    deadline = time.monotonic() + MAX_CRAWL_SECONDS
    try:
        document = download_document(
            source, max_size_bytes=MAX_FEED_SIZE_BYTES, timeout_seconds=FEED_TIMEOUT_SECONDS
        )
        prefix = document.content[:FORMAT_PREFIX_LENGTH].removeprefix(codecs.BOM_UTF8).lstrip()
        if prefix.startswith((b"{", b"[")):
            return read_json_list(document, deadline)
        if not prefix.startswith(b"<"):
            return parse_csv_feed(document.content)
        first_tag = FIRST_TAG.search(prefix)
        if first_tag and first_tag["name"].lower() in XML_ROOT_NAMES:
            return read_xml(parse_xml(document.content.lstrip()), deadline)
        if len(document.content) > MAX_PAGE_SIZE_BYTES:
            raise FeedError(f"the HTML page exceeds MAX_PAGE_SIZE_BYTES={MAX_PAGE_SIZE_BYTES}")
        return require_records(parse_html_page(document))
    except DownloadError as error:
        raise FeedError(str(error)) from error


def require_records(feed: Feed) -> Feed:
    """A maintenance page is served with HTTP 200 too, so pages without postings are a failure."""
    if feed.record_count == 0:
        raise FeedError("found no JobPosting data, <source><job> feed or sitemap of job pages")
    return feed


def download_page(url: str, deadline: float) -> Download:
    if time.monotonic() > deadline:
        raise DownloadError(f"{url} was not fetched within MAX_CRAWL_SECONDS={MAX_CRAWL_SECONDS}")
    return download_url(url, max_size_bytes=MAX_PAGE_SIZE_BYTES, timeout_seconds=PAGE_TIMEOUT_SECONDS)


def validate_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise FeedError(f"the feed exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}")


def create_failed_page_feed(url: str, error: Exception) -> Feed:
    return Feed(skipped_records=[SkippedRecord(url, str(error))], is_complete=False)


def read_json_list(first_page: Download, deadline: float) -> Feed:
    postings, next_url = parse_json_page(first_page)
    feed = Feed(postings)
    visited_urls = {first_page.url}
    while (url := next_url) and url not in visited_urls:
        visited_urls.add(url)
        validate_page_count(len(visited_urls))
        try:
            postings, next_url = parse_json_page(download_page(url, deadline))
        except (DownloadError, FeedError) as error:
            feed.extend(create_failed_page_feed(url, error))
            break
        feed.postings += postings
        validate_record_count(feed.record_count)
    return feed


def read_xml(root: etree._Element, deadline: float) -> Feed:
    match get_tag_name(root):
        case "urlset":
            return read_pages(list_sitemap_urls(root), deadline)
        case "sitemapindex":
            return read_pages(list_indexed_page_urls(root, deadline), deadline)
        case _:
            return parse_job_feed(root)


def list_indexed_page_urls(index: etree._Element, deadline: float) -> list[str]:
    page_urls: dict[str, None] = {}
    for sitemap_url in list_sitemap_urls(index):
        sitemap = parse_xml(download_page(sitemap_url, deadline).content)
        page_urls |= dict.fromkeys(list_sitemap_urls(sitemap))
        validate_page_count(len(page_urls))
    return list(page_urls)


def read_pages(urls: list[str], deadline: float) -> Feed:
    validate_page_count(len(urls))
    feed = Feed()
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        for page_feed in executor.map(partial(read_page, deadline=deadline), urls):
            feed.extend(page_feed)
    return require_records(feed) if urls else feed


def read_page(url: str, deadline: float) -> Feed:
    try:
        return parse_html_page(download_page(url, deadline))
    except DocumentGoneError as error:
        return Feed(skipped_records=[SkippedRecord(url, str(error))])
    except (DownloadError, FeedError) as error:
        return create_failed_page_feed(url, error)
