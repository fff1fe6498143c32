import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.sponsors.organisations import merge_organisations, parse_register_row
from tests.sponsors.factories import build_row

MIXED_ROWS = [
    build_row("Acme Ltd", "Leeds"),
    build_row("ACME LIMITED", "LEEDS", "West Yorkshire"),
    build_row("Acme Ltd", "York", route="Scale-up"),
    build_row("Acme LLP"),
    build_row("Park Surgery", "Bath"),
    build_row("Park Surgery", "Hull"),
]


def merge_rows(rows):
    return merge_organisations(parse_register_row(*row) for row in rows)


@pytest.mark.parametrize("county", ["NULL", "County (optional)", "-- Please select --", "N/A", "-", "LEEDS"])
def test_placeholder_or_redundant_county_is_dropped(county):
    [organisation] = merge_rows([build_row("Acme Ltd", "leeds, ", county)])

    assert organisation.locations == (("Leeds", None),)


@pytest.mark.parametrize(
    ("type_and_rating", "expected_rating"),
    [
        ("Worker (A (SME+))", "A rating"),
        ("A rating", "A rating"),
        ("Temporary Worker (B rating)", "B rating"),
        ("Worker (UK Expansion Worker: Provisional )", "Provisional"),
    ],
)
def test_rating_is_parsed(type_and_rating, expected_rating):
    [organisation] = merge_rows([build_row("Acme Ltd", rating=type_and_rating)])

    assert organisation.licence.rating == expected_rating


def test_skilled_worker_rating_sets_standing():
    rows = [build_row("Acme Ltd", rating="Worker (B rating)", route="Creative Worker"), build_row("Acme Ltd")]

    assert merge_rows(rows)[0].licence.standing == "licensed"


def test_companies_merge_across_towns_and_other_bodies_do_not():
    towns = [(item.legal_name, [town for town, _ in item.locations]) for item in merge_rows(MIXED_ROWS)]

    assert towns == [
        ("acme llp", ["Leeds"]),
        ("acme ltd", ["Leeds", "York"]),
        ("park surgery", ["Bath"]),
        ("park surgery", ["Hull"]),
    ]


@settings(derandomize=True, max_examples=30)
@given(st.permutations(MIXED_ROWS))
def test_row_order_does_not_change_result(rows):
    assert merge_rows(rows) == merge_rows(MIXED_ROWS)
