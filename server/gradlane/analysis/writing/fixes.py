"""Turns what the checks find into a score and ranked fixes."""

import math
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from gradlane.analysis.writing.rewrites import lowercase_first_letter
from gradlane.analysis.writing.statements import MAX_SENTENCE_LENGTH
from gradlane.content.loader import ContentModel, load_content

FULL_SCORE = 100
MAX_IMPACT = 10
# Only a line of thousands of characters gives a longer rewrite.
MAX_REWRITE_LENGTH = 1000


@dataclass(slots=True)
class Finding:
    """One check's result. Repeats of a fault make one finding, which quotes the clearest of them."""

    check_id: str
    rewrite: str
    quote: str | None = None
    # A substring of `quote`.
    highlight: str | None = None
    skills: tuple[str, ...] = ()
    # The share of the check's penalty that applies, above 0 and at most 1.
    severity: float = 1.0
    occurrence_count: int = 1


@dataclass(slots=True)
class Fix:
    # Identifies the same fault in a later scan.
    key: str
    text: str
    reason: str
    rewrite: str
    quote: str | None
    highlight: str | None
    skills: tuple[str, ...]
    occurrence_count: int
    # What the fault costs, in points of the overall score.
    points: float

    @property
    def impact(self) -> int:
        return min(max(math.ceil(self.points), 1), MAX_IMPACT)


class Advice(ContentModel):
    title: str
    reason: str
    # Checks that one edit would satisfy share a group, and make one fix.
    group: str | None = None


@cache
def load_advice() -> Mapping[str, Advice]:
    return load_content("writing/advice.yaml", dict[str, Advice])


def calculate_shortfall(actual: float, expected: float) -> float:
    """Return the severity of having `actual` where `expected` is needed: 0 if met, 1 if `actual` is 0."""
    return max(1 - actual / expected, 0)


def calculate_score(findings: Iterable[Finding], penalties: Mapping[str, int]) -> int:
    """Return 0–100. Findings only subtract, so removing one cannot lower the score."""
    return max(round(FULL_SCORE - _sum_penalties(findings, penalties)), 0)


def build_fixes(
    findings: Iterable[Finding], penalties: Mapping[str, int], *, part_name: str, weight: int, role_name: str
) -> tuple[Fix, ...]:
    """Return the fixes for a part that is worth `weight` points of the overall score, costliest first."""
    findings_by_group: dict[str, list[Finding]] = {}
    for finding in sorted(findings, key=lambda finding: -penalties[finding.check_id] * finding.severity):
        findings_by_group.setdefault(load_advice()[finding.check_id].group or finding.check_id, []).append(
            finding
        )
    fixes = [
        _build_fix(
            f"{part_name}.{group}",
            grouped,
            _sum_penalties(grouped, penalties) * weight / FULL_SCORE,
            role_name,
        )
        for group, grouped in findings_by_group.items()
    ]
    return tuple(sorted(fixes, key=lambda fix: -fix.points))


def _build_fix(key: str, findings: Sequence[Finding], points: float, role_name: str) -> Fix:
    """Show the first of `findings` in full, and name the others."""
    finding, *other_findings = findings
    quote = finding.quote and finding.quote[:MAX_SENTENCE_LENGTH]
    advice = load_advice()
    reason = advice[finding.check_id].reason.format(role=role_name)
    if finding.occurrence_count > 1:
        reason += f" We found {finding.occurrence_count} like this."
    if other_findings:
        titles = (lowercase_first_letter(advice[other.check_id].title) for other in other_findings)
        reason += f" While you're there: {'; '.join(titles)}."
    return Fix(
        key=key,
        text=advice[finding.check_id].title,
        reason=reason,
        rewrite=finding.rewrite[:MAX_REWRITE_LENGTH],
        quote=quote,
        highlight=finding.highlight if quote and finding.highlight and finding.highlight in quote else None,
        skills=finding.skills,
        occurrence_count=finding.occurrence_count,
        points=round(points, 2),
    )


def _sum_penalties(findings: Iterable[Finding], penalties: Mapping[str, int]) -> float:
    return math.fsum([penalties[finding.check_id] * finding.severity for finding in findings])
