from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from gradlane.extensions import db


def test_migrations_match_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_downgrade_removes_every_table(app):
    downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    upgrade()
    db.engine.dispose()

    assert table_names == ["alembic_version"]
