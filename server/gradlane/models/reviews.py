"""LinkedIn profile reviews."""

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gradlane.models.base import CreatedAt, OwnedRecord


class ProfileReview(OwnedRecord):
    """A review never changes, so its scorecard is stored as the documents that the API returns."""

    __tablename__ = "profile_reviews"

    headline: Mapped[str]
    about: Mapped[str]
    experience: Mapped[str]
    # None when the user had not chosen a role yet.
    target_role: Mapped[str | None]
    is_role_known: Mapped[bool]
    total: Mapped[int]
    criteria: Mapped[list[JsonValue]] = mapped_column(JSONB)
    fix_details: Mapped[list[JsonValue]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]
