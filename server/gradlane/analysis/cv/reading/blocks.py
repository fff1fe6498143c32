"""The format-independent text model that extraction hands to section detection."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from gradlane.analysis.cv.document import FormatRisk, OtherSectionName, SectionName

SectionKind = SectionName | OtherSectionName

# Text below this size in points cannot be read on paper.
MIN_VISIBLE_FONT_SIZE = 4.0
# Grey levels run from 0 to 255. A smaller difference from the background cannot be read.
MIN_VISIBLE_CONTRAST = 20
WHITE_GRAY_LEVEL = 255
MIN_PHOTO_SIDE = 50
MAX_PHOTO_SIDE = 260
MAX_PHOTO_ASPECT_RATIO = 1.6


class TextStyle(NamedTuple):
    size: float
    is_bold: bool
    font: str
    gray_level: int


class Heading(NamedTuple):
    """`kinds` has several items for a combined heading; the first receives the lines.

    A label is less prominent than the document's main headings, so its context decides whether it
    starts a section. `content` is the text that follows the title on the same line.
    """

    title: str
    kinds: tuple[SectionKind, ...]
    is_label: bool = False
    content: str = ""


@dataclass(slots=True, eq=False)
class TextBlock:
    """A run of text, later a logical line. Coordinates are in points; `baseline` grows downwards."""

    text: str
    style: TextStyle
    is_bullet: bool = False
    page_index: int = 0
    left: float = 0.0
    right: float = 0.0
    baseline: float = 0.0
    heading: Heading | None = None

    @property
    def is_section_start(self) -> bool:
        return self.heading is not None and not self.heading.is_label


@dataclass(slots=True)
class ExtractedDocument:
    """Logical lines in reading order, with their headings marked."""

    lines: list[TextBlock]
    page_count: int
    link_targets: list[str] = field(default_factory=list)
    margin_lines: list[TextBlock] = field(default_factory=list)
    hidden_text: str = ""
    format_risks: set[FormatRisk] = field(default_factory=set)


def calculate_gray_level(red: int, green: int, blue: int) -> int:
    """Return the ITU-R BT.601 luma of a colour."""
    return (299 * red + 587 * green + 114 * blue) // 1000


def exclude_blocks(blocks: list[TextBlock], excluded: Collection[TextBlock]) -> list[TextBlock]:
    excluded_set = set(excluded)
    return [block for block in blocks if block not in excluded_set] if excluded else blocks


def join_cells(cells: Sequence[TextBlock]) -> list[TextBlock]:
    """Join the cells of one row with tabs. A heading or a bullet starts a line of its own."""
    lines: list[TextBlock] = []
    for cell in cells:
        if not lines or cell.is_bullet or cell.is_section_start or lines[-1].is_section_start:
            lines.append(cell)
            continue
        line = lines[-1]
        line.text, line.right = f"{line.text}\t{cell.text}", cell.right
        # A bold bullet with a date or place beside it is an entry's title.
        line.is_bullet = line.is_bullet and not line.style.is_bold
        if cell.style.is_bold:
            line.style = line.style._replace(is_bold=True)
        if line.heading:
            line.heading = line.heading._replace(content=f"{line.heading.content}\t{cell.text}".lstrip())
    return lines


def find_first_section_index(lines: Sequence[TextBlock]) -> int:
    return next((index for index, line in enumerate(lines) if line.is_section_start), len(lines))


def merge_columns(first: list[TextBlock], second: list[TextBlock]) -> list[TextBlock]:
    """Concatenate two independent columns so that neither runs on into the other's last section.

    The lines above each column's first heading belong to whatever preceded the columns.
    """
    first_index, second_index = find_first_section_index(first), find_first_section_index(second)
    return first[:first_index] + second[:second_index] + first[first_index:] + second[second_index:]


def is_photo_size(width: float, height: float) -> bool:
    """Return whether an image of this size in points is a portrait, not an icon, banner or background."""
    short_side, long_side = sorted((width, height))
    return short_side >= MIN_PHOTO_SIDE and long_side <= min(
        MAX_PHOTO_SIDE, short_side * MAX_PHOTO_ASPECT_RATIO
    )
