"""Decides which blocks are section headings, from their words and from the document's own styles."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from gradlane.analysis.cv.document import OtherSectionName, SectionName
from gradlane.analysis.cv.reading.blocks import Heading, SectionKind, TextBlock, TextStyle
from gradlane.analysis.cv.reading.heading_vocabulary import match_heading, match_heading_words

# Long enough for a letter-spaced "Positions of responsibility".
MAX_HEADING_LENGTH = 64
MAX_UNKNOWN_HEADING_WORD_COUNT = 6
# Smaller differences in font size are not noticed.
SIZE_TOLERANCE_RATIO = 1.06
# A style is reserved for headings when at least this share of its uses are known headings.
MIN_KNOWN_HEADING_SHARE = 0.4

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


def get_appearance(block: TextBlock, heading: Heading | None) -> Appearance:
    title = heading.title if heading else block.text
    return Appearance(block.style, title.isupper(), is_inline=bool(heading and heading.content))


def find_body_style(blocks: Sequence[TextBlock]) -> TextStyle:
    character_counts: defaultdict[TextStyle, int] = defaultdict(int)
    for block in blocks:
        character_counts[block.style] += len(block.text)
    return max(character_counts, key=character_counts.__getitem__)


def parse_heading(block: TextBlock, body_style: TextStyle) -> Heading | None:
    text = block.text
    if block.style == body_style and (block.is_bullet or text.endswith((".", ","))):
        return None
    if len(text) <= MAX_HEADING_LENGTH:
        title = PARENTHESIS_PATTERN.sub("", text) if text.endswith(")") else text
        kinds = match_heading(title)
        if kinds and not NUMBER_PATTERN.search(title):
            return Heading(text.rstrip(": "), kinds)
    if match := INLINE_HEADING_PATTERN.match(text):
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
    return bool(new_kinds) and not has_repeats and emphasis >= (1 if len(kinds) > 1 else 2)


def mark_unknown_headings(
    blocks: Sequence[TextBlock], appearance: Appearance, known_count: int, body_style: TextStyle
) -> None:
    """Mark the short blocks that look exactly like the known headings."""
    emphasis = calculate_emphasis(appearance, body_style)
    if appearance.is_inline or emphasis == 0:
        return
    lookalikes = [
        block
        for block in blocks
        if block.style == appearance.style
        and block.heading is None
        and block.text.isupper() == appearance.is_uppercase
    ]
    is_reserved = emphasis > 1 and known_count >= (known_count + len(lookalikes)) * MIN_KNOWN_HEADING_SHARE
    for block in lookalikes:
        word_count = sum(len(word) > 2 for word in block.text.split())
        if word_count > MAX_UNKNOWN_HEADING_WORD_COUNT or NUMBER_PATTERN.search(block.text):
            continue
        kinds = match_heading_words(block.text)
        if is_reserved and block is not blocks[0] and any(map(str.isalpha, block.text)):
            block.heading = Heading(block.text, kinds or (OtherSectionName.MISCELLANEOUS,))
        elif kinds and match_heading(block.text.split()[-1]) and "," not in block.text:
            block.heading = Heading(block.text, kinds, is_label=kinds[0] is not SectionName.EXPERIENCE)


def mark_headings(blocks: Sequence[TextBlock]) -> None:
    """Set `heading` on each block that is a section heading or a label."""
    if not blocks:
        return
    body_style = find_body_style(blocks)
    groups: dict[Appearance, list[Candidate]] = defaultdict(list)
    for block in blocks:
        if heading := parse_heading(block, body_style):
            groups[get_appearance(block, heading)].append(Candidate(block, heading))
    if not groups:
        return

    main = find_main_appearance(groups, body_style)
    main_kinds = get_kinds(groups[main])
    title_counts = Counter(candidate.heading.title for group in groups.values() for candidate in group)
    heading_counts: dict[Appearance, int] = {}
    for appearance, group in groups.items():
        is_heading_style = is_as_prominent(appearance, main) or is_secondary_heading_group(
            appearance, group, main_kinds, body_style
        )
        if is_heading_style:
            heading_counts[appearance] = len(group)
        is_faint = calculate_emphasis(appearance, body_style) <= 1
        for block, heading in group:
            # A title that recurs, such as "Key achievements" under each job, is a label in any faint style.
            is_recurring = is_faint and title_counts[heading.title] > 1
            is_lowercase = block.style == body_style and heading.title.islower()
            is_label = not is_heading_style or is_recurring or is_lowercase
            block.heading = heading._replace(is_label=True) if is_label else heading
    for appearance, known_count in heading_counts.items():
        if known_count > 1:
            mark_unknown_headings(blocks, appearance, known_count, body_style)
