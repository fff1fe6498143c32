"""Checks on the Experience section."""

from collections.abc import Sequence

from gradlane.analysis.cv.document import ParsedCv
from gradlane.analysis.cv.scoring.entries import (
    Entry,
    build_undated_finding,
    check_date_formats,
    check_date_order,
    format_title,
    has_date,
)
from gradlane.analysis.cv.scoring.facts import CvFacts
from gradlane.analysis.writing import bullet_checks, wording_checks
from gradlane.analysis.writing.fixes import Finding
from gradlane.analysis.writing.lexicon import OpeningKind
from gradlane.analysis.writing.rewrites import EXAMPLE_BULLET
from gradlane.analysis.writing.summary_checks import is_role_named

EXAMPLE_TITLE = "[Job title], [employer], [start month and year] – [end month and year]"
# Two roles of three points each is the least that shows a pattern.
EXPECTED_BULLET_COUNT = 6
# Careers services advise three to six points a role. The margin allows for a placement year.
MAX_ENTRY_BULLET_COUNT = 8
MAX_PAGE_COUNT = 2


def run_experience_checks(facts: CvFacts) -> list[Finding | None]:
    entries = facts.experience_entries
    if not entries:
        return [Finding("missing_experience", rewrite=f"{EXAMPLE_TITLE}. {EXAMPLE_BULLET}")]
    bullets = facts.candidate.bullets
    titled_entries = [entry for entry in entries if entry.title_lines]
    date_lines = [entry.date_line for entry in entries if entry.date_line]
    opens_with_target_role = _is_target_role_first(facts)
    all_lines = [line for entry in entries for line in entry.title_lines + entry.bullets]
    return [
        bullet_checks.check_outcomes(bullets, facts.project_bullets),
        bullet_checks.check_scale(bullets, facts.project_bullets),
        bullet_checks.check_substance([*facts.project_bullets, *bullets], EXPECTED_BULLET_COUNT),
        None
        if opens_with_target_role and bullets
        else bullet_checks.check_relevance(facts.candidate, facts.experience_skills),
        *(bullet_checks.check_weak_opening(bullets, kind) for kind in OpeningKind),
        bullet_checks.check_action_verbs(bullets),
        bullet_checks.check_first_person(bullets),
        bullet_checks.check_long_bullets(bullets),
        bullet_checks.check_short_bullets(bullets),
        bullet_checks.check_repeated_verb(bullets),
        bullet_checks.check_duplicate_bullets(bullets),
        wording_checks.check_keyword_list(bullets if date_lines else all_lines),
        wording_checks.check_cliches(bullets, EXAMPLE_BULLET),
        wording_checks.check_vague_wording(bullets),
        wording_checks.check_informal_wording(bullets),
        wording_checks.check_negative_remarks(bullets),
        wording_checks.check_misspellings(all_lines),
        check_entry_dates(entries),
        None if opens_with_target_role else check_date_order(date_lines),
        check_date_formats(date_lines),
        check_undescribed_entries(titled_entries),
        check_crowded_entries(titled_entries),
        check_page_count(facts.cv, titled_entries),
    ]


def _is_target_role_first(facts: CvFacts) -> bool:
    """A job in the target role is relevant in itself, and may come first whatever its dates."""
    title = " ".join(line.text for line in facts.experience_entries[0].title_lines)
    return facts.candidate.role.is_known and is_role_named(title, facts.candidate.role)


def check_entry_dates(entries: Sequence[Entry]) -> Finding | None:
    if not any(entry.title_lines for entry in entries):
        if any(has_date(bullet.text) for entry in entries for bullet in entry.bullets):
            return None
        return Finding("undated_entries", rewrite=EXAMPLE_TITLE, quote=entries[0].bullets[0].text)
    titled_entries = [entry for entry in entries if entry.title_lines]
    undated = [entry for entry in titled_entries if not entry.date_line]
    # Among dated entries, an undated line with no points under it is a subheading or a location.
    if len(undated) < len(titled_entries):
        undated = [entry for entry in undated if entry.bullets]
    if not undated:
        return None
    return build_undated_finding(undated[0].title, len(undated) / len(titled_entries), len(undated))


def check_undescribed_entries(entries: Sequence[Entry]) -> Finding | None:
    """Report a section whose first two entries have no points. Older jobs may be a single line."""
    if not entries or any(entry.bullets for entry in entries[:2]):
        return None
    return Finding("undescribed_entries", rewrite=EXAMPLE_BULLET, quote=entries[0].title)


def check_crowded_entries(entries: Sequence[Entry]) -> Finding | None:
    matches = [entry for entry in entries if len(entry.bullets) > MAX_ENTRY_BULLET_COUNT]
    if not matches:
        return None
    rewrite = f"Keep [the five points with the best results] of the {len(matches[0].bullets)} here."
    return Finding("crowded_entries", rewrite=rewrite, quote=matches[0].title, occurrence_count=len(matches))


def check_page_count(cv: ParsedCv, entries: Sequence[Entry]) -> Finding | None:
    if cv.page_count <= MAX_PAGE_COUNT:
        return None
    if not entries:
        return Finding("long_cv", rewrite="Cut [anything that the role does not need].")
    rewrite = f"Cut older roles such as “{format_title(entries[-1].title)}” to one line each."
    return Finding("long_cv", rewrite=rewrite, quote=entries[-1].title)
