"""Separates the words that could be hidden from the visible words of the same line."""

from itertools import groupby

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_FONT_SIZE
from gradlane.analysis.cv.reading.pdf.characters import UNPAINTED_GRAY_LEVEL, CharacterReader, Word
from gradlane.analysis.cv.reading.pdf.graphics import Graphic
from gradlane.analysis.cv.reading.pdf.visibility import (
    has_similar_color,
    is_faint,
    is_highlight,
    matches_background,
)
from gradlane.analysis.cv.reading.pdf.words import Span

# A span with more text objects comes from a browser, which writes one for every few glyphs.
MAX_SAMPLED_OBJECT_COUNT = 8


class HiddenWordSplitter:
    def __init__(self, characters: CharacterReader, graphics: list[Graphic]) -> None:
        self._characters = characters
        self._graphics = graphics
        indexes = map(self._find_covered_index, filter(is_highlight, graphics))
        self._covered_indexes = [index for index in indexes if index is not None]

    def _find_covered_index(self, highlight: Graphic) -> int | None:
        """Return the index of the character at the centre of `highlight`, if both have the same colour."""
        x, y = (highlight.left + highlight.right) / 2, (highlight.bottom + highlight.top) / 2
        index = self._characters.find_index(x, y)
        if index is None:
            return None
        _, style = self._characters.get_style(index)
        return index if has_similar_color(highlight, style.gray_level) else None

    def is_partly_covered(self, start: int, end: int) -> bool:
        """Return whether some characters in the range lie on a highlight of their own colour."""
        return bool(self._covered_indexes) and any(start <= index < end for index in self._covered_indexes)

    def split_span(self, span: Span) -> list[list[Word]] | None:
        """Return the words in groups that are equally visible, or None if there is only one group."""
        if self._is_uniform(span):
            return None
        groups = [list(group) for _, group in groupby(span.words, self._classify_visibility)]
        return groups if len(groups) > 1 else None

    def _is_uniform(self, span: Span) -> bool:
        """Rule out hidden words from a few samples, which is much faster than classifying every word."""
        characters, words, style = self._characters, span.words, span.style
        start, end = words[0][0], words[-1][1]
        if self.is_partly_covered(start, end):
            return False
        samples = list(span.narrow_words)
        object_count = characters.count_objects(start, end)
        if object_count > MAX_SAMPLED_OBJECT_COUNT:
            # Browsers never use the invisible rendering mode, but an editor can append words in it.
            if characters.is_unpainted(words[-1][0]):
                return False
            samples += characters.select_word_per_color(words)[1:]
        elif object_count > 1:
            samples += characters.select_word_per_object(words)[1:]
        for word in samples:
            _, sample = characters.get_style(word[0])
            if min(sample.size, style.size) < MIN_VISIBLE_FONT_SIZE or (
                sample.gray_level != style.gray_level
                and self._classify_visibility(word) != self._classify_visibility(words[0])
            ):
                return False
        return True

    def _classify_visibility(self, word: Word) -> tuple[bool, ...]:
        """Return whether the word is tiny, unpainted, faint, and the colour of the shape behind it."""
        start, _, left, y = word
        _, (size, _, _, gray_level) = self._characters.get_style(start)
        return (
            size < MIN_VISIBLE_FONT_SIZE,
            gray_level == UNPAINTED_GRAY_LEVEL,
            is_faint(gray_level),
            matches_background(gray_level, left, left, y + size / 3, self._graphics),
        )
