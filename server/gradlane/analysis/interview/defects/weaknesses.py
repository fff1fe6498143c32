"""Checks for a real attempt that misses the question, lacks a part or is hard to follow."""

from gradlane.analysis.interview.content import Signal
from gradlane.analysis.interview.defects.context import (
    MIN_DETAIL_COUNT,
    MIN_HABITUAL_COUNT,
    OPENING,
    DefectContext,
)
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.words import Span

# In a short answer, a few generic words would swing the share.
MIN_CONCRETE_SHARE = 0.23
MIN_PADDED_WORD_COUNT = 50
MAX_FILLER_DENSITY = 0.08
MAX_DIGRESSION_DENSITY = 0.028


def check_off_topic(context: DefectContext) -> Span | None:
    return OPENING if context.relevance.is_off_topic else None


def check_weak_relevance(context: DefectContext) -> Span | None:
    return OPENING if context.relevance.is_doubtful else None


def check_hypothetical(context: DefectContext) -> Span | None:
    general_count = context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.HABIT)
    is_general = general_count >= 2 and general_count > 2 * context.count_signal(Signal.OWN_ACTION)
    if context.expects_story and (is_general or not context.count_signal(Signal.PAST_EVENT)):
        return context.get_first_span(Signal.PLANNED_STEP, Signal.HABIT)
    return None


def check_vagueness(context: DefectContext) -> Span | None:
    stock_phrase_count = context.count_signal(Signal.VAGUENESS) + context.count_signal(Signal.BUZZWORD)
    step_count = context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.OWN_ACTION)
    # Each stock phrase has to be outweighed by a detail or a step.
    lacks_substance = context.detail_count + step_count < MIN_DETAIL_COUNT + stock_phrase_count
    is_padded = (
        len(context.answer.words) >= MIN_PADDED_WORD_COUNT
        and context.answer.concrete_share < MIN_CONCRETE_SHARE
    )
    return context.get_first_span(Signal.VAGUENESS, Signal.BUZZWORD) if lacks_substance or is_padded else None


def check_action(context: DefectContext) -> Span | None:
    has_action = context.count_signal(Signal.OWN_ACTION) + context.count_signal(Signal.TEAM_ACTION) > 0
    return (
        OPENING
        if context.expects_story
        and not has_action
        and not (check_hypothetical(context) or check_vagueness(context))
        else None
    )


def check_plan(context: DefectContext) -> Span | None:
    """A scenario needs steps: planned, told in the present tense, or taken on a similar occasion."""
    has_steps = (
        context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.HABIT) > 0
        or context.count_signal(Signal.OWN_ACTION) >= MIN_HABITUAL_COUNT
    )
    is_scenario = context.question.type is QuestionType.SITUATIONAL
    return OPENING if is_scenario and not has_steps and not check_vagueness(context) else None


def check_rambling(context: DefectContext) -> Span | None:
    is_dense = context.answer.calculate_density(Signal.DIGRESSION) >= MAX_DIGRESSION_DENSITY
    is_rambling = is_dense and context.count_signal(Signal.DIGRESSION) >= MIN_HABITUAL_COUNT
    return context.get_first_span(Signal.DIGRESSION) if is_rambling else None


def check_team_only(context: DefectContext) -> Span | None:
    team_count = context.count_signal(Signal.TEAM_ACTION)
    is_team_only = team_count >= 1 and team_count > 3 * context.count_signal(Signal.OWN_ACTION)
    return context.get_first_span(Signal.TEAM_ACTION) if context.expects_story and is_team_only else None


def check_result(context: DefectContext) -> Span | None:
    is_unfinished = context.count_signal(Signal.OWN_ACTION) and not context.count_signal(Signal.OUTCOME)
    return context.answer.last_span if context.expects_story and is_unfinished else None


def check_fillers(context: DefectContext) -> Span | None:
    is_dense = context.answer.calculate_density(Signal.FILLER) >= MAX_FILLER_DENSITY
    return (
        context.get_first_span(Signal.FILLER)
        if is_dense and context.count_signal(Signal.FILLER) >= MIN_HABITUAL_COUNT
        else None
    )
