"""The names that large graduate employers use in adverts, by registered name."""

from functools import cache

from gradlane.content.loader import load_content_directory


@cache
def load_employer_brands() -> dict[str, list[str]]:
    sectors = load_content_directory("employer_brands", dict[str, list[str]])
    return {name: brands for sector in sectors for name, brands in sector.items()}
