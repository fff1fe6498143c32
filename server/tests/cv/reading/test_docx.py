import pytest
from docx.opc.constants import RELATIONSHIP_TYPE

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.reading.reader import read_cv
from tests.cv.docx_builder import (
    LINK_ID,
    PAGE_BREAK,
    build_document,
    build_docx,
    build_legacy_text_box,
    build_paragraph,
    build_paragraphs,
    build_run,
    build_table,
    build_text_box,
    save_document,
)
from tests.cv.factories import CONTACT, CV_LINES, EDUCATION, EXPERIENCE, SKILLS, SUMMARY
from tests.cv.reading.support import COVER_LETTER, EXPECTED_SECTIONS, read_sections

WHITE = '<w:color w:val="FFFFFF"/>'
MAIN_COLUMN = SUMMARY + EXPERIENCE + EDUCATION
UP_TO_SKILLS = build_paragraphs(CV_LINES[:-1])


def build_grid(*rows):
    return build_table(*(map(build_paragraphs, row) for row in rows))


LAYOUTS = {
    "paragraphs": build_paragraphs(CV_LINES),
    "sidebar_cell": build_grid([SKILLS, CONTACT + MAIN_COLUMN]),
    "headings_in_left_cells": build_paragraphs(CONTACT)
    + build_grid(*([section[:1], section[1:]] for section in (SUMMARY, EXPERIENCE, EDUCATION, SKILLS))),
    "headings_above_cells": build_paragraphs(CONTACT + SUMMARY + EXPERIENCE)
    + build_grid([EDUCATION[:1], SKILLS[:1]], [EDUCATION[1:], SKILLS[1:]]),
    "nested_table": build_table([build_paragraphs(CONTACT) + build_grid([MAIN_COLUMN, SKILLS])]),
    "content_control": f"<w:sdt><w:sdtPr/><w:sdtContent>{build_paragraphs(CV_LINES)}</w:sdtContent></w:sdt>",
    "text_box_sidebar": build_paragraphs(CONTACT + SUMMARY + EXPERIENCE[:2])
    + build_paragraph(build_text_box(build_paragraphs(SKILLS), 20, 50))
    + build_paragraphs(EXPERIENCE[2:] + EDUCATION),
    "text_box_heading": build_paragraphs(CONTACT + MAIN_COLUMN)
    + build_paragraph(build_text_box(build_paragraphs(SKILLS[:1]), 50, 400))
    + build_paragraphs(SKILLS[1:]),
}


@pytest.mark.parametrize("body", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_gives_the_same_sections(body):
    assert read_sections(build_docx(body)) == EXPECTED_SECTIONS


@pytest.mark.parametrize(
    "build_box",
    [build_text_box, lambda *arguments: f"<w:r>{build_legacy_text_box(*arguments)}</w:r>"],
    ids=["drawingml", "vml"],
)
def test_text_boxes_are_read_once_in_visual_order(build_box):
    boxes = [
        (EDUCATION[1:], 250, 430),
        (SKILLS[1:], 20, 230),
        (EDUCATION[:1], 250, 400),
        (SUMMARY + EXPERIENCE, 250, 100),
        (SKILLS[:1], 20, 200),
        (CONTACT, 20, 40),
    ]
    content = build_docx(
        build_paragraph(*(build_box(build_paragraphs(lines), x, y) for lines, x, y in boxes))
    )

    assert read_sections(content) == EXPECTED_SECTIONS
    assert FormatRisk.TEXT_BOXES in read_cv(content).format_risks


def test_date_cell_joins_its_entrys_first_line():
    table = build_grid([["2024 - 2025"], ["* Data Intern", "• Trained staff"]])

    cv = read_cv(build_docx(build_paragraphs([*CONTACT, *EDUCATION, "# Experience"]), table))

    assert cv.sections["experience"].text == "2024 - 2025\tData Intern\n• Trained staff"
    assert cv.format_risks == {FormatRisk.TABLES}


def test_section_columns_are_read_in_order_and_reported():
    columns = '<w:p><w:pPr><w:sectPr><w:cols w:num="2"/></w:sectPr></w:pPr></w:p>'
    content = build_docx(build_paragraphs(CV_LINES), columns)

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).format_risks == {FormatRisk.COLUMNS}


def test_name_after_a_column_break_does_not_join_the_sidebar():
    column_break = '<w:p><w:r><w:br w:type="column"/></w:r></w:p>'
    name = build_paragraphs(CONTACT[:1], '<w:sz w:val="48"/>')
    main_column = build_paragraphs(CONTACT[1:] + MAIN_COLUMN)

    assert (
        read_sections(build_docx(build_paragraphs(SKILLS), column_break, name, main_column))
        == EXPECTED_SECTIONS
    )


def test_contact_details_only_in_the_page_header_are_read_and_reported():
    document = build_document(build_paragraphs(CV_LINES[2:]))
    document.sections[0].header.add_paragraph("\n".join(CONTACT))
    content = save_document(document)

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).format_risks == {FormatRisk.HEADER_ONLY_CONTACT}


@pytest.mark.parametrize(
    "link",
    [
        f'<w:hyperlink r:id="{LINK_ID}">{build_run("Email me")}</w:hyperlink>',
        f'<w:r><w:instrText>HYPERLINK "mailto:maya@example.com"</w:instrText></w:r>{build_run("Email me")}',
    ],
    ids=["relationship", "field"],
)
def test_email_address_only_in_a_link_is_found(link):
    body = build_paragraph(link) + build_paragraphs(CV_LINES[2:])

    cv = read_cv(build_docx(body, link_target="mailto:maya@example.com"))

    assert (cv.contact.email, cv.sections["contact"].text) == ("maya@example.com", "Email me")


def test_tracked_changes_are_read_as_accepted():
    deletion = "<w:del><w:r><w:delText>Fortran, </w:delText></w:r></w:del>"
    move = f"<w:moveFrom>{build_run('Python, ')}</w:moveFrom>"
    insertion = f"<w:ins>{build_run('SQL, Tableau')}</w:ins>"
    content = build_docx(UP_TO_SKILLS, build_paragraph(build_run("Python, "), deletion, move, insertion))

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).format_risks == {FormatRisk.TRACKED_CHANGES}


def test_comments_are_ignored():
    document = build_document(build_paragraphs(CV_LINES))
    document.add_comment(document.paragraphs[-1].runs, "Add Kubernetes here")

    assert read_sections(save_document(document)) == EXPECTED_SECTIONS


@pytest.mark.parametrize(
    "properties", [WHITE, "<w:vanish/>", '<w:sz w:val="2"/>'], ids=["white", "vanish", "tiny"]
)
def test_hidden_text_is_reported_and_in_no_section(properties):
    paragraph = build_paragraph(build_run(SKILLS[1]), build_run(" Kubernetes Spark", properties))
    content = build_docx(UP_TO_SKILLS, paragraph)

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).hidden_text == "Kubernetes Spark"


def test_white_text_is_hidden_even_if_the_document_has_a_dark_text_box():
    sidebar = build_paragraph(build_text_box(build_paragraphs(SKILLS, WHITE), 20, 50, fill="1F3864"))
    keywords = build_paragraphs(["Kubernetes Spark"], WHITE)

    cv = read_cv(build_docx(build_paragraphs(CONTACT + MAIN_COLUMN), sidebar, keywords))

    assert (cv.sections["skills"].text, cv.hidden_text) == (SKILLS[1], "Kubernetes Spark")


def test_white_text_in_a_dark_cell_is_ordinary_text():
    sidebar = build_table([build_paragraphs(SKILLS, WHITE)], cell_properties='<w:shd w:fill="1F3864"/>')

    assert read_sections(build_docx(build_paragraphs(CONTACT + MAIN_COLUMN), sidebar)) == EXPECTED_SECTIONS


def test_sentence_wrapped_with_the_enter_key_is_one_line():
    wrapped = ["Economics graduate who turns delivery data into decisions for", "depot managers."]
    lines = [*CONTACT, "# Profile", *wrapped, *EXPERIENCE, *EDUCATION, *SKILLS]

    assert read_sections(build_docx(build_paragraphs(lines))) == EXPECTED_SECTIONS


def test_attached_cover_letter_is_left_out():
    content = build_docx(
        build_paragraphs(["14 May 2026", *COVER_LETTER]), PAGE_BREAK, build_paragraphs(CV_LINES)
    )

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).page_count == 1


def test_page_count_follows_the_amount_of_text():
    assert read_cv(build_docx(build_paragraphs(CV_LINES + ["Excel"] * 70))).page_count == 3


def test_table_column_titles_are_not_headings():
    rows = [["# Course", "# Institution", "# Year"], ["BSc Economics", "University of York", "2024"]]
    table = build_table(*([build_paragraphs([cell]) for cell in row] for row in rows))

    sections = read_sections(
        build_docx(build_paragraphs([*CONTACT, *EXPERIENCE, *SKILLS, "# Education"]), table)
    )

    assert sections["education"] == "Course\tInstitution\tYear\nBSc Economics\tUniversity of York\t2024"


def test_vertically_centred_heading_boxes_start_their_sections():
    boxes = [build_text_box(build_paragraphs(CONTACT), 200, 20)]
    for (heading, *lines), top in [(SUMMARY, 100), (EXPERIENCE, 200), (EDUCATION, 380), (SKILLS, 480)]:
        boxes.append(build_text_box(build_paragraphs([heading]), 20, top + (len(lines) - 1) * 20))
        boxes += [
            build_text_box(build_paragraphs([line]), 200, top + index * 40)
            for index, line in enumerate(lines)
        ]

    assert read_sections(build_docx(build_paragraph(*boxes))) == EXPECTED_SECTIONS


@pytest.mark.parametrize(
    ("character_count", "expected_page_count"), [(330, 3), (9000, 1)], ids=["current", "stale"]
)
def test_saved_page_count_is_used_only_if_it_describes_the_text(character_count, expected_page_count):
    document = build_document(build_paragraphs(CV_LINES))
    part = document.part.package.part_related_by(RELATIONSHIP_TYPE.EXTENDED_PROPERTIES)
    statistics = f"<Pages>3</Pages><CharactersWithSpaces>{character_count}</CharactersWithSpaces>"
    part._blob = f"<Properties>{statistics}</Properties>".encode()

    assert read_cv(save_document(document)).page_count == expected_page_count


def test_education_heading_that_mentions_it_is_not_a_skill_category():
    lines = [
        *CONTACT,
        *SUMMARY,
        "# Education and IT Training",
        "# Harbour Academy",
        "# Modules:",
        "Databases and networks",
    ]
    bold_lines = [line.replace("# ", "* ") for line in lines + EXPERIENCE + SKILLS]

    assert read_sections(build_docx(build_paragraphs(bold_lines)))["education"].startswith("Harbour Academy")
