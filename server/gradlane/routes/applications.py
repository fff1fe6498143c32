from apiflask import APIBlueprint

from gradlane.authentication import get_current_user
from gradlane.schemas.applications import (
    ApplicationBatchRequest,
    ApplicationBatchResponse,
    ApplicationChangesQuery,
    ApplicationChangesResponse,
    ApplicationPageResponse,
)
from gradlane.schemas.base import PageQuery
from gradlane.services import application_sync, applications

blueprint = APIBlueprint("applications", __name__)


@blueprint.get("/applications")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ApplicationPageResponse)
def list_applications(query: PageQuery) -> ApplicationPageResponse:
    """List the applications that are not deleted, most recently changed first."""
    return ApplicationPageResponse.model_validate(applications.list_applications(get_current_user(), query))


@blueprint.get("/applications/changes")
@blueprint.input(ApplicationChangesQuery, location="query", arg_name="query")
@blueprint.output(ApplicationChangesResponse)
def list_changes(query: ApplicationChangesQuery) -> ApplicationChangesResponse:
    """List the applications changed or deleted since a revision."""
    return applications.list_changes(get_current_user(), query)


@blueprint.put("/applications")
@blueprint.input(ApplicationBatchRequest, arg_name="body")
@blueprint.output(ApplicationBatchResponse)
def save_applications(body: ApplicationBatchRequest) -> ApplicationBatchResponse:
    """Store a batch of edits. The last write wins, and a rejected item does not affect the others."""
    return application_sync.save_applications(get_current_user(), body.items)
