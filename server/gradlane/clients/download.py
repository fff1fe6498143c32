"""Reads a file or an http(s) URL within a size limit and a deadline."""

import gzip
import io
import time
import zlib
from dataclasses import dataclass
from pathlib import Path

import httpx

DEFAULT_TIMEOUT_SECONDS = 60.0
USER_AGENT = "Gradlane/1.0"
GZIP_MAGIC_NUMBER = b"\x1f\x8b"


class DownloadError(Exception):
    """The source could not be read. The message names the source and the cause."""


class DocumentGoneError(DownloadError):
    """The server answered that the document does not exist, as opposed to failing to serve it."""


@dataclass(frozen=True)
class Download:
    content: bytes
    # The address after redirects; None for a file.
    url: str | None = None
    content_type: str | None = None
    charset: str | None = None


def is_http_url(source: str) -> bool:
    return source.lower().startswith(("http://", "https://"))


def download_document(
    source: str, *, max_size_bytes: int, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> Download:
    """Read `source`, a path or URL supplied by the operator. Gzip content is decompressed."""
    if is_http_url(source):
        return download_url(source, max_size_bytes=max_size_bytes, timeout_seconds=timeout_seconds)
    try:
        with Path(source).open("rb") as file:
            content = file.read(max_size_bytes + 1)
    except OSError as error:
        raise DownloadError(f"cannot read {source}: {error.strerror}") from error
    _validate_size(source, len(content), max_size_bytes)
    return Download(_decompress_gzip(source, content, max_size_bytes))


def download_url(
    url: str, *, max_size_bytes: int, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> Download:
    """Fetch `url`. Use this for addresses found in downloaded content, which must not name a local file."""
    if not is_http_url(url):
        raise DownloadError(f"url={url!r} is not an http(s) URL")
    deadline = time.monotonic() + timeout_seconds
    # httpx inflates a chunk without a bound, so the raw body is read and inflated here instead.
    headers = {"User-Agent": USER_AGENT, "Accept-Encoding": "gzip"}
    body = io.BytesIO()
    try:
        with httpx.stream(
            "GET", url, headers=headers, timeout=timeout_seconds, follow_redirects=True
        ) as response:
            if not response.is_success:
                is_gone = response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.GONE)
                error_type = DocumentGoneError if is_gone else DownloadError
                raise error_type(f"{url} returned HTTP {response.status_code}")
            for chunk in response.iter_raw():
                body.write(chunk)
                _validate_size(url, body.tell(), max_size_bytes)
                # httpx's timeout applies to each read, so a slow sender would never trigger it.
                if time.monotonic() > deadline:
                    raise DownloadError(f"{url} exceeded timeout_seconds={timeout_seconds:g}")
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise DownloadError(f"cannot fetch {url}: {type(error).__name__}: {error}") from error
    return Download(
        content=_decompress_gzip(url, body.getvalue(), max_size_bytes),
        url=str(response.url),
        content_type=response.headers.get("Content-Type"),
        charset=response.charset_encoding,
    )


def _validate_size(source: str, size_bytes: int, max_size_bytes: int) -> None:
    if size_bytes > max_size_bytes:
        raise DownloadError(f"{source} exceeds max_size_bytes={max_size_bytes}")


def _decompress_gzip(source: str, content: bytes, max_size_bytes: int) -> bytes:
    if not content.startswith(GZIP_MAGIC_NUMBER):
        return content
    try:
        with gzip.GzipFile(fileobj=io.BytesIO(content)) as file:
            decompressed = file.read(max_size_bytes + 1)
    except (OSError, EOFError, zlib.error) as error:
        raise DownloadError(f"{source} is a truncated or corrupt gzip file: {error}") from error
    _validate_size(source, len(decompressed), max_size_bytes)
    return decompressed
