"""Removes page numbers and repeated page headers and footers."""

from gradlane.analysis.cv.reading.blocks import TextBlock, exclude_blocks
from gradlane.analysis.cv.reading.heading_vocabulary import extract_letters, match_heading
from gradlane.analysis.cv.reading.text import PAGE_NUMBER_PATTERN

# Headers and footers lie within this many points of the page's first or last baseline.
MARGIN_DEPTH = 26
POSITION_TOLERANCE = 3
MIN_RUNNING_TITLE_LENGTH = 6


def find_header_zone(page: list[TextBlock]) -> list[TextBlock]:
    limit = page[0].baseline + MARGIN_DEPTH
    return [block for block in page if block.baseline < limit]


def find_footer_zone(page: list[TextBlock]) -> list[TextBlock]:
    limit = page[-1].baseline - MARGIN_DEPTH
    return [block for block in page if block.baseline > limit]


def find_page_number_row(page: list[TextBlock]) -> list[TextBlock]:
    """Return the last row if it holds a page number and stands apart from the body."""
    row = [block for block in page if page[-1].baseline - block.baseline < POSITION_TOLERANCE]
    is_isolated = len(row) < len(page) and page[-1].baseline - page[-len(row) - 1].baseline > MARGIN_DEPTH / 2
    return row if is_isolated and any(PAGE_NUMBER_PATTERN.search(block.text) for block in row) else []


def find_repeats(blocks: list[TextBlock]) -> list[TextBlock]:
    """Return the blocks whose words appear at the same height on another page."""
    groups: dict[tuple[str, int], list[TextBlock]] = {}
    for block in blocks:
        if not block.is_bullet and (letters := extract_letters(block.text)):
            groups.setdefault((letters, round(block.baseline / POSITION_TOLERANCE)), []).append(block)
    return [
        block
        for group in groups.values()
        if group[0].page_index != group[-1].page_index and not match_heading(group[0].text)
        for block in group
    ]


def find_running_headers(pages: list[list[TextBlock]]) -> list[TextBlock]:
    """Return the headers of later pages. The first page's header stays, since it holds the name."""
    title = extract_letters(max(pages[0], key=lambda block: block.style.size).text)
    first_zone, *later_zones = map(find_header_zone, pages)
    later_blocks = [block for zone in later_zones for block in zone]
    return exclude_blocks(find_repeats(first_zone + later_blocks), first_zone) + [
        block
        for block in later_blocks
        if PAGE_NUMBER_PATTERN.search(block.text)
        or (len(title) >= MIN_RUNNING_TITLE_LENGTH and title in extract_letters(block.text))
    ]


def split_margins(pages: list[list[TextBlock]]) -> tuple[list[list[TextBlock]], list[TextBlock]]:
    """Return the pages without their headers and footers, and the first page's footer."""
    removed = {block for page in pages for block in find_page_number_row(page)}
    if len(pages) > 1:
        removed.update(find_repeats([block for page in pages for block in find_footer_zone(page)]))
        removed.update(find_running_headers(pages))
    body_pages = filter(None, (exclude_blocks(page, removed) for page in pages))
    return list(body_pages), [block for block in pages[0] if block in removed]
