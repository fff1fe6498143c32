"""The names that large graduate employers use in adverts, by registered name."""

from functools import cache

from gradlane.content.loader import CONTENT_DIRECTORY, load_content

BRAND_DIRECTORY = CONTENT_DIRECTORY / "employer_brands"


@cache
def load_employer_brands() -> dict[str, list[str]]:
    brands: dict[str, list[str]] = {}
    for path in sorted(BRAND_DIRECTORY.glob("*.yaml")):
        brands |= load_content(f"{BRAND_DIRECTORY.name}/{path.name}", dict[str, list[str]])
    return brands
