"""Gathers, in one pass over a CV, everything that the checks read."""

from collections.abc import Sequence
from dataclasses import dataclass

from gradlane.analysis.cv.document import CvLine, CvSection, OtherSectionName, ParsedCv, SectionName
from gradlane.analysis.cv.scoring.education import Education, describe_graduate, is_narrative, parse_education
from gradlane.analysis.cv.scoring.entries import Entry, parse_entries
from gradlane.analysis.matching.skills import add_implied_skills
from gradlane.analysis.writing.candidate import Candidate, TargetRole
from gradlane.analysis.writing.statements import (
    Statement,
    find_statement_skills,
    parse_statement,
    split_sentences,
)

# Hobbies and referees' job titles are not the candidate's skills.
SECTIONS_WITHOUT_SKILLS = (OtherSectionName.INTERESTS, OtherSectionName.REFERENCES)


@dataclass(frozen=True, slots=True)
class CvFacts:
    cv: ParsedCv
    candidate: Candidate
    summary_sentences: Sequence[Statement]
    experience_entries: Sequence[Entry]
    project_bullets: Sequence[Statement]
    education: Education
    skill_lines: Sequence[Statement]
    # Skills as they are named, without implied ones.
    listed_skills: Sequence[str]
    named_skills: Sequence[str]
    # Skills that the experience and project bullets show, with implied ones.
    experience_skills: set[str]


def gather_facts(cv: ParsedCv, role: TargetRole) -> CvFacts:
    summary = [
        parse_statement(sentence)
        for line in get_lines(cv.sections.get(SectionName.SUMMARY))
        for sentence in split_sentences(line.text)
    ]
    entries = parse_entries(get_lines(cv.sections.get(SectionName.EXPERIENCE)))
    projects = parse_entries(get_lines(cv.other_sections.get(OtherSectionName.PROJECTS)))
    education = parse_education(get_lines(cv.sections.get(SectionName.EDUCATION)))
    skill_lines = [parse_statement(line.text) for line in get_lines(cv.sections.get(SectionName.SKILLS))]
    bullets = [bullet for entry in entries for bullet in entry.bullets]
    project_bullets = [bullet for entry in projects for bullet in entry.bullets]

    all_bullets = bullets + project_bullets
    experience_skills = find_statement_skills([bullet for bullet in all_bullets if bullet.is_evidence])
    study_skills = find_statement_skills([line for line in education.lines if not is_narrative(line)])
    listed_skills = find_statement_skills(skill_lines)
    other_skills = find_statement_skills(
        summary
        + [bullet for bullet in all_bullets if not bullet.is_evidence]
        + [line for entry in entries + projects for line in entry.title_lines],
        [
            section.text
            for name, section in cv.other_sections.items()
            if name is not OtherSectionName.PROJECTS and name not in SECTIONS_WITHOUT_SKILLS
        ],
    )
    named_skills = list(dict.fromkeys(listed_skills + experience_skills + study_skills + other_skills))

    return CvFacts(
        cv=cv,
        candidate=Candidate(
            role=role,
            skills=add_implied_skills(named_skills),
            evidenced_skills=add_implied_skills(experience_skills + study_skills),
            bullets=bullets,
            description=describe_graduate(education),
        ),
        summary_sentences=summary,
        experience_entries=entries,
        project_bullets=project_bullets,
        education=education,
        skill_lines=skill_lines,
        listed_skills=listed_skills,
        named_skills=named_skills,
        experience_skills=add_implied_skills(experience_skills),
    )


def get_lines(section: CvSection | None) -> Sequence[CvLine]:
    return section.lines if section else ()
