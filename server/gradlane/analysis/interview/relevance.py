"""Decides whether an answer addresses its question: it needs the right form, and evidence of the subject."""

from collections.abc import Iterable, Mapping, Sequence, Set
from dataclasses import dataclass
from itertools import chain
from typing import NamedTuple

from gradlane.analysis.interview.classification import find_subject_words, split_asking_words
from gradlane.analysis.interview.content import (
    EvidenceRule,
    Signal,
    SubjectGroup,
    load_rubrics,
    load_subject_group,
    load_subjects,
)
from gradlane.analysis.interview.forms import has_other_form, is_pitch
from gradlane.analysis.interview.signals import ParsedAnswer, is_generic_word
from gradlane.analysis.interview.subjects import (
    FULL_EVIDENCE,
    MODERATE_EVIDENCE,
    WEAK_EVIDENCE,
    find_associated_subjects,
    find_named_subjects,
    score_subjects,
)
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import Word, split_words

# Evidence is measured in cues of the subject.
SHARED_WORD_EVIDENCE = 1.0
SHARED_GENERIC_WORD_EVIDENCE = 0.4
# Limited, so that echoing the question does not make an answer relevant.
MAX_SHARED_WORD_EVIDENCE = 2.0
RELATED_SUBJECT_WEIGHT = 0.3
# Less is known about a subject that is in no list, so its check is more lenient.
UNLISTED_MIN_EVIDENCE = 0.75
UNLISTED_EXTRA_MARGIN = 2.0
# An answer that lacks this much of the required evidence is off topic instead of doubtful.
OFF_TOPIC_SHORTFALL = 0.85
PERSONAL_TYPES = (QuestionType.COMPETENCY, QuestionType.STRENGTHS)
# An answer with less detail than this has no subject to compare. It is vague instead.
MIN_DETAIL_COUNT = 7
OTHER_PEOPLE_WORDS = frozenset({"we", "us", "our", "he", "him", "his", "she", "her", "they", "them", "their"})
MIN_RELEVANT_SCORE = 0.6


@dataclass(frozen=True)
class Relevance:
    # From 0 to 1.
    score: float
    is_off_topic: bool = False
    is_doubtful: bool = False


OFF_TOPIC = Relevance(0.0, is_off_topic=True)
DOUBTFUL = Relevance(0.3, is_doubtful=True)


class SubjectMatch(NamedTuple):
    evidence: float
    required_evidence: float


def assess_relevance(question: Question, answer: ParsedAnswer) -> Relevance:
    scores = score_subjects(answer.words)
    matches = _match_subjects(question, answer, scores)
    evidence = max(match.evidence for match in matches)
    if answer.count_signal(Signal.CONCRETE_DETAIL) >= MIN_DETAIL_COUNT or is_pitch(answer):
        if has_other_form(question.type, answer, evidence):
            return OFF_TOPIC
        shortfall = max(match.required_evidence - match.evidence for match in matches)
        if shortfall > 0:
            is_clear = shortfall >= OFF_TOPIC_SHORTFALL and evidence < MODERATE_EVIDENCE
            return OFF_TOPIC if is_clear else DOUBTFUL
        if question.type is QuestionType.COMPETENCY and not _shows_any_experience(scores, evidence):
            return DOUBTFUL
    return Relevance(MIN_RELEVANT_SCORE + (1 - MIN_RELEVANT_SCORE) * min(evidence / FULL_EVIDENCE, 1))


def _match_subjects(
    question: Question, answer: ParsedAnswer, scores: Mapping[str, float]
) -> list[SubjectMatch]:
    """Return a match for each evidence rule that applies to `question`, or else one for its own words."""
    question_words = split_asking_words(question.text)
    subject_words = find_subject_words(question_words)
    word_evidence = _score_shared_words(question, answer)
    lacks_people = question.type is QuestionType.COMPETENCY and not _has_people(answer)
    rules = load_rubrics()[question.type].evidence_rules
    matches = [
        _match_named_subjects(rule, named_ids, scores, lacks_people=lacks_people)
        for rule in rules
        if any(named_ids := [find_named_subjects(question_words, group) for group in rule.groups])
    ] or [_match_unlisted_subject(question.type, rules[-1], subject_words, scores)]
    return [match._replace(evidence=match.evidence + word_evidence) for match in matches]


def _match_named_subjects(
    rule: EvidenceRule,
    ids_by_group: Sequence[Sequence[str]],
    scores: Mapping[str, float],
    *,
    lacks_people: bool,
) -> SubjectMatch:
    subjects = {subject_id: load_subjects()[subject_id] for subject_id in chain(*ids_by_group)}
    related_ids = {item for subject in subjects.values() for item in subject.related_ids} - subjects.keys()
    # "A problem that you solved as a team" needs the team, since any story has a problem.
    required_ids = [key for key, subject in subjects.items() if not subject.is_open] or list(subjects)
    evidence = sum(_get_top_score(scores, set(ids).intersection(required_ids)) for ids in ids_by_group)
    evidence += RELATED_SUBJECT_WEIGHT * _get_top_score(scores, related_ids)
    main_subject = subjects[required_ids[0]]
    if main_subject.is_open:
        return SubjectMatch(evidence, scores.get(main_subject.opposite_id, 0) - rule.rival_margin)
    if main_subject.needs_people and lacks_people:
        return SubjectMatch(evidence, MODERATE_EVIDENCE)
    rival_lead = _score_rivals(rule, scores, related_ids | subjects.keys()) - rule.rival_margin
    return SubjectMatch(evidence, min(max(rule.min_evidence, rival_lead), rule.safe_evidence))


def _match_unlisted_subject(
    question_type: QuestionType,
    rule: EvidenceRule,
    subject_words: Sequence[Word],
    scores: Mapping[str, float],
) -> SubjectMatch:
    """Require a link to the question's words, but only from an answer that is clearly on a listed subject."""
    associated_ids = find_associated_subjects(subject_words, [*rule.groups, SubjectGroup.SECTORS])
    if question_type in PERSONAL_TYPES:
        # A story shows a quality such as humility without naming it, but does name its line of work.
        is_checkable = bool(find_named_subjects(subject_words, SubjectGroup.SECTORS))
    else:
        is_checkable = not all(map(is_generic_word, subject_words))
    has_rival = _score_rivals(rule, scores, associated_ids) >= rule.rival_margin + UNLISTED_EXTRA_MARGIN
    evidence = _get_top_score(scores, associated_ids)
    return SubjectMatch(evidence, UNLISTED_MIN_EVIDENCE if is_checkable and has_rival else 0)


def _shows_any_experience(scores: Mapping[str, float], evidence: float) -> bool:
    """A recipe or a fairy tale has the form of a story, and fails even a question that allows any subject."""
    return max(evidence, _get_top_score(scores, load_subject_group(SubjectGroup.EXPERIENCES))) > WEAK_EVIDENCE


def _score_rivals(rule: EvidenceRule, scores: Mapping[str, float], excluded_ids: Set[str]) -> float:
    return sum(
        _get_top_score(scores, load_subject_group(group).keys() - excluded_ids) for group in rule.groups
    )


def _get_top_score(scores: Mapping[str, float], subject_ids: Iterable[str]) -> float:
    return max((scores[subject_id] for subject_id in subject_ids), default=0)


def _score_shared_words(question: Question, answer: ParsedAnswer) -> float:
    """A quoted CV line or advert sets no subject, but its words still show a link."""
    answer_stems = {word.stem for word in answer.words}
    scores = {
        word.stem: SHARED_GENERIC_WORD_EVIDENCE if is_generic_word(word) else SHARED_WORD_EVIDENCE
        for word in find_subject_words(split_words(question.text))
        if word.stem in answer_stems
    }
    return min(sum(scores.values()), MAX_SHARED_WORD_EVIDENCE)


def _has_people(answer: ParsedAnswer) -> bool:
    return any(word.text in OTHER_PEOPLE_WORDS for word in answer.words)
