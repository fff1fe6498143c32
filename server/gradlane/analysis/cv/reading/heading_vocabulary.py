"""Maps a heading's text to section kinds.

Matching ignores spaces, so letter-spaced and small-caps headings need no special case.
"""

import re
from collections import defaultdict
from functools import cache
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.cv.reading.blocks import SectionKind
from gradlane.content.loader import ContentModel, load_content

CONJUNCTION = "and"
CONJUNCTION_PATTERN = re.compile(r"[&/,+|]")
NON_LETTER_BYTES = bytes(code for code in range(128) if not chr(code).islower())
# The length of the shortest term.
INDEX_PREFIX_LENGTH = 2
# This many letters rule out most lines that are not headings.
OPENING_LENGTH = 4
# One typing error is forgiven for each this many letters.
MIN_MISSPELT_LENGTH = 6


class HeadingVocabulary(ContentModel):
    subjects: dict[SectionKind, tuple[str, ...]]
    skill_categories: tuple[str, ...]
    fallback_subjects: dict[SectionKind, tuple[str, ...]]
    modifiers: tuple[str, ...]


class Term(NamedTuple):
    letters: str
    kind: SectionKind | None = None
    is_fallback: bool = False
    is_category: bool = False


def extract_letters(text: str) -> str:
    return text.lower().encode("ascii", "ignore").translate(None, NON_LETTER_BYTES).decode()


@cache
def load_terms() -> dict[str, Term]:
    vocabulary = load_content("cv_reading/headings.yaml", HeadingVocabulary)
    terms = [Term(extract_letters(phrase)) for phrase in vocabulary.modifiers]
    for subjects, is_fallback in ((vocabulary.fallback_subjects, True), (vocabulary.subjects, False)):
        for kind, phrases in subjects.items():
            terms += [Term(extract_letters(phrase), kind, is_fallback) for phrase in phrases]
    terms += [
        Term(extract_letters(phrase), SectionName.SKILLS, is_category=True)
        for phrase in vocabulary.skill_categories
    ]
    return {term.letters: term for term in terms}


@cache
def load_term_index() -> dict[str, tuple[str, ...]]:
    """Return the terms' letters by their prefix, longest first."""
    index = defaultdict(list)
    for letters in sorted(load_terms(), key=len, reverse=True):
        index[letters[:INDEX_PREFIX_LENGTH]].append(letters)
    return {prefix: tuple(group) for prefix, group in index.items()}


@cache
def load_openings() -> frozenset[str]:
    """Return the first letters of every sequence of terms."""
    prefixes = {letters[:OPENING_LENGTH] for letters in load_terms()}
    short_terms = [letters for letters in prefixes if len(letters) < OPENING_LENGTH]
    return frozenset(
        prefixes | {(term + prefix)[:OPENING_LENGTH] for term in short_terms for prefix in prefixes}
    )


def segment_terms(letters: str) -> list[Term] | None:
    """Split `letters` into vocabulary terms, longest first, or return None if that is impossible."""
    terms = load_terms()
    if letters in terms:
        return [terms[letters]]
    candidates = load_term_index().get(letters[:INDEX_PREFIX_LENGTH], ())
    if letters.startswith(candidates):
        for candidate in filter(letters.startswith, candidates):
            if remainder := segment_terms(letters[len(candidate) :]):
                return [terms[candidate], *remainder]
    return None


def resolve_kinds(terms: list[Term]) -> tuple[SectionKind, ...]:
    """Return one kind for each part of a combined heading, scored sections first."""
    parts: list[list[Term]] = [[]]
    for term in terms:
        if term.letters == CONJUNCTION:
            parts.append([])
        elif term.kind:
            parts[-1].append(term)
    subjects = [min(reversed(part), key=lambda term: term.is_fallback) for part in parts if part]
    subjects.sort(key=lambda term: (not isinstance(term.kind, SectionName), term.is_fallback))
    return tuple(dict.fromkeys(term.kind for term in subjects if term.kind))


def is_job_title(terms: list[Term]) -> bool:
    """The word "Software" alone heads a list of skills, but "Software engineering" is a tagline."""
    return any(term.kind is None and term.letters != CONJUNCTION for term in terms) and all(
        term.kind is None or (term.is_fallback and term.kind is SectionName.SKILLS) for term in terms
    )


def has_heading_opening(text: str) -> bool:
    """Return False if the first letters rule out a heading, which is much faster than normalising `text`."""
    opening = text[:OPENING_LENGTH].lower()
    return opening in load_openings() or not (opening.isalpha() and opening.isascii())


def split_terms(text: str) -> list[Term]:
    if not has_heading_opening(text):
        return []
    return segment_terms(extract_letters(CONJUNCTION_PATTERN.sub(CONJUNCTION, text))) or []


def is_skill_category(text: str) -> bool:
    """Return whether a skills heading names only a category, as "Tools" does and "Key skills" does not."""
    terms = split_terms(text)
    return resolve_kinds(terms)[:1] == (SectionName.SKILLS,) and all(
        term.is_category or term.is_fallback for term in terms if term.kind is SectionName.SKILLS
    )


def match_heading(text: str) -> tuple[SectionKind, ...]:
    """Return the kinds of a heading made only of vocabulary terms, or an empty tuple."""
    terms = split_terms(text)
    if len(terms) == 1:
        return (terms[0].kind,) if terms[0].kind else ()
    return resolve_kinds(terms) if terms and not is_job_title(terms) else ()


@cache
def load_subject_letters() -> tuple[str, ...]:
    terms = load_terms().values()
    return tuple(term.letters for term in terms if term.kind and len(term.letters) >= MIN_MISSPELT_LENGTH)


def find_term(text: str) -> Term | None:
    """Return the term that `text` spells, or the subject that it misspells."""
    letters = extract_letters(text)
    if term := load_terms().get(letters):
        return term
    max_distance = len(letters) // MIN_MISSPELT_LENGTH
    match = process.extractOne(
        letters, load_subject_letters(), scorer=OSA.distance, score_cutoff=max_distance
    )
    return load_terms()[match[0]] if match else None


def match_heading_words(text: str) -> tuple[SectionKind, ...]:
    """Return the kinds named in a heading with unknown or misspelt words, as in "Veterinary experience"."""
    whole_term = find_term(text)
    words = CONJUNCTION_PATTERN.sub(f" {CONJUNCTION} ", text).split()
    terms = [whole_term] if whole_term else filter(None, map(find_term, words))
    return resolve_kinds(
        [
            term
            for term in terms
            if term.kind is SectionName.SUMMARY or not (term.is_fallback or term.is_category)
        ]
    )


def is_wrapped_heading(first_line: str, second_line: str) -> bool:
    """Two stacked headings, such as "Skills" above "Languages", are not one wrapped heading."""
    if not match_heading(f"{first_line} {second_line}"):
        return False
    first_terms, second_terms = split_terms(first_line), split_terms(second_line)
    is_joined = CONJUNCTION in [term.letters for term in first_terms[-1:] + second_terms[:1]]
    return is_joined or not all(
        any(term.kind and not term.is_fallback for term in terms) for terms in (first_terms, second_terms)
    )
