"""Splits text into words. Case and punctuation are dropped, so they cannot affect a rating."""

import re
from collections.abc import Iterable
from functools import cache, lru_cache
from typing import NamedTuple

import snowballstemmer

from gradlane.analysis.interview.content import load_grammar

WORD_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*")
# Larger than the working vocabulary of English, and bounded because users supply the words.
WORD_CACHE_SIZE = 50_000
# Longer than any English word. Stemming time grows with length.
MAX_WORD_LENGTH = 40


class Word(NamedTuple):
    """The two words of a contraction share their character offsets."""

    text: str
    stem: str
    start: int
    end: int


class Span(NamedTuple):
    """The range `words[start:end]`."""

    start: int
    end: int


def split_words(text: str) -> list[Word]:
    return [
        Word(word, stem, *match.span())
        for match in WORD_PATTERN.finditer(text)
        for word, stem in _normalize_token(match.group()[:MAX_WORD_LENGTH].lower())
    ]


def stem_phrase(phrase: str) -> str:
    return " ".join(word.stem for word in split_words(phrase))


def stem_phrases(phrases: Iterable[str]) -> frozenset[str]:
    return frozenset(stem_phrase(phrase) for phrase in phrases)


def is_past_tense(word: str) -> bool:
    grammar = load_grammar()
    return word in grammar.irregular_verbs or (word.endswith("ed") and word not in grammar.non_past_words)


def is_content_word(word: str) -> bool:
    return word not in _get_function_words()


def get_word_class(word: str) -> str:
    """Return PAST or CONTENT for a content word. Each function word is a class of its own."""
    if not is_content_word(word):
        return word
    return "PAST" if is_past_tense(word) else "CONTENT"


@lru_cache(WORD_CACHE_SIZE)
def _normalize_token(token: str) -> tuple[tuple[str, str], ...]:
    """Return the text and stem of each word in `token`."""
    grammar = load_grammar()
    token = token.replace("’", "'")
    bare_token = token.replace("'", "")
    expansion = grammar.apostrophe_contractions.get(token) or grammar.contractions.get(bare_token, bare_token)
    return tuple((word, grammar.fixed_stems.get(word) or _stem_word(word)) for word in expansion.split())


def _stem_word(word: str) -> str:
    base_form = load_grammar().irregular_verbs.get(word, word)
    # A stemmer holds state, so threads cannot share one.
    stemmer = snowballstemmer.stemmer("english")
    # Snowball strips -ize but not -ise, which would separate "prioritise" from "prioritisation".
    return str(stemmer.stemWord(re.sub(r"(?<=\w{3})is(?=e|ing|ation)", "iz", base_form)))


@cache
def _get_function_words() -> frozenset[str]:
    grammar = load_grammar()
    return grammar.determiners.union(
        grammar.subject_pronouns,
        grammar.object_pronouns,
        grammar.prepositions,
        grammar.particles,
        grammar.coordinators,
        grammar.subordinators,
        grammar.modals,
        grammar.auxiliaries,
        grammar.adverbs,
        grammar.hesitations,
    )
