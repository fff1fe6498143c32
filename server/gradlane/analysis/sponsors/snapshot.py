"""Encodes the register for the app's offline search.

The format is gzipped JSON Lines, so that the app can parse it a line at a time between frames.
Line 1 is `{registerDate, licences, locations}`. Each further line is a list of organisations, each
`[name, licenceIndex, locationIndexes, ...otherSearchNames]`.
"""

import gzip
import io
from collections.abc import Sequence
from datetime import date

from pydantic_core import to_json

from gradlane.analysis.sponsors.names import NamedOrganisation
from gradlane.analysis.sponsors.organisations import Licence, Location

# A phone parses and indexes a line of this size within one frame.
ORGANISATIONS_PER_LINE = 250


def encode_snapshot(named_organisations: Sequence[NamedOrganisation], published_on: date) -> bytes:
    licence_indexes: dict[tuple[Licence, bool], int] = {}
    location_indexes: dict[Location, int] = {}

    def encode_organisation(named: NamedOrganisation) -> list[object]:
        organisation = named.organisation
        licence = (organisation.licence, named.is_large_employer)
        return [
            organisation.name,
            licence_indexes.setdefault(licence, len(licence_indexes)),
            [location_indexes.setdefault(item, len(location_indexes)) for item in organisation.locations],
            *named.search_names[1:],
        ]

    lines = [
        to_json(list(map(encode_organisation, named_organisations[start : start + ORGANISATIONS_PER_LINE])))
        for start in range(0, len(named_organisations), ORGANISATIONS_PER_LINE)
    ]
    header = {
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
    output = io.BytesIO()
    # A fixed mtime makes the bytes, and so the version, depend on the content alone.
    with gzip.GzipFile(fileobj=output, mode="wb", compresslevel=6, mtime=0) as file:
        file.write(to_json(header))
        file.writelines(b"\n" + line for line in lines)
    return output.getvalue()
