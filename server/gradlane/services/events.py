"""Tells a user's connected devices that a record changed, once the change is committed."""

from uuid import UUID

from sqlalchemy import bindparam, event, select
from sqlalchemy.orm import Session

from gradlane.extensions import db, socketio
from gradlane.models import AuthSession
from gradlane.schemas.events import EventType, LiveEvent

SOCKET_EVENT_NAME = "changed"
SELECT_AUTH_SESSION_IDS = select(AuthSession.id).where(AuthSession.user_id == bindparam("user_id"))


def publish_event(user_id: UUID, event_type: EventType, record_id: UUID) -> None:
    """Send the event when the current transaction commits. A rollback discards it."""
    pending = db.session.info.setdefault("pending_events", {})
    if user_id not in pending:
        pending[user_id] = (list_room_names(user_id), [])
    _, live_events = pending[user_id]
    live_events.append(LiveEvent(type=event_type, id=record_id))


def get_room_name(auth_session_id: UUID) -> str:
    return f"auth-session:{auth_session_id}"


def list_room_names(user_id: UUID) -> list[str]:
    """There is one room per sign-in, so a socket whose sign-in was revoked receives nothing more."""
    auth_session_ids = db.session.scalars(SELECT_AUTH_SESSION_IDS, {"user_id": user_id})
    return [get_room_name(auth_session_id) for auth_session_id in auth_session_ids]


@event.listens_for(db.session, "after_commit")
def emit_pending_events(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for room_names, live_events in session.info.pop("pending_events", {}).values():
        # Socket.IO treats an empty list of rooms as "everyone".
        if room_names:
            for live_event in live_events:
                socketio.emit(SOCKET_EVENT_NAME, live_event.model_dump(mode="json"), to=room_names)


@event.listens_for(db.session, "after_rollback")
def discard_pending_events(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("pending_events", None)
