from apiflask import APIBlueprint, EmptySchema
from werkzeug import Response

from gradlane.authentication import get_current_auth_session, get_current_user
from gradlane.extensions import limiter
from gradlane.routes.limits import get_address_and_email_key, get_email_key, get_user_key
from gradlane.schemas.accounts import (
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LoginRequest,
    LoginResponse,
    ResetPasswordRequest,
    SignupRequest,
    UserResponse,
    VerifyEmailRequest,
)
from gradlane.services import accounts, auth_sessions

# A lecture theatre can sign up at once from one campus address, so the tight limits are per account.
ADDRESS_RATE_LIMIT = "600 per 10 minutes"
PASSWORD_FAILURE_RATE_LIMIT = "10 per 15 minutes"
# Higher than the limit for one address, so that a stranger cannot lock an account from one machine.
ACCOUNT_FAILURE_RATE_LIMIT = "100 per hour"
EMAIL_RATE_LIMIT = "5 per hour"

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def is_failure(response: Response) -> bool:
    return response.status_code in (401, 422)


@blueprint.post("/signup")
@limiter.limit(ADDRESS_RATE_LIMIT)
@blueprint.input(SignupRequest, arg_name="body")
@blueprint.output(LoginResponse, status_code=201)
def sign_up(body: SignupRequest) -> LoginResponse:
    """Create an account and send its confirmation e-mail."""
    return LoginResponse.model_validate(accounts.sign_up(body.email, body.password))


@blueprint.post("/login")
@limiter.limit(ADDRESS_RATE_LIMIT)
@limiter.limit(PASSWORD_FAILURE_RATE_LIMIT, key_func=get_address_and_email_key, deduct_when=is_failure)
@limiter.limit(ACCOUNT_FAILURE_RATE_LIMIT, key_func=get_email_key, deduct_when=is_failure)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(LoginResponse)
def log_in(body: LoginRequest) -> LoginResponse:
    """Exchange an e-mail address and password for a bearer token."""
    return LoginResponse.model_validate(accounts.log_in(body.email, body.password))


@blueprint.post("/refresh")
@blueprint.output(LoginResponse)
def refresh_token() -> LoginResponse:
    """Exchange a valid bearer token for one that expires later."""
    token = auth_sessions.renew_auth_session(get_current_auth_session())
    return LoginResponse(token=token, user=UserResponse.model_validate(get_current_user()))


@blueprint.post("/logout")
@blueprint.output(EmptySchema, status_code=204)
def log_out() -> str:
    """Revoke this device's tokens."""
    auth_sessions.end_auth_session(get_current_auth_session())
    return ""


@blueprint.post("/verify")
@limiter.limit(ADDRESS_RATE_LIMIT)
@blueprint.input(VerifyEmailRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def verify_email(body: VerifyEmailRequest) -> str:
    """Confirm an e-mail address with the token from its link."""
    accounts.verify_email(body.token)
    return ""


@blueprint.post("/resend-verification")
@limiter.limit(EMAIL_RATE_LIMIT, key_func=get_user_key)
@blueprint.output(EmptySchema, status_code=204)
def resend_verification() -> str:
    """Send the confirmation e-mail again."""
    accounts.resend_verification(get_current_user())
    return ""


@blueprint.post("/forgot-password")
@limiter.limit(ADDRESS_RATE_LIMIT)
@limiter.limit(EMAIL_RATE_LIMIT, key_func=get_email_key)
@blueprint.input(ForgotPasswordRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_password_reset(body: ForgotPasswordRequest) -> str:
    """Send a reset link. The response is the same for an unknown address."""
    accounts.request_password_reset(body.email)
    return ""


@blueprint.post("/reset-password")
@limiter.limit(ADDRESS_RATE_LIMIT)
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(LoginResponse)
def reset_password(body: ResetPasswordRequest) -> LoginResponse:
    """Set a new password, revoke every token and sign in."""
    return LoginResponse.model_validate(accounts.reset_password(body.token, body.password))


@blueprint.post("/change-password")
@limiter.limit(PASSWORD_FAILURE_RATE_LIMIT, key_func=get_user_key, deduct_when=is_failure)
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def change_password(body: ChangePasswordRequest) -> str:
    """Change the password and sign out the other devices."""
    accounts.change_password(get_current_auth_session(), body.current_password, body.new_password)
    return ""
