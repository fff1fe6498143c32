import json
from contextlib import contextmanager

import pytest

from dev.seeds.sponsors import seed_sponsors
from gradlane.services import sponsor_import
from gradlane.services.sponsor_register import find_register
from gradlane.tasks.schedule import PERIODIC_TASKS
from gradlane.tasks.sponsors import refresh_register
from tests.file_server import Reply, serve_replies
from tests.sponsors.factories import (
    build_numbered_rows,
    build_register_csv,
    build_row,
    build_rows,
    load_register,
    search_names,
    search_sponsors,
)

ACME_CSV = build_register_csv(build_rows("Acme Ltd"))


@pytest.fixture
def import_file(app, tmp_path):
    def run_command(content, *options, file_name="register.csv"):
        path = tmp_path / file_name
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["sponsors", "import", str(path), *options])

    return run_command


@pytest.fixture
def serve_publication(override_settings):
    @contextmanager
    def serve(content_type="text/csv"):
        replies = {"/register.csv": Reply(ACME_CSV)}
        with serve_replies(replies) as base_url:
            attachments = [
                {"url": f"{base_url}/guidance", "attachment_type": "html"},
                {"url": f"{base_url}/register.csv", "content_type": content_type},
            ]
            publication = {
                "public_updated_at": "2027-01-08T10:00:00Z",
                "details": {"attachments": attachments},
            }
            replies["/publication"] = Reply(json.dumps(publication).encode())
            override_settings(sponsor_publication_url=f"{base_url}/publication")
            yield

    return serve


def test_import_replaces_register(client, import_file):
    load_register(build_rows("Northbank PLC"))

    result = import_file(ACME_CSV)

    assert result.exit_code == 0
    assert search_names(client) == ["Acme Ltd"]


def test_import_updates_changed_rating(client, import_file):
    load_register([build_row("Acme Ltd", rating="Worker (B rating)")])

    import_file(ACME_CSV)

    assert [item["typeRating"] for item in search_sponsors(client)["items"]] == ["A rating"]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "the file is empty"),
        (build_register_csv([]), "the file is empty below its header"),
        (b"Licence Number,Organisation Name,Status\n1,Acme,Active\n", "unknown header"),
        (ACME_CSV.partition(b"\n")[2], "unknown header"),
        (build_register_csv([build_row("Acme Ltd", rating="Suspended")]), "line 2: unknown rating"),
        (build_register_csv(build_rows("Acme Ltd", "")), "line 3: the organisation name"),
        (build_register_csv(build_numbered_rows(94)), "fell by 6.0%, from 100 to 94"),
    ],
)
def test_bad_file_is_refused_with_cause_and_register_stays(import_file, content, expected_cause):
    version = load_register(build_numbered_rows(100)).version

    result = import_file(content)

    assert result.exit_code == 1
    assert expected_cause in result.output
    assert find_register().version == version


def test_fall_of_five_percent_is_accepted(import_file):
    load_register(build_numbered_rows(100))

    assert import_file(build_register_csv(build_numbered_rows(95))).exit_code == 0


def test_force_accepts_shorter_file(client, import_file):
    load_register(build_numbered_rows(100))

    import_file(ACME_CSV, "--force")

    assert search_names(client) == ["Acme Ltd"]


def test_stray_invalid_row_is_reported_and_skipped(import_file):
    result = import_file(build_register_csv([["Acme Ltd", "Leeds"], *build_numbered_rows(1000)]))

    assert "Skipped line 2: expected 5 cells, found 2" in result.output
    assert find_register().organisation_count == 1000


def test_small_import_replaces_sample(client, import_file):
    seed_sponsors()

    import_file(ACME_CSV)

    assert search_names(client) == ["Acme Ltd"]


def test_seed_keeps_imported_register(client):
    load_register(build_rows("Acme Ltd"))

    seed_sponsors()

    assert search_names(client) == ["Acme Ltd"]


@pytest.mark.parametrize(
    ("options", "expected_date"), [([], "2026-06-01"), (["--published-on", "2026-05-29"], "2026-05-29")]
)
def test_register_date_comes_from_option_or_file_name(client, import_file, options, expected_date):
    import_file(ACME_CSV, *options, file_name="2026-06-01_-_Worker.csv")

    assert client.get("/sponsors/register").json["publishedOn"] == expected_date


def test_search_during_import_sees_previous_edition(client, import_file, monkeypatch):
    load_register(build_rows("Northbank PLC"))
    names_during_import = []

    def search_and_encode(*_arguments):
        names_during_import.extend(search_names(client))
        return b""

    monkeypatch.setattr(sponsor_import, "encode_snapshot", search_and_encode)

    import_file(ACME_CSV)

    assert names_during_import == ["Northbank PLC"]


def test_failure_after_writing_rows_keeps_previous_edition(client, import_file, monkeypatch):
    load_register(build_rows("Northbank PLC"))
    monkeypatch.setattr(sponsor_import, "encode_snapshot", lambda *_arguments: 1 / 0)

    import_file(ACME_CSV)

    assert search_names(client) == ["Northbank PLC"]


def test_scheduled_task_imports_published_file(client, serve_publication):
    with serve_publication():
        refresh_register.delay()

    assert refresh_register.name in PERIODIC_TASKS
    assert search_names(client) == ["Acme Ltd"]
    assert search_sponsors(client)["registerDate"] == "2027-01-08"


def test_publication_without_csv_is_refused(app, serve_publication):
    with serve_publication(content_type="application/pdf"):
        result = app.test_cli_runner().invoke(args=["sponsors", "import"])

    assert "lists no text/csv attachment" in result.output
