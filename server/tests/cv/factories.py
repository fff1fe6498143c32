"""A sample CV, and uploads of it."""

from io import BytesIO

from tests.cv.pdf_builder import build_column, build_pdf

CONTACT = ["Maya Lindqvist", "maya@example.com | 07700 900123"]
SUMMARY = ["# Profile", "Economics graduate who turns delivery data into decisions for depot managers."]
EXPERIENCE = [
    "# Experience",
    "* Data Intern, Harbour Freight, 2024 - 2025",
    "• Responsible for weekly sales reports",
    "• Cut late deliveries by 12% with a SQL model",
]
EDUCATION = ["# Education", "BSc Economics, 2:1, University of York, 2021 - 2024"]
SKILLS = ["# Skills", "Python, SQL, Tableau"]
CV_LINES = CONTACT + SUMMARY + EXPERIENCE + EDUCATION + SKILLS


def build_cv_pdf(lines=CV_LINES, **options):
    return build_pdf(build_column(lines), **options)


def upload_cv(client, content=None, file_name="cv.pdf", headers=None, **form_fields):
    file = BytesIO(build_cv_pdf() if content is None else content)
    return client.post("/cv", data={"file": (file, file_name), **form_fields}, headers=headers)
