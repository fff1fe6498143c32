"""Estimates whether an answer addresses its question, from its subject matter and its form."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from gradlane.analysis.interview.classification import find_asked_topics, find_subject_words
from gradlane.analysis.interview.content import Signal, Topic, load_fields, load_rubrics, load_topics
from gradlane.analysis.interview.predicates import Subject, Tense
from gradlane.analysis.interview.signals import ParsedAnswer, is_generic_word
from gradlane.analysis.interview.subjects import compare_subjects
from gradlane.analysis.interview.topics import score_answer_topics
from gradlane.analysis.interview.types import Question, QuestionType

# Fit is the evidence that an answer is on the question's subject, measured in topic cues.
SHARED_WORD_FIT = 1.0
SHARED_GENERIC_WORD_FIT = 0.4
# Limited, so that echoing the question does not make an answer relevant.
MAX_SHARED_WORD_FIT = 2.0
SECONDARY_TOPIC_WEIGHT = 0.4
RELATED_TOPIC_WEIGHT = 0.25
# With this fit an answer is on the subject, whatever its form.
FULL_FIT = 3.5
# Another topic is the answer's real subject when its score is this far above the fit.
RIVAL_MARGIN = 1.5
# For answers that are not stories, and for calling an answer off topic instead of doubtful.
WIDE_RIVAL_MARGIN = 2.3
# With this fit to the subject that a question names, an answer may say as much as it likes of others.
SAFE_SUBJECT_FIT = 2.5
# Good plans often have one or two cues of another scenario.
MIN_OTHER_SCENARIO_CUE_COUNT = 3
# No more than one hint.
NEGLIGIBLE_FIT = 0.3
MIN_CENTRAL_PERSON_COUNT = 3
CENTRAL_PERSON_FIT = 0.4
# An answer with less detail than this has no subject to compare. It is vague instead.
MIN_DETAIL_COUNT = 7
WEAKNESS_TOPIC_ID = "weakness"
# Any first-person answer uses the cues of these topics.
UNIVERSAL_TOPIC_IDS = frozenset({"self_description", WEAKNESS_TOPIC_ID})
OTHER_PEOPLE_WORDS = frozenset({"we", "us", "our", "he", "him", "his", "she", "her", "they", "them", "their"})
# An answer in an unexpected form is off topic below one of these, depending on how unexpected the form is.
WEAK_FIT = 1.0
MODERATE_FIT = 2.0
STORY_OPENING_WORDS = frozenset({"i", "we", "when", "while", "last", "in", "during", "at", "on", "as", "our"})
MOTIVE_SIGNALS = (Signal.ASPIRATION, Signal.ENTHUSIASM, Signal.SELF_INTEREST)
MIN_RELEVANT_SCORE = 0.6


@dataclass(frozen=True)
class Relevance:
    # From 0 to 1.
    score: float
    is_off_topic: bool = False
    is_doubtful: bool = False


OFF_TOPIC = Relevance(0.0, is_off_topic=True)
DOUBTFUL = Relevance(0.3, is_doubtful=True)


def assess_relevance(question: Question, answer: ParsedAnswer) -> Relevance:
    rubric = load_rubrics()[question.type]
    topic_ids = find_asked_topics(question.text)
    is_about_weakness = question.type is QuestionType.STRENGTHS and WEAKNESS_TOPIC_ID in topic_ids
    if rubric.topic and not is_about_weakness:
        topic_ids.insert(0, rubric.topic)
    scores = score_answer_topics(answer.words)
    word_fit = _calculate_word_fit(question, answer)
    fit = _calculate_topic_fit(question.type, topic_ids, scores) + word_fit
    relevant = Relevance(MIN_RELEVANT_SCORE + (1 - MIN_RELEVANT_SCORE) * min(fit / FULL_FIT, 1))
    has_subject = answer.count_signal(Signal.CONCRETE_DETAIL) >= MIN_DETAIL_COUNT or _is_pitch(answer)
    if not has_subject:
        return relevant
    if fit < FULL_FIT and _has_other_form(question.type, answer, fit):
        return OFF_TOPIC
    if _has_other_subject(question, answer, word_fit, fit):
        return DOUBTFUL
    return _find_topic_mismatch(question.type, answer, topic_ids, scores, fit) or relevant


def _has_other_subject(question: Question, answer: ParsedAnswer, word_fit: float, fit: float) -> bool:
    """Tell whether the answer omits the sector, scenario or issue of the question, or favours another."""
    comparisons = list(compare_subjects(question, answer.words))
    for group, is_asked, asked_cue_count, rival_cue_count in comparisons:
        subject_fit = asked_cue_count + word_fit
        is_missing = group.is_required and subject_fit < WEAK_FIT
        has_rival = rival_cue_count >= subject_fit + group.rival_margins[question.type]
        if is_asked and subject_fit < SAFE_SUBJECT_FIT and (is_missing or has_rival):
            return True
    # No list has every scenario, but a plan for an unlisted one still refers to something in the question.
    return (
        question.type is QuestionType.SITUATIONAL
        and fit + sum(item.asked_cue_count for item in comparisons) < WEAK_FIT
        and max(item.rival_cue_count for item in comparisons) >= MIN_OTHER_SCENARIO_CUE_COUNT
    )


def _find_topic_mismatch(
    question_type: QuestionType,
    answer: ParsedAnswer,
    topic_ids: Sequence[str],
    scores: Mapping[str, float],
    fit: float,
) -> Relevance | None:
    rubric = load_rubrics()[question_type]
    expects_story = question_type is QuestionType.COMPETENCY
    main_topic = _get_main_topic(question_type, topic_ids)
    if main_topic is None:
        return None
    if expects_story and main_topic.related_ids:
        fit += RELATED_TOPIC_WEIGHT * max(scores[topic_id] for topic_id in main_topic.related_ids)
        topic_ids = [*topic_ids, *main_topic.related_ids]
    if fit >= rubric.safe_topic_fit:
        return None

    people_count = sum(word.text in OTHER_PEOPLE_WORDS for word in answer.words)
    # Topics about people blur into each other, so any story with another person at its centre may fit.
    has_central_person = expects_story and people_count >= MIN_CENTRAL_PERSON_COUNT
    if main_topic.needs_people and has_central_person:
        fit += CENTRAL_PERSON_FIT
    rival_lead = _score_rival(question_type, topic_ids, scores) - fit
    has_no_link = fit < NEGLIGIBLE_FIT and not (main_topic.needs_people and people_count)
    if has_no_link and rival_lead >= WIDE_RIVAL_MARGIN:
        return OFF_TOPIC
    # Answers of the other types draw their examples from any topic, so they need the wider margin.
    has_rival = rival_lead >= (RIVAL_MARGIN if expects_story else WIDE_RIVAL_MARGIN)
    is_doubtful = has_rival or fit < rubric.min_topic_fit or (main_topic.needs_people and not people_count)
    return DOUBTFUL if is_doubtful else None


def _get_main_topic(question_type: QuestionType, topic_ids: Sequence[str]) -> Topic | None:
    """Return the topic that an answer has to touch, or None if the question does not reveal one."""
    match question_type:
        case QuestionType.TECHNICAL:
            topics = load_fields()
        case QuestionType.SITUATIONAL:
            # A topic's cues are the words of a story. A plan is compared with the scenarios instead.
            return None
        case _:
            topics = load_topics()
    topic = next((topics[topic_id] for topic_id in topic_ids if topic_id in topics), None)
    return None if topic is None or topic.is_open else topic


def _score_rival(question_type: QuestionType, topic_ids: Sequence[str], scores: Mapping[str, float]) -> float:
    rival_ids = scores.keys() - topic_ids - UNIVERSAL_TOPIC_IDS
    # A story can be set in any field.
    if question_type is QuestionType.COMPETENCY:
        rival_ids -= load_fields().keys()
    return max(scores[topic_id] for topic_id in rival_ids)


def _calculate_topic_fit(
    question_type: QuestionType, topic_ids: Sequence[str], scores: Mapping[str, float]
) -> float:
    topic_scores = [scores[topic_id] for topic_id in topic_ids]
    # Only a competency question has one main topic. "A time your team disagreed" needs the disagreement.
    if question_type is not QuestionType.COMPETENCY:
        topic_scores.sort(reverse=True)
    return sum(topic_scores[:1]) + SECONDARY_TOPIC_WEIGHT * max(topic_scores[1:], default=0)


def _calculate_word_fit(question: Question, answer: ParsedAnswer) -> float:
    answer_stems = {word.stem for word in answer.words}
    fits = {
        word.stem: SHARED_GENERIC_WORD_FIT if is_generic_word(word) else SHARED_WORD_FIT
        for word in find_subject_words(question.text)
        if word.stem in answer_stems
    }
    return min(sum(fits.values()), MAX_SHARED_WORD_FIT)


def _has_other_form(question_type: QuestionType, answer: ParsedAnswer, fit: float) -> bool:
    """Tell whether the answer is a story, a plan, a pitch or an essay where another of these is expected."""
    count = answer.count_signal
    past_action_count = sum(
        item.is_action and item.tense is Tense.PAST and item.subject is not Subject.OTHER
        for item in answer.predicates
    )
    is_past = 2 * count(Signal.PAST_EVENT) > len(answer.predicates)
    is_story = is_past and past_action_count >= 2
    is_plan = count(Signal.PLANNED_STEP) >= 2 and count(Signal.PLANNED_STEP) > count(Signal.OWN_ACTION)
    is_pitch = _is_pitch(answer)
    is_essay = sum(word.text in {"i", "my", "me", "we", "our"} for word in answer.words) <= 1
    match question_type:
        case QuestionType.COMPETENCY:
            return is_pitch or (not is_past and (is_essay or is_plan) and fit < WEAK_FIT)
        case QuestionType.SITUATIONAL:
            lacks_plan = is_essay or (past_action_count > 0 and not count(Signal.PLANNED_STEP))
            return not is_plan and (is_pitch or is_story or (lacks_plan and fit < MODERATE_FIT))
        case QuestionType.MOTIVATIONAL:
            has_link = _addresses_employer(answer) and (fit >= MODERATE_FIT or past_action_count > 0)
            has_motive = has_link or any(map(count, MOTIVE_SIGNALS))
            return not has_motive and (is_story or is_plan or is_essay)
        case QuestionType.STRENGTHS:
            is_bare_story = is_story and _opens_with_story(answer)
            is_impersonal = ((is_plan or is_essay) and fit < MODERATE_FIT) or (
                is_bare_story and fit < WEAK_FIT
            )
            return not count(Signal.ENTHUSIASM) and (is_pitch or is_impersonal)
        case QuestionType.COMMERCIAL_AWARENESS:
            return is_story or is_pitch
        case QuestionType.TECHNICAL:
            return is_pitch or (is_past and fit < MODERATE_FIT)


def _opens_with_story(answer: ParsedAnswer) -> bool:
    """Tell whether the story starts at once, with no direct answer such as "Staying calm" before it."""
    return answer.words[0].text in STORY_OPENING_WORDS and answer.predicates[0].tense is Tense.PAST


def _is_pitch(answer: ParsedAnswer) -> bool:
    """Tell whether the answer addresses the employer about the user's wish to join them."""
    has_wish = answer.count_signal(Signal.ASPIRATION) + answer.count_signal(Signal.RESEARCH) > 0
    return has_wish and _addresses_employer(answer)


def _addresses_employer(answer: ParsedAnswer) -> bool:
    return any(word.text in ("your", "yours") for word in answer.words)
