"""Separates the text that a reader of the page can see from hidden text."""

from statistics import median

import pypdfium2

from gradlane.analysis.cv.reading.blocks import (
    MIN_VISIBLE_CONTRAST,
    MIN_VISIBLE_FONT_SIZE,
    WHITE_GRAY_LEVEL,
    TextBlock,
)

# The background needs only a coarse image: about one pixel for each character.
BACKGROUND_IMAGE_WIDTH = 150


def is_near_white(gray_level: int) -> bool:
    return gray_level > WHITE_GRAY_LEVEL - MIN_VISIBLE_CONTRAST


def find_white_on_white(page: pypdfium2.PdfPage, blocks: list[TextBlock]) -> list[TextBlock]:
    """Return the blocks whose background matches them.

    Rendering accounts for shapes, gradients, images and clipping alike.
    """
    scale = BACKGROUND_IMAGE_WIDTH / max(page.get_size())
    bitmap = page.render(scale=scale, grayscale=True, draw_annots=False, may_draw_forms=False)
    converter = bitmap.get_posconv(page)
    pixels = bytes(bitmap.buffer)

    def get_gray_level(x: float, y: float) -> int:
        column, row = converter.to_bitmap(x, y)
        column, row = min(max(column, 0), bitmap.width - 1), min(max(row, 0), bitmap.height - 1)
        return pixels[row * bitmap.stride + column * bitmap.n_channels]

    def has_matching_background(block: TextBlock) -> bool:
        y = block.style.size / 3 - block.baseline
        samples = [get_gray_level(block.left + (block.right - block.left) * step / 4, y) for step in range(5)]
        return abs(median(samples) - block.style.gray_level) < MIN_VISIBLE_CONTRAST

    return [block for block in blocks if has_matching_background(block)]


def find_hidden_blocks(page: pypdfium2.PdfPage, blocks: list[TextBlock]) -> list[TextBlock]:
    """Return the blocks that are tiny, off the page, or white on a white background."""
    left, bottom, right, top = page.get_bbox()
    hidden_blocks, white_blocks = [], []
    for block in blocks:
        is_on_page = block.right > left and block.left < right and bottom <= -block.baseline <= top
        if not is_on_page or block.style.size < MIN_VISIBLE_FONT_SIZE:
            hidden_blocks.append(block)
        elif is_near_white(block.style.gray_level):
            white_blocks.append(block)
    return hidden_blocks + find_white_on_white(page, white_blocks) if white_blocks else hidden_blocks
