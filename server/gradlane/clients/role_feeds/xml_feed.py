"""Parses `<source><job>` feeds and sitemaps."""

from collections.abc import Iterator
from itertools import islice

from lxml import etree

from gradlane.analysis.adverts.posting import RawPosting
from gradlane.clients.role_feeds.feed import Feed, FeedError
from gradlane.clients.role_feeds.limits import MAX_RECORD_COUNT, validate_node_count, validate_record_count

# Publishers differ in their element names. The first name that has a value is used.
ELEMENT_NAMES = {
    "title": ("title",),
    "company": ("company", "advertiser", "employer"),
    "url": ("url", "applyurl", "link"),
    "description": ("description", "body"),
    "location": ("city", "location"),
    "region": ("state", "region"),
    "country": ("country",),
    "salary": ("salary",),
    "posted_at": ("date", "dateposted", "postedat"),
    "closes_at": ("expirationdate", "expirydate", "closingdate", "validthrough", "closesat"),
}
# The ends of elements, and the starts of attribute values.
NODE_MARKERS = (b"</", b"/>", b'="', b"='")


def parse_xml(content: bytes) -> etree._Element:
    validate_node_count(content, NODE_MARKERS)
    # Entities stay unexpanded, so a feed cannot read a local file or expand without bound.
    parser = etree.XMLParser(resolve_entities=False, remove_comments=True, remove_pis=True)
    try:
        return etree.fromstring(content, parser)
    except etree.XMLSyntaxError as error:
        raise FeedError(f"invalid XML: {error.msg}") from error


def get_tag_name(element: etree._Element) -> str:
    """Return the name without namespace, case or underscores."""
    return etree.QName(element).localname.lower().replace("_", "")


def parse_job_feed(root: etree._Element) -> Feed:
    jobs = list(islice(iterate_jobs(root), MAX_RECORD_COUNT + 1))
    validate_record_count(len(jobs))
    return Feed([parse_job(job) for job in jobs])


def iterate_jobs(parent: etree._Element) -> Iterator[etree._Element]:
    """A `<job>` inside another is part of its text, and would be copied once for each level."""
    for child in parent.iterchildren("{*}*"):
        if get_tag_name(child) == "job":
            yield child
        else:
            yield from iterate_jobs(child)


def parse_job(job: etree._Element) -> RawPosting:
    values = {get_tag_name(child): read_inner_markup(child) for child in job.iterchildren("{*}*")}
    fields = {
        field: next((values[name] for name in names if values.get(name)), "")
        for field, names in ELEMENT_NAMES.items()
    }
    return RawPosting(f"line {job.sourceline}", **fields)


def read_inner_markup(element: etree._Element) -> str:
    """Include child elements, because some feeds embed HTML without CDATA."""
    children = (etree.tostring(child, encoding="unicode") for child in element)
    return "".join((element.text or "", *children)).strip()


def list_sitemap_urls(root: etree._Element) -> list[str]:
    # An image's <loc> is one level deeper than a page's.
    return list(dict.fromkeys(element.text.strip() for element in root.iterfind("*/{*}loc") if element.text))
