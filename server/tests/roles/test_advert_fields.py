from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.adverts.dates import parse_advert_date
from gradlane.analysis.adverts.location import is_in_uk
from gradlane.analysis.adverts.plain_text import convert_to_plain_text
from gradlane.analysis.adverts.posting import parse_posting
from gradlane.analysis.adverts.requirements import find_required_skills
from gradlane.analysis.adverts.salary import parse_salary
from gradlane.analysis.adverts.seniority import Seniority, estimate_seniority
from tests.roles.factories import build_raw_posting


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("£31,015 to £33,673", 33_673),
        ("30-35k", 35_000),
        ("34000", 34_000),
        ("£13.45 per hour", 26_228),
        ("£2,500 a month", 30_000),
        ("L9 -11 (£65,277 to £68,691)", 68_691),
        ("£30,000 + £50,000 bonus", 30_000),
        ("£30,000 and 25 days' holiday", 30_000),
        ("£30,000, 37.5 hours per week", 30_000),
        ("Competitive", None),
        ("Grade 3 Point 5 - 6", None),
        ("$90,000", None),
    ],
)
def test_annual_maximum_is_read_from_salary_text(text, expected):
    assert parse_salary(text).annual_maximum == expected


@pytest.mark.parametrize(
    ("text", "period", "expected"),
    [("51258.00 - 57666.00", "year", "£51,258 – £57,666"), ("14.5", "hour", "£14.50 per hour")],
)
def test_bare_salary_figures_are_formatted(text, period, expected):
    assert parse_salary(text, period).text == expected


@pytest.mark.parametrize("text", ["", "0", "0.00 - 0.00"])
def test_blank_or_zero_salary_is_absent(text):
    assert parse_salary(text) is None


@pytest.mark.parametrize(
    "text",
    ["2027-02-01", "01/02/2027", "1.2.27", "1 Feb 2027", "2027/02/01", "Mon, 01 Feb 2027 00:00:00 GMT"],
)
def test_date_formats_give_the_same_day(text):
    assert parse_advert_date(text) == datetime(2027, 2, 1, tzinfo=UTC)


@pytest.mark.parametrize("text", ["01/13/2027", "31/02/2027", "March", "46000", "ASAP", "0001-01-01"])
def test_incomplete_or_month_first_date_is_rejected(text):
    with pytest.raises(ValueError, match="day first"):
        parse_advert_date(text)


def test_closing_date_without_time_lasts_until_the_end_of_the_uk_day():
    posting = parse_posting(build_raw_posting(closes_at="30/06/2027"))

    assert posting.closes_at == datetime(2027, 6, 30, 22, 59, 59, tzinfo=UTC)


@pytest.mark.parametrize(
    "location",
    [
        "Leeds",
        "",
        "Remote",
        "Belfast, Northern Ireland",
        "Belfast, NI",
        "Washington",
        "Paris, France; London",
    ],
)
def test_location_is_in_uk(location):
    assert is_in_uk(location)


@pytest.mark.parametrize(
    "location",
    ["Dublin, Ireland", "Boston, MA", "London, Ontario", "Remote (U.S.)", "Germany - Berlin", "Jersey"],
)
def test_location_is_abroad(location):
    assert not is_in_uk(location)


@pytest.mark.parametrize(("country", "expected"), [("GB", True), ("United Kingdom", True), ("US", False)])
def test_stated_country_decides(country, expected):
    assert is_in_uk("Birmingham", country) is expected


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<p>One\n two</p><ul><li><p>A</p></li><li>B</li></ul>", "One two\n\n• A\n• B"),
        ("&lt;p&gt;R&amp;amp;D&lt;/p&gt;", "R&D"),
        ("<p>Safe</p><script>alert(1)</script>", "Safe"),
        ("One<br>Two", "One\nTwo"),
        ("Use List<String>\nif x < 3", "Use List<String>\nif x < 3"),
        ("Nul\x00byte", "Nul byte"),
    ],
)
def test_markup_becomes_plain_text(markup, expected):
    assert convert_to_plain_text(markup) == expected


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(["<p>", "</body>", "<li>", "<head>", "<!--", "&#0;", "&#11;"]) | st.text()))
def test_any_markup_gives_storable_text(parts):
    assert b"\x00" not in convert_to_plain_text("".join(parts)).encode()


@pytest.mark.parametrize(
    ("title", "description", "expected"),
    [
        ("Graduate Project Manager", "", Seniority.ENTRY),
        ("Senior Graduate Recruiter", "", Seniority.SENIOR),
        ("Lead Generation Executive", "", Seniority.UNSTATED),
        ("Marketing Manager", "", Seniority.EXPERIENCED),
        ("Data Analyst", "You have 3+ years of commercial experience.", Seniority.EXPERIENCED),
        ("Data Analyst", "At least five years' experience.", Seniority.SENIOR),
        ("Data Analyst", "0-2 years' experience.", Seniority.UNSTATED),
        ("Data Analyst", "We bring 30 years' experience to retail.", Seniority.UNSTATED),
    ],
)
def test_seniority_comes_from_title_and_required_years(title, description, expected):
    assert estimate_seniority(title, description) is expected


def test_posting_with_no_link_is_rejected():
    with pytest.raises(ValueError, match="url is missing"):
        parse_posting(build_raw_posting(url=""))


@pytest.mark.parametrize("url", ["javascript:alert(1)", "file:///jobs.csv", "https://", "http://[bad"])
def test_posting_without_web_link_is_rejected(url):
    with pytest.raises(ValueError, match="not an http"):
        parse_posting(build_raw_posting(url=url))


def test_benefits_are_not_required_skills():
    description = "What we offer\n• Mentoring\n• Python training\n\nAbout you\n• SQL"

    assert find_required_skills("Trainee", description) == ["SQL"]


def test_company_link_that_is_not_http_is_dropped():
    assert parse_posting(build_raw_posting(company_url="javascript:alert(1)")).company_url is None
