"""Separates the text that a reader of the page can see from hidden text."""

from statistics import median

import pypdfium2

from gradlane.analysis.cv.reading.blocks import (
    MIN_VISIBLE_CONTRAST,
    MIN_VISIBLE_FONT_SIZE,
    WHITE_GRAY_LEVEL,
    TextBlock,
    exclude_blocks,
)
from gradlane.analysis.cv.reading.pdf.characters import UNPAINTED_GRAY_LEVEL
from gradlane.analysis.cv.reading.pdf.graphics import Graphic, read_graphics

MAX_LEGIBLE_GRAY_LEVEL = WHITE_GRAY_LEVEL - MIN_VISIBLE_CONTRAST
# In pixels. Coarser images blur the strokes of a short word into the background.
RENDER_SIZE = 300
# A graphic that covers more of the page may be a border or a white background picture.
MAX_PANEL_AREA_SHARE = 0.8
# In grey levels. Text on a shape is checked by rendering, which is slow, only if they are this close.
SAME_COLOR_TOLERANCE = 12
# In points. A highlight is as wide as its text, give or take rounding.
EDGE_TOLERANCE = 1
# A narrower shape is an icon.
MIN_PANEL_WIDTH = 16
MAX_HIGHLIGHT_HEIGHT = 24
# Icons and bullets are about square.
MIN_HIGHLIGHT_ASPECT_RATIO = 1.4


def is_faint(gray_level: int) -> bool:
    return gray_level > MAX_LEGIBLE_GRAY_LEVEL


def get_center(block: TextBlock) -> tuple[float, float]:
    return (block.left + block.right) / 2, block.style.size / 3 - block.baseline


def remove_blocks_on_panels(
    blocks: list[TextBlock], graphics: list[Graphic], page_area: float
) -> list[TextBlock]:
    """Return the blocks that lie on no dark shape or picture."""
    panels = [
        graphic
        for graphic in graphics
        if (graphic.gray_level is None or not is_faint(graphic.gray_level))
        and (graphic.right - graphic.left) * (graphic.top - graphic.bottom) < page_area * MAX_PANEL_AREA_SHARE
    ]

    def is_on_panel(x: float, y: float) -> bool:
        return any(panel.left < x < panel.right and panel.bottom < y < panel.top for panel in panels)

    return [block for block in blocks if not is_on_panel(*get_center(block))]


def has_similar_color(graphic: Graphic, gray_level: int) -> bool:
    return graphic.gray_level is not None and abs(graphic.gray_level - gray_level) < SAME_COLOR_TOLERANCE


def matches_background(gray_level: int, left: float, right: float, y: float, graphics: list[Graphic]) -> bool:
    """Return whether the topmost graphic behind the line from `left` to `right` has about `gray_level`."""
    for panel in reversed(graphics):
        if (
            panel.bottom < y < panel.top
            and panel.left - EDGE_TOLERANCE <= left
            and right <= panel.right + EDGE_TOLERANCE
        ):
            return has_similar_color(panel, gray_level)
    return False


def is_highlight(graphic: Graphic) -> bool:
    """Return whether `graphic` is a coloured shape one line high, which can hide a part of a line."""
    height = graphic.top - graphic.bottom
    return (
        height < MAX_HIGHLIGHT_HEIGHT
        and graphic.right - graphic.left > height * MIN_HIGHLIGHT_ASPECT_RATIO
        and not (graphic.gray_level is None or is_faint(graphic.gray_level))
    )


def find_low_contrast_blocks(blocks: list[TextBlock], graphics: list[Graphic]) -> list[TextBlock]:
    """Return the blocks that have about the same grey level as the topmost shape behind them."""
    panels = [graphic for graphic in graphics if graphic.right - graphic.left > MIN_PANEL_WIDTH]
    text_levels = {block.style.gray_level for block in blocks} if panels else ()
    similar_levels = {level for level in text_levels for panel in panels if has_similar_color(panel, level)}
    return [
        block
        for block in blocks
        if block.style.gray_level in similar_levels
        and matches_background(block.style.gray_level, block.left, block.right, get_center(block)[1], panels)
    ]


def is_overprinted(block: TextBlock, blocks: list[TextBlock]) -> bool:
    x, _ = get_center(block)
    return any(
        other.left < x < other.right and abs(other.baseline - block.baseline) < other.style.size / 2
        for other in blocks
    )


class PageImage:
    def __init__(self, page: pypdfium2.PdfPage) -> None:
        scale = RENDER_SIZE / max(page.get_size())
        self._bitmap = page.render(scale=scale, grayscale=True, draw_annots=False, may_draw_forms=False)
        self._converter = self._bitmap.get_posconv(page)
        self._pixels = bytes(self._bitmap.buffer)

    def read_gray_levels(self, block: TextBlock) -> list[int]:
        """Return the pixels along the middle of the block."""
        bitmap, (_, y) = self._bitmap, get_center(block)
        (first_column, row), (last_column, _) = (
            self._converter.to_bitmap(x, y) for x in (block.left, block.right)
        )
        offset = min(max(row, 0), bitmap.height - 1) * bitmap.stride
        columns = range(max(first_column + 1, 0), min(last_column, bitmap.width))
        return [self._pixels[offset + column * bitmap.n_channels] for column in columns] or [WHITE_GRAY_LEVEL]


def find_unseen_blocks(
    page: pypdfium2.PdfPage, doubtful: list[TextBlock], others: list[TextBlock]
) -> list[TextBlock]:
    """Return the blocks in `doubtful` that leave no mark on the rendered page.

    Unpainted text is visible when it lies over a drawing of the same words, as in a searchable scan.
    """
    image = PageImage(page)

    def is_unseen(block: TextBlock) -> bool:
        gray_levels = image.read_gray_levels(block)
        if is_overprinted(block, others):
            return True
        if block.style.gray_level == UNPAINTED_GRAY_LEVEL:
            return max(gray_levels) - min(gray_levels) < MIN_VISIBLE_CONTRAST
        return abs(median(gray_levels) - block.style.gray_level) < MIN_VISIBLE_CONTRAST

    return list(filter(is_unseen, doubtful))


def find_hidden_blocks(
    page: pypdfium2.PdfPage, blocks: list[TextBlock], graphics: list[Graphic]
) -> list[TextBlock]:
    """Return the blocks that are tiny, off the page, unpainted, or the colour of their background."""
    left, bottom, right, top = page.get_bbox()
    width = right - left
    min_x, max_x = left - width, right + width
    hidden, unpainted, white, others = [], [], [], []
    for block in blocks:
        size, _, _, gray_level = block.style
        is_on_page = (
            min_x < block.left < right and left < block.right < max_x and bottom <= -block.baseline <= top
        )
        if not is_on_page or size < MIN_VISIBLE_FONT_SIZE:
            hidden.append(block)
        elif gray_level <= MAX_LEGIBLE_GRAY_LEVEL:
            others.append(block)
        elif gray_level == UNPAINTED_GRAY_LEVEL:
            unpainted.append(block)
        else:
            white.append(block)
    # Each step is slower than the last, and sees only the blocks that are still unexplained.
    page_area = (right - left) * (top - bottom)
    if white:
        white = remove_blocks_on_panels(white, graphics, page_area)
    if white:
        white = remove_blocks_on_panels(white, read_graphics(page, is_exhaustive=True), page_area)
    low_contrast = find_low_contrast_blocks(others, graphics) if graphics else []
    if doubtful := white + unpainted + low_contrast:
        hidden += find_unseen_blocks(page, doubtful, exclude_blocks(others, low_contrast))
    return hidden
