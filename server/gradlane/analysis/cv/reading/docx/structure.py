"""The containers of a Word document, reduced to what reading order depends on."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from gradlane.analysis.cv.reading.blocks import TextBlock


@dataclass(slots=True)
class Cell:
    """Covers the grid columns from `start_column` up to, but not including, `end_column`."""

    start_column: int
    end_column: int
    nodes: list["Node"]


@dataclass(slots=True)
class Table:
    rows: list[list[Cell]]


@dataclass(slots=True)
class TextBox:
    """Coordinates are in points from the top left corner of the first page.

    `top` and `bottom` are estimates for the text, which rarely fills its box.
    """

    left: float
    top: float
    bottom: float
    width: float
    nodes: list["Node"]


Node = TextBlock | Table | TextBox


def iterate_blocks(nodes: Sequence[Node]) -> Iterator[TextBlock]:
    for node in nodes:
        if isinstance(node, TextBlock):
            yield node
        elif isinstance(node, TextBox):
            yield from iterate_blocks(node.nodes)
        else:
            for row in node.rows:
                for cell in row:
                    yield from iterate_blocks(cell.nodes)
