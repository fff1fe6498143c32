"""Stored CV scans and their fixes."""

from uuid import UUID

from sqlalchemy import Select, delete, select

from gradlane.extensions import db
from gradlane.models import CvDocument, CvScan, Fix, User
from gradlane.models.plans import TaskKind
from gradlane.schemas.accounts import MAX_SKILL_COUNT
from gradlane.schemas.base import PageQuery
from gradlane.schemas.events import EventType
from gradlane.services.activity import record_activity
from gradlane.services.events import publish_event
from gradlane.services.pagination import Page, fetch_page
from gradlane.services.records import get_owned_record


def select_scans(user: User) -> Select[CvScan]:
    return select(CvScan).where(CvScan.user_id == user.id)


def list_scans(user: User, query: PageQuery) -> Page[CvScan]:
    return fetch_page(select_scans(user), query, [CvScan.created_at, CvScan.id])


def select_latest_scan(user: User) -> Select[CvScan]:
    return select_scans(user).order_by(CvScan.created_at.desc(), CvScan.id.desc()).limit(1)


def find_latest_scan(user: User) -> CvScan | None:
    return db.session.scalar(select_latest_scan(user))


def set_profile_skills(user: User, skills: list[str]) -> None:
    if user.profile and user.profile.skills != skills[:MAX_SKILL_COUNT]:
        user.profile.skills = skills[:MAX_SKILL_COUNT]
        publish_event(user.id, EventType.USER, user.id)


def delete_scan(user: User, scan_id: UUID) -> None:
    """Delete the scan with its text. Profile skills that came from it revert to the latest scan's."""
    scan = get_owned_record(CvScan, scan_id, user)
    db.session.execute(delete(CvDocument).where(CvDocument.id == scan.cv_id))
    if user.profile and user.profile.skills == scan.skills[:MAX_SKILL_COUNT]:
        latest_scan = find_latest_scan(user)
        set_profile_skills(user, latest_scan.skills if latest_scan else [])
    db.session.commit()


def update_fix(user: User, fix_id: UUID, done: bool) -> Fix:
    fix = get_owned_record(Fix, fix_id, user, for_update=True)
    fix.done = done
    record_activity(user, TaskKind.CV_FIX, ref_id=fix.id, done=done)
    db.session.commit()
    return fix
