"""Documents that are made wholly of text boxes."""

import pytest

from gradlane.analysis.cv.reading.reader import read_cv
from tests.cv.docx_builder import (
    PAGE_BREAK,
    build_docx,
    build_paragraph,
    build_paragraphs,
    build_run,
    build_text_box,
)
from tests.cv.factories import CONTACT, CV_LINES, EDUCATION, EXPERIENCE, SKILLS, SUMMARY
from tests.cv.reading.support import EXPECTED_SECTIONS, read_sections

# Word's default template has this top margin, in points.
TOP_MARGIN = 72
UP_TO_SKILLS = CONTACT + SUMMARY + EXPERIENCE + EDUCATION


def build_box(lines, x, y, **options):
    """Headings have no space above them, so that the text starts at `y`."""
    fragment = "".join(
        build_paragraph(build_run(line[2:], '<w:b/><w:sz w:val="24"/>'), style="NoSpacing")
        if line.startswith("# ")
        else build_paragraphs([line]).replace('"Normal"', '"NoSpacing"')
        for line in lines
    )
    return build_text_box(fragment, x, y, **options)


def test_closely_stacked_boxes_keep_their_order():
    boxes = [build_box([line], 50, 40 + index * 13) for index, line in enumerate(CV_LINES)]

    assert read_sections(build_docx(build_paragraph(*reversed(boxes)))) == EXPECTED_SECTIONS


def test_heading_box_over_the_top_of_its_content_precedes_it():
    boxes = build_box(UP_TO_SKILLS, 50, 40), build_box(SKILLS[1:], 50, 400), build_box(SKILLS[:1], 50, 404)

    assert read_sections(build_docx(build_paragraph(*boxes))) == EXPECTED_SECTIONS


def test_date_box_slightly_below_its_title_box_stays_with_that_entry():
    boxes = [build_box([*CONTACT, *EDUCATION, "# Experience"], 50, 40)]
    for date, lines, y in [("2025", ["Analyst", "Built reports"], 300), ("2024", ["Barista"], 360)]:
        boxes += [build_box(lines, 200, y), build_box([date], 50, y + 3)]

    sections = read_sections(build_docx(build_paragraph(*boxes)))

    assert sections["experience"] == "2025\nAnalyst\nBuilt reports\n2024\nBarista"


def test_text_at_the_bottom_of_a_tall_box_follows_a_box_that_starts_lower():
    content_box = build_box(SKILLS[1:], 50, 400, text_anchor="b")
    boxes = build_box(UP_TO_SKILLS, 50, 40), content_box, build_box(SKILLS[:1], 50, 440)

    assert read_sections(build_docx(build_paragraph(*boxes))) == EXPECTED_SECTIONS


def test_box_placed_from_the_margin_is_ordered_with_boxes_placed_from_the_page():
    content_box = build_box(SKILLS[1:], 50, 415 - TOP_MARGIN, vertical_origin="margin")
    boxes = build_box(UP_TO_SKILLS, 50, 40), content_box, build_box([*SKILLS[:1], "Excel"], 50, 400)

    sections = read_sections(build_docx(build_paragraph(*boxes)))

    assert sections["skills"] == f"Excel\n{SKILLS[1]}"


@pytest.mark.parametrize(
    "build_first_page",
    [
        lambda box: build_paragraph(box) + PAGE_BREAK,
        lambda box: build_paragraph(box, '<w:r><w:br w:type="page"/></w:r>'),
        lambda box: f"<w:p><w:pPr><w:sectPr/></w:pPr>{box}</w:p>",
    ],
    ids=["break_paragraph", "break_in_anchor_paragraph", "section_break"],
)
def test_boxes_on_the_next_page_follow_those_on_the_first(build_first_page):
    first_page = build_first_page(build_box(CONTACT + SUMMARY + EXPERIENCE[:2], 50, 200))
    content = build_docx(first_page, build_paragraph(build_box(EXPERIENCE[2:] + EDUCATION + SKILLS, 50, 40)))

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).page_count == 2
