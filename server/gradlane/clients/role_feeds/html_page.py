"""Reads the JobPosting blocks of a web page."""

import json
from dataclasses import replace

from lxml import etree, html

from gradlane.analysis.adverts.posting import MAX_URL_LENGTH
from gradlane.clients.download import Download
from gradlane.clients.role_feeds.feed import Feed, FeedError, SkippedRecord
from gradlane.clients.role_feeds.job_posting import find_job_postings


def parse_html_page(page: Download) -> Feed:
    try:
        root = html.document_fromstring(page.content, html.HTMLParser(encoding=page.charset or "utf-8"))
    except (etree.ParserError, LookupError) as error:
        raise FeedError(f"invalid HTML: {error}") from error
    # A page saved to a file knows its address only from its own tags.
    page_url = (
        page.url
        or root.xpath("string(//link[@rel='canonical']/@href)")
        or root.xpath("string(//meta[@property='og:url']/@content)")
    )
    # Each posting on the page takes a copy.
    if len(page_url) > MAX_URL_LENGTH:
        raise FeedError(f"the page's address exceeds MAX_URL_LENGTH={MAX_URL_LENGTH}")
    # An employer's own careers site may leave hiringOrganization out.
    site_name = root.xpath("string(//meta[@property='og:site_name']/@content)")
    feed = Feed()
    for script in root.xpath("//script[contains(@type, 'ld+json')][contains(., 'JobPosting')]"):
        try:
            # Pages often leave raw line breaks inside the description string.
            postings = find_job_postings(json.loads(script.text, strict=False), page_url)
        except (ValueError, RecursionError) as error:
            feed.skipped_records.append(SkippedRecord(page_url or "page", f"invalid JSON-LD: {error}"))
        else:
            feed.postings += [replace(posting, company=posting.company or site_name) for posting in postings]
    return feed
