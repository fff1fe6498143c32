"""Finds whole-word phrases by token lookup, in time that does not depend on the number of phrases."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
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
    tokens = []
    for word in text.split(" "):
        # Most words are one token, and this test is several times faster than the pattern.
        if word.isalnum():
            tokens.append(word)
        else:
            tokens += TOKEN_PATTERN.findall(word)
    return tokens


def split_lowercase_tokens(text: str) -> list[str]:
    # U+0130 is the only letter whose lower case is two characters, which would shift token indexes.
    return split_tokens(text.replace("İ", "I").lower())


def get_character_span(text: str, start: int, end: int) -> tuple[int, int]:
    """Return the character offsets in `text` of its tokens from index `start` up to `end`."""
    tokens = list(islice(TOKEN_PATTERN.finditer(text), start, end))
    return tokens[0].start(), tokens[-1].end()


@dataclass(slots=True)
class _TrieNode(Generic[ValueT]):
    children: dict[str, "_TrieNode[ValueT]"] = field(default_factory=dict)
    # The values of the phrases that end at this node.
    values: list[ValueT] = field(default_factory=list)


class PhraseIndex(Generic[ValueT]):
    """Maps phrases to values. Of two equal phrases, the first is kept."""

    def __init__(self, entries: Iterable[tuple[str, ValueT]]) -> None:
        self._root: _TrieNode[ValueT] = _TrieNode()
        for phrase, value in entries:
            node = self._root
            for token in split_lowercase_tokens(phrase):
                node = node.children.setdefault(token, _TrieNode())
            node.values.append(value)

    def match_at(self, lowercase_tokens: Sequence[str], start: int) -> PhraseMatch[ValueT] | None:
        """Return the longest phrase that begins at index `start`."""
        if start >= len(lowercase_tokens) or lowercase_tokens[start] not in self._root.children:
            return None
        matches = self._find_longest_phrases(lowercase_tokens, (start,))
        return matches[0] if matches else None

    def find_matches(self, lowercase_tokens: Sequence[str]) -> list[PhraseMatch[ValueT]]:
        """Return the longest phrase at each index, except phrases that lie inside an earlier match."""
        starts = compress(count(), map(self._root.children.__contains__, lowercase_tokens))
        return self._find_longest_phrases(lowercase_tokens, starts)

    def _find_longest_phrases(
        self, tokens: Sequence[str], starts: Iterable[int]
    ) -> list[PhraseMatch[ValueT]]:
        """Each token at `starts` must be the first token of some phrase."""
        first_nodes, token_count = self._root.children, len(tokens)
        matches = []
        match_end = 0
        for start in starts:
            node, end = first_nodes[tokens[start]], start + 1
            values = None
            while True:
                if node.values and end > match_end:
                    values, match_end = node.values, end
                if end == token_count or tokens[end] not in node.children:
                    break
                node, end = node.children[tokens[end]], end + 1
            if values:
                matches.append(PhraseMatch(start, match_end, values[0]))
        return matches
