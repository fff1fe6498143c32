"""Views of a parsed CV that are easy to compare."""

from gradlane.analysis.cv.reading.errors import CvReadError
from gradlane.analysis.cv.reading.reader import read_cv

EXPECTED_SECTIONS = {
    "contact": "Maya Lindqvist\nmaya@example.com | 07700 900123",
    "summary": "Economics graduate who turns delivery data into decisions for depot managers.",
    "experience": (
        "Data Intern, Harbour Freight, 2024 - 2025\n"
        "• Responsible for weekly sales reports\n"
        "• Cut late deliveries by 12% with a SQL model"
    ),
    "education": "BSc Economics, 2:1, University of York, 2021 - 2024",
    "skills": "Python, SQL, Tableau",
}
COVER_LETTER = [
    "Dear Ms Okafor,",
    "I am applying for your graduate scheme because I enjoy turning data into decisions.",
    "Yours sincerely,",
    "M. Lindqvist",
]


def read_sections(content):
    cv = read_cv(content)
    return {name.value: section.text for name, section in {**cv.sections, **cv.other_sections}.items()}


def read_failure(content):
    """Return the reason for which `content` is refused, or None if it is read."""
    try:
        read_cv(content)
    except CvReadError as error:
        return error.failure
    return None
