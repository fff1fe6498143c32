"""Finds the sentence of an advert that offers or refuses visa sponsorship.

The two errors are not equally costly: a missed offer leaves the licence badge to speak, while a false offer
wastes an application. An offer is therefore reported only for a sentence with no unexplained negation, in an
advert with no refusal.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache
from itertools import pairwise

from gradlane.analysis.adverts.plain_text import BULLET_CHARACTERS, MAX_LABEL_WORD_COUNT, is_label
from gradlane.analysis.adverts.sponsorship_patterns import load_patterns

# Longer runs without punctuation are truncated around the topic, to bound the quote and matching time.
MAX_SENTENCE_LENGTH = 400
# An employer repeats its sentences about visas in each of its adverts.
SENTENCE_CACHE_SIZE = 4096

SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])(?<!\be\.g\.)(?<!\bi\.e\.)(?<!U\.K\.)\s+")
WRAPPED_LINE_BREAK = re.compile(r"(?<=[\w,])\n(?=[a-z])")
CONTRACTIONS = {
    "can't": "can not",
    "cannot": "can not",
    "won't": "will not",
    "n't": " not",
    "'re": " are",
    "'ll": " will",
    "'ve": " have",
    "'d": " would",
}
MISSING_APOSTROPHE = re.compile(r"\b(ca|wo|do|does|is|are)nt\b")


class SponsorshipStance(StrEnum):
    OFFERED = "offered"
    REFUSED = "refused"


@dataclass(frozen=True)
class SponsorshipStatement:
    stance: SponsorshipStance
    quote: str


def find_sponsorship_statement(description: str) -> SponsorshipStatement | None:
    """Return the first refusal in `description`, or else its first offer."""
    statements = list(iterate_statements(description))
    refusals = [statement for statement in statements if statement.stance is SponsorshipStance.REFUSED]
    return next(iter(refusals or statements), None)


def iterate_statements(description: str) -> Iterator[SponsorshipStatement]:
    if not may_mention_topic(description):
        return
    for sentence, next_sentence in pairwise([*split_sentences(description), ""]):
        if not may_mention_topic(sentence) or not is_about_candidate_visa(
            text := normalize_sentence(sentence)
        ):
            continue
        if stance := classify_reply(text, normalize_sentence(next_sentence)):
            yield SponsorshipStatement(stance, f"{sentence} {next_sentence}")
        elif stance := classify_sentence(text):
            yield SponsorshipStatement(stance, sentence)


def may_mention_topic(text: str) -> bool:
    lower_text = text.lower()
    return any(substring in lower_text for substring in load_patterns().topic_substrings)


def split_sentences(description: str) -> Iterator[str]:
    """A short list item is joined to its heading, which may be "We cannot offer:"."""
    heading = ""
    for line in filter(None, map(str.strip, WRAPPED_LINE_BREAK.sub(" ", description).splitlines())):
        text = line.lstrip(BULLET_CHARACTERS)
        if text == line:
            heading = SENTENCE_BOUNDARY.split(line)[-1] if is_label(line) or line.endswith(":") else ""
        elif heading and len(text.split()) <= MAX_LABEL_WORD_COUNT:
            text = f"{heading.rstrip(':')}: {text}"
        yield from map(truncate_sentence, SENTENCE_BOUNDARY.split(text))


def truncate_sentence(sentence: str) -> str:
    if len(sentence) <= MAX_SENTENCE_LENGTH:
        return sentence
    topic = load_patterns().topic.search(sentence.lower())
    start = max(0, topic.start() - MAX_SENTENCE_LENGTH // 2) if topic else 0
    return sentence[start : start + MAX_SENTENCE_LENGTH]


def normalize_sentence(sentence: str) -> str:
    text = " ".join(sentence.lower().replace("’", "'").replace("u.k.", "uk").split())
    text = MISSING_APOSTROPHE.sub(r"\1n't", text)
    for contraction, expansion in CONTRACTIONS.items():
        text = text.replace(contraction, expansion)
    return text


@lru_cache(SENTENCE_CACHE_SIZE)
def is_about_candidate_visa(text: str) -> bool:
    """Exclude the other senses of "sponsor", and visa work that is a duty of the job."""
    patterns = load_patterns()
    if not patterns.topic.search(text):
        return False
    if patterns.job_duty.search(text) and not patterns.refusal.search(text):
        return False
    return bool(patterns.immigration.search(text)) or not patterns.other_sense.search(text)


def classify_reply(text: str, next_text: str) -> SponsorshipStance | None:
    """Classify a sentence by the one after it: the answer to a question, or an exception for this role."""
    patterns = load_patterns()
    if patterns.role_exception.search(next_text) and not patterns.topic.search(next_text):
        return SponsorshipStance.REFUSED
    if not (is_label(text) or text.endswith("?")):
        return None
    if patterns.negative_reply.search(next_text):
        return SponsorshipStance.REFUSED
    if patterns.positive_reply.search(next_text) and not patterns.negation.search(text):
        return SponsorshipStance.OFFERED
    return None


@lru_cache(SENTENCE_CACHE_SIZE)
def classify_sentence(text: str) -> SponsorshipStance | None:
    patterns = load_patterns()
    if text.endswith("?"):
        return None
    if patterns.refusal.search(text):
        return SponsorshipStance.REFUSED
    is_reassurance = bool(patterns.reassurance.search(text))
    text = " ".join(patterns.harmless_negation.sub(" ", text).split())
    if has_refusing_clause(text):
        return SponsorshipStance.REFUSED
    if any(
        pattern.search(text) for pattern in (patterns.negation, patterns.uncertainty, patterns.limitation)
    ):
        return None
    return SponsorshipStance.OFFERED if is_reassurance or patterns.offer.search(text) else None


def has_refusing_clause(text: str) -> bool:
    """A negation in or after the clause that raises the topic denies it: "we sponsor, but not this year"."""
    patterns = load_patterns()
    is_topic_raised = False
    for clause in patterns.clause_boundary.split(text):
        is_topic_raised = is_topic_raised or bool(patterns.topic.search(clause))
        is_denial = patterns.negation.search(clause) and not patterns.uncertainty.search(clause)
        if is_denial and (is_topic_raised or patterns.back_reference.search(clause)):
            return True
    return False
