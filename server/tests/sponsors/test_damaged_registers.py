"""A damaged register is read or refused with its cause, under a time and memory cap."""

import gzip

import pytest

from gradlane.clients.sponsor_register import RegisterEdition, RegisterError, download_register
from tests.mutations import build_gzip_bomb, build_mutations, write_files
from tests.resource_limits import call_with_limits, collect_results
from tests.sponsors.factories import build_numbered_rows, build_register_csv

REGISTER = build_register_csv(build_numbered_rows(5))


@pytest.mark.parametrize("content", [REGISTER, gzip.compress(REGISTER, mtime=0)], ids=["csv", "gzip"])
def test_mutated_register_is_read_or_refused(tmp_path, content):
    paths = write_files(tmp_path, build_mutations(content))

    results = call_with_limits(collect_results, download_register, paths, RegisterError)

    assert {type(result) for result in results} == {RegisterEdition, RegisterError}


@pytest.mark.parametrize(
    ("unit", "megabyte_count", "expected_cause"),
    [(b"\0", 5000, "max_size_bytes"), (b"\n", 40, "MAX_ROW_COUNT"), (b",", 40, "MAX_DELIMITER_COUNT")],
)
def test_gzip_bomb_is_refused_with_cause(tmp_path, unit, megabyte_count, expected_cause):
    [path] = write_files(tmp_path, [build_gzip_bomb(REGISTER, unit, megabyte_count)])

    with pytest.raises(RegisterError, match=expected_cause):
        call_with_limits(download_register, path)
