"""Builds one column's logical lines: joins wrapped text, then the cells of each row."""

from dataclasses import dataclass

from gradlane.analysis.cv.reading.blocks import TextBlock, join_cells
from gradlane.analysis.cv.reading.pdf.rows import group_rows
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.text import is_date_cell

# Distances are in ems: multiples of the font size.
MAX_LEADING_EM = 2.0
ALIGNMENT_TOLERANCE_EM = 0.4
MAX_HANGING_INDENT_EM = 2.5
MIN_LIST_INDENT_EM = 0.6
MAX_LIST_INDENT_EM = 4.5
CHARACTER_WIDTH_EM = 0.55
SIZE_TOLERANCE = 0.6
# A shorter line that reaches the margin is more often a list item than wrapped prose.
MIN_WRAPPED_WORD_COUNT = 5
MIN_LIST_ITEM_WORD_COUNT = 3


@dataclass(slots=True)
class Paragraph:
    """`line` accumulates the text; the other fields describe its last physical line."""

    line: TextBlock
    last: TextBlock
    last_text: str
    has_row_neighbour: bool


def is_aligned(paragraph: Paragraph, block: TextBlock) -> bool:
    last, size = paragraph.last, block.style.size
    tolerance = size * ALIGNMENT_TOLERANCE_EM
    indent = block.left - last.left
    if abs(indent) < tolerance:
        return True
    if last is paragraph.line and abs(indent) < size * MAX_HANGING_INDENT_EM and block.text[0].islower():
        return True
    is_centred = abs(block.left + block.right - last.left - last.right) < tolerance
    return not last.is_bullet and (is_centred or abs(block.right - last.right) < tolerance / 2)


def is_wrapped(paragraph: Paragraph, block: TextBlock, right_margin: float) -> bool:
    """Decide from the words and the line length whether `block` continues `paragraph`."""
    words = paragraph.last_text.split()
    if paragraph.last_text.endswith((",", "-", "–")) or (
        len(words) > 1 and words[-1] in load_phrases().connectives
    ):
        return True
    first_word = block.text.partition(" ")[0]
    if "@" in first_word or "@" in words[-1] or first_word.endswith(":"):
        return False
    if paragraph.line.is_bullet and block.style.is_bold <= paragraph.last.style.is_bold:
        return first_word.islower() or not is_date_cell(block.text) or len(block.text.split()) < 3
    next_word_width = (len(first_word) + 2) * block.style.size * CHARACTER_WIDTH_EM
    is_full = paragraph.last.right + next_word_width > right_margin
    if first_word[0].islower():
        return first_word.strip(".,;").replace("-", "").isalpha() and (is_full or len(words) > 2)
    return (
        is_full
        and len(words) >= MIN_WRAPPED_WORD_COUNT
        and not paragraph.has_row_neighbour
        and block.style.is_bold == paragraph.last.style.is_bold
        and not first_word.endswith("ed")
        and not is_date_cell(block.text)
        and ": " not in block.text
    )


def find_continued_paragraph(
    paragraphs: list[Paragraph], block: TextBlock, right_margin: float
) -> Paragraph | None:
    if block.is_bullet or block.is_section_start or (block.heading and not block.text[0].islower()):
        return None
    for paragraph in reversed(paragraphs[-4:]):
        last = paragraph.last
        if last.left < block.right and block.left < last.right:
            is_continuation = (
                0 < block.baseline - last.baseline < block.style.size * MAX_LEADING_EM
                and abs(block.style.size - last.style.size) < SIZE_TOLERANCE
                and not (last.heading and not last.heading.content and not last.text[0].islower())
                and is_aligned(paragraph, block)
                and is_wrapped(paragraph, block, right_margin)
            )
            return paragraph if is_continuation else None
    return None


def append_text(paragraph: Paragraph, block: TextBlock, is_hyphenated: bool) -> None:
    line = paragraph.line
    if line.text.endswith("-") and line.text[-2:-1].isalpha():
        is_syllable_break = is_hyphenated and block.text[0].islower()
        line.text = (line.text[:-1] if is_syllable_break else line.text) + block.text
    else:
        line.text = f"{line.text} {block.text}"
    if line.heading and line.heading.content:
        line.heading = line.heading._replace(content=f"{line.heading.content} {block.text}")
    paragraph.last, paragraph.last_text, paragraph.has_row_neighbour = block, block.text, False


def mark_indented_bullets(rows: list[list[TextBlock]]) -> None:
    """Mark the list items whose bullet is a drawn shape, which leaves only an indent in the text."""
    parent_lefts: list[float] = []
    for row in rows:
        block = row[0]
        if block.is_section_start:
            parent_lefts = [cell.left for cell in row[1:]]
            continue
        if block.is_bullet:
            continue
        min_indent, max_indent = (block.style.size * em for em in (MIN_LIST_INDENT_EM, MAX_LIST_INDENT_EM))
        if len(row) > 1 or not any(min_indent < block.left - left < max_indent for left in parent_lefts):
            parent_lefts = [cell.left for cell in row]
        elif block.text.count(" ") >= MIN_LIST_ITEM_WORD_COUNT - 1 and not is_date_cell(block.text):
            block.is_bullet = True


def build_lines(blocks: list[TextBlock], is_hyphenated: bool) -> list[TextBlock]:
    right_margin = max(block.right for block in blocks)
    paragraphs: list[Paragraph] = []
    rows: list[list[TextBlock]] = []
    for row in group_rows(blocks):
        cells = []
        for block in row:
            if paragraph := find_continued_paragraph(paragraphs, block, right_margin):
                append_text(paragraph, block, is_hyphenated)
            else:
                paragraphs.append(Paragraph(block, block, block.text, has_row_neighbour=len(row) > 1))
                cells.append(block)
        if cells:
            rows.append(cells)
    first_section_index = next((index for index, row in enumerate(rows) if row[0].is_section_start), 0)
    mark_indented_bullets(rows[first_section_index:])
    return [line for row in rows for line in join_cells(row)]
