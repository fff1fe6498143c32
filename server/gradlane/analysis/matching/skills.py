"""The skills vocabulary, and a finder for whole-term mentions of its skills."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from enum import StrEnum
from functools import cache
from typing import NamedTuple, cast

from gradlane.analysis.matching.terms import load_matching_terms
from gradlane.analysis.phrase_index import PhraseIndex, PhraseMatch, split_lowercase_tokens, split_tokens
from gradlane.content.loader import ContentModel, load_content_directory

# Items of a list are at most this many tokens apart, as in "Python, and R".
MAX_LIST_GAP_TOKEN_COUNT = 2
LIST_CONNECTORS = frozenset({",", ";", "|", "•", "·", "(", ")", "&", "\n", "and", "or"})
CLAUSE_BOUNDARIES = frozenset({"\n", ".", "!", "?", ":", ",", ";", "|", "•", "·", "(", ")"})
# Terms this short (R, C, Go) are also initials, grades and verbs, so a capital letter proves nothing.
MAX_SHORT_TERM_LENGTH = 2
# The plural of a shorter term is usually another word: "LEDs" is not "led".
MIN_PLURALIZED_TERM_LENGTH = 4


class SkillKind(StrEnum):
    TOOL = "tool"
    PRACTICE = "practice"
    TRANSFERABLE = "transferable"
    LANGUAGE = "language"


class SkillEntry(ContentModel):
    """Plurals, US spellings and "&" for "and" are derived, so `aliases` does not list them."""

    aliases: tuple[str, ...] = ()
    # Terms that are also ordinary words. They count only in a context that marks them as skills.
    ambiguous_terms: tuple[str, ...] = ()
    # Broader skills that this one demonstrates: PostgreSQL implies SQL.
    implies: tuple[str, ...] = ()


class Skill(SkillEntry):
    name: str
    kind: SkillKind

    @property
    def is_transferable(self) -> bool:
        return self.kind is SkillKind.TRANSFERABLE


class _Term(NamedTuple):
    skill: Skill
    is_ambiguous: bool


@cache
def load_skills() -> Mapping[str, Skill]:
    """Return every skill by name."""
    skills = {}
    for entries_by_kind in load_content_directory("skills", dict[SkillKind, dict[str, SkillEntry]]):
        for kind, entries in entries_by_kind.items():
            for name, entry in entries.items():
                skills[name] = Skill(name=name, kind=kind, **entry.model_dump())
    return skills


def find_skills(text: str) -> list[str]:
    """Return the names of the skills that `text` mentions, in order of first mention."""
    return find_skills_in_tokens(text, split_lowercase_tokens(text))


def find_skills_in_tokens(text: str, lowercase_tokens: Sequence[str]) -> list[str]:
    """As `find_skills`, for a caller that already has the result of `split_lowercase_tokens(text)`."""
    all_matches = _build_term_index().find_matches(lowercase_tokens)
    matches = cast("list[PhraseMatch[_Term]]", [match for match in all_matches if match.value])
    cased_tokens: list[str] = []
    names: dict[str, None] = {}
    for index, match in enumerate(matches):
        skill, is_ambiguous = match.value
        if is_ambiguous and skill.name not in names:
            cased_tokens = cased_tokens or split_tokens(text)
            if not (
                _is_listed_with_related_skill(matches, index, cased_tokens)
                or _has_skill_context(match, cased_tokens)
            ):
                continue
        names[skill.name] = None
    return list(names)


def add_implied_skills(names: Iterable[str]) -> set[str]:
    """Return `names` with the broader skills that they imply. Unknown names are kept."""
    expanded_names = set(names)
    return expanded_names.union(*map(_find_implied_skills, expanded_names & load_skills().keys()))


@cache
def _find_implied_skills(name: str) -> set[str]:
    return add_implied_skills(load_skills()[name].implies)


@cache
def _build_term_index() -> PhraseIndex[_Term | None]:
    """Phrases that only look like skills map to None, and hide the shorter terms inside them."""
    skills = load_skills().values()
    entries = [(term, _Term(skill, True)) for skill in skills for term in skill.ambiguous_terms]
    plain_entries = [
        (term, _Term(skill, False))
        for skill in skills
        for term in (skill.name, *skill.aliases)
        if term not in skill.ambiguous_terms
    ]
    derived_entries = [
        (variant, value) for term, value in plain_entries for variant in _derive_variants(term)
    ]
    non_skill_entries = [(phrase, None) for phrase in load_matching_terms().non_skill_phrases]
    return PhraseIndex([*entries, *plain_entries, *derived_entries, *non_skill_entries])


def _derive_variants(term: str) -> Iterator[str]:
    uk_term = us_term = term.lower()
    for uk_spelling, us_spelling in load_matching_terms().us_spellings.items():
        us_term = us_term.replace(uk_spelling, us_spelling)
    for variant in (uk_term, us_term, uk_term.replace(" and ", " & ")):
        yield variant
        if len(variant) >= MIN_PLURALIZED_TERM_LENGTH:
            yield f"{variant}s"


def _is_listed_with_related_skill(
    matches: Sequence[PhraseMatch[_Term]], index: int, cased_tokens: Sequence[str]
) -> bool:
    """Tell whether `matches[index]` is next to another skill of its kind, as in "Python, R"."""
    match = matches[index]
    for neighbour in matches[max(index - 1, 0) : index + 2]:
        skill = neighbour.value.skill
        gap = cased_tokens[min(match.end, neighbour.end) : max(match.start, neighbour.start)]
        if (
            skill is not match.value.skill
            and skill.kind is match.value.skill.kind
            and len(gap) <= MAX_LIST_GAP_TOKEN_COUNT
            and LIST_CONNECTORS.issuperset(gap)
            and (_is_clause_end(cased_tokens, match.end) or not cased_tokens[match.start].islower())
        ):
            return True
    return False


def _has_skill_context(match: PhraseMatch[_Term], cased_tokens: Sequence[str]) -> bool:
    terms = load_matching_terms()
    token = cased_tokens[match.start]
    previous_token = _get_token(cased_tokens, match.start - 1)
    next_token = _get_token(cased_tokens, match.end)
    is_short = len(token) <= MAX_SHORT_TERM_LENGTH
    if token.islower() and token not in match.value.skill.ambiguous_terms:
        is_tool = match.value.skill.kind is SkillKind.TOOL
        return is_tool and not is_short and previous_token.lower() in terms.lowercase_tool_cues
    qualifier = _get_token(cased_tokens, match.end + 1) if next_token == "(" else next_token
    if qualifier.lower() in terms.following_skill_cues:
        return True
    if next_token.istitle():
        return False  # Part of a proper name: "Go Ape", "Ruby Evans".
    cue = _get_token(cased_tokens, match.start - 2) if previous_token == ":" else previous_token
    if cue.lower() in terms.preceding_skill_cues:
        return True
    if is_short:
        return previous_token == next_token == "\n"
    if previous_token in CLAUSE_BOUNDARIES:
        return _is_clause_end(cased_tokens, match.end) or next_token.isdigit()
    return previous_token.islower() and next_token.lower() not in terms.following_non_skill_cues


def _is_clause_end(tokens: Sequence[str], index: int) -> bool:
    token = _get_token(tokens, index)
    return token in CLAUSE_BOUNDARIES or token in LIST_CONNECTORS


def _get_token(tokens: Sequence[str], index: int) -> str:
    """Return the token at `index`, or a line break beyond either end of the text."""
    return tokens[index] if 0 <= index < len(tokens) else "\n"
