"""Groups a page's words into spans: words that share a baseline and have no wide gap between them."""

import re
from dataclasses import dataclass
from functools import cached_property
from itertools import islice, pairwise
from operator import itemgetter
from statistics import median

from gradlane.analysis.cv.reading.blocks import TextStyle
from gradlane.analysis.cv.reading.pdf.characters import CharacterReader, Word
from gradlane.analysis.cv.reading.pdf.fonts import Font

# PDFium reports a hyphen at the end of a line as one of these, and omits the line break.
LINE_END_HYPHENS = "\x02\ufffe"
# A bullet is a word of its own even with no space after it, because its size and colour can differ.
WORD_PATTERN = re.compile(rf"•(?=\w)|[^ \r\n\t\xa0{LINE_END_HYPHENS}]+[{LINE_END_HYPHENS}]?")
INNER_SPACE_PATTERN = re.compile(r" (?<=\w )(?=\w)")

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
# A word that averages less than this for each character can be smaller than the rest of its span.
MIN_CHARACTER_WIDTH_EM = 0.2
MIN_SIZE_CHANGE_RATIO = 1.15
SPACE_SAMPLE_COUNT = 20
# The mean word length, with its space, below which a span is letter-spaced.
MAX_LETTER_SPACED_WORD_LENGTH = 2.7
MIN_FRAGMENTED_LETTER_COUNT = 3


@dataclass(slots=True)
class Span:
    words: list[Word]
    y: float
    right: float
    font: Font
    style: TextStyle
    # Words that take too little room for the size of `style`.
    narrow_words: set[Word]


def has_ligature_ending(text: str) -> bool:
    return "fi " in text or "fl " in text or "ﬁ " in text or "ﬂ " in text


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

    @cached_property
    def _has_stored_spaces(self) -> bool:
        spaces = islice(INNER_SPACE_PATTERN.finditer(self.text, len(self.text) // 2), SPACE_SAMPLE_COUNT)
        indexes = list(map(re.Match.start, spaces))
        return self._characters.count_generated(indexes) < len(indexes) / 2

    def read_spans(self, start: int, end: int) -> list[Span]:
        words = self._characters.locate_words(WORD_PATTERN.finditer(self.text, start, end))
        spans = []
        index = 0
        while index < len(words):
            spans.append(self._read_span(words, index))
            index += len(spans[-1].words)
        return spans

    def _read_span(self, words: list[Word], first_index: int) -> Span:
        """Return the span that starts with `words[first_index]`."""
        start, end, previous_left, span_y = words[first_index]
        font, style = self._characters.get_style(start)
        size = style.size
        min_y, max_y = span_y - size * BASELINE_TOLERANCE_EM, span_y + size * BASELINE_TOLERANCE_EM
        min_width, typical_width = size * MIN_CHARACTER_WIDTH_EM, size * TYPICAL_CHARACTER_WIDTH_EM
        gap_allowance = size * TYPICAL_GAP_ALLOWANCE_EM
        narrow_words = set()
        index, word_count = first_index + 1, len(words)
        while index < word_count:
            previous_length = end - start
            start, end, left, y = words[index]
            advance = left - previous_left
            if not min_y < y < max_y or advance < 0.0:
                break
            if advance < previous_length * min_width:
                narrow_words.add(words[index - 1])
            elif advance > previous_length * typical_width + gap_allowance and self._is_cell_start(
                start, left, words[index - 1], size
            ):
                break
            previous_left = left
            index += 1
        start, end, left, _ = last_word = words[index - 1]
        right = max(self._characters.get_right(end - 1), left)
        if right - left < (end - start) * min_width:
            narrow_words.add(last_word)
        return Span(words[first_index:index], span_y, right, font, style, narrow_words)

    def _is_cell_start(self, start: int, left: float, previous: Word, size: float) -> bool:
        gap_em = (left - self._characters.get_right(previous[1] - 1)) / size
        # The second size takes two more queries, and matters only between the two limits.
        is_borderline = MIN_CELL_GAP_EM <= gap_em <= MAX_WORD_GAP_EM
        return is_cell_gap(gap_em, size, self._characters.get_size(start) if is_borderline else size)

    def join_words(self, span: Span) -> str:
        """Return the span's text without the spaces that letter spacing or kerning put inside words."""
        words, text = span.words, self.text
        if len(words) == 1:
            return text[words[0][0] : words[0][1]]
        pieces = [text[start:end] for start, end, _, _ in words]
        joined_text = " ".join(pieces)
        letter_count = len([piece for piece in pieces if len(piece) == 1 and piece.isalnum()])
        is_kerned = letter_count >= MIN_FRAGMENTED_LETTER_COUNT or (
            self._has_stored_spaces and self._characters.count_generated(map(itemgetter(1), words[:-1])) > 0
        )
        if not (is_kerned or has_ligature_ending(joined_text)):
            return joined_text

        is_letter_spaced = letter_count > 2 and len(joined_text) < len(words) * MAX_LETTER_SPACED_WORD_LENGTH
        gaps = [
            (second[2] - self._characters.get_right(first[1] - 1)) / span.style.size
            for first, second in pairwise(words)
        ]
        min_word_gap = MIN_WORD_GAP_EM + (median(gaps) if is_letter_spaced else 0)
        result = pieces[0]
        for word, gap, piece in zip(words, gaps, pieces[1:], strict=False):
            is_kerning = is_kerned and gap < MAX_KERNING_GAP_EM and self._characters.is_generated(word[1])
            result += piece if gap < min_word_gap or is_kerning else f" {piece}"
        return result
