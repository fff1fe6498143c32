"""Builders of roles, through the real import."""

import csv
import json
from uuid import uuid4

from gradlane.analysis.adverts.posting import RawPosting, parse_posting
from gradlane.clients.role_feeds.feed import Feed
from gradlane.services.role_import import import_feed
from gradlane.services.role_rows import derive_role_id
from gradlane.services.roles import get_role

CSV_COLUMNS = ("title", "company", "location", "salary", "url", "description", "posted_at", "closes_at")
DEFAULT_FIELDS = {
    "title": "Graduate Data Analyst",
    "company": "Acme Analytics",
    "location": "Leeds",
    "url": "https://example.com/jobs/1",
}


def build_raw_posting(**fields):
    return RawPosting("line 2", **DEFAULT_FIELDS | fields)


def create_role(**fields):
    """Create an open role. `fields` are those of RawPosting, as text."""
    raw_posting = build_raw_posting(**fields)
    import_feed(uuid4().hex, Feed([raw_posting]))
    return get_role(derive_role_id(parse_posting(raw_posting)))


def write_csv_feed(path, *rows):
    with path.open("w", newline="", encoding="utf-8") as file:
        writer = csv.DictWriter(file, CSV_COLUMNS)
        writer.writeheader()
        writer.writerows(DEFAULT_FIELDS | row for row in rows)
    return str(path)


def build_job_posting(**properties):
    return {"@type": "JobPosting", "title": "Analyst", "hiringOrganization": {"name": "Acme"}} | properties


def build_page(document, head=""):
    script = f'<script type="application/ld+json">{json.dumps(document, ensure_ascii=False)}</script>'
    return f"<!doctype html><html><head>{head}{script}</head></html>".encode()


def list_matches(client, **query):
    return client.get("/matches", query_string=query).json["items"]


def list_match_values(client, field_name, **query):
    return [item[field_name] for item in list_matches(client, **query)]
