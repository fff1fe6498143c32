"""Validates one feed record, whatever format it came in."""

from dataclasses import dataclass
from datetime import datetime, time
from urllib.parse import urlsplit

from gradlane.analysis.adverts.dates import parse_advert_date
from gradlane.analysis.adverts.location import is_in_uk
from gradlane.analysis.adverts.plain_text import convert_to_plain_text, convert_to_single_line
from gradlane.analysis.adverts.salary import Salary, parse_salary

MAX_NAME_LENGTH = 200
MAX_URL_LENGTH = 2_000
# Longer markup in a one-line field is cut off before it is parsed.
MAX_FIELD_MARKUP_LENGTH = 2_000
# The longest real adverts are about 15,000 characters of text, and several times that as HTML.
MAX_DESCRIPTION_MARKUP_LENGTH = 200_000
DEFAULT_LOCATION = "United Kingdom"
END_OF_DAY = time(23, 59, 59)


@dataclass(frozen=True, slots=True)
class RawPosting:
    """The fields as published. An absent field is empty."""

    # Where the record is, for the import report: "line 12", or a page's address.
    position: str
    title: str = ""
    company: str = ""
    url: str = ""
    description: str = ""
    location: str = ""
    region: str = ""
    country: str = ""
    salary: str = ""
    salary_period: str | None = None
    posted_at: str = ""
    closes_at: str = ""
    company_url: str = ""


@dataclass(frozen=True, slots=True)
class Posting:
    title: str
    company: str
    url: str
    description: str
    location: str
    region: str
    is_in_uk: bool
    salary: Salary | None
    posted_at: datetime | None
    closes_at: datetime | None
    company_url: str | None


def parse_posting(raw: RawPosting) -> Posting:
    """Raise ValueError, naming the field, when the record cannot be shown to a user."""
    if not raw.url:
        raise ValueError("url is missing; a page that states no url must be imported from its address")
    if not is_web_link(raw.url):
        raise ValueError(f"url={raw.url[:80]!r} is not an http(s) link")
    if len(raw.description) > MAX_DESCRIPTION_MARKUP_LENGTH:
        raise ValueError(f"description exceeds {MAX_DESCRIPTION_MARKUP_LENGTH} characters")
    location, region = parse_short_text(raw.location), parse_short_text(raw.region)
    return Posting(
        title=parse_name("title", raw.title),
        company=parse_name("company", raw.company),
        url=raw.url,
        description=convert_to_plain_text(raw.description),
        location=location or region or DEFAULT_LOCATION,
        region=region,
        is_in_uk=is_in_uk(f"{location}, {region}", raw.country),
        salary=parse_salary(parse_short_text(raw.salary), raw.salary_period),
        posted_at=parse_advert_date(raw.posted_at) if raw.posted_at else None,
        closes_at=parse_advert_date(raw.closes_at, END_OF_DAY) if raw.closes_at else None,
        company_url=raw.company_url if is_web_link(raw.company_url) else None,
    )


def parse_name(field_name: str, markup: str) -> str:
    name = convert_to_single_line(markup[:MAX_FIELD_MARKUP_LENGTH])
    if len(name) > MAX_NAME_LENGTH or len(markup) > MAX_FIELD_MARKUP_LENGTH:
        raise ValueError(f"{field_name} exceeds {MAX_NAME_LENGTH} characters")
    if not name:
        raise ValueError(f"{field_name} is missing")
    return name


def parse_short_text(markup: str) -> str:
    """A long list of offices or pay notes is truncated, since the role is still usable."""
    return convert_to_single_line(markup[:MAX_FIELD_MARKUP_LENGTH])[:MAX_NAME_LENGTH]


def is_web_link(url: str) -> bool:
    try:
        parts = urlsplit(url)
    except ValueError:
        return False
    is_http = parts.scheme in ("http", "https") and bool(parts.hostname)
    return is_http and url.isprintable() and len(url) <= MAX_URL_LENGTH
