"""Builds one column's logical lines: joins wrapped text, then the cells of each row."""

from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter

from gradlane.analysis.cv.reading.blocks import TextBlock, join_cells
from gradlane.analysis.cv.reading.continuations import starts_in_lowercase
from gradlane.analysis.cv.reading.pdf.entry_grid import stack_entry_columns
from gradlane.analysis.cv.reading.pdf.rows import group_rows
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.text import DATE_RANGE_PATTERN, DATE_TEXT_PATTERN, is_date_cell

# Distances are in ems: multiples of the font size.
MAX_LEADING_EM = 2.0
ALIGNMENT_TOLERANCE_EM = 0.4
MIN_LIST_INDENT_EM = 0.6
MAX_LIST_INDENT_EM = 4.5
MAX_JUSTIFIED_GAP_EM = 2.5
# In points. Browsers round each baseline to a pixel, which is 0.75 points.
LEADING_TOLERANCE = 0.8
SIZE_TOLERANCE = 0.6
# A shorter line that reaches the margin is more often a list item than wrapped prose.
MIN_WRAPPED_WORD_COUNT = 5
MIN_LIST_ITEM_WORD_COUNT = 3
# A row has no more cells than this that can wrap.
MAX_OPEN_PARAGRAPH_COUNT = 4


@dataclass(slots=True)
class Paragraph:
    """`line` accumulates the text; `last` and `last_text` are its latest physical line."""

    line: TextBlock
    last: TextBlock
    last_text: str


def is_aligned(paragraph: Paragraph, block: TextBlock) -> bool:
    last, size = paragraph.last, block.style.size
    tolerance = size * ALIGNMENT_TOLERANCE_EM
    indent = block.left - last.left
    if abs(indent) < tolerance:
        return True
    if last is paragraph.line and abs(indent) < size * MAX_LIST_INDENT_EM:
        is_unfinished = paragraph.last_text.rpartition(" ")[2] in load_phrases().connectives
        if is_unfinished or paragraph.last_text.endswith(",") or block.text[0].islower():
            return True
    is_centred = abs(block.left + block.right - last.left - last.right) < tolerance
    return not last.is_bullet and (is_centred or abs(block.right - last.right) < tolerance / 2)


def find_paragraph_above(paragraphs: list[Paragraph], block: TextBlock) -> Paragraph | None:
    """Return the paragraph whose last line is directly above `block` and is set in the same way."""
    for paragraph in paragraphs[: -MAX_OPEN_PARAGRAPH_COUNT - 1 : -1]:
        last = paragraph.last
        if last.left < block.right and block.left < last.right:
            is_adjacent = (
                0 < block.baseline - last.baseline < block.style.size * MAX_LEADING_EM
                and abs(block.style.size - last.style.size) < SIZE_TOLERANCE
                and (last.heading is None or last.heading.content != "")
            )
            return paragraph if is_adjacent and is_aligned(paragraph, block) else None
    return None


def is_wrapped_date(first_line: str, second_line: str) -> bool:
    return (
        DATE_TEXT_PATTERN.fullmatch(first_line) is not None
        and DATE_TEXT_PATTERN.fullmatch(second_line) is not None
        and not (DATE_RANGE_PATTERN.search(first_line) or (first_line.isdigit() and second_line[0].isdigit()))
    )


class LineJoiner:
    """Decides which physical lines of one column continue the line above."""

    def __init__(self, blocks: list[TextBlock], is_hyphenated: bool) -> None:
        self._is_hyphenated = is_hyphenated
        self._phrases = load_phrases()
        # The furthest right that a line reaches from each left edge.
        self._right_margins = {
            round(block.left): block.right for block in sorted(blocks, key=attrgetter("right"))
        }
        self._column_margin = max(self._right_margins.values())
        # The line spacing inside a paragraph for each font size, learnt from wraps that are certain.
        self._leadings: dict[float, float] = {}

    def _is_full(self, paragraph: Paragraph, block: TextBlock, first_word: str) -> bool:
        """Return whether the first word of `block` would not have fitted on the line above."""
        last = paragraph.last
        margin = self._right_margins[round(last.left)] if paragraph.line.is_bullet else self._column_margin
        character_width = (block.right - block.left) / len(block.text)
        return last.right + (len(first_word) + 2) * character_width > margin

    def is_wrapped(self, paragraph: Paragraph, block: TextBlock) -> bool:
        last, words = paragraph.last, paragraph.last_text.split()
        first_word = block.text.partition(" ")[0]
        if paragraph.last_text.endswith((",", "-", "–")) or (
            len(words) > 1 and words[-1] in self._phrases.connectives
        ):
            return True
        if "@" in first_word or "@" in paragraph.last_text or first_word.endswith(":"):
            return False
        if is_wrapped_date(paragraph.line.text, block.text):
            return True
        leading = block.baseline - last.baseline
        if starts_in_lowercase(first_word):
            is_continued = len(words) > 2 or self._is_full(paragraph, block, first_word)
            if is_continued and last.page_index == block.page_index:
                self._leadings[block.style.size] = leading
            return is_continued
        if leading > self._leadings.get(block.style.size, leading) + LEADING_TOLERANCE or not self._is_full(
            paragraph, block, first_word
        ):
            return False
        if paragraph.line.is_bullet:
            return not (is_date_cell(block.text) and first_word[0].isupper() and block.style != last.style)
        return (
            len(words) >= MIN_WRAPPED_WORD_COUNT
            and block.style.is_bold == last.style.is_bold
            and not (first_word.endswith("ed") or first_word in self._phrases.statement_openers)
            and ": " not in block.text
            and not (is_date_cell(block.text) or is_date_cell(paragraph.last_text))
        )

    def append_block(self, paragraph: Paragraph, block: TextBlock) -> None:
        line = paragraph.line
        if line.text.endswith("-") and line.text[-2:-1].isalpha():
            is_syllable_break = self._is_hyphenated and block.text[0].islower()
            line.text = (line.text[:-1] if is_syllable_break else line.text) + block.text
        else:
            line.text = f"{line.text} {block.text}"
        if line.heading and line.heading.content:
            line.heading = line.heading._replace(content=f"{line.heading.content} {block.text}")
        paragraph.last, paragraph.last_text = block, block.text


def merge_justified_words(row: list[TextBlock]) -> list[TextBlock]:
    """Justification can stretch the spaces of a line until its words look like cells."""
    cells = row[:1]
    is_prose = len(row) > 2 and any(starts_in_lowercase(block.text) for block in row)
    for block in row[1:]:
        previous = cells[-1]
        is_near = block.left - previous.right < block.style.size * MAX_JUSTIFIED_GAP_EM
        if is_prose and is_near and block.style == previous.style and not block.is_bullet:
            previous.text, previous.right, previous.heading = (
                f"{previous.text} {block.text}",
                block.right,
                None,
            )
        else:
            cells.append(block)
    return cells


def join_wrapped_rows(blocks: list[TextBlock], is_hyphenated: bool) -> list[list[TextBlock]]:
    joiner = LineJoiner(blocks, is_hyphenated)
    paragraphs: list[Paragraph] = []
    rows = []
    for row in group_rows(blocks):
        cells = []
        for block in merge_justified_words(row) if len(row) > 1 else row:
            paragraph = None if block.is_bullet or block.heading else find_paragraph_above(paragraphs, block)
            if paragraph and joiner.is_wrapped(paragraph, block):
                joiner.append_block(paragraph, block)
            else:
                paragraphs.append(Paragraph(block, block, block.text))
                cells.append(block)
        if cells:
            rows.append(cells)
    return rows


def mark_indented_bullets(rows: list[list[TextBlock]]) -> None:
    """Mark the list items whose bullet is a drawn shape, which leaves only an indent in the text."""
    parent_row: list[TextBlock] = []
    for row in rows:
        block = row[0]
        if block.is_section_start:
            parent_row = row[1:]
        elif not block.is_bullet:
            indents = ((block.left - cell.left) / block.style.size for cell in parent_row)
            if not any(MIN_LIST_INDENT_EM < indent < MAX_LIST_INDENT_EM for indent in indents):
                parent_row = row
            elif len(row) == 1 and block.text.count(" ") >= MIN_LIST_ITEM_WORD_COUNT - 1:
                block.is_bullet = not is_date_cell(block.text)


def move_dates_to_titles(rows: list[list[TextBlock]]) -> None:
    """Dates in a side column can sit level with an entry's first bullet; they belong to its title."""
    for previous_row, row in pairwise(rows):
        if len(row) > 1 and not any(
            cell.is_bullet or cell.heading or is_date_cell(cell.text) for cell in previous_row
        ):
            dates = [cell for cell in row if is_date_cell(cell.text) and DATE_RANGE_PATTERN.search(cell.text)]
            if dates and not dates[0].is_bullet and any(cell.is_bullet for cell in row):
                row.remove(dates[0])
                previous_row.append(dates[0])


def build_lines(blocks: list[TextBlock], is_hyphenated: bool) -> list[TextBlock]:
    rows = [row for group in stack_entry_columns(blocks) for row in join_wrapped_rows(group, is_hyphenated)]
    first_section_index = next((index for index, row in enumerate(rows) if row[0].is_section_start), 0)
    mark_indented_bullets(rows[first_section_index:])
    move_dates_to_titles(rows)
    return [line for row in rows for line in (join_cells(row) if len(row) > 1 else row)]
