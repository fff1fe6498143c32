"""Finds the topics that a question asks about and that an answer speaks of."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import cache
from math import sqrt

from gradlane.analysis.interview.content import load_topics
from gradlane.analysis.interview.words import Word, stem_phrases
from gradlane.analysis.phrase_index import PhraseIndex

TopicIndex = PhraseIndex[tuple[str, ...]]


def find_question_topics(words: Sequence[Word]) -> list[str]:
    """Return topic ids in the order of topics.yaml."""
    matches = _build_trigger_index().find_matches([word.stem for word in words])
    topic_ids = {topic_id for match in matches for topic_id in match.value}
    return [topic_id for topic_id in load_topics() if topic_id in topic_ids]


def score_answer_topics(words: Sequence[Word]) -> Mapping[str, float]:
    """Sum the distinct cues of each topic. A cue that several topics share counts for less."""
    stems = [word.stem for word in words]
    weights = {
        (topic_id, *stems[match.start : match.end]): 1 / sqrt(len(match.value))
        for index in (_build_cue_index(), _build_trigger_index())
        for match in index.find_matches(stems)
        for topic_id in match.value
    }
    scores: defaultdict[str, float] = defaultdict(float)
    for (topic_id, *_), weight in weights.items():
        scores[topic_id] += weight
    return scores


@cache
def _build_trigger_index() -> TopicIndex:
    return _build_index({topic_id: topic.triggers for topic_id, topic in load_topics().items()})


@cache
def _build_cue_index() -> TopicIndex:
    return _build_index({topic_id: topic.cues for topic_id, topic in load_topics().items()})


def _build_index(phrases_by_topic: Mapping[str, frozenset[str]]) -> TopicIndex:
    topics_by_phrase = defaultdict(list)
    for topic_id, phrases in phrases_by_topic.items():
        for phrase in stem_phrases(phrases):
            topics_by_phrase[phrase].append(topic_id)
    return PhraseIndex((phrase, tuple(topic_ids)) for phrase, topic_ids in topics_by_phrase.items())
