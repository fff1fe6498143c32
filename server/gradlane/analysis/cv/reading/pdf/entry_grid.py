"""Separates entries that are set side by side within one section, such as two degrees."""

from itertools import pairwise

from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.text import YEAR_PATTERN, is_date_cell

# The most entries that fit across a page.
MAX_ENTRY_COLUMN_COUNT = 3
# In points. A bullet or an icon can start left of its entry's title.
ENTRY_EDGE_TOLERANCE = 6
TITLE_BASELINE_TOLERANCE = 2


def is_dated_entry(blocks: list[TextBlock]) -> bool:
    """Return False for a column of dates and for the undated titles beside it."""
    return any(YEAR_PATTERN.search(block.text) for block in blocks) and not all(
        is_date_cell(block.text) for block in blocks
    )


def split_section(blocks: list[TextBlock]) -> list[list[TextBlock]]:
    """Return one group for each column of entries, or `blocks` as the only group."""
    titles = [
        block
        for block in blocks[:MAX_ENTRY_COLUMN_COUNT]
        if abs(block.baseline - blocks[0].baseline) < TITLE_BASELINE_TOLERANCE
    ]
    if len(titles) < 2 or len({(title.style, is_date_cell(title.text)) for title in titles}) > 1:
        return [blocks]
    edges = [float("-inf"), *(title.left - ENTRY_EDGE_TOLERANCE for title in titles[1:]), float("inf")]
    columns = [
        [block for block in blocks if left <= block.left and block.right < right]
        for left, right in pairwise(edges)
    ]
    is_grid = sum(map(len, columns)) == len(blocks) and all(map(is_dated_entry, columns))
    return columns if is_grid else [blocks]


def stack_entry_columns(blocks: list[TextBlock]) -> list[list[TextBlock]]:
    """Return `blocks` in groups whose rows do not mix side-by-side entries."""
    groups: list[list[TextBlock]] = [[]]
    starts = [index + 1 for index, block in enumerate(blocks) if block.heading and block.is_section_start]
    for start, end in pairwise([0, *starts, len(blocks) + 1]):
        section, heading = blocks[start : end - 1], blocks[end - 1 : end]
        first, *others = split_section(section) if start and section else [section]
        groups[-1] += first
        groups += others
        groups[-1] += heading
    return groups
