"""Groups lines in reading order under their headings."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from gradlane.analysis.cv.document import OtherSectionName, SectionName
from gradlane.analysis.cv.reading.blocks import Heading, SectionKind, TextBlock
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.text import DATE_RANGE_PATTERN, YEAR_PATTERN, find_email, is_date_cell

# Shorter text under the name is a tagline or an address.
MIN_SUMMARY_WORD_COUNT = 10
MIN_SENTENCE_WORD_COUNT = 7
MIN_SUMMARY_LOWERCASE_SHARE = 0.4
OPENING_QUOTES = ("“", "‘", '"')

# Sections made of entries, in which "Skills" or "Summary" labels one entry.
ENTRY_KINDS = frozenset({SectionName.EXPERIENCE, SectionName.EDUCATION, OtherSectionName.PROJECTS})
# Headings that a list of skills also uses for its own categories.
SKILL_CATEGORY_KINDS = frozenset({OtherSectionName.LANGUAGES, OtherSectionName.MISCELLANEOUS})


@dataclass(slots=True)
class SectionPart:
    """The lines under one heading, or the unheaded lines of one kind."""

    title: str | None
    kinds: tuple[SectionKind, ...]
    lines: list[TextBlock] = field(default_factory=list)

    @property
    def text(self) -> str:
        return "\n".join(line.text for line in self.lines)


def has_entry_after(lines: Sequence[TextBlock], index: int) -> bool:
    """Return whether a dated entry follows `index` before the next section heading."""
    for line in lines[index + 1 :]:
        if line.is_section_start:
            return False
        if YEAR_PATTERN.search(line.text):
            return True
    return False


def find_unheaded_kinds(lines: Sequence[TextBlock]) -> set[SectionKind]:
    """Return the scored kinds that have no main heading and no recurring label."""
    headings = [line.heading for line in lines if line.heading]
    label_counts = Counter(heading.title for heading in headings if heading.is_label)
    return set[SectionKind](SectionName) - {
        heading.kinds[0]
        for heading in headings
        if not heading.is_label or (label_counts[heading.title] > 1 and heading.kinds[0] not in ENTRY_KINDS)
    }


def is_label_promoted(heading: Heading, current: SectionPart, is_followed_by_entry: bool) -> bool:
    """Decide whether a label for a section that has no other heading starts that section."""
    kind = heading.kinds[0]
    if current.kinds[0] not in ENTRY_KINDS:
        return kind is not SectionName.CONTACT and current.kinds[0] is not kind
    if kind is SectionName.SKILLS:
        is_last_line_of_job = bool(heading.content) and current.kinds[0] is not SectionName.EDUCATION
        return not is_followed_by_entry and not is_last_line_of_job
    return kind in ENTRY_KINDS and not heading.content


def is_ordinary_line(line: TextBlock, kind: SectionKind, current: SectionPart) -> bool:
    """Return whether a line that looks like a heading is, in this position, a job title or a category."""
    if current.kinds[0] is SectionName.SKILLS:
        return not current.lines and kind in SKILL_CATEGORY_KINDS
    return kind is current.kinds[0] and kind in ENTRY_KINDS and (not current.lines or is_date_cell(line.text))


def split_parts(lines: Sequence[TextBlock]) -> list[SectionPart]:
    """Split `lines` at their headings. The first part is the text above the first heading."""
    unheaded_kinds = find_unheaded_kinds(lines)
    parts = [SectionPart(None, (SectionName.CONTACT,))]
    for index, line in enumerate(lines):
        heading, current = line.heading, parts[-1]
        if heading is None:
            current.lines.append(line)
            continue
        if heading.is_label:
            is_start = heading.kinds[0] in unheaded_kinds and is_label_promoted(
                heading, current, has_entry_after(lines, index)
            )
        else:
            is_start = not is_ordinary_line(line, heading.kinds[0], current)
        if not is_start:
            current.lines.append(line)
        elif heading.content:
            content = replace(line, text=heading.content, style=line.style._replace(is_bold=False))
            parts.append(SectionPart(heading.title, heading.kinds, [content]))
        else:
            parts.append(SectionPart(heading.title, heading.kinds))
    return parts


def is_prose(line: TextBlock) -> bool:
    words = line.text.split()
    min_word_count = MIN_SENTENCE_WORD_COUNT if line.text.endswith(".") else MIN_SUMMARY_WORD_COUNT
    return (
        len(words) >= min_word_count
        and sum(word.isalpha() and word.islower() for word in words)
        >= len(words) * MIN_SUMMARY_LOWERCASE_SHARE
        and not line.text.startswith(OPENING_QUOTES)
        and find_email(line.text) is None
    )


def has_education_term(text: str) -> bool:
    lowercase_text = text.lower()
    return any(term in lowercase_text for term in load_phrases().education_terms)


def split_preamble(preamble: SectionPart, has_summary: bool) -> list[SectionPart]:
    """Separate the contact block from an unheaded profile and from unheaded dated entries."""
    contact = SectionPart(None, (SectionName.CONTACT,))
    summary = SectionPart(None, (SectionName.SUMMARY,))
    entries: list[SectionPart] = []
    for line in preamble.lines:
        if not has_summary and not entries and is_prose(line):
            summary.lines.append(line)
        elif DATE_RANGE_PATTERN.search(line.text) and contact.lines:
            kind = SectionName.EDUCATION if has_education_term(line.text) else SectionName.EXPERIENCE
            entries.append(SectionPart(None, (kind,), [line]))
        else:
            (entries[-1] if entries and not find_email(line.text) else contact).lines.append(line)
    return [contact, summary, *entries]


def is_substitute(part: SectionPart, kind: SectionName) -> bool:
    """Decide whether `part` holds the content of a section that has no heading of its own."""
    if kind in part.kinds:
        return True
    if part.kinds[0] is OtherSectionName.MISCELLANEOUS and kind is SectionName.EDUCATION:
        return has_education_term(part.text) and YEAR_PATTERN.search(part.text) is not None
    if part.kinds[0] in (OtherSectionName.MISCELLANEOUS, SectionName.SUMMARY):
        return kind is SectionName.EXPERIENCE and len(DATE_RANGE_PATTERN.findall(part.text)) > 1
    return False


def group_sections(lines: Sequence[TextBlock]) -> dict[SectionKind, SectionPart]:
    """Return one merged part for each kind that has any lines, in reading order."""
    preamble, *parts = split_parts(lines)
    has_summary = any(part.kinds[0] is SectionName.SUMMARY and part.lines for part in parts)
    parts = [part for part in split_preamble(preamble, has_summary) + parts if part.lines]

    for kind in (SectionName.EDUCATION, SectionName.EXPERIENCE, SectionName.SKILLS, SectionName.SUMMARY):
        if all(part.kinds[0] is not kind for part in parts):
            for part in [part for part in parts if is_substitute(part, kind)]:
                if kind in part.kinds:
                    parts.append(replace(part, kinds=(kind,)))
                else:
                    part.kinds = (kind,)

    sections: dict[SectionKind, SectionPart] = {}
    for part in parts:
        section = sections.setdefault(part.kinds[0], SectionPart(part.title, part.kinds))
        section.lines += part.lines
    return sections
