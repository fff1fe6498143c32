"""Replaces the register in one transaction, so searches see the old edition until it commits."""

import hashlib
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import date

from sqlalchemy import delete

from gradlane.analysis.sponsors.names import assign_names
from gradlane.analysis.sponsors.snapshot import encode_snapshot
from gradlane.clients.sponsor_register import (
    RegisterEdition,
    RegisterError,
    download_register,
    find_published_file,
    parse_file_name_date,
)
from gradlane.clock import get_now
from gradlane.content.brands import load_employer_brands
from gradlane.extensions import db
from gradlane.models import SponsorRegister
from gradlane.services.role_sponsorship import refresh_sponsor_standings
from gradlane.services.sponsor_register import find_register, lock_register
from gradlane.services.sponsor_storage import prepare_search_indexes, replace_sponsors, replace_words
from gradlane.settings import get_settings

# Editions months apart differ by about 1%; a larger fall has meant an incomplete file.
MAX_ROW_COUNT_FALL_PERCENT = 5


class ShrunkenRegisterError(RegisterError):
    """The only refusal that the operator can override."""


@dataclass(frozen=True)
class ImportResult:
    register: SponsorRegister
    row_errors: list[str]


def import_register(
    source: str | None = None, *, published_on: date | None = None, force: bool = False
) -> ImportResult:
    """Load `source`, a path or URL, or else the current published file. Raises `RegisterError`."""
    if source is None:
        published_file = find_published_file(get_settings().sponsor_publication_url)
        source, published_on = published_file.url, published_on or published_file.published_on
    edition = download_register(source)
    published_on = published_on or parse_file_name_date(source) or get_now().date()
    return ImportResult(replace_register(edition, published_on, force=force), edition.row_errors)


def replace_register(edition: RegisterEdition, published_on: date, *, force: bool = False) -> SponsorRegister:
    lock_register()
    previous_register = find_register()
    if previous_register and not force:
        _validate_row_count(edition.row_count, previous_register.row_count)

    organisations = list(assign_names(edition.organisations, load_employer_brands()))
    replace_sponsors(organisations)
    replace_words(organisations)
    with ThreadPoolExecutor(max_workers=1) as executor:
        # The snapshot is encoded while this thread waits for PostgreSQL.
        pending_snapshot = executor.submit(encode_snapshot, organisations, published_on)
        prepare_search_indexes()
    snapshot = pending_snapshot.result()
    register = SponsorRegister(
        published_on=published_on,
        imported_at=get_now(),
        row_count=edition.row_count,
        organisation_count=len(organisations),
        routes=sorted(
            {route for organisation in edition.organisations for route in organisation.licence.routes}
        ),
        version=hashlib.blake2b(snapshot, digest_size=16).hexdigest(),
        snapshot=snapshot,
    )
    db.session.execute(delete(SponsorRegister))
    db.session.add(register)
    db.session.flush()
    refresh_sponsor_standings()
    db.session.commit()
    return register


def _validate_row_count(row_count: int, previous_row_count: int) -> None:
    fall = previous_row_count - row_count
    if fall * 100 > previous_row_count * MAX_ROW_COUNT_FALL_PERCENT:
        raise ShrunkenRegisterError(
            f"the row count fell by {fall / previous_row_count:.1%}, from {previous_row_count:,} to "
            f"{row_count:,}, which is more than {MAX_ROW_COUNT_FALL_PERCENT}%; the file may be incomplete"
        )
