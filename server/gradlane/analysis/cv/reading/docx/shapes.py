"""Locates text boxes on the page and finds the colour behind them."""

import re
from collections import defaultdict
from typing import NamedTuple

from gradlane.analysis.cv.reading.blocks import MIN_VISIBLE_CONTRAST, WHITE_GRAY_LEVEL, is_photo_size
from gradlane.analysis.cv.reading.docx.markup import (
    EMUS_PER_POINT,
    TWIPS_PER_POINT,
    WP,
    A,
    Element,
    V,
    W,
    parse_number,
)
from gradlane.analysis.cv.reading.docx.styles import parse_gray_level

# In points: A4, with a margin between Word's normal and narrow ones.
PAGE_WIDTH, PAGE_HEIGHT, PAGE_MARGIN = 595.0, 842.0, 54.0
VML_LENGTH_PATTERN = re.compile(
    r"(?:^|;|margin-)(?P<name>left|top|width|height):(?P<value>-?[\d.]+)(?P<unit>pt|in|cm|mm|)"
)
POINTS_PER_UNIT = {"": 1, "pt": 1, "in": 72, "cm": 28.35, "mm": 2.835}
# A decorative rule or icon is too small to be the background of any text.
MIN_BACKDROP_SIDE = 14
# The share of the spare room that lies before an aligned box, or before the aligned text in a box.
ALIGNMENT_SHARES = {"center": 0.5, "ctr": 0.5, "middle": 0.5, "right": 1.0, "bottom": 1.0, "b": 1.0}
VML_TEXT_ANCHOR_PATTERN = re.compile(r"v-text-anchor:(?P<alignment>[a-z]+)")
DEFAULT_TOP_INSET = 3.6

Pair = tuple[float, float]


class Frame(NamedTuple):
    left: float
    top: float
    width: float
    height: float


class Page(NamedTuple):
    """A page and the area within its margins, from the top left corner of the page."""

    bounds: Frame
    text_area: Frame


def read_page(body: Element) -> Page:
    """Return the first section's page."""

    def read_length(tag: str, attribute: str, default: float) -> float:
        element = next(body.iter(W + tag), None)
        value = None if element is None else element.get(W + attribute)
        return abs(parse_number(value, default * TWIPS_PER_POINT)) / TWIPS_PER_POINT

    width, height = read_length("pgSz", "w", PAGE_WIDTH), read_length("pgSz", "h", PAGE_HEIGHT)
    left, top, right, bottom = (
        read_length("pgMar", side, PAGE_MARGIN) for side in ("left", "top", "right", "bottom")
    )
    return Page(Frame(0, 0, width, height), Frame(left, top, width - left - right, height - top - bottom))


def read_pair(parent: Element, tag: str, names: tuple[str, str] = ("x", "y")) -> Pair:
    child = parent.find(tag)
    first, second = (0.0 if child is None else parse_number(child.get(name)) for name in names)
    return first / EMUS_PER_POINT, second / EMUS_PER_POINT


def read_extent(parent: Element, tag: str) -> Pair:
    return read_pair(parent, tag, ("cx", "cy"))


def read_position(position: Element | None, origin: float, spare_length: float) -> float:
    """Resolve a wp:positionH or wp:positionV element, which holds an offset or an alignment."""
    if position is None:
        return origin
    offset = parse_number(position.findtext(WP + "posOffset")) / EMUS_PER_POINT
    return origin + offset + spare_length * ALIGNMENT_SHARES.get(position.findtext(WP + "align") or "", 0)


def read_anchor_frame(anchor: Element, page: Page, paragraph_top: float) -> Frame:
    width, height = read_extent(anchor, WP + "extent")
    horizontal, vertical = anchor.find(WP + "positionH"), anchor.find(WP + "positionV")
    is_page_relative = horizontal is not None and horizontal.get("relativeFrom") in ("page", "leftMargin")
    area = page.bounds if is_page_relative else page.text_area
    left = read_position(horizontal, area.left, area.width - width)
    areas = {"page": page.bounds, "topMargin": page.bounds, "margin": page.text_area}
    relation = "" if vertical is None else vertical.get("relativeFrom", "")
    area = areas.get(relation, Frame(0, paragraph_top, 0, height))
    return Frame(left, read_position(vertical, area.top, area.height - height), width, height)


def map_to_parent(frame: Frame, origin: Pair, size: Pair, group: Frame) -> Frame:
    """Convert `frame` from a group's inner coordinates, which have `origin` and `size`, to its parent's."""
    x_scale, y_scale = group.width / (size[0] or 1), group.height / (size[1] or 1)
    return Frame(
        group.left + (frame.left - origin[0]) * x_scale,
        group.top + (frame.top - origin[1]) * y_scale,
        frame.width * x_scale,
        frame.height * y_scale,
    )


def read_group_frame(content: Element) -> Frame | None:
    """Return the frame of a box within its group or drawing canvas, or None if it is in neither."""
    frame, is_grouped = Frame(0, 0, 0, 0), False
    for ancestor in content.iterancestors("{*}wsp", "{*}grpSp", "{*}wgp"):
        transform = ancestor.find(f"*/{A}xfrm")
        if transform is None:
            continue
        bounds = Frame(*read_pair(transform, A + "off"), *read_extent(transform, A + "ext"))
        is_grouped = transform.find(A + "chExt") is not None
        origin, size = read_pair(transform, A + "chOff"), read_extent(transform, A + "chExt")
        frame = map_to_parent(frame, origin, size, bounds) if is_grouped else bounds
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


def read_vml_frame(content: Element, page: Page, paragraph_top: float) -> Frame:
    frame, style = Frame(0, 0, 0, 0), ""
    for shape in content.iterancestors(V + "*"):
        lengths, style = read_vml_lengths(shape), shape.get("style", "")
        bounds = Frame(lengths["left"], lengths["top"], lengths["width"], lengths["height"])
        if shape.tag == V + "group":
            origin, size = read_vml_pair(shape, "coordorigin"), read_vml_pair(shape, "coordsize")
            frame = map_to_parent(frame, origin, size, bounds)
        else:
            frame = bounds
    left = 0 if "horizontal-relative:page" in style else page.text_area.left
    top = page.text_area.top if "vertical-relative:margin" in style else paragraph_top
    return frame._replace(
        left=left + frame.left, top=frame.top + (0 if "vertical-relative:page" in style else top)
    )


def locate_text_box(content: Element, page: Page, paragraph_top: float) -> Frame:
    """Locate a w:txbxContent element on its page, given the estimated top of its anchor paragraph."""
    anchor = next(content.iterancestors(WP + "anchor", WP + "inline"), None)
    if anchor is None:
        return read_vml_frame(content, page, paragraph_top)
    frame = read_anchor_frame(anchor, page, paragraph_top)
    inner = read_group_frame(content)
    return inner._replace(left=frame.left + inner.left, top=frame.top + inner.top) if inner else frame


def measure_text_offset(content: Element, spare_height: float) -> float:
    """Return the distance from a box's top to its text, which can be inset, centred or at the bottom."""
    shape = next(content.iterancestors("{*}wsp", V + "shape", V + "rect", V + "roundrect"), None)
    properties = None if shape is None else shape.find("{*}bodyPr")
    if properties is None:
        match = VML_TEXT_ANCHOR_PATTERN.search("" if shape is None else shape.get("style", ""))
        alignment, inset = match["alignment"] if match else "", DEFAULT_TOP_INSET
    else:
        alignment = properties.get("anchor", "")
        inset = parse_number(properties.get("tIns"), DEFAULT_TOP_INSET * EMUS_PER_POINT) / EMUS_PER_POINT
    return inset + max(spare_height - 2 * inset, 0) * ALIGNMENT_SHARES.get(alignment, 0)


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
