"""Job titles to offer while the user types a target role."""

from apiflask import APIBlueprint

from gradlane.analysis.matching.role_suggestions import suggest_roles
from gradlane.schemas.role_suggestions import (
    RoleSuggestionPageResponse,
    RoleSuggestionQuery,
    RoleSuggestionResponse,
)

blueprint = APIBlueprint("role_suggestions", __name__)


@blueprint.get("/role-suggestions")
@blueprint.input(RoleSuggestionQuery, location="query", arg_name="query")
@blueprint.output(RoleSuggestionPageResponse)
def list_role_suggestions(query: RoleSuggestionQuery) -> RoleSuggestionPageResponse:
    """Suggest target roles for the typed text, or common ones when it is empty."""
    items = [RoleSuggestionResponse(title=title) for title in suggest_roles(query.q)]
    return RoleSuggestionPageResponse(items=items, next_cursor=None)
