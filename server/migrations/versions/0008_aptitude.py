"""Create the aptitude test tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "aptitude_tests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "critical_thinking",
                "numerical",
                "verbal",
                "sjt",
                name="aptitudetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("has_extra_time", sa.Boolean(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("seconds_used", sa.Integer(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("previous_percentage", sa.Integer(), nullable=True),
        sa.Column("previous_best_percentage", sa.Integer(), nullable=True),
        sa.Column("percentage", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_aptitude_tests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_aptitude_tests")),
    )
    op.create_index(op.f("ix_aptitude_tests_user_id"), "aptitude_tests", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_aptitude_tests_user_id_type_started_at"),
        "aptitude_tests",
        ["user_id", "type", "started_at"],
        unique=False,
    )
    op.create_table(
        "seen_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "critical_thinking",
                "numerical",
                "verbal",
                "sjt",
                name="aptitudetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("question_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_seen_questions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seen_questions")),
        sa.UniqueConstraint("user_id", "type", name=op.f("uq_seen_questions_user_id_type")),
    )
    op.create_index(op.f("ix_seen_questions_user_id"), "seen_questions", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("seen_questions")
    op.drop_table("aptitude_tests")
