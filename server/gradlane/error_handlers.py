"""Maps every exception to a `{code, message}` response."""

import logging
import traceback

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from redis import RedisError
from sqlalchemy import exc as sqlalchemy_errors

from gradlane.errors import ApiError, ErrorCode, InvalidRequestError, LimitReachedError, NotFoundError
from gradlane.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError, RedisError)
REFUSED_DATA_ERRORS = (sqlalchemy_errors.DataError, sqlalchemy_errors.IntegrityError)
MAX_REPORTED_FIELD_COUNT = 5

ERRORS_BY_HTTP_STATUS = {
    400: InvalidRequestError("The request body could not be parsed."),
    404: NotFoundError(),
    413: ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, "That is too large to send."),
    415: ApiError(415, ErrorCode.UNSUPPORTED_MEDIA_TYPE, "That type of content isn't supported."),
    429: ApiError(429, ErrorCode.RATE_LIMITED, "Too many attempts. Wait a few minutes and try again."),
    500: ApiError(500, ErrorCode.INTERNAL_ERROR, "Something went wrong on our side. Try again."),
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, build_error_response)
    for error_type in OUTAGE_ERRORS:
        app.register_error_handler(error_type, handle_outage)
    for data_error_type in REFUSED_DATA_ERRORS:
        app.register_error_handler(data_error_type, handle_refused_data)


def build_error_response(error: ApiError) -> Response:
    counter = error.counter if isinstance(error, LimitReachedError) else None
    body = ErrorResponse(code=error.code, message=error.message, counter=counter)
    response = jsonify(body.model_dump(mode="json", exclude_none=True))
    response.status_code = error.status_code
    return response


def handle_http_error(error: HTTPError) -> Response:
    """Handle validation errors, Werkzeug's HTTP errors and, as status 500, unhandled exceptions."""
    message = describe_invalid_fields(error.detail) if error.detail else str(error.message)
    default_error = ApiError(error.status_code, ErrorCode.INVALID_REQUEST, message)
    response = build_error_response(ERRORS_BY_HTTP_STATUS.get(error.status_code, default_error))
    response.headers.update(error.headers)
    return response


def describe_invalid_field(field_name: str, message: str) -> str:
    """Omit pydantic's prefix, and `_schema`, which is APIFlask's name for the request as a whole."""
    cause = message.removeprefix("Value error, ")
    return cause if field_name == "_schema" else f"{field_name}: {cause}"


def describe_invalid_fields(errors_by_location: dict[str, dict[str, list[str]]]) -> str:
    descriptions = [
        describe_invalid_field(field_name, messages[0])
        for errors_by_field in errors_by_location.values()
        for field_name, messages in errors_by_field.items()
    ]
    return "; ".join(descriptions[:MAX_REPORTED_FIELD_COUNT])


def handle_outage(error: Exception) -> Response:
    logger.error("A backing service is unavailable: %s", error)
    message = "Gradlane is unavailable right now. Try again in a moment."
    return build_error_response(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message))


def handle_refused_data(error: sqlalchemy_errors.DBAPIError) -> Response:
    """Log everything but PostgreSQL's message, which quotes the refused row."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s from statement=%s\n%s", type(error.orig).__name__, error.statement, stack)
    return build_error_response(ERRORS_BY_HTTP_STATUS[500])
