"""Finds, downloads and parses the Home Office register of licensed sponsors."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime
from urllib.parse import urljoin

from pydantic import BaseModel, ValidationError

from gradlane.analysis.sponsors.organisations import (
    Organisation,
    merge_organisations,
    parse_register_row,
)
from gradlane.clients.csv_reader import CsvError, CsvRecord, read_csv_records
from gradlane.clients.download import DownloadError, download_document, download_url

REGISTER_COLUMNS = ("Organisation Name", "Town/City", "County", "Type & Rating", "Route")
# The published file is about 11 MB.
MAX_REGISTER_SIZE_BYTES = 40 * 1024 * 1024
MAX_PUBLICATION_SIZE_BYTES = 2 * 1024 * 1024
# A stray bad row should not hold back the day's register, but more than this means a damaged file.
MAX_INVALID_ROW_RATIO = 0.001

_ISO_DATE = re.compile(r"\d{4}-\d{2}-\d{2}")


class RegisterError(Exception):
    """The edition was refused. The message names the cause."""


@dataclass(frozen=True)
class RegisterEdition:
    organisations: list[Organisation]
    row_count: int
    row_errors: list[str]


@dataclass(frozen=True)
class PublishedFile:
    url: str
    published_on: date


class _Attachment(BaseModel):
    url: str = ""
    content_type: str | None = None


class _PublicationDetails(BaseModel):
    attachments: list[_Attachment]


class _Publication(BaseModel):
    public_updated_at: datetime
    details: _PublicationDetails


def find_published_file(publication_url: str) -> PublishedFile:
    """Ask the GOV.UK content API for the current file, whose address changes most working days."""
    try:
        content = download_url(publication_url, max_size_bytes=MAX_PUBLICATION_SIZE_BYTES).content
        publication = _Publication.model_validate_json(content)
    except DownloadError as error:
        raise RegisterError(str(error)) from error
    except ValidationError as error:
        raise RegisterError(f"{publication_url} is not a GOV.UK publication with attachments") from error
    for attachment in publication.details.attachments:
        if attachment.content_type == "text/csv":
            # Joining keeps a bare path in the reply from being read as a local file.
            url = urljoin(publication_url, attachment.url)
            return PublishedFile(url, publication.public_updated_at.date())
    raise RegisterError(f"{publication_url} lists no text/csv attachment")


def parse_file_name_date(source: str) -> date | None:
    """The Home Office names each file after its date; the CSV itself has none."""
    if match := _ISO_DATE.search(source.rpartition("/")[2]):
        with suppress(ValueError):
            return date.fromisoformat(match[0])
    return None


def download_register(source: str) -> RegisterEdition:
    try:
        return parse_register(download_document(source, max_size_bytes=MAX_REGISTER_SIZE_BYTES).content)
    except (DownloadError, CsvError) as error:
        raise RegisterError(str(error)) from error


def parse_register(content: bytes) -> RegisterEdition:
    rows = []
    row_errors = []
    for record in read_csv_records(content, REGISTER_COLUMNS):
        try:
            rows.append(_parse_record(record))
        except ValueError as error:
            row_errors.append(f"line {record.line_number}: {error}")
    if len(row_errors) > len(rows) * MAX_INVALID_ROW_RATIO:
        total_count = len(rows) + len(row_errors)
        raise RegisterError(f"{len(row_errors):,} of {total_count:,} rows are invalid; {row_errors[0]}")
    if not rows:
        raise RegisterError("the file is empty below its header")
    return RegisterEdition(merge_organisations(rows), len(rows), row_errors)


def _parse_record(record: CsvRecord) -> Organisation:
    if record.error:
        raise ValueError(record.error)
    return parse_register_row(*record.values.values())
