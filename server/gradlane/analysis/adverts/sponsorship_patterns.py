"""Compiles the phrase lists in content/adverts/sponsorship.yaml."""

import re
from dataclasses import dataclass
from functools import cache

from gradlane.content.loader import ContentModel, load_content

TERM_REFERENCE = re.compile(r"<(?P<name>[a-z_]+)>")
CAPTURING_GROUP = re.compile(r"\((?![?)])")
# "a ... b" allows up to six words between a and b.
WORD_GAP = r"(?:\W+\w+){0,6}?\W+"


class SponsorshipContent(ContentModel):
    topic_substrings: tuple[str, ...]
    terms: dict[str, list[str]]
    patterns: dict[str, list[str]]


@dataclass(frozen=True)
class SponsorshipPatterns:
    topic_substrings: tuple[str, ...]
    topic: re.Pattern[str]
    immigration: re.Pattern[str]
    other_sense: re.Pattern[str]
    job_duty: re.Pattern[str]
    clause_boundary: re.Pattern[str]
    negation: re.Pattern[str]
    harmless_negation: re.Pattern[str]
    back_reference: re.Pattern[str]
    uncertainty: re.Pattern[str]
    limitation: re.Pattern[str]
    refusal: re.Pattern[str]
    offer: re.Pattern[str]
    reassurance: re.Pattern[str]
    role_exception: re.Pattern[str]
    negative_reply: re.Pattern[str]
    positive_reply: re.Pattern[str]


@cache
def load_patterns() -> SponsorshipPatterns:
    content = load_content("adverts/sponsorship.yaml", SponsorshipContent)
    return SponsorshipPatterns(
        topic_substrings=content.topic_substrings,
        **{
            name: re.compile(expand_phrases(phrases, content.terms))
            for name, phrases in content.patterns.items()
        },
    )


def expand_phrases(phrases: list[str], terms: dict[str, list[str]]) -> str:
    """Build an expression that matches any of `phrases` without starting or ending inside a word."""
    expression = "|".join(phrases).replace(" ... ", WORD_GAP)
    expression = TERM_REFERENCE.sub(lambda match: expand_phrases(terms[match["name"]], terms), expression)
    # Capturing groups would appear in the result of `Pattern.split`.
    expression = CAPTURING_GROUP.sub("(?:", expression)
    word_edge = r"(?:(?<!\w)|(?!\w))"
    return f"{word_edge}(?:{expression}){word_edge}"
