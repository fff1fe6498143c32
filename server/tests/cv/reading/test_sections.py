import pytest

from gradlane.analysis.cv.reading.heading_vocabulary import match_heading
from gradlane.analysis.cv.reading.reader import read_cv
from tests.cv.docx_builder import build_docx, build_paragraphs
from tests.cv.factories import CONTACT, CV_LINES, EDUCATION, EXPERIENCE, SKILLS, SUMMARY, build_cv_pdf
from tests.cv.reading.support import EXPECTED_SECTIONS, read_sections


@pytest.fixture(params=[build_cv_pdf, lambda lines: build_docx(build_paragraphs(lines))], ids=["pdf", "docx"])
def build_file(request):
    return request.param


@pytest.mark.parametrize(
    ("title", "expected_kind"),
    [
        ("Education & Qualifications", "education"),
        ("Awards and Education", "education"),
        ("Skills and Interests", "skills"),
        ("Skills Summary", "skills"),
        ("Language skills", "skills"),
        ("Personal Statement", "summary"),
        ("Research Interests", "summary"),
        ("Positions of Responsibility", "experience"),
        ("Clinical Placements", "experience"),
        ("Academic Appointments", "experience"),
        ("Project experience", "experience"),
        ("W O R K  H I S T O R Y", "experience"),
        ("Personal Details", "contact"),
        ("Academic Projects", "projects"),
    ],
)
def test_heading_maps_to_its_section(title, expected_kind):
    assert match_heading(title)[0] == expected_kind


@pytest.mark.parametrize(
    "text", ["Software Engineering", "University College", "Education Officer", "Skilled"]
)
def test_job_title_or_institution_is_not_a_heading(text):
    assert match_heading(text) == ()


@pytest.mark.parametrize("prefix", ["", "* "], ids=["plain", "bold"])
def test_headings_without_a_style_of_their_own_are_recognized(build_file, prefix):
    lines = [line.replace("# ", prefix) for line in CV_LINES]

    assert read_sections(build_file(lines)) == EXPECTED_SECTIONS


@pytest.mark.parametrize("line", ["Skills: Python, SQL, Tableau", "SKILLS Python, SQL, Tableau"])
def test_heading_may_share_a_line_with_its_content(build_file, line):
    assert read_sections(build_file([*CONTACT, *SUMMARY, *EXPERIENCE, *EDUCATION, line])) == EXPECTED_SECTIONS


@pytest.mark.parametrize("heading", ["# Veterinary Experience", "# Work Experiance"])
def test_heading_with_an_unknown_or_misspelt_word_is_recognized(build_file, heading):
    lines = [*CONTACT, *SUMMARY, heading, *EXPERIENCE[1:], *EDUCATION, *SKILLS]

    assert read_sections(build_file(lines)) == EXPECTED_SECTIONS


def test_unknown_heading_ends_the_section_above(build_file):
    sections = read_sections(build_file([*CV_LINES, "# Beyond the Desk", "Climbing"]))

    assert sections == EXPECTED_SECTIONS | {"miscellaneous": "Climbing"}


def test_profile_without_a_heading_is_the_summary(build_file):
    assert (
        read_sections(build_file(CONTACT + SUMMARY[1:] + EXPERIENCE + EDUCATION + SKILLS))
        == EXPECTED_SECTIONS
    )


def test_tagline_is_not_a_summary(build_file):
    assert "summary" not in read_sections(
        build_file([*CONTACT, "Graduate data analyst", *EXPERIENCE, *EDUCATION])
    )


@pytest.mark.parametrize(
    "label", ["* Summary", "* Skills", "Skills: Excel, teamwork", "Summary: A busy depot"]
)
@pytest.mark.parametrize("job_count", [1, 2])
def test_label_inside_a_job_is_not_a_section(build_file, label, job_count):
    job = [EXPERIENCE[1], label, EXPERIENCE[2]]

    sections = read_sections(build_file([*CONTACT, "# Experience", *job * job_count, *EDUCATION]))

    assert list(sections) == ["contact", "experience", "education"]


def test_category_under_a_skills_heading_stays_in_the_section(build_file):
    lines = [line.replace("# ", "* ") for line in [*CV_LINES[:-1], "# Languages", "Python", "# Tools", "Git"]]

    assert read_sections(build_file(lines))["skills"] == "Languages\nPython\nTools\nGit"


def test_sections_of_one_kind_are_merged(build_file):
    sections = read_sections(build_file([*CV_LINES, "# Volunteering", "Mentor, York Food Share"]))

    assert sections["experience"] == EXPECTED_SECTIONS["experience"] + "\nMentor, York Food Share"


def test_heading_without_content_is_a_missing_section(build_file):
    assert "skills" not in read_sections(build_file(CV_LINES[:-1]))


def test_referees_details_are_not_the_candidates(build_file):
    lines = ["Maya Lindqvist", *CV_LINES[2:], "# References", "Dr Okafor, okafor@example.ac.uk, 01904 496000"]

    contact = read_cv(build_file(lines)).contact

    assert (contact.email, contact.phone) == (None, None)


def test_name_is_found_under_a_document_title(build_file):
    assert read_cv(build_file(["# Curriculum Vitae", *CV_LINES])).name == "Maya Lindqvist"
