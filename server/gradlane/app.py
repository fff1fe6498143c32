"""The application factory."""

from functools import partial
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import Flask, Response
from flask.json.provider import DefaultJSONProvider
from flask_cors import CORS
from flask_migrate import Migrate
from jwt import Key
from pydantic_core import from_json
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from gradlane.authentication import authenticate_request
from gradlane.commands import COMMANDS
from gradlane.dependencies import Dependencies
from gradlane.error_handlers import register_error_handlers
from gradlane.extensions import db, jwt, limiter, mail, socketio
from gradlane.openapi import configure_openapi
from gradlane.routes import BLUEPRINTS
from gradlane.settings import Settings
from gradlane.sockets import SOCKET_HANDLERS
from gradlane.sockets.connection import is_socket_origin_allowed
from gradlane.tasks.celery_app import create_celery_app
from gradlane.uploads import UploadRequest

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"
# Routes that take a file raise this with `limit_body_size`.
MAX_BODY_BYTES = 2 * 1024 * 1024
# Short enough that an outage is reported well inside the app's 30 s timeout.
CONNECT_TIMEOUT_SECONDS = 3
PREFLIGHT_CACHE_SECONDS = 2 * 60 * 60


class StrictJsonProvider(DefaultJSONProvider):
    """Reports deep nesting as malformed JSON; the standard parser raises `RecursionError`."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s)


def create_app(settings: Settings, dependencies: Dependencies) -> APIFlask:
    app = APIFlask("gradlane", title="Gradlane API", version="1.0.0", enable_openapi=False)
    secret_key = settings.secret_key.get_secret_value()
    app.config.update(
        SECRET_KEY=secret_key, JWT_SECRET_KEY=Key.from_secret(secret_key), MAX_CONTENT_LENGTH=MAX_BODY_BYTES
    )
    app.extensions.update(settings=settings, dependencies=dependencies)
    app.json = StrictJsonProvider(app)
    app.request_class = UploadRequest

    jwt.init_app(app)
    app.before_request(authenticate_request)
    app.after_request(add_security_headers)
    CORS(app, origins=[dependencies.allowed_origin], max_age=PREFLIGHT_CACHE_SECONDS)
    register_error_handlers(app)
    configure_openapi(app)
    configure_database(app, settings)
    configure_mail(app, settings)
    configure_rate_limits(app, settings, dependencies)
    configure_sockets(app, dependencies)
    app.extensions["celery"] = create_celery_app(app, dependencies.redis_url)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)

    # Assigning to `wsgi_app` is how Flask documents the use of middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def configure_database(app: Flask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "pool_pre_ping": True,
            # Bound parameters hold users' text, which must stay out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def configure_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USE_TLS=settings.smtp_use_tls,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password and settings.smtp_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    mail.init_app(app)


def configure_rate_limits(app: Flask, settings: Settings, dependencies: Dependencies) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=dependencies.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": CONNECT_TIMEOUT_SECONDS,
        },
        # While Redis is down each process counts for itself, so people can still sign in.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def configure_sockets(app: Flask, dependencies: Dependencies) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=dependencies.redis_url,
        # Engine.IO documents a callable here, which the type stubs omit.
        cors_allowed_origins=partial(is_socket_origin_allowed, dependencies.allowed_origin),  # type: ignore[arg-type]
        # One client's messages are handled in the order in which it sent them.
        async_handlers=False,
    )
    for event_name, handler in SOCKET_HANDLERS.items():
        socketio.on_event(event_name, handler)
