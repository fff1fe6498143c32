"""Random, single-use, expiring tokens for the links in e-mails. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete

from gradlane.clock import get_now
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import LinkToken, User
from gradlane.models.accounts import LinkPurpose

TOKEN_BYTE_COUNT = 32
LINK_LIFETIMES = {
    LinkPurpose.VERIFY_EMAIL: timedelta(days=3),
    LinkPurpose.RESET_PASSWORD: timedelta(hours=1),
}


def create_link_token(user: User, purpose: LinkPurpose) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    expires_at = get_now() + LINK_LIFETIMES[purpose]
    db.session.add(
        LinkToken(user_id=user.id, purpose=purpose, token_hash=hash_token(token), expires_at=expires_at)
    )
    return token


def consume_link_token(token: str, purpose: LinkPurpose) -> User:
    """Return the token's user, and invalidate it with the user's other links for `purpose`."""
    user_id = db.session.scalar(
        delete(LinkToken)
        .where(
            LinkToken.token_hash == hash_token(token),
            LinkToken.purpose == purpose,
            LinkToken.expires_at > get_now(),
        )
        .returning(LinkToken.user_id)
    )
    if user_id is None:
        raise ApiError(422, ErrorCode.INVALID_LINK, "This link has expired or has already been used.")
    user = db.session.get_one(User, user_id)
    revoke_link_tokens(user, purpose)
    return user


def revoke_link_tokens(user: User, purpose: LinkPurpose) -> None:
    db.session.execute(delete(LinkToken).where(LinkToken.user_id == user.id, LinkToken.purpose == purpose))


def delete_expired_link_tokens() -> None:
    db.session.execute(delete(LinkToken).where(LinkToken.expires_at <= get_now()))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
