"""Index each user's scans by date."""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(op.f("ix_cv_scans_user_id_created_at_id"), "cv_scans", ["user_id", "created_at", "id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_cv_scans_user_id_created_at_id"), table_name="cv_scans")
