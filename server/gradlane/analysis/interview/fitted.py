"""Schemas and cached loaders for content/interview/fitted, which benchmarks.interview_fitting writes."""

from collections.abc import Iterable, Mapping
from functools import cache
from math import exp

from pydantic import TypeAdapter

from gradlane.analysis.interview.types import QuestionType
from gradlane.content.loader import CONTENT_DIRECTORY, ContentModel

FITTED_DIRECTORY = CONTENT_DIRECTORY / "interview/fitted"

TypeProbabilities = Mapping[QuestionType, float]


class TypeClassifier(ContentModel):
    """A multinomial logistic regression on features that are either present or absent."""

    # One weight for each question type, in the order of `QuestionType`.
    weights: dict[str, tuple[float, ...]]

    def predict_types(self, features: Iterable[str]) -> TypeProbabilities:
        # Sorted, because the order of a set varies between processes and changes the rounding of a sum.
        rows = [self.weights[feature] for feature in sorted(features) if feature in self.weights]
        scores = [sum(column) for column in zip(*rows, strict=True)] or [0.0] * len(QuestionType)
        odds = [exp(score - max(scores)) for score in scores]
        return {key: value / sum(odds) for key, value in zip(QuestionType, odds, strict=True)}


class Reference(ContentModel):
    """A question and a good answer to it, each reduced to its terms and joined by spaces."""

    type: QuestionType
    question_terms: str
    answer_terms: str


class RelevanceRegression(ContentModel):
    """A logistic regression that tells relevant answers from one kind of irrelevant answer."""

    intercept: float
    # By field of `RelevanceFeatures`.
    weights: dict[str, float]
    # An answer with lower log odds is limited.
    doubtful_log_odds: float

    def calculate_margin(self, features: Mapping[str, float]) -> float:
        """Return the amount by which the log odds of relevance exceed `doubtful_log_odds`."""
        log_odds = self.intercept + sum(weight * features[name] for name, weight in self.weights.items())
        return log_odds - self.doubtful_log_odds


@cache
def load_question_classifier() -> TypeClassifier:
    return TypeClassifier.model_validate_json(_read_file("question_types.json"))


@cache
def load_form_classifier() -> TypeClassifier:
    return TypeClassifier.model_validate_json(_read_file("answer_forms.json"))


@cache
def load_relevance_regressions() -> Mapping[str, RelevanceRegression]:
    return TypeAdapter(dict[str, RelevanceRegression]).validate_json(_read_file("relevance.json"))


def load_references() -> list[Reference]:
    return TypeAdapter(list[Reference]).validate_json(_read_file("references.json"))


def _read_file(name: str) -> bytes:
    return (FITTED_DIRECTORY / name).read_bytes()
