import pytest

from gradlane.services.pagination import encode_cursor
from tests.sponsors.factories import (
    build_numbered_rows,
    build_row,
    build_rows,
    load_register,
    search_names,
    search_sponsors,
)


def list_all_names(client, q):
    page = search_sponsors(client, q, limit=4)
    names = [item["name"] for item in page["items"]]
    while page["nextCursor"]:
        page = search_sponsors(client, q, limit=4, cursor=page["nextCursor"])
        names += [item["name"] for item in page["items"]]
    return names


@pytest.mark.parametrize(
    "query",
    [
        *["ACME ANALYTICS LTD", "acme analytics, limited.", "Acme-Analytics", "acmeanalytics", "ac"],
        *["analytics", "analytics acme", "acme ana", "Acme Analytics Lim", "Acme Analytics Limted"],
        *["acme anlytics", "amce analytics", "acme analitics", "acmee analytics", "analytcis"],
    ],
)
def test_query_finds_organisation(client, query):
    load_register(build_rows("Acme Analytics Ltd", "Northbank PLC"))

    assert search_names(client, query) == ["Acme Analytics Ltd"]


def test_exact_match_precedes_prefix_match_and_word_match(client):
    load_register(build_rows("A1 Acme Ltd", "Acme Care Ltd", "Acme Limited"))

    assert search_names(client, "acme") == ["Acme Limited", "Acme Care Ltd", "A1 Acme Ltd"]


def test_large_employer_precedes_other_prefix_matches(client):
    load_register(build_rows("Tes Builders Ltd", "Tesco Stores Limited"))

    assert search_names(client, "tes") == ["Tesco Stores Limited", "Tes Builders Ltd"]


def test_empty_query_lists_large_employers_first(client):
    large_names = ["Aldi Stores Limited", "BDO LLP", "GSK Plc", "KPMG LLP", "Tesco Stores Limited"]
    load_register(build_rows("Acme Ltd", *large_names, "Zeta Ltd"))

    assert list_all_names(client, "") == [*large_names, "Acme Ltd", "Zeta Ltd"]


def test_brand_finds_registered_name(client):
    load_register(build_rows("PricewaterhouseCoopers LLP"))

    assert search_names(client, "pwc") == ["PricewaterhouseCoopers LLP"]


def test_exact_trading_name_precedes_prefix_match(client):
    load_register(build_rows("Juniper Care Ltd", "Saffron Row Ltd T/A Juniper"))

    assert search_names(client, "juniper") == ["Saffron Row Ltd T/A Juniper", "Juniper Care Ltd"]


def test_exact_match_suppresses_typo_matches(client):
    load_register(build_rows("Acme Ltd", "Acre Ltd"))

    assert search_names(client, "acme") == ["Acme Ltd"]


def test_result_combines_organisation_rows(client):
    load_register(
        [
            build_row(" Acme  Ltd", "LEEDS ", "NULL", "Temporary Worker (A rating)", "Creative Worker"),
            build_row("Acme Ltd", "Leeds", "West Yorkshire", "Worker (A (Premium))"),
        ]
    )

    assert search_sponsors(client, "acme") == {
        "items": [
            {
                "name": "Acme Ltd",
                "town": "Leeds",
                "county": "West Yorkshire",
                "otherTowns": [],
                "routes": ["Skilled Worker", "Creative Worker"],
                "typeRating": "A rating",
                "standing": "licensed",
                "openRoleCount": 0,
            }
        ],
        "nextCursor": None,
        "registerDate": "2026-12-28",
    }


@pytest.mark.parametrize("query", ["", "acme", "acne"])
def test_town_filter_covers_spellings_of_town(client, query):
    towns = ["LONDON ", "Canary Wharf, London", "Londonderry"]
    load_register([build_row(f"Acme {index} Ltd", town) for index, town in enumerate(towns)])

    assert search_names(client, query, town="london") == ["Acme 0 Ltd", "Acme 1 Ltd"]


def test_company_in_two_towns_is_shown_in_filtered_town(client):
    load_register([build_row("Acme Ltd", "Bath"), build_row("Acme Limited", "York")])

    [item] = search_sponsors(client, "acme", town="York")["items"]

    assert (item["town"], item["otherTowns"]) == ("York", ["Bath"])


def test_route_filter_keeps_holders_of_route(client):
    load_register([build_row("Acme Arts", route="Creative Worker"), build_row("Acme Ltd")])

    assert search_names(client, "acme", route="Creative Worker") == ["Acme Arts"]


@pytest.mark.parametrize("query", ["", "company"])
def test_pages_list_each_organisation_once(client, query):
    rows = [*build_numbered_rows(9), *build_rows("Company A Ltd T/A Company B", "The Company Ltd")]
    load_register(rows)

    assert sorted(list_all_names(client, query)) == [row[0] for row in rows]


@pytest.mark.parametrize("query", ["%", "_", "\\", "' | !(:*", "Ltd", "x" * 300, "東京", "㌖" * 300])
def test_special_characters_are_not_wildcards(client, query):
    load_register(build_rows("Acme Ltd"))

    assert search_names(client, query) == []


def test_name_that_expands_when_normalised_is_found(client):
    load_register(build_rows("㌖" * 300))

    assert search_names(client, "㌖" * 300) == ["㌖" * 300]


def test_search_without_register_is_empty(client):
    assert search_sponsors(client, "acme") == {"items": [], "nextCursor": None, "registerDate": None}


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "x" * 301},
        {"q": "a", "cursor": encode_cursor([-1])},
        {"cursor": encode_cursor([False, "a", 10**30])},
    ],
)
def test_invalid_query_returns_422(client, parameters):
    assert client.get("/sponsors", query_string=parameters).status_code == 422
