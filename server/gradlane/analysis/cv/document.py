"""The result of reading a CV, and the input to scoring it."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum


class SectionName(StrEnum):
    """The five scored sections, in display order."""

    CONTACT = "contact"
    SUMMARY = "summary"
    EXPERIENCE = "experience"
    EDUCATION = "education"
    SKILLS = "skills"


class OtherSectionName(StrEnum):
    """Sections that have no score of their own."""

    PROJECTS = "projects"
    AWARDS = "awards"
    CERTIFICATIONS = "certifications"
    PUBLICATIONS = "publications"
    LANGUAGES = "languages"
    INTERESTS = "interests"
    REFERENCES = "references"
    MISCELLANEOUS = "miscellaneous"


class FormatRisk(StrEnum):
    """Layout features that applicant tracking systems often misread."""

    COLUMNS = "columns"
    TABLES = "tables"
    TEXT_BOXES = "text_boxes"
    HEADER_ONLY_CONTACT = "header_only_contact"
    LINK_ONLY_EMAIL = "link_only_email"
    PHOTO = "photo"
    TRACKED_CHANGES = "tracked_changes"
    COVER_LETTER = "cover_letter"


# Not frozen: a CV has dozens of these, and frozen dataclasses are several times slower to build and pickle.
@dataclass(slots=True)
class CvLine:
    """One logical line: a whole bullet, paragraph or entry title, with wrapped lines joined.

    `text` has no bullet glyph. A tab separates the cells of a row, such as a job title and its dates.
    """

    text: str
    is_bullet: bool = False
    is_bold: bool = False


@dataclass(frozen=True, slots=True)
class CvSection:
    """The lines under every heading of one kind. `heading` is the first, or None if there was none."""

    heading: str | None
    lines: tuple[CvLine, ...]

    @property
    def text(self) -> str:
        return "\n".join(f"• {line.text}" if line.is_bullet else line.text for line in self.lines)


@dataclass(frozen=True, slots=True)
class Contact:
    email: str | None = None
    phone: str | None = None
    links: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class ParsedCv:
    """A CV's visible content. A missing section has no key; sections are keyed in reading order."""

    sections: Mapping[SectionName, CvSection]
    other_sections: Mapping[OtherSectionName, CvSection]
    name: str | None
    contact: Contact
    page_count: int
    text: str
    hidden_text: str = ""
    format_risks: frozenset[FormatRisk] = frozenset()
