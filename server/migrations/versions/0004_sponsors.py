"""Create the sponsor register tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "sponsor_registers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("published_on", sa.Date(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("organisation_count", sa.Integer(), nullable=False),
        sa.Column("routes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("snapshot", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sponsor_registers")),
    )
    op.create_table(
        "sponsor_words",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_sponsor_words")),
    )
    op.create_table(
        "sponsors",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("is_registered_name", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("locations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("routes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "type_rating",
            sa.Enum(
                "A rating", "B rating", "Provisional", name="sponsorrating", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "standing",
            sa.Enum(
                "licensed",
                "b_rated",
                "not_found",
                "unknown",
                name="sponsorstanding",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("company_keys", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_large_employer", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sponsors")),
    )
    op.create_index(
        "ix_sponsors_large_employers",
        "sponsors",
        ["search_key"],
        unique=False,
        postgresql_where="is_large_employer",
    )
    op.create_index(op.f("ix_sponsors_search_key"), "sponsors", ["search_key"], unique=False)
    op.create_index(
        "ix_sponsors_search_vector", "sponsors", ["search_vector"], unique=False, postgresql_using="gin"
    )


def downgrade() -> None:
    op.drop_table("sponsors")
    op.drop_table("sponsor_words")
    op.drop_table("sponsor_registers")
