"""Divides an answer into sentences and clauses, also where a transcript has no punctuation."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from gradlane.analysis.interview.content import Signal, load_grammar
from gradlane.analysis.interview.predicates import Predicate, Subject, get_word_text, is_reporting_verb
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Span, Word, is_content_word

SENTENCE_BREAK_PATTERN = re.compile(r"[.!?][\"'”’)]*\s|\n")
ABBREVIATIONS = frozenset({"mr", "mrs", "ms", "dr", "st", "g", "e", "vs"})
# Few written sentences run longer than this without so much as a comma.
MAX_UNPUNCTUATED_WORD_COUNT = 28
# A spoken run of clauses joined by "and" is divided once it is this long.
LONG_SENTENCE_WORD_COUNT = 14
MIN_CLAUSE_WORD_COUNT = 3
MAX_OPENING_WORD_COUNT = 4
MAX_QUOTE_WORD_COUNT = 20
MIN_QUOTE_WORD_COUNT = 6
# A sentence that starts with one of these has its main clause still to come.
FRONTED_SUBORDINATORS = frozenset({"if", "when", "while", "once", "although", "unless"})
COMMA_CONJUNCTIONS = frozenset({"but", "so", "then"})


@dataclass(frozen=True)
class Segmentation:
    sentences: Sequence[Span]
    # Indexes of words that need a comma before them, in passages that had no punctuation.
    comma_indexes: frozenset[int]


def segment_answer(answer: ParsedAnswer) -> Segmentation:
    passages = _split_at_punctuation(answer)
    sentence_starts = {passage.start for passage in passages}
    comma_indexes: set[int] = set()
    for passage in passages:
        text = get_span_text(answer, passage)
        is_long = passage.end - passage.start > MAX_UNPUNCTUATED_WORD_COUNT or len(passages) == 1
        if is_long and not re.search("[,;:] ", text):
            for index, is_sentence_start in _infer_breaks(answer, passage):
                (sentence_starts if is_sentence_start else comma_indexes).add(index)
    boundaries = [*sorted(sentence_starts), len(answer.words)]
    return Segmentation([Span(*pair) for pair in pairwise(boundaries)], frozenset(comma_indexes))


def get_span_text(answer: ParsedAnswer, span: Span) -> str:
    start = answer.words[span.start].start
    end = answer.words[span.end - 1].end
    has_currency_sign = answer.text[:start].endswith(("£", "$", "€"))
    return answer.text[start - has_currency_sign : end + answer.text.startswith("%", end)]


def get_separator(answer: ParsedAnswer, index: int) -> str:
    """Return the characters between the word at `index` and the one before it."""
    return answer.text[answer.words[index - 1].end : answer.words[index].start] if index else ""


def quote_span(answer: ParsedAnswer, segmentation: Segmentation, span: Span) -> str:
    """Return the user's exact words around `span`: its sentence, or whole clauses of a long one."""
    sentence = next(sentence for sentence in segmentation.sentences if span.start < sentence.end)
    clause_starts = [
        index
        for index in range(sentence.start + 1, sentence.end)
        if index in segmentation.comma_indexes
        or ", " in get_separator(answer, index)
        or answer.words[index].text in {"and", "but", "so", "because", "which"}
    ]
    boundaries = [sentence.start, *clause_starts, sentence.end]
    candidates = [
        Span(start, end)
        for start in boundaries
        if span.start - MAX_QUOTE_WORD_COUNT < start <= span.start
        for end in boundaries
        if min(span.end, sentence.end) <= end <= start + MAX_QUOTE_WORD_COUNT
    ]
    window_start = max(sentence.start, span.start - MIN_QUOTE_WORD_COUNT)
    window = Span(window_start, min(sentence.end, window_start + MAX_QUOTE_WORD_COUNT))
    subject_starts = {sentence.start} | {item.start for item in answer.predicates if item.has_own_subject}
    start, end = max(
        candidates,
        key=lambda item: (
            item.end - span.start >= MIN_QUOTE_WORD_COUNT or item.end == sentence.end,
            not subject_starts.isdisjoint((item.start, item.start + 1)),
            item.end - item.start,
        ),
        default=window,
    )
    while start < span.start and answer.words[start].text in {
        "and",
        "but",
        "so",
        *load_grammar().hesitations,
    }:
        start += 1
    while span.end < end < sentence.end and not _can_end_clause(answer.words[end - 1]):
        end -= 1
    return " ".join(get_span_text(answer, Span(start, end)).split())


def _split_at_punctuation(answer: ParsedAnswer) -> list[Span]:
    starts = [
        index
        for index in range(len(answer.words))
        if index == 0
        or (
            SENTENCE_BREAK_PATTERN.search(get_separator(answer, index))
            and answer.words[index - 1].text not in ABBREVIATIONS
        )
    ]
    return [Span(*pair) for pair in pairwise([*starts, len(answer.words)])]


def _infer_breaks(answer: ParsedAnswer, passage: Span) -> Iterator[tuple[int, bool]]:
    """Yield the index of each word that starts a clause, and whether it also starts a sentence."""
    words = answer.words
    filler_indexes = {index for span in answer.evidence[Signal.FILLER] for index in range(*span)}
    sentence_start = passage.start
    has_main_clause = False
    previous_verb_index = passage.start
    for predicate in answer.predicates:
        if not passage.start <= predicate.start < passage.end:
            continue
        start = _find_clause_start(words, predicate, filler_indexes, previous_verb_index + 1)
        lead_words = {word.text for word in words[start : predicate.start]}
        is_fronted = not lead_words.isdisjoint(FRONTED_SUBORDINATORS) and (
            "and" in lead_words or ("if" in lead_words and _is_followed_by_plan(answer, predicate))
        )
        is_independent = is_fronted or not _is_dependent(words, predicate, start)
        if is_independent and has_main_clause and start - sentence_start >= MIN_CLAUSE_WORD_COUNT:
            is_joined = not lead_words.isdisjoint(load_grammar().coordinators)
            is_long = start - sentence_start >= LONG_SENTENCE_WORD_COUNT
            if predicate.has_own_subject and (not is_joined or is_long or is_fronted):
                yield start, True
                sentence_start, has_main_clause = start, False
            elif not is_joined or (lead_words & COMMA_CONJUNCTIONS and "and" not in lead_words):
                yield start, False
        elif (
            is_independent
            and previous_verb_index > sentence_start
            and not has_main_clause
            and predicate.has_own_subject
        ):
            yield start, False
        has_main_clause = has_main_clause or (is_independent and not is_fronted)
        previous_verb_index = predicate.verb_index


def _is_followed_by_plan(answer: ParsedAnswer, predicate: Predicate) -> bool:
    """Tell whether the next main clause is a bare "I ...", which makes an "if" clause its condition."""
    for later in answer.predicates:
        if later.start > predicate.start and later.has_own_subject and not later.is_subordinate:
            return later.subject is Subject.SELF and _can_end_clause(answer.words[later.start - 1])
    return False


def _find_clause_start(
    words: Sequence[Word], predicate: Predicate, filler_indexes: set[int], min_index: int
) -> int:
    """Extend the clause leftwards over its conjunctions and any opening phrase such as "after that"."""
    grammar = load_grammar()
    start = predicate.start
    for index in range(max(min_index, start - MAX_OPENING_WORD_COUNT), start):
        if " ".join(word.text for word in words[index:start]) in grammar.clause_openings:
            start = index
            break
    lead_words = grammar.coordinators | FRONTED_SUBORDINATORS
    while start > min_index and (start - 1 in filler_indexes or words[start - 1].text in lead_words):
        start -= 1
    return start


def _is_dependent(words: Sequence[Word], predicate: Predicate, start: int) -> bool:
    if predicate.is_subordinate and get_word_text(words, predicate.start - 1) in FRONTED_SUBORDINATORS:
        return True
    if start == 0 or words[start].text in load_grammar().coordinators:
        return False
    previous_word = words[start - 1]
    if start < predicate.start:
        return not _can_end_clause(previous_word)
    # "Told me my work was late" and "the thing I love" have a clause with no "that".
    follows_report = (
        previous_word.text in {"me", "him", "her", "them", "us"} and words[start - 2].stem == "tell"
    )
    return (
        predicate.is_subordinate
        or follows_report
        or is_reporting_verb(previous_word)
        or previous_word.text in load_grammar().clause_head_nouns
        or not _can_end_clause(previous_word)
    )


def _can_end_clause(word: Word) -> bool:
    grammar = load_grammar()
    return (
        is_content_word(word.text)
        or word.text in grammar.object_pronouns
        or word.text in grammar.particles
        or word.text in grammar.adverbs
        or word.text in {"you", "there", "people", "this", "was", "did"}
    )
