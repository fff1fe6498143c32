"""Finds whole-word phrases by token lookup, in time that does not depend on the number of phrases."""

import re
from collections.abc import Iterable, Sequence
from itertools import compress, count, islice
from typing import Generic, NamedTuple, TypeVar

ValueT = TypeVar("ValueT")

# Hyphens and slashes yield no token, so "problem-solving" equals "problem solving". Other punctuation
# does, so "data, analysis" does not equal "data analysis".
TOKEN_PATTERN = re.compile(
    r"""
    \w+ (?: &\w+ | [+\#]+(?!\w) )?      # a word, including R&D, C++ and C#
    | \.(?:NET|Net|net)\b
    | [,;:|•·()&\n]
    | [.!?](?!\w)                       # the end of a sentence, unlike the dot in Node.js
    """,
    re.VERBOSE,
)


class PhraseMatch(NamedTuple, Generic[ValueT]):
    """A phrase found at `tokens[start:end]`."""

    start: int
    end: int
    value: ValueT


def split_tokens(text: str) -> list[str]:
    return TOKEN_PATTERN.findall(text)


def split_lowercase_tokens(text: str) -> list[str]:
    # U+0130 is the only letter whose lower case is two characters, which would shift token indexes.
    return split_tokens(text.replace("İ", "I").lower())


def get_character_span(text: str, start: int, end: int) -> tuple[int, int]:
    """Return the character offsets in `text` of its tokens from index `start` up to `end`."""
    tokens = list(islice(TOKEN_PATTERN.finditer(text), start, end))
    return tokens[0].start(), tokens[-1].end()


class PhraseIndex(Generic[ValueT]):
    """Maps phrases to values. Of two equal phrases, the first is kept."""

    def __init__(self, entries: Iterable[tuple[str, ValueT]]) -> None:
        self._values: dict[tuple[str, ...], ValueT] = {}
        for phrase, value in entries:
            self._values.setdefault(tuple(split_lowercase_tokens(phrase)), value)
        self._lengths_by_first_token: dict[str, list[int]] = {}
        for tokens in sorted(self._values, key=len, reverse=True):
            lengths = self._lengths_by_first_token.setdefault(tokens[0], [])
            if len(tokens) not in lengths:
                lengths.append(len(tokens))

    def match_at(self, lowercase_tokens: Sequence[str], start: int) -> PhraseMatch[ValueT] | None:
        """Return the longest phrase that begins at index `start`."""
        for length in self._lengths_by_first_token.get(lowercase_tokens[start], ()):
            phrase = tuple(lowercase_tokens[start : start + length])
            if phrase in self._values:
                return PhraseMatch(start, start + len(phrase), self._values[phrase])
        return None

    def find_matches(self, lowercase_tokens: Sequence[str]) -> list[PhraseMatch[ValueT]]:
        """Return the longest phrase at each index, except phrases that lie inside an earlier match."""
        matches: list[PhraseMatch[ValueT]] = []
        is_first_token = map(self._lengths_by_first_token.__contains__, lowercase_tokens)
        for start in compress(count(), is_first_token):
            match = self.match_at(lowercase_tokens, start)
            if match and (not matches or match.end > matches[-1].end):
                matches.append(match)
        return matches
