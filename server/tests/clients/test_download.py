import gzip

import pytest

from gradlane.clients.download import DownloadError, download_document, download_url
from tests.file_server import Reply, serve_replies

MAX_SIZE_BYTES = 100


def download_reply(reply, **options):
    with serve_replies({"/file": reply}) as base_url:
        return download_document(f"{base_url}/file", max_size_bytes=MAX_SIZE_BYTES, **options)


def test_gzip_file_is_decompressed(tmp_path):
    path = tmp_path / "register.csv.gz"
    path.write_bytes(gzip.compress(b"content"))

    assert download_document(str(path), max_size_bytes=MAX_SIZE_BYTES).content == b"content"


def test_missing_file_is_named_in_error(tmp_path):
    with pytest.raises(DownloadError, match=r"absent\.csv: No such file"):
        download_document(str(tmp_path / "absent.csv"), max_size_bytes=MAX_SIZE_BYTES)


def test_redirect_is_followed():
    replies = {"/old": Reply(status=302, headers={"Location": "/new"}), "/new": Reply(b"content")}

    with serve_replies(replies) as base_url:
        result = download_document(f"{base_url}/old", max_size_bytes=MAX_SIZE_BYTES)

    assert (result.content, result.url) == (b"content", f"{base_url}/new")


def test_gzip_content_encoding_is_decoded():
    reply = Reply(gzip.compress(b"content"), headers={"Content-Encoding": "gzip"})

    assert download_reply(reply).content == b"content"


@pytest.mark.parametrize(
    ("reply", "expected_message"),
    [
        (Reply(status=503), "HTTP 503"),
        (Reply(b"x" * 101), "max_size_bytes=100"),
        (Reply(gzip.compress(b"x" * 1000)), "max_size_bytes=100"),
        (Reply(gzip.compress(b"content")[:-6]), "corrupt gzip"),
        (Reply(b"short", headers={"Content-Length": 50}), "cannot fetch"),
    ],
)
def test_bad_reply_raises_error_naming_cause(reply, expected_message):
    with pytest.raises(DownloadError, match=expected_message):
        download_reply(reply)


def test_slow_sender_is_stopped_at_deadline():
    with pytest.raises(DownloadError, match=r"(?i)timeout"):
        download_reply(Reply(b"x" * 50, seconds_per_byte=0.02), timeout_seconds=0.2)


def test_download_url_refuses_local_path(tmp_path):
    path = tmp_path / "file.csv"
    path.write_text("content")

    with pytest.raises(DownloadError, match="not an http"):
        download_url(str(path), max_size_bytes=MAX_SIZE_BYTES)
