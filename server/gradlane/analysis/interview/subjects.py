"""Finds the subjects that a question names, and measures an answer's evidence for each subject."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import cache

from gradlane.analysis.interview.content import SubjectGroup, load_subject_group, load_subjects
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.signals import is_generic_word
from gradlane.analysis.interview.words import Word, split_words
from gradlane.analysis.phrase_index import PhraseIndex

# Hints are common words, so all of them together are worth little more than one cue.
HINT_SCORE = 0.25
MAX_HINT_COUNT = 5
# With these, the one cue "showed them" also matches "showed her" and "showed him".
PRONOUN_STEMS = {"he": "they", "she": "they", "him": "them", "his": "them", "her": "them", "their": "them"}


def find_named_subjects(question_words: Sequence[Word], group: SubjectGroup) -> list[str]:
    """Return the ids of the subjects of `group` that the question triggers, in the order of their file."""
    matches = _build_trigger_index(group).find_matches(_get_stems(question_words))
    subject_ids = {subject_id for match in matches for subject_id in match.value}
    return [subject_id for subject_id in load_subject_group(group) if subject_id in subject_ids]


def find_all_subjects(question_words: Sequence[Word]) -> list[str]:
    return [key for group in SubjectGroup for key in find_named_subjects(question_words, group)]


def score_subjects(answer_words: Sequence[Word]) -> Mapping[str, float]:
    """Return the evidence for each subject id, where one distinct cue is worth 1."""
    stems = _get_stems(answer_words)
    cue_counts, hint_counts = (tagger.count_distinct_phrases(stems) for tagger in _build_taggers())
    scores = dict.fromkeys(load_subjects(), 0.0) | cue_counts
    for subject_id, hint_count in hint_counts.items():
        scores[subject_id] += HINT_SCORE * min(hint_count, MAX_HINT_COUNT)
    return scores


def _get_stems(words: Iterable[Word]) -> list[str]:
    return [PRONOUN_STEMS.get(word.stem, word.stem) for word in words]


def _stem_phrases(phrases: Iterable[str]) -> set[str]:
    return {" ".join(_get_stems(split_words(phrase))) for phrase in phrases}


@cache
def _build_trigger_index(group: SubjectGroup) -> PhraseIndex[list[str]]:
    """Only the longest trigger counts, so "did not go to plan" is not about planning."""
    subject_ids_by_phrase = defaultdict(list)
    for subject_id, subject in load_subject_group(group).items():
        for phrase in _stem_phrases(subject.triggers):
            subject_ids_by_phrase[phrase].append(subject_id)
    return PhraseIndex(subject_ids_by_phrase.items())


@cache
def _build_taggers() -> tuple[PhraseTagger[str], PhraseTagger[str]]:
    """Return the taggers of cues and of hints. A trigger is also a cue, or a hint if it is a generic word."""
    cues, hints = {}, {}
    for subject_id, subject in load_subjects().items():
        generic_triggers = {item for item in subject.triggers if all(map(is_generic_word, split_words(item)))}
        hints[subject_id] = _stem_phrases(subject.hints | generic_triggers) - _stem_phrases(subject.cues)
        cues[subject_id] = _stem_phrases(subject.cues | subject.triggers) - hints[subject_id]
    return PhraseTagger(cues), PhraseTagger(hints)
