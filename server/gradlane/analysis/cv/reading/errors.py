"""The reasons for which a file cannot be read as a CV."""

from enum import StrEnum


class ReadFailure(StrEnum):
    UNSUPPORTED_TYPE = "unsupported_type"
    LEGACY_DOC = "legacy_doc"
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED = "damaged"
    NO_TEXT = "no_text"
    NOT_A_CV = "not_a_cv"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MUCH_TEXT = "too_much_text"
    TOO_COMPLEX = "too_complex"


class CvReadError(Exception):
    def __init__(self, failure: ReadFailure, detail: str) -> None:
        # Both arguments go to Exception so that the error can be pickled by a worker process.
        super().__init__(failure, detail)
        self.failure = failure
