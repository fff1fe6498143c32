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
    return TOKEN_PATTERN.findall(text)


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
        match = None
        end = start
        node = self._root
        while end < len(lowercase_tokens) and (child := node.children.get(lowercase_tokens[end])):
            node = child
            end += 1
            if node.values:
                match = PhraseMatch(start, end, node.values[0])
        return match

    def find_matches(self, lowercase_tokens: Sequence[str]) -> list[PhraseMatch[ValueT]]:
        """Return the longest phrase at each index, except phrases that lie inside an earlier match."""
        first_nodes = self._root.children
        last_index = len(lowercase_tokens) - 1
        matches: list[PhraseMatch[ValueT]] = []
        for start in compress(count(), map(first_nodes.__contains__, lowercase_tokens)):
            node = first_nodes[lowercase_tokens[start]]
            # Most candidates are words such as "the" that fail on the next token, so they skip the call.
            if node.values or (start < last_index and lowercase_tokens[start + 1] in node.children):
                match = self.match_at(lowercase_tokens, start)
                if match and (not matches or match.end > matches[-1].end):
                    matches.append(match)
        return matches
