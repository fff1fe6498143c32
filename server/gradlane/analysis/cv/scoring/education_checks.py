"""Checks on the Education section."""

import re
from collections.abc import Sequence

from gradlane.analysis.cv.scoring.education import Education, is_narrative
from gradlane.analysis.cv.scoring.entries import (
    build_undated_finding,
    check_date_order,
    format_title,
    has_date,
)
from gradlane.analysis.cv.scoring.facts import CvFacts
from gradlane.analysis.cv.scoring.terms import EducationTerm
from gradlane.analysis.writing.fixes import Finding
from gradlane.analysis.writing.statements import Statement, split_sentences
from gradlane.analysis.writing.wording_checks import (
    calculate_habit_severity,
    check_keyword_list,
    check_misspellings,
    check_negative_remarks,
)

EXAMPLE_DEGREE = "[BA or BSc] [subject], [class], [university], [start year] – [end year]"
EXAMPLE_DETAIL = "Relevant modules: [two or three, with marks]. Dissertation: [topic and what you found]."
# A grade such as "(A)", "B," or "A*AB", but not the "A" of "A levels".
SCHOOL_GRADE_PATTERN = re.compile(r"\b(?:[A-E]\*?){1,5}(?![\w-]| [Ll]evel)|UCAS")
# Grades follow their heading within the lines for the school's name and the subjects.
SCHOOL_ENTRY_LINE_COUNT = 3


def run_education_checks(facts: CvFacts) -> list[Finding | None]:
    education = facts.education
    degree_line = education.degree_line
    if degree_line is None:
        return [Finding("missing_education", rewrite=EXAMPLE_DEGREE)]
    date_lines = [line for line in education.lines if has_date(line.text)]
    if not date_lines and (keyword_list := check_keyword_list(education.lines, EXAMPLE_DEGREE)):
        return [keyword_list]
    return [
        check_degree_title(education, degree_line),
        check_degree_class(education, degree_line),
        check_institution(education, degree_line),
        check_degree_detail(facts, degree_line),
        check_school_grades(education),
        check_narrative(education),
        check_education_dates(date_lines, degree_line),
        check_negative_remarks(education.lines),
        check_misspellings(education.lines),
    ]


def check_education_dates(date_lines: Sequence[Statement], degree_line: Statement) -> Finding | None:
    if not date_lines:
        return build_undated_finding(degree_line.text)
    # A degree rightly precedes later short courses and certificates.
    return None if date_lines[0] is degree_line else check_date_order(date_lines)


def check_degree_title(education: Education, degree_line: Statement) -> Finding | None:
    if EducationTerm.DEGREE_TITLE in education.lines_by_term:
        return None
    rewrite = "[Award, such as BA or BSc (Hons)] [subject, as on your certificate]"
    return Finding("missing_degree_title", rewrite=rewrite, quote=degree_line.text)


def check_degree_class(education: Education, degree_line: Statement) -> Finding | None:
    terms = education.lines_by_term
    if EducationTerm.DEGREE_CLASS in terms or EducationTerm.UNCLASSIFIED_DEGREE in terms:
        return None
    title = max(degree_line.text.split("\t"), key=lambda cell: sum(map(str.isalpha, cell)))
    rewrite = f"{format_title(title)}, [First, 2:1 or 2:2, achieved or predicted]"
    return Finding("missing_degree_class", rewrite=rewrite, quote=degree_line.text)


def check_institution(education: Education, degree_line: Statement) -> Finding | None:
    if EducationTerm.INSTITUTION in education.lines_by_term:
        return None
    rewrite = f"{format_title(degree_line.text)}, [your university's full name]"
    return Finding("missing_institution", rewrite=rewrite, quote=degree_line.text)


def check_degree_detail(facts: CvFacts, degree_line: Statement) -> Finding | None:
    if EducationTerm.DEGREE_DETAIL in facts.education.lines_by_term or facts.project_bullets:
        return None
    return Finding("missing_degree_detail", rewrite=EXAMPLE_DETAIL, quote=degree_line.text)


def check_school_grades(education: Education) -> Finding | None:
    school_line = education.lines_by_term.get(EducationTerm.SCHOOL_QUALIFICATION)
    if school_line is None:
        return None
    index = education.lines.index(school_line)
    if any(
        SCHOOL_GRADE_PATTERN.search(line.text) for line in education.lines[index:][:SCHOOL_ENTRY_LINE_COUNT]
    ):
        return None
    rewrite = "[Subject] ([grade]), [subject] ([grade]), [subject] ([grade])"
    return Finding("missing_school_grades", rewrite=rewrite, quote=school_line.text)


def check_narrative(education: Education) -> Finding | None:
    matches = [line for line in education.lines if is_narrative(line)]
    if not matches:
        return None
    return Finding(
        "education_narrative",
        rewrite="[Subjects or modules], [grades], [a prize or project].",
        quote=split_sentences(matches[0].text)[0],
        severity=calculate_habit_severity(len(matches)),
        occurrence_count=len(matches),
    )
