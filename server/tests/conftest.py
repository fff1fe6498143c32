"""Fixtures for tests that need the application. Its database is built by the real migrations."""

from dataclasses import replace

import pytest
from flask_migrate import upgrade

from dev.app import build_dev_dependencies
from dev.database import create_scratch_database
from dev.mail_sink import MailSink
from dev.settings import DevSettings
from gradlane.app import create_app
from gradlane.extensions import db, limiter
from gradlane.models.billing import Tier
from tests.factories import create_user
from tests.support import ApiClient, FrozenClock

WEB_ORIGIN = "https://gradlane.example"


@pytest.fixture(scope="session")
def mail_sink():
    sink = MailSink()
    sink.controller.start()
    yield sink
    sink.controller.stop()


@pytest.fixture(scope="session")
def migrated_app(mail_sink):
    with create_scratch_database(DevSettings().database_url, "test") as database_url:
        settings = DevSettings(
            database_url=database_url, web_origin=WEB_ORIGIN, smtp_port=mail_sink.port, ratelimit_enabled=True
        )
        app = create_app(settings, replace(build_dev_dependencies(settings), allowed_origin=WEB_ORIGIN))
        with app.app_context():
            upgrade()
        app.test_client_class = ApiClient
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    """The application, with an application context and empty tables."""
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    """A verified, onboarded user on the free tier."""
    return create_user()


@pytest.fixture
def client(anonymous_client, user):
    """A client signed in as `user`."""
    return anonymous_client.sign_in(user)


@pytest.fixture
def elite_client(anonymous_client):
    """A client signed in as a second user, who has no monthly limits."""
    return anonymous_client.sign_in(create_user(tier=Tier.ELITE))


@pytest.fixture
def inbox(app, mail_sink):
    """The e-mails received during the test, newest first."""
    mail_sink.emails.clear()
    return mail_sink.emails


@pytest.fixture
def clock(monkeypatch):
    """Stops `gradlane.clock.get_now` until the test moves it."""
    frozen_clock = FrozenClock()
    monkeypatch.setattr("gradlane.clock.datetime", frozen_clock)
    return frozen_clock


@pytest.fixture
def override_dependencies(app, monkeypatch):
    """A function that replaces fields of `Dependencies` for one test."""

    def override(**fields):
        monkeypatch.setitem(app.extensions, "dependencies", replace(app.extensions["dependencies"], **fields))

    return override


@pytest.fixture
def override_settings(app, monkeypatch):
    """A function that replaces fields of `Settings` for one test."""

    def override(**fields):
        monkeypatch.setitem(app.extensions, "settings", app.extensions["settings"].model_copy(update=fields))

    return override
