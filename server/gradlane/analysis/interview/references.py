"""Compares an answer with good answers to similar questions, by the cosine similarity of their terms."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence, Set
from functools import cache
from math import log
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from gradlane.analysis.interview.fitted import Reference, TypeProbabilities, load_references
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.words import Word

# The weight of a reference whose type is not the question's. One of the same type has 1 more.
OTHER_TYPE_WEIGHT = 0.3
# Added to the norm of the weights, so that a question with no similar reference scores near 0.
WEIGHT_NORM_SMOOTHING = 0.1
# An answer has a term for a subject at each of these amounts of evidence that it reaches.
SUBJECT_EVIDENCE_LEVELS = (2, 3, 4)


class ReferenceSimilarity(NamedTuple):
    # The mean similarity to the answers of the question's type.
    to_type: float
    # How much greater it is for the answers to similar questions.
    to_subject: float


class TermIndex:
    """An inverted index of documents that are sets of terms, weighted by inverse document frequency."""

    def __init__(self, documents: Sequence[Iterable[str]], weight_exponent: float) -> None:
        postings = defaultdict(list)
        for index, terms in enumerate(documents):
            for term in terms:
                postings[term].append(index)
        self._postings = {term: np.array(indexes) for term, indexes in postings.items()}
        self._squared_weights = {
            term: log((len(documents) + 1) / len(indexes)) ** (2 * weight_exponent)
            for term, indexes in postings.items()
        }
        self._document_count = len(documents)
        self._norms = np.sqrt(self._calculate_products(sorted(postings)))

    def __contains__(self, term: str) -> bool:
        return term in self._postings

    def calculate_similarities(self, terms: Set[str]) -> NDArray[np.float64]:
        """Return the cosine similarity of `terms` to each document."""
        known_terms = sorted(term for term in terms if term in self._postings)
        if not known_terms:
            return np.zeros(self._document_count)
        norm: float = sum(self._squared_weights[term] for term in known_terms) ** 0.5
        return self._calculate_products(known_terms) / (norm * self._norms)

    def _calculate_products(self, terms: Sequence[str]) -> NDArray[np.float64]:
        postings = [self._postings[term] for term in terms]
        weights = np.repeat([self._squared_weights[term] for term in terms], [len(item) for item in postings])
        return np.bincount(np.concatenate(postings), weights, self._document_count).astype(np.float64)


class ReferenceIndex:
    def __init__(self, references: Sequence[Reference]) -> None:
        self._questions = TermIndex([item.question_terms.split() for item in references], weight_exponent=1)
        self._answers = TermIndex([item.answer_terms.split() for item in references], weight_exponent=0.6)
        self._type_indexes = np.array([list(QuestionType).index(item.type) for item in references])
        self._type_counts = np.bincount(self._type_indexes)

    def has_answer_term(self, term: str) -> bool:
        return term in self._answers

    def compare_answer(
        self, question_terms: Set[str], answer_terms: Set[str], probabilities: TypeProbabilities
    ) -> ReferenceSimilarity:
        similarities = self._answers.calculate_similarities(answer_terms)
        type_means = np.bincount(self._type_indexes, similarities) / self._type_counts
        type_probabilities = np.array([probabilities[key] for key in QuestionType])
        weights = self._questions.calculate_similarities(question_terms)
        weights *= OTHER_TYPE_WEIGHT + type_probabilities[self._type_indexes]
        weights /= np.linalg.norm(weights) + WEIGHT_NORM_SMOOTHING
        return ReferenceSimilarity(
            to_type=float(type_probabilities @ type_means),
            to_subject=float(weights @ (similarities - type_means[self._type_indexes])),
        )


@cache
def load_reference_index() -> ReferenceIndex:
    return ReferenceIndex(load_references())


def extract_question_terms(words: Iterable[Word], subject_ids: Iterable[str]) -> set[str]:
    return {word.stem for word in words} | {f"#{subject_id}" for subject_id in subject_ids}


def extract_answer_terms(words: Iterable[Word], subject_scores: Mapping[str, float]) -> set[str]:
    return {word.stem for word in words} | {
        f"#{subject_id}{level}"
        for subject_id, score in subject_scores.items()
        for level in SUBJECT_EVIDENCE_LEVELS
        if score >= level
    }
