"""Splits a page's text into runs: words that share a baseline and have no wide gap between them."""

import re
from collections.abc import Iterator
from itertools import groupby, pairwise
from statistics import median
from typing import NamedTuple

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_FONT_SIZE, TextBlock
from gradlane.analysis.cv.reading.pdf.characters import ICON_FONT, CharacterReader
from gradlane.analysis.cv.reading.pdf.visibility import is_near_white
from gradlane.analysis.cv.reading.text import BULLET_PATTERN

# PDFium reports a hyphen at the end of a line as one of these, and omits the line break.
LINE_END_HYPHENS = "\x02\ufffe"
WORD_PATTERN = re.compile(rf"[^\s{LINE_END_HYPHENS}]+[{LINE_END_HYPHENS}]?")
SPLIT_WORD_PATTERN = re.compile(r"(?:f[fil]|[ﬀ-ﬄ]) [a-z]| [b-hj-zB-HJ-Z] [a-z]|^[A-Z] [A-Za-z]")

# Distances are in ems: multiples of the font size.
BASELINE_TOLERANCE_EM = 0.45
MAX_WORD_GAP_EM = 1.0
MIN_WORD_GAP_EM = 0.13
# A word's end is queried only when the next word starts later than these widths predict.
TYPICAL_CHARACTER_WIDTH_EM = 0.47
TYPICAL_GAP_ALLOWANCE_EM = 0.7
MIN_CHARACTER_WIDTH_EM = 0.15
# Colour is sampled on every nth word, and on all words only if the samples differ.
COLOR_SAMPLE_INTERVAL = 4
# The mean token length, with its space, below which a run is letter-spaced.
MAX_LETTER_SPACED_TOKEN_LENGTH = 2.7


class Word(NamedTuple):
    text: str
    start: int
    end: int
    left: float
    y: float


class Run(NamedTuple):
    block: TextBlock
    is_painted: bool


def group_words(text: str, characters: CharacterReader) -> Iterator[tuple[list[Word], float]]:
    """Yield each group of adjacent words with its font size."""
    words: list[Word] = []
    size = previous_left = previous_y = 0.0
    previous_length = previous_end = 0
    for match in WORD_PATTERN.finditer(text):
        start, end = match.span()
        left, y = characters.get_origin(start)
        advance = left - previous_left
        if not words or advance <= 0 or abs(y - previous_y) > size * BASELINE_TOLERANCE_EM:
            is_break = True
        elif advance > size * (previous_length * TYPICAL_CHARACTER_WIDTH_EM + TYPICAL_GAP_ALLOWANCE_EM):
            gap = left - characters.get_right(previous_end - 1)
            is_break = gap > size * MAX_WORD_GAP_EM or size < MIN_VISIBLE_FONT_SIZE
        else:
            is_break = False
        if is_break:
            if words:
                yield words, size
            words, size = [], characters.get_size(start)
        words.append(Word(match.group(), start, end, left, y))
        previous_left, previous_y, previous_length, previous_end = left, y, end - start, end
    if words:
        yield words, size


def join_words(words: list[Word], size: float, characters: CharacterReader) -> str:
    """Join `words`, leaving out the spaces that letter spacing or kerning put inside a word."""
    text = " ".join([word.text for word in words])
    is_letter_spaced = len(words) > 2 and len(text) < len(words) * MAX_LETTER_SPACED_TOKEN_LENGTH
    if len(words) == 1 or not (is_letter_spaced or SPLIT_WORD_PATTERN.search(text)):
        return text
    gaps = [second.left - characters.get_right(first.end - 1) for first, second in pairwise(words)]
    has_letter_gaps = is_letter_spaced and sum(word.text.isalpha() for word in words) > len(words) / 2
    min_word_gap = size * MIN_WORD_GAP_EM + (median(gaps) if has_letter_gaps else 0)
    return words[0].text + "".join(
        f" {word.text}" if gap > min_word_gap else word.text
        for gap, word in zip(gaps, words[1:], strict=True)
    )


def split_by_visibility(words: list[Word], size: float, characters: CharacterReader) -> list[list[Word]]:
    """Separate words that may be hidden from the visible words on the same line."""
    if len(words) == 1:
        return [words]

    def is_faint(word: Word) -> bool:
        gray_level = characters.get_gray_level(word.start)
        return gray_level is None or is_near_white(gray_level)

    character_width = (words[-1].left - words[-2].left) / (len(words[-2].text) + 1)
    has_tiny_ending = character_width < size * MIN_CHARACTER_WIDTH_EM
    if (
        not has_tiny_ending
        and len({is_faint(word) for word in words[::-COLOR_SAMPLE_INTERVAL] + words[:1]}) == 1
    ):
        return [words]
    groups = groupby(
        words, lambda word: is_faint(word) or characters.get_size(word.start) < MIN_VISIBLE_FONT_SIZE
    )
    return [list(group) for _, group in groups]


def build_runs(words: list[Word], characters: CharacterReader) -> Iterator[Run]:
    """Yield the run for `words`. A leading bullet or icon is a separate run, so it lends no style."""
    first = words[0]
    if len(words) > 1 and len(first.text) == 1 and BULLET_PATTERN.match(first.text):
        yield from build_runs(words[:1], characters)
        yield from build_runs(words[1:], characters)
        return
    gray_level = characters.get_gray_level(first.start)
    style = characters.get_style(first.start, gray_level or 0)
    if style.font == ICON_FONT and not BULLET_PATTERN.match(first.text):
        indexes = range(first.start + 1, first.end)
        start = next((index for index in indexes if characters.get_font(index)[0] != ICON_FONT), None)
        if start is not None:
            word = Word(first.text[start - first.start :], start, first.end, *characters.get_origin(start))
            yield from build_runs([word, *words[1:]], characters)
        elif len(words) > 1:
            yield from build_runs(words[1:], characters)
        return
    text = join_words(words, style.size, characters)
    if text[-1] in LINE_END_HYPHENS:
        text = f"{text[:-1]}-"
    right = max(characters.get_right(words[-1].end - 1), words[-1].left)
    block = TextBlock(text, style, left=first.left, right=right, baseline=-first.y)
    yield Run(block, is_painted=gray_level is not None and not characters.is_unpainted(first.start))


def read_runs(characters: CharacterReader) -> list[Run]:
    """Return the page's runs in content order. A baseline is the negated PDF y coordinate."""
    runs: list[Run] = []
    for words, size in group_words(characters.read_text(), characters):
        for group in split_by_visibility(words, size, characters):
            runs += build_runs(group, characters)
    return runs
