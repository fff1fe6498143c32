"""Records store transactions, from which `User.tier` is derived."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select

from gradlane.clients.app_store import InvalidReceiptError, StoreNotConfiguredError, StoreTransaction
from gradlane.clock import get_now
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import Purchase, User
from gradlane.models.billing import Tier
from gradlane.schemas.events import EventType
from gradlane.services.events import publish_event
from gradlane.services.records import acquire_transaction_lock
from gradlane.services.tiers import load_tiers

logger = logging.getLogger(__name__)


def verify_purchase(user: User, receipt: str) -> None:
    if not user.email_verified:
        raise ApiError(403, ErrorCode.EMAIL_NOT_VERIFIED, "Confirm your e-mail address before you subscribe.")
    with translate_verifier_errors():
        transaction = get_dependencies().receipt_verifier.verify_receipt(receipt)
        tier = get_transaction_tier(transaction)
    if transaction.app_account_token != user.id or lock_and_find_owner(transaction) != user:
        message = "This subscription belongs to another Gradlane account."
        raise ApiError(409, ErrorCode.PURCHASE_OF_OTHER_ACCOUNT, message)
    purchase = save_transaction(user, transaction, tier)
    db.session.refresh(user, ["purchases"])
    if not purchase.is_active_at(get_now()):
        raise ApiError(422, ErrorCode.PURCHASE_INACTIVE, "This subscription has ended or was refunded.")


def apply_notification(signed_payload: str) -> None:
    """Record a renewal, refund or change of tier. One that concerns no account is ignored."""
    with translate_verifier_errors():
        transaction = get_dependencies().receipt_verifier.verify_notification(signed_payload)
        if transaction is None:
            return
        tier = get_transaction_tier(transaction)
    owner = lock_and_find_owner(transaction)
    if owner is not None:
        save_transaction(owner, transaction, tier)


@contextmanager
def translate_verifier_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        logger.warning("Refused signed store data: %s", error)
        raise ApiError(422, ErrorCode.INVALID_RECEIPT, "We couldn't verify this purchase.") from error
    except StoreNotConfiguredError as error:
        logger.error("Cannot verify signed store data: APP_STORE_ROOT_CERTIFICATE is not set")
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "Subscriptions are unavailable.") from error


def get_transaction_tier(transaction: StoreTransaction) -> Tier:
    for tier, definition in load_tiers().items():
        if definition.product_id == transaction.product_id:
            return tier
    raise InvalidReceiptError(f"No tier has product_id={transaction.product_id!r}")


def lock_and_find_owner(transaction: StoreTransaction) -> User | None:
    """A subscription stays with the first account that recorded it; a new one goes to its buyer."""
    acquire_transaction_lock(f"subscription:{transaction.original_transaction_id}")
    recorded_owner_id = db.session.scalar(
        select(Purchase.user_id)
        .where(Purchase.original_transaction_id == transaction.original_transaction_id)
        .limit(1)
    )
    owner_id = recorded_owner_id or transaction.app_account_token
    return db.session.get(User, owner_id) if owner_id else None


def save_transaction(user: User, transaction: StoreTransaction, tier: Tier) -> Purchase:
    """Store `transaction` unless a version that the store signed later is already stored."""
    purchase = db.session.scalar(
        select(Purchase)
        .where(Purchase.transaction_id == transaction.transaction_id)
        # Authentication may have loaded the row before the subscription's lock was held.
        .execution_options(populate_existing=True)
    )
    if purchase is not None and purchase.signed_at >= transaction.signed_date:
        return purchase
    if purchase is None:
        purchase = Purchase(
            user_id=user.id,
            transaction_id=transaction.transaction_id,
            original_transaction_id=transaction.original_transaction_id,
        )
        db.session.add(purchase)

    # An upgrade ends the old transaction at once, although its expiry date stays the same.
    upgraded_at = transaction.signed_date if transaction.is_upgraded else None
    purchase.tier = tier
    purchase.expires_at = transaction.expires_date
    purchase.revoked_at = transaction.revocation_date or upgraded_at
    purchase.signed_at = transaction.signed_date
    publish_event(user.id, EventType.USER, user.id)
    db.session.commit()
    return purchase
