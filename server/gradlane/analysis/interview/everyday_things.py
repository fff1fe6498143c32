"""Finds animals, food, furniture and the like. Nonsense and small talk name many kinds of them at once."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from gradlane.analysis.interview.content import load_everyday_things
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.words import Word, stem_phrases

# More things of one class show a setting, as in a story about a kitchen.
MAX_THINGS_PER_CLASS = 2


class ThingCounts(NamedTuple):
    class_count: int
    thing_count: int


def count_everyday_things(words: Sequence[Word]) -> ThingCounts:
    counts = _build_thing_tagger().count_distinct_phrases([word.stem for word in words]).values()
    return ThingCounts(len(counts), sum(min(count, MAX_THINGS_PER_CLASS) for count in counts))


@cache
def _build_thing_tagger() -> PhraseTagger[str]:
    return PhraseTagger({name: stem_phrases(things) for name, things in load_everyday_things().items()})
