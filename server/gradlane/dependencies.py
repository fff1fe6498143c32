"""The parts that an entry point chooses and passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from gradlane.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    allowed_origin: str
    # With None, tasks, live events and rate limits stay inside the calling process.
    redis_url: str | None


def build_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        allowed_origin=settings.web_origin,
        redis_url=settings.redis_url,
    )


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
