"""A CV's analysis as the plain values that are stored, which pass between processes quickly."""

from dataclasses import asdict, dataclass
from typing import Any

from gradlane.analysis.cv.analyzer import analyze_cv
from gradlane.analysis.cv.document import CvSection, FormatRisk, ParsedCv
from gradlane.analysis.cv.reading.file_type import detect_file_type
from gradlane.analysis.cv.scoring.result import CvScore

MISSING_SECTION = CvSection(heading=None, lines=())


@dataclass(frozen=True)
class CvReport:
    """Each dictionary's keys are columns of the model of the same name."""

    document: dict[str, Any]
    scan: dict[str, Any]
    fixes: list[dict[str, Any]]


def build_report(content: bytes, target_role: str, job_description: str | None) -> CvReport:
    analysis = analyze_cv(content, target_role, job_description)
    return CvReport(
        document={
            "mime_type": detect_file_type(content),
            "size_bytes": len(content),
            "page_count": analysis.cv.page_count,
            "text": analysis.cv.text,
        },
        scan=describe_scan(analysis.cv, analysis.score, target_role),
        fixes=describe_fixes(analysis.score),
    )


def describe_scan(cv: ParsedCv, score: CvScore, target_role: str) -> dict[str, Any]:
    return {
        "score": score.score,
        "target_role": target_role,
        "role_title": score.role_title,
        "is_role_known": score.is_role_known,
        "skills": list(score.skills),
        "format_risks": [risk for risk in FormatRisk if risk in cv.format_risks],
        "contact": {"name": cv.name, **asdict(cv.contact)},
        "sections": [
            describe_section(section.name, cv.sections.get(section.name, MISSING_SECTION))
            | {"status": section.status, "score": section.score}
            for section in score.sections
        ],
        "other_sections": [describe_section(name, section) for name, section in cv.other_sections.items()],
        "advert_match": asdict(score.advert_match) if score.advert_match else None,
    }


def describe_section(name: str, section: CvSection) -> dict[str, Any]:
    return {"name": name, "heading": section.heading, "text": section.text}


def describe_fixes(score: CvScore) -> list[dict[str, Any]]:
    """Rank the fixes of all sections together, most valuable first."""
    section_fixes = [(section.name, fix) for section in score.sections for fix in section.fixes]
    section_fixes.sort(key=lambda pair: (-pair[1].impact, -pair[1].points))
    return [
        {
            "key": fix.key,
            "rank": rank,
            "section": section_name,
            "text": fix.text,
            "quote": fix.quote,
            "highlight": fix.highlight,
            "reason": fix.reason,
            "rewrite": fix.rewrite,
            "skills": fix.skills,
            "impact": fix.impact,
        }
        for rank, (section_name, fix) in enumerate(section_fixes, start=1)
    ]
