"""Maps a heading's text to section kinds.

Matching ignores spaces, so letter-spaced and small-caps headings need no special case.
"""

import re
from collections import defaultdict
from functools import cache
from typing import NamedTuple

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.cv.reading.blocks import SectionKind
from gradlane.content.loader import ContentModel, load_content

CONJUNCTION = "and"
CONJUNCTION_PATTERN = re.compile(r"[&/,+|]")
NON_LETTER_PATTERN = re.compile(r"[^a-z]+")
# The length of the shortest term.
INDEX_PREFIX_LENGTH = 2


class HeadingVocabulary(ContentModel):
    subjects: dict[SectionKind, tuple[str, ...]]
    fallback_subjects: dict[SectionKind, tuple[str, ...]]
    modifiers: tuple[str, ...]


class Term(NamedTuple):
    letters: str
    kind: SectionKind | None = None
    is_fallback: bool = False


def extract_letters(text: str) -> str:
    return NON_LETTER_PATTERN.sub("", text.lower())


@cache
def load_terms() -> dict[str, Term]:
    vocabulary = load_content("cv_reading/headings.yaml", HeadingVocabulary)
    terms = [Term(extract_letters(phrase)) for phrase in vocabulary.modifiers]
    for subjects, is_fallback in ((vocabulary.fallback_subjects, True), (vocabulary.subjects, False)):
        for kind, phrases in subjects.items():
            terms += [Term(extract_letters(phrase), kind, is_fallback) for phrase in phrases]
    return {term.letters: term for term in terms}


@cache
def load_term_index() -> dict[str, tuple[str, ...]]:
    """Return the terms' letters by their prefix, longest first."""
    index = defaultdict(list)
    for letters in sorted(load_terms(), key=len, reverse=True):
        index[letters[:INDEX_PREFIX_LENGTH]].append(letters)
    return {prefix: tuple(group) for prefix, group in index.items()}


def segment_terms(letters: str) -> list[Term] | None:
    """Split `letters` into vocabulary terms, or return None if that is impossible."""
    if not letters:
        return []
    candidates = load_term_index().get(letters[:INDEX_PREFIX_LENGTH], ())
    if letters.startswith(candidates):
        for candidate in filter(letters.startswith, candidates):
            remainder = segment_terms(letters[len(candidate) :])
            if remainder is not None:
                return [load_terms()[candidate], *remainder]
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


def match_heading(text: str) -> tuple[SectionKind, ...]:
    """Return the kinds of a heading made only of vocabulary terms, or an empty tuple."""
    terms = segment_terms(extract_letters(CONJUNCTION_PATTERN.sub(CONJUNCTION, text)))
    return resolve_kinds(terms) if terms else ()


def match_heading_words(text: str) -> tuple[SectionKind, ...]:
    """Return the kinds named in a heading that also has unknown words, as in "Veterinary experience"."""
    terms = load_terms()
    words = map(extract_letters, CONJUNCTION_PATTERN.sub(f" {CONJUNCTION} ", text).split())
    known_terms = [terms[word] for word in words if word in terms and not terms[word].is_fallback]
    letters = extract_letters(text)
    suffixes = (letters[index:] for index in range(len(letters)))
    scored_suffix_terms = (
        term
        for term in map(terms.get, suffixes)
        if term and isinstance(term.kind, SectionName) and not term.is_fallback
    )
    return resolve_kinds(known_terms) or resolve_kinds(list(scored_suffix_terms)[:1])
