"""Turns a page's spans into styled runs, without their icons."""

import re

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_FONT_SIZE, TextBlock, TextStyle
from gradlane.analysis.cv.reading.pdf.characters import CharacterReader, Word
from gradlane.analysis.cv.reading.pdf.fonts import FontRole
from gradlane.analysis.cv.reading.pdf.glyphs import restore_glyphs
from gradlane.analysis.cv.reading.pdf.graphics import Graphic
from gradlane.analysis.cv.reading.pdf.hidden_words import HiddenWordSplitter
from gradlane.analysis.cv.reading.pdf.plain_lines import LINE_PATTERN, read_plain_line
from gradlane.analysis.cv.reading.pdf.words import Span, WordReader
from gradlane.analysis.cv.reading.text import BULLET_PATTERN, NON_TEXT_PATTERN

# A glyph or two, or an icon's name.
ICON_TEXT_PATTERN = re.compile(r"\S{1,2}|[a-z_-]+|\W+")


class RunReader:
    """A run's baseline is the negated PDF y coordinate, so that it grows downwards."""

    def __init__(self, characters: CharacterReader, graphics: list[Graphic]) -> None:
        self._characters = characters
        self._words = WordReader(self._characters)
        self._text = self._words.text
        self._splitter = HiddenWordSplitter(characters, graphics)
        self._runs: list[TextBlock] = []

    def read_runs(self) -> list[TextBlock]:
        unread_index = 0
        for line in LINE_PATTERN.finditer(self._text):
            run = read_plain_line(self._characters, line)
            if run and not self._splitter.is_partly_covered(*line.span()):
                self._add_range(unread_index, line.start() if run.is_bullet else line.start("text"))
                self._runs.append(run)
                unread_index = line.end()
        self._add_range(unread_index, len(self._text))
        return self._runs

    def _add_range(self, start: int, end: int) -> None:
        if not self._text[start:end].isspace():
            for span in self._words.read_spans(start, end):
                self._add_runs(span)

    def _add_words(self, words: list[Word], parent: Span) -> None:
        if words:
            font, style = self._characters.get_style(words[0][0])
            right = max(self._characters.get_right(words[-1][1] - 1), words[-1][2])
            narrow_words = parent.narrow_words.intersection(words)
            self._add_runs(Span(words, parent.y, right, font, style, narrow_words))

    def _add_runs(self, span: Span) -> None:
        """A leading bullet is a separate run, so that it lends the text neither its style nor its edge."""
        words, font, text = span.words, span.font, self._text
        start, end, left, _ = words[0]
        is_glyph = end - start == 1 and not text[start].isdigit()
        is_bullet = is_glyph and font.role is not FontRole.ICON
        if is_bullet and (font.role is FontRole.BULLET or BULLET_PATTERN.match(text, start, end + 2)):
            # CV builders draw a bullet as a shape and mark it with a tiny glyph.
            size = span.style.size
            style = TextStyle(max(size, MIN_VISIBLE_FONT_SIZE), False, font.name, 0)
            self._runs.append(TextBlock("•", style, left=left, right=left + size / 2, baseline=-span.y))
            self._add_words(words[1:], span)
            return
        may_be_icon = font.role is not FontRole.TEXT or (is_glyph and NON_TEXT_PATTERN.match(text, start))
        if may_be_icon and (stripped_words := self._strip_icon(words[0])) != words[:1]:
            self._add_words(stripped_words + words[1:], span)
        elif len(words) > 1 and (groups := self._splitter.split_span(span) or self._split_at_icon(words)):
            for group in groups:
                self._add_words(group, span)
        else:
            text = restore_glyphs(self._words.join_words(span))
            self._runs.append(TextBlock(text, span.style, left=left, right=span.right, baseline=-span.y))

    def _split_at_icon(self, words: list[Word]) -> list[list[Word]] | None:
        """A row of contact details has an icon before each item. Return None for any other row."""
        if "@" not in self._text[words[0][0] : words[-1][1]]:
            return None
        index = next((index for index, word in enumerate(words) if self._strip_icon(word) != [word]), 0)
        return [words[:index], words[index:]] if index else None

    def _strip_icon(self, word: Word) -> list[Word]:
        """Return the word without its leading icon glyphs, which map to arbitrary characters."""
        start, end, _, _ = word
        for index in range(start, end):
            is_text_font = self._characters.get_font(index).role is FontRole.TEXT
            if is_text_font and not NON_TEXT_PATTERN.match(self._text, index, index + (end - start == 1)):
                return [word if index == start else (index, end, *self._characters.get_origin(index))]
        # An icon can carry replacement text that holds the whole contact detail.
        return [] if ICON_TEXT_PATTERN.fullmatch(self._text, start, end) else [word]
