"""Locates text boxes on the page and finds the colour behind them."""

import re
from typing import NamedTuple

from gradlane.analysis.cv.reading.blocks import WHITE_GRAY_LEVEL, is_photo_size
from gradlane.analysis.cv.reading.docx.markup import EMUS_PER_POINT, WP, A, Element, parse_number
from gradlane.analysis.cv.reading.docx.styles import parse_gray_level

# A4 with Word's default margin, in points. Only the relative order of boxes depends on these.
PAGE_WIDTH, PAGE_HEIGHT, PAGE_MARGIN = 595.0, 842.0, 54.0
VML_LENGTH_PATTERN = re.compile(r"(?P<name>margin-left|margin-top|width):(?P<value>-?[\d.]+)(?P<unit>pt|in)")
POINTS_PER_UNIT = {"pt": 1, "in": 72}
# A decorative rule or icon is too small to be the background of any text.
MIN_BACKDROP_SIDE = 14


class Frame(NamedTuple):
    left: float
    top: float
    width: float


def read_pair(parent: Element, tag: str, names: tuple[str, str] = ("x", "y")) -> tuple[float, float]:
    child = parent.find(tag)
    first, second = (0.0 if child is None else parse_number(child.get(name)) for name in names)
    return first / EMUS_PER_POINT, second / EMUS_PER_POINT


def read_extent(parent: Element, tag: str) -> tuple[float, float]:
    return read_pair(parent, tag, ("cx", "cy"))


def read_anchor_frame(anchor: Element, page_top: float, paragraph_top: float) -> Frame:
    width, _ = read_extent(anchor, WP + "extent")
    left, top = PAGE_MARGIN, paragraph_top
    if (horizontal := anchor.find(WP + "positionH")) is not None:
        margin = 0 if horizontal.get("relativeFrom") in ("page", "leftMargin") else PAGE_MARGIN
        aligned_lefts = {"right": PAGE_WIDTH - margin - width, "center": (PAGE_WIDTH - width) / 2}
        offset = parse_number(horizontal.findtext(WP + "posOffset")) / EMUS_PER_POINT
        left = aligned_lefts.get(horizontal.findtext(WP + "align") or "", margin + offset)
    if (vertical := anchor.find(WP + "positionV")) is not None:
        origins = {"page": page_top, "topMargin": page_top, "margin": page_top + PAGE_MARGIN}
        offset = parse_number(vertical.findtext(WP + "posOffset")) / EMUS_PER_POINT
        top = origins.get(vertical.get("relativeFrom") or "", paragraph_top) + offset
    return Frame(left, top, width)


def read_group_frame(content: Element) -> Frame | None:
    """Return the frame of a box within its outermost group, or None if it is in no group."""
    transforms = [
        transform
        for ancestor in content.iterancestors()
        if (transform := ancestor.find(f"*/{A}xfrm")) is not None
    ]
    groups = [transform for transform in transforms if transform.find(A + "chExt") is not None]
    if not groups:
        return None
    (left, top), (width, _) = read_pair(transforms[0], A + "off"), read_extent(transforms[0], A + "ext")
    for group in groups:
        (group_width, group_height), (child_width, child_height) = (
            read_extent(group, A + tag) for tag in ("ext", "chExt")
        )
        x_scale, y_scale = group_width / (child_width or 1), group_height / (child_height or 1)
        (group_left, group_top), (child_left, child_top) = (
            read_pair(group, A + tag) for tag in ("off", "chOff")
        )
        left, top = group_left + (left - child_left) * x_scale, group_top + (top - child_top) * y_scale
        width *= x_scale
    return Frame(left, top, width)


def read_vml_frame(content: Element, page_top: float, paragraph_top: float) -> Frame:
    style = ";".join(ancestor.get("style", "") for ancestor in content.iterancestors())
    lengths = {
        match["name"]: parse_number(match["value"]) * POINTS_PER_UNIT[match["unit"]]
        for match in VML_LENGTH_PATTERN.finditer(style)
    }
    left = 0 if "horizontal-relative:page" in style else PAGE_MARGIN
    top = page_top if "vertical-relative:page" in style else paragraph_top
    return Frame(
        left + lengths.get("margin-left", 0), top + lengths.get("margin-top", 0), lengths.get("width", 0)
    )


def locate_text_box(content: Element, page_index: int, paragraph_top: float) -> Frame:
    """Locate a w:txbxContent element, given the estimated top of its anchor paragraph on the page."""
    page_top = page_index * PAGE_HEIGHT
    anchor = next(content.iterancestors(WP + "anchor", WP + "inline"), None)
    if anchor is None:
        return read_vml_frame(content, page_top, page_top + paragraph_top)
    frame = read_anchor_frame(anchor, page_top, page_top + paragraph_top)
    inner = read_group_frame(content)
    return Frame(frame.left + inner.left, frame.top + inner.top, inner.width) if inner else frame


def has_backdrop(root: Element) -> bool:
    """Return whether a floating shape or picture could be the background of white text."""
    for anchor in root.iter(WP + "anchor"):
        if min(read_extent(anchor, WP + "extent")) < MIN_BACKDROP_SIDE:
            continue
        if anchor.get("behindDoc") == "1" or anchor.find(f".//{A}fillRef") is not None:
            return True
        for fill in anchor.iterfind(".//{*}spPr/" + A + "solidFill/*"):
            gray_level = parse_gray_level(fill.get("val"))
            if fill.get("val") not in ("bg1", "lt1") and (gray_level or 0) < WHITE_GRAY_LEVEL * 0.8:
                return True
    vml_fills = (shape.get("fillcolor") for shape in root.iterfind(".//{*}pict//*[@fillcolor]"))
    return any(fill and not fill.lower().startswith(("white", "#fff")) for fill in vml_fills)


def has_photo(root: Element) -> bool:
    return any(
        drawing.find(f".//{A}blip") is not None and is_photo_size(*read_extent(drawing, WP + "extent"))
        for drawing in root.iter(WP + "anchor", WP + "inline")
    )
