"""Parses the dates of an advert: ISO 8601, RFC 2822, or day first."""

import re
from datetime import UTC, datetime, time
from functools import lru_cache
from zoneinfo import ZoneInfo

from dateutil import parser

UK_TIME_ZONE = ZoneInfo("Europe/London")
# Feeds name their zone with an abbreviation, which dateutil cannot resolve alone. Values are hours from UTC.
ZONE_OFFSETS = {
    "BST": 1,
    "CET": 1,
    "CEST": 2,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "PST": -8,
    "PDT": -7,
}
# Years outside this range are typing errors or placeholders, and some overflow on conversion to UTC.
VALID_YEARS = range(1970, 3000)
# dateutil takes quadratic time on long text.
MAX_DATE_LENGTH = 100
# dateutil fills missing parts from a default, so two defaults give one result only for a complete date.
DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UK_TIME_ZONE), datetime(2004, 3, 3, tzinfo=UK_TIME_ZONE))

YEAR_FIRST = re.compile(r"\d{4}")
NUMERIC_DAY_FIRST = re.compile(r"\d{1,2}[/.-](?P<month>\d{1,2})[/.-]")


@lru_cache(maxsize=4096)
def parse_advert_date(text: str, default_time: time = time.min) -> datetime:
    """Return a UTC time. A value with no time takes `default_time`, and one with no zone is UK time."""
    if len(text) > MAX_DATE_LENGTH:
        raise create_date_error(text)
    try:
        first, second = (parse_with_default(text, default) for default in DEFAULT_DATES)
        is_complete = first.timestamp() == second.timestamp()
    # Huge numbers raise OverflowError or a decimal error.
    except (ValueError, ArithmeticError) as error:
        raise create_date_error(text) from error
    # dateutil also swaps day and month without notice when the month is over 12.
    numeric_date = NUMERIC_DAY_FIRST.match(text)
    is_swapped = numeric_date is not None and int(numeric_date["month"]) != first.month
    if not is_complete or is_swapped or first.year not in VALID_YEARS:
        raise create_date_error(text)
    # Feeds write a date without a time as midnight.
    if first.time() == time.min:
        first = datetime.combine(first.date(), default_time, first.tzinfo)
    return first.astimezone(UTC)


def parse_with_default(text: str, default: datetime) -> datetime:
    offsets = {name: hours * 3600 for name, hours in ZONE_OFFSETS.items()}
    return parser.parse(text, default=default, dayfirst=not YEAR_FIRST.match(text), tzinfos=offsets)


def create_date_error(text: str) -> ValueError:
    return ValueError(f"date {text[:40]!r} is not ISO (2027-01-31) or day first (31/01/2027)")
