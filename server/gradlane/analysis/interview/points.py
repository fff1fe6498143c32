"""Turns an assessment into strengths and improvements that quote the answer."""

from collections.abc import Collection, Iterable, Sequence

from gradlane.analysis.interview.assessment import MAX_RATING, Assessment, CriterionScore
from gradlane.analysis.interview.content import Criterion, DefectName, Dimension, Signal, load_defect_rules
from gradlane.analysis.interview.rewrite import rewrite_answer
from gradlane.analysis.interview.sentences import Segmentation, quote_span, segment_answer
from gradlane.analysis.interview.summary import DIMENSION_ADVICE
from gradlane.analysis.interview.types import AnswerFeedback
from gradlane.analysis.interview.words import Span

# More than this is more than anyone acts on before the next attempt.
MAX_POINT_COUNT = 3
# How many items of evidence, close together, make a passage the best one to quote.
CLUSTER_SIZES = {Signal.CONCRETE_DETAIL: 4, Signal.OWN_ACTION: 2}
# Praise for the parts of an answer with one of these defects would endorse the wrong thing.
UNPRAISED_DEFECTS = frozenset(
    {
        DefectName.BLAME,
        DefectName.MISCONDUCT,
        DefectName.VAGUE,
        DefectName.WEAK_RELEVANCE,
        DefectName.NO_ACTION,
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
    met = [
        item
        for item in assessment.criterion_scores
        if item.is_met and item.criterion.dimension not in replaced_dimensions
    ]
    # An adequate answer with no criterion met is still told what to keep.
    if not met and assessment.rating > 2:
        met = [max(assessment.criterion_scores, key=lambda item: item.score)]
    strengths: dict[str, str] = {}
    for item in sorted(met, key=lambda item: (item.criterion.dimension is Dimension.SPECIFICS, -item.score)):
        spans = [
            span for span in _list_evidence(assessment, item.criterion) if span.start >= first_word_index
        ]
        if quote := _select_quote(assessment, segmentation, spans, strengths):
            strengths[quote] = item.criterion.strength.format(quote=quote)
    return list(strengths.values())[: min(MAX_POINT_COUNT, assessment.rating - 1)]


def _list_improvements(assessment: Assessment, segmentation: Segmentation) -> list[str]:
    rules = load_defect_rules()
    if not assessment.answer.words:
        return [rules[DefectName.EMPTY].improvement]
    points = [(rules[name].improvement, [span]) for name, span in assessment.defects.items()]
    if assessment.is_disqualified:
        points = points[:1]
    else:
        points += [_advise_on_gap(assessment, gap, segmentation) for gap in _select_gaps(assessment)]
    points = points or [(FINAL_POLISH, _list_actions(assessment) or [Span(0, 1)])]
    improvements = []
    used_quotes: set[str] = set()
    for template, spans in points[:MAX_POINT_COUNT]:
        quote = _select_quote(assessment, segmentation, spans, used_quotes) or quote_span(
            assessment.answer, segmentation, spans[0]
        )
        used_quotes.add(quote)
        improvements.append(template.format(quote=quote, question=assessment.turn.question.text))
    return improvements


def _select_quote(
    assessment: Assessment, segmentation: Segmentation, spans: Iterable[Span], used_quotes: Collection[str]
) -> str | None:
    """Quote the first of `spans` that another point has not quoted already."""
    quotes = (quote_span(assessment.answer, segmentation, span) for span in spans)
    return next(
        (quote for quote in quotes if not any(quote in used or used in quote for used in used_quotes)), None
    )


def _select_gaps(assessment: Assessment) -> list[CriterionScore]:
    """Return one gap for each point that the rating is short of."""
    replaced_dimensions = _get_replaced_dimensions(assessment)
    gaps = [gap for gap in assessment.list_gaps() if gap.criterion.dimension not in replaced_dimensions]
    unmet_gaps = [gap for gap in gaps if not gap.is_met]
    if unmet_gaps or assessment.rating == MAX_RATING:
        return unmet_gaps[: max(MAX_RATING - assessment.rating, 1)]
    return gaps[:1]


def _advise_on_gap(
    assessment: Assessment, gap: CriterionScore, segmentation: Segmentation
) -> tuple[str, list[Span]]:
    """Return the template of the advice, and the passages that it could quote."""
    if gap.is_missing:
        return gap.criterion.improvement, _locate_gap(assessment, gap, segmentation)
    template = f"“{{quote}}” is a good start. Take it further by {DIMENSION_ADVICE[gap.criterion.dimension]}."
    return template, _list_evidence(assessment, gap.criterion)


def _get_replaced_dimensions(assessment: Assessment) -> set[Dimension]:
    return {dimension for name in assessment.defects for dimension in load_defect_rules()[name].replaces}


def _list_evidence(assessment: Assessment, criterion: Criterion) -> list[Span]:
    """Return the evidence for `criterion`, the most quotable first."""
    spans: list[Span] = []
    evidence = assessment.answer.evidence
    for signal in criterion.signals:
        if signal is Signal.OUTCOME:
            spans += sorted(
                evidence[signal], key=lambda span: (span in evidence[Signal.RESULT], span), reverse=True
            )
        else:
            spans += _sort_by_density(evidence[signal], CLUSTER_SIZES.get(signal, 1))
    return spans


def _sort_by_density(spans: Sequence[Span], cluster_size: int) -> list[Span]:
    """Put first the spans that begin the tightest clusters."""
    clusters = sorted(
        zip(spans, spans[cluster_size - 1 :], strict=False), key=lambda pair: pair[1].start - pair[0].start
    )
    return [first for first, _ in clusters] or list(spans)


def _locate_gap(assessment: Assessment, gap: CriterionScore, segmentation: Segmentation) -> list[Span]:
    """Return the passages that the advice could refer to, the most apt first."""
    evidence = assessment.answer.evidence
    word_count = len(assessment.answer.words)
    if gap.criterion.dimension in (Dimension.OUTCOME, Dimension.REFLECTION):
        return [Span(word_count - 1, word_count)]
    if gap.criterion.dimension is Dimension.REASONING:
        spans = _list_actions(assessment)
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
