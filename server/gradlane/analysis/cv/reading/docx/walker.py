"""Walks WordprocessingML into nodes, with tracked changes read as accepted."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass

from gradlane.analysis.cv.reading.blocks import (
    TextBlock,
    TextStyle,
)
from gradlane.analysis.cv.reading.docx.markup import MC, Element, W, get_child_value, parse_number
from gradlane.analysis.cv.reading.docx.shapes import PAGE_MARGIN, locate_text_box
from gradlane.analysis.cv.reading.docx.structure import Cell, Node, Table, TextBox, iterate_blocks
from gradlane.analysis.cv.reading.docx.styles import Formatting, StyleSheet, apply_shading
from gradlane.analysis.cv.reading.limits import check_character_count
from gradlane.analysis.cv.reading.text import split_bullet

# mc:Fallback repeats each text box for older readers.
SKIPPED_TAGS = frozenset({W + "del", W + "moveFrom", W + "pPr", W + "rPr", W + "sdtPr", MC + "Fallback"})
CHARACTERS_BY_TAG = {
    W + "tab": "\t",
    W + "ptab": "\t",
    W + "br": "\n",
    W + "cr": "\n",
    W + "noBreakHyphen": "-",
}
CELL_SEPARATOR_PATTERN = re.compile(r" {0,3}\t\s*|\s{4,}")
LETTER_SPACED_PATTERN = re.compile(r"(?:\S +){3,}\S")
LINE_HEIGHT_EM = 1.2
CHARACTERS_PER_LINE = 100


@dataclass(slots=True)
class PendingLine:
    text: str = ""
    formatting: Formatting | None = None
    page_index: int = 0


def iterate_children(parent: Element, *tags: str) -> Iterator[Element]:
    """Yield the nearest descendants with `tags`, looking through content controls, links and insertions."""
    for child in parent:
        if child.tag in tags:
            yield child
        elif child.tag not in SKIPPED_TAGS:
            yield from iterate_children(child, *tags)


def has_page_break(run: Element) -> bool:
    return any(child.tag == W + "lastRenderedPageBreak" or child.get(W + "type") == "page" for child in run)


def estimate_height(lines: list[PendingLine], formatting: Formatting) -> float:
    """Estimate a paragraph's height in points, which places the text boxes anchored below it."""
    text_height = sum(
        (math.ceil(len(line.text) / CHARACTERS_PER_LINE) or 1) * (line.formatting or formatting).size
        for line in lines
    )
    return text_height * LINE_HEIGHT_EM * formatting.line_spacing + formatting.space_after


def build_block(line: PendingLine, is_list_item: bool) -> TextBlock | None:
    has_glyph, text = split_bullet(line.text.strip())
    formatting = line.formatting
    if not text or formatting is None:
        return None
    if LETTER_SPACED_PATTERN.fullmatch(text):
        text = " ".join(word.replace(" ", "") for word in text.split("  ") if word)
    text = CELL_SEPARATOR_PATTERN.sub("\t", text)
    is_bold = formatting.is_bold or bool(formatting.heading_style)
    font = formatting.heading_style + ("caps" if formatting.is_uppercase else "")
    style = TextStyle(formatting.size, is_bold, font, formatting.gray_level or 0)
    return TextBlock(text, style, is_bullet=has_glyph or is_list_item, page_index=line.page_index)


class DocumentWalker:
    def __init__(self, styles: StyleSheet, text_box_defaults: Formatting) -> None:
        self._styles = styles
        self._text_box_defaults = text_box_defaults
        self._character_count = 0
        self._page_index = 0
        self._paragraph_top = PAGE_MARGIN
        self.hidden_texts: list[str] = []

    def read_container(self, container: Element, inherited: Formatting) -> list[Node]:
        nodes: list[Node] = []
        for child in iterate_children(container, W + "p", W + "tbl"):
            if child.tag == W + "p":
                nodes += self._read_paragraph(child, inherited)
            else:
                nodes.append(self._read_table(child, inherited))
        return nodes

    def _read_table(self, table: Element, inherited: Formatting) -> Table:
        properties = table.find(W + "tblPr")
        inherited = apply_shading(inherited, properties)
        if self._styles.has_shading(get_child_value(properties, "tblStyle")):
            inherited = inherited._replace(background_level=None)
        rows = []
        for row in iterate_children(table, W + "tr"):
            column = int(parse_number(get_child_value(row.find(W + "trPr"), "gridBefore")))
            cells = []
            row_start = row_end = self._page_index, self._paragraph_top
            for cell in iterate_children(row, W + "tc"):
                self._page_index, self._paragraph_top = row_start
                cell_properties = cell.find(W + "tcPr")
                span = int(parse_number(get_child_value(cell_properties, "gridSpan"), default=1))
                nodes = self.read_container(cell, apply_shading(inherited, cell_properties))
                if nodes:
                    cells.append(Cell(column, column + span, nodes))
                column += span
                row_end = max(row_end, (self._page_index, self._paragraph_top))
            self._page_index, self._paragraph_top = row_end
            rows.append(cells)
        return Table(rows)

    def _count_characters(self, count: int) -> None:
        """An empty run or paragraph counts as one character, since it still takes time to read."""
        self._character_count += max(count, 1)
        check_character_count(self._character_count)

    def _start_page(self) -> None:
        """Word records a typed page break twice: as typed, and again where it last rendered it."""
        if self._paragraph_top > PAGE_MARGIN:
            self._page_index += 1
            self._paragraph_top = PAGE_MARGIN

    def _read_run_text(self, run: Element) -> str:
        text = "".join(
            child.text or "" if child.tag == W + "t" else CHARACTERS_BY_TAG.get(str(child.tag), "")
            for child in run
        )
        self._count_characters(len(text))
        return text

    def _read_text_boxes(self, run: Element) -> Iterator[TextBox]:
        for content in iterate_children(run, W + "txbxContent"):
            position = self._page_index, self._paragraph_top
            frame = locate_text_box(content, *position)
            nodes = self.read_container(content, self._text_box_defaults)
            if first_block := next(iterate_blocks(nodes), None):
                blank_height = max(first_block.baseline - position[1], 0)
                yield TextBox(frame.left, frame.top + blank_height, frame.width, nodes)
            self._page_index, self._paragraph_top = position

    def _read_paragraph(self, paragraph: Element, inherited: Formatting) -> list[Node]:
        self._count_characters(1)
        paragraph_formatting = self._styles.resolve_paragraph(paragraph, inherited)
        if paragraph.find(f"{W}pPr/{W}pageBreakBefore") is not None:
            self._start_page()
        self._paragraph_top += paragraph_formatting.space_before
        nodes: list[Node] = []
        lines = [PendingLine()]
        for run in iterate_children(paragraph, W + "r"):
            if has_page_break(run):
                self._start_page()
            nodes += self._read_text_boxes(run)
            text = self._read_run_text(run)
            formatting = self._styles.resolve_run(run, paragraph_formatting)
            if text.strip() and formatting.is_hidden:
                self.hidden_texts.append(text)
                continue
            for index, piece in enumerate(text.split("\n")):
                if index > 0:
                    lines.append(PendingLine())
                lines[-1].text += piece
                if lines[-1].formatting is None and any(map(str.isalnum, piece)):
                    lines[-1].formatting, lines[-1].page_index = formatting, self._page_index
        for index, line in enumerate(lines):
            if block := build_block(line, paragraph_formatting.is_list_item and index == 0):
                block.baseline = self._paragraph_top
                nodes.append(block)
        if lines[-1].text or not any(map(has_page_break, paragraph)):
            self._paragraph_top += estimate_height(lines, paragraph_formatting)
        return nodes
