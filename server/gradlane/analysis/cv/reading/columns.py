"""Puts positioned blocks in reading order by cutting the document at the gutters between columns.

Geometry alone cannot tell a sidebar from a column of dates or labels, so a gutter counts only when
the text on its two sides is independent; the usual evidence is a heading on each side.
"""

from collections.abc import Callable, Iterator
from itertools import groupby
from typing import NamedTuple

from gradlane.analysis.cv.reading.blocks import TextBlock, find_first_section_index, merge_columns
from gradlane.analysis.cv.reading.text import find_email, is_date_cell

# Distances are in points.
MIN_COLUMN_WIDTH = 50
# A long word may run this far into the next column.
OVERFLOW_TOLERANCE = 5
ALIGNMENT_TOLERANCE = 2
MAX_TAG_GAP = 25
MAX_TAG_LENGTH = 20
MIN_SIDEBAR_BLOCK_COUNT = 3
MAX_SIDEBAR_DATE_SHARE = 0.2
MAX_SIDEBAR_ALIGNED_SHARE = 0.5
MAX_CONTENT_LABEL_SHARE = 0.7
MIN_MAIN_COLUMN_CHARACTER_COUNT = 300
# Newspaper columns are equally wide, give or take a ragged margin.
MIN_FLOWING_WIDTH_RATIO = 0.8

LineBuilder = Callable[[list[TextBlock]], list[TextBlock]]


class ColumnSplit(NamedTuple):
    above: list[TextBlock]
    left: list[TextBlock]
    right: list[TextBlock]
    below: list[TextBlock]


def has_heading(blocks: list[TextBlock]) -> bool:
    return any(block.is_section_start for block in blocks)


def has_content(blocks: list[TextBlock]) -> bool:
    """Return False for a column that holds little but headings and dates: it labels the text beside it."""
    label_count = sum(
        bool(block.heading and not block.heading.content) or is_date_cell(block.text) for block in blocks
    )
    return label_count <= len(blocks) * MAX_CONTENT_LABEL_SHARE


def count_characters(blocks: list[TextBlock]) -> int:
    return sum(len(block.text) for block in blocks)


def is_tag_row_cut(left: list[TextBlock], right: list[TextBlock]) -> bool:
    """Return whether the gutter is only the space between two tags in one row, as in a list of skills."""
    return any(
        0 < second.left - first.right < MAX_TAG_GAP
        and abs(first.baseline - second.baseline) < ALIGNMENT_TOLERANCE
        and first.style == second.style
        for first in left
        if len(first.text) <= MAX_TAG_LENGTH
        for second in right
    )


def is_unheaded_sidebar(side: list[TextBlock], main: list[TextBlock]) -> bool:
    main_character_count = count_characters(main)
    if (
        len(side) < MIN_SIDEBAR_BLOCK_COUNT
        or main_character_count < max(MIN_MAIN_COLUMN_CHARACTER_COUNT, count_characters(side))
        or sum(is_date_cell(block.text) for block in side) > len(side) * MAX_SIDEBAR_DATE_SHARE
    ):
        return False
    if any(find_email(block.text) for block in side):
        return True
    baselines = {round(block.baseline / ALIGNMENT_TOLERANCE) for block in main}
    aligned_count = sum(round(block.baseline / ALIGNMENT_TOLERANCE) in baselines for block in side)
    return side[0].left < main[0].left and aligned_count < len(side) * MAX_SIDEBAR_ALIGNED_SHARE


def are_independent(split: ColumnSplit) -> bool:
    left, right = split.left, split.right
    if not left or not right:
        return False
    if has_heading(left) and has_heading(right):
        is_side_by_side = left[0].baseline <= right[-1].baseline and right[0].baseline <= left[-1].baseline
        return is_side_by_side and has_content(left) and has_content(right)
    if has_heading(split.above):
        return False
    if has_heading(left):
        return is_unheaded_sidebar(right, left) and not is_tag_row_cut(left, right)
    return is_unheaded_sidebar(left, right)


def split_band(blocks: list[TextBlock], start: int, end: int, x: int) -> ColumnSplit:
    band = blocks[start:end]
    left = [block for block in band if block.left < x]
    right = [block for block in band if block.left >= x]
    return ColumnSplit(blocks[:start], left, right, blocks[end:])


def find_paired_heading(split: ColumnSplit) -> TextBlock | None:
    """Return the left heading at which the columns start, if only right-aligned dates precede the right's."""
    index = find_first_section_index(split.right)
    lead = split.right[:index]
    if (
        index == len(split.right)
        or sum(is_date_cell(block.text) for block in lead) <= len(lead) * MAX_SIDEBAR_DATE_SHARE
    ):
        return None
    baseline = split.right[index].baseline
    pairs = (block for block in split.left if abs(block.baseline - baseline) < ALIGNMENT_TOLERANCE)
    return next((block for block in pairs if block.is_section_start), None)


def find_gutter_candidates(blocks: list[TextBlock]) -> list[int]:
    """Return the x coordinates, from right to left, at which a right-hand column could start."""
    min_x = min(block.left for block in blocks) + MIN_COLUMN_WIDTH
    anchors = [block.left for block in blocks if block.is_section_start or "@" in block.text]
    max_x = max(anchors, default=0)
    return sorted({int(block.left) - 1 for block in blocks if min_x < block.left <= max_x}, reverse=True)


def find_bands(blocks: list[TextBlock], x: int) -> Iterator[tuple[int, int]]:
    """Yield the index ranges in which no block crosses `x`, leaving out the crossing blocks' rows."""
    limit = x + OVERFLOW_TOLERANCE
    crossing_indexes = [index for index, block in enumerate(blocks) if block.left < x and block.right > limit]
    start = 0
    for end in [*crossing_indexes, len(blocks)]:
        if end - start > MIN_SIDEBAR_BLOCK_COUNT:
            yield start, end
        start = end + 1


def find_column_split(blocks: list[TextBlock]) -> ColumnSplit | None:
    """Return the split that covers the most blocks. `blocks` is ordered from top to bottom."""
    bands = [(start, end, x) for x in find_gutter_candidates(blocks) for start, end in find_bands(blocks, x)]
    bands.sort(key=lambda band: band[0] - band[1])
    for start, end, x in bands:
        if not has_heading(blocks[start:end]):
            continue
        split = split_band(blocks, start, end, x)
        if are_independent(split):
            heading = find_paired_heading(split)
            return split_band(blocks, blocks.index(heading), end, x) if heading else split
    return None


def measure_width(blocks: list[TextBlock]) -> float:
    return max(block.right for block in blocks) - min(block.left for block in blocks)


def is_flowing(left: list[TextBlock], right: list[TextBlock]) -> bool:
    """Return whether the left column's text runs on at the top of the right one, as in a newspaper."""
    narrow_width, wide_width = sorted((measure_width(left), measure_width(right)))
    if narrow_width < wide_width * MIN_FLOWING_WIDTH_RATIO or not has_heading(left):
        return False
    first_heading = left[find_first_section_index(left)]
    lead = right[: find_first_section_index(right)]
    return any(block.baseline > first_heading.baseline for block in lead) and all(
        block.style.size <= first_heading.style.size and not find_email(block.text) for block in lead
    )


class ColumnOrderer:
    def __init__(self, build_lines: LineBuilder) -> None:
        self._build_lines = build_lines
        self.has_columns = False

    def order_blocks(self, blocks: list[TextBlock]) -> list[TextBlock]:
        """Return logical lines in reading order. `blocks` is ordered from top to bottom."""
        split = find_column_split(blocks) if blocks else None
        if split is None:
            return self._build_lines(blocks) if blocks else []
        self.has_columns = True
        return self.order_blocks(split.above) + self._order_columns(split) + self.order_blocks(split.below)

    def _order_columns(self, split: ColumnSplit) -> list[TextBlock]:
        left, right = self.order_blocks(split.left), self.order_blocks(split.right)
        if is_flowing(split.left, split.right):
            pages = groupby(
                sorted(left + right, key=lambda line: line.page_index), lambda line: line.page_index
            )
            return [line for _, page in pages for line in page]
        # The text below continues the column that reaches further down, so that column goes last.
        is_left_continued = (
            split.below
            and not split.below[0].is_section_start
            and split.left[-1].baseline > split.right[-1].baseline
        )
        return merge_columns(right, left) if is_left_continued else merge_columns(left, right)
