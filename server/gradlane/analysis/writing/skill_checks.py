"""Checks of a person's skills against the target role. `lines` are those where they list skills."""

from collections.abc import Sequence

from gradlane.analysis.matching.skills import SkillKind, load_skills
from gradlane.analysis.writing.candidate import Candidate, format_skill
from gradlane.analysis.writing.fixes import Finding, calculate_shortfall

# Employers do not expect a graduate to have every core skill.
EXPECTED_CORE_SKILL_SHARE = 0.8
EXPECTED_SUPPORTING_SKILL_COUNT = 3
# Enough examples to cover the competency questions of a first interview.
EXPECTED_EVIDENCED_SKILL_COUNT = 5
# More suggestions than this would invite padding.
MAX_SUGGESTED_SKILL_COUNT = 5


def run_role_skill_checks(candidate: Candidate, lines: Sequence[str]) -> list[Finding | None]:
    quote = max(lines, key=len, default=None)
    return [
        check_core_skills(candidate, quote),
        check_supporting_skills(candidate, quote),
        check_skill_evidence(candidate, lines),
    ]


def check_core_skills(candidate: Candidate, quote: str | None) -> Finding | None:
    names = candidate.role.profile.core_skills
    expected_count = round(len(names) * EXPECTED_CORE_SKILL_SHARE)
    return _check_skill_coverage("missing_core_skills", candidate, names, expected_count, quote)


def check_supporting_skills(candidate: Candidate, quote: str | None) -> Finding | None:
    names = candidate.role.profile.supporting_skills
    return _check_skill_coverage(
        "missing_supporting_skills", candidate, names, EXPECTED_SUPPORTING_SKILL_COUNT, quote
    )


def check_skill_evidence(candidate: Candidate, lines: Sequence[str]) -> Finding | None:
    role = candidate.role
    evidenced_count = len(role.select_skills(candidate.evidenced_skills))
    severity = calculate_shortfall(evidenced_count, EXPECTED_EVIDENCED_SKILL_COUNT)
    if not severity:
        return None
    claimed_names = role.select_skills(candidate.skills - candidate.evidenced_skills)
    tool_names = [name for name in claimed_names if load_skills()[name].kind is SkillKind.TOOL]
    if not claimed_names:
        rewrite = "Used [a skill from the advert] to [task] at [employer or project], which [result]."
    elif tool_names:
        rewrite = f"Used {tool_names[0]} to [task] at [employer or project], which [result]."
    else:
        rewrite = f"[An example of your {format_skill(claimed_names[0])} in practice], which [result]."
    example_name = next(iter(tool_names + claimed_names), "").casefold()
    quote = max(lines, key=lambda line: (example_name in line.casefold(), len(line)), default=None)
    skills = tuple(claimed_names[:MAX_SUGGESTED_SKILL_COUNT])
    return Finding("unevidenced_skills", rewrite=rewrite, quote=quote, skills=skills, severity=severity)


def _check_skill_coverage(
    check_id: str, candidate: Candidate, names: Sequence[str], expected_count: int, quote: str | None
) -> Finding | None:
    missing_names = [name for name in names if name not in candidate.skills]
    severity = calculate_shortfall(len(names) - len(missing_names), expected_count)
    if not severity:
        return None
    return Finding(
        check_id,
        rewrite=f"[{missing_names[0]}, if you have this skill]: [where you used it].",
        quote=quote,
        skills=tuple(missing_names[:MAX_SUGGESTED_SKILL_COUNT]),
        severity=severity,
    )
