"""Describes the form of an answer (a story, a plan, a pitch or an opinion) for the form classifier."""

from collections import Counter
from itertools import pairwise

from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import get_word_class

# A count is described by the powers of two that it reaches.
COUNT_LEVELS = (1, 2, 4, 8)
OPENING_WORD_COUNT = 3


def extract_form_features(answer: ParsedAnswer) -> set[str]:
    """Return the stems, the pairs of word classes, the opening, and the counts of signals and predicates."""
    classes = [get_word_class(word.text) for word in answer.words]
    features = {word.stem for word in answer.words}
    features.update(map(" ".join, pairwise(classes)))
    features.update(f"START {' '.join(classes[: index + 1])}" for index in range(OPENING_WORD_COUNT))
    features.update(f"FIRST {item.subject.name} {item.tense.name}" for item in answer.predicates[:1])
    counts = Counter(f"{item.subject.name} {item.tense.name}" for item in answer.predicates)
    counts.update({signal.name: len(spans) for signal, spans in answer.evidence.items()})
    features.update(
        f"{name} {level}" for name, count in counts.items() for level in COUNT_LEVELS if count >= level
    )
    return features
