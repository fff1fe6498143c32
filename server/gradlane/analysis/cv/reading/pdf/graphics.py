"""Finds the large pictures and filled shapes on a page."""

import ctypes
from collections.abc import Sequence
from itertools import repeat
from typing import NamedTuple

import pypdfium2
import pypdfium2.raw as pdfium

from gradlane.analysis.cv.reading.pdf.characters import ColorBuffer

# Browsers write an object for every few glyphs, so only the ends of such a long list are read.
# They paint backgrounds and photographs first or last.
MAX_SCANNED_OBJECT_COUNT = 150
LEADING_OBJECT_COUNT = 40
TRAILING_OBJECT_COUNT = 10
# Smaller shapes are rules, bullets and icons.
MIN_GRAPHIC_SIDE = 8
GRAPHIC_TYPES = frozenset({pdfium.FPDF_PAGEOBJ_PATH, pdfium.FPDF_PAGEOBJ_IMAGE, pdfium.FPDF_PAGEOBJ_SHADING})


class Graphic(NamedTuple):
    """In PDF coordinates. `gray_level` is None for a picture or a gradient."""

    left: float
    bottom: float
    right: float
    top: float
    gray_level: int | None


def read_graphics(page: pypdfium2.PdfPage, *, is_exhaustive: bool = False) -> list[Graphic]:
    """Return the graphics in painting order."""
    handle = page.raw.contents
    indexes: Sequence[int] = range(pdfium.FPDFPage_CountObjects(handle))
    if len(indexes) > MAX_SCANNED_OBJECT_COUNT and not is_exhaustive:
        indexes = [*indexes[:LEADING_OBJECT_COUNT], *indexes[-TRAILING_OBJECT_COUNT:]]
    bounds = [ctypes.c_float() for _ in range(4)]
    color, fill_mode, is_stroked = ColorBuffer(), ctypes.c_int(), ctypes.c_int()
    graphics = []
    for page_object in map(pdfium.FPDFPage_GetObject, repeat(handle), indexes):
        object_type = pdfium.FPDFPageObj_GetType(page_object)
        if object_type not in GRAPHIC_TYPES:
            continue
        pdfium.FPDFPageObj_GetBounds(page_object, *bounds)
        left, bottom, right, top = bounds[0].value, bounds[1].value, bounds[2].value, bounds[3].value
        if min(right - left, top - bottom) < MIN_GRAPHIC_SIDE:
            continue
        if object_type != pdfium.FPDF_PAGEOBJ_PATH:
            graphics.append(Graphic(left, bottom, right, top, None))
            continue
        pdfium.FPDFPath_GetDrawMode(page_object, fill_mode, is_stroked)
        pdfium.FPDFPageObj_GetFillColor(page_object, *color.channels)
        if (
            fill_mode.value != pdfium.FPDF_FILLMODE_NONE
            and (gray_level := color.get_gray_level()) is not None
        ):
            graphics.append(Graphic(left, bottom, right, top, gray_level))
    return graphics
