"""Create the role tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS intarray")
    op.create_table(
        "roles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "sponsor_rank",
            sa.SmallInteger(),
            sa.Computed(
                "CASE WHEN sponsorship_statement = 'refused' OR sponsor_standing = 'b_rated' THEN 2 "
                "WHEN sponsor_standing = 'licensed' THEN 0 ELSE 1 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("seniority", sa.SmallInteger(), nullable=False),
        sa.Column("posted_at", sa.Date(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("role_profile_id", sa.Text(), nullable=True),
        sa.Column("sector", sa.Text(), nullable=True),
        sa.Column("skill_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("title_terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "sponsor_standing",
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
        sa.Column("location_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("keyword_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("company_key", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("salary", sa.Text(), nullable=True),
        sa.Column("annual_salary", sa.Integer(), nullable=True),
        sa.Column(
            "sponsorship_statement",
            sa.Enum("offered", "refused", name="sponsorshipstance", native_enum=False, length=32),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roles")),
    )
    op.create_index(op.f("ix_roles_company_key"), "roles", ["company_key"], unique=False)
    op.create_index(
        "ix_roles_keyword_vector", "roles", ["keyword_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_roles_location_vector", "roles", ["location_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index("ix_roles_recency", "roles", ["posted_at", "id"], unique=False)
    op.create_index("ix_roles_role_profile_id", "roles", ["role_profile_id", "sponsor_rank"], unique=False)
    op.create_index(
        "ix_roles_sponsor_rank_recency", "roles", ["sponsor_rank", "posted_at", "id"], unique=False
    )
    op.create_index("ix_roles_title_terms", "roles", ["title_terms"], unique=False, postgresql_using="gin")
    op.create_table(
        "role_adverts",
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("company_url", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("skills", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("sponsorship_quote", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["role_id"], ["roles.id"], name=op.f("fk_role_adverts_role_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("role_id", name=op.f("pk_role_adverts")),
    )
    op.create_table(
        "role_listings",
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["role_id"], ["roles.id"], name=op.f("fk_role_listings_role_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source", "role_id", name=op.f("pk_role_listings")),
    )
    op.create_index(op.f("ix_role_listings_role_id"), "role_listings", ["role_id"], unique=False)


def downgrade() -> None:
    op.drop_table("role_listings")
    op.drop_table("role_adverts")
    op.drop_table("roles")
