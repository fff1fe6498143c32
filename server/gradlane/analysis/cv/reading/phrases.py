"""The word lists in content/cv_reading/phrases.yaml."""

from functools import cache

from gradlane.content.loader import ContentModel, load_content


class Phrases(ContentModel):
    salutations: tuple[str, ...]
    sign_offs: tuple[str, ...]
    document_title_words: frozenset[str]
    advert_phrases: tuple[str, ...]
    education_terms: tuple[str, ...]
    table_column_titles: tuple[str, ...]
    connectives: frozenset[str]
    statement_openers: frozenset[str]
    bold_font_markers: tuple[str, ...]
    icon_font_markers: tuple[str, ...]
    bullet_font_markers: tuple[str, ...]
    ligature_stems: dict[str, tuple[str, ...]]
    hyphenating_producers: tuple[str, ...]


@cache
def load_phrases() -> Phrases:
    return load_content("cv_reading/phrases.yaml", Phrases)
