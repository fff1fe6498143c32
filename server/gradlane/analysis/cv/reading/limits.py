"""Limits on the work that one upload can cause."""

from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure

MAX_FILE_BYTES = 5 * 1024 * 1024
# A graduate CV has two pages and a long academic CV about ten.
MAX_PAGE_COUNT = 20
# Twenty dense pages.
MAX_CHARACTER_COUNT = 120_000
# Embedded fonts and bitmaps expand about tenfold.
MAX_UNZIPPED_BYTES = 50 * 1024 * 1024
# A parsed XML tree takes up to 25 times the memory of its source.
MAX_XML_BYTES = 8 * 1024 * 1024


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise CvReadError(
            ReadFailure.TOO_MANY_PAGES, f"page_count={page_count} exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}"
        )


def check_character_count(character_count: int) -> None:
    if character_count > MAX_CHARACTER_COUNT:
        raise CvReadError(
            ReadFailure.TOO_MUCH_TEXT,
            f"character_count={character_count} exceeds MAX_CHARACTER_COUNT={MAX_CHARACTER_COUNT}",
        )
