"""Gathers what the checks read from the pasted sections of a LinkedIn profile."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from gradlane.analysis.cv.document import CvLine
from gradlane.analysis.cv.scoring.entries import parse_entries
from gradlane.analysis.matching.role_profiles import load_role_profiles
from gradlane.analysis.matching.skills import add_implied_skills, find_skills
from gradlane.analysis.phrase_index import PhraseIndex
from gradlane.analysis.writing.candidate import UNKNOWN_SUBJECT, Candidate, TargetRole
from gradlane.analysis.writing.statements import Statement, parse_statement, split_sentences

# Typed bullets, list numbers and the emoji that people use as bullets.
BULLET_MARKER_PATTERN = re.compile(r"^(?:[^\w£$€(\[\"“]+|\d{1,2}[.)] )")


@dataclass(frozen=True, slots=True)
class ProfileFacts:
    headline: Statement
    about_sentences: Sequence[Statement]
    # Experience as pasted, with its job titles. `candidate.bullets` has only the descriptions.
    experience_lines: Sequence[CvLine]
    candidate: Candidate


def gather_facts(headline: str, about: str, experience: str, role: TargetRole) -> ProfileFacts:
    headline_statement = parse_statement(" ".join(headline.split()))
    about_sentences = [parse_statement(line.text) for line in _split_lines(about)]
    experience_lines = _split_lines(experience)
    bullets = [bullet for entry in parse_entries(experience_lines) for bullet in entry.bullets]
    examples = [sentence for sentence in about_sentences if sentence.has_action_verb or sentence.has_quantity]
    evidence = "\n".join(statement.text for statement in bullets + examples if statement.is_evidence)
    return ProfileFacts(
        headline=headline_statement,
        about_sentences=about_sentences,
        experience_lines=experience_lines,
        candidate=Candidate(
            role=role,
            skills=add_implied_skills(find_skills(f"{headline}\n{about}\n{experience}")),
            evidenced_skills=add_implied_skills(find_skills(evidence)),
            bullets=bullets,
            description=_find_description([headline_statement, *about_sentences]),
        ),
    )


def _split_lines(text: str) -> list[CvLine]:
    """Return one line for each sentence, because LinkedIn descriptions are as often paragraphs as bullets."""
    lines = []
    for line in map(str.strip, text.splitlines()):
        content = BULLET_MARKER_PATTERN.sub("", line)
        lines += [CvLine(sentence, is_bullet=content != line) for sentence in split_sentences(content)]
    return lines


def _find_description(statements: Sequence[Statement]) -> str:
    for statement in statements:
        for match in _build_description_index().find_matches(statement.tokens):
            return match.value
    return f"{UNKNOWN_SUBJECT} graduate"


@cache
def _build_description_index() -> PhraseIndex[str]:
    subjects = {subject for profile in load_role_profiles().values() for subject in profile.qualifications}
    descriptions = [
        f"{subject} {status}" for subject in sorted(subjects) for status in ("graduate", "student")
    ]
    return PhraseIndex((description, description) for description in descriptions)
