"""Namespaces and small helpers for WordprocessingML."""

import re

from lxml.etree import _Element

Element = _Element

W = "{http://schemas.openxmlformats.org/wordprocessingml/2006/main}"
WP = "{http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing}"
A = "{http://schemas.openxmlformats.org/drawingml/2006/main}"
MC = "{http://schemas.openxmlformats.org/markup-compatibility/2006}"
R = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}"
V = "{urn:schemas-microsoft-com:vml}"

TWIPS_PER_POINT = 20
EMUS_PER_POINT = 12_700
DECIMAL_PATTERN = re.compile(r"-?\d{1,12}(?:\.\d*)?|-?\.\d+")


def find_child(parent: Element | None, tag: str) -> Element | None:
    """Return the first child with a WordprocessingML `tag`. `Element.find` would parse it as a path."""
    return None if parent is None else next(parent.iterchildren(W + tag), None)


def get_child_value(parent: Element | None, tag: str, attribute: str = "val") -> str | None:
    child = find_child(parent, tag)
    return None if child is None else child.get(W + attribute)


def parse_number(value: str | None, default: float = 0.0) -> float:
    """Parse a decimal attribute. Word ignores a malformed value, and so does this."""
    return float(value) if value and DECIMAL_PATTERN.fullmatch(value) else default
