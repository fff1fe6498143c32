"""Compares the form of an answer (a story, a plan, a pitch or an essay) with what its question expects."""

from gradlane.analysis.interview.content import Signal
from gradlane.analysis.interview.predicates import Subject, Tense
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.subjects import FULL_EVIDENCE, MODERATE_EVIDENCE
from gradlane.analysis.interview.types import QuestionType

FIRST_PERSON_WORDS = frozenset({"i", "my", "me", "we", "our"})
STORY_OPENING_WORDS = frozenset(
    {"i", "we", "when", "while", "last", "in", "during", "at", "on", "as", "our", "my", "there"}
)
MIN_PERSONAL_ACTION_COUNT = 3
# A view on the news has an "I think" or two, among clauses about other things.
MAX_ESSAY_FIRST_PERSON_SHARE = 0.035
MOTIVE_SIGNALS = (Signal.ASPIRATION, Signal.ENTHUSIASM, Signal.SELF_INTEREST)


def has_other_form(question_type: QuestionType, answer: ParsedAnswer, evidence: float) -> bool:
    """`evidence` is for the question's subject. The less expected the form, the more of it is needed."""
    count = answer.count_signal
    past_action_count = sum(
        item.is_action and item.tense is Tense.PAST and item.subject is not Subject.OTHER
        for item in answer.predicates
    )
    is_past = 2 * count(Signal.PAST_EVENT) > len(answer.predicates)
    is_story = is_past and past_action_count >= 2
    is_bare_story = is_story and _opens_with_story(answer)
    is_plan = count(Signal.PLANNED_STEP) >= 2 and count(Signal.PLANNED_STEP) > count(Signal.OWN_ACTION)
    first_person_count = sum(word.text in FIRST_PERSON_WORDS for word in answer.words)
    is_essay = first_person_count <= max(1, MAX_ESSAY_FIRST_PERSON_SHARE * len(answer.words))
    match question_type:
        case QuestionType.COMPETENCY:
            is_general = not is_past and (is_essay or is_plan)
            return (is_pitch(answer) and evidence < FULL_EVIDENCE) or (
                is_general and evidence < MODERATE_EVIDENCE
            )
        case QuestionType.SITUATIONAL:
            lacks_plan = is_essay or (past_action_count > 0 and not count(Signal.PLANNED_STEP))
            is_other = (is_story and evidence < FULL_EVIDENCE) or (
                lacks_plan and evidence < MODERATE_EVIDENCE
            )
            return not is_plan and (is_pitch(answer) or is_other)
        case QuestionType.MOTIVATIONAL:
            has_motive = any(map(count, MOTIVE_SIGNALS)) or (_addresses_employer(answer) and is_past)
            return not has_motive and (is_bare_story or is_plan or is_essay) and evidence < MODERATE_EVIDENCE
        case QuestionType.STRENGTHS:
            if is_pitch(answer) or (is_essay and not count(Signal.ENTHUSIASM)):
                return evidence < FULL_EVIDENCE
            is_impersonal = is_bare_story or (is_plan and not count(Signal.OWN_ACTION))
            return is_impersonal and not count(Signal.ENTHUSIASM) and evidence < MODERATE_EVIDENCE
        case QuestionType.COMMERCIAL_AWARENESS:
            is_personal = is_bare_story or count(Signal.OWN_ACTION) >= MIN_PERSONAL_ACTION_COUNT
            is_application = is_pitch(answer) and count(Signal.ASPIRATION) > 0
            is_anecdote = past_action_count > 0 and not count(Signal.RESEARCH) + count(Signal.OPINION)
            return ((is_personal or is_application) and evidence < FULL_EVIDENCE) or (
                is_anecdote and evidence < MODERATE_EVIDENCE
            )
        case QuestionType.TECHNICAL:
            is_personal = is_past and past_action_count > 0
            return (is_pitch(answer) and evidence < FULL_EVIDENCE) or (
                is_personal and evidence < MODERATE_EVIDENCE
            )


def is_pitch(answer: ParsedAnswer) -> bool:
    """Tell whether the answer addresses the employer about the user's wish to join them."""
    has_wish = answer.count_signal(Signal.ASPIRATION) + answer.count_signal(Signal.RESEARCH) > 0
    return has_wish and _addresses_employer(answer)


def _opens_with_story(answer: ParsedAnswer) -> bool:
    """Tell whether the story starts at once, with no direct answer such as "Staying calm" before it."""
    return answer.words[0].text in STORY_OPENING_WORDS and answer.predicates[0].tense is Tense.PAST


def _addresses_employer(answer: ParsedAnswer) -> bool:
    return any(word.text in ("your", "yours") for word in answer.words)
