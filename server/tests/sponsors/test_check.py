from collections import Counter

import pytest

from gradlane.analysis.matching.company_names import normalize_company_name, normalize_legal_name
from gradlane.content.brands import load_employer_brands
from gradlane.content.loader import CONTENT_DIRECTORY
from gradlane.services.sponsor_check import get_sponsor_standings
from tests.sponsors.factories import build_row, build_rows, load_register


def check_company(client, company):
    check = client.get("/sponsors/check", query_string={"company": company}).json
    return check | {key: [item["name"] for item in check[key]] for key in ("matches", "possibleMatches")}


@pytest.mark.parametrize("company", ["Café & Finch", "CAFE AND FINCH LTD.", "cafe & finch, plc"])
def test_equal_company_key_is_licensed(client, company):
    load_register(build_rows("Café & Finch LLP"))

    assert check_company(client, company) == {
        "sponsorStatus": "licensed",
        "isBRated": False,
        "matches": ["Café & Finch LLP"],
        "possibleMatches": [],
        "registerDate": "2026-12-28",
    }


@pytest.mark.parametrize(
    ("company", "registered_name"),
    [
        ("Acme", "Acme Analytics Ltd"),
        ("The Acme Analytics Group UK", "Acme Analytics Ltd"),
        ("Acme Anlytics", "Acme Analytics Ltd"),
        ("Acme Analytics Wealth Management", "Acme Analytics Ltd"),
        ("Barclays Wealth Management", "Barclays Bank PLC"),
        ("AcmeAnalytics", "Acme Analytics Ltd"),
        ("Juniper Rooms", "Saffron Row Ltd T/A Juniper Rooms"),
    ],
)
def test_looser_match_is_only_possible_match(client, company, registered_name):
    load_register(build_rows(registered_name))

    check = check_company(client, company)

    assert (check["sponsorStatus"], check["matches"]) == ("not_found", [])
    assert check["possibleMatches"] == [registered_name]


@pytest.mark.parametrize("company", ["Primark", "Eden Wealth Management"])
def test_one_similar_word_is_not_possible_match(client, company):
    load_register(build_rows("Eden Primary School", "Eden Ltd"))

    assert check_company(client, company)["possibleMatches"] == []


def test_match_on_other_routes_is_not_found(client):
    load_register([build_row("Acme Ltd", route="Global Business Mobility: Graduate Trainee")])

    check = check_company(client, "Acme")

    assert (check["sponsorStatus"], check["matches"], check["possibleMatches"]) == (
        "not_found",
        ["Acme Ltd"],
        [],
    )


def test_b_rated_sponsor_is_flagged(client):
    load_register([build_row("Acme Ltd", rating="Worker (B rating)")])

    check = check_company(client, "Acme")

    assert (check["sponsorStatus"], check["isBRated"]) == ("licensed", True)


def test_status_is_unknown_without_register(client):
    assert check_company(client, "Acme")["sponsorStatus"] == "unknown"


def test_legal_suffix_alone_matches_nothing(client):
    load_register(build_rows("Limited Ltd"))

    assert check_company(client, "PLC")["sponsorStatus"] == "not_found"


@pytest.mark.parametrize("company", ["Wise", "Wise UK"])
def test_brand_matches_its_registered_name_and_not_namesake(client, company):
    load_register([build_row("WISE", route="Religious Worker"), build_row("Wise Payments Ltd")])

    check = check_company(client, company)

    assert (check["sponsorStatus"], check["matches"]) == ("licensed", ["Wise Payments Ltd"])


def test_brand_is_not_found_after_its_organisation_leaves_register(client):
    load_register(build_rows("Monzo Bank Ltd"))
    load_register(build_rows("Monzo Cleaning Ltd"))

    assert check_company(client, "Monzo")["sponsorStatus"] == "not_found"


def test_company_registered_as_brand_plus_uk_keeps_its_name(client):
    load_register(build_rows("Wise Payments Ltd", "Wise UK Ltd"))

    assert check_company(client, "Wise UK")["matches"] == ["Wise UK Ltd"]


def test_standings_are_read_in_batch(app):
    load_register(
        [
            build_row("Acme Ltd"),
            build_row("Acme", route="Charity Worker"),
            build_row("Beta Ltd", rating="Worker (B rating)"),
        ]
    )

    standings = get_sponsor_standings(["acme", "beta", "gamma"])

    assert standings == {"acme": "licensed", "beta": "b_rated", "gamma": "not_found"}


def test_batch_standing_is_unknown_without_register(app):
    assert get_sponsor_standings(["acme"]) == {"acme": "unknown"}


def test_brand_files_list_each_organisation_once():
    paths = CONTENT_DIRECTORY.glob("employer_brands/*.yaml")
    lines = [line for path in paths for line in path.read_text().splitlines()]
    entry_count = sum(not line.startswith("#") for line in lines)

    assert len(set(map(normalize_legal_name, load_employer_brands()))) == entry_count >= 300


def test_only_known_groups_share_brand():
    counts = Counter(
        key for brands in load_employer_brands().values() for key in set(map(normalize_company_name, brands))
    )

    assert {key for key, count in counts.items() if count > 1} == {"mclaren", "willis towers watson", "wtw"}
