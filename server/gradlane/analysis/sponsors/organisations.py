"""Cleans the register's rows, one per route, and groups them into organisations."""

import string
from collections.abc import Iterable, Sequence
from enum import StrEnum
from functools import lru_cache
from itertools import groupby
from typing import NamedTuple

from gradlane.analysis.matching.company_names import split_legal_name, split_words
from gradlane.analysis.matching.sponsor_standing import SKILLED_WORKER_ROUTE, SponsorStanding
from gradlane.content.sponsor_words import load_sponsor_words

# Twice the longest published row, and within PostgreSQL's limit for an index entry.
MAX_ROW_LENGTH = 500
# Towns, ratings and routes repeat, so each distinct value is cleaned and stored once.
_CACHE_SIZE = 32_768


class SponsorRating(StrEnum):
    A = "A rating"
    B = "B rating"
    PROVISIONAL = "Provisional"


_RATINGS_BY_WORD = {"a": SponsorRating.A, "b": SponsorRating.B, "provisional": SponsorRating.PROVISIONAL}


class Location(NamedTuple):
    town: str
    county: str | None


class Licence(NamedTuple):
    routes: tuple[str, ...]
    rating: SponsorRating

    @property
    def standing(self) -> SponsorStanding:
        if SKILLED_WORKER_ROUTE not in self.routes:
            return SponsorStanding.NOT_FOUND
        return SponsorStanding.B_RATED if self.rating is SponsorRating.B else SponsorStanding.LICENSED


class Organisation(NamedTuple):
    name: str
    registered_key: str
    legal_form: str
    locations: tuple[Location, ...]
    licence: Licence

    @property
    def legal_name(self) -> str:
        """Equals `normalize_legal_name(name)`. Storing it would add 10 MB to an import."""
        return f"{self.registered_key} {self.legal_form}".strip()


def parse_register_row(name: str, town: str, county: str, rating: str, route: str) -> Organisation:
    """Return the organisation as one row describes it. Raises ValueError, naming the cause."""
    if not name or not route:
        raise ValueError("the organisation name or the route is blank")
    text = name + town + county + route
    if len(text) > MAX_ROW_LENGTH or "\0" in text:
        raise ValueError(f"the row contains NUL or exceeds MAX_ROW_LENGTH={MAX_ROW_LENGTH}")
    locations, licence = _parse_locations(town, county), _parse_licence(rating, route)
    return Organisation(" ".join(name.split()), *split_legal_name(name), locations, licence)


def merge_organisations(rows: Iterable[Organisation]) -> list[Organisation]:
    """Return one record per organisation, sorted by name and independent of the rows' order."""
    groups = groupby(sorted(rows, key=_get_identity), key=_get_identity)
    return [_merge_rows(list(group)) for _, group in groups]


def _get_identity(row: Organisation) -> str:
    """A company's name is unique in the UK, but each town may have its own "Park Surgery"."""
    return row.legal_name if row.legal_form else f"{row.legal_name}\n{row.locations[0].town.lower()}"


def _merge_rows(rows: Sequence[Organisation]) -> Organisation:
    if len(rows) == 1:
        return rows[0]
    rows = sorted(rows, key=_get_row_precedence)
    locations: dict[str, Location] = {}
    for row in rows:
        locations.setdefault(row.locations[0].town.lower(), row.locations[0])
    routes = tuple(dict.fromkeys(row.licence.routes[0] for row in rows))
    return rows[0]._replace(
        locations=tuple(locations.values()), licence=Licence(routes, rows[0].licence.rating)
    )


def _get_row_precedence(row: Organisation) -> tuple[object, ...]:
    """The Skilled Worker licence describes the organisation; if its ratings conflict, B is the safe one."""
    (route,), rating = row.licence
    town, county = row.locations[0]
    is_other_route, is_other_rating = route != SKILLED_WORKER_ROUTE, rating is not SponsorRating.B
    return is_other_route, is_other_rating, row.licence, row.name, town, county is None, county or ""


@lru_cache(_CACHE_SIZE)
def _parse_locations(town: str, county: str) -> tuple[Location]:
    town, county = _clean_place_name(town), _clean_place_name(county)
    is_county_useful = not _is_placeholder(county) and county.lower() != town.lower()
    return (Location(town, county if is_county_useful else None),)


def _is_placeholder(county: str) -> bool:
    words = split_words(county)
    placeholders = load_sponsor_words().county_placeholders
    return words in ([], ["county"], ["n", "a"]) or not placeholders.isdisjoint(words)


def _clean_place_name(name: str) -> str:
    name = " ".join(name.split()).strip(" ,.-")
    return string.capwords(name) if name.isupper() or name.islower() else name


@lru_cache(_CACHE_SIZE)
def _parse_licence(type_and_rating: str, route: str) -> Licence:
    route = " ".join(route.split())
    route = SKILLED_WORKER_ROUTE if route.lower() == SKILLED_WORKER_ROUTE.lower() else route
    for word in split_words(type_and_rating):
        if word in _RATINGS_BY_WORD:
            return Licence((route,), _RATINGS_BY_WORD[word])
    raise ValueError(f"unknown rating {type_and_rating[:40]!r}")
