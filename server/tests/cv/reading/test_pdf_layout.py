from dataclasses import replace

import pytest
from reportlab.pdfbase.pdfmetrics import stringWidth

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.reading.reader import read_cv
from tests.cv.factories import CONTACT, CV_LINES, EDUCATION, EXPERIENCE, SKILLS, SUMMARY, build_cv_pdf
from tests.cv.pdf_builder import LEADING, Text, build_column, build_pdf
from tests.cv.reading.support import COVER_LETTER, EXPECTED_SECTIONS, read_sections

MAIN_COLUMN = SUMMARY + EXPERIENCE + EDUCATION


def test_single_column_has_no_format_risks():
    assert read_sections(build_cv_pdf()) == EXPECTED_SECTIONS
    assert read_cv(build_cv_pdf()).format_risks == set()


@pytest.mark.parametrize(("sidebar_x", "main_x"), [(20, 210), (420, 20)], ids=["left", "right"])
def test_sidebar_is_read_apart_from_the_main_column(sidebar_x, main_x):
    content = build_pdf(build_column(CONTACT + SKILLS, sidebar_x) + build_column(MAIN_COLUMN, main_x))

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).format_risks == {FormatRisk.COLUMNS}


def test_columns_stored_row_by_row_are_separated():
    items = build_column(CONTACT + SKILLS, 20) + build_column(MAIN_COLUMN, 210)

    assert read_sections(build_pdf(sorted(items, key=lambda item: item.y))) == EXPECTED_SECTIONS


def test_text_above_the_main_columns_first_heading_does_not_join_the_sidebar():
    main_column = build_column(CONTACT + SUMMARY[1:] + EXPERIENCE + EDUCATION, 210)

    assert read_sections(build_pdf(build_column(SKILLS, 20) + main_column)) == EXPECTED_SECTIONS


def test_sidebar_without_headings_is_the_contact_block():
    sidebar = build_column([*CONTACT, "York"], 20, y=100)

    sections = read_sections(build_pdf(sidebar + build_column([*MAIN_COLUMN, *SKILLS, *EXPERIENCE], 210)))

    assert sections["contact"] == EXPECTED_SECTIONS["contact"] + "\nYork"


def test_section_flows_from_the_left_column_to_the_right():
    left = build_column([*SKILLS, *EXPERIENCE[:3]], 40, y=100)
    right = build_column([EXPERIENCE[3], "• Trained two interns", "# Education", "BSc, York"], 320, y=100)

    sections = read_sections(build_pdf(build_column(CONTACT) + left + right))

    assert sections["experience"] == EXPECTED_SECTIONS["experience"] + "\n• Trained two interns"


def test_side_by_side_sections_leave_the_dates_above_in_their_section():
    top = [*build_column([*CONTACT, "# Experience", "Data Intern"]), Text("2024 - 2025", 480, 92)]
    bottom = build_column(["# Education", "BSc Economics"], y=130) + build_column(SKILLS, 320, y=130)

    sections = read_sections(build_pdf(top + bottom))

    assert (sections["experience"], sections["education"]) == ("Data Intern\t2024 - 2025", "BSc Economics")


def test_headings_in_a_left_column_label_the_text_beside_them():
    items = build_column(CONTACT)
    for index, (heading, *lines) in enumerate([SUMMARY, EXPERIENCE, EDUCATION, SKILLS], start=2):
        items += build_column([heading], y=60 * index) + build_column(lines, 160, y=60 * index)

    assert read_sections(build_pdf(items)) == EXPECTED_SECTIONS


def test_heading_close_to_the_text_beside_it_is_separated():
    row = [*build_column(["# Competences"], y=300), Text(SKILLS[1], 148, 300)]

    assert read_sections(build_pdf(build_column(CONTACT + MAIN_COLUMN) + row)) == EXPECTED_SECTIONS


def test_heading_that_wraps_in_a_left_column_is_one_heading():
    entry = build_column(["# Work", "# Experience"], y=200) + build_column(EXPERIENCE[1:], 160, y=200)

    sections = read_sections(build_pdf(build_column(CONTACT + EDUCATION + SKILLS) + entry))

    assert sections["experience"] == EXPECTED_SECTIONS["experience"]


@pytest.mark.parametrize(
    ("date_x", "expected_line"), [(480, "Data Intern\t2024 - 2025"), (50, "2024 - 2025\tData Intern")]
)
def test_dates_in_a_side_column_stay_on_their_entrys_line(date_x, expected_line):
    entry = [Text("Data Intern", 150, 200), Text("2024 - 2025", date_x, 200)]

    sections = read_sections(build_pdf(build_column([*CONTACT, *EDUCATION, "# Experience"]) + entry))

    assert sections["experience"] == expected_line


def test_section_continues_over_pages_without_repeated_headers_and_footers():
    header, footer = Text("Maya Lindqvist", y=20), Text("Confidential", y=790)
    first_page = [
        header,
        *build_column(CONTACT[1:] + SUMMARY + EXPERIENCE[:3]),
        footer,
        Text("Page 1 of 2", y=810),
    ]
    second_page = [
        header,
        *build_column(EXPERIENCE[3:] + EDUCATION + SKILLS),
        footer,
        Text("Page 2 of 2", y=810),
    ]

    assert read_sections(build_pdf(first_page, second_page)) == EXPECTED_SECTIONS


def test_each_column_continues_on_the_next_page():
    first_page = build_column(CONTACT + SKILLS, 20) + build_column(SUMMARY + EXPERIENCE[:3], 210)
    second_page = build_column(["Excel"], 20) + build_column(EXPERIENCE[3:] + EDUCATION, 210)

    sections = read_sections(build_pdf(first_page, second_page))

    assert sections == EXPECTED_SECTIONS | {"skills": "Python, SQL, Tableau\nExcel"}


@pytest.mark.parametrize(
    "pages", [(COVER_LETTER, CV_LINES), (CV_LINES, COVER_LETTER)], ids=["before", "after"]
)
def test_attached_cover_letter_is_left_out(pages):
    content = build_pdf(*map(build_column, pages))

    cv = read_cv(content)

    assert read_sections(content) == EXPECTED_SECTIONS
    assert (cv.page_count, cv.format_risks) == (1, {FormatRisk.COVER_LETTER})


def test_vertically_centred_side_headings_start_their_sections():
    items = build_column(CONTACT)
    for (heading, *lines), top in [(SUMMARY, 100), (EXPERIENCE, 130), (EDUCATION, 190), (SKILLS, 220)]:
        items += build_column([heading], 30, y=top + (len(lines) - 1) * LEADING / 2)
        items += build_column(lines, 150, y=top)

    assert read_sections(build_pdf(items)) == EXPECTED_SECTIONS


def test_entries_side_by_side_are_read_one_after_the_other():
    degree = ["* BSc Economics", "University of York", "2021 - 2024"]
    school = ["* A levels", "Thornby College", "2019 - 2021"]
    items = [
        *build_column([*CONTACT, *EXPERIENCE, "# Education"]),
        *build_column(degree, y=150),
        *build_column(school, 300, y=150),
        *build_column(SKILLS, y=210),
    ]

    assert read_sections(build_pdf(items))["education"] == "\n".join(degree + school).replace("* ", "")


def test_stacked_labels_are_not_one_wrapped_heading():
    rows = build_column(["Technologies:", "Core:"], y=200) + build_column(["Python", "Scrum"], 150, 200)

    sections = read_sections(build_pdf(build_column([*CONTACT, *MAIN_COLUMN, "# Skills"], y=40) + rows))

    assert sections["skills"] == "Technologies:\tPython\nCore:\tScrum"


def test_row_of_skill_tags_under_contact_details_is_not_a_sidebar():
    tags = ["Python", "Tableau", "Excel", "Stata", "Looker", "Airflow", "Spark", "Kafka", "Docker", "Linux"]
    items = [
        *build_column([CONTACT[0], *SUMMARY[1:] * 4], y=22),
        *build_column(["maya@example.com", "07700 900123"], 450, 64),
        *build_column(["# Skills"], y=110),
        *(Text(tag, 50 + 50 * index, 124) for index, tag in enumerate(tags)),
        *build_column(EXPERIENCE + EDUCATION, y=150),
    ]

    assert read_sections(build_pdf(items))["skills"].split() == tags


def test_left_aligned_subheading_among_centred_headings_stays_in_its_section():
    items = build_column([*CV_LINES, "# Fullstack", "React, Django"])
    known_headings = {"Profile", "Experience", "Education", "Skills"}
    centred_items = [
        replace(item, x=300 - stringWidth(item.content, item.font, item.size) / 2)
        if item.content in known_headings
        else item
        for item in items
    ]

    assert read_sections(build_pdf(centred_items))["skills"] == f"{SKILLS[1]}\nFullstack\nReact, Django"


def test_contact_details_after_the_letter_on_its_page_belong_to_the_cv():
    content = build_pdf(build_column(COVER_LETTER + CONTACT), build_column(CV_LINES[2:]))

    assert read_sections(content) == EXPECTED_SECTIONS
