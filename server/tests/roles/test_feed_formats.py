import json

import pytest

from gradlane.clients.role_feeds.feed import FeedError
from gradlane.clients.role_feeds.reader import read_feed
from tests.file_server import Reply, serve_replies
from tests.roles.factories import build_job_posting, build_page


@pytest.fixture
def read_content(tmp_path):
    def read(content):
        (tmp_path / "feed").write_bytes(content)
        return read_feed(str(tmp_path / "feed"))

    return read


@pytest.fixture
def replies():
    return {}


@pytest.fixture
def base_url(replies):
    with serve_replies(replies) as url:
        yield url


def build_sitemap(*urls, root="urlset", entry="url"):
    entries = "".join(f"<{entry}><loc>{url}</loc></{entry}>" for url in urls)
    return Reply(f'<{root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">{entries}</{root}>'.encode())


def build_list_page(title, **envelope):
    return Reply(json.dumps({"data": [build_job_posting(title=title)], **envelope}).encode())


def build_place(town, country):
    return {"address": {"addressLocality": town, "addressCountry": country}}


def test_posting_without_url_takes_the_address_of_its_page(replies, base_url):
    replies["/job"] = Reply(build_page(build_job_posting(title="Café Manager")))

    [posting] = read_feed(f"{base_url}/job").postings

    assert (posting.title, posting.url) == ("Café Manager", f"{base_url}/job")


def test_saved_page_takes_its_canonical_link(read_content):
    page = build_page(build_job_posting(), head='<link rel="canonical" href="https://example.com/1">')

    assert read_content(page).postings[0].url == "https://example.com/1"


def test_graph_reference_to_the_employer_is_resolved(read_content):
    graph = [{"@id": "#org", "name": "Northbank"}, build_job_posting(hiringOrganization={"@id": "#org"})]

    assert read_content(build_page({"@graph": graph})).postings[0].company == "Northbank"


def test_role_in_several_countries_keeps_its_uk_places(read_content):
    places = [build_place("Paris", "FR"), build_place("Leeds", "UK"), build_place("York", {"name": "GB"})]

    [posting] = read_content(build_page(build_job_posting(jobLocation=places))).postings

    assert (posting.location, posting.country) == ("Leeds / York", "UK")


def test_remote_role_takes_the_country_of_its_applicants(read_content):
    document = build_job_posting(jobLocationType="TELECOMMUTE", applicantLocationRequirements={"name": "USA"})

    [posting] = read_content(build_page(document)).postings

    assert (posting.location, posting.country) == ("Remote", "USA")


@pytest.mark.parametrize(
    ("base_salary", "expected"),
    [
        (30000, ("30000", None)),
        ({"value": {"minValue": "12.5", "maxValue": 14, "unitText": "HOUR"}}, ("12.5 - 14", "hour")),
        ({"currency": "EUR", "value": 40000}, ("EUR 40000", None)),
        ({"value": {"value": "Competitive"}}, ("Competitive", None)),
    ],
)
def test_salary_shapes_are_read(read_content, base_salary, expected):
    [posting] = read_content(build_page(build_job_posting(baseSalary=base_salary))).postings

    assert (posting.salary, posting.salary_period) == expected


@pytest.mark.parametrize("envelope", [{"meta": {"totalPages": 2}}, {"links": {"next": "/jobs?page=2"}}])
def test_json_list_is_followed_to_its_last_page(replies, base_url, envelope):
    replies["/jobs"] = build_list_page("First", **envelope)
    replies["/jobs?page=2"] = build_list_page("Second", **envelope)

    feed = read_feed(f"{base_url}/jobs")

    assert [posting.title for posting in feed.postings] == ["First", "Second"]
    assert feed.is_complete


def test_json_list_with_a_failed_page_is_incomplete(replies, base_url):
    replies["/jobs"] = build_list_page("First", meta={"totalPages": 2})
    replies["/jobs?page=2"] = Reply(status=500)

    assert not read_feed(f"{base_url}/jobs").is_complete


@pytest.mark.parametrize(("status", "is_complete"), [(410, True), (503, False)])
def test_sitemap_is_incomplete_only_if_a_page_may_still_exist(replies, base_url, status, is_complete):
    replies["/sitemap.xml"] = build_sitemap(f"{base_url}/1", f"{base_url}/2")
    replies["/1"] = Reply(build_page(build_job_posting()))
    replies["/2"] = Reply(status=status)

    feed = read_feed(f"{base_url}/sitemap.xml")

    assert (len(feed.postings), len(feed.skipped_records), feed.is_complete) == (1, 1, is_complete)


def test_sitemap_index_is_followed(replies, base_url):
    replies["/index.xml"] = build_sitemap(f"{base_url}/jobs.xml", root="sitemapindex", entry="sitemap")
    replies["/jobs.xml"] = build_sitemap(f"{base_url}/1")
    replies["/1"] = Reply(build_page(build_job_posting()))

    assert len(read_feed(f"{base_url}/index.xml").postings) == 1


def test_sitemap_cannot_name_a_local_file(read_content, tmp_path):
    (tmp_path / "page.html").write_bytes(build_page(build_job_posting()))

    assert read_content(build_sitemap(tmp_path / "page.html").body).postings == []


def test_xml_job_is_read_with_cdata_and_embedded_html(read_content):
    feed = read_content(
        b"<source><job><title><![CDATA[R&D Analyst]]></title><expiration_date>1 Feb 2027</expiration_date>"
        b"<description><p>Hello</p></description></job></source>"
    )

    [posting] = feed.postings
    assert (posting.title, posting.closes_at, posting.description) == (
        "R&D Analyst",
        "1 Feb 2027",
        "<p>Hello</p>",
    )


def test_xml_entity_cannot_read_a_local_file(read_content, tmp_path):
    (tmp_path / "private.txt").write_text("private")
    doctype = f'<!DOCTYPE source [<!ENTITY e SYSTEM "{tmp_path}/private.txt">]>'

    feed = read_content(f"{doctype}<source><job><title>&e;</title></job></source>".encode())

    assert "private" not in feed.postings[0].title


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "empty"),
        (b"<source><job>", "invalid XML"),
        (b'{"data": [', "invalid JSON"),
        (b'{"error": "quota"}', "JobPosting"),
        (b"<html><body>Back soon</body></html>", "no JobPosting"),
        (b"name,employer\nAnalyst,Acme", "unknown header"),
    ],
)
def test_unreadable_feed_is_refused_with_the_cause(read_content, content, cause):
    with pytest.raises(FeedError, match=cause):
        read_content(content)
