"""Tidies the wording of one sentence: fillers, tense, capitals and punctuation. It adds no facts."""

import re
from collections.abc import Mapping
from functools import cache

from gradlane.analysis.interview.content import Signal, load_grammar
from gradlane.analysis.interview.predicates import Tense, is_base_verb
from gradlane.analysis.interview.sentences import Segmentation, get_separator
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.words import Span, is_content_word, is_past_tense

MIN_SENTENCE_WORD_COUNT = 3
STAR_LABELS = frozenset({"situation", "task", "action", "actions", "result"})
SPOKEN_OPENERS = frozenset({"and", "well", "oh", "ok", "okay", "anyway", "yeah", "honestly", "right"})
PRESENT_MARKERS = frozenset({"now", "always", "usually", "still", "often", "never", "since", "nowadays"})
SPOKEN_PADDING_PATTERN = re.compile(
    r",? \b(and stuff|and things|or something|to be honest|but yes|anyway)\b(?! like)"
)


def find_tense_corrections(answer: ParsedAnswer) -> dict[int, str]:
    """Put a story that is told in the present tense into the past, up to where its lesson begins."""
    words = answer.words
    story_end = min((span.start for span in answer.evidence[Signal.REFLECTION]), default=len(words))
    corrections = {}
    for predicate in answer.predicates:
        verb = words[predicate.verb_index].text
        nearby_words = {word.text for word in words[max(predicate.start - 1, 0) : predicate.verb_index + 1]}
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
    """Return the tidied sentence, or empty text if too little of it remains."""
    words = answer.words
    indexes = [
        index
        for index in range(*sentence)
        if replacements.get(index) != "" and (index == 0 or words[index].start != words[index - 1].start)
    ]
    is_transcript = not answer.text[words[sentence.start].start].isupper()
    openers = SPOKEN_OPENERS | ({"so"} if sentence.start == 0 else set())
    while len(indexes) > 1 and (
        (is_transcript and words[indexes[0]].text in openers)
        or (words[indexes[0]].text in STAR_LABELS and ":" in get_separator(answer, indexes[1]))
    ):
        indexes.pop(0)
    while indexes and is_transcript and words[indexes[-1]].text in load_grammar().coordinators - {"then"}:
        indexes.pop()
    if not any(is_content_word(words[index].text) for index in indexes) or (
        is_transcript and len(indexes) < MIN_SENTENCE_WORD_COUNT
    ):
        return ""
    parts = [_get_leading_marks(answer, indexes[0])]
    for previous_index, index in zip([None, *indexes], indexes, strict=False):
        if previous_index is not None:
            needs_comma = not segmentation.comma_indexes.isdisjoint(range(previous_index + 1, index + 1))
            parts.append(", " if needs_comma else get_separator(answer, index))
        token = replacements.get(index) or answer.text[words[index].start : words[index].end]
        parts.append(_get_capitalised_words().get(token, token))
    text = SPOKEN_PADDING_PATTERN.sub("", " ".join("".join(parts).split()))
    # Square brackets are reserved for prompts.
    text = (text + _get_closing_marks(answer, sentence)).replace("[", "(").replace("]", ")")
    return text[0].upper() + text[1:]


def _get_leading_marks(answer: ParsedAnswer, index: int) -> str:
    previous_character = answer.text[: answer.words[index].start][-1:]
    return previous_character if previous_character in '£$€("“' else ""


def _get_closing_marks(answer: ParsedAnswer, sentence: Span) -> str:
    match = re.match(r"[%)\"”’+#]*[.!?]?[)\"”’]*", answer.text[answer.words[sentence.end - 1].end :])
    marks = match.group() if match else ""
    return marks if re.search("[.!?]", marks) else f"{marks}."


@cache
def _get_capitalised_words() -> Mapping[str, str]:
    words = load_grammar().capitalised_words
    return {variant.lower(): variant for word in words for variant in (word, word.replace("'", "’"))}
