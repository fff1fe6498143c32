"""Rewrites an answer from the user's own sentences, with bracketed prompts for the missing facts."""

import re
from collections.abc import Mapping, Sequence
from functools import cache

from gradlane.analysis.interview.assessment import Assessment
from gradlane.analysis.interview.content import DefectName, Position, Signal, load_grammar
from gradlane.analysis.interview.predicates import Tense, is_base_verb
from gradlane.analysis.interview.sentences import Segmentation, get_separator
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.words import Span, is_content_word, is_past_tense

MAX_PROMPT_COUNT = 3
# A sentence with fewer details than this for each stock phrase adds nothing to the answer.
MIN_DETAILS_PER_STOCK_PHRASE = 2
MIN_SENTENCE_WORD_COUNT = 3
# How much of a general approach is kept to introduce a real occasion.
MAX_APPROACH_SENTENCE_COUNT = 2
STAR_LABELS = frozenset({"situation", "task", "action", "actions", "result"})
SPOKEN_OPENERS = frozenset({"so", "and", "well", "oh", "ok", "okay", "anyway", "yeah", "honestly", "right"})
PRESENT_MARKERS = frozenset({"now", "always", "usually", "still", "often", "never", "since", "nowadays"})
SPOKEN_PADDING_PATTERN = re.compile(r",? \b(and stuff|and things|or something|to be honest)\b(?! like)")


def rewrite_answer(assessment: Assessment, segmentation: Segmentation) -> str:
    if assessment.is_disqualified:
        return assessment.rubric.outline
    spans = [span for span in segmentation.sentences if _is_worth_keeping(assessment, span)]
    replacements = _find_replacements(assessment)
    sentences = {
        span: text
        for span in spans
        if (text := _render_sentence(assessment.answer, segmentation, span, replacements))
    }
    if not sentences:
        return assessment.rubric.outline
    if assessment.turn.question.type is QuestionType.COMPETENCY and not _has_occasion(assessment):
        approach = list(sentences.values())[:MAX_APPROACH_SENTENCE_COUNT]
        return " ".join([*approach, assessment.rubric.outline])
    return " ".join(_insert_prompts(assessment, sentences))


def _has_occasion(assessment: Assessment) -> bool:
    count = assessment.answer.count_signal
    is_bare_claim = DefectName.VAGUE in assessment.defects and count(Signal.PAST_EVENT) < 2
    return DefectName.HYPOTHETICAL not in assessment.defects and not is_bare_claim


def _count_in_span(answer: ParsedAnswer, span: Span, *signals: Signal) -> int:
    return sum(span.start <= item.start < span.end for signal in signals for item in answer.evidence[signal])


def _is_worth_keeping(assessment: Assessment, sentence: Span) -> bool:
    answer, defects = assessment.answer, assessment.defects
    faults = {
        DefectName.BLAME: Signal.BLAME,
        DefectName.MISCONDUCT: Signal.MISCONDUCT,
        DefectName.SELF_INTEREST: Signal.SELF_INTEREST,
    }
    if _count_in_span(answer, sentence, *(signal for name, signal in faults.items() if name in defects)):
        return False
    has_step = _count_in_span(answer, sentence, Signal.OWN_ACTION, Signal.PLANNED_STEP) > 0
    if (
        DefectName.RAMBLING in defects
        and _count_in_span(answer, sentence, Signal.DIGRESSION)
        and not has_step
    ):
        return False
    stock_phrase_count = _count_in_span(answer, sentence, Signal.VAGUENESS, Signal.BUZZWORD)
    detail_count = _count_in_span(answer, sentence, Signal.CONCRETE_DETAIL)
    return (
        sentence.start == 0 or has_step or detail_count >= MIN_DETAILS_PER_STOCK_PHRASE * stock_phrase_count
    )


def _find_replacements(assessment: Assessment) -> dict[int, str]:
    """Map word indexes to new text. Empty text deletes the word."""
    answer = assessment.answer
    hesitations = load_grammar().hesitations
    fillers = answer.evidence[Signal.FILLER]
    # A lone "like" or "kind of" in fluent speech is probably meant.
    if DefectName.FILLERS not in assessment.defects:
        fillers = [
            span for span in fillers if answer.words[span.start].text in {"yeah", "basically", *hesitations}
        ]
    replacements = {index: "" for span in fillers for index in range(*span)}
    if assessment.turn.question.type is QuestionType.COMPETENCY and _has_occasion(assessment):
        replacements |= _find_tense_corrections(answer)
    return replacements


def _find_tense_corrections(answer: ParsedAnswer) -> dict[int, str]:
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


def _render_sentence(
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
    while len(indexes) > 1 and (
        (is_transcript and words[indexes[0]].text in SPOKEN_OPENERS)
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


def _insert_prompts(assessment: Assessment, sentences: Mapping[Span, str]) -> list[str]:
    gaps = assessment.list_gaps()
    missing = [gap for gap in gaps if not gap.is_met][:MAX_PROMPT_COUNT]
    if not missing and assessment.rating < len(assessment.rubric.rating_thresholds) + 2:
        missing = gaps[:1]
    spans = list(sentences)
    reflection_index = _find_sentence_index(assessment.answer, spans, Signal.REFLECTION)
    indexes = {
        Position.AFTER_OPENING: 1,
        Position.BEFORE_RESULT: min(
            _find_sentence_index(assessment.answer, spans, Signal.OUTCOME), reflection_index
        ),
        Position.BEFORE_REFLECTION: reflection_index,
        Position.END: len(spans),
    }
    # A prompt sorts before the sentence whose index it shares, and in the rubric's order among prompts.
    items = [((index, 1, 0), text) for index, text in enumerate(sentences.values())]
    items += [
        (
            (indexes[item.criterion.position], 0, list(Position).index(item.criterion.position)),
            item.criterion.prompt,
        )
        for item in assessment.criterion_scores
        if item in missing
    ]
    return [text for _, text in sorted(items, key=lambda item: item[0])]


def _find_sentence_index(answer: ParsedAnswer, sentences: Sequence[Span], signal: Signal) -> int:
    """Return the index of the first sentence with `signal` after the opening one, or the sentence count."""
    return next(
        (index for index, span in enumerate(sentences) if index and _count_in_span(answer, span, signal)),
        len(sentences),
    )


@cache
def _get_capitalised_words() -> Mapping[str, str]:
    words = load_grammar().capitalised_words
    return {variant.lower(): variant for word in words for variant in (word, word.replace("'", "’"))}
