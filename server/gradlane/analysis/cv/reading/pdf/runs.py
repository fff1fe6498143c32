"""Turns a page's spans into styled runs, without their icons."""

import re
from itertools import groupby

import pypdfium2

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_FONT_SIZE, TextBlock, TextStyle
from gradlane.analysis.cv.reading.pdf.characters import CharacterReader, Font, FontRole
from gradlane.analysis.cv.reading.pdf.glyphs import restore_glyphs
from gradlane.analysis.cv.reading.pdf.visibility import UNPAINTED_GRAY_LEVEL, is_faint
from gradlane.analysis.cv.reading.pdf.words import Span, Word, WordReader
from gradlane.analysis.cv.reading.text import BULLET_PATTERN, NON_TEXT_PATTERN

# Words that average less than this for each character are smaller than the start of their span.
MIN_CHARACTER_WIDTH_EM = 0.15
# Colour is sampled on every nth word, and on all words only if the samples differ.
COLOR_SAMPLE_INTERVAL = 4
# A glyph or two, or an icon's name.
ICON_TEXT_PATTERN = re.compile(r"\S{1,2}|[a-z_-]+|\W+")


class RunReader:
    """A run's baseline is the negated PDF y coordinate, so that it grows downwards."""

    def __init__(self, text_page: pypdfium2.PdfTextPage) -> None:
        self._characters = CharacterReader(text_page)
        self._words = WordReader(self._characters)
        self._text = self._words.text
        self._runs: list[TextBlock] = []

    def read_runs(self) -> list[TextBlock]:
        for span in self._words.read_spans():
            gray_level = self._characters.get_gray_level(span.words[0][0])
            if len(span.words) == 1 or self._is_uniform(span, gray_level):
                self._add_runs(span, gray_level)
                continue
            for _, words in groupby(span.words, self._may_be_hidden):
                self._add_words(list(words), span.y)
        return self._runs

    def _is_uniform(self, span: Span, gray_level: int | None) -> bool:
        """Return False if hidden words could share this span with visible ones."""
        characters, words = self._characters, span.words
        (previous_start, _, previous_left), (start, _, left) = words[-2:]
        has_tiny_ending = left - previous_left < (start - previous_start) * span.size * MIN_CHARACTER_WIDTH_EM
        if has_tiny_ending or characters.is_unpainted(start):
            return False
        for start, _, _ in words[:0:-COLOR_SAMPLE_INTERVAL]:
            sample = characters.get_gray_level(start)
            if sample != gray_level and is_faint(sample) != is_faint(gray_level):
                return False
        return True

    def _may_be_hidden(self, word: Word) -> bool:
        characters, start = self._characters, word[0]
        return (
            is_faint(characters.get_gray_level(start))
            or characters.get_size(start) < MIN_VISIBLE_FONT_SIZE
            or characters.is_unpainted(start)
        )

    def _add_words(self, words: list[Word], y: float) -> None:
        if words:
            start = words[0][0]
            self._add_runs(
                Span(words, y, self._characters.get_size(start)), self._characters.get_gray_level(start)
            )

    def _strip_icon(self, word: Word) -> list[Word]:
        """Return the word without its leading icon glyphs, which map to arbitrary characters."""
        start, end, _ = word
        for index in range(start, end):
            is_text_font = self._characters.get_font(index).role is FontRole.TEXT
            if is_text_font and not NON_TEXT_PATTERN.match(self._text, index, index + (end - start == 1)):
                return [word if index == start else (index, end, self._characters.get_origin(index)[0])]
        # An icon can carry replacement text that holds the whole contact detail.
        return [] if ICON_TEXT_PATTERN.fullmatch(self._text, start, end) else [word]

    def _add_runs(self, span: Span, gray_level: int | None) -> None:
        """A leading bullet is a separate run, so that it lends the text neither its style nor its edge."""
        characters, words = self._characters, span.words
        start, end, left = words[0]
        font = characters.get_font(start)
        is_glyph = end - start == 1 and not self._text[start].isdigit()
        is_bullet = is_glyph and font.role is not FontRole.ICON
        if is_bullet and (font.role is FontRole.BULLET or BULLET_PATTERN.match(self._text, start, end + 2)):
            # CV builders draw a bullet as a shape and mark it with a tiny glyph.
            style = TextStyle(max(span.size, MIN_VISIBLE_FONT_SIZE), False, font.name, 0)
            self._runs.append(TextBlock("•", style, left=left, right=left + span.size / 2, baseline=-span.y))
            self._add_words(words[1:], span.y)
            return
        may_be_icon = font.role is not FontRole.TEXT or (
            is_glyph and NON_TEXT_PATTERN.match(self._text, start)
        )
        if may_be_icon and (stripped_words := self._strip_icon(words[0])) != words[:1]:
            self._add_words(stripped_words + words[1:], span.y)
            return
        if len(words) > 1 and "@" in self._text[start : words[-1][1]]:
            # A row of contact details has an icon before each item.
            icon_index = next(
                (index for index, word in enumerate(words) if self._strip_icon(word) != [word]), 0
            )
            if icon_index:
                self._add_runs(span._replace(words=words[:icon_index]), gray_level)
                self._add_words(words[icon_index:], span.y)
                return

        self._runs.append(self._build_run(span, font, gray_level))

    def _build_run(self, span: Span, font: Font, gray_level: int | None) -> TextBlock:
        (start, _, left), (_, end, last_left) = span.words[0], span.words[-1]
        # Chromium draws synthetic bold as outlines, under a transparent copy of the text.
        is_bold = font.is_bold or gray_level is None
        if gray_level is None or self._characters.is_unpainted(start):
            gray_level = UNPAINTED_GRAY_LEVEL
        return TextBlock(
            restore_glyphs(self._words.join_words(span)),
            TextStyle(span.size, is_bold, font.name, gray_level),
            left=left,
            right=max(self._characters.get_right(end - 1), last_left),
            baseline=-span.y,
        )
