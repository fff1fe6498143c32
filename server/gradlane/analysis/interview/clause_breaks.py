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
SETTING_PREPOSITIONS = frozenset({"in", "on", "at", "during", "for", "as", "by", "after"})
QUANTIFIERS = frozenset({"more", "most", "other", "many", "few", "fewer", "some", "those", "several"})
# After these, "if", "when" and "which" introduce a question instead of a clause of their own.
QUESTION_VERB_STEMS = frozenset({"ask", "see", "check", "decid", "know", "wonder", "as"})
# A passage this long has a main verb, even if none was recognised.
MIN_UNPARSED_CLAUSE_WORD_COUNT = 7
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
        is_fronted = (
            bool(lead_words & FRONTED_SUBORDINATORS)
            and words[start - 1].stem not in QUESTION_VERB_STEMS
            and _precedes_main_clause(words, predicates[position + 1 :], lead_words)
        )
        is_main = not _is_dependent(words, predicate, start, lead_words)
        word_count = start - sentence_start
        if word_count >= MIN_UNPARSED_CLAUSE_WORD_COUNT and min_index <= sentence_start:
            has_main_clause = words[sentence_start].text not in FRONTED_SUBORDINATORS | SETTING_PREPOSITIONS
            min_index = sentence_start + 1
        has_room = min(word_count, passage.end - start - 1) >= MIN_SENTENCE_WORD_COUNT
        if (is_main or is_fronted) and min_index > sentence_start and has_room:
            is_new = not _completes_condition(words, predicate, min_index) and _starts_sentence(
                words, predicate, lead_words, word_count
            )
            if has_main_clause and (is_fronted or is_new):
                yield ClauseBreak(start, is_sentence_start=True)
                sentence_start, has_main_clause = start, False
            elif _needs_comma(words, predicates[position:], lead_words):
                yield ClauseBreak(start, is_sentence_start=False)
        has_main_clause = has_main_clause or is_main
        min_index = predicate.verb_index + 1
    yield from _infer_phrase_breaks(words, passage)


def _infer_phrase_breaks(words: Sequence[Word], passage: Span) -> Iterator[ClauseBreak]:
    """Find the breaks that a word or a stock phrase shows by itself."""
    openings = tuple(f"{opening} " for opening in load_grammar().sentence_openings)
    for index in range(passage.start + MIN_SENTENCE_WORD_COUNT, passage.end - MIN_SENTENCE_WORD_COUNT):
        previous_word = words[index - 1]
        takes_clause = is_reporting_verb(previous_word) or previous_word.stem in QUESTION_VERB_STEMS
        if takes_clause or not (is_content_word(previous_word.text) or previous_word.text == "now"):
            continue
        if words[index].text in {"but", "which", "although", "whereas"}:
            yield ClauseBreak(index, is_sentence_start=False)
        elif " ".join(word.text for word in words[index : index + MAX_OPENING_WORD_COUNT + 1]).startswith(
            openings
        ):
            yield ClauseBreak(index, is_sentence_start=True)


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


def _starts_sentence(
    words: Sequence[Word], predicate: Predicate, lead_words: set[str], word_count: int
) -> bool:
    if not predicate.has_own_subject:
        return False
    if lead_words.isdisjoint(load_grammar().coordinators):
        return True
    # "So the next shift knows" gives a purpose, and cannot stand alone as "So I rang her" can.
    is_purpose = "so" in lead_words and not (predicate.subject is Subject.SELF and predicate.is_action)
    # Before a noun, "and" may join two nouns: "training and spare parts are cheaper".
    has_pronoun = words[predicate.start].text in load_grammar().subject_pronouns
    return (
        word_count >= LONG_SENTENCE_WORD_COUNT and has_pronoun and not is_purpose and "or" not in lead_words
    )


def _completes_condition(words: Sequence[Word], predicate: Predicate, min_index: int) -> bool:
    """Tell whether `predicate` is the second half of "and if that failed I would..."."""
    preceding_words = words[max(predicate.start - MAX_FRONTED_PHRASE_WORD_COUNT, 0) : predicate.start]
    has_condition = any(
        first.text in {"and", "but"} and second.text in {"if", "whichever", "whatever"}
        for first, second in pairwise(preceding_words)
    )
    # An "if" since the last recognised verb opens a clause whose own verb was not recognised.
    has_condition |= any(word.text == "if" for word in words[min_index : predicate.start - 2])
    is_reason = ("because", "if") in pairwise(word.text for word in preceding_words)
    return is_reason or (has_condition and predicate.tense is Tense.CONDITIONAL)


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
    start = _find_setting_start(words, start, min_index) if predicate.has_own_subject else start
    if words[start].text == "people" and get_word_text(words, start - 1) in QUANTIFIERS:
        start -= 1
    # "And at my job I helped" starts at "and".
    for index in range(start - 3, max(min_index, start - MAX_FRONTED_PHRASE_WORD_COUNT) - 1, -1):
        next_index = next(item for item in range(index + 1, len(words)) if item not in filler_indexes)
        is_preposition = words[next_index].text in grammar.prepositions | {"after", "before", "instead"}
        if words[index].text in grammar.coordinators and is_preposition and predicate.has_own_subject:
            start = index
            break
    lead_words = grammar.coordinators | FRONTED_SUBORDINATORS | grammar.sentence_adverbs
    while start > min_index and (start - 1 in filler_indexes or words[start - 1].text in lead_words):
        start -= 1
    return start


def _find_setting_start(words: Sequence[Word], start: int, min_index: int) -> int:
    """Return the index of a phrase such as "in my final year" that ends at `start`, or else `start`."""
    if get_word_text(words, start - 1) not in load_grammar().setting_nouns:
        return start
    for index in range(start - 2, max(min_index, start - MAX_OPENING_WORD_COUNT - 1), -1):
        if words[index].text in SETTING_PREPOSITIONS and can_end_clause(words[index - 1]):
            return index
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
    # "The agents I met could draw" and "the problem I want to work on" have their object before them.
    follows_noun_phrase = any(
        get_word_text(words, predicate.start - distance) in {"the", "a", "every"} for distance in (2, 3)
    )
    is_question = words[predicate.verb_index].stem in QUESTION_VERB_STEMS
    lacks_object |= follows_noun_phrase and (
        (next_word == "if" and not is_question)
        or next_word in grammar.modals | {"were", "are", "had", "most"}
        or (len(words) - predicate.verb_index <= MAX_OPENING_WORD_COUNT and not can_end_clause(words[-1]))
    )
    return lacks_object and words[predicate.start].text in grammar.subject_pronouns
