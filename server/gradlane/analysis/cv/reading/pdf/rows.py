"""Groups runs into rows, and repairs text that the PDF stored in pieces."""

from operator import attrgetter

from gradlane.analysis.cv.reading.blocks import TextBlock, exclude_blocks
from gradlane.analysis.cv.reading.continuations import starts_in_lowercase
from gradlane.analysis.cv.reading.heading_vocabulary import has_heading_opening, is_wrapped_heading
from gradlane.analysis.cv.reading.headings import find_body_style
from gradlane.analysis.cv.reading.pdf.words import (
    BASELINE_TOLERANCE_EM,
    MAX_WORD_GAP_EM,
    MIN_WORD_GAP_EM,
    is_cell_gap,
)
from gradlane.analysis.cv.reading.text import clean_text, split_bullet

MAX_BULLET_GAP_EM = 3.5
MAX_HEADING_LEADING_EM = 1.7
MAX_HEADING_PIECE_LENGTH = 32
# Blocks from other columns can lie between a heading's two lines.
HEADING_PIECE_LOOKAHEAD = 3


def group_rows(blocks: list[TextBlock]) -> list[list[TextBlock]]:
    """Return the rows from top to bottom, each from left to right."""
    rows: list[list[TextBlock]] = []
    for block in sorted(blocks, key=attrgetter("baseline")):
        if rows and block.baseline - rows[-1][0].baseline <= block.style.size * BASELINE_TOLERANCE_EM:
            rows[-1].append(block)
        else:
            rows.append([block])
    for row in rows:
        if len(row) > 1:
            row.sort(key=attrgetter("left"))
    return rows


def merge_row(row: list[TextBlock]) -> list[TextBlock]:
    """Merge touching runs, drop overprinted copies, and turn bullet glyphs into `is_bullet`."""
    blocks: list[TextBlock] = []
    bullet: TextBlock | None = None
    for run in row:
        previous = blocks[-1] if blocks else None
        if previous:
            gap_em = (run.left - previous.right) / min(run.style.size, previous.style.size)
            if gap_em < -MAX_WORD_GAP_EM and run.text == previous.text:
                continue
            if (
                gap_em > -MAX_WORD_GAP_EM
                and not (bullet or run.is_bullet)
                and not is_cell_gap(gap_em, previous.style.size, run.style.size)
            ):
                separator = " " if gap_em > MIN_WORD_GAP_EM else ""
                previous.text = clean_text(previous.text + separator + run.text)
                previous.right = run.right
                continue
        is_bullet, text = split_bullet(run.text)
        if not text:
            bullet = run if is_bullet else None
            continue
        follows_bullet = bullet is not None and run.left - bullet.right < run.style.size * MAX_BULLET_GAP_EM
        run.text, run.is_bullet, bullet = text, run.is_bullet or is_bullet or follows_bullet, None
        blocks.append(run)
    return blocks


def remove_hidden_runs(runs: list[TextBlock], hidden_runs: list[TextBlock]) -> list[TextBlock]:
    """Join the parts of a sentence around hidden words, since their gap would read as two cells."""
    if not hidden_runs:
        return runs
    hidden = set(hidden_runs)
    visible_runs: list[TextBlock] = []
    follows_hidden_run = False
    for run in runs:
        if run not in hidden:
            previous = visible_runs[-1] if follows_hidden_run and visible_runs else None
            if previous and previous.baseline == run.baseline and starts_in_lowercase(run.text):
                previous.text, previous.right = f"{previous.text} {run.text}", run.right
            else:
                visible_runs.append(run)
        follows_hidden_run = run in hidden
    return visible_runs


def merge_runs(runs: list[TextBlock], page_index: int) -> list[TextBlock]:
    blocks = [block for row in group_rows(runs) for block in merge_row(row)]
    for block in blocks:
        block.page_index = page_index
    return blocks


def is_next_heading_piece(first: TextBlock, second: TextBlock) -> bool:
    size = first.style.size
    if abs(second.baseline - first.baseline) <= size * BASELINE_TOLERANCE_EM:
        return 0 < second.left - first.right < 2 * size * MAX_WORD_GAP_EM
    return second.left < first.right and first.left < second.right


def merge_wrapped_headings(blocks: list[TextBlock]) -> list[TextBlock]:
    """Join a heading that wraps in a narrow column, such as "Work" above "Experience"."""
    body_style = find_body_style(blocks)
    pieces = [
        block
        for block in blocks
        if len(block.text) <= MAX_HEADING_PIECE_LENGTH
        and (block.style != body_style or (block.text[0].isupper() and block.text.count(" ") < 2))
    ]
    merged_pieces: set[TextBlock] = set()
    for index in reversed(range(len(pieces))):
        first = pieces[index]
        if not has_heading_opening(first.text):
            continue
        for second in pieces[index + 1 : index + 1 + HEADING_PIECE_LOOKAHEAD]:
            if (
                second.style.size == first.style.size
                and second.baseline - first.baseline < first.style.size * MAX_HEADING_LEADING_EM
                and second.text.isupper() == first.text.isupper()
                and second.style.is_bold == first.style.is_bold
                and second not in merged_pieces
                and not first.text.endswith(":")
                and is_next_heading_piece(first, second)
                and is_wrapped_heading(first.text, second.text)
            ):
                first.text = f"{first.text.removesuffix('-')} {second.text}"
                first.left, first.right = min(first.left, second.left), max(first.right, second.right)
                merged_pieces.add(second)
                break
    return exclude_blocks(blocks, merged_pieces)
