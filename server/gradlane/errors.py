"""The errors that services raise. `error_handlers.py` turns them into responses."""

from enum import StrEnum, auto

from gradlane.models.usage import UsageCounter


class ErrorCode(StrEnum):
    """Every `code` that an error response can carry."""

    CV_DAMAGED = auto()
    CV_LEGACY_DOC = auto()
    CV_NOT_RECOGNIZED = auto()
    CV_NO_TEXT = auto()
    CV_PASSWORD_PROTECTED = auto()
    CV_TOO_COMPLEX = auto()
    CV_TOO_LONG = auto()
    EMAIL_NOT_VERIFIED = auto()
    EMAIL_TAKEN = auto()
    FEEDBACK_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INTERVIEW_ENDED = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_LINK = auto()
    INVALID_RECEIPT = auto()
    INVALID_REQUEST = auto()
    INVALID_TRANSITION = auto()
    LIMIT_REACHED = auto()
    NOTHING_HEARD = auto()
    NOT_FOUND = auto()
    NO_RETRIES_LEFT = auto()
    PAYLOAD_TOO_LARGE = auto()
    PROFILE_REQUIRED = auto()
    PURCHASE_INACTIVE = auto()
    PURCHASE_OF_OTHER_ACCOUNT = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    TASK_EXPIRED = auto()
    TRANSCRIPTION_UNAVAILABLE = auto()
    TEST_NOT_FINISHED = auto()
    UNAUTHORIZED = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    WRONG_PASSWORD = auto()


class ApiError(Exception):
    def __init__(self, status_code: int, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, "We couldn't find that.")


class InvalidRequestError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, ErrorCode.INVALID_REQUEST, message)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, ErrorCode.UNAUTHORIZED, "Sign in to continue.")


class LimitReachedError(ApiError):
    def __init__(self, counter: UsageCounter) -> None:
        super().__init__(402, ErrorCode.LIMIT_REACHED, "You've reached this month's limit on your plan.")
        self.counter = counter
