"""Reads a user's applications."""

from sqlalchemy import select

from gradlane.extensions import db
from gradlane.models import Application, User
from gradlane.schemas.applications import ApplicationChangesQuery, ApplicationChangesResponse
from gradlane.schemas.base import PageQuery
from gradlane.services.pagination import Page, fetch_page


def list_applications(user: User, query: PageQuery) -> Page[Application]:
    statement = select(Application).where(Application.user_id == user.id, Application.deleted_at.is_(None))
    return fetch_page(statement, query, [Application.revision])


def list_changes(user: User, query: ApplicationChangesQuery) -> ApplicationChangesResponse:
    applications = db.session.scalars(
        select(Application)
        .where(Application.user_id == user.id, Application.revision > query.after_revision)
        .order_by(Application.revision)
        .limit(query.limit + 1)
    ).all()
    return ApplicationChangesResponse.model_validate(
        {"items": applications[: query.limit], "has_more": len(applications) > query.limit}
    )
