"""Estimates whether an answer addresses its question, from its subject matter and its form."""

from dataclasses import dataclass
from functools import cache

from gradlane.analysis.interview.classification import load_question_type_rules
from gradlane.analysis.interview.content import Signal, load_rubrics, load_topics
from gradlane.analysis.interview.predicates import Subject
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.topics import find_question_topics, score_answer_topics
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import is_content_word, split_words, stem_phrases

# Fit is measured in topic cues. A word shared with the question is worth a little less than a cue,
# and only a few count, so that echoing the question does not make an answer relevant.
SHARED_WORD_FIT = 0.7
MAX_SHARED_WORD_COUNT = 3
# With this fit an answer is on the subject, whatever its form.
FULL_FIT = 3.0
# Another topic needs this score, and this multiple of the fit, to be the answer's real subject.
MIN_RIVAL_SCORE = 2.5
RIVAL_FIT_RATIO = 3.5
# An answer with less detail than this has no subject to compare. It is vague instead.
MIN_DETAIL_COUNT = 6
# Any first-person answer uses the cues of these topics.
UNIVERSAL_TOPIC_IDS = frozenset({"self_description", "weakness"})
OTHER_PEOPLE_WORDS = frozenset({"we", "us", "our", "he", "him", "his", "she", "her", "they", "them", "their"})


@dataclass(frozen=True)
class Relevance:
    # From 0 to 1.
    score: float
    is_off_topic: bool = False
    is_doubtful: bool = False


def assess_relevance(question: Question, answer: ParsedAnswer) -> Relevance:
    rubric = load_rubrics()[question.type]
    question_words = split_words(question.text)
    topic_ids = {*find_question_topics(question_words), *filter(None, [rubric.topic])}
    scores = score_answer_topics(answer.words)
    subject_stems = {word.stem for word in question_words if is_content_word(word.text)} - _get_frame_stems()
    shared_word_count = len(subject_stems.intersection(word.stem for word in answer.words))
    fit = max((scores.get(topic_id, 0.0) for topic_id in topic_ids), default=0.0)
    fit += SHARED_WORD_FIT * min(shared_word_count, MAX_SHARED_WORD_COUNT)
    if fit >= FULL_FIT:
        return Relevance(1.0)
    if _has_other_form(question.type, answer):
        return Relevance(0.0, is_off_topic=True)

    topics = [load_topics()[topic_id] for topic_id in topic_ids]
    is_subject_known = any(not topic.is_open for topic in topics)
    if is_subject_known and answer.count_signal(Signal.CONCRETE_DETAIL) >= MIN_DETAIL_COUNT:
        rival_ids = scores.keys() - topic_ids - UNIVERSAL_TOPIC_IDS
        rival_score = max((scores[topic_id] for topic_id in rival_ids), default=0.0)
        has_rival = rival_score >= max(MIN_RIVAL_SCORE, RIVAL_FIT_RATIO * fit)
        lacks_people = all(topic.needs_people for topic in topics) and not _has_other_people(answer)
        if fit < rubric.min_topic_fit and has_rival:
            return Relevance(0.0, is_off_topic=True)
        if fit < rubric.min_topic_fit or has_rival or (lacks_people and not shared_word_count):
            return Relevance(0.3, is_doubtful=True)
    return Relevance(0.6 + 0.4 * fit / FULL_FIT)


def _has_other_form(question_type: QuestionType, answer: ParsedAnswer) -> bool:
    """Tell whether the answer is a story, a plan, a pitch or an essay where another of these is expected."""
    count = answer.count_signal
    is_story = count(Signal.OWN_ACTION) + count(Signal.TEAM_ACTION) >= 2 and count(Signal.PAST_EVENT) >= 4
    is_plan = count(Signal.PLANNED_STEP) >= 2
    pitch_count = count(Signal.ASPIRATION) + count(Signal.RESEARCH) + count(Signal.EMPLOYER_LINK)
    is_pitch = pitch_count >= 2 and any(word.text == "your" for word in answer.words)
    is_essay = count(Signal.CONCRETE_DETAIL) >= 2 * MIN_DETAIL_COUNT and all(
        predicate.subject is Subject.OTHER or not predicate.is_action for predicate in answer.predicates
    )
    match question_type:
        case QuestionType.COMPETENCY:
            return not is_story and (is_pitch or (is_essay and count(Signal.PAST_EVENT) < 2))
        case QuestionType.SITUATIONAL:
            return not is_plan and (is_pitch or is_story)
        case QuestionType.MOTIVATIONAL:
            has_motive = pitch_count + count(Signal.ENTHUSIASM) + count(Signal.SELF_INTEREST) > 0
            return not has_motive and (is_story or is_plan or is_essay)
        case QuestionType.STRENGTHS:
            has_preference = count(Signal.ENTHUSIASM) + count(Signal.HABIT) > 0
            return not has_preference and not is_story and (is_pitch or is_plan or is_essay)
        case QuestionType.COMMERCIAL_AWARENESS:
            return is_story
        case QuestionType.TECHNICAL:
            return is_pitch and count(Signal.ASPIRATION) + count(Signal.RESEARCH) > 0


def _has_other_people(answer: ParsedAnswer) -> bool:
    return any(word.text in OTHER_PEOPLE_WORDS for word in answer.words)


@cache
def _get_frame_stems() -> frozenset[str]:
    return stem_phrases(load_question_type_rules().frame_words)
