"""Checks on the Skills section."""

import re
import textwrap
from collections.abc import Sequence

from gradlane.analysis.cv.document import ParsedCv
from gradlane.analysis.cv.scoring.facts import CvFacts
from gradlane.analysis.matching.skills import SkillKind, add_implied_skills, load_skills
from gradlane.analysis.writing import skill_checks, wording_checks
from gradlane.analysis.writing.candidate import select_specific_skills
from gradlane.analysis.writing.fixes import Finding, calculate_shortfall
from gradlane.analysis.writing.lexicon import PhraseKind
from gradlane.analysis.writing.statements import Statement

# About two lines of a Skills section.
READY_LIST_SKILL_COUNT = 10
EXPECTED_SPECIFIC_SKILL_COUNT = 3
# Even a software graduate's full tool set is shorter than this.
MAX_LISTED_SKILL_COUNT = 40
# One tool missing from the list is not worth a fix.
MIN_UNLISTED_TOOL_COUNT = 2
MAX_HIDDEN_TEXT_QUOTE_LENGTH = 160
SELF_RATING_PATTERN = re.compile(r"[★☆●○⭐]{3,}|\b(?:10|\d)/(?:5|10)\b|\b\d+ out of (?:5|10)\b")


def run_skills_checks(facts: CvFacts) -> list[Finding | None]:
    lines = facts.skill_lines
    if not lines:
        return [build_missing_skills_finding(facts)]
    return [
        *skill_checks.run_role_skill_checks(facts.candidate, [line.text for line in lines]),
        check_unsupported_list(facts),
        check_generic_skills(facts),
        check_unlisted_tools(facts),
        check_skill_count(facts),
        check_basic_it_skills(lines),
        check_self_ratings(lines),
        wording_checks.check_cliches(lines, "[Skill]: [where you used it, and what came of it]"),
        wording_checks.check_misspellings(lines),
    ]


def build_missing_skills_finding(facts: CvFacts) -> Finding:
    names = _rank_skills(facts)
    tools = [name for name in names if load_skills()[name].kind is SkillKind.TOOL][:READY_LIST_SKILL_COUNT]
    others = [name for name in names if load_skills()[name].kind is not SkillKind.TOOL][
        :READY_LIST_SKILL_COUNT
    ]
    lines = [
        f"{label}: {', '.join(group)}" for label, group in (("Skills", others), ("Tools", tools)) if group
    ]
    rewrite = "\n".join(lines) or "Skills: [the tools, techniques and languages that you have used]"
    return Finding("missing_skills", rewrite=rewrite, skills=(*others, *tools))


def check_unsupported_list(facts: CvFacts) -> Finding | None:
    """Report a list of skills in a CV that has no sentence about anything its author did."""
    if not facts.listed_skills or any(
        item.is_evidence for item in (*facts.candidate.bullets, *facts.project_bullets)
    ):
        return None
    rewrite = f"{facts.listed_skills[0]}: [where you used it, and what came of it]"
    return Finding("keyword_list", rewrite=rewrite, quote=facts.skill_lines[0].text)


def check_hidden_text(cv: ParsedCv) -> Finding | None:
    if not cv.hidden_text:
        return None
    return Finding(
        "hidden_text",
        rewrite="Delete it, and put [the skills that you really have] in your visible Skills section.",
        quote=textwrap.shorten(cv.hidden_text, MAX_HIDDEN_TEXT_QUOTE_LENGTH, placeholder=""),
    )


def check_generic_skills(facts: CvFacts) -> Finding | None:
    role_skills = facts.candidate.role.profile.core_skills
    specific_names = {
        *select_specific_skills(facts.listed_skills),
        *set(role_skills) & set(facts.listed_skills),
    }
    severity = calculate_shortfall(len(specific_names), EXPECTED_SPECIFIC_SKILL_COUNT)
    # An unknown role's own techniques are outside the vocabulary, so they cannot be told from generic ones.
    if not severity or not facts.candidate.role.is_known:
        return None
    names = select_specific_skills(_rank_skills(facts))[:READY_LIST_SKILL_COUNT]
    rewrite = ", ".join([*names, "[other tools, techniques or languages that you have used]"])
    return Finding("generic_skills", rewrite=rewrite, quote=facts.skill_lines[0].text, severity=severity)


def check_unlisted_tools(facts: CvFacts) -> Finding | None:
    unlisted_names = set(facts.named_skills) - add_implied_skills(facts.listed_skills)
    names = [
        name
        for name in facts.candidate.role.select_skills(unlisted_names)
        if load_skills()[name].kind is SkillKind.TOOL
    ]
    if len(names) < MIN_UNLISTED_TOOL_COUNT:
        return None
    rewrite = f"Tools: {', '.join(names)}"
    return Finding("unlisted_skills", rewrite=rewrite, quote=facts.skill_lines[0].text, skills=tuple(names))


def check_skill_count(facts: CvFacts) -> Finding | None:
    if len(facts.listed_skills) <= MAX_LISTED_SKILL_COUNT:
        return None
    rewrite = ", ".join(_rank_skills(facts)[:READY_LIST_SKILL_COUNT])
    return Finding("too_many_skills", rewrite=rewrite, quote=facts.skill_lines[0].text)


def check_basic_it_skills(lines: Sequence[Statement]) -> Finding | None:
    rewrite = "[Program]: [what you can do in it]"
    return wording_checks.check_phrases(
        "basic_it_skills", PhraseKind.BASIC_IT_SKILL, lines, lambda _: rewrite
    )


def check_self_ratings(lines: Sequence[Statement]) -> Finding | None:
    for line in lines:
        if rating := SELF_RATING_PATTERN.search(line.text):
            rewrite = SELF_RATING_PATTERN.sub("[what you have used it for]", " ".join(line.text.split()))
            return Finding("self_ratings", rewrite=rewrite, quote=line.text, highlight=rating[0])
    return None


def _rank_skills(facts: CvFacts) -> list[str]:
    """Return the skills that the CV names: specific ones first, and among those the role's."""
    names = dict.fromkeys([*facts.candidate.role.select_skills(set(facts.named_skills)), *facts.named_skills])
    return sorted(names, key=lambda name: load_skills()[name].is_transferable)
