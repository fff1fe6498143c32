"""Reads an uploaded file into a `ParsedCv`."""

from collections.abc import Mapping

from gradlane.analysis.cv.document import (
    Contact,
    CvLine,
    CvSection,
    FormatRisk,
    OtherSectionName,
    ParsedCv,
    SectionName,
)
from gradlane.analysis.cv.reading.blocks import ExtractedDocument, SectionKind
from gradlane.analysis.cv.reading.contact import find_contact, find_name, find_written_email
from gradlane.analysis.cv.reading.continuations import join_continuations
from gradlane.analysis.cv.reading.docx.extractor import extract_docx
from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure
from gradlane.analysis.cv.reading.file_type import FileType, detect_file_type
from gradlane.analysis.cv.reading.pdf.extractor import extract_pdf
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.sections import SectionPart, group_sections
from gradlane.analysis.cv.reading.text import DATE_RANGE_PATTERN, PAGE_NUMBER_PATTERN

# A scanner's watermark or a page number is shorter than this.
MIN_CHARACTER_COUNT = 40
# A font without a Unicode map yields mostly symbols.
MIN_LETTER_SHARE = 0.4
LETTER_SAMPLE_LENGTH = 200
# For example, a headed Education section and an e-mail address.
MIN_CV_EVIDENCE_COUNT = 3
MIN_ADVERT_PHRASE_COUNT = 3
CORE_SECTIONS = frozenset({SectionName.EXPERIENCE, SectionName.EDUCATION, SectionName.SKILLS})


def check_text_is_readable(text: str) -> None:
    sample = text[:: len(text) // LETTER_SAMPLE_LENGTH + 1]
    if len(text) < MIN_CHARACTER_COUNT or sum(map(str.isalpha, sample)) < len(sample) * MIN_LETTER_SHARE:
        raise CvReadError(ReadFailure.NO_TEXT, f"character_count={len(text)} with too few letters")


def is_job_advert(text: str) -> bool:
    if DATE_RANGE_PATTERN.search(text):
        return False
    lowercase_text = text.lower().replace("’", "'")
    phrase_count = sum(phrase in lowercase_text for phrase in load_phrases().advert_phrases)
    return phrase_count >= MIN_ADVERT_PHRASE_COUNT


def check_is_cv(parts: Mapping[SectionKind, SectionPart], contact: Contact, text: str) -> None:
    core_parts = [part for kind, part in parts.items() if kind in CORE_SECTIONS]
    has_heading = any(part.title for part in core_parts)
    has_contact = bool(contact.email or contact.phone)
    has_headed_summary = SectionName.SUMMARY in parts and parts[SectionName.SUMMARY].title is not None
    evidence_count = len(core_parts) + has_heading + has_contact + has_headed_summary
    if not core_parts or evidence_count < MIN_CV_EVIDENCE_COUNT or is_job_advert(text):
        raise CvReadError(ReadFailure.NOT_A_CV, f"core_section_count={len(core_parts)}")


def find_contact_risks(document: ExtractedDocument, contact: Contact, body_text: str) -> set[FormatRisk]:
    margin_text = "\n".join(line.text for line in document.margin_lines)
    details = filter(None, (contact.email, contact.phone))
    if any(detail in margin_text and detail not in body_text for detail in details):
        return {FormatRisk.HEADER_ONLY_CONTACT}
    if contact.email and contact.email not in body_text and find_written_email(body_text) is None:
        return {FormatRisk.LINK_ONLY_EMAIL}
    return set()


def build_section(part: SectionPart) -> CvSection:
    lines = [CvLine(line.text, line.is_bullet, line.style.is_bold) for line in part.lines]
    return CvSection(part.title, tuple(lines))


def parse_document(document: ExtractedDocument) -> ParsedCv:
    lines = join_continuations(document.lines)
    body_text = "\n".join([line.text for line in lines])
    check_text_is_readable(body_text)
    margin_lines = [
        line
        for line in document.margin_lines
        if line.text not in body_text
        and (find_written_email(line.text) or not PAGE_NUMBER_PATTERN.search(line.text))
    ]

    parts = group_sections(lines)
    contact_part = parts.pop(SectionName.CONTACT, SectionPart(None, (SectionName.CONTACT,)))
    contact_part.lines += margin_lines
    # A referee's details are not the candidate's.
    other_lines = [
        line.text
        for kind, part in parts.items()
        if kind is not OtherSectionName.REFERENCES
        for line in part.lines
    ]
    contact = find_contact(contact_part.text, other_lines, document.link_targets)
    check_is_cv(parts, contact, body_text)
    if contact.email or contact.phone or contact.links or contact_part.title:
        parts = {SectionName.CONTACT: contact_part, **parts}

    sections = {kind: build_section(part) for kind, part in parts.items()}
    return ParsedCv(
        sections={kind: section for kind, section in sections.items() if isinstance(kind, SectionName)},
        other_sections={
            kind: section for kind, section in sections.items() if isinstance(kind, OtherSectionName)
        },
        name=find_name(contact_part.lines),
        contact=contact,
        page_count=document.page_count,
        text="\n".join([*(line.text for line in margin_lines), body_text]),
        hidden_text=document.hidden_text,
        format_risks=frozenset(document.format_risks | find_contact_risks(document, contact, body_text)),
    )


def read_cv(content: bytes) -> ParsedCv:
    """Read a PDF or DOCX, or raise `CvReadError`. Not thread-safe, because PDFium is not."""
    extract = extract_pdf if detect_file_type(content) is FileType.PDF else extract_docx
    return parse_document(extract(content))
