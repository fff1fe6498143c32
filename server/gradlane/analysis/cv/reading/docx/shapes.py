"""Locates text boxes on the page and finds the colour behind them."""

import re
from collections import defaultdict
from typing import NamedTuple

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_CONTRAST, WHITE_GRAY_LEVEL, is_photo_size
from gradlane.analysis.cv.reading.docx.markup import EMUS_PER_POINT, WP, A, Element, V, W, parse_number
from gradlane.analysis.cv.reading.docx.styles import parse_gray_level

# A4 with Word's default margin, in points. Only the relative order of boxes depends on these.
PAGE_WIDTH, PAGE_HEIGHT, PAGE_MARGIN = 595.0, 842.0, 54.0
VML_LENGTH_PATTERN = re.compile(
    r"(?:^|;|margin-)(?P<name>left|top|width|height):(?P<value>-?[\d.]+)(?P<unit>pt|in|cm|mm|)"
)
POINTS_PER_UNIT = {"": 1, "pt": 1, "in": 72, "cm": 28.35, "mm": 2.835}
# A decorative rule or icon is too small to be the background of any text.
MIN_BACKDROP_SIDE = 14


Pair = tuple[float, float]


class Frame(NamedTuple):
    left: float
    top: float
    width: float


def read_pair(parent: Element, tag: str, names: tuple[str, str] = ("x", "y")) -> Pair:
    child = parent.find(tag)
    first, second = (0.0 if child is None else parse_number(child.get(name)) for name in names)
    return first / EMUS_PER_POINT, second / EMUS_PER_POINT


def read_extent(parent: Element, tag: str) -> Pair:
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


def map_to_parent(frame: Frame, origin: Pair, size: Pair, group: Frame, group_height: float) -> Frame:
    """Convert `frame` from a group's inner coordinates, which have `origin` and `size`, to its parent's."""
    x_scale, y_scale = group.width / (size[0] or 1), group_height / (size[1] or 1)
    return Frame(
        group.left + (frame.left - origin[0]) * x_scale,
        group.top + (frame.top - origin[1]) * y_scale,
        frame.width * x_scale,
    )


def read_group_frame(content: Element) -> Frame | None:
    """Return the frame of a box within its group or drawing canvas, or None if it is in neither."""
    frame, is_grouped = Frame(0, 0, 0), False
    for ancestor in content.iterancestors("{*}wsp", "{*}grpSp", "{*}wgp"):
        transform = ancestor.find(f"*/{A}xfrm")
        if transform is None:
            continue
        width, height = read_extent(transform, A + "ext")
        bounds = Frame(*read_pair(transform, A + "off"), width)
        is_grouped = transform.find(A + "chExt") is not None
        origin, size = read_pair(transform, A + "chOff"), read_extent(transform, A + "chExt")
        frame = map_to_parent(frame, origin, size, bounds, height) if is_grouped else bounds
    is_on_canvas = next(content.iterancestors("{*}wpc"), None) is not None
    return frame if is_grouped or is_on_canvas else None


def read_vml_lengths(shape: Element) -> defaultdict[str, float]:
    """Return the lengths in a VML style: in points, or without a unit in the parent group's coordinates."""
    lengths = defaultdict[str, float](float)
    for match in VML_LENGTH_PATTERN.finditer(shape.get("style", "")):
        lengths[match["name"]] += parse_number(match["value"]) * POINTS_PER_UNIT[match["unit"]]
    return lengths


def read_vml_pair(group: Element, attribute: str) -> Pair:
    first, _, second = group.get(attribute, "").partition(",")
    return parse_number(first), parse_number(second)


def read_vml_frame(content: Element, page_top: float, paragraph_top: float) -> Frame:
    frame, style = Frame(0, 0, 0), ""
    for shape in content.iterancestors(V + "*"):
        lengths, style = read_vml_lengths(shape), shape.get("style", "")
        bounds = Frame(lengths["left"], lengths["top"], lengths["width"])
        if shape.tag == V + "group":
            origin, size = read_vml_pair(shape, "coordorigin"), read_vml_pair(shape, "coordsize")
            frame = map_to_parent(frame, origin, size, bounds, lengths["height"])
        else:
            frame = bounds
    left = 0 if "horizontal-relative:page" in style else PAGE_MARGIN
    top = page_top + PAGE_MARGIN if "vertical-relative:margin" in style else paragraph_top
    return Frame(
        left + frame.left, (page_top if "vertical-relative:page" in style else top) + frame.top, frame.width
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


def has_backdrop(root: Element, *, includes_text_boxes: bool) -> bool:
    """Return whether a floating shape or picture could be the background of white text."""
    for anchor in root.iter(WP + "anchor"):
        is_text_box = len(anchor.findall(".//{*}spPr")) == 1 and anchor.find(f".//{W}t") is not None
        if min(read_extent(anchor, WP + "extent")) < MIN_BACKDROP_SIDE or (
            is_text_box and not includes_text_boxes
        ):
            continue
        if anchor.get("behindDoc") == "1" or anchor.find(f".//{A}fillRef") is not None:
            return True
        for fill in anchor.iterfind(".//{*}spPr/" + A + "solidFill/*"):
            gray_level = parse_gray_level(fill.get("val"))
            if (
                fill.get("val") not in ("bg1", "lt1")
                and (gray_level or 0) < WHITE_GRAY_LEVEL - MIN_VISIBLE_CONTRAST
            ):
                return True
    vml_fills = (shape.get("fillcolor") for shape in root.iterfind(".//{*}pict//*[@fillcolor]"))
    return any(fill and not fill.lower().startswith(("white", "#fff")) for fill in vml_fills)


def has_photo(root: Element) -> bool:
    return any(
        drawing.find(f".//{A}blip") is not None and is_photo_size(*read_extent(drawing, WP + "extent"))
        for drawing in root.iter(WP + "anchor", WP + "inline")
    )
