"""Turns an assessment into strengths and improvements that quote the answer."""

from collections.abc import Iterable, Iterator

from gradlane.analysis.interview.assessment import (
    DILUTING_SIGNALS,
    MAX_RATING,
    MIN_ATTEMPT_RATING,
    Assessment,
    CriterionScore,
)
from gradlane.analysis.interview.content import Criterion, DefectName, Dimension, Signal, load_defect_rules
from gradlane.analysis.interview.rewrite import rewrite_answer
from gradlane.analysis.interview.sentences import (
    Segmentation,
    expand_to_quote,
    get_quote_text,
    segment_answer,
)
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import AnswerFeedback
from gradlane.analysis.interview.words import Span, is_past_tense

# More than this is more than anyone acts on before the next attempt.
MAX_POINT_COUNT = 3
# A short answer has few passages, and a third point on the same one reads as nagging.
MAX_QUOTE_USE_COUNT = 2
# "She did" shows nothing when it is quoted alone.
MIN_PRAISED_WORD_COUNT = 5
MIN_PRAISED_DETAIL_COUNT = 3
# About one clause.
PASSAGE_WORD_COUNT = 12
# Weighing the candidates for a quote takes quadratic time.
MAX_CANDIDATE_COUNT = 30
# Praise for the parts of an answer with one of these defects would endorse the wrong thing.
UNPRAISED_DEFECTS = frozenset(
    {
        DefectName.BLAME,
        DefectName.MISCONDUCT,
        DefectName.VAGUE,
        DefectName.WEAK_RELEVANCE,
        DefectName.NO_ACTION,
        DefectName.NO_PLAN,
    }
)
FINAL_POLISH = "Nothing important is missing. Practise it aloud, and be ready for a follow-up on “{quote}”."


def create_answer_feedback(assessment: Assessment, first_word_index: int = 0) -> AnswerFeedback:
    """Strengths are taken only from the words at `first_word_index` and after."""
    segmentation = segment_answer(assessment.answer)
    return AnswerFeedback(
        rating=assessment.rating,
        strengths=_list_strengths(assessment, segmentation, first_word_index),
        improvements=_list_improvements(assessment, segmentation),
        rewritten_example=rewrite_answer(assessment, segmentation),
    )


def _list_strengths(assessment: Assessment, segmentation: Segmentation, first_word_index: int) -> list[str]:
    if assessment.is_disqualified or not UNPRAISED_DEFECTS.isdisjoint(assessment.defects):
        return []
    replaced_dimensions = _get_replaced_dimensions(assessment)
    items = [
        item for item in assessment.criterion_scores if item.criterion.dimension not in replaced_dimensions
    ]
    items.sort(
        key=lambda item: (not item.is_met, item.criterion.dimension is Dimension.SPECIFICS, -item.score)
    )
    strengths: dict[Span, str] = {}
    for item in items:
        # An adequate answer with no criterion met is still told one thing to keep.
        if not item.is_met and (strengths or assessment.rating <= MIN_ATTEMPT_RATING):
            break
        for signal, quote in _list_quotable_evidence(assessment, segmentation, item.criterion):
            if quote.start >= first_word_index and not _overlaps_any_span(quote, strengths):
                quote_text = get_quote_text(assessment.answer, quote)
                strengths[quote] = item.criterion.strengths[signal].format(quote=quote_text)
                break
    return [
        strengths[quote] for quote in sorted(list(strengths)[: min(MAX_POINT_COUNT, assessment.rating - 1)])
    ]


def _list_improvements(assessment: Assessment, segmentation: Segmentation) -> list[str]:
    rules = load_defect_rules()
    if not assessment.answer.words:
        return [rules[DefectName.EMPTY].improvement]
    points = [(rules[name].improvement, [span]) for name, span in assessment.defects.items()]
    if assessment.is_disqualified:
        points = points[:1]
    else:
        points += [_advise_on_gap(assessment, gap, segmentation) for gap in _select_gaps(assessment)]
    points = points or [(FINAL_POLISH, _list_actions(assessment) or [assessment.answer.last_span])]
    improvements: list[str] = []
    used_quotes: list[Span] = []
    for template, spans in points[:MAX_POINT_COUNT]:
        quotes = [expand_to_quote(assessment.answer, segmentation, span) for span in spans]
        quote = next((quote for quote in quotes if not _overlaps_any_span(quote, used_quotes)), quotes[0])
        if used_quotes.count(quote) < MAX_QUOTE_USE_COUNT:
            used_quotes.append(quote)
            quote_text = get_quote_text(assessment.answer, quote)
            improvements.append(template.format(quote=quote_text, question=assessment.turn.question.text))
    return improvements


def _overlaps_any_span(span: Span, others: Iterable[Span]) -> bool:
    return any(span.start < other.end and other.start < span.end for other in others)


def _select_gaps(assessment: Assessment) -> list[CriterionScore]:
    """Return one gap for each point that the rating is short of."""
    replaced_dimensions = _get_replaced_dimensions(assessment)
    gaps = [gap for gap in assessment.list_gaps() if gap.criterion.dimension not in replaced_dimensions]
    unmet_gaps = [gap for gap in gaps if not gap.is_met]
    return (unmet_gaps or gaps[:1])[: MAX_RATING - assessment.rating]


def _advise_on_gap(
    assessment: Assessment, gap: CriterionScore, segmentation: Segmentation
) -> tuple[str, list[Span]]:
    """Return the template of the advice, and the passages that it could quote."""
    quotes = [quote for _, quote in _list_quotable_evidence(assessment, segmentation, gap.criterion)]
    if gap.is_missing or not quotes or not UNPRAISED_DEFECTS.isdisjoint(assessment.defects):
        return gap.criterion.improvement, _locate_gap(assessment, gap, segmentation)
    return f"“{{quote}}” is a good start. Take it further by {gap.criterion.advice}.", quotes


def _get_replaced_dimensions(assessment: Assessment) -> set[Dimension]:
    return {dimension for name in assessment.defects for dimension in load_defect_rules()[name].replaces}


def _list_quotable_evidence(
    assessment: Assessment, segmentation: Segmentation, criterion: Criterion
) -> Iterator[tuple[Signal, Span]]:
    """Yield each signal that can be praised with a passage that shows it, the best passage first."""
    answer = assessment.answer
    for signal in criterion.strengths:
        for span in _sort_evidence(answer, signal):
            quote = expand_to_quote(answer, segmentation, span)
            stock_phrase_count = answer.count_in_span(quote, *DILUTING_SIGNALS)
            min_detail_count = MIN_PRAISED_DETAIL_COUNT if signal is Signal.CONCRETE_DETAIL else 1
            has_substance = (
                answer.count_in_span(quote, Signal.CONCRETE_DETAIL)
                >= min_detail_count + 2 * stock_phrase_count
            )
            is_lesson = signal is Signal.OUTCOME and answer.count_in_span(quote, Signal.REFLECTION) > 0
            if has_substance and quote.end - quote.start >= MIN_PRAISED_WORD_COUNT and not is_lesson:
                yield signal, quote


def _sort_evidence(answer: ParsedAnswer, signal: Signal) -> list[Span]:
    """Put first the evidence that more of its kind and more detail follow, or else the last stated result."""
    spans = answer.evidence[signal]
    if signal is Signal.OUTCOME:
        return sorted(spans, key=lambda span: (span in answer.evidence[Signal.RESULT], span), reverse=True)

    def calculate_weight(span: Span) -> int:
        passage = Span(span.start, span.start + PASSAGE_WORD_COUNT)
        weight = answer.count_in_span(passage, Signal.CONCRETE_DETAIL) + 2 * answer.count_in_span(
            passage, signal
        )
        # "I noticed" and an opening "I worked at" lead up to the action.
        is_background = span.start == 0 or _overlaps_any_span(span, answer.evidence[Signal.INSIGHT])
        is_event = is_past_tense(answer.words[span.end - 1].text) and not is_background
        return 0 if signal is Signal.OWN_ACTION and not is_event else weight

    return sorted(spans[:MAX_CANDIDATE_COUNT], key=calculate_weight, reverse=True)


def _locate_gap(assessment: Assessment, gap: CriterionScore, segmentation: Segmentation) -> list[Span]:
    """Return the passages that the advice could refer to, the most apt first."""
    evidence = assessment.answer.evidence
    if gap.criterion.dimension is Dimension.REASONING or Signal.CONTINGENCY in gap.criterion.strengths:
        spans = _list_actions(assessment)
    elif gap.criterion.dimension in (Dimension.OUTCOME, Dimension.REFLECTION):
        return [assessment.answer.last_span]
    elif Signal.EMPLOYER_DETAIL in gap.criterion.signals:
        spans = [*evidence[Signal.EMPLOYER_LINK], *evidence[Signal.ASPIRATION]]
    else:
        spans = list(evidence[Signal.VAGUENESS])
    return spans + [Span(sentence.start, sentence.start + 1) for sentence in segmentation.sentences]


def _list_actions(assessment: Assessment) -> list[Span]:
    """Start from the middle one of the user's actions, since the first is often background."""
    evidence = assessment.answer.evidence
    actions = evidence[Signal.OWN_ACTION] or evidence[Signal.PLANNED_STEP] or evidence[Signal.TEAM_ACTION]
    return list(actions[(len(actions) - 1) // 2 :])
