"""Finds the topics that a question asks about and that an answer speaks of."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import cache

from gradlane.analysis.interview.content import Topic, load_fields, load_topics
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.words import Word, stem_phrases
from gradlane.analysis.phrase_index import PhraseIndex

# Hints are common words, so all of them together are worth little more than one cue.
HINT_SCORE = 0.2
MAX_HINT_COUNT = 6


def find_question_topics(words: Sequence[Word]) -> list[str]:
    """Return the ids of topics and then of fields, the main one first."""
    matches = _build_trigger_index().find_matches([word.stem for word in words])
    topic_ids = {topic_id for match in matches for topic_id in match.value}
    return [topic_id for topic_id in _get_topics_and_fields() if topic_id in topic_ids]


def score_answer_topics(words: Sequence[Word]) -> Mapping[str, float]:
    """Return the evidence for each topic and field, where one distinct cue is worth 1."""
    stems = [word.stem for word in words]
    cue_counts, hint_counts = (tagger.count_distinct_phrases(stems) for tagger in _build_taggers())
    return {
        topic_id: cue_count + HINT_SCORE * min(hint_counts[topic_id], MAX_HINT_COUNT)
        for topic_id, cue_count in cue_counts.items()
    }


@cache
def _get_topics_and_fields() -> Mapping[str, Topic]:
    return {**load_topics(), **load_fields()}


@cache
def _build_trigger_index() -> PhraseIndex[list[str]]:
    """Only the longest trigger counts, so "did not go to plan" is not about planning."""
    topic_ids_by_phrase = defaultdict(list)
    for topic_id, topic in _get_topics_and_fields().items():
        for phrase in stem_phrases(topic.triggers):
            topic_ids_by_phrase[phrase].append(topic_id)
    return PhraseIndex(topic_ids_by_phrase.items())


@cache
def _build_taggers() -> tuple[PhraseTagger[str], PhraseTagger[str]]:
    topics = _get_topics_and_fields()
    return (
        PhraseTagger({topic_id: stem_phrases(topic.cues) for topic_id, topic in topics.items()}),
        PhraseTagger({topic_id: stem_phrases(topic.hints) for topic_id, topic in topics.items()}),
    )
