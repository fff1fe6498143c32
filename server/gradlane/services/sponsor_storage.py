"""Writes the rows of an edition that differ from the stored ones. The caller commits."""

import hashlib
from collections.abc import Iterator, Sequence
from functools import lru_cache

from pydantic_core import to_json
from sqlalchemy import ARRAY, BigInteger, Text, any_, delete, literal, select, text

from gradlane.analysis.sponsors.names import NamedOrganisation
from gradlane.analysis.sponsors.organisations import Licence, Location
from gradlane.analysis.sponsors.search_terms import build_filter_terms, build_search_key
from gradlane.extensions import db
from gradlane.models import Sponsor, SponsorWord
from gradlane.services.bulk_writes import copy_rows

# Reading stored keys in batches keeps the import's peak memory down.
FETCH_SIZE = 5000

_SPONSOR_COLUMNS = (
    *("id", "search_key", "search_vector", "is_registered_name"),
    *("name", "company_keys", "is_large_employer"),
    *("locations", "routes", "type_rating", "standing"),
)


def replace_sponsors(organisations: Sequence[NamedOrganisation]) -> None:
    # The search index then takes the new rows in one merge, at the end.
    db.session.execute(text("SET LOCAL gin_pending_list_limit = '64MB'"))
    obsolete_ids = set(db.session.scalars(select(Sponsor.id).execution_options(yield_per=FETCH_SIZE)))

    def generate_new_rows() -> Iterator[tuple[object, ...]]:
        for organisation in organisations:
            for row in _build_rows(organisation):
                row_id = int.from_bytes(hashlib.blake2b(to_json(row), digest_size=8).digest(), signed=True)
                if row_id in obsolete_ids:
                    obsolete_ids.remove(row_id)
                else:
                    yield row_id, *row

    copy_rows(Sponsor.__tablename__, _SPONSOR_COLUMNS, generate_new_rows())
    db.session.execute(
        delete(Sponsor).where(Sponsor.id == any_(literal(list(obsolete_ids), ARRAY(BigInteger))))
    )


def _build_rows(named: NamedOrganisation) -> Iterator[tuple[object, ...]]:
    """Yield the values of `_SPONSOR_COLUMNS`, except `id`, for each of the organisation's names."""
    organisation = named.organisation
    filter_terms, *licence_values = _encode_licence(organisation.locations, organisation.licence)
    values = (
        organisation.name,
        to_json(named.company_keys).decode(),
        named.is_large_employer,
        *licence_values,
    )
    # Spellings that differ only in their spaces share a row, so a search key finds an organisation once.
    terms_by_key: dict[str, str] = {}
    for search_name in named.search_names:
        search_key = build_search_key(search_name.split())
        terms_by_key[search_key] = f"{search_name} {terms_by_key.get(search_key, filter_terms)}"
    for index, (search_key, terms) in enumerate(terms_by_key.items()):
        yield search_key, terms, index == 0, *values


@lru_cache(maxsize=4096)
def _encode_licence(locations: tuple[Location, ...], licence: Licence) -> tuple[str, ...]:
    return (
        " ".join(build_filter_terms([location.town for location in locations], licence.routes)),
        to_json(locations).decode(),
        to_json(licence.routes).decode(),
        licence.rating.value,
        licence.standing.value,
    )


def replace_words(organisations: Sequence[NamedOrganisation]) -> None:
    new_words = {word for named in organisations for name in named.search_names for word in name.split()}
    obsolete_words = []
    for word in db.session.scalars(select(SponsorWord.word).execution_options(yield_per=FETCH_SIZE)):
        if word in new_words:
            new_words.remove(word)
        else:
            obsolete_words.append(word)
    copy_rows(SponsorWord.__tablename__, ["word"], ((word,) for word in sorted(new_words)))
    db.session.execute(
        delete(SponsorWord).where(SponsorWord.word == any_(literal(obsolete_words, ARRAY(Text))))
    )


def prepare_search_indexes() -> None:
    # Searches must be fast from the commit on, not from autovacuum's next visit.
    db.session.execute(text("SELECT gin_clean_pending_list('ix_sponsors_search_vector')"))
    db.session.execute(text("ANALYZE sponsors (search_key, search_vector, is_large_employer), sponsor_words"))
