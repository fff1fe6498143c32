"""Moves side headings that are centred vertically beside their sections to the top of those sections."""

from bisect import bisect_left
from functools import partial
from itertools import groupby
from operator import attrgetter

from gradlane.analysis.cv.reading.blocks import TextBlock

# Distances are in points. A wrapped heading's first baseline is about a line above its centre.
CENTRING_TOLERANCE = 16
ROW_TOLERANCE = 4
# A page's first row can continue a section, so it counts as an ordinary next line.
PAGE_TOP_GAP = 14
MIN_SIDE_HEADING_COUNT = 3


def find_side_headings(blocks: list[TextBlock]) -> list[TextBlock]:
    """Return the headings that have the page's left-hand column to themselves."""
    headings = [block for block in blocks if block.heading and block.is_section_start]
    if not headings:
        return []
    edge = min(heading.right for heading in headings)
    column = [block for block in blocks[blocks.index(headings[0]) :] if block.left < edge]
    return column if all(block.is_section_start for block in column) else []


def measure_gap(baselines: list[float], index: int) -> float:
    """Return the space above the row at `index`."""
    return baselines[index] - baselines[index - 1] if index else PAGE_TOP_GAP


def find_centred_starts(headings: list[TextBlock], baselines: list[float]) -> list[int] | None:
    """Return each section's first index in `baselines`, or None if a heading is off its section's centre."""
    starts = [len(baselines)]
    upper_limits = [baselines[0], *(heading.baseline + ROW_TOLERANCE for heading in headings[:-1])]
    for heading, upper_limit in reversed(list(zip(headings, upper_limits, strict=True))):
        candidates = [
            index
            for index in range(bisect_left(baselines, upper_limit), starts[0])
            if abs((baselines[index] + baselines[starts[0] - 1]) / 2 - heading.baseline) < CENTRING_TOLERANCE
        ]
        if not candidates:
            return None
        starts.insert(0, max(candidates, key=partial(measure_gap, baselines)))
    return starts[:-1]


def is_top_aligned(baselines: list[float], heading: TextBlock, start: int) -> bool:
    """A top-aligned heading can be central by chance, but the gap above its own row is then the wider."""
    index = bisect_left(baselines, heading.baseline - ROW_TOLERANCE)
    is_level = index < len(baselines) and baselines[index] - heading.baseline < CENTRING_TOLERANCE
    return is_level and measure_gap(baselines, index) > measure_gap(baselines, start)


def align_page_headings(blocks: list[TextBlock]) -> list[TextBlock]:
    headings = find_side_headings(blocks)
    if not MIN_SIDE_HEADING_COUNT <= len(headings) < len(blocks):
        return blocks
    baselines = sorted({block.baseline for block in blocks if block not in headings})
    starts = find_centred_starts(headings, baselines)
    if starts is None:
        return blocks
    if any(map(partial(is_top_aligned, baselines), headings, starts)):
        return blocks
    for heading, start in zip(headings, starts, strict=True):
        heading.baseline = min(heading.baseline, baselines[start])
    return sorted(blocks, key=attrgetter("baseline", "left"))


def align_side_headings(blocks: list[TextBlock]) -> list[TextBlock]:
    """`blocks` and the result are ordered from top to bottom."""
    pages = groupby(blocks, attrgetter("page_index"))
    return [block for _, page in pages for block in align_page_headings(list(page))]
