"""Finds animals, food, furniture and the like. Nonsense and small talk name many kinds of them at once."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from gradlane.analysis.interview.content import load_household_nouns
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.words import Word, stem_phrases

# More nouns of one class show a setting, as in a story about a kitchen.
MAX_NOUNS_PER_CLASS = 2


class NounCounts(NamedTuple):
    class_count: int
    noun_count: int


def count_household_nouns(words: Sequence[Word]) -> NounCounts:
    counts = _build_noun_tagger().count_distinct_phrases([word.stem for word in words]).values()
    return NounCounts(len(counts), sum(min(count, MAX_NOUNS_PER_CLASS) for count in counts))


@cache
def _build_noun_tagger() -> PhraseTagger[str]:
    return PhraseTagger({name: stem_phrases(nouns) for name, nouns in load_household_nouns().items()})
