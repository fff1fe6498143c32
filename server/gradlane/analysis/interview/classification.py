"""Infers the type and the label of a question from its wording."""

import hashlib
import re
from collections.abc import Iterable, Sequence
from functools import cache
from itertools import pairwise

from gradlane.analysis.interview.content import (
    SubjectGroup,
    WordSet,
    load_grammar,
    load_rubrics,
    load_subjects,
)
from gradlane.analysis.interview.subjects import find_named_subjects
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import Word, is_content_word, is_past_tense, split_words, stem_phrases
from gradlane.content.loader import ContentModel, load_content

QUESTION_ID_LENGTH = 16
MAX_BARE_WHY_WORD_COUNT = 5
SENTENCE_END_PATTERN = re.compile(r"(?<=[.?!])\s+")


class TypeRule(ContentModel):
    type: QuestionType
    phrases: WordSet
    openings: WordSet = frozenset()


class QuestionTypeRules(ContentModel):
    rules: tuple[TypeRule, ...]
    question_openings: WordSet
    experience_openings: WordSet
    story_openings: WordSet
    background_openings: WordSet
    action_requests: WordSet
    business_words: WordSet
    personal_phrases: WordSet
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
    joined_text = " ".join(sentences)
    matched_type = next(
        (
            rule.type
            for rule in load_question_type_rules().rules
            if _contains_phrase(joined_text, rule.phrases)
            or any(_starts_with(sentence, rule.openings) for sentence in sentences)
        ),
        None,
    )
    if matched_type not in (QuestionType.COMPETENCY, QuestionType.MOTIVATIONAL) and _is_scenario(sentences):
        return QuestionType.SITUATIONAL
    return matched_type or _classify_by_form(split_words(text))


def find_main_subject(text: str, question_type: QuestionType) -> str | None:
    """Return the id of the first subject that the question names in the first group of its rubric."""
    group = load_rubrics()[question_type].evidence_rules[0].groups[0]
    return next(iter(find_named_subjects(split_asking_words(text), group)), None)


def split_asking_words(text: str) -> list[Word]:
    """Ignore a quoted CV line or advert, so that "you updated care plans" is not a question on planning."""
    openings = load_question_type_rules().background_openings
    sentences = SENTENCE_END_PATTERN.split(text)
    return split_words(" ".join(item for item in sentences if not _starts_with(item.lower(), openings)))


def find_subject_words(words: Iterable[Word]) -> list[Word]:
    """Return the content words of a question, without those that only frame it, such as "describe"."""
    frame_stems = _get_frame_stems()
    return [word for word in words if is_content_word(word.text) and word.stem not in frame_stems]


@cache
def _get_frame_stems() -> frozenset[str]:
    return stem_phrases(load_question_type_rules().frame_words)


def _is_scenario(sentences: Sequence[str]) -> bool:
    """Tell whether a statement sets a scene and a later sentence asks how the candidate would act."""
    rules = load_question_type_rules()
    is_statement = not _starts_with(sentences[0], rules.question_openings | rules.experience_openings)
    asks_for_action = any(_contains_phrase(sentence, rules.action_requests) for sentence in sentences[1:])
    return is_statement and asks_for_action


def _classify_by_form(words: Sequence[Word]) -> QuestionType:
    """Classify a question that has none of the stock phrases."""
    rules = load_question_type_rules()
    text = " ".join(word.text for word in words)
    has_concept = bool(find_named_subjects(words, SubjectGroup.CONCEPTS))
    has_experience = bool(find_named_subjects(words, SubjectGroup.EXPERIENCES))
    has_own_past = any(
        first.text in ("you", "have") and is_past_tense(second.text) for first, second in pairwise(words)
    )
    is_about_people = _contains_phrase(text, rules.scenario_words)
    if _starts_with(text, rules.story_openings) or (
        has_own_past and _starts_with(text, rules.experience_openings)
    ):
        return QuestionType.COMPETENCY
    if _is_bare_why(text):
        return QuestionType.MOTIVATIONAL
    if is_about_people and ("would you" in text or _starts_with(text, ["if"])):
        return QuestionType.SITUATIONAL
    if _contains_phrase(text, rules.business_words) and not (
        has_concept or _contains_phrase(text, ["would you", "explain"])
    ):
        return QuestionType.COMMERCIAL_AWARENESS

    is_personal = _contains_phrase(text, rules.personal_phrases) or (
        _contains_phrase(text, ["do you"])
        and (has_experience or is_about_people or text.startswith("do you"))
    )
    return QuestionType.STRENGTHS if is_personal and not has_concept else QuestionType.TECHNICAL


def _is_bare_why(text: str) -> bool:
    """Tell "Why law?" and "Why audit rather than tax?", which ask for a motive, from "Why is steel used?"."""
    grammar = load_grammar()
    texts = text.split()
    is_choice = len(texts) <= MAX_BARE_WHY_WORD_COUNT or _contains_phrase(
        text, ["rather than", "and not", "over"]
    )
    return "why" in texts[:2] and is_choice and (grammar.auxiliaries | grammar.modals).isdisjoint(texts)


def _contains_phrase(text: str, phrases: Iterable[str]) -> bool:
    padded_text = f" {text} "
    return any(f" {phrase} " in padded_text for phrase in phrases)


def _starts_with(text: str, openings: Iterable[str]) -> bool:
    return any(f"{text} ".startswith(f"{opening} ") for opening in openings)


def _select_label(text: str, question_type: QuestionType) -> str:
    subject_id = find_main_subject(text, question_type)
    return (subject_id and load_subjects()[subject_id].label) or load_rubrics()[question_type].label
