"""Groups a page's words into spans: words that share a baseline and have no wide gap between them."""

import re
from collections.abc import Iterator
from itertools import islice, pairwise
from statistics import median
from typing import NamedTuple

from gradlane.analysis.cv.reading.pdf.characters import CharacterReader

# PDFium reports a hyphen at the end of a line as one of these, and omits the line break.
LINE_END_HYPHENS = "\x02\ufffe"
# A bullet is a word of its own even with no space after it, because its size and colour can differ.
WORD_PATTERN = re.compile(rf"•(?=\w)|[^ \r\n\t\xa0{LINE_END_HYPHENS}]+[{LINE_END_HYPHENS}]?")
INNER_SPACE_PATTERN = re.compile(r"(?<=\w) (?=\w)")

# Distances are in ems: multiples of the font size.
BASELINE_TOLERANCE_EM = 0.45
MAX_WORD_GAP_EM = 1.0
MIN_WORD_GAP_EM = 0.12
MIN_CELL_GAP_EM = 0.6
# In a file that stores its spaces, a narrower gap without one is only loose kerning.
MAX_KERNING_GAP_EM = 0.18
# A word's end is queried only when the next word starts later than these widths predict.
TYPICAL_CHARACTER_WIDTH_EM = 0.48
TYPICAL_GAP_ALLOWANCE_EM = 0.8
MIN_SIZE_CHANGE_RATIO = 1.15
SPACE_SAMPLE_COUNT = 40
# The mean word length, with its space, below which a span is letter-spaced.
MAX_LETTER_SPACED_WORD_LENGTH = 2.7
MIN_FRAGMENTED_LETTER_COUNT = 3
LIGATURE_ENDINGS = ("fi ", "fl ", "ﬁ ", "ﬂ ")

# The word's start index, end index and left edge. A plain tuple is several times faster to build.
Word = tuple[int, int, float]


class Span(NamedTuple):
    words: list[Word]
    y: float
    size: float


def is_cell_gap(gap_em: float, first_size: float, second_size: float) -> bool:
    """A change of size, as from a heading to the text beside it, makes a narrower gap significant."""
    if gap_em < MIN_CELL_GAP_EM:
        return False
    return (
        gap_em > MAX_WORD_GAP_EM
        or max(first_size, second_size) > min(first_size, second_size) * MIN_SIZE_CHANGE_RATIO
    )


class WordReader:
    def __init__(self, characters: CharacterReader) -> None:
        self._characters = characters
        self.text = characters.read_text()
        spaces = islice(INNER_SPACE_PATTERN.finditer(self.text, len(self.text) // 2), SPACE_SAMPLE_COUNT)
        samples = [characters.is_generated(space.start()) for space in spaces]
        self._has_stored_spaces = sum(samples) < len(samples) / 2

    def read_spans(self) -> Iterator[Span]:
        characters = self._characters
        get_origin = characters.get_origin
        words: list[Word] = []
        size = span_y = tolerance = previous_left = expected_left = 0.0
        for match in WORD_PATTERN.finditer(self.text):
            start, end = match.span()
            left, y = get_origin(start)
            if (
                not -tolerance < y - span_y < tolerance
                or left < previous_left
                or (left > expected_left and self._is_cell_start(start, left, words[-1], size))
            ):
                if words:
                    yield Span(words, span_y, size)
                words, span_y, size = [], y, characters.get_size(start)
                tolerance = size * BASELINE_TOLERANCE_EM
            words.append((start, end, left))
            previous_left = left
            expected_left = left + size * (
                (end - start) * TYPICAL_CHARACTER_WIDTH_EM + TYPICAL_GAP_ALLOWANCE_EM
            )
        if words:
            yield Span(words, span_y, size)

    def _is_cell_start(self, start: int, left: float, previous: Word, size: float) -> bool:
        gap_em = (left - self._characters.get_right(previous[1] - 1)) / size
        return gap_em >= MIN_CELL_GAP_EM and is_cell_gap(gap_em, size, self._characters.get_size(start))

    def join_words(self, span: Span) -> str:
        """Return the span's text without the spaces that letter spacing or kerning put inside words."""
        words, text = span.words, self.text
        if len(words) == 1:
            return text[words[0][0] : words[0][1]]
        pieces = [text[start:end] for start, end, _ in words]
        joined_text = " ".join(pieces)
        letter_count = len([start for start, end, _ in words if end - start == 1 and text[start].isalnum()])
        is_letter_spaced = letter_count > 2 and len(joined_text) < len(words) * MAX_LETTER_SPACED_WORD_LENGTH
        is_kerned = letter_count >= MIN_FRAGMENTED_LETTER_COUNT or (
            self._has_stored_spaces
            and any(map(self._characters.is_generated, [word[1] for word in words[:-1]]))
        )
        if not (is_kerned or any(map(joined_text.__contains__, LIGATURE_ENDINGS))):
            return joined_text

        gaps = [
            (second[2] - self._characters.get_right(first[1] - 1)) / span.size
            for first, second in pairwise(words)
        ]
        min_word_gap = MIN_WORD_GAP_EM + (median(gaps) if is_letter_spaced else 0)
        result = pieces[0]
        for word, gap, piece in zip(words, gaps, pieces[1:], strict=False):
            is_kerning = is_kerned and gap < MAX_KERNING_GAP_EM and self._characters.is_generated(word[1])
            result += piece if gap < min_word_gap or is_kerning else f" {piece}"
        return result
