"""Reads a line that is set in one style with even spacing, without locating each of its words.

Most lines of a CV are plain, and a query for each word would take longer than loading the page.
"""

import re

from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.pdf.characters import CharacterReader
from gradlane.analysis.cv.reading.pdf.fonts import FontRole
from gradlane.analysis.cv.reading.pdf.glyphs import restore_glyphs
from gradlane.analysis.cv.reading.pdf.rows import MAX_BULLET_GAP_EM
from gradlane.analysis.cv.reading.pdf.words import (
    LINE_END_HYPHENS,
    MAX_KERNING_GAP_EM,
    MIN_CELL_GAP_EM,
    MIN_FRAGMENTED_LETTER_COUNT,
    has_ligature_ending,
)
from gradlane.analysis.cv.reading.text import BULLET_GLYPHS

# A bullet or an icon is usually in another font, so `text` starts after it.
LINE_PATTERN = re.compile(
    rf"""(?: (?P<bullet>[{BULLET_GLYPHS}]) [ ]? | (?:[^\w\s]|o) [ ] )?
    (?P<text> [^\r\n{LINE_END_HYPHENS}]+ [{LINE_END_HYPHENS}]? )""",
    re.VERBOSE,
)
# Kerning and ligatures change a line's width by less than this, and a gap between cells by more.
WIDTH_TOLERANCE_EM = 0.4


def read_plain_line(characters: CharacterReader, line: re.Match[str]) -> TextBlock | None:
    """Return the run for the `text` group of a `LINE_PATTERN` match, or None if that is not plain."""
    start, stored_text = line.start("text"), line["text"].rstrip(" ")
    end = start + len(stored_text)
    if not stored_text[:1].isalnum() or "@" in stored_text or characters.count_objects(start, end) != 1:
        return None
    text = restore_glyphs(stored_text)
    word_lengths = list(map(len, stored_text.split(" ")))
    if (
        word_lengths.count(1) >= MIN_FRAGMENTED_LETTER_COUNT
        or has_ligature_ending(text)
        or not text.isprintable()
    ):
        return None
    font, style = characters.get_style(start)
    if font.role is not FontRole.TEXT:
        return None
    (left, y), right = characters.get_origin(start), characters.get_right(end - 1)
    if space_count := len(word_lengths) - 1:
        excess_em = (right - left) / style.size - sum(map(font.widths.__getitem__, text))
        if abs(excess_em) > WIDTH_TOLERANCE_EM:
            # Justification changes every space alike, so the first space predicts the others.
            space_index = start + word_lengths[0]
            gap = characters.get_origin(space_index + 1)[0] - characters.get_right(space_index - 1)
            gap_em = gap / style.size
            excess_em -= space_count * (gap_em - font.widths[" "])
            if abs(excess_em) > WIDTH_TOLERANCE_EM or not MAX_KERNING_GAP_EM < gap_em < MIN_CELL_GAP_EM:
                return None
    is_bullet = line["bullet"] is not None and (
        0 < left - characters.get_origin(line.start())[0] < style.size * MAX_BULLET_GAP_EM
    )
    return TextBlock(text, style, is_bullet, left=left, right=max(left, right), baseline=-y)
