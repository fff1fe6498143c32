"""Removes page numbers and repeated page headers and footers."""

import re

from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.heading_vocabulary import extract_letters, match_heading

# Headers and footers lie within this many points of the page's first or last baseline.
MARGIN_DEPTH = 26
POSITION_TOLERANCE = 3
PAGE_NUMBER_PATTERN = re.compile(
    r"(?:^|(?<=[\s|–—-]))(?P<labelled>page \d+(?: ?(?:of|/) ?\d+)?|\d{1,2} ?(?:of|/) ?\d{1,2})$|^(?P<bare>\W*\d{1,2}\W*)$",
    re.IGNORECASE,
)


def find_margin_blocks(page: list[TextBlock]) -> list[TextBlock]:
    top, bottom = page[0].baseline, page[-1].baseline
    return [block for block in page if not top + MARGIN_DEPTH < block.baseline < bottom - MARGIN_DEPTH]


def find_footer_row(page: list[TextBlock]) -> list[TextBlock]:
    """Return the last row if it holds a page number and stands apart from the body."""
    row = [block for block in page if page[-1].baseline - block.baseline < POSITION_TOLERANCE]
    is_isolated = len(row) < len(page) and page[-1].baseline - page[-len(row) - 1].baseline > MARGIN_DEPTH / 2
    return row if is_isolated and any(PAGE_NUMBER_PATTERN.search(block.text) for block in row) else []


def split_margins(pages: list[list[TextBlock]]) -> tuple[list[list[TextBlock]], list[TextBlock]]:
    """Return the pages without headers and footers, and the first page's removed blocks.

    A header that repeats from the top of the first page stays there, since it holds the name.
    """
    removed_ids = {id(block) for page in pages for block in find_footer_row(page)}
    first_blocks: dict[str, TextBlock] = {}
    title_letters = extract_letters(max(pages[0], key=lambda block: block.style.size).text)
    for page_index, page in enumerate(pages if len(pages) > 1 else ()):
        for block in find_margin_blocks(page):
            letters = extract_letters(block.text)
            first = first_blocks.setdefault(letters, block)
            is_top = block.baseline - page[0].baseline < MARGIN_DEPTH
            is_repeat = first.page_index != block.page_index and (
                abs(first.baseline - block.baseline) < POSITION_TOLERANCE
            )
            is_running_title = (
                page_index > 0 and is_top and len(title_letters) > 5 and title_letters in letters
            )
            if block.is_bullet or match_heading(block.text):
                continue
            if is_repeat and letters:
                removed_ids.add(id(block))
                if not is_top or first.page_index != pages[0][0].page_index:
                    removed_ids.add(id(first))
            elif is_running_title or (is_top and page_index > 0 and PAGE_NUMBER_PATTERN.search(block.text)):
                removed_ids.add(id(block))
    kept_pages = [[block for block in page if id(block) not in removed_ids] for page in pages]
    return [page for page in kept_pages if page], [block for block in pages[0] if id(block) in removed_ids]
