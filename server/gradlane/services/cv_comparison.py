"""Works out what changed since the user's previous scan."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, bindparam, select

from gradlane.analysis.cv.report import CvReport
from gradlane.analysis.cv.scoring.result import SectionStatus
from gradlane.extensions import db
from gradlane.models import CvScan, Fix, User
from gradlane.models.base import JsonObject
from gradlane.services.cv_scans import NEWEST_FIRST

LATEST_SCAN = (
    select(CvScan.id, CvScan.role_title, CvScan.score)
    .where(CvScan.user_id == bindparam("user_id"))
    .order_by(*NEWEST_FIRST)
    .limit(1)
    .subquery()
)
SELECT_LATEST_FIXES = (
    select(LATEST_SCAN.c.role_title, LATEST_SCAN.c.score, Fix.key, Fix.section, Fix.text)
    .outerjoin(Fix, Fix.scan_id == LATEST_SCAN.c.id)
    .order_by(Fix.rank)
)


@dataclass(frozen=True)
class PreviousScan:
    role_title: str
    score: int
    fixes: list[Row[*tuple[Any, ...]]]


def find_previous_scan(user: User) -> PreviousScan | None:
    rows = db.session.connection().execute(SELECT_LATEST_FIXES, {"user_id": user.id}).all()
    if not rows:
        return None
    return PreviousScan(rows[0].role_title, rows[0].score, [row for row in rows if row.key is not None])


def compare_with_previous(report: CvReport, previous: PreviousScan | None) -> JsonObject:
    """Return the columns that say what changed. Scores for different roles are not comparable."""
    if previous is None or previous.role_title != report.scan["role_title"]:
        return {"score_change": None, "resolved_fixes": []}
    open_keys = {fix["key"] for fix in report.fixes}
    # Deleting a section removes its fixes without resolving them.
    present_sections = {
        section["name"] for section in report.scan["sections"] if section["status"] != SectionStatus.MISSING
    }
    return {
        "score_change": report.scan["score"] - previous.score,
        "resolved_fixes": [
            {"section": fix.section, "text": fix.text}
            for fix in previous.fixes
            if fix.key not in open_keys and fix.section in present_sections
        ],
    }
