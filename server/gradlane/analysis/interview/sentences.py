"""Divides an answer into sentences and clauses, also where a transcript has no punctuation."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from gradlane.analysis.interview.clause_breaks import can_end_clause, infer_breaks
from gradlane.analysis.interview.content import load_grammar
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Span

SENTENCE_BREAK_PATTERN = re.compile(r"[.!?][\"'”’)]*\s|\n")
CLAUSE_BREAK_PATTERN = re.compile("[,;:] ")
CLAUSE_CONJUNCTIONS = frozenset({"and", "but", "so", "because", "which"})
ABBREVIATIONS = frozenset({"mr", "mrs", "ms", "dr", "st", "g", "e", "vs"})
# Few written sentences run longer than this without so much as a comma.
MAX_UNPUNCTUATED_WORD_COUNT = 28
MAX_QUOTE_WORD_COUNT = 22
MIN_QUOTE_WORD_COUNT = 6


@dataclass(frozen=True)
class Segmentation:
    sentences: Sequence[Span]
    # Indexes of words that need a comma before them, in passages that had no punctuation.
    comma_indexes: frozenset[int]
    # Indexes of words at which a quote can start or end.
    clause_starts: Sequence[int]


def segment_answer(answer: ParsedAnswer) -> Segmentation:
    passages = _split_at_punctuation(answer)
    sentence_starts = {passage.start for passage in passages}
    comma_indexes: set[int] = set()
    for passage in passages:
        text = get_span_text(answer, passage)
        is_long = passage.end - passage.start > MAX_UNPUNCTUATED_WORD_COUNT or len(passages) == 1
        if is_long and not CLAUSE_BREAK_PATTERN.search(text):
            for index, is_sentence_start in infer_breaks(answer, passage):
                (sentence_starts if is_sentence_start else comma_indexes).add(index)
    boundaries = [*sorted(sentence_starts), len(answer.words)]
    clause_starts = [
        index
        for index, word in enumerate(answer.words)
        if index in comma_indexes
        or word.text in CLAUSE_CONJUNCTIONS
        or CLAUSE_BREAK_PATTERN.search(get_separator(answer, index))
    ]
    return Segmentation(
        [Span(*pair) for pair in pairwise(boundaries)], frozenset(comma_indexes), clause_starts
    )


def get_span_text(answer: ParsedAnswer, span: Span) -> str:
    start = answer.words[span.start].start
    end = answer.words[span.end - 1].end
    has_currency_sign = answer.text.endswith(("£", "$", "€"), 0, start)
    return answer.text[start - has_currency_sign : end + answer.text.startswith("%", end)]


def get_separator(answer: ParsedAnswer, index: int) -> str:
    """Return the characters between the word at `index` and the one before it."""
    return answer.text[answer.words[index - 1].end : answer.words[index].start] if index else ""


def get_quote_text(answer: ParsedAnswer, quote: Span) -> str:
    return " ".join(get_span_text(answer, quote).split())


def expand_to_quote(answer: ParsedAnswer, segmentation: Segmentation, span: Span) -> Span:
    """Return the words to quote around `span`: its sentence, or whole clauses of a long one."""
    sentence = next(sentence for sentence in segmentation.sentences if span.start < sentence.end)
    clause_starts = [index for index in segmentation.clause_starts if sentence.start < index < sentence.end]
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
            item.start == sentence.start,
            not subject_starts.isdisjoint((item.start, item.start + 1)),
            item.end - item.start,
        ),
        default=window,
    )
    skipped_words = {"and", "but", "so", "then", "oh", "anyway", *load_grammar().hesitations}
    while start < end - 1 and answer.words[start].text in skipped_words:
        start += 1
    while (
        end not in boundaries and end > max(span.end, start + 1) and not can_end_clause(answer.words[end - 1])
    ):
        end -= 1
    return Span(start, end)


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
