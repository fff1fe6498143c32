"""Scores the pasted sections of a LinkedIn profile against a target role."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from gradlane.analysis.profile import checks
from gradlane.analysis.profile.facts import gather_facts
from gradlane.analysis.writing.candidate import resolve_target_role
from gradlane.analysis.writing.fixes import FULL_SCORE, Fix, build_fixes, calculate_score
from gradlane.content.loader import load_content

MAX_CRITERION_SCORE = 20
FIX_COUNT = 3


class CriterionName(StrEnum):
    HEADLINE = "headline"
    ABOUT = "about"
    EXPERIENCE = "experience"
    KEYWORDS = "keywords"
    CLARITY = "clarity"


CHECKS_BY_CRITERION = {
    CriterionName.HEADLINE: checks.run_headline_checks,
    CriterionName.ABOUT: checks.run_about_checks,
    CriterionName.EXPERIENCE: checks.run_experience_checks,
    CriterionName.KEYWORDS: checks.run_keyword_checks,
    CriterionName.CLARITY: checks.run_clarity_checks,
}


@dataclass(frozen=True, slots=True)
class CriterionFix:
    criterion: CriterionName
    fix: Fix


@dataclass(frozen=True, slots=True)
class ProfileScore:
    criterion_scores: Mapping[CriterionName, int]
    fixes: Sequence[CriterionFix]
    # False when the profile was scored on general graduate skills.
    is_role_known: bool

    @property
    def total(self) -> int:
        return sum(self.criterion_scores.values())


def score_profile(headline: str, about: str, experience: str, target_role: str) -> ProfileScore:
    role = resolve_target_role(target_role)
    facts = gather_facts(headline, about, experience, role)
    scores = {}
    fixes = []
    for name, run_checks in CHECKS_BY_CRITERION.items():
        findings = [finding for finding in run_checks(facts) if finding]
        penalties = load_penalties()[name]
        scores[name] = round(calculate_score(findings, penalties) * MAX_CRITERION_SCORE / FULL_SCORE)
        for fix in build_fixes(
            findings, penalties, part_name=name, weight=MAX_CRITERION_SCORE, role_name=role.name
        ):
            fixes.append(CriterionFix(name, fix))
    return ProfileScore(scores, select_top_fixes(fixes), role.is_known)


def select_top_fixes(fixes: Sequence[CriterionFix]) -> list[CriterionFix]:
    """Return the costliest fixes. A repeated title or rewrite is chosen only when nothing else is left."""
    distinct_fixes: list[CriterionFix] = []
    repeated_fixes: list[CriterionFix] = []
    for item in sorted(fixes, key=lambda item: -item.fix.points):
        is_repeat = any(
            item.fix.rewrite == other.fix.rewrite or item.fix.text == other.fix.text
            for other in distinct_fixes
        )
        (repeated_fixes if is_repeat else distinct_fixes).append(item)
    return (distinct_fixes + repeated_fixes)[:FIX_COUNT]


@cache
def load_penalties() -> Mapping[CriterionName, Mapping[str, int]]:
    return load_content("profile_penalties.yaml", dict[CriterionName, dict[str, int]])
