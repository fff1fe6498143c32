"""Checks for attitudes and behaviour that would worry an employer."""

from gradlane.analysis.interview.content import Signal
from gradlane.analysis.interview.defects.context import (
    MIN_HABITUAL_COUNT,
    SUBSTANTIAL_DETAIL_COUNT,
    DefectContext,
)
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.words import Span


def check_hostility(context: DefectContext) -> Span | None:
    has_contribution = context.count_signal(Signal.OWN_ACTION) + context.count_signal(Signal.HABIT) > 0
    is_hostile = context.count_signal(Signal.BLAME) >= MIN_HABITUAL_COUNT and not has_contribution
    return context.get_first_span(Signal.BLAME) if is_hostile else None


def check_blame(context: DefectContext) -> Span | None:
    # One such word in a substantial answer is usually reported speech, as in "he felt stupid".
    is_tolerated = context.detail_count >= SUBSTANTIAL_DETAIL_COUNT and not context.count_signal(
        Signal.CONTEMPT
    )
    tolerated_count = 1 if is_tolerated else 0
    return (
        context.get_first_span(Signal.BLAME) if context.count_signal(Signal.BLAME) > tolerated_count else None
    )


def check_misconduct(context: DefectContext) -> Span | None:
    is_unexplained = (
        context.count_signal(Signal.MISCONDUCT) and context.detail_count < SUBSTANTIAL_DETAIL_COUNT
    )
    return context.get_first_span(Signal.MISCONDUCT) if is_unexplained else None


def check_self_interest(context: DefectContext) -> Span | None:
    is_about_perks = (
        context.count_signal(Signal.SELF_INTEREST) and context.detail_count < SUBSTANTIAL_DETAIL_COUNT
    )
    if context.question.type is QuestionType.MOTIVATIONAL and is_about_perks:
        return context.get_first_span(Signal.SELF_INTEREST)
    return None
