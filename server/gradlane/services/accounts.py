"""Sign-up, sign-in, e-mail confirmation, passwords and account deletion."""

from dataclasses import dataclass

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import AuthSession, User
from gradlane.models.accounts import LinkPurpose
from gradlane.schemas.events import EventType
from gradlane.services.auth_sessions import revoke_auth_sessions, start_auth_session
from gradlane.services.emails import queue_email
from gradlane.services.events import publish_event
from gradlane.services.link_tokens import consume_link_token, revoke_link_tokens
from gradlane.tasks.emails import dispatch_email


@dataclass(frozen=True)
class Login:
    token: str
    user: User


def sign_up(email: str, password: str) -> Login:
    user = User(email=email, password_hash=generate_password_hash(password))
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, ErrorCode.EMAIL_TAKEN, "That e-mail address already has an account.") from error
    login = Login(start_auth_session(user), user)
    commit_with_email(user, LinkPurpose.VERIFY_EMAIL)
    return login


def log_in(email: str, password: str) -> Login:
    user = find_user(email)
    if user is None:
        # Takes as long as a real check, so the response time does not reveal who is registered.
        generate_password_hash(password)
    if user is None or not check_password_hash(user.password_hash, password):
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "That e-mail address or password isn't right.")
    login = Login(start_auth_session(user), user)
    db.session.commit()
    return login


def verify_email(token: str) -> None:
    mark_email_verified(consume_link_token(token, LinkPurpose.VERIFY_EMAIL))
    db.session.commit()


def resend_verification(user: User) -> None:
    if not user.email_verified:
        commit_with_email(user, LinkPurpose.VERIFY_EMAIL)


def request_password_reset(email: str) -> None:
    user = find_user(email)
    if user is not None:
        commit_with_email(user, LinkPurpose.RESET_PASSWORD)


def reset_password(token: str, password: str) -> Login:
    user = consume_link_token(token, LinkPurpose.RESET_PASSWORD)
    user.password_hash = generate_password_hash(password)
    revoke_auth_sessions(user)
    # Opening the link proves that the user reads this address.
    mark_email_verified(user)
    login = Login(start_auth_session(user), user)
    db.session.commit()
    return login


def change_password(auth_session: AuthSession, current_password: str, new_password: str) -> None:
    """Change the password and sign out every device except the one of `auth_session`."""
    user = auth_session.user
    if not check_password_hash(user.password_hash, current_password):
        raise ApiError(422, ErrorCode.WRONG_PASSWORD, "That isn't your current password.")
    user.password_hash = generate_password_hash(new_password)
    revoke_auth_sessions(user, except_id=auth_session.id)
    revoke_link_tokens(user, LinkPurpose.RESET_PASSWORD)
    db.session.commit()


def delete_account(user: User) -> None:
    """Delete the user; foreign keys cascade to all of their records and sign-ins."""
    publish_event(user.id, EventType.USER, user.id)
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def mark_email_verified(user: User) -> None:
    user.email_verified = True
    publish_event(user.id, EventType.USER, user.id)


def commit_with_email(user: User, purpose: LinkPurpose) -> None:
    email_id = queue_email(user, purpose)
    db.session.commit()
    dispatch_email(email_id)
