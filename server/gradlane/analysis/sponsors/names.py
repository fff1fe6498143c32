"""Decides which names lead to each organisation, in a search and in the sponsor check."""

from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from gradlane.analysis.matching.company_names import (
    normalize_company_name,
    normalize_legal_name,
    split_trading_names,
)
from gradlane.analysis.sponsors.organisations import Organisation


class NamedOrganisation(NamedTuple):
    organisation: Organisation
    # Normalised names that a search finds: the registered name first, then trading names and brands.
    search_names: tuple[str, ...]
    # The search names that also set the sponsor badge.
    company_keys: tuple[str, ...]
    is_large_employer: bool


def assign_names(
    organisations: Sequence[Organisation], brands: Mapping[str, Sequence[str]]
) -> Iterator[NamedOrganisation]:
    """`brands` maps a registered name to its advert names.

    A brand takes its company key from any namesake: "Wise" is the payments company, not the charity WISE.
    """
    brand_keys = _get_brand_keys(organisations, brands)
    all_brand_keys = {key for keys in brand_keys.values() for key in keys}
    for organisation in organisations:
        registered_key = organisation.registered_key
        own_brand_keys = brand_keys.get(organisation.legal_name, ())
        other_keys = (*_get_trading_keys(organisation), *own_brand_keys)
        # Most organisations have no other name, and then share this one tuple between both fields.
        own_keys = (registered_key, *own_brand_keys)
        search_names = tuple(dict.fromkeys([registered_key, *other_keys])) if other_keys else own_keys
        company_keys = own_keys if registered_key and registered_key not in all_brand_keys else own_brand_keys
        # The two are equal for most organisations, and one shared tuple saves 6 MB on the whole register.
        if company_keys == search_names:
            company_keys = search_names
        yield NamedOrganisation(organisation, search_names, company_keys, bool(own_brand_keys))


def _get_trading_keys(organisation: Organisation) -> list[str]:
    # Every form of "trading as" starts a word with "t"; this spares most names the slower pattern.
    if " t" not in organisation.registered_key:
        return []
    return [key for part in split_trading_names(organisation.name) if (key := normalize_company_name(part))]


def _get_brand_keys(
    organisations: Sequence[Organisation], brands: Mapping[str, Sequence[str]]
) -> dict[str, tuple[str, ...]]:
    """Return company keys by legal name, for the brands whose organisation is on the register."""
    brand_owners = {normalize_legal_name(registered_name) for registered_name in brands}
    legal_names = brand_owners.intersection(organisation.legal_name for organisation in organisations)
    registered_keys = {item.registered_key for item in organisations if item.registered_key.endswith(" uk")}
    brand_keys = {}
    for registered_name, advert_names in brands.items():
        legal_name = normalize_legal_name(registered_name)
        if legal_name in legal_names:
            keys = [normalize_company_name(name) for name in advert_names]
            # Adverts often append "UK" to a brand, but a company registered under that name keeps it.
            uk_keys = {f"{key} uk" for key in keys if not key.endswith(" uk")} - registered_keys
            brand_keys[legal_name] = (*keys, *sorted(uk_keys))
    return brand_keys
