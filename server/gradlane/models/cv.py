"""Scanned CVs. The uploaded file is not kept: only its details and extracted text."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gradlane.analysis.cv.document import SectionName
from gradlane.models.base import CreatedAt, JsonObject, OwnedRecord


class CvDocument(OwnedRecord):
    __tablename__ = "cv_documents"

    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    page_count: Mapped[int]
    text: Mapped[str] = mapped_column(deferred=True)
    uploaded_at: Mapped[CreatedAt]


class Fix(OwnedRecord):
    __tablename__ = "cv_fixes"

    scan_id: Mapped[UUID] = mapped_column(ForeignKey("cv_scans.id", ondelete="CASCADE"), index=True)
    # Identifies the same fault in a later scan.
    key: Mapped[str]
    # 1 for the scan's most valuable fix.
    rank: Mapped[int]
    section: Mapped[SectionName]
    text: Mapped[str]
    quote: Mapped[str | None]
    highlight: Mapped[str | None]
    reason: Mapped[str]
    rewrite: Mapped[str]
    skills: Mapped[list[str]]
    impact: Mapped[int]
    done: Mapped[bool] = mapped_column(default=False)


class CvScan(OwnedRecord):
    """A snapshot: only its fixes' `done` flags change. schemas/cv.py defines the JSON columns."""

    __tablename__ = "cv_scans"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    cv_id: Mapped[UUID] = mapped_column(ForeignKey("cv_documents.id", ondelete="CASCADE"), unique=True)
    score: Mapped[int]
    score_change: Mapped[int | None]
    target_role: Mapped[str]
    role_title: Mapped[str]
    is_role_known: Mapped[bool]
    skills: Mapped[list[str]]
    format_risks: Mapped[list[str]]
    contact: Mapped[JsonObject] = mapped_column(JSONB)
    sections: Mapped[list[JsonObject]] = mapped_column(JSONB)
    other_sections: Mapped[list[JsonObject]] = mapped_column(JSONB)
    resolved_fixes: Mapped[list[JsonObject]] = mapped_column(JSONB)
    advert_match: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[CreatedAt]

    document: Mapped[CvDocument] = relationship(lazy="joined", innerjoin=True)
    fixes: Mapped[list[Fix]] = relationship(lazy="selectin", order_by=Fix.rank, passive_deletes="all")
