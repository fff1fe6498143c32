"""Per-character queries on a PDFium text page.

Each query is a foreign call, and these calls dominate reading time. Output buffers are therefore
reused, and the queries that are made for every word take all the words at once.
"""

import ctypes
import math
import re
import sys
from collections.abc import Hashable, Iterable
from itertools import repeat

import pypdfium2
import pypdfium2.raw as pdfium

from gradlane.analysis.cv.reading.blocks import (
    MIN_VISIBLE_FONT_SIZE,
    WHITE_GRAY_LEVEL,
    TextStyle,
    calculate_gray_level,
)
from gradlane.analysis.cv.reading.pdf.fonts import Font, FontCache, read_font

# A damaged file can report an infinite or undefined size.
MAX_FONT_SIZE = 1000.0
MIN_VISIBLE_ALPHA = 20
# In points. It exceeds a space, so a point between two words finds one of them.
HIT_TOLERANCE = 6.0
# Lower-case letters and capitals average this share of the font size in height.
GLYPH_HEIGHT_RATIO = 0.7
# Stands for the colour of text that is transparent or has the invisible rendering mode.
UNPAINTED_GRAY_LEVEL = WHITE_GRAY_LEVEL + 1

# The start index, the end index, and the x and y of the origin. A plain tuple is the fastest to build.
Word = tuple[int, int, float, float]


def round_size(size: float) -> float:
    return round(size, 1) if size < MAX_FONT_SIZE else MAX_FONT_SIZE


class ColorBuffer:
    """The four output parameters of PDFium's colour queries."""

    def __init__(self) -> None:
        self.rgba = (ctypes.c_uint * 4)()
        offsets = range(0, ctypes.sizeof(self.rgba), ctypes.sizeof(ctypes.c_uint))
        self.channels = tuple(ctypes.c_uint.from_buffer(self.rgba, offset) for offset in offsets)

    def get_gray_level(self) -> int | None:
        """Return None if the colour is transparent."""
        red, green, blue, alpha = self.rgba[:]
        return None if alpha < MIN_VISIBLE_ALPHA else calculate_gray_level(red, green, blue)


class CharacterReader:
    def __init__(self, text_page: pypdfium2.PdfTextPage, fonts: FontCache) -> None:
        self._text_page = text_page
        # ctypes accepts a structure for a pointer parameter, and checks its type faster than a pointer's.
        self._handle = text_page.raw.contents
        self._x, self._y = ctypes.c_double(), ctypes.c_double()
        self._color = ColorBuffer()
        self._box = pdfium.FS_RECTF()
        self._matrix = pdfium.FS_MATRIX()
        self._fonts_by_address = fonts
        self._styles: dict[Hashable, tuple[Font, TextStyle]] = {}

    def read_text(self) -> str:
        """Return the page's text with one character for each PDFium character index."""
        character_count = self._text_page.count_chars()
        text: str = self._text_page.get_text_range(errors="replace")
        if len(text) == character_count:
            return text
        # The bulk call omits unmapped glyphs and merges surrogate pairs, which shifts the indexes.
        code_points = map(pdfium.FPDFText_GetUnicode, repeat(self._handle), range(character_count))
        return "".join(
            [chr(code_point) if code_point <= sys.maxunicode else "\0" for code_point in code_points]
        )

    def locate_words(self, matches: Iterable[re.Match[str]]) -> list[Word]:
        get_origin, handle, x, y = pdfium.FPDFText_GetCharOrigin, self._handle, self._x, self._y
        words = []
        for match in matches:
            start, end = match.span()
            get_origin(handle, start, x, y)
            words.append((start, end, x.value, y.value))
        return words

    def get_origin(self, index: int) -> tuple[float, float]:
        x, y = self._x, self._y
        pdfium.FPDFText_GetCharOrigin(self._handle, index, x, y)
        return x.value, y.value

    def find_index(self, x: float, y: float) -> int | None:
        index: int = pdfium.FPDFText_GetCharIndexAtPos(self._handle, x, y, HIT_TOLERANCE, HIT_TOLERANCE)
        return index if index >= 0 else None

    def get_right(self, index: int) -> float:
        pdfium.FPDFText_GetLooseCharBox(self._handle, index, self._box)
        right: float = self._box.right
        return right

    def get_style(self, index: int) -> tuple[Font, TextStyle]:
        """A page has few styles, so each is built once from PDFium's raw values."""
        handle, matrix = self._handle, self._matrix
        text_object = pdfium.FPDFText_GetTextObject(handle, index)
        font_handle = pdfium.FPDFTextObj_GetFont(text_object)
        render_mode = pdfium.FPDFTextObj_GetTextRenderMode(text_object)
        pdfium.FPDFText_GetFillColor(handle, index, *self._color.channels)
        pdfium.FPDFText_GetMatrix(handle, index, matrix)
        font_size = pdfium.FPDFText_GetFontSize(handle, index)
        key = bytes(font_handle), render_mode, bytes(self._color.rgba), font_size, matrix.c, matrix.d
        if key in self._styles:
            return self._styles[key]

        font, gray_level = self._get_font(font_handle), self._color.get_gray_level()
        # Chromium draws synthetic bold as outlines, under a transparent copy of the text.
        is_bold = font.is_bold or gray_level is None
        if gray_level is None or render_mode == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE:
            gray_level = UNPAINTED_GRAY_LEVEL
        size = abs(font_size) * math.hypot(matrix.c, matrix.d)
        if size < MIN_VISIBLE_FONT_SIZE:
            return font, TextStyle(self.get_size(index), is_bold, font.name, gray_level)
        self._styles[key] = font, TextStyle(round_size(size), is_bold, font.name, gray_level)
        return self._styles[key]

    def get_font(self, index: int) -> Font:
        return self._get_font(pdfium.FPDFTextObj_GetFont(pdfium.FPDFText_GetTextObject(self._handle, index)))

    def _get_font(self, font_handle: pdfium.FPDF_FONT) -> Font:
        address = bytes(font_handle)
        if address not in self._fonts_by_address:
            self._fonts_by_address[address] = read_font(font_handle)
        return self._fonts_by_address[address]

    def get_size(self, index: int) -> float:
        matrix = self._matrix
        pdfium.FPDFText_GetMatrix(self._handle, index, matrix)
        size: float = abs(pdfium.FPDFText_GetFontSize(self._handle, index)) * math.hypot(matrix.c, matrix.d)
        if size < MIN_VISIBLE_FONT_SIZE:
            # A Type 3 font can carry its scale in its glyphs and report a nominal size.
            _, bottom, _, top = self._text_page.get_charbox(index)
            size = max(size, round((top - bottom) / GLYPH_HEIGHT_RATIO), 0.1)
        return round_size(size)

    def is_generated(self, index: int) -> bool:
        """Return whether PDFium inferred this space from a gap, rather than reading it from the file."""
        return bool(pdfium.FPDFText_IsGenerated(self._handle, index) == 1)

    def count_generated(self, indexes: Iterable[int]) -> int:
        return list(map(pdfium.FPDFText_IsGenerated, repeat(self._handle), indexes)).count(1)

    def is_unpainted(self, index: int) -> bool:
        text_object = pdfium.FPDFText_GetTextObject(self._handle, index)
        return bool(pdfium.FPDFTextObj_GetTextRenderMode(text_object) == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE)

    def count_objects(self, start: int, end: int) -> int:
        """Count the text objects in a range. Each has one font, size, colour and rendering mode."""
        object_count: int = pdfium.FPDFText_CountRects(self._handle, start, end - start)
        return object_count

    def select_word_per_color(self, words: list[Word]) -> list[Word]:
        get_color, handle, rgba = pdfium.FPDFText_GetFillColor, self._handle, self._color.rgba
        red, green, blue, alpha = self._color.channels
        words_by_color = {}
        for word in words:
            get_color(handle, word[0], red, green, blue, alpha)
            words_by_color[bytes(rgba)] = word
        return list(words_by_color.values())

    def select_word_per_object(self, words: list[Word]) -> list[Word]:
        get_object, handle = pdfium.FPDFText_GetTextObject, self._handle
        return list({bytes(get_object(handle, word[0])): word for word in words}.values())
