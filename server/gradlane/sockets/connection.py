"""Authentication of Socket.IO connections. The client connects with `auth: {token}`."""

from wsgiref.types import WSGIEnvironment

from flask import session
from flask_socketio import join_room

from gradlane.errors import UnauthorizedError
from gradlane.models import User
from gradlane.services.auth_sessions import authenticate_token
from gradlane.services.events import get_room_name


def is_socket_origin_allowed(allowed_origin: str, origin: str | None, environ: WSGIEnvironment) -> bool:
    """React Native sends the server's own address as the origin of a WebSocket."""
    host = environ.get("HTTP_HOST")
    return allowed_origin == "*" or origin in (allowed_origin, f"https://{host}", f"http://{host}")


def authenticate_socket(auth: object = None) -> bool:
    """Return False, which refuses the connection, unless `auth` holds a valid bearer token."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        auth_session = authenticate_token(token)
    except UnauthorizedError:
        return False
    session["token"] = token
    join_room(get_room_name(auth_session.id))
    return True


def get_socket_user() -> User:
    """Return the connection's user. Raises `UnauthorizedError` once its token is revoked or expired."""
    return authenticate_token(session["token"]).user
