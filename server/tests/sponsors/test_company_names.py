import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.matching.company_names import (
    normalize_company_name,
    normalize_legal_name,
    split_trading_names,
)

VECTORS = json.loads((Path(__file__).parents[1] / "vectors/company_names.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_company_key_matches_shared_vector(vector):
    assert normalize_company_name(vector["name"]) == vector["key"]


@settings(derandomize=True)
@given(st.text())
def test_legal_suffix_never_changes_company_key(name):
    assert normalize_company_name(f"{name} Ltd") == normalize_company_name(name)


def test_legal_name_treats_ltd_and_limited_as_one_form():
    assert normalize_legal_name("Acme Limited") == normalize_legal_name("ACME LTD.")


def test_legal_name_distinguishes_legal_forms():
    assert normalize_legal_name("Acme LLP") != normalize_legal_name("Acme Ltd")


@pytest.mark.parametrize(
    ("name", "expected_names"),
    [
        ("Saffron Row Ltd T/A Juniper Rooms", ["Saffron Row Ltd", "Juniper Rooms"]),
        ("Saffron Row Ltd t/as Juniper Rooms", ["Saffron Row Ltd", "Juniper Rooms"]),
        ("Saffron Row Ltd (trading as Juniper Rooms)", ["Saffron Row Ltd", "Juniper Rooms"]),
        ("Saffron Row Limited TA Juniper Rooms", ["Saffron Row Limited", "Juniper Rooms"]),
        ("Saffron Row Ltd T/A Juniper T/A Aster", ["Saffron Row Ltd", "Juniper", "Aster"]),
        ("TA Partners Ltd", ["TA Partners Ltd"]),
    ],
)
def test_name_is_split_at_trading_as(name, expected_names):
    assert split_trading_names(name) == expected_names
