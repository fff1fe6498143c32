"""Decides which blocks are section headings, from their words and from the document's own styles."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from gradlane.analysis.cv.document import OtherSectionName, SectionName
from gradlane.analysis.cv.reading.blocks import Heading, SectionKind, TextBlock, TextStyle
from gradlane.analysis.cv.reading.heading_vocabulary import (
    has_heading_opening,
    is_skill_category,
    match_heading,
    match_heading_words,
)
from gradlane.analysis.cv.reading.table_headers import unmark_table_headers

# Long enough for a letter-spaced "Positions of responsibility".
MAX_HEADING_LENGTH = 64
MAX_UNKNOWN_HEADING_WORD_COUNT = 6
MAX_UNKNOWN_LABEL_WORD_COUNT = 3
# Smaller differences in font size are not noticed.
SIZE_TOLERANCE_RATIO = 1.06
# A style is reserved for headings when at least this share of its uses are known headings.
MIN_KNOWN_HEADING_SHARE = 0.4
# In points.
CENTRE_TOLERANCE = 6
MAX_NAME_INDEX = 12
# The first name, the surname and the tagline.
TITLE_BLOCK_COUNT = 3

INLINE_HEADING_PATTERN = re.compile(
    r"""(?P<title> [^:\t]{4,40}? (?=\s*[:\t]|\s[–—|-]\s) | [A-Z][A-Z &]{3,40} (?=\s+[A-Z0-9][^A-Z]) )
    [\s:–—|-]+ (?P<content>\S.*)""",
    re.VERBOSE,
)
PARENTHESIS_PATTERN = re.compile(r"\([^)]*\)$")
NUMBER_PATTERN = re.compile(r"\d{3}|\d\W*$|@")

# Nearly every CV has these two, so they identify the main heading style best.
KIND_WEIGHTS: dict[SectionKind, int] = {SectionName.EXPERIENCE: 3, SectionName.EDUCATION: 3}


class Appearance(NamedTuple):
    style: TextStyle
    is_uppercase: bool
    is_inline: bool


class Candidate(NamedTuple):
    block: TextBlock
    heading: Heading


def find_body_style(blocks: Sequence[TextBlock]) -> TextStyle:
    character_counts: defaultdict[TextStyle, int] = defaultdict(int)
    for block in blocks:
        character_counts[block.style] += len(block.text)
    return max(character_counts, key=character_counts.__getitem__)


def parse_heading(block: TextBlock, body_style: TextStyle) -> Heading | None:
    text = block.text
    if block.style == body_style and (block.is_bullet or text.endswith((".", ","))):
        return None
    if not has_heading_opening(text):
        return None
    if len(text) <= MAX_HEADING_LENGTH:
        title = PARENTHESIS_PATTERN.sub("", text) if text.endswith(")") else text
        kinds = match_heading(title)
        if kinds and not NUMBER_PATTERN.search(title):
            return Heading(text.rstrip(": "), kinds)
    may_be_inline = ":" in text or "\t" in text or block.style != body_style or text[:4].isupper()
    if may_be_inline and (match := INLINE_HEADING_PATTERN.match(text)):
        kinds = match_heading(match["title"])
        return Heading(match["title"].strip(), kinds, content=match["content"]) if kinds else None
    return None


def calculate_emphasis(appearance: Appearance, body_style: TextStyle) -> int:
    """Count the ways in which `appearance` stands out from body text."""
    style = appearance.style
    return (
        2 * (style.size > body_style.size * SIZE_TOLERANCE_RATIO)
        + (style.is_bold or style.font != body_style.font)
        + appearance.is_uppercase
        + (style.gray_level != body_style.gray_level)
        - 2 * appearance.is_inline
    )


def get_kinds(candidates: Sequence[Candidate]) -> set[SectionKind]:
    return {candidate.heading.kinds[0] for candidate in candidates}


def find_main_appearance(groups: dict[Appearance, list[Candidate]], body_style: TextStyle) -> Appearance:
    def calculate_rank(appearance: Appearance) -> tuple[int, float]:
        weight = sum(KIND_WEIGHTS.get(kind, 1) for kind in get_kinds(groups[appearance]))
        return weight + 2 * calculate_emphasis(appearance, body_style), appearance.style.size

    return max(groups, key=calculate_rank)


def is_as_prominent(appearance: Appearance, main: Appearance) -> bool:
    if appearance.is_inline and not main.is_inline:
        return appearance.style == main.style and appearance.is_uppercase and main.is_uppercase
    if appearance.style.size > main.style.size * SIZE_TOLERANCE_RATIO:
        return True
    return (
        appearance.style.size * SIZE_TOLERANCE_RATIO >= main.style.size
        and appearance.style.is_bold >= main.style.is_bold
        and appearance.is_uppercase >= main.is_uppercase
    )


def is_secondary_heading_group(
    appearance: Appearance, group: list[Candidate], main_kinds: set[SectionKind], body_style: TextStyle
) -> bool:
    """A sidebar often has its own heading style: it names scored sections that the main style does not."""
    kinds = get_kinds(group)
    new_kinds = {kind for kind in kinds - main_kinds if isinstance(kind, SectionName)}
    emphasis = calculate_emphasis(appearance, body_style)
    has_repeats = len({candidate.heading.title for candidate in group}) < len(group)
    is_distinct = emphasis > 0 or (appearance.style != body_style and not appearance.is_inline)
    return bool(new_kinds) and not has_repeats and (is_distinct if len(kinds) > 1 else emphasis > 1)


def mark_unknown_heading(block: TextBlock, is_reserved_style: bool) -> None:
    """Mark a block that looks exactly like the known headings but has words outside the vocabulary."""
    words = block.text.split()
    word_count = sum(len(word) > 2 for word in words)
    if word_count > MAX_UNKNOWN_HEADING_WORD_COUNT or NUMBER_PATTERN.search(block.text):
        return
    if is_reserved_style and any(map(str.isalpha, block.text)):
        kinds = match_heading_words(block.text) or (OtherSectionName.MISCELLANEOUS,)
        block.heading = Heading(block.text, kinds)
    elif len(words) <= MAX_UNKNOWN_LABEL_WORD_COUNT and block.text.replace(" ", "").rstrip(":").isalpha():
        kinds = () if block.is_bullet or not block.text[0].isupper() else match_heading_words(words[-1])
        # Even as a job title, "Veterinary Experience" would belong to the experience section.
        is_label = SectionName.EXPERIENCE not in kinds or words[-1].islower()
        block.heading = Heading(block.text, kinds, is_label) if kinds else None


def find_title_blocks(blocks: Sequence[TextBlock]) -> Sequence[TextBlock]:
    """Return the blocks down to the tagline under the name, which often borrows the heading style."""
    sizes = [block.style.size for block in blocks[:MAX_NAME_INDEX]]
    name_index = sizes.index(max(sizes))
    return blocks[:1] if blocks[name_index].heading else blocks[: name_index + TITLE_BLOCK_COUNT]


def is_off_centre(block: TextBlock, group: Sequence[Candidate]) -> bool:
    """Return whether the known headings are centred on the page and `block` is not."""
    headings = [candidate.block for candidate in group]
    centre = (headings[0].left + headings[0].right) / 2
    offsets = [abs((item.left + item.right) / 2 - centre) for item in (block, *headings)]
    is_ragged = any(abs(heading.left - headings[0].left) > CENTRE_TOLERANCE for heading in headings)
    return is_ragged and offsets[0] > CENTRE_TOLERANCE >= max(offsets[1:])


class HeadingMarker:
    def __init__(self, blocks: Sequence[TextBlock]) -> None:
        self._blocks = blocks
        self._body_style = find_body_style(blocks)
        self._groups: dict[Appearance, list[Candidate]] = defaultdict(list)
        for block in blocks:
            if heading := parse_heading(block, self._body_style):
                appearance = Appearance(block.style, heading.title.isupper(), bool(heading.content))
                self._groups[appearance].append(Candidate(block, heading))

    def mark_blocks(self) -> None:
        if not self._groups:
            return
        main = find_main_appearance(self._groups, self._body_style)
        main_group = self._groups[main]
        # A lower-case match is usually the end of a sentence, unless the design sets all headings so.
        is_lowercase_design = all(heading.title.islower() for _, heading in main_group)
        for appearance, all_candidates in self._groups.items():
            group = [
                item for item in all_candidates if is_lowercase_design or not item.heading.title.islower()
            ]
            for block, (title, kinds, _, content) in group:
                block.heading = Heading(title, kinds, True, content)
            if is_as_prominent(appearance, main) or is_secondary_heading_group(
                appearance, group, get_kinds(main_group), self._body_style
            ):
                self._mark_heading_style(appearance, group)

    def _has_skills_heading(self) -> bool:
        headings = (heading for group in self._groups.values() for _, heading in group)
        return any(
            heading.kinds[0] is SectionName.SKILLS
            and not heading.content
            and not is_skill_category(heading.title)
            for heading in headings
        )

    def _mark_heading_style(self, appearance: Appearance, group: list[Candidate]) -> None:
        """Promote the labels of one style to headings.

        Where job titles share the style, a recurring title ("Key achievements") and a category beside
        a skills heading ("Tools") stay labels.
        """
        lookalikes = [
            block
            for block in self._blocks
            if block.style == appearance.style
            and not block.heading
            and block.text.isupper() == appearance.is_uppercase
        ]
        emphasis = calculate_emphasis(appearance, self._body_style)
        known_share = len(group) / max(len(group) + len(lookalikes), 1)
        is_reserved_style = emphasis > 1 and len(group) > 1 and known_share >= MIN_KNOWN_HEADING_SHARE
        titles = [heading.title for _, heading in group]
        has_skills_heading = not is_reserved_style and self._has_skills_heading()
        for block, heading in group:
            is_category = has_skills_heading and is_skill_category(heading.title)
            is_recurring = titles.count(heading.title) > 1 and heading.kinds[0] not in KIND_WEIGHTS
            if is_reserved_style or not (is_category or is_recurring):
                block.heading = heading
        if len(group) > 1 and not appearance.is_inline:
            title_blocks = find_title_blocks(self._blocks)
            for block in lookalikes:
                is_heading = (
                    is_reserved_style and block not in title_blocks and not is_off_centre(block, group)
                )
                mark_unknown_heading(block, is_heading)


def mark_headings(blocks: Sequence[TextBlock]) -> None:
    """Set `heading` on each block that is a section heading or a label."""
    if blocks:
        HeadingMarker(blocks).mark_blocks()
        unmark_table_headers(blocks)
