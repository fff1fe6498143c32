"""Removes a cover letter that is attached before or after the CV."""

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.heading_vocabulary import match_heading
from gradlane.analysis.cv.reading.headings import MAX_HEADING_LENGTH
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.text import find_email

# The sign-off and the name under it.
SIGNATURE_BLOCK_COUNT = 2


def find_opening_index(blocks: list[TextBlock], openings: tuple[str, ...], start: int = 0) -> int | None:
    for index in range(start, len(blocks)):
        text = blocks[index].text
        if len(text) <= MAX_HEADING_LENGTH and text.lower().startswith(openings):
            return index
    return None


def has_history_heading(blocks: list[TextBlock]) -> bool:
    titles = (block.text for block in blocks if len(block.text) <= MAX_HEADING_LENGTH)
    return any({SectionName.EXPERIENCE, SectionName.EDUCATION} & set(match_heading(text)) for text in titles)


def precedes_cv_header(blocks: list[TextBlock], end: int, page_blocks: list[TextBlock]) -> bool:
    """Return whether the CV's only e-mail address follows the signature at `end` on the letter's page."""
    later_blocks = blocks[end + SIGNATURE_BLOCK_COUNT :]
    email_blocks = [block for block in later_blocks if find_email(block.text)]
    return bool(email_blocks) and email_blocks[-1] in page_blocks and has_history_heading(later_blocks)


def find_cover_letter(blocks: list[TextBlock]) -> list[TextBlock]:
    """Return the letter's blocks: whole pages where it has them, otherwise salutation to signature."""
    phrases = load_phrases()
    start = find_opening_index(blocks, phrases.salutations)
    if start is None:
        return []
    end = find_opening_index(blocks, phrases.sign_offs, start)
    page_indexes = range(blocks[start].page_index, blocks[end or start].page_index + 1)
    page_blocks = [block for block in blocks if block.page_index in page_indexes]
    if not has_history_heading(page_blocks) and not (end and precedes_cv_header(blocks, end, page_blocks)):
        return page_blocks
    return blocks[start : end + SIGNATURE_BLOCK_COUNT] if end else []
