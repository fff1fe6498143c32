"""Walks WordprocessingML into nodes, with tracked changes read as accepted."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass

from lxml.etree import XPath

from gradlane.analysis.cv.reading.blocks import TextBlock, TextStyle
from gradlane.analysis.cv.reading.docx.markup import MC, Element, W, find_child, get_child_value, parse_number
from gradlane.analysis.cv.reading.docx.shapes import PAGE_MARGIN, Page, locate_text_box, measure_text_offset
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
TEXT_TAG = W + "t"
DRAWING_TAGS = frozenset({W + "drawing", W + "pict", W + "object", MC + "AlternateContent"})
NEXT_SECTION_PATH = XPath("following::w:sectPr[1]", namespaces={"w": W.strip("{}")})
SAME_PAGE_SECTION_TYPES = ("continuous", "nextColumn")
CELL_SEPARATOR_PATTERN = re.compile(r" {0,3}\t\s*|\s{4,}")
LETTER_SPACED_PATTERN = re.compile(r"(?:\S +){3,}\S")
CHARACTERS_PER_LINE = 100
# The mean width of a character, for estimating where the lines of a text box wrap.
CHARACTER_WIDTH_EM = 0.45


@dataclass(slots=True)
class PendingLine:
    text: str = ""
    formatting: Formatting | None = None
    page_index: int = 0


def iterate_children(parent: Element, *tags: str) -> Iterator[Element]:
    """Yield the nearest descendants with `tags`, looking through content controls, links and insertions."""
    for child in parent:
        tag = child.tag
        if tag in tags:
            yield child
        elif tag not in SKIPPED_TAGS:
            yield from iterate_children(child, *tags)


def has_page_break(run: Element) -> bool:
    breaks = run.iterchildren(W + "lastRenderedPageBreak", W + "br")
    return any(child.tag != W + "br" or child.get(W + "type") == "page" for child in breaks)


def is_followed_by_new_page(section: Element) -> bool:
    """A w:sectPr element ends its section, and says how that section started."""
    later_sections = NEXT_SECTION_PATH(section)
    return bool(later_sections) and get_child_value(later_sections[0], "type") not in SAME_PAGE_SECTION_TYPES


def find_box_contents(drawing: Element) -> Iterator[Element]:
    """Yield the w:txbxContent elements of `drawing`, without fallback copies and nested boxes."""
    for content in drawing.iter(W + "txbxContent"):
        ancestors = content.iterancestors(str(drawing.tag), MC + "Fallback", W + "txbxContent")
        if next(ancestors) is drawing:
            yield content


def build_block(line: PendingLine, is_list_item: bool) -> TextBlock | None:
    formatting = line.formatting
    if formatting is None:
        return None
    has_glyph, text = split_bullet(line.text.strip())
    if not text:
        return None
    if LETTER_SPACED_PATTERN.fullmatch(text):
        text = " ".join(word.replace(" ", "") for word in text.split("  ") if word)
    if "\t" in text or "  " in text or not text.isprintable():
        text = CELL_SEPARATOR_PATTERN.sub("\t", text)
    is_bold = formatting.is_bold or bool(formatting.heading_style)
    font = formatting.heading_style + ("caps" if formatting.is_uppercase else "")
    style = TextStyle(formatting.size, is_bold, font, formatting.gray_level or 0)
    return TextBlock(text, style, is_bullet=has_glyph or is_list_item, page_index=line.page_index)


class DocumentWalker:
    def __init__(self, styles: StyleSheet, text_box_defaults: Formatting, page: Page) -> None:
        self._styles = styles
        self._text_box_defaults = text_box_defaults
        self._page = page
        # The width of the text box that is being read, if any.
        self._box_width: float | None = None
        self._character_count = 0
        self._page_index = 0
        self._last_box_page_index: int | None = None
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
        if self._paragraph_top > PAGE_MARGIN or self._last_box_page_index == self._page_index:
            self._page_index += 1
            self._paragraph_top = PAGE_MARGIN

    def _read_run(self, run: Element) -> tuple[str, list[TextBox]]:
        text = ""
        boxes: list[TextBox] = []
        for child in run:
            tag = child.tag
            if tag == TEXT_TAG:
                text += child.text or ""
            elif tag in DRAWING_TAGS:
                boxes += filter(None, map(self._read_text_box, find_box_contents(child)))
            else:
                text += CHARACTERS_BY_TAG.get(str(tag), "")
        self._count_characters(len(text))
        return text, boxes

    def _read_text_box(self, content: Element) -> TextBox | None:
        """Return None for a box without text."""
        page_index, anchor_top, outer_width = self._page_index, self._paragraph_top, self._box_width
        frame = locate_text_box(content, self._page, self._page.text_area.top + anchor_top - PAGE_MARGIN)
        self._box_width = frame.width
        nodes = self.read_container(content, self._text_box_defaults)
        text_height = self._paragraph_top - anchor_top
        self._page_index, self._paragraph_top, self._box_width = page_index, anchor_top, outer_width
        self._last_box_page_index = page_index
        first_block = next(iterate_blocks(nodes), None)
        if first_block is None:
            return None
        top = page_index * self._page.bounds.height + frame.top
        top += measure_text_offset(content, frame.height - text_height)
        blank_height = max(first_block.baseline - anchor_top, 0)
        return TextBox(frame.left, top + blank_height, top + text_height, frame.width, nodes)

    def _estimate_height(self, line: PendingLine, paragraph: Formatting, mark: Element | None) -> float:
        """Return the height in points of `line` once wrapped. An empty one has its paragraph mark's size."""
        size = (line.formatting or self._styles.resolve_run(mark, paragraph)).size
        line_count = len(line.text) / CHARACTERS_PER_LINE
        if self._box_width:
            line_count = len(line.text) * size * CHARACTER_WIDTH_EM / max(self._box_width, size)
        return (math.ceil(line_count) or 1) * paragraph.get_line_height(size)

    def _read_paragraph(self, paragraph: Element, inherited: Formatting) -> list[Node]:
        self._count_characters(1)
        properties = find_child(paragraph, "pPr")
        paragraph_formatting = self._styles.resolve_paragraph(properties, inherited)
        if find_child(properties, "pageBreakBefore") is not None:
            self._start_page()
        self._paragraph_top += paragraph_formatting.space_before
        nodes: list[Node] = []
        lines = [PendingLine()]
        is_page_end = False
        for run in iterate_children(paragraph, W + "r"):
            if has_page_break(run):
                self._start_page()
                is_page_end = True
            text, boxes = self._read_run(run)
            nodes += boxes
            if text:
                self._append_text(
                    lines, text, self._styles.resolve_run(find_child(run, "rPr"), paragraph_formatting)
                )
        for index, line in enumerate(lines):
            if block := build_block(line, paragraph_formatting.is_list_item and index == 0):
                block.baseline = self._paragraph_top
                nodes.append(block)
        if lines[-1].text or not is_page_end:
            mark = find_child(properties, "rPr")
            self._paragraph_top += paragraph_formatting.space_after + sum(
                self._estimate_height(line, paragraph_formatting, mark) for line in lines
            )
        if (section := find_child(properties, "sectPr")) is not None and is_followed_by_new_page(section):
            self._start_page()
        return nodes

    def _append_text(self, lines: list[PendingLine], text: str, formatting: Formatting) -> None:
        if formatting.is_hidden and not text.isspace():
            self.hidden_texts.append(text)
            return
        for index, piece in enumerate(text.split("\n")):
            if index > 0:
                lines.append(PendingLine())
            line = lines[-1]
            line.text += piece
            if line.formatting is None and any(map(str.isalnum, piece)):
                line.formatting, line.page_index = formatting, self._page_index
