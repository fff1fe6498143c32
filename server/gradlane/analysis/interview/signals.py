"""Finds the evidence in an answer that the rubrics and the defect checks count."""

from bisect import bisect_left
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property

from gradlane.analysis.interview.content import Signal, load_cues, load_generic_words, load_grammar
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.predicates import Predicate, Subject, Tense, find_predicates, get_word_text
from gradlane.analysis.interview.words import (
    Span,
    Word,
    is_content_word,
    is_past_tense,
    split_words,
    stem_phrases,
)

# A result is told after the actions, so an event in the first part of an answer is background.
MIN_OUTCOME_POSITION = 0.55
# "Your" and what follows it, as in "your projects team advised on the tidal scheme".
EMPLOYER_PHRASE_WORD_COUNT = 10
CONNECTIVE_SIGNALS = (Signal.REASON, Signal.INSIGHT, Signal.CONSEQUENCE, Signal.TRADE_OFF, Signal.OPINION)
# These are evidence only if something concrete lies within so many words before and after.
# "I prioritised effectively because it was important" has neither an action nor a reason.
DETAIL_SCOPES = {
    **dict.fromkeys(CONNECTIVE_SIGNALS, (0, 14)),
    Signal.REFLECTION: (8, 16),
    Signal.OWN_ACTION: (1, 10),
}
# These count each occurrence. The others count distinct wordings, so that repetition gains nothing.
REPEATABLE_SIGNALS = frozenset({Signal.FILLER, Signal.DIGRESSION})
# The words of these are not concrete details.
EMPTY_SIGNALS = (
    Signal.BUZZWORD,
    Signal.VAGUENESS,
    Signal.BLAME,
    Signal.DIGRESSION,
    Signal.FILLER,
    Signal.ANSWER_COMMENTARY,
)
# A present-tense statement about oneself this late in a story is its lesson: "I check first now".
MIN_LESSON_POSITION = 0.8
SELF_CRITICISM_WORD_COUNT = 3
DEGREE_WORDS = frozenset({"too", "just", "completely", "totally", "absolutely"})


@dataclass(frozen=True)
class ParsedAnswer:
    text: str
    words: Sequence[Word]
    predicates: Sequence[Predicate]
    # Each sequence is sorted.
    evidence: Mapping[Signal, Sequence[Span]]

    def count_signal(self, signal: Signal) -> int:
        return len(self.evidence[signal])

    def count_in_span(self, span: Span, *signals: Signal) -> int:
        """Count the evidence that starts within `span`."""
        count = 0
        for signal in signals:
            spans = self.evidence[signal]
            count += bisect_left(spans, (span.end,)) - bisect_left(spans, (span.start,))
        return count

    @property
    def last_span(self) -> Span:
        return Span(len(self.words) - 1, len(self.words))

    @cached_property
    def concrete_share(self) -> float:
        """The share of the content that is concrete, which unlike a count does not grow with length."""
        generic_count = sum(is_content_word(word.text) and is_generic_word(word) for word in self.words)
        detail_count = self.count_signal(Signal.CONCRETE_DETAIL)
        return detail_count / max(detail_count + generic_count, 1)

    def calculate_density(self, signal: Signal) -> float:
        """Return the occurrences of `signal` per word."""
        return self.count_signal(signal) / max(len(self.words), 1)


def parse_answer(text: str, question_text: str) -> ParsedAnswer:
    words = split_words(text)
    predicates = find_predicates(words)
    evidence = _build_cue_tagger().find_spans([word.text for word in words])
    evidence[Signal.FILLER] = _find_fillers(words, evidence[Signal.FILLER])
    for signal in (Signal.BLAME, Signal.CONTEMPT):
        evidence[signal] = [span for span in evidence[signal] if not _is_self_criticism(words, span)]
    details = _find_concrete_details(words, question_text, evidence)
    detail_indexes = {span.start for span in details}
    evidence[Signal.CONCRETE_DETAIL] = details
    evidence[Signal.EMPLOYER_DETAIL] = [
        Span(index, index + 1)
        for link in evidence[Signal.EMPLOYER_LINK]
        for index in range(link.end, link.end + EMPLOYER_PHRASE_WORD_COUNT)
        if index in detail_indexes
    ]
    evidence |= _classify_predicates(predicates, is_story=_is_story(words, predicates, evidence))
    evidence[Signal.REFLECTION] = evidence[Signal.REFLECTION] or _find_lesson(len(words), predicates)
    for signal, (words_before, words_after) in DETAIL_SCOPES.items():
        evidence[signal] = [
            span
            for span in evidence[signal]
            if not detail_indexes.isdisjoint(range(span.end - words_before, span.end + words_after))
        ]
    evidence[Signal.OUTCOME] = _find_outcomes(len(words), predicates, evidence)
    distinct_evidence = {
        signal: spans
        if len(spans) < 2 or signal in REPEATABLE_SIGNALS
        else _remove_repeats(words, spans, signal)
        for signal, spans in evidence.items()
    }
    return ParsedAnswer(text, words, predicates, distinct_evidence)


def _find_fillers(words: Sequence[Word], candidates: Iterable[Span]) -> list[Span]:
    hesitations = load_grammar().hesitations
    return sorted(
        [span for span in candidates if not _is_literal(words, span)]
        + [Span(index, index + 1) for index, word in enumerate(words) if word.text in hesitations]
    )


def _is_literal(words: Sequence[Word], span: Span) -> bool:
    """Tell whether a possible filler has its ordinary meaning, as in "I like" or "that kind of"."""
    previous_words = load_grammar().literal_filler_contexts.get(words[span.start].text, frozenset())
    # In "I like basically asked", the run of fillers leads up to the real verb.
    is_run = get_word_text(words, span.end) in {"basically", "literally", "just"}
    precedes_verb = words[span.start].text == "like" and is_past_tense(
        get_word_text(words, span.end + is_run)
    )
    return get_word_text(words, span.start - 1) in previous_words and not precedes_verb


def _is_self_criticism(words: Sequence[Word], span: Span) -> bool:
    """Tell whether a harsh word is about the user or a feeling, as in "I was lazy" or "she felt stupid"."""
    preceding_words = words[max(span.start - SELF_CRITICISM_WORD_COUNT, 0) : span.start]
    is_description = all(
        is_content_word(word.text) or word.text in DEGREE_WORDS for word in words[slice(*span)]
    )
    return is_description and any(word.stem in {"i", "myself", "feel"} for word in preceding_words)


def is_generic_word(word: Word) -> bool:
    return word.stem in _get_generic_stems()


def _find_concrete_details(
    words: Sequence[Word], question_text: str, evidence: Mapping[Signal, Sequence[Span]]
) -> list[Span]:
    """Find the content words that are not generic, not from the question and not numbers."""
    question_stems = {word.stem for word in split_words(question_text)}
    excluded_indexes = {
        index for signal in EMPTY_SIGNALS for span in evidence[signal] for index in range(*span)
    }
    return [
        Span(index, index + 1)
        for index, word in enumerate(words)
        if is_content_word(word.text)
        and word.text.isalpha()
        and not is_generic_word(word)
        and word.stem not in question_stems
        and index not in excluded_indexes
    ]


def _is_story(
    words: Sequence[Word], predicates: Sequence[Predicate], evidence: Mapping[Signal, Sequence[Span]]
) -> bool:
    past_count = sum(predicate.tense is Tense.PAST for predicate in predicates)
    has_character = any(words[predicate.start].text in {"he", "she"} for predicate in predicates)
    return past_count + has_character + len(evidence[Signal.SETTING]) >= 2


def _classify_predicates(predicates: Sequence[Predicate], *, is_story: bool) -> dict[Signal, list[Span]]:
    evidence: dict[Signal, list[Span]] = {
        signal: []
        for signal in (
            Signal.OWN_ACTION,
            Signal.TEAM_ACTION,
            Signal.PLANNED_STEP,
            Signal.HABIT,
            Signal.PAST_EVENT,
        )
    }
    for predicate in predicates:
        span = Span(predicate.start, predicate.verb_index + 1)
        if predicate.tense is Tense.PAST:
            evidence[Signal.PAST_EVENT].append(span)
        if not predicate.is_action or predicate.subject is Subject.OTHER:
            continue
        if predicate.tense is Tense.CONDITIONAL:
            evidence[Signal.PLANNED_STEP].append(span)
        elif predicate.subject is Subject.TEAM:
            evidence[Signal.TEAM_ACTION].append(span)
        # Speakers of other languages often tell a story in the present tense.
        elif predicate.tense is Tense.PAST or is_story:
            evidence[Signal.OWN_ACTION].append(span)
        else:
            evidence[Signal.HABIT].append(span)
    return evidence


def _find_lesson(word_count: int, predicates: Sequence[Predicate]) -> list[Span]:
    is_past_story = 2 * sum(item.tense is Tense.PAST for item in predicates) > len(predicates)
    return [
        Span(item.start, item.verb_index + 1)
        for item in predicates
        if is_past_story
        and (item.subject, item.tense) == (Subject.SELF, Tense.PRESENT)
        and item.is_action
        and item.has_own_subject
        and item.start >= MIN_LESSON_POSITION * word_count
    ]


def _find_outcomes(
    word_count: int, predicates: Sequence[Predicate], evidence: Mapping[Signal, Sequence[Span]]
) -> list[Span]:
    """Find result phrases, and what other people or things did, late in the answer and after an action."""
    actions = [*evidence[Signal.OWN_ACTION], *evidence[Signal.TEAM_ACTION], *evidence[Signal.HABIT]]
    first_index = max(min((span.end for span in actions), default=0), word_count * MIN_OUTCOME_POSITION)
    events = [
        Span(predicate.start, predicate.verb_index + 1)
        for predicate in predicates
        if actions
        and predicate.subject is not Subject.SELF
        and predicate.tense is Tense.PAST
        and not predicate.is_subordinate
    ]
    spans_by_end = {span.end: span for span in [*evidence[Signal.RESULT], *events] if span.end > first_index}
    return sorted(spans_by_end.values())


def _remove_repeats(words: Sequence[Word], spans: Iterable[Span], signal: Signal) -> list[Span]:
    # A connective is repeated only if the same words follow it.
    context_word_count = 2 if signal in CONNECTIVE_SIGNALS else 0
    spans_by_wording: dict[tuple[str, ...], Span] = {}
    for span in spans:
        wording = tuple(word.stem for word in words[span.start : span.end + context_word_count])
        spans_by_wording.setdefault(wording, span)
    return sorted(spans_by_wording.values())


@cache
def _build_cue_tagger() -> PhraseTagger[Signal]:
    cues = load_cues()
    return PhraseTagger({**cues, Signal.BLAME: cues[Signal.BLAME] | cues[Signal.CONTEMPT]})


@cache
def _get_generic_stems() -> frozenset[str]:
    return stem_phrases([*load_generic_words(), *load_grammar().numbers])
