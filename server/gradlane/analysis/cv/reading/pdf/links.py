"""Reads the targets of a page's link annotations."""

import ctypes
from collections.abc import Iterator

import pypdfium2
import pypdfium2.raw as pdfium

MAX_URI_BYTES = 2048


def read_link_targets(pdf: pypdfium2.PdfDocument, page: pypdfium2.PdfPage) -> Iterator[str]:
    position, link = ctypes.c_int(0), pdfium.FPDF_LINK()
    buffer = ctypes.create_string_buffer(MAX_URI_BYTES)
    while pdfium.FPDFLink_Enumerate(page.raw, position, link):
        action = pdfium.FPDFLink_GetAction(link)
        length = pdfium.FPDFAction_GetURIPath(pdf.raw, action, buffer, MAX_URI_BYTES) if action else 0
        if 0 < length <= MAX_URI_BYTES:
            yield buffer.value.decode(errors="replace")
