"""Suggests job titles while the user types a target role."""

from functools import cache

from gradlane.analysis.matching.role_profiles import GENERAL_ROLE_ID, load_role_profiles
from gradlane.analysis.matching.role_resolver import resolve_role
from gradlane.analysis.matching.terms import load_matching_terms
from gradlane.analysis.phrase_index import split_lowercase_tokens

DEFAULT_SUGGESTION_COUNT = 8


def suggest_roles(query: str, limit: int = DEFAULT_SUGGESTION_COUNT) -> list[str]:
    """Return the titles in which each word of `query` starts a word, or else the role that it resolves to.

    A query that names no occupation ("", "graduate") returns the first title of each sector.
    """
    prefixes = split_lowercase_tokens(query)
    occupation_prefixes = [word for word in prefixes if word not in load_matching_terms().ignored_title_words]
    if titles := _find_titles(prefixes) or _find_titles(occupation_prefixes):
        return titles[:limit]
    if not occupation_prefixes:
        return _list_sector_titles()[:limit]
    profile = resolve_role(query)
    return [profile.title] if profile else []


def _find_titles(prefixes: list[str]) -> list[str]:
    if not prefixes:
        return []
    matches = [
        (title, words)
        for title, words in _list_title_words()
        if all(any(word.startswith(prefix) for word in words) for prefix in prefixes)
    ]
    matches.sort(key=lambda match: not match[1][0].startswith(prefixes[0]))
    return [title for title, _ in matches]


def _list_sector_titles() -> list[str]:
    titles_by_sector: dict[str, str] = {}
    for profile in load_role_profiles().values():
        if profile.id != GENERAL_ROLE_ID:
            titles_by_sector.setdefault(profile.sector, profile.title)
    return list(titles_by_sector.values())


@cache
def _list_title_words() -> list[tuple[str, list[str]]]:
    """Return each title with its words. Main titles precede synonyms."""
    profiles = [profile for profile in load_role_profiles().values() if profile.id != GENERAL_ROLE_ID]
    titles = [profile.title for profile in profiles]
    titles += [synonym for profile in profiles for synonym in profile.synonyms]
    return [(title, split_lowercase_tokens(title)) for title in titles]
