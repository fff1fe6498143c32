"""Reads what a PDF page holds besides text: link targets and a photograph."""

import ctypes
from collections.abc import Iterator

import pypdfium2
import pypdfium2.raw as pdfium

from gradlane.analysis.cv.reading.blocks import is_photo_size

MAX_URI_BYTES = 2048
# A photograph is painted near the start or the end of the page, and a page can have an object per glyph.
PHOTO_SEARCH_OBJECT_COUNT = 60


def read_link_targets(document: pypdfium2.PdfDocument, page: pypdfium2.PdfPage) -> Iterator[str]:
    position, link = ctypes.c_int(0), pdfium.FPDF_LINK()
    buffer = ctypes.create_string_buffer(MAX_URI_BYTES)
    while pdfium.FPDFLink_Enumerate(page, position, ctypes.byref(link)):
        action = pdfium.FPDFLink_GetAction(link)
        if (
            action
            and 0 < pdfium.FPDFAction_GetURIPath(document, action, buffer, MAX_URI_BYTES) <= MAX_URI_BYTES
        ):
            yield buffer.value.decode(errors="replace")


def has_photo(page: pypdfium2.PdfPage) -> bool:
    handle = page.raw
    indexes = range(pdfium.FPDFPage_CountObjects(handle))
    for index in {*indexes[:PHOTO_SEARCH_OBJECT_COUNT], *indexes[-PHOTO_SEARCH_OBJECT_COUNT:]}:
        page_object = pdfium.FPDFPage_GetObject(handle, index)
        if pdfium.FPDFPageObj_GetType(page_object) == pdfium.FPDF_PAGEOBJ_IMAGE:
            left, bottom, right, top = pypdfium2.PdfObject(page_object, page=page).get_bounds()
            if is_photo_size(right - left, top - bottom):
                return True
    return False
