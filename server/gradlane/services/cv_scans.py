"""Stored CV scans and their fixes."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Select, delete, select, text

from gradlane.extensions import db
from gradlane.models import CvDocument, CvScan, Fix, User
from gradlane.models.base import JsonObject
from gradlane.models.plans import TaskKind
from gradlane.schemas.accounts import MAX_SKILL_COUNT
from gradlane.schemas.base import PageQuery
from gradlane.schemas.events import EventType
from gradlane.services.activity import record_activity
from gradlane.services.events import publish_event
from gradlane.services.pagination import Page, fetch_page
from gradlane.services.records import get_owned_record

NEWEST_FIRST = (CvScan.created_at.desc(), CvScan.id.desc())
# One statement for any number of fixes. The ORM's flush of the same rows takes several times as long.
STORE_SCAN = text("""
    WITH new_document AS (
        INSERT INTO cv_documents SELECT * FROM json_populate_record(NULL::cv_documents, :document)
    ), new_scan AS (
        INSERT INTO cv_scans SELECT * FROM json_populate_record(NULL::cv_scans, :scan)
        RETURNING user_id, skills
    ), new_fixes AS (
        INSERT INTO cv_fixes SELECT * FROM json_populate_recordset(NULL::cv_fixes, :fixes)
    )
    UPDATE profiles SET skills = new_scan.skills[1 : :max_skill_count]
    FROM new_scan WHERE profiles.user_id = new_scan.user_id
""")


def store_scan(document: JsonObject, scan: JsonObject, fixes: list[JsonObject]) -> None:
    """Insert the rows and copy the scan's skills to the profile. The models' defaults do not apply."""
    parameters = {
        "document": to_json(document).decode(),
        "scan": to_json(scan).decode(),
        "fixes": to_json(fixes).decode(),
        "max_skill_count": MAX_SKILL_COUNT,
    }
    db.session.connection().execute(STORE_SCAN, parameters)


def select_scans(user: User) -> Select[CvScan]:
    return select(CvScan).where(CvScan.user_id == user.id)


def list_scans(user: User, query: PageQuery) -> Page[CvScan]:
    return fetch_page(select_scans(user), query, [CvScan.created_at, CvScan.id])


def select_latest_scan(user: User) -> Select[CvScan]:
    return select_scans(user).order_by(*NEWEST_FIRST).limit(1)


def find_latest_scan(user: User) -> CvScan | None:
    return db.session.scalar(select_latest_scan(user))


def delete_scan(user: User, scan_id: UUID) -> None:
    """Delete the scan with its text. Profile skills that came from it revert to the latest scan's."""
    scan = get_owned_record(CvScan, scan_id, user)
    db.session.execute(delete(CvDocument).where(CvDocument.id == scan.cv_id))
    if user.profile and user.profile.skills == scan.skills[:MAX_SKILL_COUNT]:
        latest_scan = find_latest_scan(user)
        user.profile.skills = latest_scan.skills[:MAX_SKILL_COUNT] if latest_scan else []
        publish_event(user.id, EventType.USER, user.id)
    db.session.commit()


def update_fix(user: User, fix_id: UUID, done: bool) -> Fix:
    fix = get_owned_record(Fix, fix_id, user, for_update=True)
    fix.done = done
    record_activity(user, TaskKind.CV_FIX, ref_id=fix.id, done=done)
    db.session.commit()
    return fix
