"""Builds the terms of the sponsor search index, and the variants of a query that tolerate a typo."""

import string
from collections.abc import Iterable, Sequence

from gradlane.analysis.matching.company_names import LEGAL_SUFFIXES, split_words

_ALPHABET = string.ascii_lowercase + string.digits


def build_search_key(words: Iterable[str]) -> str:
    """Spaces are dropped so that "JP Morgan" and "JPMorgan" have the same prefix."""
    return "".join(words)


def build_filter_terms(towns: Iterable[str], routes: Iterable[str]) -> list[str]:
    """Towns and routes share the name index. Their sigils keep them apart from the words of a name."""
    town_terms = [f"@{word}" for town in towns for word in split_words(town)]
    return town_terms + [f"#{build_search_key(split_words(route))}" for route in routes]


def generate_typo_variants(word: str) -> set[str]:
    """Return every string one deletion, transposition, substitution or insertion away from `word`."""
    variants = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        for character in _ALPHABET:
            variants.update((head + character + tail[1:], head + character + tail))
    return variants - {word, ""}


def remove_incomplete_suffix(words: Sequence[str]) -> Sequence[str]:
    """Drop a last word that is a legal suffix half typed ("lim") or mistyped ("limted")."""
    last_word = words[-1]
    is_suffix = any(suffix.startswith(last_word) for suffix in LEGAL_SUFFIXES) or not (
        LEGAL_SUFFIXES.isdisjoint(generate_typo_variants(last_word))
    )
    return words[:-1] if is_suffix and len(words) > 1 else words
