from apiflask import APIBlueprint

from gradlane.authentication import get_current_user
from gradlane.clock import get_now
from gradlane.extensions import limiter
from gradlane.routes.limits import get_user_key
from gradlane.schemas.accounts import ExportResponse, ProfileRequest, ProfileResponse, UserResponse
from gradlane.services import account_export, accounts, profiles

# An export reads all of the user's rows.
EXPORT_RATE_LIMIT = "20 per hour"

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.output(UserResponse)
def get_user() -> UserResponse:
    """Get the signed-in user."""
    return UserResponse.model_validate(get_current_user())


@blueprint.delete("/me")
@blueprint.output(UserResponse)
def delete_account() -> UserResponse:
    """Delete the account and all of its records, and return the user as it was."""
    user = get_current_user()
    response = UserResponse.model_validate(user)
    accounts.delete_account(user)
    return response


@blueprint.get("/me/export")
@limiter.limit(EXPORT_RATE_LIMIT, key_func=get_user_key)
@blueprint.output(ExportResponse)
def export_account() -> ExportResponse:
    """Get everything that is stored about the user."""
    user = get_current_user()
    return ExportResponse(
        exported_at=get_now(),
        user=UserResponse.model_validate(user),
        records=account_export.export_records(user),
    )


@blueprint.put("/profile")
@blueprint.input(ProfileRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def save_profile(body: ProfileRequest) -> ProfileResponse:
    """Save the onboarding answers and, optionally, the skills."""
    return ProfileResponse.model_validate(profiles.save_profile(get_current_user(), body))
