"""Rewrites an answer from the user's own sentences, with bracketed prompts for the missing facts."""

from collections.abc import Mapping, Sequence

from gradlane.analysis.interview.assessment import MAX_RATING, Assessment
from gradlane.analysis.interview.content import DefectName, Position, Signal, load_grammar
from gradlane.analysis.interview.corrections import find_word_corrections
from gradlane.analysis.interview.sentences import Segmentation
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import QuestionType
from gradlane.analysis.interview.wording import render_sentence
from gradlane.analysis.interview.words import Span

# A sentence with fewer details than this for each stock phrase adds nothing to the answer.
MIN_DETAILS_PER_STOCK_PHRASE = 2
# With less of the answer left than this, an outline is easier to build on than the fragments.
MIN_KEPT_SHARE = 0.2
# How much of a general approach is kept to introduce a real occasion.
MAX_APPROACH_SENTENCE_COUNT = 2
RELEVANCE_PROMPT = "[One sentence that links what follows to the question.]"
ACTION_SIGNALS = (Signal.OWN_ACTION, Signal.TEAM_ACTION, Signal.PLANNED_STEP)
# A sentence with the signal is left out when the answer has the defect.
REMOVED_SIGNALS = {
    DefectName.BLAME: Signal.BLAME,
    DefectName.SELF_INTEREST: Signal.SELF_INTEREST,
}


def rewrite_answer(assessment: Assessment, segmentation: Segmentation) -> str:
    rubric = assessment.rubric
    if assessment.is_disqualified or _needs_retelling(assessment, segmentation):
        return rubric.outline
    replacements = _find_replacements(assessment)
    sentences = {
        span: text
        for span in segmentation.sentences
        if _is_worth_keeping(assessment, span)
        and (text := render_sentence(assessment.answer, segmentation, span, replacements))
    }
    if sum(span.end - span.start for span in sentences) < MIN_KEPT_SHARE * len(assessment.answer.words):
        return rubric.outline
    if _lacks_occasion(assessment):
        approach = " ".join(list(sentences.values())[:MAX_APPROACH_SENTENCE_COUNT])
        return f"{approach} For example, {rubric.outline[0].lower()}{rubric.outline[1:]}"
    if DefectName.WEAK_RELEVANCE in assessment.defects:
        return " ".join([RELEVANCE_PROMPT, *sentences.values()])
    texts = _insert_prompts(assessment, sentences)
    if segmentation.sentences[0] not in sentences:
        texts.insert(0, rubric.opening)
    return " ".join(texts)


def _needs_retelling(assessment: Assessment, segmentation: Segmentation) -> bool:
    """Tell whether the fault is in the conduct described, which deleting one sentence cannot repair."""
    blaming_sentence_count = sum(
        assessment.answer.count_in_span(span, Signal.BLAME) > 0 for span in segmentation.sentences
    )
    is_blaming = DefectName.BLAME in assessment.defects and blaming_sentence_count > 1
    return is_blaming or DefectName.MISCONDUCT in assessment.defects


def _lacks_occasion(assessment: Assessment) -> bool:
    is_bare_claim = (
        DefectName.VAGUE in assessment.defects and assessment.answer.count_signal(Signal.PAST_EVENT) < 2
    )
    is_general = is_bare_claim or DefectName.HYPOTHETICAL in assessment.defects
    return is_general and assessment.turn.question.type is QuestionType.COMPETENCY


def _is_worth_keeping(assessment: Assessment, sentence: Span) -> bool:
    answer, defects = assessment.answer, assessment.defects
    if answer.count_in_span(
        sentence, *(signal for name, signal in REMOVED_SIGNALS.items() if name in defects)
    ):
        return False
    stock_phrase_count = answer.count_in_span(sentence, Signal.VAGUENESS, Signal.BUZZWORD)
    detail_count = answer.count_in_span(sentence, Signal.CONCRETE_DETAIL)
    if DefectName.VAGUE in defects and not _lacks_occasion(assessment):
        return detail_count > MIN_DETAILS_PER_STOCK_PHRASE * stock_phrase_count
    if DefectName.RAMBLING in defects and answer.count_in_span(sentence, Signal.DIGRESSION):
        return answer.count_in_span(sentence, *ACTION_SIGNALS, Signal.OUTCOME, Signal.REASON) > 1
    if not defects or answer.count_in_span(sentence, *ACTION_SIGNALS):
        return True
    if DefectName.RAMBLING in defects:
        return sentence.start == 0 or answer.count_in_span(sentence, Signal.OUTCOME, Signal.REASON) > 0
    return sentence.start == 0 or detail_count >= MIN_DETAILS_PER_STOCK_PHRASE * stock_phrase_count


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
    replacements = {
        index: "" for span in fillers if not _is_comparison(answer, span) for index in range(*span)
    }
    is_story = assessment.turn.question.type is QuestionType.COMPETENCY and not _lacks_occasion(assessment)
    return find_word_corrections(answer, is_story=is_story) | replacements


def _is_comparison(answer: ParsedAnswer, filler: Span) -> bool:
    """Tell "it is like a hinge", which needs its "like", from "over like a weekend"."""
    texts = [word.text for word in answer.words[max(filler.start - 1, 0) : filler.end + 1]]
    return (
        texts[1:] in (["like", "a"], ["like", "an"], ["like", "oh"])
        and texts[0] not in load_grammar().prepositions
    )


def _insert_prompts(assessment: Assessment, sentences: Mapping[Span, str]) -> list[str]:
    # One prompt for each point that the rating is short of, so a good answer stays recognisable.
    prompts = [gap.criterion.prompt for gap in assessment.list_gaps() if gap.is_missing][
        : MAX_RATING - assessment.rating
    ]
    indexes = _locate_positions(assessment.answer, list(sentences))
    # Prompts that share a position keep the order of the rubric.
    criteria = [criterion for criterion in assessment.rubric.criteria if criterion.prompt in prompts]
    criteria.sort(
        key=lambda criterion: (indexes[criterion.position], list(Position).index(criterion.position))
    )
    texts = list(sentences.values())
    for criterion in reversed(criteria):
        texts.insert(indexes[criterion.position], criterion.prompt)
    return texts


def _locate_positions(answer: ParsedAnswer, sentences: Sequence[Span]) -> dict[Position, int]:
    """Map each position to the index of the sentence that its prompts go before."""

    def find_indexes(*signals: Signal) -> list[int]:
        return [index for index, span in enumerate(sentences) if answer.count_in_span(span, *signals)]

    end = len(sentences)
    reflection_index = min((index for index in find_indexes(Signal.REFLECTION) if index), default=end)
    action_indexes = [index for index in find_indexes(*ACTION_SIGNALS) if index < reflection_index]
    step_indexes = sorted(set(action_indexes) - set(find_indexes(Signal.OUTCOME))) or action_indexes
    return {
        Position.AFTER_OPENING: 1,
        Position.AFTER_FIRST_ACTION: min(find_indexes(*ACTION_SIGNALS), default=0) + 1,
        Position.AFTER_ACTIONS: max(step_indexes, default=reflection_index - 1) + 1,
        Position.BEFORE_REFLECTION: reflection_index,
        Position.END: end,
    }
