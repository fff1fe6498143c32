"""Decides whether an answer addresses its question."""

from dataclasses import dataclass
from functools import cache

from gradlane.analysis.interview.content import Signal
from gradlane.analysis.interview.fitted import (
    load_form_classifier,
    load_question_classifier,
    load_relevance_regressions,
)
from gradlane.analysis.interview.references import load_reference_index
from gradlane.analysis.interview.relevance_features import FeatureModels, measure_relevance
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import Question

# An answer with less detail than this has no subject to compare. It is vague instead.
MIN_COMPARABLE_DETAIL_COUNT = 7
MIN_RELEVANT_SCORE = 0.6
# An answer is off topic, not just doubtful, when its log odds are this far below the threshold.
OFF_TOPIC_MARGIN = 2.5
# The score reaches 1 when the log odds exceed those of a doubtful answer by this much.
FULL_SCORE_MARGIN = 4.0


@dataclass(frozen=True)
class Relevance:
    # From 0 to 1.
    score: float
    is_off_topic: bool = False
    is_doubtful: bool = False


OFF_TOPIC = Relevance(0.0, is_off_topic=True)
DOUBTFUL = Relevance(0.3, is_doubtful=True)


def assess_relevance(question: Question, answer: ParsedAnswer) -> Relevance:
    features = measure_relevance(question, answer, _load_feature_models())._asdict()
    margin = min(
        regression.calculate_margin(features) for regression in load_relevance_regressions().values()
    )
    if margin < 0 and answer.count_signal(Signal.CONCRETE_DETAIL) >= MIN_COMPARABLE_DETAIL_COUNT:
        return OFF_TOPIC if margin < -OFF_TOPIC_MARGIN else DOUBTFUL
    return Relevance(
        MIN_RELEVANT_SCORE + (1 - MIN_RELEVANT_SCORE) * min(max(margin / FULL_SCORE_MARGIN, 0), 1)
    )


@cache
def _load_feature_models() -> FeatureModels:
    return FeatureModels(load_question_classifier(), load_form_classifier(), load_reference_index())
