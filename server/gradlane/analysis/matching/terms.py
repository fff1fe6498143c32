"""Word lists shared by the skill finder and the role resolver."""

from functools import cache

from gradlane.content.loader import ContentModel, load_content


class MatchingTerms(ContentModel):
    us_spellings: dict[str, str]
    preceding_skill_cues: frozenset[str]
    following_skill_cues: frozenset[str]
    lowercase_tool_cues: frozenset[str]
    following_non_skill_cues: frozenset[str]
    non_skill_phrases: tuple[str, ...]
    ignored_title_words: frozenset[str]
    title_word_spellings: dict[str, str]
    unrelated_titles: tuple[str, ...]


@cache
def load_matching_terms() -> MatchingTerms:
    return load_content("matching_terms.yaml", MatchingTerms)
