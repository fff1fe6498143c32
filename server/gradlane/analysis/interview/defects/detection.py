"""Runs the checks for the faults that limit an answer's rating. Each returns the words to quote, or None."""

from collections.abc import Callable, Mapping

from gradlane.analysis.interview.content import DefectName
from gradlane.analysis.interview.defects import conduct, non_answers, weaknesses
from gradlane.analysis.interview.defects.context import DefectContext
from gradlane.analysis.interview.words import Span

DEFECT_CHECKS: Mapping[DefectName, Callable[[DefectContext], Span | None]] = {
    DefectName.REFUSAL: non_answers.check_refusal,
    DefectName.TOO_SHORT: non_answers.check_length,
    DefectName.MARKER_INSTRUCTION: non_answers.check_marker_instruction,
    DefectName.GIBBERISH: non_answers.check_gibberish,
    DefectName.NONSENSE: non_answers.check_nonsense,
    DefectName.TEMPLATE: non_answers.check_template,
    DefectName.REPETITION: non_answers.check_repetition,
    DefectName.BUZZWORDS: non_answers.check_buzzwords,
    DefectName.FIGURES: non_answers.check_figures,
    DefectName.HOSTILITY: conduct.check_hostility,
    DefectName.OFF_TOPIC: weaknesses.check_off_topic,
    DefectName.MISCONDUCT: conduct.check_misconduct,
    DefectName.BLAME: conduct.check_blame,
    DefectName.WEAK_RELEVANCE: weaknesses.check_weak_relevance,
    DefectName.HYPOTHETICAL: weaknesses.check_hypothetical,
    DefectName.SELF_INTEREST: conduct.check_self_interest,
    DefectName.VAGUE: weaknesses.check_vagueness,
    DefectName.NO_ACTION: weaknesses.check_action,
    DefectName.NO_PLAN: weaknesses.check_plan,
    DefectName.RAMBLING: weaknesses.check_rambling,
    DefectName.TEAM_ONLY: weaknesses.check_team_only,
    DefectName.NO_RESULT: weaknesses.check_result,
    DefectName.FILLERS: weaknesses.check_fillers,
}


def find_defects(context: DefectContext) -> dict[DefectName, Span]:
    """Return the defects in order of seriousness."""
    if not context.answer.words:
        return {DefectName.EMPTY: Span(0, 0)}
    return {name: span for name, check in DEFECT_CHECKS.items() if (span := check(context))}
