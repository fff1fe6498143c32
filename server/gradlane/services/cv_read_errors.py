"""The status, code and message for each reason why a CV could not be read."""

from gradlane.analysis.cv.reading.errors import ReadFailure
from gradlane.analysis.cv.reading.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT
from gradlane.errors import ErrorCode

READ_ERRORS = {
    ReadFailure.UNSUPPORTED_TYPE: (
        415,
        ErrorCode.UNSUPPORTED_MEDIA_TYPE,
        "That file isn't a PDF or DOCX. Save your CV in one of those formats and upload it again.",
    ),
    ReadFailure.LEGACY_DOC: (
        415,
        ErrorCode.CV_LEGACY_DOC,
        "That is an old Word (.doc) file. Open it in Word, save it as a DOCX or PDF and upload it again.",
    ),
    ReadFailure.PASSWORD_PROTECTED: (
        422,
        ErrorCode.CV_PASSWORD_PROTECTED,
        "That file is password-protected. Save a copy without the password and upload it again.",
    ),
    ReadFailure.DAMAGED: (
        422,
        ErrorCode.CV_DAMAGED,
        "That file is damaged or incomplete. Save or export your CV again and upload the new copy.",
    ),
    ReadFailure.NO_TEXT: (
        422,
        ErrorCode.CV_NO_TEXT,
        "We couldn't read text from this file; upload a text-based PDF or DOCX",
    ),
    ReadFailure.NOT_A_CV: (
        422,
        ErrorCode.CV_NOT_RECOGNIZED,
        "That doesn't look like a CV. Upload one in English with headings such as Experience and Education.",
    ),
    ReadFailure.TOO_MANY_PAGES: (
        422,
        ErrorCode.CV_TOO_LONG,
        f"That file has more than {MAX_PAGE_COUNT} pages. Upload just your CV; two pages is usual.",
    ),
    ReadFailure.TOO_MUCH_TEXT: (
        422,
        ErrorCode.CV_TOO_LONG,
        f"That file has more than {MAX_CHARACTER_COUNT:,} characters of text. Upload just your CV.",
    ),
    ReadFailure.TOO_COMPLEX: (
        422,
        ErrorCode.CV_TOO_COMPLEX,
        "That file is too large or complex to read once opened. Export it as a plain PDF and try again.",
    ),
}
