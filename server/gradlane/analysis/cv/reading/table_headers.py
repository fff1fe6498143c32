"""Tells a table's column titles, such as "Course", from section headings."""

from collections.abc import Sequence

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.phrases import load_phrases

MIN_HEADER_CELL_COUNT = 3
MAX_HEADER_CELL_COUNT = 6
# In points. Wrapped titles are often centred vertically.
HEADER_ROW_TOLERANCE = 8


def is_header_cell(blocks: Sequence[TextBlock], index: int) -> bool:
    """Return whether the block shares its row and style with a title that only a table column has."""
    block = blocks[index]
    row = [
        cell.text.lower()
        for cell in blocks[max(index - MAX_HEADER_CELL_COUNT, 0) : index + MAX_HEADER_CELL_COUNT]
        if abs(cell.baseline - block.baseline) < HEADER_ROW_TOLERANCE and cell.style == block.style
    ]
    return len(row) >= MIN_HEADER_CELL_COUNT and any(
        text.startswith(load_phrases().table_column_titles) for text in row
    )


def unmark_table_headers(blocks: Sequence[TextBlock]) -> None:
    """A scored heading is kept, because it can be the first cell of its own table."""
    for index, block in enumerate(blocks):
        if (
            block.heading
            and not isinstance(block.heading.kinds[0], SectionName)
            and is_header_cell(blocks, index)
        ):
            block.heading = None
