"""Measures the links between a question and an answer, which the relevance regression weighs."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache
from math import log, log1p, sqrt
from typing import NamedTuple

from gradlane.analysis.interview.classification import extract_question_features, split_asking_words
from gradlane.analysis.interview.content import (
    SubjectGroup,
    load_question_words,
    load_rubrics,
)
from gradlane.analysis.interview.fitted import TypeClassifier, TypeProbabilities
from gradlane.analysis.interview.forms import extract_form_features
from gradlane.analysis.interview.household_nouns import count_household_nouns
from gradlane.analysis.interview.references import (
    ReferenceIndex,
    extract_answer_terms,
    extract_question_terms,
)
from gradlane.analysis.interview.signals import ParsedAnswer, is_generic_word
from gradlane.analysis.interview.subject_evidence import compare_subjects
from gradlane.analysis.interview.subjects import find_all_subjects, score_subjects
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import Word, is_content_word, split_words, stem_phrases

# The share of the probability that goes to the question's stated type, whatever its wording suggests.
STATED_TYPE_WEIGHT = 0.4
# The subjects of every type that is at least this probable count as the question's.
MIN_PLAUSIBLE_PROBABILITY = 0.15
# Limits the cost of an unexpected form.
MIN_FORM_PROBABILITY = 0.002
GENERIC_WORD_WEIGHT = 0.4
OTHER_PEOPLE_WORDS = frozenset({"we", "us", "our", "he", "him", "his", "she", "her", "they", "them", "their"})


class RelevanceFeatures(NamedTuple):
    """See `SubjectEvidence` for the kinds of evidence."""

    # The log probability that the answer has the form of a type that the question may have.
    form: float
    # See `ReferenceSimilarity`.
    subject_similarity: float
    type_similarity: float
    shared_words: float
    # Grows with the number of words that an answer could share.
    question_length: float
    # 1 if the question names a subject that is not open.
    has_subject: float
    subject_evidence: float
    rival_evidence: float
    # The same two for a question whose subject is open or in no list, where they count for less.
    open_subject_evidence: float
    open_rival_evidence: float
    opposite_lead: float
    top_evidence: float
    # The cosine similarity of the question's subject scores and the answer's.
    cue_overlap: float
    # 1 if the subject involves other people and the answer mentions none.
    lacks_people: float
    # The number of their classes, scaled for the length of the answer.
    household_nouns: float


@dataclass(frozen=True)
class FeatureModels:
    question_classifier: TypeClassifier
    form_classifier: TypeClassifier
    reference_index: ReferenceIndex


def measure_relevance(question: Question, answer: ParsedAnswer, models: FeatureModels) -> RelevanceFeatures:
    probabilities = _predict_question_types(question, models.question_classifier)
    forms = models.form_classifier.predict_types(extract_form_features(answer))
    all_words, asking_words = split_words(question.text), split_asking_words(question.text)
    named_ids = find_all_subjects(asking_words)
    scores = score_subjects(answer.words)
    evidence = compare_subjects(named_ids, _list_plausible_groups(probabilities), scores)
    similarity = models.reference_index.compare_answer(
        extract_question_terms(asking_words, named_ids),
        extract_answer_terms(answer.words, scores),
        probabilities,
    )
    # A quoted CV line or advert invites a story on any subject, but its words still show a link.
    has_quotation = len(all_words) > len(asking_words)
    word_weights = _weigh_subject_words(all_words)
    answer_stems = {word.stem for word in answer.words}
    return RelevanceFeatures(
        form=log(MIN_FORM_PROBABILITY + sum(probabilities[key] * forms[key] for key in QuestionType)),
        subject_similarity=similarity.to_subject,
        type_similarity=similarity.to_type,
        shared_words=sqrt(sum(weight for stem, weight in word_weights.items() if stem in answer_stems)),
        question_length=log1p(sum(word_weights.values())),
        has_subject=evidence.is_required,
        subject_evidence=evidence.own if evidence.is_required else 0,
        rival_evidence=evidence.rival if evidence.is_required else 0,
        open_subject_evidence=0 if evidence.is_required else evidence.own,
        open_rival_evidence=0 if evidence.is_required or has_quotation else evidence.rival,
        opposite_lead=evidence.opposite_lead,
        top_evidence=evidence.top,
        cue_overlap=_calculate_cosine(score_subjects(asking_words), scores),
        lacks_people=evidence.needs_people
        and OTHER_PEOPLE_WORDS.isdisjoint(word.text for word in answer.words),
        household_nouns=count_household_nouns(answer.words).class_count / sqrt(1 + len(answer.words)),
    )


def _predict_question_types(question: Question, classifier: TypeClassifier) -> TypeProbabilities:
    probabilities = classifier.predict_types(extract_question_features(question.text))
    return {
        key: (1 - STATED_TYPE_WEIGHT) * probability + STATED_TYPE_WEIGHT * (key is question.type)
        for key, probability in probabilities.items()
    }


def _list_plausible_groups(probabilities: TypeProbabilities) -> set[SubjectGroup]:
    return {
        group
        for question_type, probability in probabilities.items()
        if probability >= MIN_PLAUSIBLE_PROBABILITY
        for group in load_rubrics()[question_type].subject_groups
    }


def _calculate_cosine(first: Mapping[str, float], second: Mapping[str, float]) -> float:
    norms = [sqrt(1 + sum(score * score for score in scores.values())) for scores in (first, second)]
    return sum(score * second[key] for key, score in first.items()) / (norms[0] * norms[1])


def _weigh_subject_words(words: Iterable[Word]) -> dict[str, float]:
    """Return a weight for the stem of each content word, except those that only frame a question."""
    return {
        word.stem: GENERIC_WORD_WEIGHT if is_generic_word(word) else 1
        for word in words
        if is_content_word(word.text) and word.stem not in _get_frame_stems()
    }


@cache
def _get_frame_stems() -> frozenset[str]:
    return stem_phrases(load_question_words().frame_words)
