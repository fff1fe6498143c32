"""The words under which a role is indexed, and the queries that find them."""

from functools import lru_cache

import snowballstemmer

from gradlane.analysis.matching.company_names import split_company_name
from gradlane.analysis.matching.terms import load_matching_terms

# A shorter word is a name in itself ("R", "HR", "IT"), and as a prefix it would match most roles.
MIN_PREFIX_LENGTH = 3
STEM_CACHE_SIZE = 50_000
# Skills, companies and towns repeat throughout a feed.
TEXT_CACHE_SIZE = 20_000
# "C++" and "C#" would otherwise both be the word "c".
SYMBOL_NAMES = (("++", "plusplus"), ("#", "sharp"))


def split_search_words(text: str) -> list[str]:
    for symbol, name in SYMBOL_NAMES:
        text = text.replace(symbol, name)
    return [word for word in split_company_name(text) if word != "and"]


@lru_cache(maxsize=STEM_CACHE_SIZE)
def stem_word(word: str) -> str:
    if not word.isalpha():
        return word
    # A stemmer holds state while it works, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def list_title_terms(title: str) -> list[str]:
    """Return the stems that name the occupation, without level words such as "graduate"."""
    ignored_words = load_matching_terms().ignored_title_words
    return [stem_word(word) for word in split_search_words(title) if word not in ignored_words]


def build_search_vector(*texts: str) -> str:
    """Return a tsvector literal of each word and its stem. Words are alphanumeric, so need no quoting."""
    return " ".join(sorted({term for text in texts for term in list_index_terms(text)}))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def list_index_terms(text: str) -> tuple[str, ...]:
    words = split_search_words(text)
    return (*words, *map(stem_word, words))


def build_search_query(text: str) -> str:
    """Return a tsquery literal that needs every word, whole or as typed so far. Empty if `text` has none."""
    return " & ".join(map(build_word_query, split_search_words(text)))


def build_word_query(word: str) -> str:
    if len(word) < MIN_PREFIX_LENGTH:
        return word
    stem = stem_word(word)
    # PostgreSQL adds up the row estimates of alternatives even when they overlap, and then picks a slow plan.
    if word.startswith(stem) and len(stem) >= MIN_PREFIX_LENGTH:
        return f"{stem}:*"
    return f"({word}:* | {stem})"
