"""The register of licensed sponsors. Only an import writes these tables."""

from datetime import date, datetime

from sqlalchemy import BigInteger, Index, LargeBinary, Text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from gradlane.analysis.matching.sponsor_standing import SponsorStanding
from gradlane.analysis.sponsors.organisations import SponsorRating
from gradlane.models.base import Base, Record

# Byte order lets a B-tree serve prefix ranges whatever the database's locale.
BYTE_ORDERED_TEXT = Text(collation="C")


class SponsorRegister(Record):
    """The loaded edition. The table has one row, or none before the first import."""

    __tablename__ = "sponsor_registers"

    published_on: Mapped[date]
    imported_at: Mapped[datetime]
    row_count: Mapped[int]
    organisation_count: Mapped[int]
    routes: Mapped[list[str]]
    # A digest of `snapshot`.
    version: Mapped[str]
    snapshot: Mapped[bytes] = mapped_column(LargeBinary, deferred=True)


class Sponsor(Base):
    """An organisation under one of its names: registered, trading or brand.

    Nine in ten organisations have one name, so repeating their details saves a join at little cost.
    """

    __tablename__ = "sponsors"
    __table_args__ = (
        Index("ix_sponsors_search_vector", "search_vector", postgresql_using="gin"),
        Index("ix_sponsors_large_employers", "search_key", postgresql_where="is_large_employer"),
    )

    # A digest of the other columns, so that an import writes only the rows that changed.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    search_key: Mapped[str] = mapped_column(BYTE_ORDERED_TEXT, index=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    is_registered_name: Mapped[bool]

    name: Mapped[str]
    # [town, county] pairs.
    locations: Mapped[list[tuple[str, str | None]]] = mapped_column(JSONB)
    routes: Mapped[list[str]] = mapped_column(JSONB)
    type_rating: Mapped[SponsorRating]
    standing: Mapped[SponsorStanding]
    company_keys: Mapped[list[str]] = mapped_column(JSONB)
    is_large_employer: Mapped[bool]

    @property
    def organisation_key(self) -> tuple[str, str]:
        """The name and first town, which the rows of one organisation share."""
        return self.name, self.locations[0][0]


class SponsorWord(Base):
    """A word of some sponsor's name, against which a mistyped query word is corrected."""

    __tablename__ = "sponsor_words"

    word: Mapped[str] = mapped_column(BYTE_ORDERED_TEXT, primary_key=True)
