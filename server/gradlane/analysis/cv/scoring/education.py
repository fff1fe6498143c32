"""Finds the degree and its particulars in an Education section."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from gradlane.analysis.cv.document import CvLine
from gradlane.analysis.cv.scoring.entries import MONTH, has_date
from gradlane.analysis.cv.scoring.terms import EducationTerm, build_education_index
from gradlane.analysis.phrase_index import get_character_span
from gradlane.analysis.writing.candidate import UNKNOWN_SUBJECT
from gradlane.analysis.writing.statements import Statement, parse_statement

SUBJECT_WORD = rf"(?!University|College|First|Upper|Lower|{MONTH}[ ]\d)[A-Z][a-z]+\b"
SUBJECT_PATTERN = re.compile(
    rf"""
    (?: [ ]?\(?Hons\)? )? (?: [ ]of[ ][A-Z][a-z]+ ,? )? (?: [ ]in )? [ ]     # the rest of the award
    (?P<subject> (?> {SUBJECT_WORD} (?: [ ] (?:and[ ]|&[ ])? {SUBJECT_WORD} )* ) )
    (?! [ ](?:University|College)(?![ ]of) )                                # not "Durham University"
    """,
    re.VERBOSE,
)
DEGREE_WORDS = frozenset({"degree", "university", "uni"})


@dataclass(frozen=True, slots=True)
class Education:
    lines: Sequence[Statement]
    # The first line in which each kind of term appears.
    lines_by_term: Mapping[EducationTerm, Statement]
    degree_line: Statement | None
    subject: str | None


def parse_education(cv_lines: Sequence[CvLine]) -> Education:
    lines = [parse_statement(line.text) for line in cv_lines]
    lines_by_term: dict[EducationTerm, Statement] = {}
    subject = None
    # "I had to do a dissertation" tells the reader nothing, so narrative earns no credit.
    for line in (line for line in lines if not is_narrative(line)):
        for match in build_education_index().find_matches(line.tokens):
            if EducationTerm.DEGREE_TITLE in match.value and EducationTerm.DEGREE_TITLE not in lines_by_term:
                _, title_end = get_character_span(line.text, match.start, match.end)
                subject_match = SUBJECT_PATTERN.match(line.text, title_end)
                subject = subject_match["subject"] if subject_match else None
            for term in match.value:
                lines_by_term.setdefault(term, line)
    if degree_line := lines_by_term.get(EducationTerm.DEGREE_TITLE):
        return Education(lines, lines_by_term, degree_line, subject)
    return Education(lines, lines_by_term, _find_untitled_degree_line(lines), subject=None)


def is_narrative(line: Statement) -> bool:
    return "i" in line.tokens and ("I " in line.text or line.is_first_person) and not line.has_quantity


def describe_graduate(education: Education) -> str:
    status = "student" if EducationTerm.IN_PROGRESS in education.lines_by_term else "graduate"
    return f"{education.subject or UNKNOWN_SUBJECT} {status}"


def _find_untitled_degree_line(lines: Sequence[Statement]) -> Statement | None:
    """Return the line that stands for a degree with no award, such as "History degree" or "History 2026"."""
    for index, line in enumerate(lines):
        if DEGREE_WORDS.isdisjoint(line.tokens) or is_narrative(line):
            continue
        is_under_dated_title = index > 0 and not has_date(line.text) and "\t" in lines[index - 1].text
        return lines[index - 1] if is_under_dated_title else line
    return lines[0] if lines else None
