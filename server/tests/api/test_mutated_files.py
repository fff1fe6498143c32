"""A mutated file is either read or refused with its cause. tests/cv covers the bytes of PDF and DOCX."""

import io
import json
import random
import zipfile
from contextlib import suppress

import pytest

from gradlane.clients.role_feeds.feed import FeedError
from gradlane.clients.sponsor_register import RegisterError, download_register
from gradlane.clients.transcription.audio import AudioTooLongError, UnreadableAudioError, decode_audio
from gradlane.services.role_import import import_roles
from tests.cv.docx_builder import build_docx, build_paragraphs
from tests.cv.factories import CV_LINES, build_cv_pdf, upload_cv
from tests.roles.factories import CSV_COLUMNS, build_job_posting, build_page
from tests.sponsors.factories import build_numbered_rows, build_register_csv
from tests.transcription.clips import build_noise, encode_audio

MUTATION_COUNT = 40
# Container headers are at the start of a file, and most of the rest is samples.
AUDIO_HEADER_BYTES = 600
JOB_POSTING = build_job_posting(
    url="https://example.com/1",
    description="<p>Visa sponsorship is available.</p>",
    datePosted="2026-01-05",
    validThrough="2099-01-05T12:00:00Z",
    jobLocation={"address": {"addressLocality": "Leeds", "addressCountry": "GB"}},
    baseSalary={"currency": "GBP", "value": {"minValue": 30000, "unitText": "YEAR"}},
)
CSV_ROW = "Analyst,Acme,Leeds,£30000,https://example.com/1,Analyse data,05/01/2026,05/01/2099"
FEEDS = {
    "csv": f"{','.join(CSV_COLUMNS)}\n{CSV_ROW}\n".encode(),
    "html": build_page(JOB_POSTING),
    "json": json.dumps({"data": [JOB_POSTING]}).encode(),
    "xml": (
        b"<source><job><title>Analyst</title><company>Acme</company><city>Leeds</city>"
        b"<url>https://example.com/1</url><salary>30000</salary><date>5 Jan 2026</date></job></source>"
    ),
}


def build_mutations(content, max_index=None):
    """Return seeded copies of `content` with bytes replaced, removed or cut off."""
    generator = random.Random(0)

    def mutate():
        index = generator.randrange(max_index or len(content))
        inserted = generator.choice([b"", b"\0", b"-", b"9" * 12, b"\xff" * 4, generator.randbytes(4)])
        removed_count = generator.choice([0, len(inserted), len(inserted), 8, len(content)])
        return content[:index] + inserted + content[index + removed_count :]

    return [mutate() for _ in range(MUTATION_COUNT)]


def build_docx_mutations():
    """Mutate the XML inside the archive, since a mutated archive fails at its checksum."""
    with zipfile.ZipFile(io.BytesIO(build_docx(build_paragraphs(CV_LINES)))) as archive:
        parts = {name: archive.read(name) for name in archive.namelist()}
    for document in build_mutations(parts["word/document.xml"]):
        output = io.BytesIO()
        with zipfile.ZipFile(output, "w") as archive:
            for name, content in (parts | {"word/document.xml": document}).items():
                archive.writestr(name, content)
        yield output.getvalue()


@pytest.mark.parametrize(
    "build_files", [lambda: build_mutations(build_cv_pdf()), build_docx_mutations], ids=["pdf", "docx"]
)
def test_mutated_cv_upload_is_counted_only_when_it_is_read(elite_client, build_files):
    responses = [upload_cv(elite_client, content) for content in build_files()]

    status_codes = [response.status_code for response in responses]
    assert set(status_codes) <= {201, 415, 422}
    assert elite_client.get("/usage").json["cvScans"] == status_codes.count(201)


@pytest.mark.parametrize("max_index", [AUDIO_HEADER_BYTES, None], ids=["header", "anywhere"])
@pytest.mark.parametrize(
    ("container_format", "codec"), [("wav", "pcm_s16le"), ("ipod", "aac"), ("webm", "libopus")]
)
def test_mutated_audio_is_decoded_or_refused(container_format, codec, max_index):
    for content in build_mutations(encode_audio(build_noise(0.3), container_format, codec), max_index):
        with suppress(UnreadableAudioError, AudioTooLongError):
            assert decode_audio(io.BytesIO(content)).ndim == 1


@pytest.mark.parametrize("feed_format", FEEDS)
def test_mutated_role_feed_is_imported_or_refused(app, tmp_path, feed_format):
    path = tmp_path / "feed"
    for content in build_mutations(FEEDS[feed_format]):
        path.write_bytes(content)
        with suppress(FeedError):
            assert all(record.reason for record in import_roles(str(path)).skipped_records)


def test_mutated_register_is_read_or_refused(tmp_path):
    path = tmp_path / "register.csv"
    for content in build_mutations(build_register_csv(build_numbered_rows(5))):
        path.write_bytes(content)
        with suppress(RegisterError):
            assert download_register(str(path)).row_count > 0
