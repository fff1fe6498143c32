"""Parses uploads with python-multipart. Werkzeug's parser compiles two patterns for each request."""

import math
from functools import partial
from threading import Event
from typing import IO

from flask import Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import Field, File, FormParser
from werkzeug.datastructures import FileStorage, MultiDict
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge
from werkzeug.formparser import FormDataParser

MULTIPART_TYPE = "multipart/form-data"
CHUNK_BYTES = 256 * 1024
MAX_PART_COUNT = 20
MAX_FIELD_BYTES = 500_000


def read_parts(stream: IO[bytes], boundary: str | None) -> list[Field | File]:
    """`stream` enforces the route's body limit. Files stay in memory, so CVs and audio never reach a disk."""
    parts: list[Field | File] = []
    closing_boundary = Event()
    parser = FormParser(
        MULTIPART_TYPE,
        parts.append,
        parts.append,
        on_end=closing_boundary.set,
        boundary=boundary,
        config={"MAX_MEMORY_FILE_SIZE": math.inf},
    )
    for chunk in iter(partial(stream.read, CHUNK_BYTES), b""):
        parser.write(chunk)
        if len(parts) > MAX_PART_COUNT:
            raise RequestEntityTooLarge(f"part_count={len(parts)} exceeds MAX_PART_COUNT={MAX_PART_COUNT}")
    if not closing_boundary.is_set():
        raise FormParserError("the body ends before its closing boundary")
    return parts


def decode_text(value: bytes | None) -> str:
    return (value or b"").decode(errors="replace")


class UploadParser(FormDataParser):
    def parse(
        self,
        stream: IO[bytes],
        mimetype: str,
        content_length: int | None,
        options: dict[str, str] | None = None,
    ) -> tuple[IO[bytes], MultiDict[str, str], MultiDict[str, FileStorage]]:
        if mimetype != MULTIPART_TYPE:
            return super().parse(stream, mimetype, content_length, options)
        try:
            parts = read_parts(stream, (options or {}).get("boundary"))
        except (FormParserError, UnicodeError) as error:
            raise BadRequest from error
        fields: MultiDict[str, str] = MultiDict()
        files: MultiDict[str, FileStorage] = MultiDict()
        for part in parts:
            name = decode_text(part.field_name)
            if isinstance(part, File):
                part.file_object.seek(0)
                files.add(name, FileStorage(part.file_object, decode_text(part.file_name), name))
            elif len(part.value or b"") > MAX_FIELD_BYTES:
                raise RequestEntityTooLarge(f"a text field exceeds MAX_FIELD_BYTES={MAX_FIELD_BYTES}")
            else:
                fields.add(name, decode_text(part.value))
        return stream, fields, files


class UploadRequest(Request):
    form_data_parser_class = UploadParser
