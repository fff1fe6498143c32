"""Word lists for the contact and education checks."""

from enum import StrEnum
from functools import cache

from gradlane.analysis.phrase_index import PhraseIndex
from gradlane.content.loader import ContentModel, load_content


class EducationTerm(StrEnum):
    DEGREE_TITLE = "degree_title"
    DEGREE_CLASS = "degree_class"
    UNCLASSIFIED_DEGREE = "unclassified_degree"
    INSTITUTION = "institution"
    DEGREE_DETAIL = "degree_detail"
    SCHOOL_QUALIFICATION = "school_qualification"
    IN_PROGRESS = "in_progress"


class ScoringTerms(ContentModel):
    education: dict[EducationTerm, tuple[str, ...]]
    informal_email_words: tuple[str, ...]
    street_words: frozenset[str]


@cache
def load_scoring_terms() -> ScoringTerms:
    return load_content("cv_scoring/terms.yaml", ScoringTerms)


@cache
def build_education_index() -> PhraseIndex[set[EducationTerm]]:
    """Map each phrase to all of its meanings: "predicted" is both a class and a sign of current study."""
    terms_by_phrase: dict[str, set[EducationTerm]] = {}
    for term, phrases in load_scoring_terms().education.items():
        for phrase in phrases:
            terms_by_phrase.setdefault(phrase, set()).add(term)
    return PhraseIndex(terms_by_phrase.items())
