"""A damaged feed is read or refused with its cause, under a time and memory cap."""

import json

import pytest

from gradlane.clients.role_feeds.feed import Feed, FeedError
from gradlane.clients.role_feeds.reader import read_feed
from gradlane.services.role_import import import_feed, parse_postings
from gradlane.services.role_rows import build_role_rows, derive_role_id
from tests.mutations import build_gzip_bomb, build_mutations, write_files
from tests.resource_limits import call_with_limits, collect_results
from tests.roles.factories import CSV_COLUMNS, build_job_posting, build_page

JOB_POSTING = build_job_posting(
    url="https://example.com/1",
    description="<p>Visa sponsorship is available.</p>",
    datePosted="2026-01-05",
    validThrough="2099-01-05T12:00:00Z",
    jobLocation={"address": {"addressLocality": "Leeds", "addressCountry": "GB"}},
    baseSalary={"currency": "GBP", "value": {"minValue": 30000, "unitText": "YEAR"}},
)
CSV_ROW = "Analyst,Acme,Leeds,£30000,https://example.com/1,Analyse data,05/01/2026,05/01/2099"
FEEDS = {
    "csv": f"{','.join(CSV_COLUMNS)}\n{CSV_ROW}\n".encode(),
    "html": build_page(JOB_POSTING),
    "json": json.dumps({"data": [JOB_POSTING]}).encode(),
    "xml": (
        b"<source><job><title>Analyst</title><company>Acme</company><city>Leeds</city>"
        b"<url>https://example.com/1</url><salary>30000</salary><date>5 Jan 2026</date></job></source>"
    ),
}
CSV_HEADER = b"title,company,url\n"
NESTED_ENTITIES = "".join(f'<!ENTITY e{index + 1} "{f"&e{index};" * 10}">' for index in range(12))


def build_json_feed(**properties):
    return json.dumps([JOB_POSTING | properties]).encode()


def build_reference_bomb():
    postings = [build_job_posting(description={"@id": "#text"})] * 20_000
    return json.dumps([{"@id": "#text", "name": "x" * 150_000}, *postings]).encode()


def build_entity_bomb():
    return (
        f'<!DOCTYPE source [<!ENTITY e0 "text">{NESTED_ENTITIES}]><source><job a="&e12;"/></source>'.encode()
    )


def build_address_bomb():
    link = f'<link rel="canonical" href="https://example.com/{"a" * 1_000_000}">'
    return build_page([build_job_posting()] * 20_000, head=link)


# A builder of the file, and the expected cause.
BOMBS = {
    "gzip": (lambda: build_gzip_bomb(b"", b"\0", 5000), "max_size_bytes"),
    "csv_blank_rows": (lambda: build_gzip_bomb(CSV_HEADER, b"\n", 100), "MAX_ROW_COUNT"),
    "csv_long_line": (lambda: build_gzip_bomb(CSV_HEADER, b"a", 100), "MAX_LINE_LENGTH"),
    "csv_cells": (lambda: build_gzip_bomb(CSV_HEADER, b'"\n",', 200), "MAX_DELIMITER_COUNT"),
    "csv_records": (lambda: build_gzip_bomb(CSV_HEADER, b"a,b,c\n", 50), "MAX_RECORD_COUNT"),
    "json_nodes": (lambda: build_gzip_bomb(b"[", b"[],", 100), "MAX_NODE_COUNT"),
    "json_nesting": (lambda: b"[" * 1_000_000, "invalid JSON"),
    "json_nested_nodes": (lambda: b"[" * 800 + b"{}," * 500_000 + b"{}" + b"]" * 800, "no object with"),
    "json_references": (build_reference_bomb, "MAX_REFERENCED_LENGTH"),
    "long_title": (lambda: build_json_feed(title="<p>" * 10_000_000), "title exceeds"),
    "long_date": (lambda: build_json_feed(datePosted="1 " * 5_000_000), "date '1 1"),
    "huge_minutes": (lambda: build_json_feed(datePosted=f"2026-01-05 {10**40}m"), "date '2026"),
    "huge_zone_offset": (lambda: build_json_feed(datePosted="2026-01-05T12:00+99:99"), "date '2026"),
    "xml_entities": (build_entity_bomb, "invalid XML"),
    "xml_nesting": (lambda: b"<source>" + b"<a>" * 1_000_000, "invalid XML"),
    "xml_nodes": (lambda: build_gzip_bomb(b"<source>", b"<a/>", 100), "MAX_NODE_COUNT"),
    "xml_records": (lambda: b"<source>" + b"<job/>" * 600_000 + b"</source>", "MAX_RECORD_COUNT"),
    "xml_nested_jobs": (
        lambda: b"<source>" + b"<job><body>" * 120 + b"x" * 9_000_000 + b"</body></job>" * 120 + b"</source>",
        "no valid record among 1;",
    ),
    "html_nodes": (lambda: build_gzip_bomb(b"<html>", b"<p>", 100), "MAX_PAGE_SIZE_BYTES"),
    "html_nesting": (lambda: b"<html>" + b"<div>" * 1_000_000, "no JobPosting"),
    "html_address": (build_address_bomb, "MAX_URL_LENGTH"),
}


def analyze_feed(path):
    """Run the steps of an import that need no database, and return the feed."""
    feed = read_feed(path)
    for posting in parse_postings(feed)[0]:
        build_role_rows(derive_role_id(posting), posting)
    return feed


@pytest.mark.parametrize("feed_format", FEEDS)
def test_mutated_feed_is_imported_or_refused(app, tmp_path, feed_format):
    paths = write_files(tmp_path, build_mutations(FEEDS[feed_format]))

    results = call_with_limits(collect_results, analyze_feed, paths, FeedError)

    reports = [import_feed("feed", result) for result in results if isinstance(result, Feed)]
    assert 0 < len(reports) < len(results)


@pytest.mark.parametrize("name", BOMBS)
def test_bomb_is_refused_with_cause(tmp_path, name):
    build_content, expected_cause = BOMBS[name]
    [path] = write_files(tmp_path, [build_content()])

    with pytest.raises(FeedError, match=expected_cause):
        call_with_limits(analyze_feed, path)


@pytest.mark.parametrize("property_name", ["baseSalary", "jobLocation"])
def test_huge_optional_field_does_not_lose_role(tmp_path, property_name):
    [path] = write_files(tmp_path, [build_json_feed(**{property_name: "1, <p>" * 5_000_000})])

    assert len(call_with_limits(analyze_feed, path).postings) == 1
