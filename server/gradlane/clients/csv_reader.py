"""Reads CSV records by column name, as publishers write them and spreadsheets save them."""

import csv
import io
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

# Spreadsheets use semicolons in locales with a decimal comma, and tabs when saving as text.
DELIMITERS = ",;\t|"
# A title or a note may precede the header.
MAX_HEADER_LINE_NUMBER = 20
MAX_QUOTED_LINE_LENGTH = 120
# These bound the time and memory taken by a file of delimiters. A spreadsheet has up to 1,048,576 rows.
MAX_ROW_COUNT = 1_100_000
MAX_LINE_LENGTH = 1_000_000
MAX_DELIMITER_COUNT = 20_000_000


class CsvError(Exception):
    """The file as a whole is unreadable. The message names the cause."""


class CsvRecord(NamedTuple):
    line_number: int
    # Stripped cells by requested column name. An absent optional column is "".
    values: dict[str, str]
    # Set when the row's cells do not line up with the header, so `values` cannot be trusted.
    error: str | None = None


@dataclass(frozen=True)
class _Header:
    line_number: int
    delimiter: str
    cells: list[str]
    column_keys: list[str]


def read_csv_records(
    content: bytes, required_columns: Sequence[str], optional_columns: Sequence[str] = ()
) -> Iterator[CsvRecord]:
    """Yield the rows below the header. Column order, case and punctuation are ignored."""
    lines = _iterate_lines(content)
    try:
        header = _find_header(lines, required_columns)
        if content.count(header.delimiter.encode()) > MAX_DELIMITER_COUNT:
            raise CsvError(f"the file exceeds MAX_DELIMITER_COUNT={MAX_DELIMITER_COUNT}")
        yield from _read_rows(lines, header, [*required_columns, *optional_columns])
    except UnicodeDecodeError as error:
        raise CsvError('the file is not UTF-8 text; save it as "CSV UTF-8"') from error


def _iterate_lines(content: bytes) -> Iterator[str]:
    file = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8-sig", newline="")
    while line := file.readline(MAX_LINE_LENGTH + 1):
        if len(line) > MAX_LINE_LENGTH:
            raise CsvError(f"a line exceeds MAX_LINE_LENGTH={MAX_LINE_LENGTH}")
        yield line


def _normalize_column_name(name: str) -> str:
    return "".join(filter(str.isalnum, name.lower()))


def _find_header(lines: Iterator[str], required_columns: Sequence[str]) -> _Header:
    required_keys = {_normalize_column_name(column) for column in required_columns}
    first_line = ""
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        first_line = first_line or line.strip()
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter), [])
            column_keys = [_normalize_column_name(cell) for cell in cells]
            if required_keys.issubset(column_keys):
                return _Header(line_number, delimiter, list(map(str.strip, cells)), column_keys)
    if not first_line:
        raise CsvError("the file is empty")
    raise CsvError(
        f"unknown header: expected the columns {', '.join(required_columns)}, "
        f"but the file starts with {first_line[:MAX_QUOTED_LINE_LENGTH]!r}"
    )


def _read_rows(lines: Iterator[str], header: _Header, columns: Sequence[str]) -> Iterator[CsvRecord]:
    column_indexes = {
        column: header.column_keys.index(key)
        for column in columns
        if (key := _normalize_column_name(column)) in header.column_keys
    }
    absent_values = {column: "" for column in columns if column not in column_indexes}
    min_cell_count = max(column_indexes.values()) + 1
    column_count = len(header.column_keys)
    # Without `strict`, an unclosed quote would silently merge the following rows into one cell.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for row_count, raw_cells in enumerate(reader, start=1):
            if row_count > MAX_ROW_COUNT:
                raise CsvError(f"the file exceeds MAX_ROW_COUNT={MAX_ROW_COUNT}")
            cells = list(map(str.strip, raw_cells))
            if any(cells) and cells != header.cells:
                cell_count = len(cells)
                values = {column: cells[i] if i < cell_count else "" for column, i in column_indexes.items()}
                values.update(absent_values)
                is_aligned = cell_count >= min_cell_count and not any(cells[column_count:])
                row_error = None if is_aligned else f"expected {column_count} cells, found {cell_count}"
                yield CsvRecord(line_number, values, row_error)
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise CsvError(f"line {line_number}: invalid CSV, check its quotation marks ({error})") from error
