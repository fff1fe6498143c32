"""Reads one page of a JSON list of JobPosting objects."""

import json
from dataclasses import replace

import httpx
from pydantic import JsonValue

from gradlane.analysis.adverts.posting import RawPosting
from gradlane.clients.download import Download
from gradlane.clients.role_feeds.feed import FeedError
from gradlane.clients.role_feeds.job_posting import find_job_postings, get_object, get_text
from gradlane.clients.role_feeds.limits import validate_node_count

LIST_KEYS = ("data", "items", "jobs", "results", "itemListElement")
NODE_MARKERS = (b"{", b"[", b",")


def parse_json_page(page: Download) -> tuple[list[RawPosting], str | None]:
    """Return the page's postings and the address of the next page."""
    validate_node_count(page.content, NODE_MARKERS)
    try:
        document = json.loads(page.content)
        postings = find_job_postings(document, page.url or "")
        next_url = find_next_url(document, page.url) if page.url and postings else None
    except (ValueError, RecursionError, httpx.InvalidURL) as error:
        raise FeedError(f"invalid JSON: {error}") from error
    # An error reply such as {"error": "..."} must not pass for a feed with no vacancies.
    if not postings and not is_empty_list(document):
        raise FeedError('the JSON has no object with "@type": "JobPosting"')
    if len(postings) > 1:
        # The address of a list is not the link of any one posting in it.
        postings = [replace(posting, url="") if posting.url == page.url else posting for posting in postings]
    return postings, next_url


def is_empty_list(document: JsonValue) -> bool:
    return document == [] or any(get_object(document).get(key) == [] for key in LIST_KEYS)


def find_next_url(document: JsonValue, page_url: str) -> str | None:
    envelope = document if isinstance(document, dict) else {}
    url = httpx.URL(page_url)
    if next_link := get_object(envelope.get("links")).get("next") or envelope.get("next"):
        return str(url.join(get_text(get_object(next_link).get("href") or next_link)))
    page_count = int(get_text(get_object(envelope.get("meta")).get("totalPages")) or 1)
    page_number = int(url.params.get("page", "1"))
    return str(url.copy_set_param("page", page_number + 1)) if page_number < page_count else None
