"""Per-character queries on a PDFium text page.

Each query is a foreign call, and these calls dominate reading time, so output buffers are reused
and callers query only the ends of words.
"""

import ctypes
import math
from functools import lru_cache

import pypdfium2
import pypdfium2.raw as pdfium

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_FONT_SIZE, TextStyle, calculate_gray_level
from gradlane.analysis.cv.reading.phrases import load_phrases

FONT_NAME_BUFFER_SIZE = 128
ICON_FONT = "icon"
MIN_VISIBLE_ALPHA = 20
# Lower-case letters and capitals average this share of the font size in height.
GLYPH_HEIGHT_RATIO = 0.7


@lru_cache(maxsize=256)
def classify_font(font_name: bytes) -> tuple[str, bool]:
    """Return the font's name without its subset prefix, or ICON_FONT, and whether it is bold."""
    name = font_name.decode("latin-1").lower().rpartition("+")[2]
    phrases = load_phrases()
    if any(marker in name for marker in phrases.icon_font_markers):
        return ICON_FONT, False
    return name, any(marker in name for marker in phrases.bold_font_markers)


class CharacterReader:
    def __init__(self, text_page: pypdfium2.PdfTextPage) -> None:
        self._text_page = text_page
        self._handle = text_page.raw
        self._x, self._y = ctypes.c_double(), ctypes.c_double()
        self._origin_pointers = ctypes.byref(self._x), ctypes.byref(self._y)
        self._channels = [ctypes.c_uint() for _ in "rgba"]
        self._channel_pointers = [ctypes.byref(channel) for channel in self._channels]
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
        code_points = (pdfium.FPDFText_GetUnicode(self._handle, index) for index in range(character_count))
        return "".join(chr(code_point) if code_point <= 0x10FFFF else "\0" for code_point in code_points)

    def get_origin(self, index: int) -> tuple[float, float]:
        pdfium.FPDFText_GetCharOrigin(self._handle, index, *self._origin_pointers)
        return self._x.value, self._y.value

    def get_right(self, index: int) -> float:
        pdfium.FPDFText_GetLooseCharBox(self._handle, index, self._box)
        right: float = self._box.right
        return right

    def get_gray_level(self, index: int) -> int | None:
        """Return the fill colour's grey level, or None if the fill is transparent."""
        pdfium.FPDFText_GetFillColor(self._handle, index, *self._channel_pointers)
        red, green, blue, alpha = self._channels
        if alpha.value < MIN_VISIBLE_ALPHA:
            return None
        return calculate_gray_level(red.value, green.value, blue.value)

    def get_font(self, index: int) -> tuple[str, bool]:
        self._font_name.value = b""
        pdfium.FPDFText_GetFontInfo(self._handle, index, self._font_name, FONT_NAME_BUFFER_SIZE, None)
        return classify_font(self._font_name.value)

    def get_size(self, index: int) -> float:
        pdfium.FPDFText_GetMatrix(self._handle, index, self._matrix)
        scale = math.hypot(self._matrix.c, self._matrix.d)
        size: float = abs(pdfium.FPDFText_GetFontSize(self._handle, index)) * scale
        if size < MIN_VISIBLE_FONT_SIZE:
            # A Type 3 font can carry its scale in its glyphs and report a nominal size.
            _, bottom, _, top = self._text_page.get_charbox(index)
            size = max(size, round((top - bottom) / GLYPH_HEIGHT_RATIO))
        return round(size, 1)

    def get_style(self, index: int, gray_level: int) -> TextStyle:
        font, is_bold = self.get_font(index)
        return TextStyle(self.get_size(index), is_bold, font, gray_level)

    def is_unpainted(self, index: int) -> bool:
        text_object = pdfium.FPDFText_GetTextObject(self._handle, index)
        return bool(pdfium.FPDFTextObj_GetTextRenderMode(text_object) == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE)
