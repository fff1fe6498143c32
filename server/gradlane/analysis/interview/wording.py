"""Tidies the wording of one sentence: fillers, grammar, capitals and punctuation. It adds no facts."""

import re
from collections.abc import Mapping
from functools import cache
from itertools import chain, dropwhile, pairwise

from gradlane.analysis.interview.content import load_grammar
from gradlane.analysis.interview.corrections import correct_phrases
from gradlane.analysis.interview.defects.non_answers import STAR_LABELS
from gradlane.analysis.interview.sentences import Segmentation, get_separator
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Span

MIN_SENTENCE_WORD_COUNT = 3
SPOKEN_OPENERS = frozenset({"and", "well", "oh", "ok", "okay", "anyway", "yeah", "honestly", "right"})
SPOKEN_CLOSERS = frozenset({"and", "but", "or", "so", "anyway"})
CLOSING_MARKS_PATTERN = re.compile(r"[%)\"”’+#]*[.!?]?[)\"”’]*")
SPOKEN_PADDING_PATTERN = re.compile(
    r",? \b(and stuff|and things|or something|to be honest|but yes)\b(?! like)"
)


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
    text = correct_phrases(SPOKEN_PADDING_PATTERN.sub("", text) + _get_closing_marks(answer, sentence))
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
