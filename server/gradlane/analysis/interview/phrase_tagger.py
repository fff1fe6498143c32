"""Finds the phrases of many lists in one pass. Unlike in `PhraseIndex`, their matches may overlap."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from typing import Generic, TypeVar

from gradlane.analysis.interview.words import Span

TagT = TypeVar("TagT")


class PhraseTagger(Generic[TagT]):
    def __init__(self, phrases_by_tag: Mapping[TagT, Iterable[str]]) -> None:
        self._tags = list(phrases_by_tag)
        # Every prefix of a phrase is a key, so that a search can stop at the first missing one.
        self._tags_by_prefix: dict[str, list[TagT]] = {}
        for tag, phrases in phrases_by_tag.items():
            for phrase in phrases:
                words = phrase.split()
                for length in range(1, len(words)):
                    self._tags_by_prefix.setdefault(" ".join(words[:length]), [])
                self._tags_by_prefix.setdefault(phrase, []).append(tag)

    def find_spans(self, words: Sequence[str]) -> dict[TagT, list[Span]]:
        """Return the matches of each tag. Matches of one tag that overlap are merged."""
        spans_by_tag: dict[TagT, list[Span]] = {tag: [] for tag in self._tags}
        for phrase, start, end in self._find_phrases(words):
            for tag in self._tags_by_prefix[phrase]:
                _add_span(spans_by_tag[tag], Span(start, end))
        return spans_by_tag

    def count_distinct_phrases(self, words: Sequence[str]) -> dict[TagT, int]:
        """Return the count for each tag that has a match. Matches of one tag that overlap count once."""
        counts: dict[TagT, int] = {}
        ends: dict[TagT, int] = {}
        seen_phrases = set()
        for phrase, start, end in self._find_phrases(words):
            if phrase not in seen_phrases:
                seen_phrases.add(phrase)
                for tag in self._tags_by_prefix[phrase]:
                    counts[tag] = counts.get(tag, 0) + (start >= ends.get(tag, 0))
                    ends[tag] = end
        return counts

    def _find_phrases(self, words: Sequence[str]) -> Iterator[tuple[str, int, int]]:
        """Yield each phrase with its start and end indexes."""
        for start, prefix in enumerate(words):
            end = start + 1
            while (tags := self._tags_by_prefix.get(prefix)) is not None:
                if tags:
                    yield prefix, start, end
                if end == len(words):
                    break
                prefix = f"{prefix} {words[end]}"
                end += 1


def _add_span(spans: list[Span], span: Span) -> None:
    if spans and span.start < spans[-1].end:
        spans[-1] = Span(spans[-1].start, max(spans[-1].end, span.end))
    else:
        spans.append(span)
