from functools import cache

from gradlane.content.loader import ContentModel, load_content


class SponsorWords(ContentModel):
    county_placeholders: frozenset[str]
    generic_name_words: frozenset[str]


@cache
def load_sponsor_words() -> SponsorWords:
    return load_content("sponsor_words.yaml", SponsorWords)
