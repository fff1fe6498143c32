"""Counts a DOCX file's pages. The format has none until a word processor lays it out."""

import math
import re

from docx.document import Document
from docx.opc.constants import RELATIONSHIP_TYPE

from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.columns import count_characters
from gradlane.analysis.cv.reading.docx.shapes import PAGE_HEIGHT
from gradlane.analysis.cv.reading.docx.structure import Node, TextBox, iterate_blocks

STATISTIC_PATTERN = re.compile(rb"<(?P<name>Pages|CharactersWithSpaces)>(?P<value>\d{1,9})<")
# Word's character count is approximate. A larger difference means that another program edited the file.
CHARACTER_COUNT_TOLERANCE = 0.25


def read_saved_page_count(document: Document, nodes: list[Node]) -> int | None:
    """Return the page count that Word saved, or None if it is absent or describes other text."""
    statistics = {
        name: int(value)
        for relationship in document.part.package.rels.values()
        if relationship.reltype == RELATIONSHIP_TYPE.EXTENDED_PROPERTIES and not relationship.is_external
        for name, value in STATISTIC_PATTERN.findall(relationship.target_part.blob)
    }
    is_current = math.isclose(
        statistics.get(b"CharactersWithSpaces", 0),
        count_characters(list(iterate_blocks(nodes))),
        rel_tol=CHARACTER_COUNT_TOLERANCE,
    )
    return statistics.get(b"Pages") if is_current else None


def estimate_page_count(nodes: list[Node], letter: set[TextBlock], column_count: float) -> int:
    """Count the page breaks and the overflow between them, leaving out the pages of `letter`."""
    heights = {block.page_index: 0.0 for block in iterate_blocks(nodes) if block not in letter}
    for block in iterate_blocks([node for node in nodes if not isinstance(node, TextBox)]):
        if block not in letter:
            heights[block.page_index] = max(heights[block.page_index], block.baseline / column_count)
    return sum(math.ceil(height / PAGE_HEIGHT) or 1 for height in heights.values())
