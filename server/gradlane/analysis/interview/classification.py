"""Infers the type and the label of a question from its wording."""

import hashlib
import re
from collections.abc import Iterable, Sequence
from functools import cache
from itertools import pairwise

from gradlane.analysis.interview.content import WordSet, load_rubrics, load_topics
from gradlane.analysis.interview.topics import find_question_topics
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import is_past_tense, split_words
from gradlane.content.loader import ContentModel, load_content

QUESTION_ID_LENGTH = 16
# "Why law?" and "Why investment banking?" ask for a motive. Longer "why" questions ask for an explanation.
MAX_BARE_WHY_WORD_COUNT = 4
SENTENCE_END_PATTERN = re.compile(r"(?<=[.?!])\s+")
QUESTION_OPENINGS = (
    "what",
    "how",
    "why",
    "which",
    "who",
    "when",
    "where",
    "explain",
    "pick",
    "name",
    "choose",
)


class TypeRule(ContentModel):
    type: QuestionType
    phrases: WordSet
    openings: WordSet = frozenset()


class QuestionTypeRules(ContentModel):
    rules: tuple[TypeRule, ...]
    experience_openings: WordSet
    scenario_words: WordSet
    frame_words: WordSet


@cache
def load_question_type_rules() -> QuestionTypeRules:
    return load_content("interview/question_types.yaml", QuestionTypeRules)


def create_custom_question(text: str) -> Question:
    return create_question(text, classify_question(text))


def create_question(text: str, question_type: QuestionType) -> Question:
    """The id depends on `text` alone, so it survives edits to the rest of the bank."""
    question_id = hashlib.sha256(text.encode(errors="replace")).hexdigest()[:QUESTION_ID_LENGTH]
    return Question(question_id, text, question_type, _select_label(text, question_type))


def classify_question(text: str) -> QuestionType:
    sentences = [
        " ".join(word.text for word in split_words(sentence)) for sentence in SENTENCE_END_PATTERN.split(text)
    ]
    padded_text = f" {' '.join(sentences)} "
    matched_type = next(
        (
            rule.type
            for rule in load_question_type_rules().rules
            if any(f" {phrase} " in padded_text for phrase in rule.phrases)
            or any(_starts_with(sentence, rule.openings) for sentence in sentences)
        ),
        None,
    )
    if matched_type not in (QuestionType.COMPETENCY, QuestionType.MOTIVATIONAL) and _is_scenario(sentences):
        return QuestionType.SITUATIONAL
    return matched_type or _classify_by_form(padded_text.split())


def _is_scenario(sentences: Sequence[str]) -> bool:
    """Tell whether a statement sets a scene and a later sentence asks how the candidate would act."""
    openings = [*QUESTION_OPENINGS, *load_question_type_rules().experience_openings, "do you", "are you"]
    return not _starts_with(sentences[0], openings) and any(
        "would you" in sentence or "do you" in sentence for sentence in sentences[1:]
    )


def _classify_by_form(words: Sequence[str]) -> QuestionType:
    rules = load_question_type_rules()
    text = " ".join(words)
    has_own_past = any(
        first in ("you", "have") and is_past_tense(second) for first, second in pairwise(words)
    )
    if has_own_past and _starts_with(text, rules.experience_openings):
        return QuestionType.COMPETENCY
    if _starts_with(text, ["why"]) and len(words) <= MAX_BARE_WHY_WORD_COUNT:
        return QuestionType.MOTIVATIONAL
    is_about_people = not rules.scenario_words.isdisjoint(words)
    if is_about_people and ("would you" in text or _starts_with(text, ["if"])):
        return QuestionType.SITUATIONAL
    if _starts_with(text, ["tell me about a", "tell us about a", "describe a", "describe an"]):
        return QuestionType.COMPETENCY
    if "your" in words or _starts_with(text, ["do you"]) or (is_about_people and "do you" in text):
        return QuestionType.STRENGTHS
    return QuestionType.TECHNICAL


def _starts_with(text: str, openings: Iterable[str]) -> bool:
    return any(f"{text} ".startswith(f"{opening} ") for opening in openings)


def _select_label(text: str, question_type: QuestionType) -> str:
    if question_type is QuestionType.COMPETENCY and (topic_ids := find_question_topics(split_words(text))):
        return load_topics()[topic_ids[0]].label
    return load_rubrics()[question_type].label
