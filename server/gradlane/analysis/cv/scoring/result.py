"""The result of scoring a CV."""

from dataclasses import dataclass
from enum import StrEnum

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.writing.fixes import Fix


class SectionStatus(StrEnum):
    OK = "ok"
    WEAK = "weak"
    MISSING = "missing"


@dataclass(frozen=True, slots=True)
class SectionScore:
    name: SectionName
    status: SectionStatus
    score: int
    fixes: tuple[Fix, ...]


@dataclass(frozen=True, slots=True)
class AdvertMatch:
    # None when the advert names no skill in the vocabulary.
    match_pct: int | None
    matched_skills: tuple[str, ...]
    missing_skills: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class CvScore:
    score: int
    sections: tuple[SectionScore, ...]
    skills: tuple[str, ...]
    role_title: str
    # False when the CV was scored on general graduate skills.
    is_role_known: bool
    advert_match: AdvertMatch | None
