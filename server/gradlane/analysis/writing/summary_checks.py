"""Checks on a CV's personal profile or a LinkedIn About section. `sentences` is never empty."""

from collections.abc import Sequence
from dataclasses import replace

from gradlane.analysis.matching.role_resolver import find_mentioned_role_ids, split_title_words
from gradlane.analysis.matching.skills import add_implied_skills, find_skills
from gradlane.analysis.writing.candidate import (
    Candidate,
    TargetRole,
    format_leading_skills,
    select_specific_skills,
    write_aim,
    write_best_result,
    write_introduction,
    write_summary,
)
from gradlane.analysis.writing.fixes import Finding, calculate_shortfall
from gradlane.analysis.writing.lexicon import PhraseKind
from gradlane.analysis.writing.statements import YEAR_PATTERN, Statement, find_statement_skills
from gradlane.analysis.writing.wording_checks import check_keyword_list, check_phrases

# One skill can be a passing mention. Two show a direction.
EXPECTED_SUMMARY_SKILL_COUNT = 2
# Naming this many of the role's specific skills is as concrete as quoting a figure.
CONCRETE_SUMMARY_SKILL_COUNT = 3


def run_summary_checks(
    sentences: Sequence[Statement], candidate: Candidate, min_word_count: int, max_word_count: int
) -> list[Finding | None]:
    if keyword_list := check_keyword_list(sentences):
        return [replace(keyword_list, rewrite=write_summary(candidate))]
    skills = candidate.role.select_skills(add_implied_skills(find_statement_skills(sentences)))
    return [
        check_summary_length(sentences, candidate, min_word_count, max_word_count),
        check_summary_target(sentences, candidate.role),
        check_unfocused_aim(sentences, candidate.role),
        check_summary_evidence(sentences, candidate, skills),
        check_summary_skills(sentences, candidate, skills),
    ]


def is_role_named(text: str, role: TargetRole) -> bool:
    """Accept any title of the role's profile, or the words of its name in any order."""
    words = split_title_words(text)
    if any(name_words.issubset(words) for name_words in role.name_word_sets):
        return True
    return role.profile.id in find_mentioned_role_ids(words)


def find_role_skills(text: str, role: TargetRole) -> list[str]:
    return role.select_skills(add_implied_skills(find_skills(text)))


def check_summary_length(
    sentences: Sequence[Statement], candidate: Candidate, min_word_count: int, max_word_count: int
) -> Finding | None:
    # A sentence of clichés says nothing, so it does not make a summary long enough.
    content_word_count = sum(item.word_count for item in sentences if not item.has_cliche)
    if sum(sentence.word_count for sentence in sentences) > max_word_count:
        return Finding("long_summary", rewrite=write_summary(candidate), quote=sentences[0].text)
    if severity := calculate_shortfall(content_word_count, min_word_count):
        return Finding("short_summary", write_summary(candidate), quote=sentences[0].text, severity=severity)
    return None


def check_summary_target(sentences: Sequence[Statement], role: TargetRole) -> Finding | None:
    if is_role_named(" ".join(sentence.text for sentence in sentences), role):
        return None
    return Finding("untargeted_summary", rewrite=write_aim(role), quote=sentences[-1].text)


def check_unfocused_aim(sentences: Sequence[Statement], role: TargetRole) -> Finding | None:
    return check_phrases("unfocused_aim", PhraseKind.UNFOCUSED_AIM, sentences, lambda _: write_aim(role))


def check_summary_evidence(
    sentences: Sequence[Statement], candidate: Candidate, summary_skills: Sequence[str]
) -> Finding | None:
    has_fact = any(
        (sentence.has_quantity or sentence.has_outcome) and not sentence.has_cliche for sentence in sentences
    )
    has_cliche = any(sentence.has_cliche for sentence in sentences)
    is_specific = len(select_specific_skills(summary_skills)) >= CONCRETE_SUMMARY_SKILL_COUNT
    if has_fact or (is_specific and not has_cliche):
        return None
    return Finding("summary_without_evidence", rewrite=write_best_result(candidate), quote=sentences[0].text)


def check_summary_skills(
    sentences: Sequence[Statement], candidate: Candidate, summary_skills: Sequence[str]
) -> Finding | None:
    severity = calculate_shortfall(len(summary_skills), EXPECTED_SUMMARY_SKILL_COUNT)
    if not severity:
        return None
    opening = sentences[0]
    # An opening that states facts is kept, and the skills follow it.
    if opening.has_quantity or YEAR_PATTERN.search(opening.text):
        rewrite = f"{opening.text.rstrip('.!')}. Key skills include {format_leading_skills(candidate)}."
    else:
        rewrite = write_introduction(candidate)
    return Finding("summary_without_skills", rewrite=rewrite, quote=opening.text, severity=severity)
