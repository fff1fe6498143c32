"""Finds the topics that a question asks about and that an answer speaks of."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from functools import cache
from typing import Literal

from gradlane.analysis.interview.content import load_fields, load_topics
from gradlane.analysis.interview.words import Word, stem_phrases
from gradlane.analysis.phrase_index import PhraseIndex

# Hints are common words, so all of them together are worth little more than one cue.
HINT_SCORE = 0.2
MAX_HINT_COUNT = 6

PhraseKind = Literal["triggers", "cues", "hints"]


def find_question_topics(words: Sequence[Word]) -> list[str]:
    """Return the ids of topics and then of fields, the main one first."""
    counts = _count_phrases(words, "triggers")
    return [topic_id for topic_id in (*load_topics(), *load_fields()) if topic_id in counts]


def score_answer_topics(words: Sequence[Word]) -> Mapping[str, float]:
    """Return the evidence for each topic and field, where one distinct cue is worth 1."""
    cue_counts, hint_counts = _count_phrases(words, "cues"), _count_phrases(words, "hints")
    return {
        topic_id: cue_counts[topic_id] + HINT_SCORE * min(hint_counts[topic_id], MAX_HINT_COUNT)
        for topic_id in (*load_topics(), *load_fields())
    }


def _count_phrases(words: Sequence[Word], kind: PhraseKind) -> Counter[str]:
    stems = [word.stem for word in words]
    matches = _build_index(kind).find_matches(stems)
    topic_ids_by_phrase = {tuple(stems[match.start : match.end]): match.value for match in matches}
    return Counter(topic_id for topic_ids in topic_ids_by_phrase.values() for topic_id in topic_ids)


@cache
def _build_index(kind: PhraseKind) -> PhraseIndex[list[str]]:
    topic_ids_by_phrase = defaultdict(list)
    for topic_id, topic in {**load_topics(), **load_fields()}.items():
        for phrase in stem_phrases(getattr(topic, kind)):
            topic_ids_by_phrase[phrase].append(topic_id)
    return PhraseIndex(topic_ids_by_phrase.items())
