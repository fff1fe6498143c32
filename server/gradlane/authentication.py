"""Default-deny authentication: a route needs a bearer token unless it is in `PUBLIC_ENDPOINTS`."""

from flask import g, request

from gradlane.errors import UnauthorizedError
from gradlane.models import AuthSession, User
from gradlane.services.auth_sessions import authenticate_token

PUBLIC_ENDPOINTS = frozenset(
    {
        "auth.log_in",
        "auth.request_password_reset",
        "auth.reset_password",
        "auth.sign_up",
        "auth.verify_email",
        "billing.receive_notification",
        "health.get_health",
    }
)


def authenticate_request() -> None:
    # A CORS preflight carries no credentials, and a request with no endpoint ends in 404 or 405.
    if request.method == "OPTIONS" or request.endpoint is None or request.endpoint in PUBLIC_ENDPOINTS:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    g.auth_session = authenticate_token(authorization.token)


def get_current_auth_session() -> AuthSession:
    auth_session: AuthSession = g.auth_session
    return auth_session


def get_current_user() -> User:
    return get_current_auth_session().user
