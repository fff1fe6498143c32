"""A mutated CV is either read or refused with its cause. The analysis pool caps its time and memory."""

import io
import zipfile

import pytest

from tests.cv.docx_builder import build_docx, build_paragraphs
from tests.cv.factories import CV_LINES, build_cv_pdf, upload_cv
from tests.mutations import build_mutations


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
