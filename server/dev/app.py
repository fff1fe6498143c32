"""The development application. `flask --app dev.app` finds `create_app` here."""

from dataclasses import replace

import email_validator
from apiflask import APIFlask
from flask_migrate import upgrade

import gradlane.app
from dev.database import create_database_if_missing
from dev.fake_store import FakeReceiptVerifier
from dev.settings import DevSettings
from gradlane.dependencies import Dependencies, build_dependencies


def build_dev_dependencies(settings: DevSettings) -> Dependencies:
    # Expo serves the web version from localhost and from this machine's LAN address.
    return replace(
        build_dependencies(settings),
        allowed_origin="*",
        receipt_verifier=FakeReceiptVerifier(),
        redis_url=None,
    )


def create_app(settings: DevSettings | None = None) -> APIFlask:
    """Build the application on a database that exists and is fully migrated."""
    settings = settings or DevSettings()
    # Accepts addresses under the reserved `.test` domain, which suit a server that delivers no mail.
    email_validator.TEST_ENVIRONMENT = True
    create_database_if_missing(settings.database_url)
    app = gradlane.app.create_app(settings, build_dev_dependencies(settings))
    with app.app_context():
        upgrade()
    return app
