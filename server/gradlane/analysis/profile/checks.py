"""The checks behind each criterion of a LinkedIn profile. Most are the CV's own."""

from collections.abc import Sequence

from gradlane.analysis.profile.facts import ProfileFacts
from gradlane.analysis.writing import bullet_checks, skill_checks, summary_checks, wording_checks
from gradlane.analysis.writing.candidate import (
    Candidate,
    select_leading_skills,
    write_best_result,
    write_introduction,
    write_summary,
)
from gradlane.analysis.writing.fixes import Finding, calculate_shortfall
from gradlane.analysis.writing.lexicon import OpeningKind, PhraseKind
from gradlane.analysis.writing.rewrites import EXAMPLE_BULLET
from gradlane.analysis.writing.statements import Statement

# LinkedIn allows 220 characters, but search results show about half of that.
MAX_HEADLINE_LENGTH = 140
EXPECTED_HEADLINE_SKILL_COUNT = 2
MIN_ABOUT_WORD_COUNT = 30
# Readers rarely go further, although LinkedIn allows about 400 words.
MAX_ABOUT_WORD_COUNT = 300
# A profile summarises a CV, so it needs half as many points.
EXPECTED_BULLET_COUNT = 3
# With fewer words than this in all, there is no style to judge.
MIN_PROFILE_WORD_COUNT = 40
# Plain-English guidance keeps sentences well under this length.
MAX_SENTENCE_WORD_COUNT = 35


def run_headline_checks(facts: ProfileFacts) -> list[Finding | None]:
    headline, role = facts.headline, facts.candidate.role
    rewrite = write_headline(facts.candidate)
    if not headline.tokens:
        return [Finding("missing_headline", rewrite=rewrite)]
    skill_count = len(summary_checks.find_role_skills(headline.text, role))
    skill_shortfall = calculate_shortfall(skill_count, EXPECTED_HEADLINE_SKILL_COUNT)
    is_targeted = summary_checks.is_role_named(headline.text, role)
    return [
        None if is_targeted else Finding("untargeted_headline", rewrite, headline.text),
        Finding("headline_without_skills", rewrite, headline.text, severity=skill_shortfall)
        if skill_shortfall
        else None,
        Finding("long_headline", rewrite, headline.text)
        if len(headline.text) > MAX_HEADLINE_LENGTH
        else None,
        wording_checks.check_cliches([headline], rewrite),
        wording_checks.check_phrases(
            "unfocused_aim", PhraseKind.UNFOCUSED_AIM, [headline], lambda _: rewrite
        ),
        Finding("headline_result", f"{headline.text} | [your best result, in five words]", headline.text),
    ]


def run_about_checks(facts: ProfileFacts) -> list[Finding | None]:
    sentences, candidate = facts.about_sentences, facts.candidate
    if not sentences:
        return [Finding("missing_about", rewrite=write_summary(candidate))]
    closing_line = "I can start in [month]. Message me here or at [your e-mail address]."
    return [
        *summary_checks.run_summary_checks(sentences, candidate, MIN_ABOUT_WORD_COUNT, MAX_ABOUT_WORD_COUNT),
        wording_checks.check_cliches(sentences, write_introduction(candidate)),
        Finding("call_to_action", rewrite=closing_line, quote=sentences[-1].text),
    ]


def run_experience_checks(facts: ProfileFacts) -> list[Finding | None]:
    bullets = facts.candidate.bullets
    if not bullets:
        title = facts.experience_lines[0].text if facts.experience_lines else None
        rewrite = f"{title or '[Job title] at [employer]'}: {EXAMPLE_BULLET}"
        return [Finding("missing_profile_experience", rewrite=rewrite, quote=title)]
    return [
        bullet_checks.check_outcomes(bullets),
        bullet_checks.check_scale(bullets),
        bullet_checks.check_substance(bullets, EXPECTED_BULLET_COUNT),
        *(bullet_checks.check_weak_opening(bullets, kind) for kind in OpeningKind),
        wording_checks.check_keyword_list(bullets),
        wording_checks.check_cliches(bullets, EXAMPLE_BULLET),
        Finding(
            "featured_work", rewrite="See the work: [link to something you can share].", quote=bullets[0].text
        ),
    ]


def run_keyword_checks(facts: ProfileFacts) -> list[Finding | None]:
    lines = [facts.headline.text] if facts.headline.text else []
    return skill_checks.run_role_skill_checks(facts.candidate, lines)


def run_clarity_checks(facts: ProfileFacts) -> list[Finding | None]:
    candidate = facts.candidate
    prose = [*facts.about_sentences, *candidate.bullets]
    return [
        check_text_amount([facts.headline, *prose], candidate),
        check_sentence_length(prose),
        wording_checks.check_cliches(prose, write_best_result(candidate)),
        wording_checks.check_keyword_list(prose),
        wording_checks.check_misspellings([facts.headline, *prose]),
        wording_checks.check_negative_remarks(prose),
        wording_checks.check_vague_wording(candidate.bullets),
        wording_checks.check_informal_wording(prose),
    ]


def write_headline(candidate: Candidate) -> str:
    skills = ", ".join(select_leading_skills(candidate)) or "[two or three skills that the role needs]"
    return f"{candidate.description} seeking {candidate.role.name} roles | {skills}"


def check_text_amount(statements: Sequence[Statement], candidate: Candidate) -> Finding | None:
    severity = calculate_shortfall(
        sum(statement.word_count for statement in statements), MIN_PROFILE_WORD_COUNT
    )
    return Finding("little_text", rewrite=write_summary(candidate), severity=severity) if severity else None


def check_sentence_length(sentences: Sequence[Statement]) -> Finding | None:
    matches = [sentence for sentence in sentences if sentence.word_count > MAX_SENTENCE_WORD_COUNT]
    if not matches:
        return None
    return Finding(
        "long_sentences",
        rewrite="[Your main point, in under 20 words]. [The detail that supports it].",
        quote=matches[0].text,
        severity=wording_checks.calculate_habit_severity(len(matches)),
        occurrence_count=len(matches),
    )
