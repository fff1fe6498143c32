"""What a PDF font is used for, and how wide its characters are."""

import ctypes
from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple

import pypdfium2.raw as pdfium

from gradlane.analysis.cv.reading.phrases import load_phrases

FONT_NAME_BUFFER_SIZE = 128


class FontRole(Enum):
    TEXT = auto()
    BULLET = auto()
    ICON = auto()


class CharacterWidths(dict[str, float]):
    """The advance width of each character in ems, queried on first use."""

    def __init__(self, font_handle: pdfium.FPDF_FONT) -> None:
        self._font_handle = font_handle
        self._width = ctypes.c_float()

    def __missing__(self, character: str) -> float:
        pdfium.FPDFFont_GetGlyphWidth(self._font_handle, ord(character), 1.0, self._width)
        width = self[character] = self._width.value
        return width


class Font(NamedTuple):
    name: str
    is_bold: bool
    role: FontRole
    widths: CharacterWidths


# By the address of the font's handle, so an entry is valid only while a page that uses the font is open.
FontCache = dict[bytes, Font]


@lru_cache(maxsize=256)
def classify_font(name: str) -> tuple[bool, FontRole]:
    """Return whether the font is bold, and its role."""
    phrases = load_phrases()
    if any(marker in name for marker in phrases.icon_font_markers):
        return False, FontRole.ICON
    if any(marker in name for marker in phrases.bullet_font_markers):
        return False, FontRole.BULLET
    return any(marker in name for marker in phrases.bold_font_markers), FontRole.TEXT


def read_font(font_handle: pdfium.FPDF_FONT) -> Font:
    buffer = ctypes.create_string_buffer(FONT_NAME_BUFFER_SIZE)
    pdfium.FPDFFont_GetBaseFontName(font_handle, buffer, FONT_NAME_BUFFER_SIZE)
    # An embedded subset has a prefix such as "ABCDEF+".
    name = buffer.value.decode("latin-1").lower().rpartition("+")[2]
    return Font(name, *classify_font(name), CharacterWidths(font_handle))
