"""Issues, checks and revokes bearer tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import joinedload

from gradlane.clock import get_now
from gradlane.errors import UnauthorizedError
from gradlane.extensions import db
from gradlane.models import AuthSession, User

# The app renews its token while in use, so this is the longest absence that keeps a sign-in.
TOKEN_LIFETIME = timedelta(days=30)

# Runs on every request, so it is built once. The purchases decide the user's tier.
SELECT_AUTH_SESSION = (
    select(AuthSession)
    .options(joinedload(AuthSession.user).joinedload(User.purchases))
    .where(AuthSession.id == bindparam("id"))
)


def start_auth_session(user: User) -> str:
    """Add a sign-in to the current transaction and return its bearer token."""
    auth_session = AuthSession(id=uuid4(), user=user)
    db.session.add(auth_session)
    return encode_token(auth_session.id, user.id)


def renew_auth_session(auth_session: AuthSession) -> str:
    auth_session.renewed_at = get_now()
    db.session.commit()
    return encode_token(auth_session.id, auth_session.user_id)


def end_auth_session(auth_session: AuthSession) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    db.session.commit()


def revoke_auth_sessions(user: User, *, except_id: UUID | None = None) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != except_id))


def encode_token(auth_session_id: UUID, user_id: UUID) -> str:
    token: str = create_access_token(
        str(user_id), expires_delta=TOKEN_LIFETIME, additional_claims={"sid": str(auth_session_id)}
    )
    return token


def authenticate_token(token: str) -> AuthSession:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise UnauthorizedError from error
    auth_session = db.session.scalars(SELECT_AUTH_SESSION, {"id": UUID(claims["sid"])}).unique().one_or_none()
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


def delete_expired_auth_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.renewed_at < get_now() - TOKEN_LIFETIME))
