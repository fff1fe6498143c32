import gzip
from pathlib import Path

from tests.sponsors.factories import build_row, build_rows, load_register

# The app's offline search is tested on this file.
SNAPSHOT_VECTOR_PATH = Path(__file__).parents[1] / "vectors/sponsor_snapshot.jsonl"
VECTOR_ROWS = [
    build_row("Acme Analytics Ltd", "Leeds", "West Yorkshire"),
    build_row("Acme Analytics Ltd", "York", route="Scale-up"),
    build_row("Acme Limited", "Canary Wharf, London", rating="Worker (B rating)"),
    build_row("A1 Acme Arts", "Londonderry", route="Creative Worker"),
    *build_rows("Saffron Row Ltd T/A Juniper Rooms", "Tes Builders Ltd", "Tesco Stores Limited"),
]


def test_snapshot_matches_shared_vector(client):
    load_register(VECTOR_ROWS)

    response = client.get("/sponsors/snapshot")

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data).decode() == SNAPSHOT_VECTOR_PATH.read_text().strip()


def test_unchanged_register_returns_304(client):
    load_register(VECTOR_ROWS)
    version = client.get("/sponsors/register").json["version"]
    load_register(VECTOR_ROWS[::-1])

    assert client.get("/sponsors/snapshot", headers={"If-None-Match": f'"{version}"'}).status_code == 304


def test_changed_register_has_new_version(app):
    assert load_register(VECTOR_ROWS).version != load_register(VECTOR_ROWS[1:]).version


def test_snapshot_without_register_returns_404(client):
    assert client.get("/sponsors/snapshot").status_code == 404
