"""The production entry point for gunicorn, Celery and the Flask CLI."""

from gradlane.app import create_app
from gradlane.dependencies import build_dependencies
from gradlane.settings import Settings

settings = Settings()
app = create_app(settings, build_dependencies(settings))
celery = app.extensions["celery"]
