"""Resolves formatting through Word's style inheritance."""

import re
from typing import Any, NamedTuple

from gradlane.analysis.cv.reading.blocks import (
    MIN_VISIBLE_CONTRAST,
    MIN_VISIBLE_FONT_SIZE,
    calculate_gray_level,
)
from gradlane.analysis.cv.reading.docx.markup import (
    TWIPS_PER_POINT,
    Element,
    W,
    find_child,
    get_child_value,
    parse_number,
)

FALSE_VALUES = frozenset({"0", "false", "off"})
HEX_COLOR_PATTERN = re.compile(r"[0-9A-Fa-f]{6}")
NO_LIST_ID = "0"
TOGGLE_FIELDS = {"b": "is_bold", "caps": "is_uppercase", "vanish": "is_vanished"}
RUN_PROPERTY_TAGS = tuple(W + name for name in (*TOGGLE_FIELDS, "sz", "color", "highlight", "shd"))
# Word stores single line spacing as this height.
SINGLE_LINE_POINTS = 12
LINE_HEIGHT_EM = 1.2


class Formatting(NamedTuple):
    """The defaults are Word's. `heading_style` is the name of a heading paragraph style, or ""."""

    size: float = 10.0
    is_bold: bool = False
    is_uppercase: bool = False
    is_vanished: bool = False
    gray_level: int | None = None
    background_level: int | None = None
    is_list_item: bool = False
    heading_style: str = ""
    space_before: float = 0.0
    space_after: float = 0.0
    line_spacing: float = 1.0
    # Whether `line_spacing` is a multiple of `SINGLE_LINE_POINTS`, and not of the font's line height.
    is_spacing_exact: bool = False

    def get_line_height(self, size: float) -> float:
        return self.line_spacing * (SINGLE_LINE_POINTS if self.is_spacing_exact else size * LINE_HEIGHT_EM)

    @property
    def is_hidden(self) -> bool:
        if self.is_vanished or self.size < MIN_VISIBLE_FONT_SIZE:
            return True
        if self.gray_level is None or self.background_level is None:
            return False
        return abs(self.gray_level - self.background_level) < MIN_VISIBLE_CONTRAST


def parse_gray_level(color: str | None) -> int | None:
    """Return None for "auto", which Word draws in a colour that contrasts with the background."""
    if color and HEX_COLOR_PATTERN.fullmatch(color):
        return calculate_gray_level(*bytes.fromhex(color))
    return None


def apply_shading(formatting: Formatting, properties: Element | None) -> Formatting:
    background_level = parse_gray_level(get_child_value(properties, "shd", "fill"))
    return formatting if background_level is None else formatting._replace(background_level=background_level)


def apply_run_properties(formatting: Formatting, properties: Element | None) -> Formatting:
    if properties is None:
        return formatting
    changes: dict[str, Any] = {}
    for child in properties.iterchildren(*RUN_PROPERTY_TAGS):
        name, value = str(child.tag).removeprefix(W), child.get(W + "val")
        if name in TOGGLE_FIELDS:
            changes[TOGGLE_FIELDS[name]] = value not in FALSE_VALUES
        elif name == "sz":
            changes["size"] = parse_number(value, 2 * formatting.size) / 2
        elif name == "color":
            changes["gray_level"] = parse_gray_level(value)
        elif name == "highlight" and value not in ("white", "none"):
            changes["background_level"] = 0 if value == "black" else None
        elif name == "shd" and (fill_level := parse_gray_level(child.get(W + "fill"))) is not None:
            changes["background_level"] = fill_level
    return formatting._replace(**changes) if changes else formatting


def apply_spacing(formatting: Formatting, spacing: Element | None) -> Formatting:
    if spacing is None:
        return formatting
    before, after, line = (
        parse_number(spacing.get(W + name), default * TWIPS_PER_POINT) / TWIPS_PER_POINT
        for name, default in (
            ("before", formatting.space_before),
            ("after", formatting.space_after),
            ("line", formatting.line_spacing * SINGLE_LINE_POINTS),
        )
    )
    has_line = spacing.get(W + "line") is not None
    return formatting._replace(
        space_before=before,
        space_after=after,
        line_spacing=line / SINGLE_LINE_POINTS,
        is_spacing_exact=spacing.get(W + "lineRule") == "exact" if has_line else formatting.is_spacing_exact,
    )


def apply_paragraph_properties(formatting: Formatting, properties: Element | None) -> Formatting:
    if properties is None:
        return formatting
    formatting = apply_spacing(formatting, find_child(properties, "spacing"))
    list_id = get_child_value(find_child(properties, "numPr"), "numId")
    if list_id is not None:
        formatting = formatting._replace(is_list_item=list_id != NO_LIST_ID)
    return apply_shading(formatting, properties)


class StyleSheet:
    def __init__(self, root: Element) -> None:
        self._styles = {style.get(W + "styleId"): style for style in root.iterchildren(W + "style")}
        default_style = root.find(f"{W}style[@{W}type='paragraph'][@{W}default='1']")
        self._default_style_id = None if default_style is None else default_style.get(W + "styleId")
        run_defaults = apply_run_properties(Formatting(), root.find(f"{W}docDefaults/{W}rPrDefault/{W}rPr"))
        self.defaults = apply_paragraph_properties(
            run_defaults, root.find(f"{W}docDefaults/{W}pPrDefault/{W}pPr")
        )
        self._resolved_styles: dict[tuple[Formatting, str | None], Formatting] = {}

    def _get_ancestry(self, style_id: str | None) -> list[Element]:
        """Return the style and the styles that it is based on, root first."""
        ancestry: list[Element] = []
        while style_id and (style := self._styles.get(style_id)) is not None and style not in ancestry:
            ancestry.insert(0, style)
            style_id = get_child_value(style, "basedOn")
        return ancestry

    def _apply_style(self, formatting: Formatting, style_id: str | None) -> Formatting:
        key = formatting, style_id
        if key not in self._resolved_styles:
            self._resolved_styles[key] = self._resolve_style(formatting, style_id)
        return self._resolved_styles[key]

    def _resolve_style(self, formatting: Formatting, style_id: str | None) -> Formatting:
        for style in self._get_ancestry(style_id):
            formatting = apply_run_properties(formatting, style.find(W + "rPr"))
            formatting = apply_paragraph_properties(formatting, style.find(W + "pPr"))
            name = (get_child_value(style, "name") or "").lower()
            if name.startswith("heading") and style.get(W + "type") == "paragraph":
                formatting = formatting._replace(heading_style=name)
        return formatting

    def has_shading(self, style_id: str | None) -> bool:
        return any(style.find(f".//{W}shd") is not None for style in self._get_ancestry(style_id))

    def resolve_paragraph(self, properties: Element | None, inherited: Formatting) -> Formatting:
        """`properties` is the paragraph's w:pPr element."""
        style_id = get_child_value(properties, "pStyle") or self._default_style_id
        return apply_paragraph_properties(self._apply_style(inherited, style_id), properties)

    def resolve_run(self, properties: Element | None, paragraph_formatting: Formatting) -> Formatting:
        """`properties` is the w:rPr element of a run or of a paragraph mark."""
        style_id = get_child_value(properties, "rStyle")
        formatting = self._apply_style(paragraph_formatting, style_id) if style_id else paragraph_formatting
        return apply_run_properties(formatting, properties)
