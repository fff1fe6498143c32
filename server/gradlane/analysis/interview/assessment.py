"""Scores one answer against the rubric of its question type."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from gradlane.analysis.interview.classification import find_main_subject
from gradlane.analysis.interview.content import (
    Criterion,
    DefectName,
    Dimension,
    Rubric,
    Signal,
    load_defect_rules,
    load_rubrics,
)
from gradlane.analysis.interview.defects.context import DefectContext
from gradlane.analysis.interview.defects.detection import find_defects
from gradlane.analysis.interview.relevance import Relevance, assess_relevance
from gradlane.analysis.interview.signals import ParsedAnswer, parse_answer
from gradlane.analysis.interview.types import Turn
from gradlane.analysis.interview.words import Span

# An answer with no disqualifying defect is at least an attempt.
MIN_ATTEMPT_RATING = 2
MAX_RATING = 5
# A criterion with this score counts as a strength, and one below it gets advice.
MIN_MET_SCORE = 0.5
MIN_STARTED_SCORE = 0.2
# Subtracted from the weighted score for each stock phrase or aside, since they dilute the evidence.
DILUTION_PENALTY = 0.025
# Counts of evidence grow with length. This favours the answer that gives the same in fewer words.
CONCRETE_SHARE_WEIGHT = 0.25
TYPICAL_CONCRETE_SHARE = 0.55
DILUTING_SIGNALS = (Signal.VAGUENESS, Signal.BUZZWORD, Signal.DIGRESSION)


class CriterionScore(NamedTuple):
    criterion: Criterion
    # From 0 to 1.
    score: float

    @property
    def is_met(self) -> bool:
        return self.score >= MIN_MET_SCORE

    @property
    def is_missing(self) -> bool:
        """One reason or one action is a start. Every answer has a few details, so those are not."""
        return (
            not self.is_met
            if self.criterion.dimension is Dimension.SPECIFICS
            else self.score < MIN_STARTED_SCORE
        )


@dataclass(frozen=True)
class Assessment:
    turn: Turn
    answer: ParsedAnswer
    rubric: Rubric
    relevance: Relevance
    criterion_scores: Sequence[CriterionScore]
    defects: Mapping[DefectName, Span]

    @property
    def is_disqualified(self) -> bool:
        return any(load_defect_rules()[name].is_disqualifying for name in self.defects)

    @property
    def weighted_score(self) -> float:
        score = sum(criterion.weight * score for criterion, score in self.criterion_scores)
        score /= sum(criterion.weight for criterion, _ in self.criterion_scores)
        score += CONCRETE_SHARE_WEIGHT * (self.answer.concrete_share - TYPICAL_CONCRETE_SHARE)
        return score - DILUTION_PENALTY * sum(map(self.answer.count_signal, DILUTING_SIGNALS))

    @property
    def rating(self) -> int:
        rating = MIN_ATTEMPT_RATING + sum(
            self.weighted_score >= score for score in self.rubric.rating_thresholds
        )
        return min([rating, *(load_defect_rules()[name].max_rating for name in self.defects)])

    def list_gaps(self) -> list[CriterionScore]:
        """Return the criteria that are short of full marks, the costliest first."""
        gaps = [item for item in self.criterion_scores if item.score < 1]
        return sorted(
            gaps,
            key=lambda item: (not item.is_missing, item.is_met, item.criterion.weight * (item.score - 1)),
        )


def assess_turn(turn: Turn) -> Assessment:
    answer = parse_answer(turn.answer, turn.question.text)
    rubric = load_rubrics()[turn.question.type]
    relevance = assess_relevance(turn.question, answer)
    subject_id = find_main_subject(turn.question.text, turn.question.type)
    scores = [
        CriterionScore(criterion, _score_criterion(criterion, answer))
        for criterion in rubric.criteria
        if subject_id not in criterion.excluded_subject_ids
    ]
    defects = find_defects(DefectContext(turn.question, answer, relevance))
    return Assessment(turn, answer, rubric, relevance, scores, defects)


def _score_criterion(criterion: Criterion, answer: ParsedAnswer) -> float:
    return min(1.0, sum(answer.count_signal(signal) / target for signal, target in criterion.signals.items()))
