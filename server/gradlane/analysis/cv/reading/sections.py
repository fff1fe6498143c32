"""Groups lines in reading order under their headings."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from itertools import chain, takewhile
from operator import attrgetter

from gradlane.analysis.cv.document import OtherSectionName, SectionName
from gradlane.analysis.cv.reading.blocks import Heading, SectionKind, TextBlock
from gradlane.analysis.cv.reading.contact import NAME_PATTERN
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.text import DATE_RANGE_PATTERN, YEAR_PATTERN, find_email, is_date_cell

# Shorter text under the name is a tagline or an address.
MIN_SUMMARY_WORD_COUNT = 10
MIN_SENTENCE_WORD_COUNT = 7
MIN_SUMMARY_LOWERCASE_SHARE = 0.4
MIN_NAME_SIZE_RATIO = 1.2
OPENING_QUOTES = ("“", "‘", '"')

SCORED_KINDS = frozenset[SectionKind](SectionName)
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


def is_inside_entry(lines: Sequence[TextBlock], index: int) -> bool:
    """Return whether the line at `index` directly follows an entry's title or precedes another entry."""
    following_lines = takewhile(lambda line: not line.is_section_start, lines[index + 1 :])
    neighbours = chain(lines[index - 1 : index], following_lines)
    return any(not line.is_bullet and YEAR_PATTERN.search(line.text) for line in neighbours)


def find_displaced_name(lines: Sequence[TextBlock]) -> TextBlock | None:
    """Return the name if it is read after a heading, as when a sidebar precedes it."""
    largest = max(lines, key=attrgetter("style.size"))
    heading_sizes = [line.style.size for line in lines[: lines.index(largest)] if line.is_section_start]
    is_name = not largest.heading and NAME_PATTERN.fullmatch(largest.text)
    return (
        largest
        if is_name and heading_sizes and largest.style.size > max(heading_sizes) * MIN_NAME_SIZE_RATIO
        else None
    )


def find_unheaded_kinds(lines: Sequence[TextBlock]) -> frozenset[SectionKind]:
    """Return the scored kinds that have no main heading and no recurring label."""
    headings = [line.heading for line in lines if line.heading]
    label_counts = Counter([heading.title for heading in headings if heading.is_label])
    return SCORED_KINDS - {
        heading.kinds[0]
        for heading in headings
        if not heading.is_label or (label_counts[heading.title] > 1 and heading.kinds[0] not in ENTRY_KINDS)
    }


def is_label_promoted(heading: Heading, current_kind: SectionKind, is_in_entry: bool) -> bool:
    """Decide whether a label for a section that has no other heading starts that section."""
    kind = heading.kinds[0]
    if current_kind not in ENTRY_KINDS:
        return kind is not SectionName.CONTACT and current_kind is not kind
    if kind is SectionName.SKILLS:
        return current_kind is SectionName.EDUCATION or not (is_in_entry or heading.content)
    return kind in ENTRY_KINDS and not heading.content


def is_ordinary_line(line: TextBlock, kind: SectionKind, current: SectionPart) -> bool:
    """Return whether a line that looks like a heading is, in this position, a job title or a category."""
    if current.kinds[0] is SectionName.SKILLS:
        return not current.lines and kind in SKILL_CATEGORY_KINDS
    return kind is current.kinds[0] and kind in ENTRY_KINDS and (not current.lines or is_date_cell(line.text))


def split_parts(lines: Sequence[TextBlock]) -> list[SectionPart]:
    """Split `lines` at their headings. The first part is the text above the first heading."""
    unheaded_kinds = find_unheaded_kinds(lines)
    displaced_name = find_displaced_name(lines)
    current = SectionPart(None, (SectionName.CONTACT,))
    parts = [current]
    for index, line in enumerate(lines):
        heading = line.heading
        if line is displaced_name:
            current = parts[0]
        if heading is None:
            is_start = False
        elif heading.is_label:
            is_start = heading.kinds[0] in unheaded_kinds and is_label_promoted(
                heading, current.kinds[0], is_inside_entry(lines, index)
            )
        else:
            is_start = not is_ordinary_line(line, heading.kinds[0], current)
        if heading and is_start:
            current = SectionPart(heading.title, heading.kinds)
            parts.append(current)
            if heading.content:
                style = line.style._replace(is_bold=False)
                current.lines.append(replace(line, text=heading.content, style=style))
        else:
            current.lines.append(line)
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


def is_substitute(part: SectionPart, kind: SectionName, is_first: bool) -> bool:
    """Decide whether `part` holds the content of a section that has no heading of its own."""
    if kind in part.kinds:
        return True
    if part.kinds[0] is OtherSectionName.MISCELLANEOUS and kind is SectionName.SUMMARY:
        return is_first and all(map(is_prose, part.lines))
    if part.kinds[0] is OtherSectionName.MISCELLANEOUS and kind is SectionName.EDUCATION:
        return has_education_term(part.text) and YEAR_PATTERN.search(part.text) is not None
    if part.kinds[0] in (OtherSectionName.MISCELLANEOUS, SectionName.SUMMARY):
        return kind is SectionName.EXPERIENCE and len(DATE_RANGE_PATTERN.findall(part.text)) > 1
    return False


def group_sections(lines: Sequence[TextBlock]) -> dict[SectionKind, SectionPart]:
    """Return one merged part for each kind that has any lines, in reading order."""
    preamble, *parts = split_parts(lines)
    first_part = next((part for part in parts if part.kinds[0] is not SectionName.CONTACT), None)
    has_summary = any(part.kinds[0] is SectionName.SUMMARY and part.lines for part in parts)
    parts = [part for part in split_preamble(preamble, has_summary) + parts if part.lines]

    for kind in (SectionName.EDUCATION, SectionName.EXPERIENCE, SectionName.SKILLS, SectionName.SUMMARY):
        if all(part.kinds[0] is not kind for part in parts):
            for part in [part for part in parts if is_substitute(part, kind, part is first_part)]:
                if kind in part.kinds:
                    parts.append(replace(part, kinds=(kind,)))
                else:
                    part.kinds = (kind,)

    sections: dict[SectionKind, SectionPart] = {}
    for part in parts:
        section = sections.setdefault(part.kinds[0], SectionPart(part.title, part.kinds))
        section.title = section.title or part.title
        section.lines += part.lines
    return sections
