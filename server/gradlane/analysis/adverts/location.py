"""Decides whether an advert's location is in the United Kingdom."""

import re
from functools import cache

import pycountry

from gradlane.content.loader import ContentModel, load_content

# Bounds the time taken by a damaged field.
MAX_LOCATION_LENGTH = 2_000

ALTERNATIVE_SEPARATOR = re.compile(r"[;|/]| or ")
COMPONENT_SEPARATOR = re.compile(r"[,()]| [-–] ")


class LocationNames(ContentModel):
    uk_names: frozenset[str]
    foreign_names: frozenset[str]
    ambiguous_names: frozenset[str]


@cache
def load_location_names() -> LocationNames:
    return load_content("adverts/locations.yaml", LocationNames)


@cache
def load_foreign_names() -> frozenset[str]:
    names = load_location_names()
    countries = {
        normalize_component(getattr(country, attribute, country.name))
        for country in pycountry.countries
        for attribute in ("name", "common_name", "official_name", "alpha_2")
    }
    # North American adverts name the state or province in place of the country.
    states = {
        normalize_component(name)
        for subdivision in pycountry.subdivisions
        if subdivision.country_code in {"US", "CA"}
        for name in (subdivision.name, subdivision.code.partition("-")[2])
    }
    return (names.foreign_names | countries | states) - names.uk_names - names.ambiguous_names


def normalize_component(component: str) -> str:
    return " ".join(component.replace(".", "").lower().split()).removeprefix("the ")


def is_in_uk(location: str, country: str = "") -> bool:
    """A stated `country` decides. Otherwise only a `location` whose every alternative is abroad fails."""
    location, country = location[:MAX_LOCATION_LENGTH], country[:MAX_LOCATION_LENGTH]
    if country:
        return not load_location_names().uk_names.isdisjoint(split_components(country))
    alternatives = [split_components(alternative) for alternative in ALTERNATIVE_SEPARATOR.split(location)]
    return not all(is_abroad(components) for components in alternatives)


def split_components(text: str) -> set[str]:
    return {normalize_component(component) for component in COMPONENT_SEPARATOR.split(text)}


def is_abroad(components: set[str]) -> bool:
    return components.isdisjoint(load_location_names().uk_names) and bool(components & load_foreign_names())
