"""Flattens tables and text boxes into logical lines in reading order."""

import math
from collections.abc import Sequence
from dataclasses import replace
from functools import partial
from itertools import groupby
from operator import attrgetter

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.reading.blocks import TextBlock, find_first_section_index, join_cells, merge_columns
from gradlane.analysis.cv.reading.columns import ColumnOrderer, count_characters, has_heading
from gradlane.analysis.cv.reading.docx.structure import Cell, Node, Table, TextBox, iterate_blocks
from gradlane.analysis.cv.reading.side_headings import align_side_headings

# Above this share of the text, the boxes are the layout and the body only anchors them.
MIN_BOX_LAYOUT_SHARE = 0.7
# Boxes are often drawn wider than their text and overlap the next column.
BOX_TEXT_WIDTH_SHARE = 0.6
# Far less than a line, so that the lines of one box stay together when sorted from top to bottom.
BOX_LINE_STEP = 0.01
# Distances are in points. Boxes whose tops are closer than half a line can be one row.
BOX_ROW_TOLERANCE = 5
MIN_LINE_HEIGHT = 9
# A box that holds only a heading is often drawn over or beside the top of its content.
HEADING_BOX_OVERLAP = 14
MAX_LABEL_CELL_LINE_COUNT = 3


def has_cell_heading(rows: Sequence[Sequence[Cell]]) -> bool:
    return any(block.is_section_start for row in rows for cell in row for block in iterate_blocks(cell.nodes))


def spans_line(boundary: int, row: Sequence[Cell]) -> bool:
    return any(cell.start_column < boundary < cell.end_column for cell in row)


def is_heading_box(box: TextBox) -> bool:
    return all(block.is_section_start for block in iterate_blocks(box.nodes))


def get_text_right(box: TextBox) -> float:
    return box.left + box.width * BOX_TEXT_WIDTH_SHARE


def is_side_by_side(first: TextBox, second: TextBox) -> bool:
    return get_text_right(first) < second.left or get_text_right(second) < first.left


def is_above(box: TextBox, heading: TextBox) -> bool:
    """Where a paragraph wraps is only an estimate, so a lone one needs just a line's room over `heading`."""
    if len(box.nodes) == 1 and not is_side_by_side(box, heading):
        return box.top + MIN_LINE_HEIGHT <= heading.top
    return box.top < heading.top and box.bottom < heading.top + BOX_ROW_TOLERANCE


def calculate_heading_top(heading: TextBox, boxes: list[TextBox]) -> float:
    """Return a top that precedes the boxes level with `heading`, but none above it."""
    earlier_tops = [box.top for box in boxes if is_above(box, heading)]
    min_top = max(earlier_tops, default=-math.inf) + BOX_ROW_TOLERANCE
    return min(heading.top, max(heading.top - HEADING_BOX_OVERLAP, min_top))


def group_box_rows(boxes: list[TextBox]) -> list[list[TextBox]]:
    """Return the rows from top to bottom, each from left to right. Stacked boxes never share a row."""
    rows: list[list[TextBox]] = []
    for box in sorted(boxes, key=attrgetter("top", "left")):
        if (
            rows
            and box.top - rows[-1][0].top < BOX_ROW_TOLERANCE
            and all(is_side_by_side(box, other) for other in rows[-1])
        ):
            rows[-1].append(box)
        else:
            rows.append([box])
    return [sorted(row, key=attrgetter("left")) for row in rows]


class NodeOrderer:
    def __init__(self) -> None:
        self.format_risks: set[FormatRisk] = set()
        self._sidebar_lines: list[TextBlock] = []

    def order_body(self, nodes: list[Node]) -> list[TextBlock]:
        boxes = [node for node in nodes if isinstance(node, TextBox)]
        box_character_count = count_characters(list(iterate_blocks(boxes)))
        if box_character_count > count_characters(list(iterate_blocks(nodes))) * MIN_BOX_LAYOUT_SHARE:
            body_nodes = [node for node in nodes if not isinstance(node, TextBox)]
            lines = merge_columns(self._order_nodes(body_nodes), self._order_boxes(boxes))
        else:
            lines = self._order_nodes(nodes)
        return lines + self._sidebar_lines

    def _order_nodes(self, nodes: Sequence[Node]) -> list[TextBlock]:
        lines: list[TextBlock] = []
        for _, group in groupby(nodes, type):
            siblings = list(group)
            lines += self._order_anchored_boxes([node for node in siblings if isinstance(node, TextBox)])
            for node in siblings:
                if isinstance(node, Table):
                    lines += self._order_rows(node.rows)
                elif isinstance(node, TextBlock):
                    lines.append(node)
        return lines

    def _order_boxes(self, boxes: list[TextBox]) -> list[TextBlock]:
        self.format_risks.add(FormatRisk.TEXT_BOXES)
        positioned_boxes = [
            replace(box, top=calculate_heading_top(box, boxes)) if is_heading_box(box) else box
            for box in boxes
        ]
        lines: list[TextBlock] = []
        baseline = -math.inf
        for row in group_box_rows(positioned_boxes):
            baseline = max(baseline, row[0].top)
            for box in row:
                for line in self._order_nodes(box.nodes):
                    baseline += BOX_LINE_STEP
                    line.left, line.right, line.baseline = box.left, get_text_right(box), baseline
                    lines.append(line)
        return ColumnOrderer(list).order_blocks(align_side_headings(lines))

    def _order_anchored_boxes(self, boxes: list[TextBox]) -> list[TextBlock]:
        """Return the lines that belong at the anchor. Whole sections are read after the body."""
        if not boxes:
            return []
        lines = self._order_boxes(boxes)
        if not lines or lines[-1].is_section_start:
            return lines
        index = find_first_section_index(lines)
        self._sidebar_lines += lines[index:]
        return lines[:index]

    def _order_rows(self, rows: list[list[Cell]]) -> list[TextBlock]:
        """Read by column where both sides of a grid line have headings, otherwise by row."""
        for boundary in sorted({cell.start_column for row in rows for cell in row[1:]}):
            bands = [
                (is_crossed, list(band)) for is_crossed, band in groupby(rows, partial(spans_line, boundary))
            ]
            for index, (is_crossed, band) in enumerate(bands):
                left = [[cell for cell in row if cell.start_column < boundary] for row in band]
                right = [[cell for cell in row if cell.start_column >= boundary] for row in band]
                if not is_crossed and has_cell_heading(left) and has_cell_heading(right):
                    self.format_risks.add(FormatRisk.COLUMNS)
                    above = self._order_rows([row for _, band in bands[:index] for row in band])
                    columns = merge_columns(self._order_rows(left), self._order_rows(right))
                    return (
                        above
                        + columns
                        + self._order_rows([row for _, band in bands[index + 1 :] for row in band])
                    )
        return [line for row in rows for line in self._order_row(row)]

    def _order_row(self, row: list[Cell]) -> list[TextBlock]:
        cells = list(filter(None, (self._order_nodes(cell.nodes) for cell in row)))
        if len(cells) < 2:
            return cells[0] if cells else []
        self.format_risks.add(FormatRisk.TABLES)
        if min(map(len, cells)) > MAX_LABEL_CELL_LINE_COUNT or any(has_heading(cell[1:]) for cell in cells):
            return [line for cell in cells for line in cell]
        return join_cells([cell[0] for cell in cells]) + [line for cell in cells for line in cell[1:]]
