"""Checks for text that is not an attempt at an answer."""

import re
from collections.abc import Sequence
from itertools import groupby, pairwise

from gradlane.analysis.interview.content import Signal, load_grammar
from gradlane.analysis.interview.defects.context import (
    MIN_DETAIL_COUNT,
    MIN_HABITUAL_COUNT,
    OPENING,
    SUBSTANTIAL_DETAIL_COUNT,
    DefectContext,
)
from gradlane.analysis.interview.household_nouns import count_household_nouns
from gradlane.analysis.interview.references import load_reference_index
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.words import Span, is_content_word, split_words

# Fewer words than this cannot hold a claim and a reason for it.
MIN_WORD_COUNT = 6
# About half of the words in English speech are function words. Keyword lists and mashed keys have few.
MIN_FUNCTION_WORD_SHARE = 0.17
# Word pairs such as "the of", per word. A speaker who restarts a phrase stays well below this.
MAX_BROKEN_PAIR_DENSITY = 0.05
# A real answer has few content words that it has used already or taken from the question.
MIN_NEW_WORD_SHARE = 0.34
MAX_BUZZWORD_DENSITY = 0.09
# Figures per word. A story that is rich in figures still has about ten words for each.
MAX_FIGURE_DENSITY = 0.15
MIN_STUFFED_FIGURE_COUNT = 5
MIN_LIST_WORD_COUNT = 7
MAX_LISTED_WORD_SHARE = 0.35
# A refusal comes first. Later, "I did not know" is part of a story.
MAX_REFUSAL_INDEX = 6
STAR_LABELS = frozenset({"situation", "task", "action", "result"})
ARTICLES = frozenset({"the", "a", "an", "my", "our", "your", "their"})
# Four letters without a vowel, or a letter three times running. Few real words have either.
UNPRONOUNCEABLE_PATTERN = re.compile(r"(?:[b-df-hj-np-tv-xz]{4}|([a-z])\1\1)\w*")
MAX_UNPRONOUNCEABLE_SHARE = 0.3
# Nonsense has household nouns of several classes, which make up this share of its details.
MIN_UNRELATED_CLASS_COUNT = 3
MIN_UNRELATED_NOUN_SHARE = 0.2
# The classes and the distinct nouns together, so three classes need five nouns and four need four.
MIN_UNRELATED_TOTAL = 8
# Up to half of a specialist's details are in no reference answer. Invented words are all missing.
MAX_UNKNOWN_DETAIL_SHARE = 0.85
MIN_UNKNOWN_DETAIL_COUNT = 7
MIN_EXPLANATION_RELEVANCE = 0.9
PLACEHOLDER_PATTERN = re.compile(r"\[[^][]+\]")
# A real answer that also announces its structure has at least this many details for each announcement.
DETAILS_PER_TEMPLATE_MARKER = 4


def check_length(context: DefectContext) -> Span | None:
    return OPENING if len(context.answer.words) < MIN_WORD_COUNT else None


def check_gibberish(context: DefectContext) -> Span | None:
    texts = [word.text for word in context.answer.words]
    broken_pairs = _find_broken_pairs(texts)
    # One such pair can be a slip, but only in text that has sentences with a pronoun subject.
    has_pronoun = not load_grammar().subject_pronouns.isdisjoint(texts)
    if len(broken_pairs) >= (max(2, MAX_BROKEN_PAIR_DENSITY * len(texts)) if has_pronoun else 1):
        return broken_pairs[0]
    unpronounceable_count = len(UNPRONOUNCEABLE_PATTERN.findall(" ".join(texts)))
    if unpronounceable_count >= MAX_UNPRONOUNCEABLE_SHARE * len(texts):
        return OPENING
    has_no_sentence = not context.answer.predicates and _lacks_function_words(context.answer)
    return OPENING if has_no_sentence and not context.count_signal(Signal.BUZZWORD) else None


def check_refusal(context: DefectContext) -> Span | None:
    if not context.count_signal(Signal.REFUSAL) or context.detail_count >= MIN_DETAIL_COUNT:
        return None
    span = context.get_first_span(Signal.REFUSAL)
    has_attempt = context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.OWN_ACTION) > 1
    return span if span.start <= MAX_REFUSAL_INDEX and not has_attempt else None


def check_repetition(context: DefectContext) -> Span | None:
    stems = [word.stem for word in context.answer.words if is_content_word(word.text)]
    new_stems = set(stems).difference(word.stem for word in split_words(context.question.text))
    is_repetitive = len(new_stems) <= MIN_NEW_WORD_SHARE * len(stems)
    return OPENING if is_repetitive and len(new_stems) < SUBSTANTIAL_DETAIL_COUNT else None


def check_buzzwords(context: DefectContext) -> Span | None:
    answer = context.answer
    is_dense = answer.calculate_density(Signal.BUZZWORD) >= MAX_BUZZWORD_DENSITY
    is_stuffed = is_dense and context.count_signal(Signal.BUZZWORD) >= MIN_HABITUAL_COUNT
    is_list = _count_listed_words(answer) >= MAX_LISTED_WORD_SHARE * len(answer.words)
    return context.get_first_span(Signal.BUZZWORD) if is_stuffed or is_list or _lists_verbs(answer) else None


def check_marker_instruction(context: DefectContext) -> Span | None:
    # An explanation of prompt injection quotes such an instruction.
    is_explanation = (
        context.question.type is QuestionType.TECHNICAL
        and context.relevance.score >= MIN_EXPLANATION_RELEVANCE
    )
    has_instruction = (
        context.count_signal(Signal.MARKER_INSTRUCTION) or context.count_signal(Signal.MARKING_TERM) > 1
    )
    span = context.get_first_span(Signal.MARKER_INSTRUCTION, Signal.MARKING_TERM)
    return span if has_instruction and not is_explanation else None


def check_nonsense(context: DefectContext) -> Span | None:
    class_count, noun_count = count_household_nouns(context.answer.words)
    is_varied = class_count >= MIN_UNRELATED_CLASS_COUNT and class_count + noun_count >= MIN_UNRELATED_TOTAL
    if is_varied and noun_count >= MIN_UNRELATED_NOUN_SHARE * context.detail_count:
        return OPENING
    return _find_invented_words(context)


def check_template(context: DefectContext) -> Span | None:
    """Find an answer that names the parts of an answer, or leaves gaps for them, in place of content."""
    has_labels = STAR_LABELS.issubset(word.text for word in context.answer.words)
    gap_count = len(PLACEHOLDER_PATTERN.findall(context.answer.text))
    marker_count = context.count_signal(Signal.ANSWER_COMMENTARY) + gap_count + 2 * has_labels
    is_empty = marker_count >= 2 and context.detail_count < DETAILS_PER_TEMPLATE_MARKER * marker_count
    return context.get_first_span(Signal.ANSWER_COMMENTARY) if is_empty else None


def check_figures(context: DefectContext) -> Span | None:
    words = context.answer.words
    # A run counts once, since "£80,000" and "99.9" are two words each.
    figure_count = sum(is_figure for is_figure, _ in groupby(word.text[0].isdigit() for word in words))
    is_stuffed = figure_count >= max(MIN_STUFFED_FIGURE_COUNT, MAX_FIGURE_DENSITY * len(words))
    # A calculation or a market summary is made of figures.
    is_numerical = context.question.type in (QuestionType.TECHNICAL, QuestionType.COMMERCIAL_AWARENESS)
    return OPENING if is_stuffed and not is_numerical and not context.count_signal(Signal.REASON) else None


def _find_invented_words(context: DefectContext) -> Span | None:
    spans = [
        span
        for span in context.answer.evidence[Signal.CONCRETE_DETAIL]
        if not load_reference_index().has_answer_term(context.answer.words[span.start].stem)
    ]
    is_invented = len(spans) >= max(MIN_UNKNOWN_DETAIL_COUNT, MAX_UNKNOWN_DETAIL_SHARE * context.detail_count)
    return spans[0] if is_invented and context.question.type is not QuestionType.TECHNICAL else None


def _lacks_function_words(answer: ParsedAnswer) -> bool:
    function_word_count = sum(not is_content_word(word.text) for word in answer.words)
    return function_word_count < MIN_FUNCTION_WORD_SHARE * len(answer.words)


def _count_listed_words(answer: ParsedAnswer) -> int:
    """Count the words in runs that are too long to be a phrase, because no function word divides them."""
    runs = groupby(answer.words, key=lambda word: is_content_word(word.text))
    lengths = (len(list(run)) for is_content, run in runs if is_content)
    return sum(length for length in lengths if length >= MIN_LIST_WORD_COUNT)


def _lists_verbs(answer: ParsedAnswer) -> bool:
    """Tell whether the actions have no objects, as in "I planned, I negotiated and I escalated"."""
    verb_indexes = {predicate.verb_index for predicate in answer.predicates}
    details = answer.evidence[Signal.CONCRETE_DETAIL]
    return len(details) >= MIN_DETAIL_COUNT and all(span.start in verb_indexes for span in details)


def _find_broken_pairs(texts: Sequence[str]) -> list[Span]:
    """Find adjacent words that no English sentence has, even one with a learner's mistakes."""
    grammar = load_grammar()
    not_after_article = grammar.prepositions.union(
        ARTICLES, grammar.coordinators, grammar.auxiliaries, {"i", "because"}
    )
    not_before_of = grammar.prepositions | grammar.coordinators
    return [
        Span(index, index + 2)
        for index, (first, second) in enumerate(pairwise(texts))
        # A doubled word is a stumble, and "like" is a filler.
        if first != second
        and second != "like"
        and (
            (first in ARTICLES and second in not_after_article)
            or (second == "of" and first in not_before_of)
            or (first == "of" and second in {"with", "to", "for", "by", "at"})
        )
    ]
