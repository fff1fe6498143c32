"""Asks about the largest gap in an answer, and rates the reply together with the answer that it completes."""

from dataclasses import replace

from gradlane.analysis.interview.assessment import Assessment, assess_turn
from gradlane.analysis.interview.content import DefectName, Signal, load_defect_rules
from gradlane.analysis.interview.types import Question, Turn
from gradlane.analysis.interview.words import Span, split_words

FOLLOW_UP_LABEL = "Follow-up"
# An interviewer moves on from an answer that is already this good.
MIN_COMPLETE_RATING = 4
# "Waste fell sharply" can complete an answer, although it could not be one.
MIN_REPLY_WORD_COUNT = 3
# The defects that a short reply can have by itself. The others concern a whole answer.
REPLY_DEFECTS = frozenset(
    {
        DefectName.EMPTY,
        DefectName.TOO_SHORT,
        DefectName.MARKER_INSTRUCTION,
        DefectName.GIBBERISH,
        DefectName.NONSENSE,
        DefectName.TEMPLATE,
        DefectName.REFUSAL,
        DefectName.REPETITION,
        DefectName.BUZZWORDS,
        DefectName.HOSTILITY,
    }
)


def create_follow_up(turn: Turn) -> Question | None:
    if turn.question.is_follow_up:
        return None
    text = _select_follow_up_text(assess_turn(turn))
    if text is None:
        return None
    return Question(
        f"follow-up-{turn.question.id}", text, turn.question.type, FOLLOW_UP_LABEL, is_follow_up=True
    )


def assess_follow_up(turn: Turn, parent: Assessment) -> tuple[Assessment, int]:
    """Return the assessment, and the index of the reply's first word in the assessed text."""
    # With the parent's answer as part of the question, a reply that only says it again is a repetition.
    context = replace(turn.question, text=f"{turn.question.text} {parent.turn.answer}")
    reply = assess_turn(Turn(context, turn.answer))
    defects = {name: span for name, span in reply.defects.items() if name in REPLY_DEFECTS}
    if len(reply.answer.words) >= MIN_REPLY_WORD_COUNT and not parent.is_disqualified:
        defects.pop(DefectName.TOO_SHORT, None)
    if not defects and not reply.answer.count_signal(Signal.CONCRETE_DETAIL):
        defects[DefectName.VAGUE] = Span(0, 1)
    if defects:
        return replace(reply, turn=turn, defects=defects), 0
    if parent.is_disqualified or DefectName.HYPOTHETICAL in parent.defects:
        return assess_turn(Turn(parent.turn.question, turn.answer)), 0
    combined_turn = Turn(parent.turn.question, f"{parent.turn.answer}\n{turn.answer}")
    return assess_turn(combined_turn), len(split_words(parent.turn.answer))


def _select_follow_up_text(assessment: Assessment) -> str | None:
    if assessment.rating >= MIN_COMPLETE_RATING:
        return None
    defect_texts = [load_defect_rules()[name].follow_up for name in assessment.defects]
    if assessment.is_disqualified:
        return defect_texts[0]
    gap_texts = [gap.criterion.follow_up for gap in assessment.list_gaps() if not gap.is_met]
    return next(filter(None, defect_texts + gap_texts), None)
