"""Tidies the wording of one sentence: fillers, tense, capitals and punctuation. It adds no facts."""

import re
from collections.abc import Mapping
from functools import cache
from itertools import chain, dropwhile, pairwise

from gradlane.analysis.interview.content import Signal, load_grammar
from gradlane.analysis.interview.defects import STAR_LABELS
from gradlane.analysis.interview.predicates import Tense, is_base_verb
from gradlane.analysis.interview.sentences import Segmentation, get_separator
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Span, is_past_tense

MIN_SENTENCE_WORD_COUNT = 3
SPOKEN_OPENERS = frozenset({"and", "well", "oh", "ok", "okay", "anyway", "yeah", "honestly", "right"})
SPOKEN_CLOSERS = frozenset({"and", "but", "or", "so", "anyway"})
PRESENT_MARKERS = frozenset({"now", "always", "usually", "still", "often", "never", "since", "nowadays"})
# The number of words after a verb in which one of those marks it as a true present.
PRESENT_MARKER_SCOPE = 6
CLOSING_MARKS_PATTERN = re.compile(r"[%)\"”’+#]*[.!?]?[)\"”’]*")
SPOKEN_PADDING_PATTERN = re.compile(
    r",? \b(and stuff|and things|or something|to be honest|but yes)\b(?! like)"
)


def find_tense_corrections(answer: ParsedAnswer) -> dict[int, str]:
    """Put a story that is told in the present tense into the past, up to where its lesson begins."""
    words = answer.words
    story_end = min((span.start for span in answer.evidence[Signal.REFLECTION]), default=len(words))
    corrections = {}
    for predicate in answer.predicates:
        verb = words[predicate.verb_index].text
        nearby_words = {
            word.text
            for word in words[max(predicate.start - 2, 0) : predicate.verb_index + PRESENT_MARKER_SCOPE]
        }
        is_bare_verb = (
            predicate.verb_index - predicate.start <= 1 and is_base_verb(verb) and not is_past_tense(verb)
        )
        is_story_verb = (
            predicate.tense is Tense.PRESENT and predicate.is_action and predicate.start < story_end
        )
        if is_bare_verb and is_story_verb and not nearby_words & PRESENT_MARKERS:
            corrections[predicate.verb_index] = _conjugate_past(verb)
    # One such verb is more often a misread noun or a true present than a mistake.
    return corrections if len(corrections) > 1 else {}


def _conjugate_past(verb: str) -> str:
    grammar = load_grammar()
    for past, base in grammar.irregular_verbs.items():
        if base == verb:
            return past
    stem = verb + verb[-1] if verb in grammar.doubling_verbs else re.sub("(?<![aeiou])y$", "i", verb)
    return f"{stem.removesuffix('e')}ed"


def render_sentence(
    answer: ParsedAnswer, segmentation: Segmentation, sentence: Span, replacements: Mapping[int, str]
) -> str:
    """Return the tidied sentence, or empty text if too little of it remains.

    `replacements` maps word indexes to new text. Empty text deletes the word.
    """
    indexes = _select_word_indexes(answer, sentence, replacements)
    if not indexes:
        return ""
    capitalised_words = _get_capitalised_words()
    parts = []
    for index in indexes:
        word = answer.words[index]
        token = replacements.get(index) or answer.text[word.start : word.end]
        parts.append(capitalised_words.get(token, token))
    separators = [_get_leading_marks(answer, indexes[0])] + [
        get_separator(answer, index)
        if segmentation.comma_indexes.isdisjoint(range(previous + 1, index + 1))
        else ", "
        for previous, index in pairwise(indexes)
    ]
    text = " ".join("".join(chain.from_iterable(zip(separators, parts, strict=True))).split())
    text = SPOKEN_PADDING_PATTERN.sub("", text) + _get_closing_marks(answer, sentence)
    # Square brackets are reserved for prompts.
    return (text[0].upper() + text[1:]).replace("[", "(").replace("]", ")")


def _select_word_indexes(answer: ParsedAnswer, sentence: Span, replacements: Mapping[int, str]) -> list[int]:
    """Leave out deleted words, the second half of each contraction, labels and spoken openers."""
    words = answer.words
    indexes = [
        index
        for index in range(*sentence)
        if replacements.get(index) != "" and (index == 0 or words[index].start != words[index - 1].start)
    ]
    if (
        len(indexes) > 1
        and words[indexes[0]].text.removesuffix("s") in STAR_LABELS
        and ":" in get_separator(answer, indexes[1])
    ):
        return indexes[1:]
    if answer.text[words[sentence.start].start].isupper():
        return indexes
    openers = SPOKEN_OPENERS | ({"so"} if sentence.start == 0 else set())
    indexes = list(dropwhile(lambda index: words[index].text in openers, indexes))
    while indexes and words[indexes[-1]].text in SPOKEN_CLOSERS:
        indexes.pop()
    return indexes if len(indexes) >= MIN_SENTENCE_WORD_COUNT else []


def _get_leading_marks(answer: ParsedAnswer, index: int) -> str:
    start = answer.words[index].start
    previous_character = answer.text[start - 1] if start else ""
    return previous_character if previous_character in '£$€("“' else ""


def _get_closing_marks(answer: ParsedAnswer, sentence: Span) -> str:
    match = CLOSING_MARKS_PATTERN.match(answer.text, answer.words[sentence.end - 1].end)
    marks = match.group() if match else ""
    return marks if re.search("[.!?]", marks) else f"{marks}."


@cache
def _get_capitalised_words() -> Mapping[str, str]:
    words = load_grammar().capitalised_words
    return {variant.lower(): variant for word in words for variant in (word, word.replace("'", "’"))}
