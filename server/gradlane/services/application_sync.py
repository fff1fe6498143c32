"""Stores the edits that devices send. The last write wins, by `updated_at`."""

import hashlib
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import func, select

from gradlane.clock import get_now
from gradlane.errors import ApiError, ErrorCode, NotFoundError
from gradlane.extensions import db
from gradlane.models import Application, ApplicationChange, InterviewRound, User
from gradlane.models.applications import ApplicationStatus
from gradlane.models.plans import TaskKind
from gradlane.schemas.applications import (
    ApplicationBatchResponse,
    ApplicationRequest,
    ApplicationResponse,
    RejectedApplicationResponse,
    RoundRequest,
)
from gradlane.schemas.events import EventType
from gradlane.services.activity import record_activity
from gradlane.services.events import publish_event
from gradlane.services.records import acquire_transaction_lock

STATUSES_BEFORE_OFFER = {ApplicationStatus.APPLIED, ApplicationStatus.INTERVIEWING, ApplicationStatus.OFFER}
# Edits from clocks that are ahead by at most this much keep their `updated_at`, and so their order.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def is_transition_allowed(previous_status: ApplicationStatus, status: ApplicationStatus) -> bool:
    return status is not ApplicationStatus.OFFER or previous_status in STATUSES_BEFORE_OFFER


def save_applications(user: User, changes: Sequence[ApplicationRequest]) -> ApplicationBatchResponse:
    """Apply `changes` in order. A rejected change is reported and does not affect the others."""
    acquire_transaction_lock(f"applications:{user.id}")
    application_ids = list(dict.fromkeys(change.id for change in changes))
    applications = load_applications(application_ids)
    stored_change_keys = load_change_keys(user, application_ids)
    revisions = count(get_latest_revision(user) + 1)
    applied_role_ids: list[str | None] = []
    rejected = []

    for change in changes:
        stored = applications.get(change.id)
        change_id = get_change_id(change)
        if (change.id, change_id) in stored_change_keys:
            continue
        if error := find_error(user, stored, change):
            rejected.append(RejectedApplicationResponse(id=change.id, code=error.code, message=error.message))
        elif not is_superseded(stored, change):
            if is_first_apply(stored, change):
                applied_role_ids.append(change.role_id)
            applications[change.id] = store_change(user, stored, change, next(revisions))
            stored_change_keys.add((change.id, change_id))
            db.session.add(
                ApplicationChange(user_id=user.id, application=applications[change.id], change_id=change_id)
            )
            publish_event(user.id, EventType.APPLICATION, change.id)

    for role_id in dict.fromkeys(applied_role_ids):
        record_activity(user, TaskKind.APPLY, role_id)
    stored_versions = [applications[id_] for id_ in application_ids if id_ in applications]
    items = [ApplicationResponse.model_validate(item) for item in stored_versions if item.user_id == user.id]
    db.session.commit()
    return ApplicationBatchResponse(items=items, rejected=rejected)


def load_applications(application_ids: Sequence[UUID]) -> dict[UUID, Application]:
    """Other users' rows are loaded too, so that their ids are rejected instead of inserted."""
    applications = db.session.scalars(select(Application).where(Application.id.in_(application_ids)))
    return {application.id: application for application in applications}


def load_change_keys(user: User, application_ids: Sequence[UUID]) -> set[tuple[UUID, str]]:
    rows = db.session.execute(
        select(ApplicationChange.application_id, ApplicationChange.change_id).where(
            ApplicationChange.user_id == user.id, ApplicationChange.application_id.in_(application_ids)
        )
    )
    return {(application_id, change_id) for application_id, change_id in rows}


def get_latest_revision(user: User) -> int:
    return (
        db.session.scalar(select(func.max(Application.revision)).where(Application.user_id == user.id)) or 0
    )


def get_change_id(change: ApplicationRequest) -> str:
    """A change without an id is identified by its content, which a replay repeats."""
    return change.change_id or hashlib.sha256(change.model_dump_json(exclude_unset=True).encode()).hexdigest()


def get_stored_status(stored: Application | None) -> ApplicationStatus:
    return stored.status if stored else ApplicationStatus.SAVED


def find_error(user: User, stored: Application | None, change: ApplicationRequest) -> ApiError | None:
    if stored and stored.user_id != user.id:
        return NotFoundError()
    previous_status = change.previous_status or get_stored_status(stored)
    if change.deleted_at is None and not is_transition_allowed(previous_status, change.status):
        message = "An offer can only follow Applied or Interviewing."
        return ApiError(422, ErrorCode.INVALID_TRANSITION, message)
    return None


def is_superseded(stored: Application | None, change: ApplicationRequest) -> bool:
    if stored is None:
        return False
    # On equal timestamps the later arrival wins, except over a deletion.
    is_tied_with_deletion = change.updated_at == stored.updated_at and stored.deleted_at is not None
    return change.updated_at < stored.updated_at or is_tied_with_deletion


def is_first_apply(stored: Application | None, change: ApplicationRequest) -> bool:
    was_saved = get_stored_status(stored) is ApplicationStatus.SAVED
    return was_saved and change.status is ApplicationStatus.APPLIED and change.deleted_at is None


def clamp_edit_time(updated_at: datetime) -> datetime:
    """A device clock that is far ahead would otherwise block every later edit."""
    now = get_now()
    return now if updated_at > now + MAX_CLOCK_SKEW else updated_at


def store_change(
    user: User, stored: Application | None, change: ApplicationRequest, revision: int
) -> Application:
    application = stored or Application(id=change.id, user_id=user.id)
    application.updated_at = clamp_edit_time(change.updated_at)
    application.revision = revision
    if change.deleted_at is None:
        copy_content(application, change)
        application.deleted_at = None
    else:
        erase_content(application, deleted_at=application.updated_at)
    db.session.add(application)
    return application


def copy_content(application: Application, change: ApplicationRequest) -> None:
    application.role_id = change.role_id
    application.company = change.company
    application.title = change.title
    application.url = change.url
    application.status = change.status
    application.notes = change.notes
    application.closing_date = change.closing_date
    replace_rounds(application, change.rounds)


def erase_content(application: Application, deleted_at: datetime) -> None:
    copy_content(
        application, ApplicationRequest(id=application.id, updated_at=deleted_at, deleted_at=deleted_at)
    )
    application.deleted_at = deleted_at


def replace_rounds(application: Application, requests: Sequence[RoundRequest]) -> None:
    existing_rounds = {interview_round.id: interview_round for interview_round in application.rounds}
    rounds = []
    for request in sorted(requests, key=lambda request: (request.date, request.id)):
        interview_round = existing_rounds.get(request.id) or InterviewRound(
            id=request.id, user_id=application.user_id, application_id=application.id
        )
        interview_round.date = request.date
        interview_round.type = request.type
        interview_round.outcome = request.outcome
        rounds.append(interview_round)
    application.rounds = rounds
