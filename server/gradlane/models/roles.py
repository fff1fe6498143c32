from datetime import date, datetime
from enum import IntEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, Integer, SmallInteger, Text, and_, or_
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gradlane.analysis.adverts.sponsorship import SponsorshipStance
from gradlane.analysis.matching.sponsor_standing import SponsorStanding
from gradlane.clock import get_now
from gradlane.models.base import Base, Record


class SponsorRank(IntEnum):
    """The order in which a user who needs a sponsor sees roles."""

    LICENSED = 0
    UNCONFIRMED = 1
    CANNOT_SPONSOR = 2


SPONSOR_RANK_SQL = (
    f"CASE WHEN sponsorship_statement = '{SponsorshipStance.REFUSED}' "
    f"OR sponsor_standing = '{SponsorStanding.B_RATED}' THEN {SponsorRank.CANNOT_SPONSOR} "
    f"WHEN sponsor_standing = '{SponsorStanding.LICENSED}' THEN {SponsorRank.LICENSED} "
    f"ELSE {SponsorRank.UNCONFIRMED} END"
)


class RoleAdvert(Base):
    """The bulky part of a role, kept apart so that ranking reads narrow rows."""

    __tablename__ = "role_adverts"

    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id", ondelete="CASCADE"), primary_key=True)
    url: Mapped[str]
    company_url: Mapped[str | None]
    description: Mapped[str]
    skills: Mapped[list[str]]
    sponsorship_quote: Mapped[str | None]


class Role(Record):
    """A vacancy. Rows are kept after it closes, because applications and interviews refer to them."""

    __tablename__ = "roles"
    __table_args__ = (
        Index("ix_roles_role_profile_id", "role_profile_id", "sponsor_rank"),
        Index("ix_roles_recency", "posted_at", "id"),
        Index("ix_roles_sponsor_rank_recency", "sponsor_rank", "posted_at", "id"),
        Index("ix_roles_title_terms", "title_terms", postgresql_using="gin"),
        Index("ix_roles_keyword_vector", "keyword_vector", postgresql_using="gin"),
        Index("ix_roles_location_vector", "location_vector", postgresql_using="gin"),
    )

    # The columns that ranking reads come first: PostgreSQL decodes a row only as far as it needs to.
    is_withdrawn: Mapped[bool]
    sponsor_rank: Mapped[int] = mapped_column(SmallInteger, Computed(SPONSOR_RANK_SQL, persisted=True))
    seniority: Mapped[int] = mapped_column(SmallInteger)
    posted_at: Mapped[date]
    closes_at: Mapped[datetime | None]
    role_profile_id: Mapped[str | None]
    sector: Mapped[str | None]
    skill_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    title_terms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    sponsor_standing: Mapped[SponsorStanding]
    location_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    keyword_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    title: Mapped[str]
    company: Mapped[str]
    company_key: Mapped[str] = mapped_column(index=True)
    location: Mapped[str]
    salary: Mapped[str | None]
    annual_salary: Mapped[int | None]
    sponsorship_statement: Mapped[SponsorshipStance | None]

    advert: Mapped[RoleAdvert] = relationship(lazy="joined", innerjoin=True, passive_deletes="all")

    @classmethod
    def is_open(cls) -> ColumnElement[bool]:
        return and_(~cls.is_withdrawn, or_(cls.closes_at.is_(None), cls.closes_at > get_now()))


class RoleListing(Base):
    """A feed currently lists a role. A role with no listing is withdrawn."""

    __tablename__ = "role_listings"

    source: Mapped[str] = mapped_column(primary_key=True)
    role_id: Mapped[UUID] = mapped_column(
        ForeignKey("roles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Of the role as this feed last gave it, so that an import writes only what changed.
    content_hash: Mapped[str]
