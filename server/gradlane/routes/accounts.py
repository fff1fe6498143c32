from apiflask import APIBlueprint

from gradlane.authentication import get_current_user
from gradlane.schemas.accounts import ProfileRequest, ProfileResponse, UserResponse
from gradlane.services import accounts, profiles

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


@blueprint.put("/profile")
@blueprint.input(ProfileRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def save_profile(body: ProfileRequest) -> ProfileResponse:
    """Save the onboarding answers and, optionally, the skills."""
    return ProfileResponse.model_validate(profiles.save_profile(get_current_user(), body))
