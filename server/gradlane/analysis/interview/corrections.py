"""Corrects common errors in a learner's English. A doubtful case is left as the user wrote it."""

import re
from collections.abc import Iterator, Sequence
from functools import cache

from gradlane.analysis.interview.content import Signal, load_corrections, load_grammar
from gradlane.analysis.interview.predicates import Predicate, Tense, get_word_text, is_base_verb
from gradlane.analysis.interview.sentences import get_separator
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Word, is_content_word, is_past_tense

# One apparent error is more often a misread phrase than a mistake.
MIN_ERROR_COUNT = 2
PRESENT_MARKERS = frozenset({"now", "always", "usually", "still", "often", "nowadays", "today"})
# The number of words after a verb in which one of those marks it as a true present.
PRESENT_MARKER_SCOPE = 5
SINGULAR_SUBJECTS = frozenset({"he", "she", "nobody", "everybody", "everyone", "somebody", "someone"})
# After these, a singular subject takes a base verb, as in "let everyone speak" and "did she agree".
BASE_VERB_CONTEXTS = frozenset(
    {"let", "make", "help", "have", "see", "watch", "hear", "do", "suggest", "that"}
)
# States that last no longer than the story, unlike "think" and "like".
STORY_STATE_VERBS = frozenset(
    {"want", "need", "get", "feel", "realise", "understand", "see", "learn", "lose"}
)
# As in "in volunteer group".
MAX_MODIFIER_COUNT = 1


def correct_phrases(text: str) -> str:
    # Most text has no error, and one search for all of them is several times faster.
    if not _compile_any_phrase_pattern().search(text):
        return text
    for pattern, replacement in _compile_phrase_patterns():
        text = pattern.sub(replacement, text)
    return text


def find_word_corrections(answer: ParsedAnswer, *, is_story: bool) -> dict[int, str]:
    """Map word indexes to new text: verbs in the right tense and person, and nouns with their articles."""
    story_end = min((span.end for span in answer.evidence[Signal.REFLECTION]), default=len(answer.words))
    agreement = dict(_find_agreement_errors(answer, story_end if is_story else 0))
    tenses = {
        item.verb_index: _conjugate_past(answer.words[item.verb_index].text)
        for item in answer.predicates
        if is_story and item.verb_index < story_end and _is_present_story_verb(answer, item)
    }
    corrections = dict(_find_missing_articles(answer)) | tenses | agreement
    is_learner = len(corrections) >= MIN_ERROR_COUNT or (
        corrections and correct_phrases(answer.text) != answer.text
    )
    return corrections if is_learner else agreement


def _find_agreement_errors(answer: ParsedAnswer, story_end: int) -> Iterator[tuple[int, str]]:
    """Find "she tell" and "he don't". Before index `story_end` they become past, and after it present."""
    words, modals = answer.words, load_grammar().modals
    for item in answer.predicates:
        previous_stem = words[item.start - 1].stem if item.start else ""
        is_singular = item.has_own_subject and words[item.start].text in SINGULAR_SUBJECTS
        if not is_singular or previous_stem in BASE_VERB_CONTEXTS or previous_stem in modals:
            continue
        is_past = item.start < story_end and not _has_present_marker(answer, item)
        verb = words[item.verb_index].text
        auxiliary = words[item.start + 1]
        if answer.text[auxiliary.start : auxiliary.end] in ("don't", "don’t", "dont"):
            yield item.start + 1, "didn't" if is_past else "doesn't"
        elif _is_bare_verb(words, item):
            yield item.verb_index, _conjugate_past(verb) if is_past else _conjugate_third_person(verb)


def _is_present_story_verb(answer: ParsedAnswer, predicate: Predicate) -> bool:
    is_event = predicate.is_action or answer.words[predicate.verb_index].text in STORY_STATE_VERBS
    return (
        is_event
        and predicate.tense is not Tense.CONDITIONAL
        and _is_bare_verb(answer.words, predicate)
        and answer.words[predicate.start].text != "you"
        # "He suggested that we repeat it" is correct.
        and get_word_text(answer.words, predicate.start - 1) != "that"
        and not _has_present_marker(answer, predicate)
    )


def _is_bare_verb(words: Sequence[Word], predicate: Predicate) -> bool:
    """Tell whether the verb is in its base form, with nothing but adverbs between it and its subject."""
    verb = words[predicate.verb_index].text
    adverbs = load_grammar().adverbs - {"not"}
    is_adjacent = all(word.text in adverbs for word in words[predicate.start + 1 : predicate.verb_index])
    is_known = is_base_verb(verb) or verb in load_grammar().stative_verbs - {"be"}
    has_tense = predicate.has_own_subject or predicate.tense is Tense.PRESENT
    return is_adjacent and is_known and has_tense and not is_past_tense(verb)


def _has_present_marker(answer: ParsedAnswer, predicate: Predicate) -> bool:
    """Look from the word before the subject to the next subject."""
    next_starts = (
        item.start for item in answer.predicates if item.has_own_subject and item.start > predicate.start
    )
    end = min(next(next_starts, len(answer.words)), predicate.verb_index + PRESENT_MARKER_SCOPE)
    return any(word.text in PRESENT_MARKERS for word in answer.words[max(predicate.start - 1, 0) : end])


def _find_missing_articles(answer: ParsedAnswer) -> Iterator[tuple[int, str]]:
    corrections = load_corrections()
    for index, word in enumerate(answer.words[:-1]):
        noun_index = _find_bare_noun(answer, index + 1) if word.text in corrections.article_contexts else None
        if noun_index is None:
            continue
        first_word, noun = answer.words[index + 1], answer.words[noun_index].text
        is_definite = noun in corrections.definite_nouns or first_word.text in corrections.definite_adjectives
        # "To plan" and "and report" are verbs.
        may_be_verb = word.text in {"to", *load_grammar().coordinators} and (
            not is_definite or is_base_verb(first_word.text)
        )
        if not may_be_verb and f"{word.text} {first_word.text}" not in corrections.set_phrases:
            article = "the" if is_definite else "an" if first_word.text[0] in "aeio" else "a"
            yield index + 1, f"{article} {answer.text[first_word.start : first_word.end]}"


def _find_bare_noun(answer: ParsedAnswer, start: int) -> int | None:
    """Return the index of the singular count noun that ends a phrase with no determiner at `start`."""
    corrections = load_corrections()
    if get_separator(answer, start) != " ":
        return None
    for index in range(start, min(start + MAX_MODIFIER_COUNT + 1, len(answer.words))):
        word, next_word = answer.words[index].text, get_word_text(answer.words, index + 1)
        is_last = not next_word or not is_content_word(next_word) or is_past_tense(next_word)
        is_last = is_last or get_separator(answer, index + 1).strip() in (",", ".")
        if is_last and (word in corrections.definite_nouns or word in corrections.indefinite_nouns):
            return index
        if (
            word
            not in corrections.adjectives | corrections.definite_adjectives | corrections.indefinite_nouns
        ):
            break
    return None


def _conjugate_past(verb: str) -> str:
    grammar = load_grammar()
    for past, base in grammar.irregular_verbs.items():
        if base == verb:
            return past
    stem = verb + verb[-1] if verb in grammar.doubling_verbs else re.sub("(?<![aeiou])y$", "i", verb)
    return f"{stem.removesuffix('e')}ed"


def _conjugate_third_person(verb: str) -> str:
    if verb == "have":
        return "has"
    stem = re.sub("(?<![aeiou])y$", "ie", verb)
    return f"{stem}es" if stem.endswith(("s", "sh", "ch", "x", "o")) else f"{stem}s"


@cache
def _compile_phrase_patterns() -> list[tuple[re.Pattern[str], str]]:
    return [
        (re.compile(rf"\b{pattern}\b", re.IGNORECASE), replacement)
        for pattern, replacement in load_corrections().phrases.items()
    ]


@cache
def _compile_any_phrase_pattern() -> re.Pattern[str]:
    return re.compile(rf"\b(?=\w)(?:{'|'.join(load_corrections().phrases)})\b", re.IGNORECASE)
