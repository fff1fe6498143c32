"""Infers where the commas and full stops belong in a passage that has none.

A wrong break reads worse than a missing one, so each rule leaves doubtful positions alone.
"""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple

from gradlane.analysis.interview.content import Signal, load_grammar
from gradlane.analysis.interview.predicates import Predicate, Subject, Tense, get_word_text, is_reporting_verb
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Span, Word, is_content_word

# A spoken run of clauses joined by "and" is divided once it is this long.
LONG_SENTENCE_WORD_COUNT = 13
MIN_SENTENCE_WORD_COUNT = 3
MAX_OPENING_WORD_COUNT = 4
MAX_FRONTED_PHRASE_WORD_COUNT = 8
# As in "told the other resident I was coming".
MAX_LISTENER_WORD_COUNT = 3
LISTENER_VERB_STEMS = frozenset({"tell", "remind", "assur", "warn", "promis", "teach"})
# A sentence that starts with one of these has its main clause still to come.
FRONTED_SUBORDINATORS = frozenset({"if", "when", "while", "once", "although", "unless"})
COMMA_CONJUNCTIONS = frozenset({"but", "so", "then"})


class ClauseBreak(NamedTuple):
    word_index: int
    is_sentence_start: bool


def infer_breaks(answer: ParsedAnswer, passage: Span) -> Iterator[ClauseBreak]:
    words = answer.words
    filler_indexes = {index for span in answer.evidence[Signal.FILLER] for index in range(*span)}
    predicates = [item for item in answer.predicates if passage.start <= item.start < passage.end]
    sentence_start = passage.start
    min_index = passage.start
    has_main_clause = False
    for position, predicate in enumerate(predicates):
        start = _find_clause_start(words, predicate, filler_indexes, min_index)
        lead_words = {word.text for word in words[start : predicate.start]}
        is_fronted = bool(lead_words & FRONTED_SUBORDINATORS) and _precedes_main_clause(
            words, predicates[position + 1 :], lead_words
        )
        is_main = not _is_dependent(words, predicate, start, lead_words)
        word_count = start - sentence_start
        has_room = min(word_count, passage.end - start - 1) >= MIN_SENTENCE_WORD_COUNT
        if (is_main or is_fronted) and min_index > sentence_start and has_room:
            is_new = not _completes_condition(words, predicate) and _starts_sentence(
                predicate, lead_words, word_count
            )
            if has_main_clause and (is_fronted or is_new):
                yield ClauseBreak(start, is_sentence_start=True)
                sentence_start, has_main_clause = start, False
            elif _needs_comma(words, predicates[position:], lead_words):
                yield ClauseBreak(start, is_sentence_start=False)
        has_main_clause = has_main_clause or is_main
        min_index = predicate.verb_index + 1
    for index in range(passage.start + MIN_SENTENCE_WORD_COUNT, passage.end):
        previous_word = words[index - 1]
        follows_noun = is_content_word(previous_word.text) and not is_reporting_verb(previous_word)
        if words[index].text in {"but", "which", "although", "whereas"} and follows_noun:
            yield ClauseBreak(index, is_sentence_start=False)


def can_end_clause(word: Word) -> bool:
    grammar = load_grammar()
    return is_content_word(word.text) or any(
        word.text in word_class
        for word_class in (
            grammar.object_pronouns,
            grammar.particles,
            grammar.adverbs,
            grammar.clause_endings,
        )
    )


def _starts_sentence(predicate: Predicate, lead_words: set[str], word_count: int) -> bool:
    if not predicate.has_own_subject:
        return False
    if lead_words.isdisjoint(load_grammar().coordinators):
        return True
    # "So the next shift knows" gives a purpose, and cannot stand alone as "So I rang her" can.
    is_purpose = "so" in lead_words and not (predicate.subject is Subject.SELF and predicate.is_action)
    return word_count >= LONG_SENTENCE_WORD_COUNT and not is_purpose and "or" not in lead_words


def _completes_condition(words: Sequence[Word], predicate: Predicate) -> bool:
    """Tell whether `predicate` is the second half of "and if that failed I would..."."""
    preceding_words = words[max(predicate.start - MAX_FRONTED_PHRASE_WORD_COUNT, 0) : predicate.start]
    has_condition = any(
        first.text in {"and", "but"} and second.text in {"if", "whichever", "whatever"}
        for first, second in pairwise(preceding_words)
    )
    return has_condition and predicate.tense is Tense.CONDITIONAL


def _needs_comma(words: Sequence[Word], predicates: Sequence[Predicate], lead_words: set[str]) -> bool:
    """Tell whether a comma goes before the first of `predicates`."""
    grammar = load_grammar()
    predicate, *later_predicates = predicates
    if not lead_words.isdisjoint(grammar.coordinators):
        return bool(lead_words & COMMA_CONJUNCTIONS) and "and" not in lead_words
    if predicate.has_own_subject:
        return True
    # A bare verb is a list item only if the list goes on, as in "rang her, apologised and paid".
    has_next_item = bool(later_predicates) and not later_predicates[0].has_own_subject
    follows_adverb = words[predicate.start - 1].text in grammar.adverbs
    return has_next_item and not follows_adverb and predicate.subject is not Subject.OTHER


def _precedes_main_clause(
    words: Sequence[Word], later_predicates: Sequence[Predicate], lead_words: set[str]
) -> bool:
    """Tell whether an "if" or "when" clause belongs to the next main clause instead of the last one."""
    main = next((item for item in later_predicates if item.has_own_subject and not item.is_subordinate), None)
    if main is None or words[main.start - 1].text in load_grammar().coordinators - {"then"}:
        return False
    return bool(lead_words & {"and", "but"}) or ("if" in lead_words and main.subject is Subject.SELF)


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
    # "And at my job I helped" starts at "and".
    for index in range(start - 3, max(min_index, start - MAX_FRONTED_PHRASE_WORD_COUNT) - 1, -1):
        is_preposition = words[index + 1].text in grammar.prepositions | {"after", "before", "instead"}
        if words[index].text in grammar.coordinators and is_preposition and predicate.has_own_subject:
            start = index
            break
    lead_words = grammar.coordinators | FRONTED_SUBORDINATORS | grammar.sentence_adverbs
    while start > min_index and (start - 1 in filler_indexes or words[start - 1].text in lead_words):
        start -= 1
    return start


def _is_dependent(words: Sequence[Word], predicate: Predicate, start: int, lead_words: set[str]) -> bool:
    grammar = load_grammar()
    if lead_words & FRONTED_SUBORDINATORS:
        return True
    if start == 0 or lead_words & grammar.coordinators:
        return False
    if not can_end_clause(words[start - 1]):
        return True
    if lead_words or not predicate.has_own_subject:
        return False
    return predicate.is_subordinate or _is_reported(words, start) or _is_relative(words, predicate)


def _is_reported(words: Sequence[Word], start: int) -> bool:
    """Tell whether the clause at `start` completes "I knew", "it turned out" or "I told the manager"."""
    if is_reporting_verb(words[start - 1 - (words[start - 1].text == "out")]):
        return True
    preceding_words = words[max(start - MAX_LISTENER_WORD_COUNT - 1, 0) : start - 1]
    return any(word.stem in LISTENER_VERB_STEMS for word in preceding_words)


def _is_relative(words: Sequence[Word], predicate: Predicate) -> bool:
    """Tell whether the clause describes the noun before it, as in "the way I work" or "the stock we have"."""
    grammar = load_grammar()
    if words[predicate.start - 1].text in grammar.clause_head_nouns:
        return True
    next_word = get_word_text(words, predicate.verb_index + 1)
    lacks_object = next_word in {"", "because", "is", "was", "but", "so"} or (
        next_word == "and" and not predicate.is_action
    )
    # "A dose I could supply if..." and "the problem I want to work on" have their object before them.
    lacks_object |= get_word_text(words, predicate.start - 2) in grammar.determiners and (
        next_word == "if"
        or (len(words) - predicate.verb_index <= MAX_OPENING_WORD_COUNT and not can_end_clause(words[-1]))
    )
    return lacks_object and words[predicate.start].text in grammar.subject_pronouns
