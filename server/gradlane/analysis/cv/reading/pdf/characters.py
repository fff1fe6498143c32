"""Per-character queries on a PDFium text page.

Each query is a foreign call, and these calls dominate reading time, so output buffers are reused
and callers query only the ends of words.
"""

import ctypes
import math
import sys
from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple

import pypdfium2
import pypdfium2.raw as pdfium

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_FONT_SIZE, calculate_gray_level
from gradlane.analysis.cv.reading.phrases import load_phrases

FONT_NAME_BUFFER_SIZE = 128
# A damaged file can report an infinite or undefined size.
MAX_FONT_SIZE = 1000.0
MIN_VISIBLE_ALPHA = 20
# Lower-case letters and capitals average this share of the font size in height.
GLYPH_HEIGHT_RATIO = 0.7


class FontRole(Enum):
    TEXT = auto()
    BULLET = auto()
    ICON = auto()


class Font(NamedTuple):
    name: str
    is_bold: bool
    role: FontRole


@lru_cache(maxsize=256)
def classify_font(font_name: bytes) -> Font:
    name = font_name.decode("latin-1").lower().rpartition("+")[2]
    phrases = load_phrases()
    if any(marker in name for marker in phrases.icon_font_markers):
        return Font(name, False, FontRole.ICON)
    if any(marker in name for marker in phrases.bullet_font_markers):
        return Font(name, False, FontRole.BULLET)
    return Font(name, any(marker in name for marker in phrases.bold_font_markers), FontRole.TEXT)


class ColorBuffer:
    """The four output parameters of PDFium's colour queries."""

    def __init__(self) -> None:
        self.channels = tuple(ctypes.c_uint() for _ in "rgba")

    def get_gray_level(self) -> int | None:
        """Return None if the colour is transparent."""
        red, green, blue, alpha = self.channels
        if alpha.value < MIN_VISIBLE_ALPHA:
            return None
        return calculate_gray_level(red.value, green.value, blue.value)


class CharacterReader:
    def __init__(self, text_page: pypdfium2.PdfTextPage) -> None:
        self._text_page = text_page
        self._handle = text_page.raw
        self._x, self._y = ctypes.c_double(), ctypes.c_double()
        self._color = ColorBuffer()
        self._box = pdfium.FS_RECTF()
        self._matrix = pdfium.FS_MATRIX()
        self._font_name = ctypes.create_string_buffer(FONT_NAME_BUFFER_SIZE)

    def read_text(self) -> str:
        """Return the page's text with one character for each PDFium character index."""
        character_count = self._text_page.count_chars()
        text: str = self._text_page.get_text_range(errors="replace")
        if len(text) == character_count:
            return text
        # The bulk call omits unmapped glyphs and merges surrogate pairs, which shifts the indexes.
        handle = self._handle
        code_points = [pdfium.FPDFText_GetUnicode(handle, index) for index in range(character_count)]
        return "".join(
            [chr(code_point) if code_point <= sys.maxunicode else "\0" for code_point in code_points]
        )

    def get_origin(self, index: int) -> tuple[float, float]:
        x, y = self._x, self._y
        pdfium.FPDFText_GetCharOrigin(self._handle, index, x, y)
        return x.value, y.value

    def get_right(self, index: int) -> float:
        pdfium.FPDFText_GetLooseCharBox(self._handle, index, self._box)
        right: float = self._box.right
        return right

    def get_gray_level(self, index: int) -> int | None:
        pdfium.FPDFText_GetFillColor(self._handle, index, *self._color.channels)
        return self._color.get_gray_level()

    def get_font(self, index: int) -> Font:
        length = pdfium.FPDFText_GetFontInfo(
            self._handle, index, self._font_name, FONT_NAME_BUFFER_SIZE, None
        )
        return classify_font(self._font_name.value if 0 < length <= FONT_NAME_BUFFER_SIZE else b"")

    def get_size(self, index: int) -> float:
        matrix = self._matrix
        pdfium.FPDFText_GetMatrix(self._handle, index, matrix)
        size: float = abs(pdfium.FPDFText_GetFontSize(self._handle, index)) * math.hypot(matrix.c, matrix.d)
        if size < MIN_VISIBLE_FONT_SIZE:
            # A Type 3 font can carry its scale in its glyphs and report a nominal size.
            _, bottom, _, top = self._text_page.get_charbox(index)
            size = max(size, round((top - bottom) / GLYPH_HEIGHT_RATIO), 0.1)
        return round(size, 1) if size < MAX_FONT_SIZE else MAX_FONT_SIZE

    def is_generated(self, index: int) -> bool:
        """Return whether PDFium inferred this space from a gap, rather than reading it from the file."""
        return bool(pdfium.FPDFText_IsGenerated(self._handle, index) == 1)

    def is_unpainted(self, index: int) -> bool:
        text_object = pdfium.FPDFText_GetTextObject(self._handle, index)
        return bool(pdfium.FPDFTextObj_GetTextRenderMode(text_object) == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE)
