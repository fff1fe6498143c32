"""Resolves a typed target role or an advert title to a role profile."""

import re
from functools import cache, lru_cache
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from gradlane.analysis.matching.role_profiles import GENERAL_ROLE_ID, RoleProfile, load_role_profiles
from gradlane.analysis.matching.terms import load_matching_terms
from gradlane.analysis.phrase_index import PhraseIndex

# One edit turns a shorter word into too many other words ("tax", "taxi").
MIN_CORRECTED_WORD_LENGTH = 4
# Words of this length stay recognisable after two edits.
MIN_TWO_EDIT_WORD_LENGTH = 9
# Advert titles repeat heavily, so an import resolves each distinct title once.
TITLE_CACHE_SIZE = 20_000

TITLE_WORD_PATTERN = re.compile(r"\w+(?:&\w+)?")


class _Title(NamedTuple):
    # None marks an occupation that has no profile.
    profile: RoleProfile | None
    is_job_title: bool


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def resolve_role(text: str) -> RoleProfile | None:
    """Return the profile that `text` names, or None. Level words and typing errors are tolerated."""
    words = split_title_words(text)
    title = _find_title(words)
    if title is None or not title.is_job_title:
        title = _find_title(_remove_ignored_words([_correct_word(word) for word in words])) or title
    return title.profile if title else None


def resolve_role_or_general(text: str) -> RoleProfile:
    return resolve_role(text) or load_role_profiles()[GENERAL_ROLE_ID]


def find_mentioned_role_ids(title_words: list[str]) -> set[str]:
    """Return the ids of the profiles whose titles or keywords are in the result of `split_title_words`."""
    matches = _build_title_index().find_matches(title_words)
    return {match.value.profile.id for match in matches if match.value.profile}


def _find_title(words: list[str]) -> _Title | None:
    """Prefer the longest phrase, then a job title to a keyword, then the earliest."""
    if exact_profile := _build_exact_keyword_index().get(" ".join(words)):
        return _Title(exact_profile, is_job_title=True)
    matches = _build_title_index().find_matches(words)
    if not matches:
        return None
    return max(matches, key=lambda match: (match.end - match.start, match.value.is_job_title)).value


def split_title_words(text: str) -> list[str]:
    """Return the words of `text` in one spelling, without level words such as "graduate"."""
    spellings = load_matching_terms().title_word_spellings
    words = TITLE_WORD_PATTERN.findall(text.lower())
    if not spellings.keys().isdisjoint(words):
        words = " ".join(map(spellings.get, words, words)).split()
    return _remove_ignored_words(words)


def _remove_ignored_words(words: list[str]) -> list[str]:
    ignored_words = load_matching_terms().ignored_title_words
    return [word for word in words if word not in ignored_words and not word.isdigit()]


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _correct_word(word: str) -> str:
    if len(word) < MIN_CORRECTED_WORD_LENGTH:
        return word
    max_edit_count = 2 if len(word) >= MIN_TWO_EDIT_WORD_LENGTH else 1
    # Typing errors rarely change the first letter, whereas different words often differ only there.
    candidates = _build_title_vocabulary().get(word[0], [])
    closest = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_edit_count)
    return closest[0] if closest else word


@cache
def _list_titles() -> list[tuple[str, _Title]]:
    titles = [(title, _Title(None, True)) for title in load_matching_terms().unrelated_titles]
    for profile in load_role_profiles().values():
        titles += [(title, _Title(profile, True)) for title in (profile.title, *profile.synonyms)]
        titles += [(keyword, _Title(profile, False)) for keyword in profile.keywords]
    return [(" ".join(words), value) for title, value in titles if (words := split_title_words(title))]


@cache
def _build_title_index() -> PhraseIndex[_Title]:
    return PhraseIndex(_list_titles())


@cache
def _build_exact_keyword_index() -> dict[str, RoleProfile]:
    profiles = load_role_profiles().values()
    return {keyword: profile for profile in profiles for keyword in profile.exact_keywords}


@cache
def _build_title_vocabulary() -> dict[str, list[str]]:
    """Return the words that a typing error may be corrected to, by first letter."""
    words = {word for title, _ in _list_titles() for word in title.split()}
    words |= {*_build_exact_keyword_index(), *load_matching_terms().ignored_title_words}
    vocabulary: dict[str, list[str]] = {}
    for word in sorted(words):
        if len(word) > MIN_CORRECTED_WORD_LENGTH:
            vocabulary.setdefault(word[0], []).append(word)
    return vocabulary
