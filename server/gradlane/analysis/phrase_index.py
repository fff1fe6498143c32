"""Finds whole-word phrases by token lookup, in time that does not depend on the number of phrases."""

import re
from collections.abc import Iterable, Sequence
from itertools import islice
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

    def find_matches(self, lowercase_tokens: Sequence[str]) -> list[PhraseMatch[ValueT]]:
        """Return the longest phrase at each index, except phrases that lie inside an earlier match."""
        tokens = tuple(lowercase_tokens)
        lengths_by_first_token = self._lengths_by_first_token
        matches: list[PhraseMatch[ValueT]] = []
        previous_end = 0
        for start in [index for index, token in enumerate(tokens) if token in lengths_by_first_token]:
            for length in lengths_by_first_token[tokens[start]]:
                end = start + length
                if previous_end < end <= len(tokens) and (phrase := tokens[start:end]) in self._values:
                    matches.append(PhraseMatch(start, end, self._values[phrase]))
                    previous_end = end
                    break
        return matches
