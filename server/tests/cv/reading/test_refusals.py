import zipfile
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.format_risks import load_risk_descriptions
from gradlane.analysis.cv.reading.errors import ReadFailure
from gradlane.analysis.cv.reading.file_type import ENCRYPTED_STREAM_NAME, OLE_SIGNATURE
from gradlane.analysis.cv.reading.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT, MAX_UNZIPPED_BYTES
from gradlane.services.cv_read_errors import READ_ERRORS
from tests.cv.docx_builder import PAGE_BREAK, build_docx, build_paragraphs
from tests.cv.factories import CONTACT, CV_LINES, build_cv_pdf
from tests.cv.pdf_builder import Text, build_column, build_pdf
from tests.cv.reading.support import COVER_LETTER, read_failure

CV_DOCX = build_docx(build_paragraphs(CV_LINES))
JOB_ADVERT = [
    "Graduate analyst | jobs@example.com",
    "We are looking for an analyst. You will build dashboards.",
    "# Experience",
    "Some work with data",
    "# Skills",
    "SQL and Excel",
    "# How to apply",
    "Send us your CV",
]


def add_entry(content, name, data):
    output = BytesIO(content)
    with zipfile.ZipFile(output, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(name, data)
    return output.getvalue()


@pytest.mark.parametrize("lines", [CONTACT + COVER_LETTER, JOB_ADVERT], ids=["letter", "advert"])
def test_other_job_hunting_documents_are_not_cvs(lines):
    assert read_failure(build_cv_pdf(lines)) is ReadFailure.NOT_A_CV
    assert read_failure(build_docx(build_paragraphs(lines))) is ReadFailure.NOT_A_CV


def test_encrypted_docx_is_password_protected():
    assert read_failure(OLE_SIGNATURE + ENCRYPTED_STREAM_NAME) is ReadFailure.PASSWORD_PROTECTED


def test_truncated_docx_is_damaged():
    assert read_failure(CV_DOCX[: len(CV_DOCX) // 2]) is ReadFailure.DAMAGED


def test_empty_docx_has_no_text():
    assert read_failure(build_docx()) is ReadFailure.NO_TEXT


def test_other_zip_archive_is_unsupported():
    assert read_failure(add_entry(b"", "xl/workbook.xml", "<workbook/>")) is ReadFailure.UNSUPPORTED_TYPE


def test_docx_past_the_unzipped_limit_is_too_complex():
    content = add_entry(CV_DOCX, "word/media/image.bin", bytes(MAX_UNZIPPED_BYTES))

    assert read_failure(content) is ReadFailure.TOO_COMPLEX


def test_text_past_the_character_limit_is_refused():
    lines = ["word " * 1000] * (MAX_CHARACTER_COUNT // 5000 + 1)

    assert read_failure(build_docx(build_paragraphs(lines))) is ReadFailure.TOO_MUCH_TEXT
    assert read_failure(build_pdf(build_column(lines))) is ReadFailure.TOO_MUCH_TEXT


def test_empty_paragraphs_count_towards_the_character_limit(monkeypatch):
    monkeypatch.setattr("gradlane.analysis.cv.reading.limits.MAX_CHARACTER_COUNT", 1000)

    assert read_failure(build_docx(build_paragraphs(CV_LINES), "<w:p/>" * 1000)) is ReadFailure.TOO_MUCH_TEXT


def test_docx_past_the_page_limit_is_refused():
    content = build_docx((build_paragraphs(CV_LINES) + PAGE_BREAK) * (MAX_PAGE_COUNT + 1))

    assert read_failure(content) is ReadFailure.TOO_MANY_PAGES


def test_pdf_at_the_page_limit_is_read():
    assert read_failure(build_pdf(*[build_column(CV_LINES)] * MAX_PAGE_COUNT)) is None


def test_every_failure_and_format_risk_has_wording():
    assert (set(READ_ERRORS), set(load_risk_descriptions())) == (set(ReadFailure), set(FormatRisk))


@pytest.mark.parametrize("content", [build_cv_pdf(), CV_DOCX], ids=["pdf", "docx"])
@settings(derandomize=True, max_examples=60, deadline=None)
@given(position=st.floats(0, 1), replacement=st.binary(max_size=8))
def test_mutated_file_is_read_or_refused_with_a_reason(content, position, replacement):
    index = int(position * len(content))

    assert read_failure(content[:index] + replacement + content[index + 4 :]) in {None, *ReadFailure}


@settings(derandomize=True, max_examples=60, deadline=None)
@given(
    st.lists(
        st.builds(
            Text,
            st.sampled_from([line.removeprefix("# ") for line in CV_LINES] + ["•", "-", "2", "Work", "&"]),
            x=st.integers(0, 500),
            y=st.integers(0, 200),
            size=st.sampled_from([0.01, 10, 14]),
        ),
        max_size=30,
    )
)
def test_any_arrangement_of_text_is_read_or_refused_with_a_reason(items):
    assert read_failure(build_pdf(items)) in {None, ReadFailure.NO_TEXT, ReadFailure.NOT_A_CV}
