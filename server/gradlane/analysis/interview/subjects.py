"""Compares what an answer says of its question's subject with what it says of the alternative subjects."""

from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

from gradlane.analysis.interview.classification import split_asking_words
from gradlane.analysis.interview.content import SubjectGroup, load_subject_groups
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.types import Question
from gradlane.analysis.interview.words import Word, stem_phrases


class SubjectComparison(NamedTuple):
    group: SubjectGroup
    # False if the question names no subject of `group`.
    is_asked: bool
    # The highest counts of distinct cues among the subjects that the question names, and among the others.
    asked_cue_count: int
    rival_cue_count: int


def compare_subjects(question: Question, answer_words: Sequence[Word]) -> Iterator[SubjectComparison]:
    """Yield a comparison for each group that applies to `question.type`."""
    question_stems = [word.stem for word in split_asking_words(question.text)]
    answer_stems = [word.stem for word in answer_words]
    for group_id, group in load_subject_groups().items():
        if question.type not in group.rival_margins:
            continue
        trigger_tagger, cue_tagger = _build_taggers(group_id)
        asked_ids = {key for key, spans in trigger_tagger.find_spans(question_stems).items() if spans}
        cue_counts = cue_tagger.count_distinct_phrases(answer_stems)
        yield SubjectComparison(
            group,
            is_asked=bool(asked_ids),
            asked_cue_count=max((cue_counts[key] for key in asked_ids), default=0),
            rival_cue_count=max((cue_counts[key] for key in cue_counts.keys() - asked_ids), default=0),
        )


@cache
def _build_taggers(group_id: str) -> tuple[PhraseTagger[str], PhraseTagger[str]]:
    subjects = load_subject_groups()[group_id].subjects
    return (
        PhraseTagger({key: stem_phrases(item.triggers) for key, item in subjects.items()}),
        PhraseTagger({key: stem_phrases(item.triggers | item.cues) for key, item in subjects.items()}),
    )
