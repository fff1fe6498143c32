"""Encodes the register for the app's offline search.

The format is gzipped JSON Lines, so that the app can parse it a line at a time between frames.
Line 1 is `{registerDate, licences, locations}`. Each further line is a list of organisations, each
`[name, licenceIndex, locationIndexes, ...otherSearchNames]`.
"""

import gzip
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from typing import TypeVar

from pydantic_core import to_json

from gradlane.analysis.sponsors.names import NamedOrganisation

# A phone parses and indexes a line of this size within one frame.
ORGANISATIONS_PER_LINE = 250

ValueT = TypeVar("ValueT")


def encode_snapshot(named_organisations: Sequence[NamedOrganisation], published_on: date) -> bytes:
    buffer = io.BytesIO()
    # A fixed mtime makes the bytes, and so the version, depend on the content alone.
    with gzip.GzipFile(fileobj=buffer, mode="wb", compresslevel=6, mtime=0) as file:
        for index, value in enumerate(_generate_line_values(named_organisations, published_on)):
            file.write(b"\n" + to_json(value) if index else to_json(value))
    return buffer.getvalue()


def _generate_line_values(
    named_organisations: Sequence[NamedOrganisation], published_on: date
) -> Iterator[object]:
    licence_indexes = _index_distinct_values(
        (named.organisation.licence, named.is_large_employer) for named in named_organisations
    )
    location_indexes = _index_distinct_values(
        location for named in named_organisations for location in named.organisation.locations
    )
    yield {
        "registerDate": published_on.isoformat(),
        "licences": [
            {
                "routes": licence.routes,
                "typeRating": licence.rating,
                "standing": licence.standing,
                "isLargeEmployer": is_large_employer,
            }
            for licence, is_large_employer in licence_indexes
        ],
        "locations": list(location_indexes),
    }
    for start in range(0, len(named_organisations), ORGANISATIONS_PER_LINE):
        yield [
            [
                named.organisation.name,
                licence_indexes[named.organisation.licence, named.is_large_employer],
                [location_indexes[location] for location in named.organisation.locations],
                *named.search_names[1:],
            ]
            for named in named_organisations[start : start + ORGANISATIONS_PER_LINE]
        ]


def _index_distinct_values(values: Iterable[ValueT]) -> dict[ValueT, int]:
    return {value: index for index, value in enumerate(dict.fromkeys(values))}
