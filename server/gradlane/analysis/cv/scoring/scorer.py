"""Scores a CV against a target role."""

from collections.abc import Mapping, Sequence
from functools import cache

from gradlane.analysis.cv.document import Contact, CvLine, CvSection, ParsedCv, SectionName
from gradlane.analysis.cv.scoring.advert_match import match_advert
from gradlane.analysis.cv.scoring.contact_checks import run_contact_checks
from gradlane.analysis.cv.scoring.education_checks import run_education_checks
from gradlane.analysis.cv.scoring.experience_checks import run_experience_checks
from gradlane.analysis.cv.scoring.facts import CvFacts, gather_facts
from gradlane.analysis.cv.scoring.result import CvScore, SectionScore, SectionStatus
from gradlane.analysis.cv.scoring.skills_checks import check_hidden_text, run_skills_checks
from gradlane.analysis.cv.scoring.summary_checks import run_personal_profile_checks
from gradlane.analysis.writing.candidate import resolve_target_role
from gradlane.analysis.writing.fixes import FULL_SCORE, Finding, build_fixes, calculate_score
from gradlane.content.loader import load_content

SECTION_WEIGHTS = {
    SectionName.CONTACT: 10,
    SectionName.SUMMARY: 15,
    SectionName.EXPERIENCE: 35,
    SectionName.EDUCATION: 15,
    SectionName.SKILLS: 25,
}
# The score from which a whole CV is called strong.
MIN_OK_SECTION_SCORE = 75


def score_cv(parsed_cv: ParsedCv, target_role: str, job_description: str | None = None) -> CvScore:
    """`job_description` affects only `advert_match`, so that scores stay comparable between scans."""
    role = resolve_target_role(target_role)
    facts = gather_facts(parsed_cv, role)
    sections = tuple(
        score_section(name, findings, role.name) for name, findings in collect_findings(facts).items()
    )
    advert = (job_description or "").strip()
    return CvScore(
        score=calculate_weighted_mean(sections),
        sections=sections,
        skills=tuple(facts.named_skills),
        role_title=role.profile.title,
        is_role_known=role.is_known,
        advert_match=match_advert(facts.candidate.skills, advert) if advert else None,
    )


def collect_findings(facts: CvFacts) -> dict[SectionName, list[Finding]]:
    results = {
        SectionName.CONTACT: run_contact_checks(facts),
        SectionName.SUMMARY: run_personal_profile_checks(facts),
        SectionName.EXPERIENCE: run_experience_checks(facts),
        SectionName.EDUCATION: run_education_checks(facts),
        SectionName.SKILLS: [*run_skills_checks(facts), check_hidden_text(facts.cv)],
    }
    return {name: [finding for finding in findings if finding] for name, findings in results.items()}


def score_section(name: SectionName, findings: Sequence[Finding], role_name: str) -> SectionScore:
    penalties = load_penalties()[name]
    score = calculate_score(findings, penalties)
    status = SectionStatus.OK if score >= MIN_OK_SECTION_SCORE else SectionStatus.WEAK
    if any(finding.check_id == f"missing_{name}" for finding in findings):
        status = SectionStatus.MISSING
    fixes = build_fixes(
        findings, penalties, part_name=name, weight=SECTION_WEIGHTS[name], role_name=role_name
    )
    return SectionScore(name, status, score, fixes)


def calculate_weighted_mean(sections: Sequence[SectionScore]) -> int:
    """Round half up, as a user who checks the sum would."""
    total = sum(section.score * SECTION_WEIGHTS[section.name] for section in sections)
    return (total + FULL_SCORE // 2) // FULL_SCORE


@cache
def load_penalties() -> Mapping[SectionName, Mapping[str, int]]:
    return load_content("cv_scoring/penalties.yaml", dict[SectionName, dict[str, int]])


def preload_scoring_content() -> None:
    """Score a minimal CV, which fills every content cache before the first real request."""
    sections = dict.fromkeys(SectionName, CvSection(None, (CvLine("Example"),)))
    score_cv(ParsedCv(sections, {}, None, Contact(), page_count=1, text=""), "example")
