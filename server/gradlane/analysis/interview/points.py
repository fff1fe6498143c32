"""Turns an assessment into strengths and improvements that quote the answer."""

from collections.abc import Sequence

from gradlane.analysis.interview.assessment import MAX_RATING, Assessment, CriterionScore
from gradlane.analysis.interview.content import Criterion, DefectName, Dimension, Signal, load_defect_rules
from gradlane.analysis.interview.rewrite import rewrite_answer
from gradlane.analysis.interview.sentences import Segmentation, quote_span, segment_answer
from gradlane.analysis.interview.summary import DIMENSION_ADVICE
from gradlane.analysis.interview.types import AnswerFeedback
from gradlane.analysis.interview.words import Span

# More than this is more than anyone acts on before the next attempt.
MAX_POINT_COUNT = 3
# The number of consecutive details that makes a passage worth quoting.
DETAIL_CLUSTER_SIZE = 4
# Praise for the parts of an answer with one of these defects would endorse the wrong thing.
UNPRAISED_DEFECTS = frozenset({DefectName.BLAME, DefectName.MISCONDUCT, DefectName.VAGUE})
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
        quotes = (quote_span(assessment.answer, segmentation, span) for span in spans)
        quote = next(
            (quote for quote in quotes if not any(quote in used or used in quote for used in strengths)), None
        )
        if quote:
            strengths[quote] = item.criterion.strength.format(quote=quote)
    return list(strengths.values())[: min(MAX_POINT_COUNT, assessment.rating - 1)]


def _list_improvements(assessment: Assessment, segmentation: Segmentation) -> list[str]:
    rules = load_defect_rules()
    templates = [(rules[name].improvement, span) for name, span in assessment.defects.items()]
    if assessment.is_disqualified:
        templates = templates[:1]
    else:
        templates += [
            (gap.criterion.improvement, _locate_gap(assessment, gap)) for gap in _select_gaps(assessment)
        ]
    templates = templates or [(_write_polish_advice(assessment), _locate_main_action(assessment))]
    return [
        template.format(
            quote=quote_span(assessment.answer, segmentation, span) if assessment.answer.words else "",
            question=assessment.turn.question.text,
        )
        for template, span in templates[:MAX_POINT_COUNT]
    ]


def _write_polish_advice(assessment: Assessment) -> str:
    """Return a template for an answer that meets every criterion at least in part."""
    if assessment.rating == MAX_RATING or not (gaps := assessment.list_gaps()):
        return FINAL_POLISH
    return f"You cover the essentials. To go further, build on “{{quote}}” by {DIMENSION_ADVICE[gaps[0].criterion.dimension]}."


def _select_gaps(assessment: Assessment) -> list[CriterionScore]:
    replaced_dimensions = _get_replaced_dimensions(assessment)
    gaps = [gap for gap in assessment.list_gaps() if gap.criterion.dimension not in replaced_dimensions]
    return [gap for gap in gaps if not gap.is_met][: max(MAX_RATING - assessment.rating, 1)]


def _get_replaced_dimensions(assessment: Assessment) -> set[Dimension]:
    return {dimension for name in assessment.defects for dimension in load_defect_rules()[name].replaces}


def _list_evidence(assessment: Assessment, criterion: Criterion) -> list[Span]:
    evidence = assessment.answer.evidence
    return [
        span
        for signal in criterion.signals
        for span in (
            _sort_by_density(evidence[signal]) if signal is Signal.CONCRETE_DETAIL else evidence[signal]
        )
    ]


def _sort_by_density(details: Sequence[Span]) -> list[Span]:
    """Put first the details that begin the tightest clusters."""
    clusters = zip(details, details[DETAIL_CLUSTER_SIZE - 1 :], strict=False)
    return [first for first, _ in sorted(clusters, key=lambda pair: pair[1].start - pair[0].start)] or list(
        details
    )


def _locate_gap(assessment: Assessment, gap: CriterionScore) -> Span:
    answer = assessment.answer
    if gap.criterion.dimension in (Dimension.OUTCOME, Dimension.REFLECTION):
        return Span(len(answer.words) - 1, len(answer.words))
    if gap.criterion.dimension is Dimension.REASONING:
        return _locate_main_action(assessment)
    return min(answer.evidence[Signal.VAGUENESS], default=Span(0, 1))


def _locate_main_action(assessment: Assessment) -> Span:
    """Return the middle one of the user's actions, since the first is often background."""
    evidence = assessment.answer.evidence
    actions = evidence[Signal.OWN_ACTION] or evidence[Signal.PLANNED_STEP] or evidence[Signal.TEAM_ACTION]
    return actions[(len(actions) - 1) // 2] if actions else Span(0, 1)
