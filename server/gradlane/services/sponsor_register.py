"""The loaded edition of the register."""

from sqlalchemy import select
from sqlalchemy.orm import undefer

from gradlane.errors import NotFoundError
from gradlane.extensions import db
from gradlane.models import SponsorRegister
from gradlane.services.records import acquire_transaction_lock


def find_register() -> SponsorRegister | None:
    return db.session.scalar(select(SponsorRegister))


def get_register_with_snapshot() -> SponsorRegister:
    register = db.session.scalar(select(SponsorRegister).options(undefer(SponsorRegister.snapshot)))
    if register is None:
        raise NotFoundError
    return register


def lock_register() -> None:
    """Keep the register from being replaced until this transaction ends. Searches are not blocked."""
    acquire_transaction_lock("sponsor_register")
