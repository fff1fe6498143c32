"""Builds parsed CVs from text, in which "# name" starts a section and "- " starts a bullet."""

import re
from dataclasses import replace
from pathlib import Path

import yaml

from gradlane.analysis.cv.document import Contact, CvLine, CvSection, OtherSectionName, ParsedCv, SectionName
from gradlane.analysis.cv.scoring.scorer import score_cv

SERIES = {
    path.stem: yaml.safe_load(path.read_bytes())
    for path in sorted(Path(__file__).parent.glob("series/*.yaml"))
}

TARGET_ROLE = "graduate data analyst"
# These sections pass every check for TARGET_ROLE.
FLAWLESS_SECTIONS = {
    "contact": "Sam Reed\nLeeds | 07700 900111 | sam.reed@example.com | linkedin.com/in/samreed",
    "summary": (
        "Statistics graduate whose SQL and Python reporting saved a retailer six hours a week during a "
        "summer internship. Seeking a data analyst role in the public sector."
    ),
    "experience": """Data Intern, Fenwick Foods\tJun 2025 – Sep 2025
- Analysed data on 40,000 orders in SQL, which cut refunds by 8%
- Built a Power BI dashboard now used by 12 managers
- Automated a weekly report in Python, saving six hours
Treasurer, Chess Society\t2023 – 2024
- Raised £900 in sponsorship from three local firms
- Redesigned the Excel accounts, reducing errors to zero
- Recruited 25 members at the autumn fair""",
    "education": "BSc Statistics, 2:1, University of Leeds\t2023 – 2026\nModules: Regression, Sampling",
    "skills": "SQL, Python, Excel, Power BI, Tableau, statistics",
}


def parse_cv_text(text):
    parts = re.split(r"^# (\w+)\n", text, flags=re.MULTILINE)[1:]
    return build_parsed_cv(dict(zip(parts[::2], parts[1::2], strict=True)))


def build_parsed_cv(texts):
    sections = {
        name: CvSection(
            name, tuple(CvLine(line.removeprefix("- "), line.startswith("- ")) for line in text.splitlines())
        )
        for name, text in texts.items()
        if text
    }
    contact = texts.get("contact") or ""
    return ParsedCv(
        sections={name: sections[name] for name in SectionName if name in sections},
        other_sections={name: sections[name] for name in OtherSectionName if name in sections},
        name=next((line for line in contact.splitlines() if line != "Curriculum Vitae"), None),
        contact=Contact(
            email=next(iter(re.findall(r"\S+@\S+", contact)), None),
            phone=next(iter(re.findall(r"07700 \d+", contact)), None),
            links=tuple(re.findall(r"\S+\.com/\S+", contact)),
        ),
        page_count=1,
        text="\n".join(section.text for section in sections.values()),
    )


def build_cv(attributes=None, **texts):
    """Return the flawless CV with the given sections and attributes replaced. None removes a section."""
    return replace(build_parsed_cv(FLAWLESS_SECTIONS | texts), **(attributes or {}))


def append_lines(section, *lines):
    return {section: "\n".join([FLAWLESS_SECTIONS[section], *lines])}


def get_fixes(cv):
    return {fix.key: fix for section in score_cv(cv, TARGET_ROLE).sections for fix in section.fixes}
