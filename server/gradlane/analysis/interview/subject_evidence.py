"""Compares an answer's evidence for the subjects of its question with its evidence for other subjects."""

from collections.abc import Iterable, Mapping, Sequence
from itertools import chain
from math import sqrt
from typing import NamedTuple

from gradlane.analysis.interview.content import SubjectGroup, load_subject_group

# Evidence for a related subject counts for this share of the same evidence for the question's own.
RELATED_SUBJECT_WEIGHT = 0.7
# An answer about a strength often admits a fault, so the opposite subject may lead by this many cues.
TOLERATED_OPPOSITE_LEAD = 2


class SubjectEvidence(NamedTuple):
    """Each amount is the square root of a subject's score, since the first cue shows the most."""

    # False if the question's subjects are all open, or it names none.
    is_required: bool
    needs_people: bool
    own: float
    # The most for an unrelated subject of the same group.
    rival: float
    opposite_lead: float
    # The most for any subject of the groups.
    top: float


def compare_subjects(
    named_ids: Sequence[str], group_names: Iterable[SubjectGroup], scores: Mapping[str, float]
) -> SubjectEvidence:
    groups = [load_subject_group(name) for name in group_names]
    subjects = {key: group[key] for group in groups for key in named_ids if key in group}
    # "A problem that you solved as a team" needs the team, since any story has a problem.
    required = {key: subject for key, subject in subjects.items() if not subject.is_open}
    related_ids = {key for subject in subjects.values() for key in subject.related_ids}
    # "Why us?" names no sector, so an answer may draw on any.
    rival_groups = [group for group in groups if required.keys() & group.keys()] or groups
    own_score = _get_top_score(scores, required or subjects)
    opposite_ids = [item.opposite_id for item in (required or subjects).values() if item.opposite_id]
    return SubjectEvidence(
        is_required=bool(required),
        needs_people=any(subject.needs_people for subject in required.values()),
        own=max(sqrt(own_score), RELATED_SUBJECT_WEIGHT * sqrt(_get_top_score(scores, related_ids))),
        rival=sqrt(_get_top_score(scores, set(chain(*rival_groups)).difference(subjects, related_ids))),
        opposite_lead=sqrt(
            max(_get_top_score(scores, opposite_ids) - own_score - TOLERATED_OPPOSITE_LEAD, 0)
        ),
        top=sqrt(_get_top_score(scores, chain(*groups))),
    )


def _get_top_score(scores: Mapping[str, float], subject_ids: Iterable[str]) -> float:
    return max((scores[subject_id] for subject_id in subject_ids), default=0)
