"""Compares a CV's skills with those that a pasted job advert asks for."""

from collections.abc import Set

from gradlane.analysis.cv.scoring.result import AdvertMatch
from gradlane.analysis.matching.skills import find_skills, load_skills

# Nearly every advert asks for teamwork and communication, so they say less about fit.
TRANSFERABLE_SKILL_WEIGHT = 0.5


def match_advert(candidate_skills: Set[str], job_description: str) -> AdvertMatch:
    skills = load_skills()
    weights = {
        name: TRANSFERABLE_SKILL_WEIGHT if skills[name].is_transferable else 1.0
        for name in find_skills(job_description)
    }
    names = sorted(weights, key=lambda name: -weights[name])
    matched_names = tuple(name for name in names if name in candidate_skills)
    matched_weight = sum(weights[name] for name in matched_names)
    return AdvertMatch(
        match_pct=round(100 * matched_weight / sum(weights.values())) if weights else None,
        matched_skills=matched_names,
        missing_skills=tuple(name for name in names if name not in candidate_skills),
    )
