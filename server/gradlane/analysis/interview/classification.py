"""Infers the type and the label of a question from its wording."""

import hashlib
import re
from itertools import pairwise

from gradlane.analysis.interview.content import SubjectGroup, load_question_words, load_rubrics, load_subjects
from gradlane.analysis.interview.fitted import TypeClassifier, load_question_classifier
from gradlane.analysis.interview.subjects import find_named_subjects
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import Word, get_word_class, split_words

QUESTION_ID_LENGTH = 16
SENTENCE_END_PATTERN = re.compile(r"(?<=[.?!])\s+")


def create_custom_question(text: str) -> Question:
    return create_question(text, classify_question(text))


def create_question(text: str, question_type: QuestionType) -> Question:
    """The id depends on `text` alone, so it survives edits to the rest of the bank."""
    question_id = hashlib.sha256(text.encode(errors="replace")).hexdigest()[:QUESTION_ID_LENGTH]
    return Question(question_id, text, question_type, _select_label(text, question_type))


def classify_question(text: str, classifier: TypeClassifier | None = None) -> QuestionType:
    probabilities = (classifier or load_question_classifier()).predict_types(extract_question_features(text))
    return max(probabilities, key=lambda question_type: probabilities[question_type])


def extract_question_features(text: str) -> set[str]:
    """Return the stems, the pairs of adjacent words and of word classes, and the subjects named."""
    sentences = [words for sentence in _split_asking_sentences(text) if (words := split_words(sentence))]
    words = [word for sentence in sentences for word in sentence]
    features = {word.stem for word in words}
    for group in SubjectGroup:
        for subject_id in find_named_subjects(words, group):
            features.update((f"GROUP {group}", f"SUBJECT {subject_id}"))
    features.add("SEVERAL SENTENCES" if len(sentences) > 1 else "ONE SENTENCE")
    for sentence in sentences:
        for tokens in ([word.text for word in sentence], [get_word_class(word.text) for word in sentence]):
            features.update(map(" ".join, pairwise(["START", *tokens, "END"])))
    return features


def find_main_subject(text: str, question_type: QuestionType) -> str | None:
    """Return the id of the first subject that the question names in the first group of its rubric."""
    group = load_rubrics()[question_type].subject_groups[0]
    return next(iter(find_named_subjects(split_asking_words(text), group)), None)


def split_asking_words(text: str) -> list[Word]:
    return split_words(" ".join(_split_asking_sentences(text)))


def _split_asking_sentences(text: str) -> list[str]:
    """Ignore a quoted CV line or advert, so that "you updated care plans" is not a question on planning."""
    openings = tuple(f"{opening} " for opening in load_question_words().background_openings)
    sentences = SENTENCE_END_PATTERN.split(text)
    return [item for item in sentences if not item.lower().startswith(openings)] or sentences


def _select_label(text: str, question_type: QuestionType) -> str:
    subject_id = find_main_subject(text, question_type)
    return (subject_id and load_subjects()[subject_id].label) or load_rubrics()[question_type].label
